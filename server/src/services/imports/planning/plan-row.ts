import type { ImportRow, RowProblem } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { factsOf, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import type { ListingSource } from '../../../shared/database/tables/imports.ts';
import type { FileRow } from '../rows/file-row.ts';
import { changesOf, takesPhotos } from './changes.ts';
import { fingerprintOf } from './identity.ts';
import type { KnownListing } from './known-listings.ts';
import { planTexts } from './plan-texts.ts';
import { isGrave, needsOf, type AreaSettings } from './row-needs.ts';
import { isAddress, type PhotoSource, type RowPhotos } from './row-photos.ts';

export interface RowWrite {
  /** Of the listing as previewed. */
  revision?: number;
  photos?: PhotoSource[];
  floorPlan?: PhotoSource;
  externalId: string | null;
  doubted?: FactName[];
  /** What to remember of the file, beside the row's facts. Our own export leaves no such trace. */
  source?: Pick<ListingSource, 'feed' | 'fingerprint' | 'inferred'>;
}

export interface PlannedRow extends ImportRow {
  /** Once written, it is a complete draft. */
  isReady: boolean;
  write?: RowWrite;
}

export interface RowContext {
  settings: AreaSettings;
  feed: string;
  pictures: RowPhotos;
  listing: KnownListing | undefined;
  doubt: Text | undefined;
}

export function pick(facts: Partial<ListingFacts>, names: readonly string[]): Partial<ListingFacts> {
  return Object.fromEntries(names.map((name) => [name, facts[name as FactName]]));
}

function skipped(shown: PlannedRow, reason: Text, causes: RowProblem[] = []): PlannedRow {
  return { ...shown, outcome: 'skipped', problems: [...causes, { field: null, text: reason }] };
}

function planNew(shown: PlannedRow, row: FileRow, { settings, feed, pictures }: RowContext): PlannedRow {
  const { photos, floorPlan } = pictures;
  const sources = { getsPhotos: photos.length > 0, hasLinks: row.photos.some(isAddress) };
  const { isComplete, needs } = needsOf(settings, row.facts, sources, shown.problems);
  const isReady = isComplete && !row.problems.some(isGrave);
  const source = { feed, fingerprint: fingerprintOf(row), inferred: row.inferred };
  return {
    ...shown,
    outcome: isReady ? 'new' : 'incomplete',
    problems: [...shown.problems, ...needs],
    isReady,
    write: {
      ...(sources.getsPhotos && { photos }),
      floorPlan,
      externalId: row.externalId,
      doubted: row.doubted,
      source,
    },
  };
}

function writeFor(row: FileRow, listing: KnownListing, feed: string): RowWrite {
  const { revision, source } = listing;
  if (row.listingId === listing.id) return { revision, externalId: row.externalId ?? listing.externalId };
  const trace = { feed: source?.feed ?? feed, fingerprint: fingerprintOf(row), inferred: row.inferred };
  return { revision, externalId: listing.externalId ?? row.externalId, doubted: row.doubted, source: trace };
}

function planKnown(shown: PlannedRow, row: FileRow, listing: KnownListing, context: RowContext): PlannedRow {
  const { changed, kept } = changesOf(row, listing);
  const { photos, floorPlan } = context.pictures;
  const getsPhotos = takesPhotos(photos, listing, row.listingId === listing.id);
  const isDraft = listing.status === 'draft' || listing.status === 'returned';
  const isChanged = changed.length > 0 || getsPhotos;
  const notes = [...shown.notes, ...(kept.length > 0 ? [planTexts.keptEdits(kept)] : [])];
  const after = { ...factsOf(listing), ...pick(row.facts, changed) };
  const { isComplete, needs } =
    isDraft || isChanged
      ? needsOf(context.settings, after, { getsPhotos, hasLinks: row.photos.some(isAddress) }, shown.problems)
      : { isComplete: true, needs: [] };
  const problems = [...shown.problems, ...needs];
  const isSound = isComplete && !row.problems.some(isGrave);
  const write = writeFor(row, listing, context.feed);

  if (!isChanged) {
    const isRecorded =
      write.externalId === listing.externalId &&
      (!write.source || write.source.fingerprint === listing.source?.fingerprint);
    // A returned listing that nobody has changed would only come back again.
    const isReady = listing.status === 'draft' && isSound;
    return { ...shown, outcome: 'unchanged', problems, notes, isReady, ...(!isRecorded && { write }) };
  }
  if (listing.status === 'archived') return skipped(shown, planTexts.archived);
  const movesPrice = changed.some((name) => name === 'price' || name === 'areaM2' || name === 'dealKind');
  if (isDraft ? movesPrice && listing.price !== null && row.problems.some(isGrave) : !isSound) {
    return skipped(shown, planTexts.leftAsItIs, problems);
  }
  return {
    ...shown,
    outcome: 'changed',
    before: pick(listing, getsPhotos ? [...changed, 'photos'] : changed),
    problems,
    notes: isDraft ? notes : [...notes, planTexts.goesToReview],
    isReady: isDraft && isSound,
    write: { ...write, ...(getsPhotos && { photos, floorPlan }) },
  };
}

/** What importing the row would do. It changes nothing. */
export function planRow(row: FileRow, index: number, context: RowContext): PlannedRow {
  const { pictures, listing, doubt } = context;
  const { sheet, line, externalId, facts } = row;
  const shown: PlannedRow = {
    index,
    sheet,
    line,
    externalId,
    listing: facts,
    before: {},
    isReady: false,
    outcome: 'skipped',
    listingId: listing?.id ?? null,
    photoCount: pictures.photos.length,
    problems: [...row.problems, ...pictures.problems.map((text) => ({ field: 'photos' as const, text }))],
    notes: [...row.notes, ...pictures.notes],
  };
  if (row.isSkipped) return { ...shown, problems: row.problems };
  if (doubt) return skipped(shown, doubt);
  if (listing) return planKnown(shown, row, listing, context);
  const isEmpty = !facts.address && !facts.areaM2 && !facts.price;
  return isEmpty ? skipped(shown, planTexts.nothingRead, row.problems) : planNew(shown, row, context);
}
