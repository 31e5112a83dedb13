import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { fewAtOnce } from './few-at-once.ts';
import { inLane } from './lanes.ts';

it('lets one person’s work past another’s flood, which goes on after a failure', async () => {
  const inTurn = fewAtOnce(2);
  const started: string[] = [];
  const work = async (person: string) => {
    const place = started.push(person);
    await setImmediate();
    if (place === 1) throw new Error('a damaged photo');
  };
  const people = ['flood', 'flood', 'flood', 'flood', 'other'];
  await Promise.allSettled(people.map((person) => inTurn(person, () => inLane(() => work(person)))));
  expect(started).toEqual(['flood', 'flood', 'other', 'flood', 'flood']);
});
