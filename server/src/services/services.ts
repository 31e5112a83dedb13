import type { Logger } from 'pino';
import { systemClock, type Clock } from '../shared/clock.ts';
import type { Core } from '../shared/core.ts';
import { connect } from '../shared/database/connect.ts';
import type { Connection } from '../shared/database/connection.ts';
import { migrate } from '../shared/database/migrate.ts';
import { Jobs, type Worker } from '../shared/jobs.ts';
import { openLog } from '../shared/log.ts';
import type { Settings } from '../shared/settings.ts';
import { openCodeKey, type WithCodeKey } from './accounts/code-key.ts';
import { authenticate, isAlive } from './accounts/sign-ins.ts';
import { LiveHub } from './live/live-hub.ts';
import { openMailer } from './mail/mailer.ts';
import { EmptySearches } from './measures/empty-searches.ts';
import { Popularity } from './popularity/popularity.ts';
import { openPusher } from './push/pusher.ts';
import { Search, upgradeSearch } from './search/search.ts';
import { openTexter } from './sms/texter.ts';
import { openFileStore } from './storage/open-file-store.ts';
import { workersOf, type WorkerNeeds } from './workers.ts';

export interface Services extends WorkerNeeds, WithCodeKey {
  live: LiveHub;
  popularity: Popularity;
  emptySearches: EmptySearches;
  workers: Worker[];
  /** Loads search and keeps it fresh, for a process that will answer requests. */
  startAnswering(): Promise<void>;
  /** Starts background work. A server calls it; a one-off command only enqueues. */
  startJobs(): Promise<void>;
  close(): Promise<void>;
}

/** What a caller may replace. */
export interface Surroundings {
  clock?: Clock;
  connection?: Connection;
  log?: Logger;
  print?: (line: string) => void;
  /** Readies the schema. A restore does that itself. */
  prepare?: (db: Core['db']) => Promise<void>;
}

async function upgrade(db: Core['db']): Promise<void> {
  await migrate(db);
  await upgradeSearch(db);
}

export async function openServices(settings: Settings, surroundings: Surroundings = {}): Promise<Services> {
  const { clock = systemClock, print = console.log, prepare = upgrade } = surroundings;
  const log = surroundings.log ?? openLog(settings.LOG_LEVEL ?? 'error');
  const connection = surroundings.connection ?? (await connect(settings, log));
  await prepare(connection.db);

  const jobs = new Jobs(connection.queue, log);
  const core: Core = { db: connection.db, clock, jobs, log, settings };
  const needs = {
    ...core,
    store: await openFileStore(settings),
    mailer: openMailer(settings, print),
    texter: openTexter(settings, print),
    pusher: openPusher(core, () => isAlive(core)),
    search: new Search(core),
  };
  const workers = workersOf(needs);
  await jobs.open(workers);
  const live = new LiveHub(jobs, (token) => authenticate(core, token));
  const codeKey = openCodeKey(needs);
  const popularity = new Popularity(core);
  const emptySearches = new EmptySearches(core);

  return {
    ...needs,
    codeKey,
    live,
    popularity,
    emptySearches,
    workers,
    async startAnswering() {
      // Read ahead, so that people can still sign in while the file store is down.
      void codeKey().catch((err: unknown) => log.warn({ err }, 'the key of sign-in codes could not be read'));
      await needs.search.start();
      popularity.start();
      emptySearches.start();
      connection.failFast?.();
    },
    async startJobs() {
      await jobs.work(workers);
      connection.failFast?.();
    },
    async close() {
      await Promise.all([live.close(), popularity.close(), emptySearches.close(), needs.search.close()]);
      await jobs.close();
      needs.mailer.close();
      needs.pusher.close();
      await connection.close();
    },
  };
}
