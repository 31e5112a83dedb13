import { parse } from 'node:path';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Download } from '../../shared/download.ts';
import { sha256InTurns } from '../../utils/hash.ts';
import type { OnDisk, WithStore } from '../storage/file-store.ts';
import { saveFile, type FileNeeds, type StoredFile } from './save-file.ts';

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** A request's file. It lies in a temporary folder until the handler ends. */
export interface ReceivedFile extends OnDisk {
  name: string;
  sha256: string;
}

/** One that a person sent, or that the server wrote. */
export type NewDocument = ReceivedFile | Upload;

export const PDF_OR_IMAGE = ['pdf', 'jpg', 'png', 'webp', 'heic', 'tif'] as const;

const MAX_NAME = 150;

/** The sender's name for the file, ending in what the bytes really are, so that it opens as that and nothing else. */
function safeName(name: string, extension: string): string {
  const stem = parse(name.replace(/[\p{Cc}\p{Cf}\\:*?"<>|]/gu, ' ')).name.trim();
  return `${stem.slice(0, MAX_NAME).toWellFormed() || 'document'}.${extension}`;
}

/** Stores a document as it is, if its content is of an allowed kind. Call it outside a transaction. */
export async function saveDocument(
  needs: FileNeeds,
  owner: Pick<Actor, 'id'>,
  file: NewDocument,
  extensions: readonly string[],
): Promise<StoredFile> {
  const detecting = 'path' in file ? fileTypeFromFile(file.path) : fileTypeFromBuffer(file.bytes);
  const kind = await detecting.catch(() => undefined);
  if (!kind || !extensions.includes(kind.ext)) {
    const allowed = extensions.join(', ').toUpperCase();
    const text = {
      en: `This kind of file is not accepted. Use ${allowed}`,
      ru: `Такой тип файла не принимается. Подойдут ${allowed}`,
    };
    throw new Refusal('document_type_not_allowed', { text });
  }
  const document = {
    ownerId: owner.id,
    kind: 'document',
    name: safeName(file.name, kind.ext),
    type: kind.mime,
  } as const;
  const [content, sha256] = 'path' in file ? [file, file.sha256] : [file.bytes, await sha256InTurns(file.bytes)];
  return saveFile(needs, { ...document, bytes: content.length, sha256 }, [content]);
}

/** The caller checks who may read it. */
export async function readDocument(
  { store }: WithStore,
  file: Pick<StoredFile, 'id' | 'name' | 'type'>,
): Promise<Download> {
  return { body: await store.get(file.id), type: file.type, name: file.name };
}
