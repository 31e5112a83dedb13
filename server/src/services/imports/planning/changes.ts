import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { PLACE_FACTS } from '#shared/buildings/building-facts';
import { oneLine, plainText } from '../../../utils/plain-text.ts';
import type { FileRow } from '../rows/file-row.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { placeVerdict } from './likeness.ts';

type Value = ListingFacts[FactName] | undefined;

/** A trip through a spreadsheet tidies white space and keeps 15 digits. Neither is a change. */
function isSame(one: Value, other: Value): boolean {
  if (one === other) return true;
  if (typeof one === 'number' && typeof other === 'number') return one.toPrecision(15) === other.toPrecision(15);
  return typeof one === 'string' && typeof other === 'string' && oneLine(plainText(one)) === oneLine(plainText(other));
}

/**
 * The facts that the row changes. Where the file still says what it said last time, the owner's later edit stays.
 * Our own export is a picture of the listing, so there whatever differs is a change. An empty cell never erases.
 */
export function changesOf(row: FileRow, listing: KnownListing): { changed: FactName[]; kept: FactName[] } {
  const isExport = row.listingId === listing.id;
  const { facts: last = {}, inferred: lastInferred = [] } = listing.source ?? {};
  const [changed, kept]: [FactName[], FactName[]] = [[], []];
  // A unit has its building's spelling of the address, and its point.
  const isPlaced = !isExport && listing.buildingId !== null && placeVerdict(row.facts, listing) === 'same';
  const settled: readonly string[] = isPlaced ? PLACE_FACTS : [];
  for (const name of Object.keys(row.facts).filter((each) => !settled.includes(each)) as FactName[]) {
    const [given, present] = [row.facts[name], listing[name]];
    if (isSame(given, present) || isSame(row.exported?.texts[name] ?? given, present) || row.doubted.includes(name))
      continue;
    if (row.inferred.includes(name)) {
      const isUntouched = lastInferred.includes(name) && isSame(present, last[name]);
      if (!isExport && !isSame(given, last[name]) && (isUntouched || !present)) changed.push(name);
    } else {
      (!isExport && isSame(given, last[name]) ? kept : changed).push(name);
    }
  }
  return { changed, kept };
}
