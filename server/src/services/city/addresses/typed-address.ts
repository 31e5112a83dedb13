import { nameKey } from '#shared/language/words';
import { remembered } from '../../../utils/remembered.ts';
import { findTown } from '../../places/towns.ts';
import { BEFORE_NUMBER, BUILDING, plainLetters, readHouseNumber, type HouseNumber } from './house-number.ts';
import { STREET_KINDS, streetWords } from './street-words.ts';

/** One way to read what was typed. */
export interface Reading {
  street: string[];
  /** Keys of the towns that it names, the widest first. */
  towns: string[];
  house?: { typed: string; number: HouseNumber };
}

export interface TypedAddress {
  /** The likeliest first. */
  readings: Reading[];
  /** What lies inside the house: «пом. 5». */
  premises: string;
}

const PREMISES =
  /(?<![а-яё\d-])(?:(?:помещение|помещ|пом|офис|оф|квартира|кв|комната|комн|ком|кабинет|каб|павильон|пав|подъезд|секция)(?:\.|(?![а-яё-]))[\s№]*[^\s,]+|(?:этаж|эт)\.?\s*-?\d+|-?\d+(?:-?й)?\s*(?:этаж|эт\.?)(?![а-яё]|[\s.]*\d))/gi;
const BRACKETS = /\(([^)]*)\)/g;
const NOISE = /(?<!\d)\d{6}(?!\d)|(?<![а-яё])(?:россия|рф|российская федерация)(?![а-яё])/gi;
const DISTRICT =
  /(?:^|\s)(?:обл|область|край|респ|республика|р-н|район|округ|г\.\s?о|вн\.\s?тер\.\s?г|метро)(?:[\s.]|$)|^м\.\s/i;
const SETTLEMENT_KINDS = 'г|гор|город|пгт|рп|пос|п|пос[её]лок|с|село|д|дер|деревня|станица|снт';
/** In «с отдельным входом» the first word is no «село». */
const WITH_SOMETHING = String.raw`с\s+\S+(?:[оеёыи]м|[оеё]й|ми|ью)(?:\s|$)`;
const KIND_FIRST = new RegExp(String.raw`^(?!${WITH_SOMETHING})(?:${SETTLEMENT_KINDS})(?:\.\s*|\s+)(\D+)$`, 'i');
/** In lower case, since «блок С» is no village. */
const KIND_LAST = new RegExp(String.raw`^(\D+)\s(?:${SETTLEMENT_KINDS})\.?$`);
/** Where a house's number may start: not inside a word or another number, and not at «3-я». */
const HOUSE_START = new RegExp(
  String.raw`(?<![а-я\d/-])${BEFORE_NUMBER}\d+(?!\d|-?(?:ая|ый|ий|ой|я|й)(?![а-я])|-(?:го|лет))`,
  'g',
);
/** What belongs to a number but was not read with it: a building named further on, or anything joined to it. */
const UNREAD = new RegExp(String.raw`^(?:\D*?${BUILDING.source}|[^\s,.;]*(?:\s+\d[^,;]*)?)`);
const MAX_READINGS = 8;
const MAX_TOWN_WORDS = 4;

const SHORT_TOWNS = new Map([
  ['спб', 'Санкт-Петербург'],
  ['питер', 'Санкт-Петербург'],
  ['петербург', 'Санкт-Петербург'],
  ['с петербург', 'Санкт-Петербург'],
  ['мск', 'Москва'],
  ['екб', 'Екатеринбург'],
]);

/** The name of a bundled town, also from its nickname. */
export const bundledTown = remembered(
  (name) => SHORT_TOWNS.get(nameKey(name).replace(/^г /, '')) ?? findTown(name)?.name,
);

type IsLoadedTown = (key: string) => boolean;

/** The key of the town that a part of an address is. One marked as a settlement counts even if nobody knows it. */
export function townIn(part: string, isLoaded: IsLoadedTown): string | undefined {
  const known = bundledTown(part);
  if (known) return nameKey(known);
  const marked = (KIND_FIRST.exec(part) ?? KIND_LAST.exec(part))?.[1];
  const key = nameKey(marked ?? part);
  return marked !== undefined || isLoaded(key) ? key : undefined;
}

const partsOf = (text: string): string[] => text.split(/[,;]/).flatMap((part) => part.trim() || []);

/** A part as a street alone, and then as a town and a street with no comma between. */
function* splitsOf(part: string, isLoaded: IsLoadedTown): Generator<{ street: string[]; town?: string }> {
  yield { street: streetWords(part) };
  const words = part.split(/\s+|(?<=\.)/);
  for (let count = Math.min(MAX_TOWN_WORDS, words.length - 1); count > 0; count--) {
    const name = words.slice(0, count).join(' ');
    const town = streetWords(name).some((word) => STREET_KINDS.has(word)) ? undefined : townIn(name, isLoaded);
    if (town) yield { town, street: streetWords(words.slice(count).join(' ')) };
  }
}

function readingsOf(street: string, others: string[], isLoaded: IsLoadedTown, house?: Reading['house']): Reading[] {
  const towns = others.flatMap((part) => (DISTRICT.test(part) ? [] : (townIn(part, isLoaded) ?? [])));
  return [...splitsOf(street, isLoaded)]
    .filter(({ street }) => street.length > 0)
    .map(({ street, town }) => ({ street, towns: town ? [...towns, town] : towns, house }));
}

/** Any number may be the house's, as in «улица 1905 года, 7», so each is tried with the words before it as the street. */
export function readAddress(typed: string, isLoaded: IsLoadedTown): TypedAddress {
  const premises = typed.match(PREMISES)?.join(', ') ?? '';
  const text = typed
    .replace(PREMISES, ',')
    .replace(BRACKETS, (_, inside: string) => (BUILDING.test(plainLetters(inside)) ? `, ${inside},` : ','))
    .replace(NOISE, ',');
  const plain = plainLetters(text);

  const withHouse = [...plain.matchAll(HOUSE_START)].slice(0, MAX_READINGS).flatMap(({ index }) => {
    const number = readHouseNumber(plain, index);
    const before = partsOf(text.slice(0, index));
    const street = before.pop();
    if (!number || !street) return [];
    // A number with an unread part matches no house.
    const [unread = ''] = UNREAD.exec(plain.slice(number.end)) ?? [];
    const end = number.end + unread.length;
    const written = text.slice(index, end).replace(/[\s,]+,/g, ',');
    const house = { typed: written, number: { ...number, parts: number.parts + unread } };
    return readingsOf(street, [...before, ...partsOf(text.slice(end)).reverse()], isLoaded, house);
  });

  const parts = partsOf(text).slice(-MAX_READINGS);
  const streetOnly = parts
    .flatMap((part, at) => {
      const isStreet = !DISTRICT.test(part) && !bundledTown(part);
      return isStreet ? [readingsOf(part, parts.toSpliced(at, 1), isLoaded)] : [];
    })
    .reverse();
  return { readings: [...withHouse, ...streetOnly.flat()], premises };
}
