import type { ListingFacts } from '#shared/listings/listing-facts';
import { sha256 } from '../../../utils/hash.ts';
import { remembered } from '../../../utils/remembered.ts';
import { wordsOf } from '#shared/language/words';
import type { FileRow } from '../rows/file-row.ts';

type Facts = Partial<ListingFacts>;

/** `no` is how «№» is read. */
const MARKS = new Set(['no', 'россия', 'рф', 'г', 'город', 'ул', 'улица', 'д', 'дом']);

/** A listing and its source mostly have the same texts. */
const tellingWords = remembered((text) => wordsOf(text).filter((word) => !MARKS.has(word)));

/** Recognising a source and each pass of matching ask for the same keys. */
const addressKeys = new WeakMap<Facts, string>();

/** The same for «г. Москва, ул. Тверская, д. 7» and «Тверская улица, 7» in Москва. */
export function addressKey(facts: Facts): string {
  const known = addressKeys.get(facts);
  if (known !== undefined) return known;
  const { address, city = '', title = '' } = facts;
  const town = tellingWords(city);
  const own = address ? tellingWords(address) : tellingWords(title);
  const key = [...town, ...own.filter((word) => !town.includes(word))].join(' ');
  addressKeys.set(facts, key);
  return key;
}

export function premisesKey(facts: Facts): string {
  return [addressKey(facts), facts.areaM2, facts.floor, facts.dealKind].join('|');
}

export function titleKey(facts: Facts): string {
  return `${premisesKey(facts)}|${tellingWords(facts.title ?? '').join(' ')}`;
}

/** Tells apart the rooms of one size on one floor. */
export function wordingKey(facts: Facts): string {
  return [titleKey(facts), facts.type, facts.description].join('|');
}

/** Equal for two rows that say the same. */
export function fingerprintOf({ facts, photos }: FileRow): string {
  // A point that we found by the address is not something that the file says.
  const said = facts.pointSource ? { ...facts, lat: undefined, lon: undefined, pointSource: undefined } : facts;
  return sha256(JSON.stringify([said, photos])).slice(0, 24);
}
