import { sql } from 'kysely';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { derivedPrices } from '#shared/listings/prices';
import type { Work } from '../../shared/work.ts';

const BLANK = {
  ...EMPTY_FACTS,
  ...derivedPrices(EMPTY_FACTS),
  buildingName: null,
  region: null,
  district: null,
  stations: '[]',
  priceHistory: '[]',
  checks: '{}',
  curatorRemark: null,
  fieldRemarks: '{}',
};

const BELONGINGS = [
  'listing_revisions',
  'price_requests',
  'listing_sources',
  'evidence',
  'review_claims',
  'recheck_requests',
  'confirmation_reminders',
  'viewing_hours',
];

/**
 * Archives listings and empties them. Their rows stay, since others' deals, favourites and scenarios point to them.
 * This is the workflow's `close`, taken for a whole batch at once.
 */
export async function eraseListings({ tx, now }: Work, ids: string[]): Promise<void> {
  const these = sql`any(${ids}::uuid[])`;
  await sql`
    with locked as (select id, status from listings where id = ${these} order by id for no key update)
    insert into status_events (entity, entity_id, "from", "to", at)
    select 'listing', id, status, 'archived', ${now} from locked where status <> 'archived'`.execute(tx);
  await tx
    .updateTable('listings')
    .set({ ...BLANK, status: 'archived', updatedAt: now })
    .where('id', 'in', ids)
    .execute();
  // In one statement, since starting one takes longer than finding nothing to delete.
  const deletions = BELONGINGS.map(
    (table) => sql`${sql.id(`no_${table}`)} as (delete from ${sql.id(table)} where listing_id = ${these})`,
  );
  // A photo that a company uses too has passed to it, and the person's own listing must let go of it.
  await sql`
    with ${sql.join(deletions)},
      no_notes as (update status_events set note = null where entity_id = ${these} and note is not null),
      no_notices as (delete from notifications where listing_id = ${these} and deal_id is null)
    delete from file_uses where holder_id = ${these}`.execute(tx);
}

/** A company's listing outlives its member, and so does an open report on it. */
export async function passOnReports({ tx }: Work, userId: string): Promise<void> {
  // eslint-disable-next-line no-restricted-syntax -- It copies the responsible member, and compares nobody with them.
  await sql`
    update reports set subject_user_id = listings.owner_id from listings
    where listings.id = listing_id and company_id is not null and subject_user_id = ${userId} and reports.status = 'open'
      and not exists (select from reports other where other.id <> reports.id and other.status = 'open'
        and (other.reporter_id, other.listing_id) = (reports.reporter_id, reports.listing_id))`.execute(tx);
}
