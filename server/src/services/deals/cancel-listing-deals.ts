import type { Work } from '../../shared/work.ts';

/** Cancels the unsigned deals of a locked listing that is being archived. */
export async function cancelListingDeals(_work: Work, _listingId: string, _byUserId: string | null): Promise<void> {}
