import { setImmediate } from 'node:timers/promises';
import type { Text } from '#shared/language/language';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { unhurried } from '../../../utils/unhurried.ts';
import type { FileRow } from '../rows/file-row.ts';
import { addressKey, fingerprintOf, premisesKey, titleKey } from './identity.ts';
import type { KnownListing } from './known-listings.ts';
import { planTexts } from './plan-texts.ts';

export interface Matches {
  listingOf: Map<FileRow, KnownListing>;
  doubtOf: Map<FileRow, Text>;
  /** Listings that a row is, or may be. */
  mentioned: Set<KnownListing>;
}

const PORTALS: unknown[] = ['yandex', 'cian', 'avito'];

/** The portal, or `undefined` for any spreadsheet. */
export const portalOf = (feed: string | undefined): string | undefined => (PORTALS.includes(feed) ? feed : undefined);

/** A listing as it stands, and as its file last had it: the owner may have corrected it since. */
const versionsOf = (listing: KnownListing): Partial<ListingFacts>[] => [listing, listing.source?.facts ?? listing];

/** Two files may both number their rows from 1. */
function isOtherPremises({ facts }: FileRow, listing: KnownListing): boolean {
  const differs = (known: Partial<ListingFacts>): boolean =>
    addressKey(known) !== addressKey(facts) && known.areaM2 !== facts.areaM2 && known.price !== facts.price;
  return Boolean(facts.address) && facts.areaM2 !== undefined && versionsOf(listing).every(differs);
}

function matchByIds(rows: FileRow[], listings: KnownListing[], portal: string | undefined, found: Matches): void {
  const byId = new Map(listings.map((listing) => [listing.id, listing]));
  const byExternalId = Map.groupBy(listings, ({ externalId }) => externalId);
  const firstWithId = new Map<unknown, FileRow>();
  for (const row of rows) {
    const own = byId.get(row.listingId ?? '');
    const named = row.externalId === null ? [] : (byExternalId.get(row.externalId) ?? []);
    const samePortal = named.filter(({ source }) => portal && source?.feed === portal);
    const candidates = own
      ? [own]
      : samePortal.length > 0
        ? samePortal
        : named.filter((each) => !isOtherPremises(row, each));
    const [listing] = candidates;
    for (const each of candidates) found.mentioned.add(each);

    const id = listing ?? row.externalId;
    const first = firstWithId.get(id);
    if (first) found.doubtOf.set(row, planTexts.repeatedId(first.line));
    else if (candidates.length > 1) found.doubtOf.set(row, planTexts.ambiguous(candidates.length));
    else if (listing) found.listingOf.set(row, listing);
    if (id !== null && !first && !row.isSkipped) firstWithId.set(id, row);
  }
}

interface Pass {
  ofRow: (row: FileRow) => string;
  ofListing: (listing: KnownListing) => (string | undefined)[];
  /** Rows that say the same are interchangeable, so any pairing is right. */
  pairsInOrder?: true;
  isLast?: true;
}

const PASSES: Pass[] = [
  { ofRow: fingerprintOf, ofListing: ({ source }) => [source?.fingerprint], pairsInOrder: true },
  { ofRow: ({ facts }) => titleKey(facts), ofListing: (listing) => versionsOf(listing).map(titleKey) },
  {
    ofRow: ({ facts }) => premisesKey(facts),
    ofListing: (listing) => versionsOf(listing).map(premisesKey),
    isLast: true,
  },
];

async function matchByPass(rows: FileRow[], listings: KnownListing[], pass: Pass, found: Matches): Promise<void> {
  const free = listings.filter((listing) => !found.mentioned.has(listing));
  const open = rows.filter((row) => !found.listingOf.has(row) && !found.doubtOf.has(row));
  if (free.length === 0 || open.length === 0) return;
  const keyed = await unhurried(free, (listing) =>
    [...new Set(pass.ofListing(listing))].map((key) => ({ key, listing })),
  );
  const byKey = Map.groupBy(keyed.flat(), ({ key }) => key);
  const keys = await unhurried(open, pass.ofRow);

  for (const [key, group] of Map.groupBy(open, (_, place) => keys[place])) {
    const candidates = (byKey.get(key) ?? [])
      .map(({ listing }) => listing)
      .filter((each) => !found.mentioned.has(each));
    const isClear = pass.pairsInOrder ?? (group.length === 1 && candidates.length === 1);
    if (candidates.length === 0 || (!isClear && !pass.isLast)) continue;
    for (const [place, row] of group.entries()) {
      const listing = candidates[place];
      if (!isClear) found.doubtOf.set(row, planTexts.ambiguous(Math.max(candidates.length, group.length)));
      else if (listing) found.listingOf.set(row, listing);
    }
    for (const listing of isClear ? candidates.slice(0, group.length) : candidates) found.mentioned.add(listing);
  }
}

/** By id first, then by address, area, floor and kind. No two rows ever get one listing. */
export async function matchRows(
  rows: FileRow[],
  listings: KnownListing[],
  portal: string | undefined,
): Promise<Matches> {
  const found: Matches = { listingOf: new Map(), doubtOf: new Map(), mentioned: new Set() };
  const offered = rows.filter(({ isGone }) => !isGone);
  matchByIds(offered, listings, portal, found);
  await setImmediate();

  const [withId, withoutId] = [true, false].map((has) =>
    offered.filter(({ externalId, isSkipped }) => !isSkipped && (externalId !== null) === has),
  ) as [FileRow[], FileRow[]];
  // Within one source, another id is another unit, however alike they are.
  const unnamed = listings.filter(({ externalId, source }) => externalId === null || portalOf(source?.feed) !== portal);
  for (const pass of PASSES) {
    await matchByPass(withId, unnamed, pass, found);
    await matchByPass(withoutId, listings, pass, found);
  }
  return found;
}
