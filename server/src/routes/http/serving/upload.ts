import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '#shared/http/refusal';
import type { Upload } from '../../../services/files/documents.ts';
import { outageOf } from '../../../shared/outage.ts';
import { MEGABYTE } from '../../../utils/disk.ts';
import { giveWay } from '../../../utils/give-way.ts';
import { unhurried } from '../../../utils/unhurried.ts';

function tooLarge(maxBytes: number): Refusal {
  const megabytes = Math.round(maxBytes / MEGABYTE);
  const text = { en: `The file is larger than ${megabytes} MB`, ru: `Файл больше ${megabytes} МБ` };
  return new Refusal('file_too_large', { text });
}

function refuse(cause?: unknown): never {
  throw new Refusal(outageOf(cause) === 'storage_full' ? 'storage_full' : 'file_missing', { cause });
}

/** Room for the multipart framing around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Has `read` consume the request's one file, and refuses a file that is missing, broken off or too large. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  maxBytes: number,
  read: (part: MultipartFile) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge(maxBytes);
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(refuse);
  if (part?.fieldname !== 'file') return refuse();
  const result = await read(part).catch(refuse);
  if (part.file.bytesRead > maxBytes) throw tooLarge(maxBytes);
  return result;
}

const BYTES_A_TURN = MEGABYTE / 2;

/** In turns, since on a fast line a few large files would keep the event loop to themselves. */
async function bytesOf(file: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: { chunk: Buffer; start: number }[] = [];
  let [length, turnStart] = [0, 0];
  for await (const chunk of file) {
    chunks.push({ chunk, start: length });
    length += chunk.length;
    if (length - turnStart < BYTES_A_TURN) continue;
    await giveWay();
    turnStart = length;
  }
  const bytes = Buffer.alloc(length);
  await unhurried(chunks, ({ chunk, start }) => chunk.copy(bytes, start));
  return bytes;
}

export function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  return receiveUpload(request, maxBytes, async (part) => ({ name: part.filename, bytes: await bytesOf(part.file) }));
}
