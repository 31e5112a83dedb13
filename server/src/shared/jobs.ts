import { isDeepStrictEqual } from 'node:util';
import { fromKysely, PgBoss, type ConstructorOptions, type JobInsert, type Queue, type SendOptions } from 'pg-boss';
import pMap from 'p-map';
import type { Logger } from 'pino';
import type { Database } from './database/database.ts';

/** A kind of background work. It may run more than once, so it must be safe to repeat. */
export interface Job<Data extends object = object> {
  name: string;
  queue?: Omit<Queue, 'name'>;
  /** For work that mostly waits: a process takes this many batches at once, and runs each batch's jobs together. */
  lanes?: number;
  /** Only carries the type. */
  data?: Data;
}

export interface Worker {
  job: Job;
  cron?: string;
  run(data: object): Promise<void>;
}

export function worker<Data extends object>(job: Job<Data>, run: (data: Data) => Promise<void>): Worker {
  return { job, run };
}

/** Work that one of the processes does on a timetable, in UTC. */
export function scheduled(name: string, cron: string, run: () => Promise<void>): Worker {
  return { job: { name, queue: { policy: 'stately', retryLimit: 2 } }, cron, run };
}

const RETRIES = { retryLimit: 20, retryDelay: 2, retryBackoff: true, retryDelayMax: 3600 };
/** A job whose process has given no sign for 20 seconds is found within 15 more, and tried again. */
const QUEUE_DEFAULTS = { ...RETRIES, notify: true, heartbeatSeconds: 20 };
const SUPERVISION = { superviseIntervalSeconds: 15, monitorIntervalSeconds: 10 };
const POLLING = { notifyPollingIntervalSeconds: 5, pollingIntervalSeconds: 2, heartbeatRefreshSeconds: 5 };
const BATCHES = { batchSize: 10, burstWhenBatchFull: true, perJobResults: true } as const;

export class Jobs {
  readonly boss: PgBoss;
  readonly #log: Logger;

  constructor(options: ConstructorOptions, log: Logger) {
    this.#log = log;
    this.boss = new PgBoss({ ...options, ...SUPERVISION, useListenNotify: true });
    this.boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  }

  async open(workers: readonly Worker[]): Promise<void> {
    await this.boss.start();
    const stored = new Map((await this.boss.getQueues()).map((queue) => [queue.name, queue]));
    for (const { job } of workers) {
      const { policy, ...options } = { ...QUEUE_DEFAULTS, ...job.queue };
      const queue = stored.get(job.name);
      if (!queue) await this.boss.createQueue(job.name, { ...options, policy });
      else if (!isDeepStrictEqual({ ...queue, ...options }, { ...queue }))
        await this.boss.updateQueue(job.name, options);
    }
  }

  /** Enqueues in the caller's transaction, so the job exists exactly when its cause does. */
  async send<Data extends object>(tx: Database, job: Job<Data>, data: Data, options: SendOptions = {}): Promise<void> {
    await this.boss.send(job.name, data, { ...options, db: fromKysely(tx) });
  }

  /** As `send`, in one statement however many there are. */
  async sendMany<Data extends object>(
    tx: Database,
    job: Job<Data>,
    jobs: (JobInsert<Data> & { data: Data })[],
  ): Promise<void> {
    if (jobs.length > 0) await this.boss.insert(job.name, jobs, { db: fromKysely(tx) });
  }

  async work(workers: readonly Worker[]): Promise<void> {
    for (const each of workers) {
      const { name, lanes } = each.job;
      if (each.cron) await this.boss.schedule(name, each.cron);
      const options = { ...POLLING, ...BATCHES, localConcurrency: lanes ?? 1 };
      await this.boss.work<object, unknown, typeof options>(name, options, (batch) =>
        pMap(batch, async ({ id, data }) => ({ id, status: await this.#attempt(each, data) }), {
          concurrency: lanes ? BATCHES.batchSize : 1,
        }),
      );
    }
  }

  async #attempt(each: Worker, data: object): Promise<'completed' | 'failed'> {
    try {
      await each.run(data);
      return 'completed';
    } catch (err) {
      this.#log.error({ err, job: each.job.name }, 'job failed');
      return 'failed';
    }
  }

  /** Hears `NOTIFY` from every process. `onConnect` also runs after a reconnect, when some may have been missed. */
  async listen(
    channel: string,
    onNotify: (payload: string) => void,
    onConnect: () => void,
  ): Promise<() => Promise<void>> {
    const subscription = await this.boss.getDb().listen?.(channel, onNotify, onConnect);
    return async () => subscription?.close();
  }

  close(): Promise<void> {
    return this.boss.stop({ graceful: true, timeout: 10_000 });
  }
}
