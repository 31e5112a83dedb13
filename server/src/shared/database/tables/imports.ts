import type { Generated } from 'kysely';
import type { ImportOptions, ImportSummary, Outcome, SourceChoices } from '#shared/imports/import';
import type { ImportField } from '#shared/imports/import-fields';
import type { SourceKind } from '#shared/imports/import-source';
import type { Text } from '#shared/language/language';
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
  fingerprint?: string;
  facts?: Partial<ListingFacts>;
  inferred?: FactName[];
  /** The addresses or hashes that its pictures came from, and what they became. */
  photoKeys?: string[];
  photoIds?: string[];
  hasFailedPhotos?: boolean;
  /** The member whom it named as the agent. */
  agentId?: string;
}

/** A header row. A column has a `field` only if the owner corrected it, and `null` leaves it out. */
export type RememberedTable = { header: string; field?: ImportField | null }[];

export interface ImportsTables {
  importSources: {
    id: Generated<string>;
    ownerId: string;
    companyId: string | null;
    kind: SourceKind;
    name: string;
    tables: Json<RememberedTable[]>;
    defaults: Json<Omit<SourceChoices, 'columns'>>;
    usedAt: Time;
  };
  importRuns: {
    /** Its import's. */
    id: string;
    sourceId: string;
    fileName: string;
    startedAt: Time;
    finishedAt: Time<null>;
    counts: Json<Record<Outcome, number>>;
    attentionCount: number;
    problem: Json<Text> | null;
  };
  /** Only each owner's latest upload, and each feed's latest reading. */
  imports: {
    id: string;
    ownerId: string;
    feedId: string | null;
    /** A new source is made only when its first import starts. */
    sourceId: string | null;
    /** Changes with each preview, so that one overtaken by another stops writing its rows. */
    planId: string;
    state: 'planning' | 'preview' | 'running' | 'done' | 'stopped';
    step: Generated<'write' | 'submit'>;
    stepTotal: Generated<number>;
    /** A feed's reply is not kept. */
    fileId: string | null;
    fileName: string;
    options: Json<ImportOptions>;
    archive: Json<ArchivedPhoto[]>;
    summary: Json<ImportSummary> | null;
    /** A fault of ours that its next row is waiting out. */
    delay: Json<Text> | null;
    /** A photo failed or a row was refused, so the same file may do better another time. */
    hasFailures: Generated<boolean>;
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
    attention: 'problem' | 'question' | null;
    review: 'ready' | 'sent' | 'price' | null;
    /** JSON, as text, since it is only ever read whole. */
    plan: string;
  };
  listingSources: {
    listingId: string;
    sourceId: string | null;
    externalId: string | null;
    source: Json<ListingSource>;
    /** Its feed no longer has the offer. */
    isGone: Generated<boolean>;
    /** The revision at which its feed archived it. Only that one comes back with the offer. */
    withdrawnRevision: number | null;
  };
}
