import { inTransaction } from '../../shared/work.ts';
import type { ChannelNeeds } from './channel.ts';
import { findDue } from './due.ts';
import { isQuiet } from './preferences.ts';
import { latePushJob, type LatePush } from './push-channel.ts';
import { summaryOf } from './push-wording.ts';

/** More than this many come as one push. */
const KEPT_APART = 3;

async function release(needs: ChannelNeeds, userId: string): Promise<void> {
  const devices = await needs.pusher.devicesOf(userId);
  await inTransaction(needs, async ({ tx, jobs }) => {
    const held = await tx
      .deleteFrom('heldPushes')
      .where('notificationId', 'in', tx.selectFrom('notifications').select('id').where('userId', '=', userId))
      .returning('notificationId')
      .execute();
    const due = [];
    for (const { notificationId } of held) due.push(await findDue({ ...needs, db: tx }, 'push', notificationId));
    const unread = due.filter((each) => each !== undefined).toSorted((a, b) => a.seq - b.seq);

    const [first] = unread;
    const subjects: LatePush['about'][] =
      first && unread.length > KEPT_APART
        ? [{ summary: summaryOf(unread.length, first.language) }]
        : unread.map(({ id, seq }) => ({ id, seq }));
    const pushes = devices.flatMap(({ signInId }) => subjects.map((about) => ({ data: { userId, signInId, about } })));
    await jobs.sendMany(tx, latePushJob, pushes);
  });
}

/** Goes by each reader's hours and zone as they are now, since either may have changed overnight. */
export async function endQuietHours(needs: ChannelNeeds): Promise<void> {
  const waiting = await needs.db
    .selectFrom('heldPushes')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .innerJoin('notificationPreferences', 'notificationPreferences.userId', 'notifications.userId')
    .select(['notifications.userId', 'quietHours', 'timeZone'])
    .distinct()
    .execute();
  for (const reader of waiting) if (!isQuiet(reader, needs.clock.now())) await release(needs, reader.userId);
}
