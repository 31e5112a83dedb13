import { deserialize, serialize } from 'node:v8';
import { RANKED_FIELDS } from '../entry.ts';
import { NUMBERS, type RankedField } from '../fields.ts';
import { Numbers } from './numbers.ts';
import { slotArrayOf, type Slots } from './ranking.ts';
import { forEachField, type ShardData } from './shard.ts';

/** A shard as another process can take it in: its places and buildings are numbered by its own lists. */
export interface PortableShard extends ShardData {
  /** Run together, so that they make no garbage that outlives a young collection. */
  labels: string;
  buildingIds: string[];
}

/** `data` is the arrays end to end, so that loading uses them where they lie. `head` is the rest. */
export type ShardBytes = Record<'head' | 'data', Uint8Array>;

interface Head extends Pick<PortableShard, 'size' | 'labels' | 'buildingIds'> {
  text: string;
  commonTerms: number[];
  lengths: number[];
  odd: Record<RankedField, Numbers['odd']>;
}

export function shardToBytes(shard: PortableShard): ShardBytes {
  const { size, labels, buildingIds, lats, lons, numbers, rankings, ids, places, buildings, terms } = shard;
  const { text, textStarts, gapStarts, bitmaps, gaps } = terms;
  // The capacity is a multiple of 32 and the uneven arrays come last, which keeps each array aligned.
  const columns = RANKED_FIELDS.map((field) => numbers[field].codes);
  const arrays = [
    lats,
    lons,
    ...columns,
    ids,
    places,
    buildings,
    textStarts,
    gapStarts,
    ...bitmaps.values(),
    ...Object.values(rankings),
    gaps,
  ];
  const head: Head = {
    size,
    labels,
    buildingIds,
    text,
    odd: forEachField((field) => numbers[field].odd),
    commonTerms: [...bitmaps.keys()],
    lengths: arrays.map(({ length }) => length),
  };
  const parts = arrays.map(({ buffer, byteOffset, byteLength }) => new Uint8Array(buffer, byteOffset, byteLength));
  return { head: serialize(head), data: Buffer.concat(parts) };
}

export function shardFromBytes({ head, data }: ShardBytes): PortableShard {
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
  const numbers = forEachField((field) => new Numbers(field, next<Numbers['codes']>(NUMBERS[field].array), odd[field]));
  const [ids, places, buildings] = [next(Uint32Array), next(Uint32Array), next(Uint32Array)];
  const [textStarts, gapStarts] = [next(Uint32Array), next(Uint32Array)];
  const bitmaps = new Map(commonTerms.map((term) => [term, next(Int32Array)]));
  const rankings = forEachField(() => next<Slots>(slotArrayOf(lats.length)));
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
