import type { Worker } from 'node:cluster';
import { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { inLane, lendLanesTo } from './lanes.ts';

class Borrower extends EventEmitter {
  lent = 0;
  hasEnded = false;

  constructor() {
    super();
    lendLanesTo(this as unknown as Worker);
  }

  send = () => ++this.lent;
  isDead = () => this.hasEnded;

  say(lane: string) {
    this.emit('message', { lane });
    return setImmediate();
  }

  end() {
    this.hasEnded = true;
    this.emit('exit');
    return setImmediate();
  }
}

it('runs at most two pieces of work at once, and goes on after one fails', async () => {
  let [running, most] = [0, 0];
  const work = async (number: number) => {
    most = Math.max(most, ++running);
    await setImmediate();
    running--;
    if (number < 2) throw new Error('a damaged photo');
  };
  const ends = await Promise.allSettled([0, 1, 2, 3].map((number) => inLane(() => work(number))));
  expect(ends.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled', 'fulfilled']);
  expect(most).toBeLessThanOrEqual(2);
});

it('lends half the cores to a cluster, and loses no lane to a worker that ends', async () => {
  const [greedy, gone, patient] = [new Borrower(), new Borrower(), new Borrower()];
  const lanes = Math.max(1, availableParallelism() >> 1);
  for (let count = 0; count < lanes; count++) await greedy.say('wanted');
  await gone.say('wanted');
  for (let count = 0; count < lanes; count++) await patient.say('wanted');
  expect([greedy.lent, gone.lent, patient.lent]).toEqual([lanes, 0, 0]);

  await gone.end();
  await greedy.say('returned');
  expect([gone.lent, patient.lent]).toEqual([0, 1]);
  await greedy.end();
  expect(patient.lent).toBe(lanes);
  await patient.end();
});
