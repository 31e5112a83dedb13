import { SECOND } from '#shared/time/durations';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { askedSyncJob, timedSyncJob } from './run-records.ts';
import { advanceFeed, type FeedNeeds } from './syncing/advance-feed.ts';
import { queueDueFeeds, resumeStalledRuns } from './timetable.ts';

const SLICE = 4 * SECOND;

export function feedsJobs(needs: FeedNeeds): Worker[] {
  return [
    ...[askedSyncJob, timedSyncJob].map((job) =>
      worker(job, async ({ feedId }) => {
        if (await advanceFeed(needs, feedId, SLICE)) await needs.jobs.send(needs.db, job, { feedId });
      }),
    ),
    scheduled('sync-due-feeds', '* * * * *', async () => {
      await resumeStalledRuns(needs);
      await queueDueFeeds(needs);
    }),
  ];
}
