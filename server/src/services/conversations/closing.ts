import { sql, type RawBuilder } from 'kysely';
import type { Work } from '../../shared/work.ts';
import { dealsInNameOf } from '../access/deal-access.ts';
import { LIVE_STATUSES } from '../viewings/proposals.ts';
import { withdrawViewing } from '../viewings/viewing-steps.ts';
import { serviceRoom } from './conversation-room.ts';

/** Calls off the viewings ahead in these conversations, whose listing or account has gone, or whose side is blocked. */
export async function callOffViewings(work: Work, which: RawBuilder<boolean>): Promise<void> {
  const ahead = work.tx
    .selectFrom('appointments')
    .select('id')
    .where(sql<boolean>`conversation_id = conversations.id and starts_at > ${work.now}`)
    .where('status', 'in', LIVE_STATUSES);
  const conversations = await work.tx
    .selectFrom('conversations')
    .select('id')
    .where(which)
    .where((row) => row.exists(ahead))
    .orderBy('listingId')
    .execute();
  for (const { id } of conversations) {
    const room = await serviceRoom(work, id);
    if (!room) continue;
    const off = await withdrawViewing(room);
    if (off) await room.record({ type: 'viewing_declined', startsAt: off.startsAt, place: off.place });
    await room.finish();
  }
}

/** A block closes every conversation between two people. */
export function callOffViewingsBetween(work: Work, oneId: string, otherId: string): Promise<void> {
  return callOffViewings(work, sql`(${dealsInNameOf(oneId)} and ${dealsInNameOf(otherId)})`);
}
