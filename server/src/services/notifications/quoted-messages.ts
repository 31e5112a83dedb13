import { sql, type Selectable } from 'kysely';
import { kindOf, type Premises } from '#shared/conversations/conversation';
import { partyName } from '#shared/deals/deal-texts';
import type { Language } from '#shared/language/language';
import type { Database, Tables } from '../../shared/database/database.ts';

const MAX_QUOTED = 10;

/** The messages that one notification has gathered, oldest first, each with its author's side. */
export async function quoteMessages(
  db: Database,
  { userId, dealId, conversationId, details, createdAt }: Selectable<Tables['notifications']>,
  language: Language,
): Promise<string[]> {
  const messages = await db
    .selectFrom('dealMessages')
    .leftJoin('deals', 'deals.id', 'dealMessages.dealId')
    .leftJoin('conversations', 'conversations.id', 'conversationId')
    .select(['authorParty', 'text', sql<Premises>`coalesce(deals.listing, conversations.listing)`.as('listing')])
    .where((row) => row.and(dealId ? { 'dealMessages.dealId': dealId } : { conversationId }))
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
    .map(({ authorParty, listing, text }) =>
      authorParty ? `${partyName(authorParty, kindOf(listing), listing.offeredBy)[language]}: ${text}` : text,
    );
}
