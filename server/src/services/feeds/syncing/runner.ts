import type { Actor } from '../../../shared/actor.ts';
import type { Core } from '../../../shared/core.ts';
import { membershipIn } from '../../access/membership.ts';
import { readUser } from '../../accounts/profile.ts';
import { adminIdsOf } from '../../companies/members.ts';
import type { FeedRecord } from '../feed-records.ts';

/** The person in whose name a feed writes. A company's feed passes to another admin when its own no longer is one. */
export async function runnerOf(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  feed: FeedRecord,
): Promise<Actor | undefined> {
  const { id, companyId } = feed;
  const owner = await readUser(db, settings, feed.ownerId);
  if (!companyId) return owner.suspendedReason === null ? owner : undefined;
  if (membershipIn(owner, companyId)?.role === 'admin') return owner;

  const [heirId] = await adminIdsOf(db, companyId);
  if (!heirId) return undefined;
  await db.updateTable('feeds').set({ ownerId: heirId }).where('id', '=', id).execute();
  return readUser(db, settings, heirId);
}
