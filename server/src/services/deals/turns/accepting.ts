import { tell } from './deal-notices.ts';
import type { Turn } from './turn.ts';

/** An owner who accepts anything in a deal has accepted its request. */
export async function acceptRequestIfOwner(turn: Turn): Promise<void> {
  if (turn.by?.party !== 'owner' || turn.deal.acceptedAt) return;
  await turn.update({ acceptedAt: turn.work.now });
  await turn.record({ type: 'request_accepted' });
  await tell(turn, 'deal_accepted');
}
