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

const SEPARATOR = String.raw`[\s().\u2010-\u2015-]{0,3}`;
const PHONE = new RegExp(
  String.raw`(?<![\d+]|\d:)(?:\+\d(?:${SEPARATOR}\d){9,12}|(?:[78]${SEPARATOR})?\(?[3489](?:${SEPARATOR}\d){9})(?!:?\d)`,
  'gu',
);
const SUM_IN_THOUSANDS = /^\d{1,3}(?:[\s.]\d{3})+$/u;

function isPhone(digits: string): boolean {
  return !SUM_IN_THOUSANDS.test(digits) && isValidPhoneNumber(digits.replace(/[^\d+]/g, ''), 'RU');
}

export function contactsIn(text: string): string[] {
  const phones = (text.match(PHONE) ?? []).filter(isPhone);
  return [...new Set([...phones, ...(text.match(ONLINE) ?? [])])].slice(0, MOST);
}

export function contactFlags(facts: ListingFacts): ContactsInText[] {
  return TEXT_FACTS.flatMap((field) => {
    const contacts = contactsIn(facts[field] ?? '');
    return contacts.length > 0 ? [{ kind: 'contacts_in_text' as const, field, contacts }] : [];
  });
}
