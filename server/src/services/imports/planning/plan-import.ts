import { randomUUID } from 'node:crypto';
import type { ImportOptions, ImportSummary } from '#shared/imports/import';
import type { ArchivedPhoto } from '../../../shared/database/tables/imports.ts';
import { unhurried } from '../../../utils/unhurried.ts';
import type { ReadFile } from '../reading/read-apart.ts';
import type { KnownListing } from './known-listings.ts';
import { matchRows, portalOf } from './match-rows.ts';
import { planRow, type PlannedRow } from './plan-row.ts';
import type { AreaSettings } from './row-needs.ts';
import { isAddress, photoFinder } from './row-photos.ts';

export interface Plan {
  summary: ImportSummary;
  rows: PlannedRow[];
  missingIds: string[];
}

interface PlanInput {
  file: ReadFile;
  options: ImportOptions;
  archive: ArchivedPhoto[];
  listings: KnownListing[];
}

/** What importing the file would do to these listings. It needs no database. */
export async function planImport(
  settings: AreaSettings,
  { file, options, archive, listings }: PlanInput,
): Promise<Plan> {
  const { rows: read, ...shape } = file;
  const portal = portalOf(file.format);
  const { listingOf, doubtOf, mentioned } = await matchRows(read, listings, portal);

  // A spreadsheet has no lasting name, so it is the same feed as those that it shares a listing with.
  const shared = [...listingOf].flatMap(([row, { source }]) =>
    row.listingId || portalOf(source?.feed) ? [] : (source?.feed ?? []),
  );
  const feeds = new Set<string | undefined>(portal ? [portal] : shared);
  const feed = portal ?? shared[0] ?? randomUUID();
  const missing = listings.filter(
    (each) => each.status === 'published' && feeds.has(each.source?.feed) && !mentioned.has(each),
  );

  const photosOf = photoFinder(archive, read, options.fetchPhotos === true);
  const rows = await unhurried(read, (row, index) =>
    planRow(row, index, {
      settings,
      feed,
      pictures: photosOf(row),
      listing: listingOf.get(row),
      doubt: doubtOf.get(row),
    }),
  );
  const summary = {
    ...shape,
    linkedPhotoRows: read.filter(({ isSkipped, photos }) => !isSkipped && photos.some(isAddress)).length,
    archivePhotos: archive.filter(({ isPhoto }) => isPhoto).length,
    missingCount: missing.length,
  };
  return { summary, rows, missingIds: missing.map(({ id }) => id) };
}
