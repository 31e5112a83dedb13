import type { FastifyRequest } from 'fastify';
import { Refusal } from '#shared/http/refusal';
import type { Upload } from '../../../services/files/documents.ts';

function tooLarge(maxBytes: number): Refusal {
  const megabytes = Math.round(maxBytes / 1024 / 1024);
  const text = { en: `The file is larger than ${megabytes} MB`, ru: `Файл больше ${megabytes} МБ` };
  return new Refusal('file_too_large', { text });
}

/** Room for the multipart framing around the file. */
const ENVELOPE_BYTES = 64 * 1024;

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge(maxBytes);
  const refuse = (cause?: unknown): never => {
    throw new Refusal('file_missing', { cause });
  };
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(refuse);
  if (part?.fieldname !== 'file') return refuse();
  const bytes = await part.toBuffer().catch(refuse);
  if (bytes.length > maxBytes) throw tooLarge(maxBytes);
  return { name: part.filename, bytes };
}
