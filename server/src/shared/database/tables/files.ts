import type { Generated } from 'kysely';
import type { Time } from '../columns.ts';

/** What keeps a file: a listing as it is now, its submitted revisions, its evidence, a deal, an import, or a company. */
export type FileHolder = 'listing' | 'revision' | 'evidence' | 'deal' | 'import' | 'company';

export interface FilesTables {
  files: {
    id: Generated<string>;
    ownerId: string;
    kind: 'photo' | 'document';
    name: string;
    type: string;
    bytes: number;
    /** Of the bytes as uploaded. */
    sha256: string;
    /** A photo's perceptual hash, in hex. It changes little when the photo is resized or recompressed. */
    lookHash: string | null;
    lastUsedAt: Time;
    createdAt: Time;
  };
  fileUses: { fileId: string; holder: FileHolder; holderId: string; readerIds: Generated<string[]> };
}
