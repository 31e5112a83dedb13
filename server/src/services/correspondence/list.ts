import { sql } from 'kysely';
import type { ConversationSummary } from '#shared/conversations/conversation';
import type { ConversationsQuery } from '#shared/conversations/conversations-api';
import type { DealMessage } from '#shared/deals/deal-message';
import { SIDES, type Side } from '#shared/deals/deal-workflow';
import { headlineMove, holdsUp } from '#shared/deals/whose-move';
import type { Page } from '#shared/http/page';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { readPage, TimeCursor } from '../../shared/paging.ts';
import { sideKeysOf, takesSide } from '../access/deal-access.ts';
import { seatAt } from '../conversations/conversation-rows.ts';
import { findConversations, type ListedConversation } from '../conversations/reading.ts';
import { presentSummary, selectDeals, type ListedDeal } from '../deals/presenting.ts';

interface Entry {
  /** The conversation's or the deal's. */
  id: string;
  updatedAt: string;
  /** The conversation that a deal took in. */
  carriedId: string | null;
  /** The side that has a viewing to answer. */
  awaited: Side | null;
  isArchived: boolean;
}

function readEntries(db: Database, actor: Actor, query: ConversationsQuery, now: Date): Promise<Page<Entry>> {
  const mine = sql`${takesSide(actor, SIDES)} and ${query.listingId ? sql`listing_id = ${query.listingId}` : sql`true`}`;
  const read = async (after: readonly [string, string] | undefined, limit: number): Promise<Entry[]> => {
    const beyond = after ? sql`(updated_at, id) < (${after[0]}, ${after[1]})` : sql`true`;
    const page = sql`and ${beyond} order by updated_at desc, id desc limit ${limit}`;
    const firsts = sideKeysOf(actor).flatMap((key) => [
      sql`(select id, updated_at, listing_id from conversations where deal_id is null and ${key} and ${mine} ${page})`,
      sql`(select id, updated_at, listing_id from deals where ${key} and ${mine} ${page})`,
    ]);
    const { rows } = await sql<Entry>`
      with entries as (${sql.join(firsts, sql` union `)})
      select id, updated_at, (select id from conversations where deal_id = entries.id) as carried_id,
        (select status = 'archived' from listings where listings.id = entries.listing_id) as is_archived,
        (select case when seeker_agreed is null then 'seeker' else 'owner' end from appointments
          where conversation_id = entries.id and status = 'proposed' and starts_at > ${now}) as awaited
      from entries where true ${page}`.execute(db);
    return rows;
  };
  return readPage(query, TimeCursor, read, (entry) => [entry.updatedAt, entry.id]);
}

async function lastLines(db: Database, ids: string[]): Promise<Map<string, DealMessage>> {
  const last = (column: string): unknown =>
    sql`(select * from deal_messages where ${sql.ref(column)} = thread_id and kind <> 'note' order by seq desc limit 1)`;
  const { rows } = await sql<DealMessage & { threadId: string }>`
    select thread_id, line.* from unnest(${ids}::uuid[]) thread_id,
      lateral (${last('deal_id')} union all ${last('conversation_id')}) line`.execute(db);
  return new Map(rows.map((row) => [row.threadId, row]));
}

type Summary = Omit<ConversationSummary, 'lastLine'>;

/** An answer that the seeker has read asks nothing more of them. */
function ofConversation(row: ListedConversation, { awaited, isArchived }: Entry, actor: Actor): Summary {
  const { party } = seatAt(row, actor).me;
  const hasNews = party === 'seeker' && row.unreadCount > 0;
  const waitingFor = awaited ?? (row.lastWriter === 'seeker' ? 'owner' : hasNews ? 'seeker' : null);
  return { ...row, party, deal: null, waitingFor: isArchived ? null : waitingFor };
}

function ofDeal(row: ListedDeal, { carriedId }: Entry, actor: Actor): Summary {
  const deal = presentSummary(row, actor);
  const waitingFor = headlineMove(deal.moves.filter(holdsUp), deal.party)?.party ?? null;
  return { ...deal, id: carriedId ?? deal.id, dealId: deal.id, listing: row.listing, deal, waitingFor };
}

export async function listCorrespondence(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  actor: Actor,
  query: ConversationsQuery,
): Promise<Page<ConversationSummary>> {
  const page = await readEntries(db, actor, query, clock.now());
  const ids = page.items.map(({ id }) => id);
  const conversations = await findConversations(db, actor, ids);
  const deals = await selectDeals(db, actor)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const lines = await lastLines(db, ids);
  const items = page.items.flatMap((entry) =>
    [
      ...conversations.filter(({ id }) => id === entry.id).map((row) => ofConversation(row, entry, actor)),
      ...deals.filter(({ id }) => id === entry.id).map((row) => ofDeal(row, entry, actor)),
    ].map((summary) => ({ ...summary, lastLine: lines.get(entry.id) ?? null })),
  );
  return { ...page, items };
}
