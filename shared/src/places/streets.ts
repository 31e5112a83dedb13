import { nameKey, wordsOf } from '../language/words.ts';

const SHORT_FORMS = new Map([
  ['ул', 'улица'],
  ['пр', 'проспект'],
  ['просп', 'проспект'],
  ['пер', 'переулок'],
  ['ш', 'шоссе'],
  ['наб', 'набережная'],
  ['пл', 'площадь'],
  ['бул', 'бульвар'],
  ['туп', 'тупик'],
]);
const STREET_KINDS = new Set([...SHORT_FORMS.values(), 'проезд', 'аллея', 'линия', 'тракт', 'дорога', 'вал']);

const NOT_A_STREET = /^(м\.|метро |р-н |район |г\.|город )|(обл\.?|область|край|район|р-н|округ)$/i;
const HOUSE_AT_END = /\s+(?:д\.?\s*|дом\s+)?\d+[а-я]?(?:\s*(?:\/|к|корп|с|стр)\.?\s*\d+)*$/i;
const HOUSE = /^(?:д\.?\s*|дом\s+)?\d/i;

const HYPHENATED = new Map([
  ['пр-т', 'проспект'],
  ['пр-кт', 'проспект'],
  ['пр-д', 'проезд'],
  ['б-р', 'бульвар'],
]);

/** As `wordsOf`, but the short forms that a hyphen would cut in two are spelled out. */
export function addressWords(text: string): string[] {
  return wordsOf(
    text.replace(/(?<!\p{L})\p{L}{1,2}-\p{L}{1,2}(?!\p{L})/gu, (short) => HYPHENATED.get(short.toLowerCase()) ?? short),
  );
}

/** «улица» for «ул». */
export function fullFormOf(word: string): string | undefined {
  return SHORT_FORMS.get(word);
}

function streetWords(street: string): string[] {
  return addressWords(street).map((word) => fullFormOf(word) ?? word);
}

/** One spelling for a street: «ул. Ленина» and «Ленина улица» have the same. */
export function streetKey(street: string): string {
  return streetWords(street).sort().join(' ');
}

/** The part of an address that calls itself a street, or else the one before the house number. */
export function streetOf(address: string, city: string): string | undefined {
  const parts = address.split(',').map((part) => part.trim());
  const names = parts.map((part) => (NOT_A_STREET.test(part) ? '' : part.replace(HOUSE_AT_END, '')));
  const named = names.find((name) => {
    const words = streetWords(name);
    return words.length > 1 && words.some((word) => STREET_KINDS.has(word));
  });
  if (named) return named;
  const beforeHouse = names[parts.findIndex((part) => HOUSE.test(part)) - 1];
  return beforeHouse && nameKey(beforeHouse) !== nameKey(city) ? beforeHouse : undefined;
}
