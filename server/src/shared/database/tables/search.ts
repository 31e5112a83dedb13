import type { Generated } from 'kysely';

export interface SearchTables {
  /** One row. The version rises with each commit that changes a published listing; a new epoch starts search afresh. */
  searchClock: { epoch: Generated<string>; version: Generated<number>; stamp: Generated<string> };
  /** The clock's last readings, by which a process tells a database that has moved on from one that was put back. */
  searchHistory: { slot: number; version: number; stamp: string };
  /** Each listing's last change, and its last change of more than popularity. One row a listing, so it needs no pruning. */
  searchChanges: { listingId: string; version: number; factsVersion: number };
  /** A cache, from which a process starts without reading every listing. */
  searchShards: {
    number: number;
    format: string;
    epoch: string;
    version: number;
    headLength: number;
    dataLength: number;
  };
  searchShardSlices: { number: number; part: 'head' | 'data'; start: number; bytes: Uint8Array };
}
