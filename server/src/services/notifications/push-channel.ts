import { isVital } from '#shared/notifications/notification-kinds';
import { SECOND } from '#shared/time/durations';
import type { Job } from '../../shared/jobs.ts';
import { PushFailure, type Push } from '../push/gateway.ts';
import { SWEPT, type Channel, type ChannelNeeds, type DueNotification } from './channel.ts';
import { findDue } from './due.ts';
import { isQuiet, preferencesOf } from './preferences.ts';
import { pushOf } from './push-wording.ts';

const FIRST_RETRY_SECONDS = 15;

export interface LatePush {
  userId: string;
  signInId: string;
  /** A notification as it then read, or a summary. */
  about: { id: string; seq: number } | { summary: Push };
}

/** For one device, so that the others are not pushed twice. It is tried for about six hours. */
export const latePushJob: Job<LatePush> = { name: 'late-push', queue: { retryLimit: 10, retryDelay: 60 }, lanes: 1 };

/** Nothing during quiet hours, which it then waits out. */
async function pushOrHold({ db, clock }: ChannelNeeds, due: DueNotification): Promise<Push | undefined> {
  const preferences = await preferencesOf(db, due.userId);
  if (isVital(due.kind) || !isQuiet(preferences, clock.now())) return pushOf(due, preferences);
  await db
    .insertInto('heldPushes')
    .values({ notificationId: due.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return undefined;
}

async function send(needs: ChannelNeeds, due: DueNotification): Promise<void> {
  const { db, jobs, log, pusher } = needs;
  const { id, seq, userId } = due;
  const devices = await pusher.devicesOf(userId);
  const push = devices.length > 0 && (await pushOrHold(needs, due));
  if (!push) return;

  const sendings = devices.map(async (device) => {
    try {
      await pusher.send(device, push);
    } catch (err) {
      log.warn({ err, gateway: device.gateway }, 'a push will be tried again');
      const startAfter = Math.max(FIRST_RETRY_SECONDS, err instanceof PushFailure ? err.waitSeconds : 0);
      await jobs.send(db, latePushJob, { userId, signInId: device.signInId, about: { id, seq } }, { startAfter });
    }
  });
  await Promise.all(sendings);
}

async function stillWanted(needs: ChannelNeeds, { userId, about }: LatePush): Promise<Push | undefined> {
  if ('summary' in about)
    return isQuiet(await preferencesOf(needs.db, userId), needs.clock.now()) ? undefined : about.summary;
  const due = await findDue(needs, 'push', about.id);
  return due?.seq === about.seq ? pushOrHold(needs, due) : undefined;
}

export async function pushLate(needs: ChannelNeeds, late: LatePush): Promise<void> {
  const device = (await needs.pusher.devicesOf(late.userId)).find(({ signInId }) => signInId === late.signInId);
  const push = device && (await stillWanted(needs, late));
  if (push) await needs.pusher.send(device, push);
}

export const pushChannel: Channel = {
  name: 'push',
  queues: { personal: { name: 'notification-push', lanes: 4 }, bulk: { name: 'bulk-push', lanes: 1 } },
  heldBack: SWEPT,
  grace: SECOND,
  send,
};
