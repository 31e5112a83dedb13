import { sql } from 'kysely';
import {
  SHEET_SIZE,
  type ContactSheet,
  type SetAside,
  type SheetApproval,
  type SheetQuery,
} from '#shared/desk/contact-sheet';
import type { BulkResult } from '#shared/http/bulk-result';
import { found } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { Actor } from '../../shared/actor.ts';
import { inBulk } from '../../shared/bulk.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { encodeCursor, readByTime } from '../../shared/paging.ts';
import type { Transactor } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { SUPPLIER } from '../access/suppliers.ts';
import { newBuildingOf } from '../buildings/decisions.ts';
import { takedownOf } from '../history/takedown.ts';
import { presentListing } from '../listings/listing-rows.ts';
import { takersOf } from './claims.ts';
import { approveListing } from './decisions.ts';
import { flagsOf, type FlagNeeds } from './flags/flags.ts';
import { askedFor } from './queue-filter.ts';
import { OLDEST_SUBMISSION_FIRST, waitingListings } from './queue.ts';
import { hasOpenReports } from './reports.ts';
import { lastSeenVersion } from './review.ts';

/** Flags cost several queries each, so one sheet looks no further than this. */
const MOST_EXAMINED = 60;
const EXAMINED_AT_ONCE = 5;

/** Documents are attached to earn ticks, which a sheet does not give. */
const HAS_DOCUMENTS = sql<boolean>`exists (select from evidence where listing_id = listings.id)`;

type Candidate = ListingRow & { isReported: boolean; hasDocuments: boolean };

async function causesOf(db: Database, listing: Candidate, isTaken: boolean): Promise<SetAside['causes']> {
  const [lastSeen, takedown] = await Promise.all([lastSeenVersion(db, listing), takedownOf(db, listing)]);
  const causes = {
    returned: lastSeen?.decision === 'returned',
    taken_down: takedown !== null,
    open_reports: listing.isReported,
    documents: listing.hasDocuments,
    taken: isTaken,
    new_building: (await newBuildingOf(db, listing)) !== null,
  };
  return (Object.keys(causes) as SetAside['causes']).filter((cause) => causes[cause]);
}

/** The oldest submissions that raise no question, and those that were passed over to find them. */
export async function readContactSheet(
  needs: FlagNeeds & Pick<Core, 'clock'>,
  curator: Actor,
  { cursor, ...filter }: SheetQuery,
): Promise<ContactSheet> {
  const { db, clock } = needs;
  const rows = waitingListings(db)
    .selectAll()
    .select([SUPPLIER.as('supplier'), hasOpenReports(db, curator).as('isReported'), HAS_DOCUMENTS.as('hasDocuments')])
    .$narrowType<{ submittedAt: string }>()
    .where(askedFor(curator, filter));
  const examinable = { cursor, limit: MOST_EXAMINED };
  const { items: candidates, nextCursor } = await readByTime(rows, OLDEST_SUBMISSION_FIRST, examinable);
  const ids = candidates.map(({ id }) => id);
  const takers = await takersOf(db, clock.now(), ids);

  const sheet: ContactSheet = { items: [], setAside: [], nextCursor };
  for await (const batch of inBatches(candidates, EXAMINED_AT_ONCE)) {
    const examined = batch.map(async (listing) => {
      const isTaken = (takers.get(listing.id) ?? curator).id !== curator.id;
      const [flags, causes] = await Promise.all([flagsOf(needs, listing), causesOf(db, listing, isTaken)]);
      return { listing, flags, causes };
    });
    for (const { listing, flags, causes } of await Promise.all(examined)) {
      const { id, title, supplier, submittedAt } = listing;
      const isPlain = causes.length === 0 && flags.every(({ kind }) => kind === 'manual_pin');
      if (isPlain) sheet.items.push({ listing: presentListing(listing, curator), supplier, flags });
      else sheet.setAside.push({ id, title, flags, causes });
      if (sheet.items.length === SHEET_SIZE && id !== ids.at(-1)) {
        return { ...sheet, nextCursor: encodeCursor([submittedAt, id]) };
      }
    }
  }
  return sheet;
}

/** Each is approved as it would be alone, with no new tick, and only if it is still as it was shown. */
export function approveSheet(
  core: Transactor,
  curator: Actor,
  { items }: SheetApproval,
  language: Language,
): Promise<BulkResult> {
  const shown = new Map(items.map(({ id, revision }) => [id, revision]));
  return inBulk(core, [...shown.keys()], language, (work, id) =>
    approveListing(work, curator, id, { revision: found(shown.get(id)), evidenceIds: [] }),
  );
}
