import { sql, type RawBuilder } from 'kysely';
import type { DealSummary } from '#shared/deals/deal';
import { SIDES } from '#shared/deals/deal-workflow';
import {
  CURATOR_VIEWS,
  type CuratorDeals,
  type CuratorDealsQuery,
  type CuratorView,
  type MyDealsQuery,
} from '#shared/deals/deals-api';
import { OVERDUE_AFTER } from '#shared/deals/whose-move';
import type { Page } from '#shared/http/page';
import { shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { hasWords } from '../../shared/has-words.ts';
import { readByTime } from '../../shared/paging.ts';
import { isImpartial, isNoRival, takesSide } from '../access/deal-access.ts';
import { presentSummary, selectDeals } from './presenting.ts';

const LAST_CHANGED = { first: 'newest', time: 'deals.updatedAt', id: 'deals.id' } as const;
const LONGEST_WAITING = { first: 'oldest', time: 'deals.waitingSince', id: 'deals.id' } as const;

export async function listMyDeals(db: Database, actor: Actor, query: MyDealsQuery): Promise<Page<DealSummary>> {
  const { side, listingId, open: isOpen } = query;
  const mine = selectDeals(db, actor)
    .where(takesSide(actor, side ? [side] : SIDES))
    .where((row) => row.and({ listingId, isOpen }));
  const page = await readByTime(mine, LAST_CHANGED, query);
  return { ...page, items: page.items.map((row) => presentSummary(row, actor)) };
}

function curatorViews(curator: Actor, now: Date): Record<CuratorView, RawBuilder<boolean>> {
  return {
    all: sql`true`,
    waiting: sql`'curator' = any(waiting_on) and (curator_id is null or curator_id = ${curator.id})`,
    mine: sql`curator_id = ${curator.id}`,
    unassigned: sql`curator_id is null`,
    overdue: sql`waiting_on <> '{}' and waiting_since <= ${shifted(now, -OVERDUE_AFTER)}`,
  };
}

const SEARCHED_TEXT = sql`concat_ws(' ', deals.id, listing ->> 'title', listing ->> 'address', listing ->> 'cadastralNumber',
  (select string_agg(concat_ws(' ', name, coalesce(email, phone)), ' ') from users
    where users.id in (seeker_id, owner_id, curator_id) and deleted_at is null))`;

export async function listCuratedDeals(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  curator: Actor,
  query: CuratorDealsQuery,
): Promise<CuratorDeals> {
  const views = curatorViews(curator, clock.now());
  const isCurated = sql<boolean>`${isImpartial(curator)} and ${isNoRival(curator.id)}`;
  const { q, view = 'all' } = query;
  const isHistory = Boolean(q) || view === 'closed';
  const shown = q
    ? hasWords(SEARCHED_TEXT, q)
    : view === 'closed'
      ? sql<boolean>`not is_open`
      : sql<boolean>`is_open and ${views[view]}`;
  const order = isHistory ? LAST_CHANGED : LONGEST_WAITING;
  const page = await readByTime(selectDeals(db, curator).where(isCurated).where(shown), order, query);
  const counts = await db
    .selectFrom('deals')
    .select(CURATOR_VIEWS.map((view) => sql<number>`count(*) filter (where ${views[view]})`.as(view)))
    .where(sql<boolean>`is_open and ${isCurated}`)
    .executeTakeFirstOrThrow();
  return { ...page, items: page.items.map((row) => presentSummary(row, curator)), counts };
}
