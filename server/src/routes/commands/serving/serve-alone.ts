import { prepareDemo } from '../../../services/demo/prepare-demo.ts';
import { buildHttpServer } from '../../http/serving/http-server.ts';
import { stopRequested } from '../shutdown.ts';
import { ALL_TASKS } from '../tasks/all-tasks.ts';
import { serveTasks } from '../tasks/task-server.ts';
import { openMetricsPort, openPublicPort } from './listen.ts';
import { openForServing, type Serving } from './open-for-serving.ts';

const STREET_MAP_HINT = [
  "For Moscow's streets, houses and metro from OpenStreetMap, install osmium-tool and run in another terminal:",
  '  npm run kvadrat -- --demo city load https://download.bbbike.org/osm/bbbike/Moscow/Moscow.osm.pbf',
];

/** Answers requests and does jobs in this one process. */
export async function serveAlone(serving: Serving): Promise<void> {
  const { settings, log } = serving;
  await using running = new AsyncDisposableStack();
  const services = await openForServing(running, serving);
  const demoLines = settings.isDemo ? [...(await prepareDemo(services)), '', ...STREET_MAP_HINT] : [];
  await services.startAnswering();
  await services.startJobs();
  if (!settings.DATABASE_URL) running.defer(await serveTasks(services, ALL_TASKS));

  const app = running.use(await buildHttpServer(services));
  if (settings.METRICS_PORT) {
    const { buildMetricsServer, measure } = await import('../../http/serving/metrics.ts');
    const registry = measure({ app, queueDb: services.db });
    await openMetricsPort(running.use(buildMetricsServer(() => registry.metrics())), settings);
  }
  const stopping = stopRequested(log);
  await openPublicPort(app, settings);
  console.log([`Kvadrat is at ${settings.PUBLIC_URL}`, ...demoLines].join('\n'));
  await stopping;
}
