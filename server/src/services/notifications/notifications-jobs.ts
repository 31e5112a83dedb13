import { DAY, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { inTransaction } from '../../shared/work.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { endGathering, endGatheringJob } from './gathering.ts';
import { bulkMailJob, mailJob, mailNotification } from './notification-mail.ts';

const NOTIFICATION_LIFE = 365 * DAY;

export function notificationsJobs(core: Core & WithMailer): Worker[] {
  return [
    worker(mailJob, ({ id }) => mailNotification(core, id)),
    worker(bulkMailJob, ({ id }) => mailNotification(core, id)),
    worker(endGatheringJob, (gathering) => inTransaction(core, (work) => endGathering(work, gathering))),
    scheduled('forget-old-notifications', '45 1 * * *', async () => {
      await core.db
        .deleteFrom('notifications')
        .where('createdAt', '<', shifted(core.clock.now(), -NOTIFICATION_LIFE))
        .execute();
    }),
  ];
}
