import { roundHalfUp } from '../language/numbers.ts';

/** A copy kept on a device may be older than `minAreaM2`, and lack it. */
export interface Space {
  areaM2: number | null;
  minAreaM2?: number | null;
}

/** Whether anything less than the whole is on offer. */
export function isDivisible<Listing extends Space>(
  listing: Listing,
): listing is Listing & { areaM2: number; minAreaM2: number } {
  return (listing.minAreaM2 ?? Infinity) < (listing.areaM2 ?? 0);
}

/** What falls to a part of a sum that is stated for the whole, to the kopeck. */
export function sumForPart(sum: number, partM2: number, wholeM2: number): number {
  return roundHalfUp((sum * partM2) / wholeM2, 2);
}
