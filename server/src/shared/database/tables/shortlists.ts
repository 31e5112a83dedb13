import type { Generated } from 'kysely';
import type { DealKind } from '#shared/listings/listing-facts';
import type { ItemStatus, Vote } from '#shared/shortlists/shortlist';
import type { Time } from '../columns.ts';

interface OfItem {
  shortlistId: string;
  listingId: string;
}

export interface ShortlistsTables {
  shortlists: { id: Generated<string>; name: string; createdAt: Time };
  /** The member with the lowest `seq` is the author, so a list passes on by itself when its author goes. */
  shortlistMembers: { shortlistId: string; userId: string; seq: Generated<number> };
  shortlistInvitations: {
    id: Generated<string>;
    shortlistId: string;
    invitedBy: string;
    identifier: string;
    expiresAt: Time;
  };
  /** A link ends when the member who made it goes. */
  shortlistLinks: { shortlistId: string; userId: string; key: string; includeNotes: boolean };
  shortlistItems: OfItem & {
    seq: Generated<number>;
    status: ItemStatus;
    addedPrice: number;
    addedDealKind: DealKind;
    addedAt: Time;
  };
  /** They stay when their writer leaves the list, and go with the writer's account. */
  shortlistNotes: OfItem & {
    id: Generated<string>;
    userId: string;
    seq: Generated<number>;
    isMain: boolean;
    text: string;
    photoIds: Generated<string[]>;
    createdAt: Time;
  };
  shortlistVotes: OfItem & { userId: string; vote: Vote };
}
