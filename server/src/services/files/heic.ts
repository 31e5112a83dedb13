import { Mutex } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';
import { SECOND } from '#shared/time/durations';
import { inLane } from '../../utils/lanes.ts';
import { Thread } from '../../utils/thread.ts';
import type { Pixels } from './heic-worker.ts';

const LONGEST_DECODING = 60 * SECOND;
const decoder = new Mutex();

async function decodeInThread(bytes: Buffer): Promise<Sharp> {
  // The decoder prints its complaints, which would break the log's lines of JSON.
  await using thread = new Thread<Buffer, Pixels>('./heic-worker', import.meta.url, { stdout: true, stderr: true });
  using _deadline = setTimeout(() => void thread[Symbol.asyncDispose](), LONGEST_DECODING);
  const { data, width, height } = await thread.ask(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** sharp is built without HEVC. This decoder takes seconds and much memory, so it has a thread, and one photo at a time. */
export function decodeHeic(bytes: Buffer): Promise<Sharp> {
  return decoder.runExclusive(() => inLane(() => decodeInThread(bytes)));
}
