import type { Generated, Selectable } from 'kysely';
import type { PriceRequest } from '#shared/price-requests/price-request';
import type { PriceTerms } from '#shared/price-requests/price-terms';
import type { Json, Time } from '../columns.ts';

interface PriceRequestsTable {
  listingId: string;
  /** A request that replaces another has a new id, so a curator never agrees to terms that they did not see. */
  id: Generated<string>;
  /** Of the listing. The request waits only while this revision is published. */
  revision: number;
  status: Exclude<PriceRequest['status'], 'lapsed'>;
  terms: Json<PriceTerms>;
  earlierTerms: Json<PriceTerms>;
  reason: string | null;
  createdAt: Time;
  decidedBy: string | null;
  decidedAt: Time<null>;
}

export type PriceRequestRow = Selectable<PriceRequestsTable>;

export interface PriceRequestsTables {
  /** Only each listing's latest. The terms that were approved stay in its revisions. */
  priceRequests: PriceRequestsTable;
}
