import type { Answer, ImportRow, RowProblem, RowQuestion } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { factsOf, MAX_PHOTOS, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import { differsOnlyInTerms, type PriceTerms } from '#shared/price-requests/price-terms';
import type { ImportsTables, ListingSource } from '../../../shared/database/tables/imports.ts';
import type { FileRow } from '../rows/file-row.ts';
import { SHIFTED } from '../tables/table-rows.ts';
import { changesOf } from './changes.ts';
import type { Joining } from './group-rows.ts';
import { fingerprintOf } from './identity.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import type { Match } from './match-rows.ts';
import { photoChangeOf } from './photo-changes.ts';
import { planTexts } from './plan-texts.ts';
import { isGrave, needsOf, type AreaSettings } from './row-needs.ts';
import { isAddress, keyOfPhoto, type PhotoSource, type RowPhotos } from './row-photos.ts';

export interface RowWrite {
  /** Of the listing as previewed. */
  revision?: number;
  photos?: PhotoSource[];
  floorPlan?: PhotoSource;
  /** The listing's present photos, and what they came from. They stay unless `replaces`, and then too if a new one fails. */
  present?: { photoIds: string[]; photoKeys: string[]; replaces: boolean };
  externalId: string | null;
  doubted?: FactName[];
  /** The terms that waited for a curator. The row's changes go on top, so that an edit does not lose them. */
  waitingTerms?: PriceTerms;
  /** The member who becomes responsible. */
  agentId?: string;
  joining?: Joining;
  /** Its feed archived it, and has the offer again. */
  relists?: boolean;
  /** What to remember of the file, beside the row's facts. Our own export leaves no such trace. */
  source?: Pick<ListingSource, 'fingerprint' | 'inferred' | 'facts'>;
}

export interface PlannedRow extends ImportRow {
  /** Once written, it is a complete draft. */
  isReady: boolean;
  /** Only money terms change, so its listing stays published. */
  isPriceRequest?: boolean;
  /** Writing it went wrong, wholly or for a photo. */
  hasFailed?: boolean;
  /** Its listing has photos that it lacks. */
  lacksPhotos?: boolean;
  write?: RowWrite;
}

export interface RowContext {
  settings: AreaSettings;
  sourceId: string | undefined;
  /** A listing that came from elsewhere joins the source. */
  takesOver: boolean;
  pictures: RowPhotos;
  replacesPhotos: boolean;
  waitingTerms: PriceTerms | undefined;
  agentId: string | undefined;
  joining: Joining | undefined;
  match: Match | undefined;
  answer: Answer | null;
}

const KNOWN_BY = ['title', 'type', 'dealKind', 'address', 'city', 'areaM2', 'floor', 'price'];

const thumbnailsOf = (photos: PhotoSource[]): string[] =>
  photos.flatMap((photo) => (typeof photo === 'string' ? [] : photo.sha256));

/** A row as it is stored. `whenReady` says whether a complete draft has gone to review. */
export function marksOf(row: PlannedRow, whenReady: 'ready' | 'sent'): Omit<ImportsTables['importRows'], 'importId'> {
  const { index, outcome, needsAttention, question, isReady, isPriceRequest } = row;
  return {
    index,
    outcome,
    isPending: row.write !== undefined,
    attention: question?.answer === null ? 'question' : needsAttention ? 'problem' : null,
    review: isReady ? whenReady : isPriceRequest ? 'price' : null,
    plan: JSON.stringify(row),
  };
}

export function pick(facts: Partial<ListingFacts>, names: readonly string[]): Partial<ListingFacts> {
  return Object.fromEntries(names.map((name) => [name, facts[name as FactName]]));
}

function skipped(shown: PlannedRow, reason: Text, causes: RowProblem[] = []): PlannedRow {
  return { ...shown, outcome: 'skipped', needsAttention: true, problems: [...causes, { field: null, text: reason }] };
}

function asking(
  shown: PlannedRow,
  kind: RowQuestion['kind'],
  listing: KnownListing,
  answer: Answer | null,
): PlannedRow {
  return { ...shown, question: { kind, listingId: listing.id, listing: pick(listing, KNOWN_BY), answer } };
}

function planNew(shown: PlannedRow, row: FileRow, { settings, pictures, agentId, joining }: RowContext): PlannedRow {
  const { photos, floorPlan } = pictures;
  const sources = { getsPhotos: photos.length > 0, hasLinks: row.photos.some(isAddress) };
  const { isComplete, needs } = needsOf(
    settings,
    { ...row.facts, ...joining?.building.facts },
    sources,
    shown.problems,
  );
  const isReady = isComplete && !row.problems.some(isGrave);
  const source = { fingerprint: fingerprintOf(row), inferred: row.inferred };
  return {
    ...shown,
    thumbnails: thumbnailsOf(photos),
    outcome: isReady ? 'new' : 'incomplete',
    problems: [...shown.problems, ...needs],
    isReady,
    write: {
      ...(sources.getsPhotos && { photos }),
      floorPlan,
      externalId: row.externalId,
      doubted: row.doubted,
      agentId,
      joining,
      source,
    },
  };
}

function writeFor(row: FileRow, listing: KnownListing, context: RowContext): RowWrite {
  const { sourceId, takesOver, waitingTerms, agentId } = context;
  const { revision, source, externalId } = listing;
  if (row.listingId === listing.id) return { revision, externalId: row.externalId ?? externalId };
  // What the file says nothing of this time is still what it said last.
  const unsaid = Object.keys(source?.facts ?? {}).filter(
    (name) => !(name in row.facts) || row.doubted.includes(name as FactName),
  );
  return {
    revision,
    externalId:
      takesOver || listing.sourceId === sourceId ? (row.externalId ?? externalId) : (externalId ?? row.externalId),
    doubted: row.doubted,
    waitingTerms,
    // While the file names the same agent, an admin's own choice stays.
    agentId: agentId === source?.agentId ? undefined : agentId,
    source: { fingerprint: fingerprintOf(row), inferred: row.inferred, facts: pick(source?.facts ?? {}, unsaid) },
  };
}

function isRecorded({ externalId, source, agentId }: RowWrite, listing: KnownListing, context: RowContext): boolean {
  const hasSource = context.takesOver ? listing.sourceId === context.sourceId : listing.sourceId !== null;
  const isTraced = !source || (source.fingerprint === listing.source?.fingerprint && hasSource);
  return isTraced && externalId === listing.externalId && !agentId;
}

function withPhotos(
  changed: PlannedRow,
  write: RowWrite,
  listing: KnownListing,
  photos: PhotoSource[],
  context: RowContext,
): PlannedRow {
  if (photos.length === 0) return { ...changed, write };
  const replaces = context.replacesPhotos;
  const present = { photoIds: listing.photos, photoKeys: listing.source?.photoKeys ?? [], replaces };
  const added = photos.filter((photo) => !present.photoKeys.includes(keyOfPhoto(photo)));
  return {
    ...changed,
    before: { ...changed.before, photos: listing.photos },
    photoCount: replaces ? photos.length : Math.min(listing.photos.length + added.length, MAX_PHOTOS),
    thumbnails: thumbnailsOf(photos),
    write: { ...write, photos, present, floorPlan: context.pictures.floorPlan },
  };
}

function planKnown(read: PlannedRow, row: FileRow, stored: KnownListing, context: RowContext): PlannedRow {
  const isExport = row.listingId === stored.id;
  // A file is compared with the price that was last asked for. Our export pictures the published one.
  const listing = isExport || !context.waitingTerms ? stored : { ...stored, ...context.waitingTerms };
  const { changed, kept } = changesOf(row, listing);
  const { photos, lacksPhotos } = photoChangeOf(context.pictures.photos, listing, {
    isExport,
    replaces: context.replacesPhotos,
  });
  const isDraft = listing.status === 'draft' || listing.status === 'returned';
  const { joining } = context;
  const isChanged = changed.length > 0 || photos.length > 0 || joining !== undefined;
  const after = { ...factsOf(listing), ...pick(row.facts, changed), ...joining?.building.facts };
  const sources = { getsPhotos: photos.length > 0, hasLinks: row.photos.some(isAddress) };
  const { isComplete, needs } =
    isDraft || isChanged ? needsOf(context.settings, after, sources, read.problems) : { isComplete: true, needs: [] };
  const problems = [...read.problems, ...needs];
  const notes = [...read.notes, ...(kept.length > 0 ? [planTexts.keptEdits(kept)] : [])];
  const isInDoubt = row.problems.some(isGrave);
  const isSound = isComplete && !isInDoubt;
  const write = { ...writeFor(row, listing, context), joining };
  let shown: PlannedRow = { ...read, listingId: listing.id };

  if (!isChanged) {
    if (isInDoubt && listing.price !== null) return skipped(shown, planTexts.leftAsItIs, problems);
    // A returned listing that nobody has changed would only come back again.
    const isReady = listing.status === 'draft' && isSound;
    const record = !isRecorded(write, listing, context) && { write };
    return { ...shown, outcome: 'unchanged', problems, notes, isReady, lacksPhotos, ...record };
  }
  if (listing.status === 'archived') return skipped(shown, planTexts.archived);
  // A signed part has left the listing, and the file does not know it yet.
  const lostPart = row.facts.minAreaM2 && kept.includes('areaM2') && Number(listing.areaM2) < Number(row.facts.areaM2);
  if (lostPart && changed.includes('price')) return skipped(shown, planTexts.priceOfMore(Number(listing.areaM2)));
  const movesPrice = changed.some((name) => name === 'price' || name === 'areaM2' || name === 'dealKind');
  if (isDraft ? movesPrice && listing.price !== null && isInDoubt : !isSound) {
    return skipped(shown, planTexts.leftAsItIs, problems);
  }

  shown = { ...shown, before: pick(listing, changed) };
  const revision = isExport && changed.length > 0 ? row.exported?.revision : listing.revision;
  if (revision == null) notes.push(planTexts.undatedExport);
  else if (revision < listing.revision) {
    shown = asking(shown, 'edited_since', listing, context.answer);
    if (context.answer !== 'update')
      return { ...skipped(shown, planTexts.editedSince), needsAttention: !context.answer };
  }
  const isPriceRequest = photos.length === 0 && !joining && differsOnlyInTerms(listing, after);
  if (!isDraft) notes.push(isPriceRequest ? planTexts.priceGoesToReview : planTexts.goesToReview);
  const planned: PlannedRow = {
    ...shown,
    outcome: 'changed',
    problems,
    notes,
    isReady: isDraft && isSound,
    isPriceRequest,
    lacksPhotos,
  };
  return withPhotos(planned, write, listing, photos, context);
}

/** An unlikely price is no longer in doubt once its listing has that very price. */
function withKnownPrice(row: FileRow, { price, areaM2 }: KnownListing): FileRow {
  if (row.facts.price !== price || row.facts.areaM2 !== areaM2) return row;
  return { ...row, problems: row.problems.filter(({ field }) => field !== 'price') };
}

/** What importing the row would do. It changes nothing. */
export function planRow(read: FileRow, index: number, context: RowContext): PlannedRow {
  const { pictures, match, answer, joining } = context;
  const row = match?.listing && match.isSure ? withKnownPrice(read, match.listing) : read;
  const { sheet, line, externalId, facts } = row;
  const problems = [...row.problems, ...pictures.problems.map((text) => ({ field: 'photos' as const, text }))];
  let shown: PlannedRow = {
    index,
    sheet,
    line,
    externalId,
    listing: facts,
    before: {},
    isReady: false,
    outcome: 'skipped',
    listingId: null,
    needsAttention: problems.length > 0,
    question: null,
    photoCount: pictures.photos.length,
    thumbnails: [],
    problems,
    notes: [
      ...row.notes,
      ...pictures.notes,
      ...(joining ? [planTexts.joins(joining.building.facts.name, joining.unit)] : []),
    ],
  };
  if (row.isSkipped) {
    // Headings, totals and housing are left out rightly.
    const needsAttention = match !== undefined || row.problems.some(({ text }) => text.en === SHIFTED.en);
    return { ...shown, listingId: match?.listing?.id ?? null, needsAttention, problems: row.problems };
  }
  if (match?.doubt) return skipped(shown, match.doubt);
  if (match && !match.isSure) {
    shown = asking(shown, 'same_listing', match.listing, answer);
    if (!answer) return skipped(shown, planTexts.maybeKnown, problems);
  }
  if (match && (match.isSure || answer === 'update')) return planKnown(shown, row, match.listing, context);
  const isEmpty = !facts.address && !facts.areaM2 && !facts.price;
  return isEmpty ? skipped(shown, planTexts.nothingRead, row.problems) : planNew(shown, row, context);
}
