import type { Generated } from 'kysely';
import type { Time } from '../columns.ts';

/** What keeps a file. A listing holds it as it is now and by its submitted revisions, and a building as edited and as approved. */
export type FileHolder =
  'listing' | 'revision' | 'evidence' | 'deal' | 'import' | 'company' | 'building' | 'approved_building' | 'shortlist';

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
