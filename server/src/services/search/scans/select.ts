import { distanceKm, EARTH_RADIUS_KM, isInBox, RADIANS, type Box } from '#shared/search/geometry';
import { lowestBit } from '../../../utils/bits.ts';
import type { Criteria } from '../criteria.ts';
import { surelyBeyond, surelyWithin, vectorOf } from '../shards/positions.ts';
import { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';

type Circle = NonNullable<Criteria['circle']>;

function narrowToBox(shard: Shard, selection: Selection, box: Box): void {
  const { blocks, words, length } = selection;
  const { lats, lons } = shard;
  for (let at = 0; at < length; at++) {
    const block = blocks[at] ?? 0;
    const overlap = shard.positions.overlap(block, box);
    if (overlap === 'whole') continue;
    let word = overlap === 'none' ? 0 : (words[at] ?? 0);
    for (let doubt = word; doubt !== 0; doubt &= doubt - 1) {
      const bit = lowestBit(doubt);
      const slot = block * 32 + bit;
      if (!isInBox({ lat: lats[slot] ?? 0, lon: lons[slot] ?? 0 }, box)) word ^= 1 << bit;
    }
    words[at] = word;
  }
  selection.dropEmpty();
}

function narrowToCircle(shard: Shard, selection: Selection, circle: Circle): void {
  const { positions } = shard;
  const { blocks, words, length } = selection;
  const centre = vectorOf(circle);
  const inner = surelyWithin(circle.radiusKm);
  const outer = surelyBeyond(circle.radiusKm);
  for (let at = 0; at < length; at++) {
    const block = blocks[at] ?? 0;
    let word = words[at] ?? 0;
    if (positions.nearestIn(block, centre) > outer) word = 0;
    else if (positions.farthestIn(block, centre) < inner) continue;
    for (let doubt = word; doubt !== 0; doubt &= doubt - 1) {
      const slot = block * 32 + lowestBit(doubt);
      const chord = positions.squaredChord(slot, centre);
      if (chord > outer || (chord >= inner && distanceKm(circle, shard.pointAt(slot)) > circle.radiusKm))
        word ^= 1 << slot;
    }
    words[at] = word;
  }
  selection.dropEmpty();
}

/** Bitmaps come first. Values, which lie far apart in memory, are read only for the slots that all the bitmaps leave. */
function narrowByNumbers(shard: Shard, selection: Selection, { ranges, box, circle }: Criteria): Selection {
  const { columns } = shard;
  if (selection.length === 0) return selection;
  if (circle) {
    const reach = circle.radiusKm / EARTH_RADIUS_KM / RADIANS + 1e-6;
    columns.lat.narrowRoughly(selection, circle.lat - reach, circle.lat + reach);
  }
  if (box) columns.lat.narrowRoughly(selection, box[1], box[3]);
  for (const { field, from, to } of ranges) columns[field].narrowRoughly(selection, from, to);
  if (circle) narrowToCircle(shard, selection, circle);
  if (box) narrowToBox(shard, selection, box);
  for (const { field, from, to } of ranges) columns[field].settle(selection, from, to);
  return selection;
}

/** Keeps those of the slots that meet the criteria. */
export function narrow(shard: Shard, selection: Selection, criteria: Criteria, firstTerm = 0): Selection {
  const { terms } = criteria;
  for (let at = firstTerm; at < terms.length && selection.length > 0; at++)
    shard.postings.narrow(selection, terms[at] ?? []);
  return narrowByNumbers(shard, selection, criteria);
}

/** A scan never awaits, so all can use one. */
const matches = new Selection();

/** The slots that match. They hold until the next call. */
export function select(shard: Shard, criteria: Criteria): Selection {
  const [first] = criteria.terms;
  matches.reset(shard.alive, first ? shard.postings.find(first) : shard.alive);
  return narrow(shard, matches, criteria, 1);
}

export function countMatches(shards: readonly Shard[], criteria: Criteria): number {
  return shards.reduce((count, shard) => count + select(shard, criteria).count(), 0);
}
