import type { Core } from '../shared/core.ts';
import type { Worker } from '../shared/jobs.ts';
import { accountsJobs } from './accounts/accounts-jobs.ts';
import { archivingJobs } from './archiving/expiry.ts';
import { cityJobs } from './city/locate-listings.ts';
import { companiesJobs } from './companies/companies-jobs.ts';
import { viewingsJobs } from './correspondence/reminders.ts';
import { dealsJobs } from './deals/deals-jobs.ts';
import { deskJobs } from './desk/desk-jobs.ts';
import { favouritesJobs } from './favourites/favourites-jobs.ts';
import { feedsJobs } from './feeds/feeds-jobs.ts';
import { filesJobs } from './files/files-jobs.ts';
import { importsJobs } from './imports/imports-jobs.ts';
import { leasesJobs } from './leases/leases-jobs.ts';
import type { WithMailer } from './mail/mailer.ts';
import { notificationsJobs } from './notifications/notifications-jobs.ts';
import { privacyJobs } from './privacy/erasure.ts';
import type { WithPusher } from './push/pusher.ts';
import { savedSearchesJobs } from './saved-searches/saved-searches-jobs.ts';
import type { Search } from './search/search.ts';
import { shortlistsJobs } from './shortlists/shortlists-jobs.ts';
import type { WithTexter } from './sms/texter.ts';
import type { WithStore } from './storage/file-store.ts';
import { storageJobs } from './storage/storage-jobs.ts';

export interface WorkerNeeds extends Core, WithStore, WithMailer, WithPusher, WithTexter {
  search: Search;
}

const JOBS = [
  accountsJobs,
  archivingJobs,
  cityJobs,
  companiesJobs,
  dealsJobs,
  deskJobs,
  favouritesJobs,
  feedsJobs,
  filesJobs,
  importsJobs,
  leasesJobs,
  notificationsJobs,
  privacyJobs,
  savedSearchesJobs,
  shortlistsJobs,
  storageJobs,
  viewingsJobs,
];

export function workersOf(needs: WorkerNeeds): Worker[] {
  return JOBS.flatMap((jobsOf) => jobsOf(needs));
}
