import type { ListingFacts } from '#shared/listings/listing-facts';
import { distanceKm } from '#shared/search/geometry';
import type { FileRow } from '../rows/file-row.ts';
import { addressKey } from './identity.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';

type Facts = Partial<ListingFacts>;

const CLOSEST_FIRST = ['same', 'unsure', 'other'] as const;
type Likeness = (typeof CLOSEST_FIRST)[number];
/** `unknown` is for facts that name no place. */
type PlaceVerdict = Likeness | 'unknown';

const SAME_BUILDING_KM = 0.03;
const ANOTHER_PLACE_KM = 0.5;
/** Measuring again changes an area by no more than this share. */
const REMEASURED = 0.1;
const UNIT_FACTS = ['type', 'dealKind', 'areaM2', 'floor'] as const;

/** A listing as it stands, and as its file last had it: the owner may have corrected it since. */
export const versionsOf = (listing: KnownListing): Facts[] =>
  listing.source?.facts ? [listing, listing.source.facts] : [listing];

function kmBetween(one: Facts, other: Facts): number | undefined {
  if (one.lat == null || one.lon == null || other.lat == null || other.lon == null) return undefined;
  return distanceKm({ lat: one.lat, lon: one.lon }, { lat: other.lat, lon: other.lon });
}

export const isElsewhere = (one: Facts, other: Facts): boolean => (kmBetween(one, other) ?? 0) > ANOTHER_PLACE_KM;

function streetOf({ address, city }: Facts): string {
  return address ? addressKey({ address, city }).slice(addressKey({ city }).length).trim() : '';
}

function comparePlaces(one: Facts, other: Facts): PlaceVerdict {
  if (one.address && one.address === other.address && one.city === other.city) return 'same';
  const km = kmBetween(one, other);
  const [isBeside, isFar] = km === undefined ? [false, false] : [km < SAME_BUILDING_KM, km > ANOTHER_PLACE_KM];
  const [street, otherStreet] = [streetOf(one), streetOf(other)];
  const isOtherTown = one.city && other.city && addressKey({ city: one.city }) !== addressKey({ city: other.city });
  if (isOtherTown) return street === otherStreet && km !== undefined && !isFar ? 'unsure' : 'other';
  if (street && street === otherStreet) return 'same';
  if (isFar) return 'other';
  if (!street || !otherStreet) return isBeside ? 'same' : km === undefined ? 'unknown' : 'unsure';

  const isSpeltOut = ` ${street} `.includes(` ${otherStreet} `) || ` ${otherStreet} `.includes(` ${street} `);
  const sharesName = street.split(' ').some((word) => /\D{4}/.test(word) && otherStreet.split(' ').includes(word));
  return isSpeltOut || (isBeside && sharesName) ? 'same' : 'unsure';
}

export function placeVerdict(facts: Facts, listing: KnownListing): PlaceVerdict {
  const verdicts = versionsOf(listing).map((known) => comparePlaces(facts, known));
  return CLOSEST_FIRST.find((each) => verdicts.includes(each)) ?? 'unknown';
}

/** Whether a row that bears a listing's id is that listing. One fact may have been corrected; two suggest another unit. */
export function likenessOf({ facts }: FileRow, listing: KnownListing): Likeness {
  const place = placeVerdict(facts, listing);
  if (place === 'other' || place === 'unsure') return place;
  const differences = versionsOf(listing).map(
    (known) =>
      UNIT_FACTS.filter((name) => facts[name] != null && known[name] != null && facts[name] !== known[name]).length,
  );
  return Math.min(...differences) <= (place === 'same' ? 1 : 0) ? 'same' : 'unsure';
}

/**
 * Whether the row may be written over the listing unasked. Within one building an id or a size can pass to another unit,
 * so a new area or floor counts as a correction only where the file's own words, or its smallness, bear that out.
 */
export function isSameUnit({ facts, inferred }: FileRow, listing: KnownListing): boolean {
  return versionsOf(listing).some((known) => {
    const isStated = (name: keyof Facts): boolean => facts[name] != null && known[name] != null && known[name] !== '';
    const differs = (name: keyof Facts): boolean => isStated(name) && facts[name] !== known[name];
    if (differs('type') || differs('dealKind')) return false;
    if (!differs('areaM2') && !differs('floor')) return true;
    const words = (['title', 'description'] as const).filter((name) => isStated(name) && !inferred.includes(name));
    if (words.length > 0) return !words.some(differs);
    return !differs('floor') && Math.abs(Number(facts.areaM2) / Number(known.areaM2) - 1) <= REMEASURED;
  });
}
