import type { Work } from '../../shared/work.ts';
import { cancelUnsigned } from './cancelling.ts';

/** Cancels the unsigned deals in which a deleted or suspended account is a side. The other side is not told which. */
export function cancelUserDeals(work: Work, userId: string): Promise<void> {
  return cancelUnsigned(work, { seekerId: userId, ownerId: userId }, 'account_closed');
}
