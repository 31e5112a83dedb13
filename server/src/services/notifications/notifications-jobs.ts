import { DAY, shifted } from '#shared/time/durations';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { inTransaction } from '../../shared/work.ts';
import type { ChannelNeeds } from './channel.ts';
import { CHANNELS, deliver } from './delivery.ts';
import { endGathering, endGatheringJob } from './gathering.ts';
import { latePushJob, pushLate } from './push-channel.ts';
import { endQuietHours } from './quiet-hours.ts';

const NOTIFICATION_LIFE = 365 * DAY;

export function notificationsJobs(core: ChannelNeeds): Worker[] {
  return [
    ...CHANNELS.flatMap((channel) =>
      Object.values(channel.queues).map((job) => worker(job, ({ id }) => deliver(core, channel, id))),
    ),
    worker(latePushJob, (late) => pushLate(core, late)),
    scheduled('end-quiet-hours', '* * * * *', () => endQuietHours(core)),
    worker(endGatheringJob, (gathering) => inTransaction(core, (work) => endGathering(work, gathering))),
    scheduled('forget-old-notifications', '45 1 * * *', async () => {
      await core.db
        .deleteFrom('notifications')
        .where('createdAt', '<', shifted(core.clock.now(), -NOTIFICATION_LIFE))
        .execute();
    }),
  ];
}
