import { nameKey, wordsOf } from '../language/words.ts';
import type { Place } from '../search/places.ts';
import { isAdjective } from './lexicon/declension.ts';
import { Lexicon } from './lexicon/lexicon.ts';
import { translit } from './lexicon/spellings.ts';
import type { KnownPlace } from './sense.ts';
import { COMMON_DISTRICTS, districtName, DISTRICTS } from './vocabulary/districts.ts';
import { CITY_NAMES, DISTRICT_NAMES, REGION_NAMES, REGIONS_AROUND } from './vocabulary/places.ts';

export interface KnownTown {
  name: string;
  latinName: string;
  region: string;
  population: number;
}

const MAJOR_POPULATION = 50_000;
/** «Свободный» and «Лесной» are towns, but seldom meant as such. */
const MAJOR_ADJECTIVE_POPULATION = 100_000;

const DISTRICT_WORDS = /(^| )(район|р н|(муниципальный |административный |городской )?округ|поселение)( |$)/;

function regionWordings(region: string): string[] {
  const short = region.startsWith('Республика ') ? region.replace('Республика ', '') : undefined;
  const abridged = region.replace(/область$/, '=обл').replace(/автономный округ$/, 'ао');
  return [
    region,
    abridged,
    ...(short ? [short, translit.transform(short)] : []),
    ...(REGION_NAMES[region]?.split(', ') ?? []),
  ];
}

/** The bundled towns, their regions, and the two capitals' districts. Of namesakes, the one listed first is meant. */
export function lexiconOfTowns(towns: readonly KnownTown[]): Lexicon {
  const lexicon = new Lexicon();
  for (const { name, latinName, region, population } of towns) {
    const isMinor =
      population < (isAdjective(name) && !name.includes(' ') ? MAJOR_ADJECTIVE_POPULATION : MAJOR_POPULATION);
    const place: KnownPlace = { kind: 'city', name, region: REGIONS_AROUND[name] ?? region, isMinor };
    const shortNames = CITY_NAMES[name]?.split(', ') ?? [];
    for (const wording of [name, latinName, ...shortNames]) lexicon.addPlace(wording, place);
  }
  for (const name of new Set(towns.map(({ region }) => region))) {
    if (name in REGIONS_AROUND) continue;
    for (const wording of new Set(regionWordings(name))) lexicon.addPlace(wording, { kind: 'region', name });
  }
  for (const [name, wordings] of Object.entries(DISTRICT_NAMES)) {
    for (const wording of wordings.split(', ')) lexicon.addPlace(wording, { kind: 'district', name });
  }
  for (const name of DISTRICTS) {
    const needsMarker = COMMON_DISTRICTS.includes(name);
    lexicon.addPlace(name, { kind: 'district', name: districtName(name), isMinor: true, needsMarker });
  }
  return lexicon;
}

/** The places of one installation: those of its listings, and of its loaded cities. */
export class LocalPlaces {
  readonly lexicon = new Lexicon();
  readonly #added = new Set<string>();
  readonly #streetWords = new Set<string>();

  add({ kind, name }: Place): void {
    if (kind === 'street') {
      for (const word of wordsOf(name)) this.#streetWords.add(word);
      this.#added.add(`${kind} ${nameKey(name)}`);
      return;
    }
    const key = nameKey(name);
    if (this.#added.has(`${kind} ${key}`)) return;
    this.#added.add(`${kind} ${key}`);
    const wording = kind === 'district' ? key.replace(DISTRICT_WORDS, ' ') : key;
    if (!/\p{L}{3}/u.test(wording)) return;
    for (const each of new Set([wording, translit.transform(wording)])) this.lexicon.addPlace(each, { kind, name });
  }

  /** «Тверская» and «Проспект Мира» are streets as well as stations. */
  isAlsoStreet(name: string): boolean {
    const key = nameKey(name);
    return this.#added.has(`street ${key}`) || (isAdjective(name) && this.#streetWords.has(key));
  }
}
