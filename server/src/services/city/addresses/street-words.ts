import { addressWords, fullFormOf } from '#shared/places/streets';
import { plainLetters } from './house-number.ts';

const words = (list: string): Set<string> => new Set(list.split(' '));

export const STREET_KINDS = words(
  'улица проспект переулок шоссе набережная площадь бульвар тупик проезд аллея линия тракт дорога микрорайон квартал',
);
/** People leave these out: «ул. Королёва», «наб. Фонтанки». */
const TITLES = words(
  'академика маршала генерала адмирала летчика космонавта героя архитектора профессора зодчего реки канала васильевского острова',
);
/** These tell two streets apart, wherever they stand. */
const QUALIFIER = /^(\d+|(больш|мал|нов|стар|верхн|нижн|средн)(ая|ой|ый|ое|ий|яя|ее))$/;
const FILLERS = words('им имени');
/** Before search's own short forms, where «пр» is only a проспект. */
const SHORT_FORMS = new Map([
  ['пр', 'пр'],
  ['мкр', 'микрорайон'],
  ['мкрн', 'микрорайон'],
  ['прт', 'проспект'],
]);

const ORDINAL = /(\d)(?:-?(?:ая|ый|ий|ой|ое|го|я|й)|-е|-?лети[яе])(?![а-яё])/giu;

/** The words of a street's name, with «3-я» as 3 and «ул» as «улица». */
export function streetWords(text: string): string[] {
  return addressWords(text.replace(ORDINAL, '$1'))
    .map(plainLetters)
    .map((word) => SHORT_FORMS.get(word) ?? fullFormOf(word) ?? word)
    .filter((word) => !FILLERS.has(word));
}

export interface StreetName {
  words: string[];
  /** Those that cannot be left out. */
  needed: string[];
}

export function streetNameOf(name: string): StreetName {
  const all = streetWords(name);
  const own = all.filter((word) => !STREET_KINDS.has(word) && !TITLES.has(word));
  const needed = own.filter((word, at) => at === own.length - 1 || QUALIFIER.test(word));
  return { words: all, needed: own.length > 0 ? needed : all.slice(0, 1) };
}

/** «Б.» and «М.» are Большая and Малая; any other lone letter may be an initial that the map leaves out. */
const isInitial = (word: string): boolean => /^[^\dбмн]$/.test(word);

export interface NameMatch {
  /** How many of the name's own words were left out. */
  omitted: number;
  /** No word that names the street is only begun or missing, so it was not merely guessed. */
  isWhole: boolean;
}

/** Every typed word must be a word of the name, or its start. */
export function matchName(typed: string[], { words: all, needed }: StreetName): NameMatch | undefined {
  const left = [...all];
  const takes = (isIt: (word: string) => boolean): string | undefined => {
    const at = left.findIndex(isIt);
    return at < 0 ? undefined : left.splice(at, 1)[0];
  };
  let isWhole = true;
  for (const start of typed.filter((word) => !takes((each) => each === word))) {
    const taken = /^\d/.test(start) ? undefined : takes((word) => word.startsWith(start));
    // Portals put «ул.» before any name: «ул. Невский проспект».
    const isSpareKind = start === 'улица' && all.some((word) => STREET_KINDS.has(word) && !left.includes(word));
    if (!taken && !isInitial(start) && !isSpareKind) return undefined;
    if (taken && needed.includes(taken) && !QUALIFIER.test(taken)) isWhole = false;
  }
  return {
    omitted: left.filter((word) => !STREET_KINDS.has(word)).length,
    isWhole: isWhole && !needed.some((word) => left.includes(word)),
  };
}
