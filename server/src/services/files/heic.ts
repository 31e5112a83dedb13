import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';
import { SECOND } from '#shared/time/durations';
import '../../utils/keep-wasm-code.ts';
import { inLane } from '../../utils/lanes.ts';

const WORKER = new URL(`./heic-worker${extname(import.meta.url)}`, import.meta.url);
const LONGEST_DECODING = 60 * SECOND;
const decoder = new Mutex();

async function decodeInThread(bytes: Buffer): Promise<Sharp> {
  // The decoder prints its complaints, which would break the log's lines of JSON.
  const worker = new Worker(WORKER, { workerData: bytes, stdout: true, stderr: true });
  try {
    const decoded = await once(worker, 'message', { signal: AbortSignal.timeout(LONGEST_DECODING) });
    const [{ data, width, height }] = decoded as [{ data: Uint8ClampedArray; width: number; height: number }];
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

/** sharp is built without HEVC. This decoder takes seconds and much memory, so it has a thread, and one photo at a time. */
export function decodeHeic(bytes: Buffer): Promise<Sharp> {
  return decoder.runExclusive(() => inLane(() => decodeInThread(bytes)));
}
