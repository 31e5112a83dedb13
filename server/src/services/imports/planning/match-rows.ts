import type { Text } from '#shared/language/language';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { unhurried } from '../../../utils/unhurried.ts';
import type { FileRow } from '../rows/file-row.ts';
import { addressKey, fingerprintOf, premisesKey, titleKey, wordingKey } from './identity.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { isSameUnit, likenessOf, placeVerdict, versionsOf } from './likeness.ts';
import { planTexts } from './plan-texts.ts';

/** A row is a listing, or may be one and its owner must say, or cannot be imported. A new row has no match. */
export type Match =
  { listing: KnownListing; isSure: boolean; doubt?: undefined } | { listing?: undefined; doubt: Text };

export interface Matches {
  matchOf: Map<FileRow, Match>;
  /** Listings that a row is, or may be. */
  mentioned: Set<KnownListing>;
}

function take(found: Matches, row: FileRow, candidates: KnownListing[], isSure: boolean): void {
  const [listing] = candidates;
  if (!listing) return;
  found.matchOf.set(
    row,
    candidates.length > 1 ? { doubt: planTexts.ambiguous(candidates.length) } : { listing, isSure },
  );
  for (const each of candidates) found.mentioned.add(each);
}

function matchExported(rows: FileRow[], listings: KnownListing[], found: Matches): void {
  const byId = new Map(listings.map((listing) => [listing.id, listing]));
  const firstWithId = new Map<unknown, FileRow>();
  for (const row of rows.filter(({ isSkipped }) => !isSkipped)) {
    const listing = byId.get(row.listingId ?? '');
    const id = listing ?? row.externalId;
    const first = firstWithId.get(id);
    if (first) found.matchOf.set(row, { doubt: planTexts.repeatedId(first.line) });
    else if (listing) take(found, row, [listing], placeVerdict(row.facts, listing) !== 'other');
    if (id !== null && !first) firstWithId.set(id, row);
  }
}

interface Pass {
  ofRow: (row: FileRow) => string;
  ofListing: (listing: KnownListing) => (string | undefined)[];
  /** What to do when several rows or listings have one key. They are left to later passes unless this says otherwise. */
  whenSeveral?: 'pairInOrder' | 'refuse';
  asks?: true;
}

const by = (keyOf: (facts: Partial<ListingFacts>) => string): Pass => ({
  ofRow: ({ facts }) => keyOf(facts),
  ofListing: (listing) => versionsOf(listing).map(keyOf),
});

/** Where ids are row numbers, sorting or taking out a row gives units their neighbours' ids, so those are asked about. */
const BY_ID: Pass[] = [wordingKey, premisesKey].flatMap((keyOf) => [
  {
    ofRow: ({ externalId, facts }) => `${externalId}|${keyOf(facts)}`,
    ofListing: (listing) => versionsOf(listing).map((facts) => `${listing.externalId}|${keyOf(facts)}`),
  },
  { ...by(keyOf), whenSeveral: 'pairInOrder', asks: true },
]);
const WITH_ANOTHER_AREA: Pass = {
  ...by((facts) => [addressKey(facts), facts.floor, facts.dealKind].join('|')),
  whenSeveral: 'pairInOrder',
  asks: true,
};
const unitKey = (facts: Partial<ListingFacts>): string | undefined =>
  facts.unit ? [addressKey(facts), facts.dealKind, facts.unit].join('|') : undefined;
const BY_UNIT: Pass = {
  ofRow: ({ facts }) => unitKey(facts) ?? '',
  ofListing: (listing) => versionsOf(listing).map(unitKey),
};
const BY_CONTENT: Pass[] = [
  // Rows that say the same are interchangeable, so any pairing is right.
  { ofRow: fingerprintOf, ofListing: ({ source }) => [source?.fingerprint], whenSeveral: 'pairInOrder' },
  BY_UNIT,
  by(titleKey),
  { ...by(premisesKey), whenSeveral: 'refuse' },
];

async function matchByPass(rows: FileRow[], listings: KnownListing[], pass: Pass, found: Matches): Promise<void> {
  const free = listings.filter((listing) => !found.mentioned.has(listing));
  const open = rows.filter((row) => !found.matchOf.has(row));
  if (free.length === 0 || open.length === 0) return;
  const keyed = await unhurried(free, (listing) =>
    [...new Set(pass.ofListing(listing))].map((key) => ({ key, listing })),
  );
  const byKey = Map.groupBy(keyed.flat(), ({ key }) => key);
  const keys = await unhurried(open, pass.ofRow);

  await unhurried([...Map.groupBy(open, (_, place) => keys[place])], ([key, group]) => {
    const candidates = (byKey.get(key) ?? [])
      .map(({ listing }) => listing)
      .filter((each) => !found.mentioned.has(each));
    const count = Math.max(group.length, candidates.length);
    if (count === 1 || pass.whenSeveral === 'pairInOrder') {
      for (const [place, row] of group.entries()) {
        const listing = candidates[place];
        if (listing && placeVerdict(row.facts, listing) !== 'other')
          take(found, row, [listing], !pass.asks && isSameUnit(row, listing));
      }
    } else if (candidates.length > 0 && pass.whenSeveral === 'refuse') {
      for (const row of group) found.matchOf.set(row, { doubt: planTexts.ambiguous(count) });
      for (const listing of candidates) found.mentioned.add(listing);
    }
  });
}

/** Goes through the rows that are still open, each with the free listings that bear its id. */
async function withNamesakes(
  rows: FileRow[],
  listings: KnownListing[],
  found: Matches,
  decide: (row: FileRow, namesakes: KnownListing[]) => void,
): Promise<void> {
  const byExternalId = Map.groupBy(listings, ({ externalId }) => externalId);
  const open = rows.filter((row) => row.externalId !== null && !found.matchOf.has(row));
  await unhurried(open, (row) => {
    decide(row, byExternalId.get(row.externalId)?.filter((each) => !found.mentioned.has(each)) ?? []);
  });
}

export interface MatchScope {
  /** None when the file is new to us. */
  sourceId: string | undefined;
  /** The owner has named the source, or said that the file is a new one. */
  isChosen: boolean;
}

/** By Kvadrat's id, then by the id within the source, then by address, area, floor and kind. No two rows get one listing. */
export async function matchRows(rows: FileRow[], listings: KnownListing[], scope: MatchScope): Promise<Matches> {
  const found: Matches = { matchOf: new Map(), mentioned: new Set() };
  const offered = rows.filter(({ isGone }) => !isGone);
  const withId = offered.filter(({ externalId, isSkipped }) => !isSkipped && externalId !== null);
  const withoutId = offered.filter(({ externalId, isSkipped }) => !isSkipped && externalId === null);
  // An id typed into our export has no source yet.
  const isNamed = ({ externalId, sourceId }: KnownListing): boolean =>
    externalId !== null && (sourceId === null || sourceId === scope.sourceId);
  const [named, others] = [listings.filter(isNamed), listings.filter((each) => !isNamed(each))];
  const alike = (row: FileRow, namesakes: KnownListing[], likeness: string): KnownListing[] =>
    namesakes.filter((each) => likenessOf(row, each) === likeness);

  matchExported(offered, listings, found);
  for (const pass of BY_ID) await matchByPass(withId, named, pass, found);
  const idsHold = withId.every((row) => {
    const listing = found.matchOf.get(row)?.listing;
    return !listing || listing.id === row.listingId || listing.externalId === row.externalId;
  });
  await withNamesakes(withId, named, found, (row, namesakes) => {
    const same = alike(row, namesakes, 'same');
    take(found, row, same, idsHold && same.every((each) => isSameUnit(row, each)));
  });
  for (const pass of BY_CONTENT) {
    await matchByPass(withId, others, pass, found);
    await matchByPass(withoutId, listings, pass, found);
  }

  await withNamesakes(withId, named, found, (row, namesakes) =>
    take(found, row, alike(row, namesakes, 'unsure'), false),
  );
  const fromSource = listings.filter(({ sourceId, status }) => sourceId === scope.sourceId && status !== 'archived');
  await matchByPass(withoutId, fromSource, WITH_ANOTHER_AREA, found);
  if (!scope.isChosen) {
    // The file may belong to another source than was recognised, or to several.
    for (const likeness of scope.sourceId ? ['same'] : ['same', 'unsure']) {
      await withNamesakes(withId, others, found, (row, namesakes) =>
        take(found, row, alike(row, namesakes, likeness), false),
      );
    }
  }

  // A row that is left out still shows that its listing is in the file.
  const leftOut = offered.filter((row) => row.isSkipped || found.matchOf.get(row)?.doubt);
  const leftOutIds = new Set(leftOut.map(({ externalId }) => externalId));
  await withNamesakes(leftOut, named, found, (row, namesakes) => take(found, row, namesakes.slice(0, 1), true));
  for (const listing of named) if (leftOutIds.has(listing.externalId)) found.mentioned.add(listing);
  return found;
}
