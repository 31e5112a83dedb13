import { distanceKm, EARTH_RADIUS_KM, RADIANS, type Box } from '#shared/search/geometry';
import { countBits, intersect, lowestBit, unite, type Bits } from '../../../utils/bits.ts';
import type { Criteria } from '../criteria.ts';
import { surelyBeyond, surelyWithin, vectorOf } from '../shards/positions.ts';
import type { Shard } from '../shards/shard.ts';

function narrowToBox({ columns, scratch }: Shard, bits: Bits, [west, south, east, north]: Box): void {
  columns.lat.narrowRoughly(bits, south, north);
  if (west <= east) columns.lon.narrow(bits, west, east);
  else {
    const pastTheLine = scratch.terms;
    pastTheLine.set(bits);
    columns.lon.narrow(pastTheLine, -Infinity, east);
    columns.lon.narrow(bits, west, Infinity);
    unite(bits, pastTheLine);
  }
  columns.lat.narrow(bits, south, north);
}

function narrowToCircle(shard: Shard, bits: Bits, circle: NonNullable<Criteria['circle']>): void {
  const { positions } = shard;
  const centre = vectorOf(circle);
  const [inner, outer] = [surelyWithin(circle.radiusKm), surelyBeyond(circle.radiusKm)];
  const reach = circle.radiusKm / EARTH_RADIUS_KM / RADIANS + 1e-6;
  shard.columns.lat.narrowRoughly(bits, circle.lat - reach, circle.lat + reach);

  for (let block = 0; block < bits.length; block++) {
    let word = bits[block] ?? 0;
    if (word === 0) continue;
    if (positions.nearestIn(block, centre) > outer) word = 0;
    else if (positions.farthestIn(block, centre) < inner) continue;
    for (let doubt = word; doubt !== 0; doubt &= doubt - 1) {
      const slot = block * 32 + lowestBit(doubt);
      const chord = positions.squaredChord(slot, centre);
      if (chord > outer || (chord >= inner && distanceKm(circle, shard.pointAt(slot)) > circle.radiusKm))
        word ^= 1 << slot;
    }
    bits[block] = word;
  }
}

/** Keeps those of the slots that meet the criteria, the cheapest tests first. */
export function narrow(shard: Shard, bits: Bits, { terms, ranges, box, circle }: Criteria): Bits {
  for (const patterns of terms) intersect(bits, shard.postings.find(patterns, shard.scratch.terms));
  if (box) narrowToBox(shard, bits, box);
  for (const { field, from, to } of ranges) shard.columns[field].narrow(bits, from, to);
  if (circle) narrowToCircle(shard, bits, circle);
  return bits;
}

/** The slots that match. They hold until the shard is next scanned. */
export function select(shard: Shard, criteria: Criteria): Bits {
  shard.scratch.matches.set(shard.alive);
  return narrow(shard, shard.scratch.matches, criteria);
}

export function countMatches(shards: readonly Shard[], criteria: Criteria): number {
  return shards.reduce((count, shard) => count + countBits(select(shard, criteria)), 0);
}
