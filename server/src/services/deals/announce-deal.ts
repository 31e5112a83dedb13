import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import { userRole } from '../accounts/curators.ts';
import { announce, type Audience } from '../live/announce.ts';

/** Tells open screens that a deal changed. Curators who seek the same premises are left out, as rivals. */
export async function announceDeal({ tx, settings }: Work, deal: DealRow, audience: Audience): Promise<void> {
  const { id: dealId, listingId, seekerId } = deal;
  const rivals = await tx
    .selectFrom('deals')
    .innerJoin('users', 'users.id', 'seekerId')
    .select('users.id')
    .where((row) => row.and({ listingId, isOpen: true }))
    .where('seekerId', '<>', seekerId)
    .where(userRole(settings), '=', 'curator')
    .execute();
  await announce(tx, { ...audience, exceptIds: rivals.map(({ id }) => id) }, { topic: 'deal', dealId, listingId });
}
