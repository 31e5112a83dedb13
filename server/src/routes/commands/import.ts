import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Command, Option } from 'commander';
import { ANSWERS } from '#shared/imports/import';
import { DEAL_KINDS, PROPERTY_TYPES } from '#shared/listings/listing-facts';
import { RENT_UNITS } from '#shared/listings/prices';
import { dryRun, type ImportResult } from '../../services/imports/dry-run.ts';
import { commandSettings, requireDatabase } from './command-settings.ts';
import { parseIdentifier } from './identifier.ts';
import { wholeImport, type ImportInput } from './import-input.ts';
import { jsonReport, textReport } from './import-report.ts';

/** Without an owner there is no database, so none of the server is loaded. */
async function run(input: ImportInput): Promise<ImportResult> {
  for (const path of [input.file, input.photos]) {
    if (path && !existsSync(path)) throw new Error(`there is no file ${path}`);
  }
  if (input.owner) {
    requireDatabase(commandSettings());
    return (await import('./import-task.ts')).importForOwner(input);
  }
  if (!input.dryRun) throw new Error('import needs --owner with an e-mail or phone, or --dry-run');
  return dryRun(commandSettings(), await wholeImport(input), { listings: [], sources: [] });
}

export const importCommand = new Command('import')
  .description('import listings from CSV, XLSX, or a Yandex, Cian or Avito feed')
  .argument('<file>', 'the table or the feed')
  .option('--owner <who>', 'whose listings they are: the e-mail or phone that signs in', parseIdentifier)
  .addOption(new Option('--type <type>', 'for rows that name none').choices(PROPERTY_TYPES))
  .addOption(new Option('--deal-kind <kind>', 'for rows that name none').choices(DEAL_KINDS))
  .addOption(new Option('--rent-unit <unit>', 'for rents whose unit the file leaves out').choices(RENT_UNITS))
  .option('--city <name>', 'for rows that name none')
  .option('--photos <zip>', 'an archive of photos')
  .option('--fetch-photos', 'download the photos that the file links to')
  .option('--replace-photos', 'remove a listing’s photos that its row no longer has')
  .option('--group-by-address', 'make the rows of one address units of a building')
  .option('--source <id>', 'the source that the file belongs to, or "new"; it is recognised otherwise')
  .addOption(new Option('--answer-all <answer>', 'for rows that may be listings you already have').choices(ANSWERS))
  .option('--confirm', 'write even if most prices, areas or places change')
  .option('--submit', 'send the complete drafts to review')
  .option('--dry-run', 'only show what would happen; without --owner it needs no database')
  .option('--json', 'print { rows: [{ line, outcome, listing, problems }] }')
  .action(async (file: string, flags: Omit<ImportInput, 'file'>) => {
    const result = await run({ ...flags, file: resolve(file), photos: flags.photos && resolve(flags.photos) });
    const isRecognised = result.summary.layouts.every(({ columns }) => columns.some(({ field }) => field));
    if (!isRecognised) throw new Error('no column was recognised. Head them Address, Area, Price and so on');
    if (flags.json) await pipeline(jsonReport(result), process.stdout, { end: false });
    else console.log(textReport(result, flags.dryRun === true));
    if (!result.isWritten && !flags.dryRun) {
      throw new Error('nothing was written, because most listings would change. If that is right, add --confirm');
    }
  });
