import { once } from 'node:events';
import { parentPort, type MessagePort } from 'node:worker_threads';
import decode from 'heic-decode';

export interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

const [buffer] = (await once(parentPort as MessagePort, 'message')) as [Uint8Array];
const { data, width, height } = await decode({ buffer });
parentPort?.postMessage({ data, width, height } satisfies Pixels, [data.buffer as ArrayBuffer]);
