import type { Generated, Insertable, Selectable, Updateable } from 'kysely';
import type { Lease } from '#shared/leases/lease';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Json, OptionalJson, Time } from '../columns.ts';

interface LeasesTable {
  id: Generated<string>;
  origin: Lease['origin'];
  dealId: string | null;
  /** Set for a rent, whose lease goes wherever its listing is assigned. A bought listing stays the seller's. */
  listingId: string | null;
  /** The listing by which the premises are offered again. */
  offerListingId: string | null;
  /** A side with no account here is null, and `otherSideName` names it. */
  ownerId: string | null;
  companyId: string | null;
  tenantId: string | null;
  otherSideName: Generated<string>;
  premises: Json<ListingFacts>;
  terms: Json<Lease['terms']>;
  earlierTerms: OptionalJson<Lease['earlierTerms']>;
  assumed: Generated<Lease['assumed']>;
  proposal: Json<NonNullable<Lease['proposal']>> | null;
  earlyEnd: Json<NonNullable<Lease['earlyEnd']>> | null;
  revision: Generated<number>;
  /** The milestones that the sides have been told of, such as `end 2029-02-28`. */
  reminded: Generated<string[]>;
  /** When time alone next changes something. */
  wakeOn: string | null;
  /** For a deal's lease, when it was signed. */
  createdAt: Time;
}

export interface LeasesTables {
  leases: LeasesTable;
}

export type LeaseRow = Selectable<LeasesTable>;
export type NewLeaseRow = Insertable<LeasesTable>;
export type LeaseUpdate = Updateable<LeasesTable>;
