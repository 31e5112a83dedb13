import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { MAX_ARCHIVE_BYTES, MAX_IMPORT_BYTES, type ImportOptions } from '#shared/imports/import';
import { DEAL_KINDS, PROPERTY_TYPES } from '#shared/listings/listing-facts';
import { RENT_UNITS } from '#shared/listings/prices';
import {
  dryRun,
  importAtOnce,
  importerByEmail,
  type ImportProgress,
  type ImportResult,
  type WholeImport,
} from '../../services/imports/import-at-once.ts';
import { knownListings } from '../../services/imports/planning/known-listings.ts';
import { commandSettings } from './command-settings.ts';
import { jsonReport, textReport } from './import-report.ts';
import { runTask } from './tasks/run-task.ts';
import { task } from './tasks/task.ts';

interface Flags extends ImportOptions {
  owner?: string;
  photos?: string;
  submit?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

type Input = Flags & { file: string };

async function requireAtMost(path: string, maxBytes: number): Promise<void> {
  const { size } = await stat(path);
  if (size > maxBytes) throw new Error(`${basename(path)} is larger than ${maxBytes / 1024 / 1024} MB. Split it`);
}

async function wholeImport({ file, photos, type, dealKind, rentUnit, city, fetchPhotos }: Input): Promise<WholeImport> {
  await requireAtMost(file, MAX_IMPORT_BYTES);
  if (photos) await requireAtMost(photos, MAX_ARCHIVE_BYTES);
  const upload = { name: basename(file), bytes: await readFile(file) };
  return { upload, archiveFile: photos, options: { type, dealKind, rentUnit, city, fetchPhotos } };
}

export const importTask = task(
  'import',
  async (services, input: Input, report: (progress: ImportProgress) => void): Promise<ImportResult> => {
    const actor = await importerByEmail(services, input.owner?.trim().toLowerCase() ?? '');
    const whole = await wholeImport(input);
    if (input.dryRun) return dryRun(services.settings, whole, await knownListings(services.db, actor.id));
    return importAtOnce(services, actor, { ...whole, submit: input.submit === true }, report);
  },
);

/** The bar goes to standard error, and only to a terminal. */
async function runWithProgress(input: Input): Promise<ImportResult> {
  const bar = new SingleBar({ format: '{state} {bar} {value}/{total}', clearOnComplete: true }, Presets.shades_classic);
  bar.start(1, 0, { state: 'reading' });
  try {
    return await runTask(importTask, input, ({ done, total, state }) => {
      bar.setTotal(total);
      bar.update(done, { state });
    });
  } finally {
    bar.stop();
  }
}

export const importCommand = new Command('import')
  .description('import listings from CSV, XLSX, or a Yandex, Cian or Avito feed')
  .argument('<file>', 'the table or the feed')
  .option('--owner <email>', 'whose listings they are')
  .addOption(new Option('--type <type>', 'for rows that name none').choices(PROPERTY_TYPES))
  .addOption(new Option('--deal-kind <kind>', 'for rows that name none').choices(DEAL_KINDS))
  .addOption(new Option('--rent-unit <unit>', 'for rents whose unit the file leaves out').choices(RENT_UNITS))
  .option('--city <name>', 'for rows that name none')
  .option('--photos <zip>', 'an archive of photos')
  .option('--fetch-photos', 'download the photos that the file links to')
  .option('--submit', 'send the complete drafts to review')
  .option('--dry-run', 'only show what would happen; without --owner it needs no database')
  .option('--json', 'print { rows: [{ line, outcome, listing, problems }] }')
  .action(async (file: string, flags: Flags) => {
    if (!flags.owner && !flags.dryRun) throw new Error('import needs --owner EMAIL, or --dry-run');
    const input = { ...flags, file: resolve(file), photos: flags.photos && resolve(flags.photos) };
    const result = flags.owner
      ? await runWithProgress(input)
      : await dryRun(commandSettings(), await wholeImport(input), []);
    const isRecognised = result.summary.layouts.every(({ columns }) => columns.some(({ field }) => field));
    if (!isRecognised) throw new Error('no column was recognised. Head them Address, Area, Price and so on');
    console.log(flags.json ? jsonReport(result) : textReport(result, flags.dryRun === true));
  });
