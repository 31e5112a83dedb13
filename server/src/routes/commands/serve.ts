import { Command } from 'commander';
import { eraseDemo } from '../../shared/data-folder.ts';
import { openLog, outliveBrokenOutput } from '../../shared/log.ts';
import { requireSafeToServe } from '../../shared/settings.ts';
import { commandSettings } from './command-settings.ts';
import { serveInCluster } from './serving/serve-in-cluster.ts';
import { countWorkers } from './serving/worker-count.ts';

export const serveCommand = new Command('serve')
  .description('serve the app and the API')
  .option('--reset', 'with --demo, rebuild the samples')
  .option('--accept-store', 'use this file store from now on, though it lacks the files')
  .action(async ({ reset, acceptStore = false }: { reset?: boolean; acceptStore?: boolean }) => {
    const settings = commandSettings();
    requireSafeToServe(settings);
    if (reset) eraseDemo(settings);
    outliveBrokenOutput();
    const log = openLog(settings.LOG_LEVEL ?? (settings.isDemo ? 'error' : 'info'));
    const workers = await countWorkers(settings, log);
    if (workers > 1) return serveInCluster({ settings, log, acceptStore }, workers);
    // A cluster's primary never loads the server itself.
    const { serveAlone } = await import('./serving/serve-alone.ts');
    await serveAlone({ settings, log, acceptStore });
  });
