import { once } from 'node:events';
import { extname } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import type { MyListingsFilter } from '#shared/cabinet/my-listing';
import { Refusal } from '#shared/http/refusal';
import { MAX_IMPORT_ROWS } from '#shared/imports/import';
import type { ImportField } from '#shared/imports/import-fields';
import type { Language } from '#shared/language/language';
import { statusNames } from '#shared/listings/listing-texts';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import { oldestFirst } from '../../shared/paging.ts';
import { externalId, selectMyListings } from './my-listings.ts';
import { COLUMNS, valueOf } from './workbook-columns.ts';
import type { WorkbookTask } from './workbook-worker.ts';

const WORKER = new URL(`./workbook-worker${extname(import.meta.url)}`, import.meta.url);
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const BATCH = 200;
const writer = new Mutex();

/** In a thread of its own: thousands of rows take seconds to write. */
function writeApart(name: string, workerData: WorkbookTask): Promise<Download> {
  return writer.runExclusive(async () => {
    const [bytes] = (await once(new Worker(WORKER, { workerData }), 'message')) as [Uint8Array];
    return { name, type: XLSX, body: Buffer.from(bytes) };
  });
}

export function listingsTemplate(language: Language): Promise<Download> {
  return writeApart('kvadrat-template.xlsx', { language, columns: COLUMNS, rows: [] });
}

export async function exportListings(
  db: Database,
  actor: Actor,
  filter: MyListingsFilter,
  language: Language,
): Promise<Download> {
  const mine = selectMyListings(db, actor, filter);
  const { count } = await mine.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (count > MAX_IMPORT_ROWS) throw new Refusal('export_too_large');

  const columns: ImportField[] = [...COLUMNS, 'listingId'];
  const rows = new Map<string, WorkbookTask['rows'][number]>();
  for (let after: readonly [string, string] | undefined; ; await setImmediate()) {
    const batch = await mine
      .selectAll()
      .select(externalId.as('externalId'))
      .$call(oldestFirst('updatedAt', 'id', after))
      .limit(BATCH)
      .execute();
    for (const listing of batch) {
      rows.set(listing.id, [
        ...columns.map((field) => valueOf(listing, field, language)),
        statusNames[listing.status][language],
      ]);
      after = [listing.updatedAt, listing.id];
    }
    if (batch.length < BATCH) break;
  }
  return writeApart('kvadrat-listings.xlsx', { language, columns, rows: [...rows.values()] });
}
