// A lane is leave to keep one core busy off the event loop. A cluster's primary lends them to its workers.
import cluster, { type Worker } from 'node:cluster';
import { availableParallelism } from 'node:os';
import { Semaphore } from 'async-mutex';

interface LaneMessage {
  lane?: 'wanted' | 'lent' | 'returned';
}

/** The other half of the cores stays free for requests. */
const LANES = Math.max(1, Math.floor(availableParallelism() / 2));
/** sharp shares libuv's threads with file reads and compression, and outside a cluster there are only four. */
const MOST_IN_A_PROCESS = 2;

const own = new Semaphore(Math.min(LANES, MOST_IN_A_PROCESS));
const borrowers: (() => void)[] = [];

/** The other end may have gone, which its own events report. */
const tell = (worker: Worker, lane: LaneMessage['lane']): void => void worker.send({ lane }, () => undefined);

cluster.worker?.on('message', ({ lane }: LaneMessage) => lane === 'lent' && borrowers.shift()?.());

async function borrow(worker: Worker): Promise<Disposable> {
  await new Promise<void>((resolve) => {
    borrowers.push(resolve);
    tell(worker, 'wanted');
  });
  return { [Symbol.dispose]: () => tell(worker, 'returned') };
}

/** Runs work that takes one core, such as a photo's, when a lane is free. The work must not ask for another. */
export function inLane<Result>(work: () => Promise<Result>): Promise<Result> {
  return own.runExclusive(async () => {
    await using held = new AsyncDisposableStack();
    if (cluster.worker) held.use(await borrow(cluster.worker));
    return await work();
  });
}

const lendable = new Semaphore(LANES);

/** For a cluster's primary. A worker that ends gives back what it held. */
export function lendLanesTo(worker: Worker): void {
  const releases: (() => void)[] = [];
  async function lend(): Promise<void> {
    const [, release] = await lendable.acquire();
    if (worker.isDead()) {
      release();
      return;
    }
    releases.push(release);
    tell(worker, 'lent');
  }
  worker.on('message', ({ lane }: LaneMessage) => {
    if (lane === 'wanted') void lend();
    if (lane === 'returned') releases.pop()?.();
  });
  worker.once('exit', () => {
    for (const release of releases.splice(0)) release();
  });
}
