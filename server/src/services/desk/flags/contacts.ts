import { isValidPhoneNumber } from 'libphonenumber-js';
import { TEXT_FACTS, type ContactsInText } from '#shared/desk/flags';
import type { ListingFacts } from '#shared/listings/listing-facts';

const MOST = 5;

/** An e-mail address, a link, a bare site or a messenger's @name. */
const ONLINE = new RegExp(
  [
    /(?<![\p{L}\d._+-])[\p{L}\d._+-]{1,64} ?(?:@|[([](?:at|собака)[)\]]) ?[\p{L}\d-]{1,63}(?:\.\p{L}{2,20})+/u,
    /(?:https?:\/\/|www\.)[^\s,;)]*[^\s,;).]/u,
    /(?<![\p{L}\d-])(?:[a-z\d-]{1,63}\.(?:ru|su|com|net|org|me|pro|info|biz|site|online|moscow)|[\p{L}\d-]{4,63}\.рф)(?![\p{L}\d])(?:\/[\w/-]+)?/u,
    /(?<![\p{L}\d])@[a-z]\w{3,31}/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'giu',
);

const DASH = String.raw`[\u2010-\u2015-]`;
const SEPARATOR = String.raw`(?:[\s()._]|${DASH}){0,3}`;
/** A company's tax number has ten digits, as a phone has. */
const NOT_A_TAX_NUMBER = String.raw`(?<!ИНН(?:/КПП)?[\s:№]{0,3})`;
const PHONE = new RegExp(
  String.raw`(?<![\d+]|\d:)${NOT_A_TAX_NUMBER}(?:\+\d(?:${SEPARATOR}\d){9,12}|(?:[78]${SEPARATOR})?\(?[3489](?:${SEPARATOR}\d){9})(?!:?\d)`,
  'giu',
);
/** Without an area code, digits are a phone only when they are grouped as one, or announced as one. */
const LOCAL_PHONE = new RegExp(
  [
    String.raw`(?<![\p{L}\d]|\d${DASH})[2-9]\d\d${DASH}\d\d${DASH}\d\d(?!\d|${DASH}\d|\s?(?:м|кв))`,
    String.raw`(?<=(?<!\p{L})(?:тел|телефон[ыу]?|(?:по)?звонит[еь]|phone|call)[\s.:]{0,3})[2-9](?:(?: |${DASH})?\d){4,6}(?![:\d])`,
  ].join('|'),
  'giu',
);
const SUM_IN_THOUSANDS = /^\d{1,3}(?:[\s.]\d{3})+$/u;

function isPhone(digits: string): boolean {
  return !SUM_IN_THOUSANDS.test(digits) && isValidPhoneNumber(digits.replace(/[^\d+]/g, ''), 'RU');
}

export function contactsIn(text: string): string[] {
  const phones = (text.match(PHONE) ?? []).filter(isPhone);
  const localPhones = text.replace(PHONE, '…').match(LOCAL_PHONE) ?? [];
  return [...new Set([...phones, ...localPhones, ...(text.match(ONLINE) ?? [])])].slice(0, MOST);
}

export function contactFlags(facts: ListingFacts): ContactsInText[] {
  return TEXT_FACTS.flatMap((field) => {
    const contacts = contactsIn(facts[field] ?? '');
    return contacts.length > 0 ? [{ kind: 'contacts_in_text' as const, field, contacts }] : [];
  });
}
