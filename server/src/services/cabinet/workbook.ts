import { Refusal } from '#shared/http/refusal';
import { MAX_IMPORT_ROWS } from '#shared/imports/import';
import type { ImportField } from '#shared/imports/import-fields';
import type { Language } from '#shared/language/language';
import { statusNames } from '#shared/listings/listing-texts';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import { inLane } from '../../utils/lanes.ts';
import { Thread } from '../../utils/thread.ts';
import { unhurried } from '../../utils/unhurried.ts';
import { XLSX_TYPE } from '../../utils/xlsx-type.ts';
import { knownListings } from './known-listings.ts';
import { selectMyListings, type Selection } from './my-listings.ts';
import { COLUMNS, headerOf, valueOf, widthOf } from './workbook-columns.ts';
import { COLUMN_HELP, sheetNames } from './workbook-help.ts';
import type { WorkbookTask } from './workbook-worker.ts';

const templates: Partial<Record<Language, Download>> = {};

/** Rows end with their status. A workbook without rows explains its columns instead. */
function taskOf(language: Language, fields: ImportField[], rows: WorkbookTask['rows']): WorkbookTask {
  const name = sheetNames.listings[language];
  const columns = fields.map((field) => ({ header: headerOf(field, language), width: widthOf(field) }));
  if (rows.length > 0) return { name, rows, columns: [...columns, { header: sheetNames.status[language], width: 18 }] };
  const help = COLUMN_HELP.map(([field, text]): [string, string] => [headerOf(field, language), text[language]]);
  return { name, rows, columns, help: { name: sheetNames.help[language], rows: help } };
}

/** In a thread of its own: thousands of rows take a second to write. */
function writeApart(name: string, task: WorkbookTask): Promise<Download> {
  return inLane(async () => {
    await using thread = new Thread<WorkbookTask, Uint8Array>('./workbook-worker', import.meta.url);
    return { name, type: XLSX_TYPE, body: Buffer.from(await thread.ask(task)) };
  });
}

/** It depends on nothing but the language, so each is written once. */
export async function listingsTemplate(language: Language): Promise<Download> {
  return (templates[language] ??= await writeApart('kvadrat-template.xlsx', taskOf(language, COLUMNS, [])));
}

export async function exportListings(
  db: Database,
  actor: Actor,
  filter: Selection,
  language: Language,
): Promise<Download> {
  const { count } = await selectMyListings(db, actor, filter)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count > MAX_IMPORT_ROWS) throw new Refusal('export_too_large');

  const columns: ImportField[] = [...COLUMNS, 'listingId', 'listingRevision'];
  const rows = await unhurried(await knownListings(db, actor, filter), (listing) => [
    ...columns.map((field) => valueOf(listing, field, language)),
    statusNames[listing.status][language],
  ]);
  return writeApart('kvadrat-listings.xlsx', taskOf(language, columns, rows));
}
