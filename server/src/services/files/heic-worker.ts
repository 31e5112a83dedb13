import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { parentPort, type MessagePort } from 'node:worker_threads';
import decode from 'heic-decode';

export interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Requests then get a contested core first. Much more, and a busy machine would hardly decode at all. */
const NICENESS = 5;
// Only Linux gives a thread a priority of its own.
if (process.platform === 'linux') setPriority(Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW));

const [buffer] = (await once(parentPort as MessagePort, 'message')) as [Uint8Array];
const { data, width, height } = await decode({ buffer });
parentPort?.postMessage({ data, width, height } satisfies Pixels, [data.buffer as ArrayBuffer]);
