import type { Generated, GeneratedAlways, Selectable, Updateable } from 'kysely';
import type { AppointmentState } from '#shared/deals/appointment';
import type { DealDocument } from '#shared/deals/checklist';
import type { CancelCause, Deal } from '#shared/deals/deal';
import type { DealEvent, DealMessage } from '#shared/deals/deal-message';
import type { DealStage, Party } from '#shared/deals/deal-workflow';
import type { Offer, Terms } from '#shared/deals/offer';
import type { Move } from '#shared/deals/whose-move';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { Json, OptionalJson, Time } from '../columns.ts';

interface DealsTable {
  id: Generated<string>;
  listingId: string;
  seekerId: string;
  ownerId: string;
  companyId: string | null;
  curatorId: string | null;
  kind: Deal['kind'];
  stage: DealStage;
  isOpen: GeneratedAlways<boolean>;
  /** From the first confirmed signing time until the deal is signed or cancelled. */
  isReserved: Generated<boolean>;
  /** Another deal has signed for a part since this one began, so the whole that it saw is gone. */
  hasLostPart: Generated<boolean>;
  /** Its lease keeps the thread open to the sides after completion. */
  hasLiveLease: Generated<boolean>;
  isSample: boolean;
  /** As it was advertised. */
  listing: Json<CompleteFacts>;
  terms: Json<Terms>;
  termsChangedAt: Time<null>;
  acceptedAt: Time<null>;
  /** When the owner first did anything in the deal, after which the request does not lapse. */
  answeredAt: Time<null>;
  remindedAt: Time<null>;
  cancelReason: string | null;
  cancelCause: CancelCause | null;
  /** Of what people wrote or attached. Less a reader's own count, it is their unread count. */
  messageCount: Generated<number>;
  /** How many system lines there have been. */
  revision: Generated<number>;
  calendarSequence: Generated<number>;
  /** This and the next three follow from the rest, and are stored so that lists and timers can use an index. */
  moves: OptionalJson<Move[]>;
  /** Empty when the deal waits only for the signing time. */
  waitingOn: Generated<Party[]>;
  /** The oldest move that holds the deal up, or else the signing time. */
  waitingSince: Time;
  /** When time alone next changes something. */
  wakeAt: Time<null>;
  createdAt: Time;
  updatedAt: Time;
}

type Logged<Fields> = Omit<Fields, 'id' | 'createdAt'> & {
  id: Generated<string>;
  seq: Generated<number>;
  createdAt: Time;
};

export interface DealsTables {
  deals: DealsTable;
  dealMessages: Logged<Omit<DealMessage, 'event' | 'authorName'>> & {
    conversationId: string | null;
    event: Json<DealEvent> | null;
    /** The deal's count once this line was added. */
    messageCount: number;
    /** The deal's revision once this line was added. */
    revision: Generated<number>;
  };
  dealReads: { dealId: string; userId: string; messageCount: number };
  appointments: Logged<Omit<AppointmentState, 'conversationId'>> & {
    conversationId: string | null;
    remindAt: Time<null>;
  };
  dealOffers: Logged<Omit<Offer, 'cost'>>;
  dealDocuments: Logged<Omit<DealDocument, 'name' | 'type' | 'bytes' | 'sha256'>> & {
    fileId: string;
    /** The file's place in its version. */
    part: Generated<number>;
  };
  dealBlocks: { userId: string; blockedId: string };
}

export type DealRow = Selectable<DealsTable>;
export type AppointmentRow = Selectable<DealsTables['appointments']>;
export type DealUpdate = Updateable<DealsTable>;
