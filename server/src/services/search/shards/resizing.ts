import { countBits, emptyBits } from '../../../utils/bits.ts';
import { NUMBERS } from '../fields.ts';
import { PLACES_PER_SLOT } from '../gazetteer.ts';
import { mapValues, resized } from './arrays.ts';
import { compactShard } from './compaction.ts';
import { groupsOf } from './groups.ts';
import { ID_WORDS } from './id-column.ts';
import { packTerms } from './packed-terms.ts';
import { slotArrayOf } from './ranking.ts';
import { forEachField, Shard, type LooseShard } from './shard.ts';

const inWholeBlocks = (slots: number): number => Math.ceil(slots / 32) * 32;

export function blankShard(room: number): LooseShard {
  const capacity = inWholeBlocks(room);
  return {
    size: 0,
    ids: new Uint32Array(capacity * ID_WORDS),
    lats: new Float64Array(capacity),
    lons: new Float64Array(capacity),
    numbers: forEachField((field) => ({ codes: new NUMBERS[field].array(capacity), odd: new Map<number, number>() })),
    rankings: forEachField(() => new (slotArrayOf(capacity))(capacity)),
    places: new Uint32Array(capacity * PLACES_PER_SLOT),
    buildings: new Uint32Array(capacity),
    terms: packTerms([], 0),
    alive: emptyBits(capacity),
    laterTerms: new Map(),
  };
}

export function emptyShard(room: number): Shard {
  return new Shard(blankShard(room));
}

/** With arrays of its own. It shares `laterTerms`, where edits to the original add only slots past the copy's size. */
export function copyOf(shard: Shard, moreRoom = 0): LooseShard {
  const { size, columns, positions } = shard;
  const capacity = inWholeBlocks(shard.capacity + moreRoom);
  const { terms, laterTerms } = shard.postings.contents();
  return {
    size,
    ids: resized(shard.ids.words, capacity * ID_WORDS),
    lats: resized(positions.lats, capacity),
    lons: resized(positions.lons, capacity),
    numbers: mapValues(columns, ({ values }) => ({ codes: resized(values.codes, capacity), odd: new Map(values.odd) })),
    rankings: mapValues(columns, ({ ranking: { slots, length } }) => {
      const copy = new (slotArrayOf(capacity))(length + capacity - size);
      copy.set(slots.subarray(0, length));
      return copy;
    }),
    places: resized(shard.places, capacity * PLACES_PER_SLOT),
    buildings: resized(shard.units.buildings, capacity),
    terms: {
      text: terms.text,
      textStarts: terms.textStarts.slice(),
      gaps: terms.gaps.slice(),
      gapStarts: terms.gapStarts.slice(),
      bitmaps: new Map([...terms.bitmaps].map(([term, bits]) => [term, resized(bits, capacity / 32)])),
    },
    alive: resized(shard.alive.words, capacity / 32),
    laterTerms,
  };
}

/**
 * The same listings with room for more, at once. Copying takes a fraction of the time of compacting, so only a shard
 * that is mostly dead is compacted here, as in a process that answers no requests and so never tidies.
 */
export function enlarged(shard: Shard, room = 64 + shard.size / 4): Shard {
  if (countBits(shard.alive.words) < shard.size / 2)
    return new Shard(compactShard({ shard: copyOf(shard), groups: groupsOf(shard), room }));
  const copy = copyOf(shard, room);
  return new Shard({ ...copy, laterTerms: new Map([...copy.laterTerms].map(([term, slots]) => [term, [...slots]])) });
}
