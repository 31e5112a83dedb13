import { on } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Semaphore } from 'async-mutex';
import { Refusal } from '#shared/http/refusal';
import type { ImportOptions } from '#shared/imports/import';
import { MINUTE, SECOND } from '#shared/time/durations';
import { codeOf } from '../../../utils/errors.ts';
import '../../../utils/keep-wasm-code.ts';
import type { FileRow } from '../rows/file-row.ts';
import type { FileShape } from './read-file.ts';
import type { ReadingMessage, ReadingTask } from './reading-worker.ts';

export type ReadFile = FileShape & { rows: FileRow[] };

const WORKER = new URL(`./reading-worker${extname(import.meta.url)}`, import.meta.url);
const resourceLimits = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 };
const readers = new Semaphore(2);

/**
 * A thread takes longer to start than to read a small file, and reads come in runs: a file with other options, or the
 * feeds that are due. So one thread that has read a small file stays a little, for the next.
 */
const SMALL_FILE_BYTES = 256 * 1024;
const STAY = 10 * SECOND;
let spare: { worker: Worker; leaving: NodeJS.Timeout } | undefined;

function takeWorker(): Worker {
  if (!spare) return new Worker(WORKER, { resourceLimits });
  const { worker, leaving } = spare;
  spare = undefined;
  clearTimeout(leaving);
  worker.removeAllListeners('error').ref();
  return worker;
}

function keepAsSpare(worker: Worker): void {
  const dismiss = (): void => {
    if (spare?.worker === worker) spare = undefined;
    void worker.terminate();
  };
  worker.on('error', dismiss).unref();
  spare = { worker, leaving: setTimeout(dismiss, STAY).unref() };
}

async function collect(worker: Worker): Promise<ReadFile> {
  const rows: FileRow[] = [];
  const messages = on(worker, 'message', { signal: AbortSignal.timeout(MINUTE), close: ['exit'] });
  for await (const [message] of messages as AsyncIterable<[ReadingMessage]>) {
    if ('refusal' in message) throw new Refusal(message.refusal, { text: message.text });
    if ('shape' in message) return { ...message.shape, rows };
    rows.push(...message.rows);
  }
  throw new Error('the reading thread ended without an answer');
}

/** Reads in another thread, so that a large or hostile file costs bounded time and memory, and blocks nobody. */
export function readApart(bytes: Buffer, options: ImportOptions): Promise<ReadFile> {
  return readers.runExclusive(async () => {
    const worker = takeWorker();
    try {
      worker.postMessage({ bytes, options } satisfies ReadingTask);
      const file = await collect(worker);
      if (!spare && bytes.length <= SMALL_FILE_BYTES) keepAsSpare(worker);
      return file;
    } catch (cause) {
      // The heap's limit is the same for every file, but a minute may be lost to our own load.
      if (codeOf(cause) === 'ABORT_ERR') throw new Refusal('import_read_too_long', { cause });
      throw codeOf(cause) === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('import_expands_too_much', { cause }) : cause;
    } finally {
      if (spare?.worker !== worker) await worker.terminate();
    }
  });
}
