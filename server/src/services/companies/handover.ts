import { sql, type RawBuilder } from 'kysely';
import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';
import { inNameOf, isCompanyWithout, leftBehindBy, type Owned } from '../access/ownership.ts';
import { lockCompany } from './company-rows.ts';
import { HOLDINGS, type Holding } from './holdings.ts';
import { selectMembers } from './members.ts';
import { isNotAgainst, transferListings, transferRows } from './transfer.ts';

export interface Handover {
  userId: string;
  /** The admin who takes over, if they still are one. */
  heirId?: string;
}

interface Held {
  id: string;
  companyId: string;
}

export const handoverJob: Job<Handover> = { name: 'hand-over-to-company', queue: { retryLimit: 300 } };

const LISTINGS_AT_ONCE = 100;
const FILES_AT_ONCE = 1000;

/** The admin who takes over. What a closed company held goes back to the person in whose name it is. */
async function heirIn(work: Work, companyId: string, { userId, heirId }: Handover): Promise<Owned> {
  await lockCompany(work, companyId);
  const heir = await selectMembers(work.tx, companyId)
    .select('userId')
    .where('role', '=', 'admin')
    .orderBy(sql`suspended_reason is not null, user_id is distinct from ${heirId ?? null}::uuid, joined_at, user_id`)
    .limit(1)
    .executeTakeFirst();
  return heir ? { ownerId: heir.userId, companyId } : { ownerId: userId, companyId: null };
}

/** Gives each company's share of the rows to its heir, and counts the rows. */
async function pass(
  work: Work,
  handover: Handover,
  query: RawBuilder<Held>,
  give: (ids: string[], to: Owned) => Promise<unknown>,
): Promise<number> {
  const { rows } = await query.execute(work.tx);
  for (const [companyId, held] of Map.groupBy(rows, (row) => row.companyId)) {
    const ids = held.map(({ id }) => id);
    await give(ids, await heirIn(work, companyId, handover));
  }
  return rows.length;
}

/** This person's uploads that an open company uses, where they are no longer a member. */
function filesLeftBehind(userId: string): RawBuilder<Held> {
  const companyIn = (table: string): RawBuilder<unknown> =>
    sql`select company_id from ${sql.table(table)} where id = holder_id and ${isNotAgainst(table, userId)}`;
  const others = [...Object.keys(HOLDINGS).map(companyIn), sql`select id from companies where id = holder_id`];
  // An agent has thousands of listings with several photos each, so a listing is looked up once, and in one table.
  const holders = [companyIn('listings'), ...others.map((lookup) => sql`${lookup} and holder <> 'listing'`)];
  return sql`
    with uses as materialized (
      select holder, holder_id, array_agg(file_id) as file_ids from file_uses
      where file_id in (select id from files where ${inNameOf(userId)}) group by holder, holder_id)
    select distinct unnest(file_ids) as id, company_id from uses, lateral (${sql.join(holders, sql` union all `)}) held
    where ${isCompanyWithout(userId)} and company_id in (select company_id from company_members)
    limit ${FILES_AT_ONCE}`;
}

/** Passes on some of what a former member left in their companies, open deals first, and says whether there is more. */
export async function handOverBatch(work: Work, handover: Handover): Promise<boolean> {
  const { userId } = handover;
  const left = (table: string): RawBuilder<Held> =>
    sql`select id, company_id from ${sql.table(table)} where ${leftBehindBy(userId)}`;
  const passAll = async (moves: Holding['moves']): Promise<void> => {
    for (const table of Object.keys(HOLDINGS).filter((name) => HOLDINGS[name]?.moves === moves)) {
      await pass(work, handover, left(table), (ids, to) =>
        transferRows(work, table, sql`id = any(${ids}::uuid[])`, to),
      );
    }
  };
  // These are few, and go in the first batch: closing an account deletes those that are still in its name.
  await passAll('stands_alone');

  const listings = sql<Held>`${left('listings')}
    order by id not in (select listing_id from deals where is_open and ${inNameOf(userId)}) limit ${LISTINGS_AT_ONCE}`;
  const listingCount = await pass(work, handover, listings, (ids, to) => transferListings(work, ids, to));
  if (listingCount === LISTINGS_AT_ONCE) return true;

  await passAll('follows_listing');
  const fileCount = await pass(work, handover, filesLeftBehind(userId), (ids, { ownerId }) =>
    work.tx
      .updateTable('files')
      .set({ ownerId })
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .execute(),
  );
  return fileCount === FILES_AT_ONCE;
}
