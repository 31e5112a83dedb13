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
  'listingRevisions',
  'priceRequests',
  'listingSources',
  'evidence',
  'reviewClaims',
  'recheckRequests',
  'confirmationReminders',
  'viewingHours',
] as const;

/**
 * Archives listings and empties them. Their rows stay, since others' deals, favourites and scenarios point to them.
 * This is the workflow's `close`, taken for a whole batch at once.
 */
export async function eraseListings({ tx, now }: Work, ids: string[]): Promise<void> {
  await tx.selectFrom('listings').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
  await tx
    .updateTable('statusEvents')
    .set({ note: null })
    .where('entityId', 'in', ids)
    .where('note', 'is not', null)
    .execute();
  await sql`
    insert into status_events (entity, entity_id, "from", "to", at)
    select 'listing', id, status, 'archived', ${now} from listings
    where id = any(${ids}::uuid[]) and status <> 'archived'`.execute(tx);
  await tx
    .updateTable('listings')
    .set({ ...BLANK, status: 'archived', updatedAt: now })
    .where('id', 'in', ids)
    .execute();
  for (const table of BELONGINGS) await tx.deleteFrom(table).where('listingId', 'in', ids).execute();
  // A photo that a company uses too has passed to it, and the person's own listing must let go of it.
  await tx.deleteFrom('fileUses').where('holderId', 'in', ids).execute();
  await tx.deleteFrom('notifications').where('listingId', 'in', ids).where('dealId', 'is', null).execute();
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
