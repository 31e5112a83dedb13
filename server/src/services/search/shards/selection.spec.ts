import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { emptyBits } from '../../../utils/bits.ts';
import * as selection from './selection.ts';
import { listedSlots, listSelected } from './slot-list.ts';
import { SlotSet } from './slot-set.ts';

/** Stretches of every few slots, as packed shards have, in a shard of up to four words of runs. */
const anyShard = fc.integer({ min: 1, max: 2100 }).chain((blocks) => {
  const capacity = blocks * 32;
  const stretch = fc.tuple(fc.nat(capacity - 1), fc.nat(capacity), fc.constantFrom(7, 11, 700));
  const slots = fc.array(stretch, { maxLength: 4 }).map((stretches) => {
    const all = new Set<number>();
    for (const [start, length, step] of stretches)
      for (let slot = start; slot < Math.min(start + length, capacity); slot += step) all.add(slot);
    return all;
  });
  return fc.record({ capacity: fc.constant(capacity), first: slots, one: slots, other: slots });
});

it('holds the right slots through shards of any size, saved and restored', async () => {
  const saved = new selection.Saved();
  const selected = () => [...listedSlots.subarray(0, listSelected())];
  const holds = fc.property(anyShard, ({ capacity, first, one, other }) => {
    const setOf = (slots: Set<number>) => {
      const set = new SlotSet(emptyBits(capacity));
      for (const slot of slots) set.add(slot);
      return set;
    };
    const kept = [...first.intersection(one.union(other))].sort((a, b) => a - b);
    selection.start(setOf(first));
    selection.keepAny(setOf(one), new SlotSet(setOf(other).words));
    saved.save();
    selection.keepRuns((run) => run % 33 !== 0);
    expect(selected()).toEqual(kept.filter((slot) => Math.floor(slot / 512) % 33 !== 0));

    saved.restore();
    expect([selection.count(), selected()]).toEqual([kept.length, kept]);
    selection.startWithOne(capacity - 1, setOf(first));
    expect(selected()).toEqual([capacity - 1]);
  });
  await fc.assert(holds, { seed: 1, numRuns: 60, plugins: [fc.unbiased()] });
});
