import { rmSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { countEn } from '#shared/language/plural';
import { downloadExtract } from '../../services/city/extract/download.ts';
import { requireOsmium } from '../../services/city/extract/osmium.ts';
import { packCity, type CityProgress } from '../../services/city/extract/pack-city.ts';
import { claimDataFolder } from '../../shared/data-folder.ts';
import type { CitySummary } from '../../shared/database/tables/city.ts';
import { removeLeftFolders, workFolder } from '../../utils/work-folder.ts';
import { listCitiesTask, removeCityTask, storeCityTask } from './city-tasks.ts';
import { commandSettings, requireDatabase } from './command-settings.ts';
import { runTask } from './tasks/run-task.ts';

const SCRATCH_PREFIX = 'city-';

const isUrl = (source: string): boolean => /^https?:\/\//i.test(source) && URL.canParse(source);

/** «Moscow.osm.pbf» and «moscow-latest.osm.pbf» are versions of one city, as are two files that differ in a date. */
function nameOf(source: string): string {
  const [stem = ''] = basename(isUrl(source) ? new URL(source).pathname : source).split(/\.(?:osm|pbf|xml)/i);
  return stem.replace(/[-_](latest|\d{6,8}|\d{4}-\d\d-\d\d)$/i, '');
}

function parseName(typed: string): string {
  if (!/^[\p{L}\d][\p{L}\d ._-]{0,59}$/u.test(typed)) {
    throw new Error(`"${typed}" cannot name a city. Use up to 60 letters, digits and dashes, as in --name kazan`);
  }
  return typed.toLowerCase();
}

function describe({ houses, stations, dataDate }: CitySummary): string {
  const counts = `${countEn(houses, 'house')}, ${countEn(stations, 'station')}`;
  return dataDate ? `${counts}, data of ${dataDate}` : counts;
}

/** A bar on a terminal, and a line for each step in a log. */
function progressOnStderr(): Disposable & { report: (progress: CityProgress) => void } {
  const bar = new SingleBar({ format: '{step} {count}', clearOnComplete: true }, Presets.shades_classic);
  let lastStep = '';
  bar.start(1, 0, { step: '', count: '' });
  return {
    report({ step, done, total }) {
      if (step !== lastStep && !process.stderr.isTTY) console.error(`${step}…`);
      lastStep = step;
      bar.update({ step, count: [done, total].filter(Boolean).join(' of ') });
    },
    [Symbol.dispose]: () => bar.stop(),
  };
}

/** In the data folder, since a server may not see this process's `/tmp`, which is often in memory as well. */
async function scratchFolder(): ReturnType<typeof workFolder> {
  const settings = commandSettings();
  claimDataFolder(settings);
  await removeLeftFolders(settings.DATA_DIR, SCRATCH_PREFIX);
  const folder = await workFolder(settings.DATA_DIR, SCRATCH_PREFIX);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      rmSync(folder.path, { recursive: true, force: true });
      process.exit(130);
    });
  }
  return folder;
}

async function load(source: string, name: string): Promise<string> {
  if (!isUrl(source) && !statSync(source, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`there is no file ${source}`);
  }
  await requireOsmium();
  await using scratch = await scratchFolder();
  using progress = progressOnStderr();
  const packing = { scratch: scratch.path, report: progress.report };
  const packed = await packCity(isUrl(source) ? await downloadExtract(source, packing) : resolve(source), packing);
  const changed = await runTask(storeCityTask, { name, ...packed }, progress.report);
  return `Loaded ${name}: ${describe(packed.summary)}. Updated ${countEn(changed, 'listing')}`;
}

export const cityCommand = new Command('city').description('load, list or remove OpenStreetMap extracts');

cityCommand
  .command('load')
  .description('add a city, or replace the one of the same name; the server may be running')
  .argument('<file-or-url>', 'an .osm.pbf or .osm extract')
  .option('--name <name>', 'by default, the name of the file without its date')
  .action(async (source: string, { name = nameOf(source) }: { name?: string }) => {
    console.log(await load(source, parseName(name)));
  });

cityCommand
  .command('list')
  .description('print the loaded cities')
  .action(async () => {
    requireDatabase(commandSettings());
    const cities = await runTask(listCitiesTask, null);
    for (const city of cities) console.log(`${city.name}: ${describe(city)}, loaded ${city.loadedAt.slice(0, 10)}`);
    if (cities.length === 0) console.error('No city is loaded. Add one with `kvadrat city load`');
  });

cityCommand
  .command('remove')
  .description('remove a city, with its map and houses')
  .argument('<name>', 'as `city list` prints it')
  .action(async (name: string) => {
    requireDatabase(commandSettings());
    const changed = await runTask(removeCityTask, name.toLowerCase());
    console.log(`Removed ${name}. Updated ${countEn(changed, 'listing')}`);
  });
