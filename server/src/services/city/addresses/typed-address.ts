import { nameKey } from '#shared/language/words';
import { remembered } from '../../../utils/remembered.ts';
import { findTown } from '../../places/towns.ts';
import { plainLetters, readHouseNumber, type HouseNumber } from './house-number.ts';
import { STREET_KINDS, streetWords } from './street-words.ts';

/** One way to read what was typed. */
export interface Reading {
  street: string[];
  /** Keys of the towns that it names. */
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
const NOISE = /\([^)]*\)|(?<!\d)\d{6}(?!\d)|(?<![а-яё])(?:россия|рф|российская федерация)(?![а-яё])/gi;
const DISTRICT =
  /(?:^|\s)(?:обл|область|край|респ|республика|р-н|район|округ|г\.\s?о|вн\.\s?тер\.\s?г|метро)(?:[\s.]|$)|^м\.\s/i;
const SETTLEMENT =
  /^(?:г|гор|город|пгт|рп|пос|п|пос[её]лок|с|село|д|дер|деревня|станица)(?:\.\s*|\s+)(\D+)$|^(\D+)\sг\.?$/i;
/** Where a house's number may start: not inside a word or another number, and not at «3-я». */
const HOUSE_START =
  /(?<![а-я\d/-])(?:(?:владение|влад|вл|в|домовладение|дом|двлд|д|здание|зд)[\s.]*)?(?:№\s*)?\d+(?!\d|-?(?:ая|ый|ий|ой|я|й)(?![а-я])|-(?:го|лет))/g;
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

const bundledTown = remembered((name) => SHORT_TOWNS.get(nameKey(name).replace(/^г /, '')) ?? findTown(name)?.name);

type IsLoadedTown = (key: string) => boolean;

/** The key of the town that a part of an address is. One marked as a settlement counts even if nobody knows it. */
export function townIn(part: string, isLoaded: IsLoadedTown): string | undefined {
  const known = bundledTown(part);
  if (known) return nameKey(known);
  const marked = SETTLEMENT.exec(part)?.slice(1).join('');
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
  const text = typed.replace(PREMISES, ',').replace(NOISE, ',');
  const plain = plainLetters(text);

  const withHouse = [...plain.matchAll(HOUSE_START)].slice(0, MAX_READINGS).flatMap(({ index }) => {
    const number = readHouseNumber(plain, index);
    const before = partsOf(text.slice(0, index));
    const street = before.pop();
    if (!number || !street) return [];
    // What follows with no comma and is not a word belongs to the number, which then matches no house.
    const [unread = ''] = /^[^\s,.;]*(?:\s+\d[^,;]*)?/.exec(plain.slice(number.end)) ?? [];
    const end = number.end + unread.length;
    const house = { typed: text.slice(index, end), number: { ...number, parts: number.parts + unread } };
    return readingsOf(street, [...before, ...partsOf(text.slice(end))], isLoaded, house);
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
