import type { Generated } from 'kysely';
import type { AccountMeasure } from '#shared/desk/account';
import type { Time } from '../columns.ts';

export interface DeskTables {
  /** Who last took a submission. It counts only for that revision, and only until its time. */
  reviewClaims: { listingId: string; revision: number; curatorId: string; until: Time };
  accountMeasures: {
    seq: Generated<number>;
    userId: string;
    action: AccountMeasure['action'];
    reason: string | null;
    curatorId: string;
    at: Time;
  };
}
