import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { extname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { SECOND } from '#shared/time/durations';
import { lendLanesTo } from '../../../utils/lanes.ts';
import { stopRequested } from '../shutdown.ts';
import { killWhenHung } from './heartbeat.ts';
import { openMetricsPort } from './listen.ts';
import type { Serving } from './open-for-serving.ts';

export interface Assignment {
  duty: 'requests' | 'jobs';
  acceptStore: boolean;
}

export interface StartReport {
  publicUrl?: string;
  failure?: string;
}

const PROGRAM = join(import.meta.dirname, `cluster-worker${extname(import.meta.filename)}`);
/** A worker that cannot start, as while PostgreSQL is down, must not take a core with trying. */
const PAUSE = 2 * SECOND;
/** Two photos and two writes to the disk fill libuv’s usual four, and file reads and compression would wait for them. */
const POOL_THREADS = 8;

/** Keeps one worker for each assignment until it is disposed of. */
class Crew implements AsyncDisposable {
  readonly #log: Logger;
  readonly #workers = new Set<Worker>();
  #isStopping = false;

  constructor(log: Logger) {
    this.#log = log;
    // A worker that is stuck in a loop notices neither the request to stop nor the end of this process.
    process.once('exit', () => this.#signalAll('SIGKILL'));
  }

  /** Gives the public address once the worker is ready. From then on, it is replaced whenever it ends or hangs. */
  start(assignment: Assignment, environment: NodeJS.ProcessEnv = {}): Promise<string> {
    if (this.#isStopping) return Promise.reject(new Error('the server is stopping'));
    cluster.setupPrimary({ exec: PROGRAM, args: [JSON.stringify(assignment)] });
    const worker = cluster.fork({ UV_THREADPOOL_SIZE: process.env.UV_THREADPOOL_SIZE ?? POOL_THREADS, ...environment });
    lendLanesTo(worker);
    killWhenHung(worker.process, () => this.#log.error({ duty: assignment.duty }, 'a worker stopped answering'));
    this.#workers.add(worker.once('exit', () => this.#workers.delete(worker)));
    return new Promise((resolve, reject) => {
      worker.on('error', (error) => {
        // A process that the system refused to make never exits.
        if (worker.process.pid === undefined) this.#workers.delete(worker);
        reject(error);
      });
      worker.once('exit', () => reject(new Error('a worker ended as it started')));
      worker.on('message', ({ publicUrl, failure }: StartReport) => {
        if (failure) reject(new Error(failure));
        if (!publicUrl) return;
        worker.on('message', (report: StartReport) => {
          if (report.failure) this.#log.error({ err: new Error(report.failure) }, 'a worker did not stop cleanly');
        });
        worker.once('exit', (code, signal) => {
          if (!this.#isStopping) this.#log.error({ duty: assignment.duty, code, signal }, 'a worker ended');
          void this.#replace({ ...assignment, acceptStore: false }, environment);
        });
        resolve(publicUrl);
      });
    });
  }

  async [Symbol.asyncDispose](): Promise<void> {
    this.#isStopping = true;
    const ends = [...this.#workers].map((worker) => once(worker.process, 'exit'));
    this.#signalAll('SIGTERM');
    await Promise.all(ends);
  }

  #signalAll(signal: NodeJS.Signals): void {
    for (const worker of this.#workers) worker.process.kill(signal);
  }

  async #replace(assignment: Assignment, environment: NodeJS.ProcessEnv): Promise<void> {
    try {
      await this.start(assignment, environment);
    } catch (err) {
      if (this.#isStopping) return;
      this.#log.error({ err }, 'a worker did not start');
      await sleep(PAUSE);
      void this.#replace(assignment, environment);
    }
  }
}

/** Answers requests in several workers, and does jobs in one more, so that no request waits for a job. */
export async function serveInCluster({ settings, log, acceptStore }: Serving, count: number): Promise<void> {
  await using running = new AsyncDisposableStack();
  const crew = running.use(new Crew(log));
  async function startAll(): Promise<void> {
    const answering = Array.from({ length: count }, () => crew.start({ duty: 'requests', acceptStore }));
    const [PUBLIC_URL] = await Promise.all(answering);
    await crew.start({ duty: 'jobs', acceptStore: false }, { PUBLIC_URL });
    if (settings.METRICS_PORT) {
      const { buildMetricsServer, clusterMetrics } = await import('../../http/serving/metrics.ts');
      await openMetricsPort(running.use(buildMetricsServer(clusterMetrics)), settings);
    }
    log.info({ workers: count }, 'serving');
    console.log(`Kvadrat is at ${PUBLIC_URL ?? ''}`);
  }
  const stopping = stopRequested(log);
  await Promise.race([startAll(), stopping]);
  await stopping;
}
