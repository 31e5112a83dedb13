import { nameKey, wordsOf } from './words.ts';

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

function streetWords(street: string): string[] {
  const spelled = street
    .replace(/пр-к?т/i, 'проспект')
    .replace(/пр-д/i, 'проезд')
    .replace(/б-р/i, 'бульвар');
  return wordsOf(spelled).map((word) => SHORT_FORMS.get(word) ?? word);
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
