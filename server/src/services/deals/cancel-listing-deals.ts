import type { Work } from '../../shared/work.ts';
import { cancelUnsigned } from './cancelling.ts';

/** Cancels the unsigned deals of a locked listing that is being archived. */
export function cancelListingDeals(work: Work, listingId: string, byUserId: string | null): Promise<void> {
  return cancelUnsigned(work, { listingId }, 'listing_archived', byUserId);
}
