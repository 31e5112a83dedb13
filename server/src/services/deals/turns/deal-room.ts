import type { Participant, Room } from '../../threads/thread.ts';
import { tell } from './deal-notices.ts';
import type { Turn } from './turn.ts';

/** A turn, for the steps that deals share with conversations. */
export function roomOf<By extends Participant | null>(turn: Turn<By>): Room<By> {
  const { work, by, deal } = turn;
  return {
    work,
    by,
    key: { dealId: deal.id },
    listingId: deal.listingId,
    listing: deal.listing,
    record: (event) => turn.record(event),
    tell: (kind, details) => tell(turn, kind, details),
  };
}
