import { createHash, type Hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '#shared/http/refusal';
import type { ReceivedFile } from '../../../services/files/documents.ts';
import { UPLOAD_RESERVE } from '../../../shared/data-folder.ts';
import { freeBytes, MEGABYTE } from '../../../utils/disk.ts';
import { sharedRate } from '../../../utils/shared-rate.ts';
import { removeLeftFolders, workFolder } from '../../../utils/work-folder.ts';

const FOLDER_PREFIX = 'kvadrat-upload-';
/** Room for the multipart framing around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Some 25 MB of arriving bytes cause a full garbage collection, so a few files on fast lines would hold up everybody. */
const paced = sharedRate(16 * MEGABYTE);

/** Removes the uploads that killed processes left there. */
export async function prepareUploadFolder(): Promise<void> {
  await access(tmpdir(), constants.W_OK).catch((cause: unknown) => {
    throw new Error(`uploads cannot be written to ${tmpdir()}. Set TMPDIR to a writable folder`, { cause });
  });
  await removeLeftFolders(tmpdir(), FOLDER_PREFIX);
}

function tooLarge(maxBytes: number): Refusal {
  const megabytes = Math.round(maxBytes / MEGABYTE);
  const text = { en: `The file is larger than ${megabytes} MB`, ru: `Файл больше ${megabytes} МБ` };
  return new Refusal('file_too_large', { text });
}

function refuse(cause?: unknown): never {
  throw new Refusal('file_missing', { cause });
}

/** A failure to write the temporary file is not the sender's. */
function refuseIfBrokenOff(cause: NodeJS.ErrnoException): never {
  if (cause instanceof Refusal || ['open', 'write', 'close'].includes(cause.syscall ?? '')) throw cause;
  refuse(cause);
}

async function* admitted(chunks: AsyncIterable<Buffer>, digest: Hash): AsyncGenerator<Buffer> {
  for await (const chunk of paced(chunks)) {
    // The database may be on the same disk, and other uploads are filling it meanwhile.
    if (freeBytes(tmpdir()) < UPLOAD_RESERVE) throw new Refusal('storage_full');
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
  await pipeline(part.file, (chunks) => admitted(chunks, digest), createWriteStream(path)).catch(refuseIfBrokenOff);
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
