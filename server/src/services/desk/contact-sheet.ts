import { sql } from 'kysely';
import {
  SHEET_SIZE,
  type ContactSheet,
  type SetAside,
  type SheetApproval,
  type SheetQuery,
} from '#shared/desk/contact-sheet';
import type { Supplier } from '#shared/desk/supplier';
import type { BulkResult } from '#shared/http/bulk-result';
import type { Page } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { Actor } from '../../shared/actor.ts';
import { inBulk } from '../../shared/bulk.ts';
import type { Core } from '../../shared/core.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { encodeCursor, readByTime } from '../../shared/paging.ts';
import type { Transactor } from '../../shared/work.ts';
import { SUPPLIER } from '../access/suppliers.ts';
import { IS_TAKEN_DOWN } from '../history/takedown.ts';
import { presentListing } from '../listings/listing-rows.ts';
import { takersOf } from './claims.ts';
import { approveListing } from './decisions.ts';
import { flagsOfEach, type FlagNeeds } from './flags/flags.ts';
import { askedFor } from './queue-filter.ts';
import { OLDEST_SUBMISSION_FIRST, waitingListings } from './queue.ts';
import { hasOpenReports } from './reports.ts';
import { WAS_RETURNED } from './review.ts';

/** Flags are dear, so one sheet looks no further than two rounds. The first usually fills it. */
const ROUNDS = 2;
const EXAMINED_AT_ONCE = 30;

/** Documents are attached to earn ticks, which a sheet does not give. */
const HAS_DOCUMENTS = sql<boolean>`exists (select from evidence where listing_id = listings.id)`;
const HAS_NEW_BUILDING = sql<boolean>`(select status from buildings where id = building_id) is not distinct from 'draft'`;

interface Examined extends Pick<SetAside, 'flags' | 'causes'> {
  listing: ListingRow & { submittedAt: string; supplier: Supplier };
}

async function examine(
  needs: FlagNeeds & Pick<Core, 'clock'>,
  curator: Actor,
  { cursor, ...filter }: SheetQuery,
): Promise<Page<Examined>> {
  const { db, clock } = needs;
  const rows = waitingListings(db)
    .selectAll()
    .select([SUPPLIER.as('supplier'), hasOpenReports(db, curator).as('isReported'), HAS_DOCUMENTS.as('hasDocuments')])
    .select([WAS_RETURNED.as('wasReturned'), IS_TAKEN_DOWN.as('isTakenDown'), HAS_NEW_BUILDING.as('hasNewBuilding')])
    .$narrowType<{ submittedAt: string }>()
    .where(askedFor(curator, filter));
  const { items, nextCursor } = await readByTime(rows, OLDEST_SUBMISSION_FIRST, { cursor, limit: EXAMINED_AT_ONCE });
  const ids = items.map(({ id }) => id);
  const [takers, flags] = await Promise.all([takersOf(db, clock.now(), ids), flagsOfEach(needs, items)]);
  const examined = items.map((listing, at) => {
    const holds = {
      returned: listing.wasReturned,
      taken_down: listing.isTakenDown,
      open_reports: listing.isReported,
      documents: listing.hasDocuments,
      taken: (takers.get(listing.id) ?? curator).id !== curator.id,
      new_building: listing.hasNewBuilding,
    };
    const causes = (Object.keys(holds) as SetAside['causes']).filter((cause) => holds[cause]);
    return { listing, flags: flags[at] ?? [], causes };
  });
  return { items: examined, nextCursor };
}

/** The oldest submissions that raise no question, and those that were passed over to find them. */
export async function readContactSheet(
  needs: FlagNeeds & Pick<Core, 'clock'>,
  curator: Actor,
  query: SheetQuery,
): Promise<ContactSheet> {
  const sheet: ContactSheet = { items: [], setAside: [], nextCursor: null };
  for (let round = 0; round < ROUNDS; round++) {
    const { items, nextCursor } = await examine(needs, curator, { ...query, cursor: sheet.nextCursor ?? query.cursor });
    for (const { listing, flags, causes } of items) {
      const { id, title, supplier, submittedAt } = listing;
      const isPlain = causes.length === 0 && flags.every(({ kind }) => kind === 'manual_pin');
      if (isPlain) sheet.items.push({ listing: presentListing(listing, curator), supplier, flags });
      else sheet.setAside.push({ id, title, flags, causes });
      if (sheet.items.length === SHEET_SIZE) {
        const isLast = listing === items.at(-1)?.listing;
        return { ...sheet, nextCursor: isLast ? nextCursor : encodeCursor([submittedAt, id]) };
      }
    }
    sheet.nextCursor = nextCursor;
    if (!nextCursor) break;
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
