import type { Answer, ImportOptions, ImportSummary } from '#shared/imports/import';
import type { ArchivedPhoto } from '../../../shared/database/tables/imports.ts';
import { unhurried } from '../../../utils/unhurried.ts';
import { groupRows, type KnownBuilding } from './group-rows.ts';
import { locateRow } from './locate-row.ts';
import { matchRows } from './match-rows.ts';
import { planRow, type PlannedRow } from './plan-row.ts';
import type { Holdings, SourcedFile } from './read-as-remembered.ts';
import type { AreaSettings } from './row-needs.ts';
import { isAddress, photoFinder } from './row-photos.ts';
import { secondLookAt } from './second-look.ts';

export interface Plan {
  summary: ImportSummary;
  /** Those that were given, over those that the source remembers. */
  options: ImportOptions;
  rows: PlannedRow[];
  /** The source's listings that the file no longer has, and the published ones among them. */
  absentIds: string[];
  missingIds: string[];
}

/** Given when the file is a feed's reply, which nobody previews. */
export interface Unattended {
  /** By the listing that was asked about, since a feed's offers change places. */
  answers: Record<string, Answer | undefined>;
}

const UNMATCHED_NAMED = 50;

/** What importing the file would do to these listings. It needs no database. */
export async function planImport(
  settings: AreaSettings,
  { file, options, source, remembered }: SourcedFile,
  archive: ArchivedPhoto[],
  { listings, waitingTerms, agents, atlas = [], buildings = [] }: Holdings,
  unattended?: Unattended,
): Promise<Plan> {
  const { rows: read, ...shape } = file;
  const scope = { sourceId: source?.id, isChosen: Boolean(options.source) };
  const { matchOf, mentioned } = await matchRows(read, listings, scope);

  const resolved = await unhurried(read, (given, index) => {
    const match = matchOf.get(given);
    const answer =
      unattended?.answers[match?.listing?.id ?? ''] ?? options.answers?.[index] ?? options.answerAll ?? null;
    const listing = match?.listing && (match.isSure || answer === 'update') ? match.listing : undefined;
    return { given, row: locateRow(atlas, given, listing), match, answer, listing };
  });
  const isOfHolder = ({ companyId }: Pick<KnownBuilding, 'companyId'>): boolean =>
    companyId === (options.companyId ?? null);
  const candidates = resolved.filter(({ row, match, answer, listing }) => {
    if (row.isSkipped || match?.doubt) return false;
    if (!listing) return !match || answer === 'new';
    return listing.buildingId === null && listing.status !== 'archived' && isOfHolder(listing);
  });
  const { joiningOf, groupable } = await groupRows(candidates, {
    settings,
    listings,
    buildings: buildings.filter(isOfHolder),
    byAddress: options.groupByAddress === true,
  });

  const photosOf = photoFinder(archive, read, options.fetchPhotos === true);
  const unmatched = new Set(archive);
  const rows = await unhurried(resolved, ({ given, row, match, answer }, index) => {
    const pictures = photosOf(given);
    if (!row.isSkipped) for (const photo of pictures.claimed) unmatched.delete(photo);
    return planRow(row, index, {
      settings,
      pictures,
      match,
      answer,
      sourceId: source?.id,
      takesOver: unattended !== undefined,
      // A feed keeps the photos that came by links in step, and leaves a listing with only hand-made ones alone.
      replacesPhotos: unattended ? match?.listing?.source?.photoKeys !== undefined : options.replacePhotos === true,
      waitingTerms: waitingTerms?.get(match?.listing?.id ?? ''),
      agentId: agents?.memberOf(given),
      joining: joiningOf.get(row),
    });
  });

  const passedOver = new Set(rows.map(({ question }) => question?.answer === 'new' && question.listingId));
  const fromSource = listings.filter(({ sourceId }) => sourceId === source?.id);
  const absent = fromSource.filter((each) => !mentioned.has(each) || passedOver.has(each.id));
  const missing = absent.filter(({ status }) => status === 'published');
  const summary = {
    ...shape,
    source: source ? { id: source.id, name: source.name, usedAt: source.usedAt } : null,
    remembered,
    secondLook: secondLookAt(rows, fromSource),
    unknownAgents: agents?.unknown,
    groupable,
    linkedPhotoRows: read.filter(({ isSkipped, photos }) => !isSkipped && photos.some(isAddress)).length,
    archivePhotos: archive.filter(({ isPhoto }) => isPhoto).length,
    unmatchedPhotos: { count: unmatched.size, names: [...unmatched].slice(0, UNMATCHED_NAMED).map(({ path }) => path) },
    photoRemovalCount: rows.filter(({ lacksPhotos }) => lacksPhotos).length,
    missingCount: missing.length,
  };
  return { summary, options, rows, absentIds: absent.map(({ id }) => id), missingIds: missing.map(({ id }) => id) };
}
