import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { isSharedLease, recipientsInLease } from '../access/lease-access.ts';
import { privatelyOwnedBy } from '../access/ownership.ts';
import { lockLease, saveLease } from './lease-rows.ts';

/** What a company holds has left this person's name by now. */
export function leasesInNameOf(db: Database, userId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('leases')
    .select('id')
    .where(sql<boolean>`(tenant_id = ${userId} or ${privatelyOwnedBy({ id: userId })})`)
    .execute();
}

/** A closed account's own lease goes. A shared one becomes the other side's own record. */
export async function leaveLease(work: Work, id: string, userId: string): Promise<void> {
  const lease = await lockLease(work, id);
  // Two erasures can run at once, and the second must not take the lease from the side that is left.
  if (!lease || !recipientsInLease(lease).includes(userId)) return;
  if (!isSharedLease(lease)) {
    await work.tx.deleteFrom('leases').where('id', '=', id).execute();
    return;
  }
  const side = lease.tenantId === userId ? { tenantId: null } : { ownerId: null };
  await saveLease(work, id, { ...side, proposal: null, revision: lease.revision + 1 });
}
