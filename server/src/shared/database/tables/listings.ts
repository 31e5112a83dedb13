import type { Generated, Selectable } from 'kysely';
import type { NearStation } from '#shared/city/whereabouts';
import type { Checks } from '#shared/listings/checks';
import type { FieldRemarks, Listing } from '#shared/listings/listing';
import type { CompleteFacts, ListingFacts } from '#shared/listings/listing-facts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import type { DerivedPrices } from '#shared/listings/prices';
import type { Json, OptionalJson, Time } from '../columns.ts';

interface ListingsTable extends ListingFacts, DerivedPrices {
  id: Generated<string>;
  ownerId: string;
  companyId: string | null;
  status: ListingStatus;
  /** Rises with each change of the facts and each submission. */
  revision: Generated<number>;
  priceHistory: OptionalJson<Listing['priceHistory']>;
  checks: OptionalJson<Checks>;
  /** These three are worked out from the point, and are not facts. */
  region: string | null;
  district: string | null;
  stations: OptionalJson<NearStation[]>;
  /** A copy, so that cards and search need no join. */
  buildingName: string | null;
  curatorRemark: string | null;
  fieldRemarks: OptionalJson<FieldRemarks>;
  viewCount: Generated<number>;
  favouriteCount: Generated<number>;
  popularity: Generated<number>;
  isSample: Generated<boolean>;
  createdAt: Time;
  submittedAt: Time<null>;
  publishedAt: Time<null>;
  confirmedAt: Time<null>;
  updatedAt: Time;
}

export type ListingRow = Selectable<ListingsTable>;

export interface ListingsTables {
  listings: ListingsTable;
  /** The facts as they were at each submission. */
  listingRevisions: {
    listingId: string;
    revision: number;
    facts: Json<CompleteFacts>;
    submittedAt: Time;
    decision: 'approved' | 'returned' | 'rejected' | null;
    fieldRemarks: OptionalJson<FieldRemarks>;
    decidedBy: string | null;
    decidedAt: Time<null>;
    /** How often ticks were saved while this revision was published, and who saved them last. */
    recheckCount: Generated<number>;
    recheckedBy: string | null;
  };
  statusEvents: {
    id: Generated<string>;
    seq: Generated<number>;
    entity: 'listing' | 'deal';
    entityId: string;
    from: string | null;
    to: string;
    byUserId: string | null;
    isByOwner: Generated<boolean>;
    note: string | null;
    at: Time;
  };
  favourites: { userId: string; listingId: string; isCounted: Generated<boolean>; createdAt: Time };
  /** Only the last 30 days, one row per viewer and Moscow day. */
  listingViews: { listingId: string; day: string; viewerHash: string; viewedAt: Time };
  popularityDue: { seq: Generated<number>; listingId: string };
}
