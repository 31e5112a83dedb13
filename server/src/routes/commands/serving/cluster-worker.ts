// The program of each process that `serveInCluster` starts.
import cluster from 'node:cluster';
import { openLog, outliveBrokenOutput } from '../../../shared/log.ts';
import { readSettings } from '../../../shared/settings.ts';
import { messageOf } from '../../../utils/errors.ts';
import { buildHttpServer } from '../../http/serving/http-server.ts';
import { stopRequested } from '../shutdown.ts';
import { answerPings } from './heartbeat.ts';
import { openPublicPort } from './listen.ts';
import { openForServing } from './open-for-serving.ts';
import type { Assignment, StartReport } from './serve-in-cluster.ts';

async function work({ duty, acceptStore }: Assignment): Promise<void> {
  const settings = readSettings(process.env);
  const log = openLog(settings.LOG_LEVEL ?? 'info');
  const metrics = settings.METRICS_PORT ? await import('../../http/serving/metrics.ts') : undefined;
  // A scrape waits for every worker, so one that waits for the database must already answer.
  metrics?.offerToCluster();
  await using running = new AsyncDisposableStack();
  const services = await openForServing(running, { settings, log, acceptStore });
  await (duty === 'jobs' ? services.startJobs() : services.startAnswering());

  const app = duty === 'requests' ? running.use(await buildHttpServer(services)) : undefined;
  metrics?.offerToCluster(metrics.measure(app ? { app } : { queueDb: services.db }));
  const stopping = stopRequested(log);
  if (app) await openPublicPort(app, settings);
  cluster.worker?.send({ publicUrl: settings.PUBLIC_URL } satisfies StartReport);
  await stopping;
}

outliveBrokenOutput();
answerPings();
await work(JSON.parse(process.argv[2] ?? '') as Assignment).catch((error: unknown) => {
  cluster.worker?.send({ failure: messageOf(error) } satisfies StartReport, () => process.exit(1));
});
