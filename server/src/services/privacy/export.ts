import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import { sql } from 'kysely';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import { inBatches } from '../../utils/batches.ts';
import { giveWay } from '../../utils/give-way.ts';
import { photoKey } from '../storage/file-keys.ts';
import type { FileNeeds, StoredFile } from '../files/save-file.ts';
import { findFile } from '../storage/file-store.ts';
import { EXPORTED, extractOf, type ExportedTable } from './personal-data.ts';

interface Entry {
  name: string;
  input: Buffer | AsyncIterable<Buffer>;
}

const BATCH = 25;

async function* batchesOf<Row extends object>(
  db: Database,
  table: ExportedTable,
  userId: string,
): AsyncGenerator<Row[]> {
  const { key, order = key, mine } = extractOf(table);
  const me = sql`with me as (select ${userId}::uuid as id)`;
  const [column, sorting] = [sql.raw(key), sql.raw(order)];
  for (const condition of [mine].flat()) {
    const from = sql`from ${sql.raw(table)} where ${sql.raw(condition)}`;
    const keys = sql<{
      key: unknown;
    }>`${me} select ${column} as key ${from} group by 1, ${sorting} order by ${sorting}`;
    for await (const batch of inBatches((await keys.execute(db)).rows, BATCH)) {
      const wanted = sql.join(batch.map((row) => row.key));
      yield (await sql<Row>`${me} select * ${from} and ${column} in (${wanted}) order by ${sorting}`.execute(db)).rows;
    }
  }
}

async function* jsonOf(db: Database, table: ExportedTable, userId: string): AsyncGenerator<Buffer> {
  const { omit = [] } = extractOf(table);
  const lineOf = (row: object): string =>
    `\n${JSON.stringify(Object.fromEntries(Object.entries(row).filter(([name]) => !omit.includes(name))))}`;
  let separator = '';
  yield Buffer.from('[');
  for await (const rows of batchesOf(db, table, userId)) {
    if (rows.length === 0) continue;
    yield Buffer.from(separator + rows.map(lineOf).join());
    separator = ',';
  }
  yield Buffer.from('\n]\n');
}

function placeOf({ id, kind, name }: StoredFile): { key: string; name: string } {
  return kind === 'photo'
    ? { key: photoKey(id, 'large'), name: `photos/${id}.webp` }
    : { key: id, name: `documents/${id} ${name.replace(/[\p{Cc}/\\]/gu, ' ')}` };
}

/** A file that the store has lost is named in `missing.txt`, and does not cost the person all the others. */
async function* entriesOf({ db, store }: FileNeeds, userId: string): AsyncGenerator<Entry> {
  for (const table of Object.keys(EXPORTED) as ExportedTable[]) {
    yield { name: `records/${table}.json`, input: jsonOf(db, table, userId) };
  }
  const missing = [];
  for await (const files of batchesOf<StoredFile>(db, 'files', userId)) {
    for (const file of files) {
      const { key, name } = placeOf(file);
      const input = await findFile(store, key);
      await giveWay();
      if (input) yield { name, input };
      else missing.push(name);
    }
  }
  if (missing.length > 0) yield { name: 'missing.txt', input: Buffer.from(missing.join('\n')) };
}

/** Rows and files are read as the archive is sent, so an agency's export takes little memory. */
export function exportAccount(needs: FileNeeds, actor: Actor): Download {
  const name = `kvadrat-${needs.clock.now().toISOString().slice(0, 10)}.zip`;
  return { body: Readable.from(makeZip(entriesOf(needs, actor.id))), type: 'application/zip', name };
}
