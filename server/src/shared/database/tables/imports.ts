import type { Generated } from 'kysely';
import type { ImportOptions, ImportSummary, Outcome } from '#shared/imports/import';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import type { Json, Time } from '../columns.ts';

/** A picture from an archive. It has no `fileId` when the owner has it already, or when it is not a photo. */
export interface ArchivedPhoto {
  path: string;
  sha256: string;
  isPhoto: boolean;
  fileId?: string;
}

/** What a file last said about a listing, which tells the file's changes from the owner's own. */
export interface ListingSource {
  /** A portal's format, or an id that a spreadsheet's later versions inherit. */
  feed?: string;
  fingerprint?: string;
  facts?: Partial<ListingFacts>;
  inferred?: FactName[];
  /** The addresses or hashes that its pictures came from, and what they became. */
  photoKeys?: string[];
  photoIds?: string[];
  hasFailedPhotos?: boolean;
}

export interface ImportsTables {
  /** Only each owner's latest. */
  imports: {
    id: string;
    ownerId: string;
    /** Changes with each preview, so that one overtaken by another stops writing its rows. */
    planId: string;
    state: 'planning' | 'preview' | 'running' | 'done' | 'stopped';
    step: Generated<'write' | 'submit'>;
    stepTotal: Generated<number>;
    fileId: string;
    fileName: string;
    options: Json<ImportOptions>;
    archive: Json<ArchivedPhoto[]>;
    summary: Json<ImportSummary> | null;
    missingIds: Generated<string[]>;
    createdAt: Time;
    updatedAt: Time;
  };
  importRows: {
    importId: string;
    index: number;
    outcome: Outcome;
    /** The import's present step has yet to be done for it. */
    isPending: boolean;
    review: 'ready' | 'sent' | null;
    /** JSON, as text, since it is only ever read whole. */
    plan: string;
  };
  listingSources: { listingId: string; externalId: string | null; source: Json<ListingSource> };
}
