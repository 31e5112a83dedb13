import { sql } from 'kysely';
import { DEAL_STAGES } from '#shared/deals/deal-workflow';
import { AGE_BANDS_HOURS, OVERVIEW_DAYS, type DeskCounts, type Overview } from '#shared/desk/overview';
import { DAY, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { isImpartial } from '../access/deal-access.ts';
import { judgedBy } from '../access/ownership.ts';
import { changedBuildingsFor } from '../buildings/reading.ts';
import { companiesFor } from '../companies/verification.ts';
import { waitingRequests } from '../price-requests/request-rows.ts';
import { waitingListings } from './queue.ts';
import { rechecksFor } from './rechecks.ts';
import { reportsFor } from './reports.ts';

const COUNT = sql<number>`count(*)`.as('count');

export function readCounts(db: Database, actor: Actor): Promise<DeskCounts> {
  const deals = db.selectFrom('deals').where(sql<boolean>`is_open and ${isImpartial(actor)}`);
  return db
    .selectNoFrom([
      waitingListings(db).where(judgedBy(actor)).select(COUNT).as('submissions'),
      rechecksFor(db, actor).select(COUNT).as('rechecks'),
      changedBuildingsFor(db, actor).select(COUNT).as('buildings'),
      waitingRequests(db).where(judgedBy(actor)).select(COUNT).as('priceRequests'),
      companiesFor(db, actor).select(COUNT).as('companies'),
      deals.select(COUNT).as('deals'),
      reportsFor(db, actor).where('status', '=', 'open').select(COUNT).as('reports'),
    ])
    .$castTo<DeskCounts>()
    .executeTakeFirstOrThrow();
}

async function queueAge(db: Database, now: Date): Promise<Overview['queue']> {
  const hours = sql`greatest(date_part('epoch', ${now.toISOString()}::timestamptz - submitted_at) / 3600, 0)`;
  const bands = await waitingListings(db)
    .select([sql<number>`width_bucket(${hours}, ${AGE_BANDS_HOURS}::float8[]) - 1`.as('band'), COUNT])
    .select(sql<string>`min(submitted_at)`.as('oldest'))
    .groupBy('band')
    .orderBy('band', 'desc')
    .execute();
  return {
    count: bands.reduce((sum, { count }) => sum + count, 0),
    oldestSubmittedAt: bands[0]?.oldest ?? null,
    byAge: AGE_BANDS_HOURS.map((fromHours, index) => ({
      fromHours,
      count: bands.find(({ band }) => band === index)?.count ?? 0,
    })),
  };
}

function decisionsSince(db: Database, since: string): Promise<Overview['decisions']> {
  const seconds = sql`date_part('epoch', decided_at - submitted_at)`;
  return db
    .selectFrom('listingRevisions')
    .select(
      (['approved', 'returned', 'rejected'] as const).map((decision) =>
        sql<number>`count(*) filter (where decision = ${decision})`.as(decision),
      ),
    )
    .select(sql<number | null>`percentile_cont(0.5) within group (order by ${seconds})`.as('medianSeconds'))
    .select(sql<number | null>`percentile_disc(0.9) within group (order by ${seconds})`.as('p90Seconds'))
    .where('decidedAt', '>', since)
    .executeTakeFirstOrThrow();
}

async function dealsByStage(db: Database, since: string): Promise<Overview['deals']> {
  const rows = await db
    .selectFrom('deals')
    .select(['stage', COUNT])
    .where(sql<boolean>`is_open or (not is_open and updated_at > ${since})`)
    .groupBy('stage')
    .execute();
  return DEAL_STAGES.map((stage) => ({ stage, count: rows.find((row) => row.stage === stage)?.count ?? 0 }));
}

export async function readOverview({ db, clock }: Pick<Core, 'db' | 'clock'>): Promise<Overview> {
  const now = clock.now();
  const since = shifted(now, -OVERVIEW_DAYS * DAY);
  const [queue, decisions, deals] = await Promise.all([
    queueAge(db, now),
    decisionsSince(db, since),
    dealsByStage(db, since),
  ]);
  return { queue, decisions, deals };
}
