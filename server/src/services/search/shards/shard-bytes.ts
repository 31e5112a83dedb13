import { deserialize, serialize } from 'node:v8';
import type { NUMBERS, RankedField } from '../fields.ts';
import { mapValues } from './arrays.ts';
import type { NumbersData } from './numbers.ts';
import { slotArrayOf, type Slots } from './ranking.ts';
import type { ShardData } from './shard.ts';

/** The places and buildings that a shard's numbers stand for, from 1. */
export interface ShardNames {
  /** Run together, so that they make no garbage that outlives a young collection. */
  labels: string;
  buildingIds: string[];
}

/** A shard as another process can take it in: its places and buildings are numbered by its own lists. */
export type PortableShard = ShardData & ShardNames;

/** `data` is the arrays end to end, so that loading uses them where they lie. `head` is the rest. */
export type ShardBytes = Record<'head' | 'data', Uint8Array>;

interface Head extends Pick<PortableShard, 'size' | 'labels' | 'buildingIds'> {
  text: string;
  commonTerms: number[];
  lengths: number[];
  odd: Record<RankedField, NumbersData['odd']>;
}

/** In the order in which they are stored. */
export function arraysOf(shard: ShardData): (ArrayBufferView & { length: number })[] {
  const { lats, lons, numbers, rankings, ids, places, buildings, terms } = shard;
  // The capacity is a multiple of 32 and the uneven arrays come last, which keeps each array aligned.
  return [
    lats,
    lons,
    ...Object.values(numbers).map(({ codes }) => codes),
    ids,
    places,
    buildings,
    terms.textStarts,
    terms.gapStarts,
    ...terms.bitmaps.values(),
    ...Object.values(rankings),
    terms.gaps,
  ];
}

export function shardToBytes(shard: PortableShard): ShardBytes {
  const { size, labels, buildingIds, numbers } = shard;
  const { text, bitmaps } = shard.terms;
  const arrays = arraysOf(shard);
  const head: Head = {
    size,
    labels,
    buildingIds,
    text,
    odd: mapValues(numbers, ({ odd }) => odd),
    commonTerms: [...bitmaps.keys()],
    lengths: arrays.map(({ length }) => length),
  };
  const parts = arrays.map(({ buffer, byteOffset, byteLength }) => new Uint8Array(buffer, byteOffset, byteLength));
  // Not from Node's pool of small buffers, which a thread cannot hand over.
  const data = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const part of parts) {
    data.set(part, offset);
    offset += part.length;
  }
  return { head: serialize(head), data };
}

/** It is given the `fields`, so that a thread which only writes shards need not load them. */
export function shardFromBytes({ head, data }: ShardBytes, fields: typeof NUMBERS): PortableShard {
  const { size, labels, buildingIds, text, commonTerms, lengths, odd } = deserialize(head) as Head;
  let offset = data.byteOffset;
  function next<View extends ArrayBufferView>(
    Kind: new (buffer: ArrayBuffer, at: number, length?: number) => View,
  ): View {
    const view = new Kind(data.buffer as ArrayBuffer, offset, lengths.shift());
    offset += view.byteLength;
    return view;
  }
  const [lats, lons] = [next(Float64Array), next(Float64Array)];
  const numbers = mapValues(fields, ({ array }, field) => ({
    codes: next<NumbersData['codes']>(array),
    odd: odd[field],
  }));
  const [ids, places, buildings] = [next(Uint32Array), next(Uint32Array), next(Uint32Array)];
  const [textStarts, gapStarts] = [next(Uint32Array), next(Uint32Array)];
  const bitmaps = new Map(commonTerms.map((term) => [term, next(Int32Array)]));
  const rankings = mapValues(fields, () => next<Slots>(slotArrayOf(lats.length)));
  return {
    size,
    labels,
    buildingIds,
    lats,
    lons,
    numbers,
    rankings,
    ids,
    places,
    buildings,
    terms: { text, textStarts, gapStarts, bitmaps, gaps: next(Uint8Array) },
  };
}
