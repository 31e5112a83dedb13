import type { DealKind, PropertyType } from '#shared/listings/listing-facts';
import { folded, word } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';

/** Gives the meanings of the words in a text: the one met first comes first, then the one listed first. */
type Vocabulary<Meaning> = (text: string) => readonly Meaning[];

export function vocabulary<const Meaning>(...entries: [string, Meaning][]): Vocabulary<Meaning> {
  const patterns = entries.map(([words, meaning]) => ({ pattern: word(words), meaning }));
  return remembered((text) => {
    const plain = folded(text).replaceAll('_', ' ');
    const hits = patterns
      .map(({ pattern, meaning }) => ({ at: plain.search(pattern), meaning }))
      .filter(({ at }) => at >= 0);
    return [...new Set(hits.toSorted((one, other) => one.at - other.at).map(({ meaning }) => meaning))];
  });
}

export function meaningsIn<Meaning>(text: string, words: Vocabulary<Meaning>): readonly Meaning[] {
  return words(text.slice(0, 300));
}

/** The meaning, when the text has exactly one. */
export function soleMeaning<Meaning>(text: string, words: Vocabulary<Meaning>): Meaning | undefined {
  const meanings = meaningsIn(text, words);
  return meanings.length === 1 ? meanings[0] : undefined;
}

export const DEAL_WORDS = vocabulary<DealKind>(
  ['(суб)?аренд(а|у|ы|е|н…)?|сда(м|ю|ем|ется|ча)|rent(al|s)?|lease|(to )?let', 'rent'],
  ['прода(ж…|м|ю|ем|ется)|покупк…|выкуп…|sales?|sell|purchase', 'sale'],
);

export const TYPE_WORDS = vocabulary<PropertyType | 'housing' | 'land'>(
  ['(офисно|производственно|торгово)[ -]+склад…|склад…|ангар…|логист…|кладов…|warehouses?|storage', 'warehouse'],
  [
    'псн|осн|^свободное$|свободн…\\.? назнач…|своб\\.? назн…|универсальн…|free[ -]?(use|purpose|appointment…)',
    'free_use',
  ],
  ['офис…|кабинет…|коворкинг…|административн…|offices?|coworking', 'office'],
  ['торгов…|магазин…|(стрит)?р[ие]тейл…|павильон…|бутик…|retail|shops?|shopping ?area|store', 'retail'],
  [
    'производств…|цех…|общепит…|общественного питания|кафе|ресторан…|гостиниц…|отел[ьи]|хостел…|автосервис…|' +
      'автомойк…|здани[ея]|осз|особняк…|гараж…|машино-?мест…|готовый бизнес|габ|другое|прочее|иное|other|' +
      'manufactur…|industr…|public ?catering|restaurant|hotel|auto repair|car ?service|domestic ?services|' +
      'business|building|garage',
    'other',
  ],
  [
    'квартир[аы]|комнат[аы]|апартамент…|студия|коттедж…|таунхаус…|дач[аи]|жил(ая|ое|ой|ье|ые)|' +
      '^дома?(?=$|,| с )|частный дом|часть дома|\\d-? ?к(омн…)?\\.? кв|flats?|apartments?|rooms?|house|cottage|' +
      'townhouse|residential|bed|living',
    'housing',
  ],
  ['земл[яи]|земельн…|участ(ок|ки)|зу|(commercial ?)?land|lot|plot', 'land'],
);

/** How tables mark a cell as empty. */
export const BLANK = /^(?:[-–—_.?*\s]+|n\/?a|н\/?д|нет данных|не указан[аоы]?|null|none|nan)$/i;
