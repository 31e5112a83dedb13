import type { Selectable } from 'kysely';
import { partyName } from '#shared/deals/deal-texts';
import type { Language } from '#shared/language/language';
import type { Database, Tables } from '../../shared/database/database.ts';

const MAX_QUOTED = 10;

/** The messages that one notification has gathered, oldest first, each with its author's side. */
export async function quoteMessages(
  db: Database,
  { userId, dealId, details, createdAt }: Selectable<Tables['notifications']>,
  language: Language,
): Promise<string[]> {
  const messages = await db
    .selectFrom('dealMessages')
    .innerJoin('deals', 'deals.id', 'dealId')
    .select(['authorParty', 'text', 'deals.kind', 'deals.listing'])
    .where('dealId', '=', dealId)
    .where('dealMessages.kind', '=', 'message')
    .where('event', 'is', null)
    .where('authorId', '!=', userId)
    // A curator who has since left the deal was not told of later ones, and may not read them.
    .where('dealMessages.createdAt', '<=', createdAt)
    .orderBy('dealMessages.seq', 'desc')
    .limit(Math.min(details.count ?? 1, MAX_QUOTED))
    .execute();
  return messages
    .toReversed()
    .map(({ authorParty, kind, listing, text }) =>
      authorParty ? `${partyName(authorParty, kind, listing.offeredBy)[language]}: ${text}` : text,
    );
}
