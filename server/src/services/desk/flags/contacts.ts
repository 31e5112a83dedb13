import { TEXT_FACTS, type ContactsInText } from '#shared/desk/flags';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { phonesIn } from './phones.ts';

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

export function contactsIn(text: string): string[] {
  return [...new Set([...phonesIn(text), ...(text.match(ONLINE) ?? [])])].slice(0, MOST);
}

export function contactFlags(facts: ListingFacts): ContactsInText[] {
  return TEXT_FACTS.flatMap((field) => {
    const contacts = contactsIn(facts[field] ?? '');
    return contacts.length > 0 ? [{ kind: 'contacts_in_text' as const, field, contacts }] : [];
  });
}
