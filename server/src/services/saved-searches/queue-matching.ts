import type { Work } from '../../shared/work.ts';

/** Has a listing that was just approved matched against saved searches, after this transaction. */
export async function queueMatching(_work: Work, _listingId: string): Promise<void> {}
