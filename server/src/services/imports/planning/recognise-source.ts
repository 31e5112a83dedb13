import { unhurried } from '../../../utils/unhurried.ts';
import { addressKey, fingerprintOf, premisesKey } from './identity.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { likenessOf, placeVerdict, versionsOf } from './likeness.ts';
import type { FileRow } from '../rows/file-row.ts';

export interface Candidate {
  id: string;
  hasSameHeaders: boolean;
}

/** The sources that have a listing under each key. */
async function sourcesByKey(
  listings: KnownListing[],
  keysOf: (listing: KnownListing) => (string | undefined)[],
): Promise<Map<unknown, Set<unknown>>> {
  const sources = new Map<unknown, Set<unknown>>();
  await unhurried(listings, (listing) => {
    for (const key of keysOf(listing)) sources.set(key, (sources.get(key) ?? new Set()).add(listing.sourceId));
  });
  return sources;
}

/**
 * A file has no lasting name, so its source is the one that has most of its premises.
 * An id that a source gave to premises elsewhere counts against it. Of equals, the first candidate wins.
 */
export async function recogniseSource(
  rows: FileRow[],
  candidates: Candidate[],
  all: KnownListing[],
): Promise<string | undefined> {
  const scores = new Map<unknown, number>(candidates.map(({ id }) => [id, 0]));
  const listings = all.filter(({ sourceId }) => scores.has(sourceId));
  if (listings.length === 0) return undefined;
  const alikeIds = new Set<unknown>(candidates.filter(({ hasSameHeaders }) => hasSameHeaders).map(({ id }) => id));
  const byExternalId = Map.groupBy(listings, ({ externalId }) => externalId);
  const byContent = await sourcesByKey(listings, (listing) => [
    listing.source?.fingerprint,
    ...versionsOf(listing).flatMap((facts) =>
      alikeIds.has(listing.sourceId) && listing.externalId === null
        ? [premisesKey(facts), addressKey(facts)]
        : premisesKey(facts),
    ),
  ]);

  const offers = rows.filter(({ isSkipped, listingId }) => !isSkipped && listingId === null);
  await unhurried(offers, (row) => {
    const { externalId, facts } = row;
    const namesakes = externalId === null ? [] : (byExternalId.get(externalId) ?? []);
    const keys = facts.address
      ? [premisesKey(facts), ...(externalId ? [] : [addressKey(facts)])]
      : [fingerprintOf(row)];
    const agreeing = new Set(keys.flatMap((key) => [...(byContent.get(key) ?? [])]));
    const alike = namesakes.filter((each) => likenessOf(row, each) === 'same');
    // An id with no place beside it proves nothing once two sources have it.
    for (const each of alike)
      if (alike.length === 1 || placeVerdict(facts, each) === 'same') agreeing.add(each.sourceId);
    const against = namesakes.filter((each) => !agreeing.has(each.sourceId) && placeVerdict(facts, each) === 'other');
    for (const id of agreeing) scores.set(id, (scores.get(id) ?? 0) + 1);
    for (const { sourceId } of against) scores.set(sourceId, (scores.get(sourceId) ?? 0) - 1);
  });
  const best = Math.max(...scores.values());
  return best > 0 ? candidates.find(({ id }) => scores.get(id) === best)?.id : undefined;
}
