import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { Refusal } from '#shared/http/refusal';
import type { ImportOptions } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import type { RefusalCode } from '#shared/refusals';
import { textOf } from '../our-fault.ts';
import type { FileRow } from '../rows/file-row.ts';
import { readFile, type FileShape } from './read-file.ts';

export interface ReadingTask {
  bytes: Uint8Array;
  options: ImportOptions;
}

export type ReadingMessage = { rows: FileRow[] } | { shape: FileShape } | { refusal: RefusalCode; text: Text };

/** Small enough that receiving one does not hold up a search. */
const ROWS_PER_MESSAGE = 200;

const send = (message: ReadingMessage): void => parentPort?.postMessage(message);

async function read({ bytes, options }: ReadingTask): Promise<void> {
  const rows: FileRow[] = [];
  try {
    const shape = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options, (row) => {
      if (rows.push(row) === ROWS_PER_MESSAGE) send({ rows: rows.splice(0) });
    });
    send({ rows });
    send({ shape });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    send({ refusal: error.code, text: textOf(error) });
  }
}

if (parentPort) for await (const [task] of on(parentPort, 'message')) await read(task as ReadingTask);
