import { PROPERTY_TYPES, type PropertyType } from '#shared/listings/listing-facts';
import { forEachBit, hasBit } from '../../../utils/bits.ts';
import { tag } from '../conditions.ts';
import type { Shard } from './shard.ts';

/**
 * Compaction lays out a shard group by group. Divisible listings are tested one by one, so they lie apart from the rest,
 * in few cache lines. Most searches name a type, so that comes next.
 */
export function groupOf(type: PropertyType | null, isDivisible: boolean): number {
  return (type ? PROPERTY_TYPES.indexOf(type) : 0) + (isDivisible ? PROPERTY_TYPES.length : 0);
}

export function groupsOf({ size, postings, columns }: Shard): Uint8Array {
  const [groups, divisible] = [new Uint8Array(size), columns.minAreaM2.atLeast(0)];
  for (const type of PROPERTY_TYPES) {
    const [whole, inParts] = [groupOf(type, false), groupOf(type, true)];
    forEachBit(
      postings.find([tag('type', type)]).words,
      (slot) => (groups[slot] = hasBit(divisible, slot) ? inParts : whole),
    );
  }
  return groups;
}
