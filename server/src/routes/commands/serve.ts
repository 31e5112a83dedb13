import type { AddressInfo } from 'node:net';
import { Command } from 'commander';
import type { FastifyInstance } from 'fastify';
import { prepareDemo } from '../../services/demo/prepare-demo.ts';
import { openServices } from '../../services/services.ts';
import { claimStore } from '../../services/storage/own-store.ts';
import { eraseDemo } from '../../shared/data-folder.ts';
import { openLog } from '../../shared/log.ts';
import { requireSafeToServe, type Settings } from '../../shared/settings.ts';
import { codeOf } from '../../utils/errors.ts';
import { buildHttpServer } from '../http/serving/http-server.ts';
import { removeLeftUploads } from '../http/serving/large-upload.ts';
import { commandSettings } from './command-settings.ts';
import { stopRequested } from './shutdown.ts';
import { ALL_TASKS } from './tasks/all-tasks.ts';
import { serveTasks } from './tasks/task-server.ts';

const STREET_MAP_HINT = [
  "For Moscow's streets, houses and metro from OpenStreetMap, install osmium-tool and run in another terminal:",
  '  npm run kvadrat -- --demo city load https://download.bbbike.org/osm/bbbike/Moscow/Moscow.osm.pbf',
];

/** Gives the port, which the system picks when the setting is 0. */
async function listen(server: FastifyInstance, host: string, port: number, setting: string): Promise<number> {
  await server.listen({ host, port }).catch((cause: unknown) => {
    if (codeOf(cause) !== 'EADDRINUSE') throw cause;
    throw new Error(`port ${port} is in use. Set another ${setting}`, { cause });
  });
  return (server.server.address() as AddressInfo).port;
}

async function serve(settings: Settings, acceptStore = false): Promise<void> {
  const log = openLog(settings.LOG_LEVEL ?? (settings.isDemo ? 'error' : 'info'));
  // Each part is stopped in the reverse order, also when a later one fails to start.
  await using running = new AsyncDisposableStack();
  const services = running.adopt(await openServices(settings, { log }), (each) => each.close());
  await claimStore(services, acceptStore);
  await removeLeftUploads();
  const demoLines = settings.isDemo ? [...(await prepareDemo(services)), '', ...STREET_MAP_HINT] : [];
  await services.startJobs();
  if (!settings.DATABASE_URL) running.defer(await serveTasks(services, ALL_TASKS));

  const app = running.use(await buildHttpServer(services));
  if (settings.METRICS_PORT) {
    const { buildMetricsServer } = await import('../http/serving/metrics.ts');
    const metrics = running.use(buildMetricsServer(app, services));
    await listen(metrics, settings.METRICS_HOST, settings.METRICS_PORT, 'METRICS_PORT');
  }
  const stopping = stopRequested(log);
  const port = await listen(app, settings.HOST, settings.PORT, 'PORT');
  settings.PUBLIC_URL = settings.PUBLIC_URL.replace(/:0$/, `:${port}`);
  console.log([`Kvadrat is at ${settings.PUBLIC_URL}`, ...demoLines].join('\n'));
  await stopping;
}

export const serveCommand = new Command('serve')
  .description('serve the app and the API')
  .option('--reset', 'with --demo, rebuild the samples')
  .option('--accept-store', 'use this file store from now on, though it lacks the files')
  .action(async ({ reset, acceptStore }: { reset?: boolean; acceptStore?: boolean }) => {
    const settings = commandSettings();
    requireSafeToServe(settings);
    if (reset) eraseDemo(settings);
    // A log on a full disk, or a closed pipe, must not take the server down.
    for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
    await serve(settings, acceptStore);
  });
