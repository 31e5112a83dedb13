import { createHash, type Hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '#shared/http/refusal';
import type { ReceivedFile } from '../../../services/files/documents.ts';
import { outageOf } from '../../../shared/outage.ts';
import { MEGABYTE } from '../../../utils/disk.ts';
import { sharedRate } from '../../../utils/shared-rate.ts';
import { removeLeftFolders, workFolder } from '../../../utils/work-folder.ts';

const FOLDER_PREFIX = 'kvadrat-upload-';
/** Room for the multipart framing around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Some 25 MB of arriving bytes cause a full garbage collection, so a few files on fast lines would hold up everybody. */
const paced = sharedRate(16 * MEGABYTE);

export const removeLeftUploads = (): Promise<void> => removeLeftFolders(tmpdir(), FOLDER_PREFIX);

function tooLarge(maxBytes: number): Refusal {
  const megabytes = Math.round(maxBytes / MEGABYTE);
  const text = { en: `The file is larger than ${megabytes} MB`, ru: `Файл больше ${megabytes} МБ` };
  return new Refusal('file_too_large', { text });
}

function refuse(cause?: unknown): never {
  throw new Refusal(outageOf(cause) === 'storage_full' ? 'storage_full' : 'file_missing', { cause });
}

async function* hashed(chunks: AsyncIterable<Buffer>, digest: Hash): AsyncGenerator<Buffer> {
  for await (const chunk of paced(chunks)) {
    digest.update(chunk);
    yield chunk;
  }
}

/** Refuses a file that is missing, broken off or too large. */
async function receiveInto(path: string, request: FastifyRequest, maxBytes: number): Promise<ReceivedFile> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge(maxBytes);
  // The parser would wait for ever for a sender who has already left.
  if (request.raw.destroyed) refuse();
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(refuse);
  if (part?.fieldname !== 'file') return refuse();
  const digest = createHash('sha256');
  await pipeline(part.file, (chunks) => hashed(chunks, digest), createWriteStream(path)).catch(refuse);
  if (part.file.bytesRead > maxBytes) throw tooLarge(maxBytes);
  return { name: part.filename, path, length: part.file.bytesRead, sha256: digest.digest('hex') };
}

/** `receive` writes the request's one file to a temporary folder, which is removed however `use` ends. */
export async function withUpload<Result>(
  request: FastifyRequest,
  maxBytes: number,
  use: (receive: () => Promise<ReceivedFile>) => Promise<Result>,
): Promise<Result> {
  await using folder = await workFolder(tmpdir(), FOLDER_PREFIX);
  return await use(() => receiveInto(join(folder.path, 'upload'), request, maxBytes));
}
