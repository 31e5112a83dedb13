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

async function* rowsOf<Row extends object>(db: Database, table: ExportedTable, userId: string): AsyncGenerator<Row> {
  const { key, mine } = extractOf(table);
  const me = sql`with me as (select ${userId}::uuid as id)`;
  const from = sql`from ${sql.raw(table)} where ${sql.raw(mine)}`;
  const column = sql.raw(key);
  const keys = await sql<{ key: unknown }>`${me} select distinct ${column} as key ${from} order by 1`.execute(db);
  for await (const batch of inBatches(keys.rows, BATCH)) {
    const wanted = sql.join(batch.map((row) => row.key));
    yield* (await sql<Row>`${me} select * ${from} and ${column} in (${wanted}) order by ${column}`.execute(db)).rows;
  }
}

async function* jsonOf(db: Database, table: ExportedTable, userId: string): AsyncGenerator<Buffer> {
  const { omit = [] } = extractOf(table);
  let separator = '';
  yield Buffer.from('[');
  for await (const row of rowsOf(db, table, userId)) {
    const shown = Object.entries(row).filter(([name]) => !omit.includes(name));
    yield Buffer.from(`${separator}\n${JSON.stringify(Object.fromEntries(shown))}`);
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
  for await (const file of rowsOf<StoredFile>(db, 'files', userId)) {
    const { key, name } = placeOf(file);
    const input = await findFile(store, key);
    await giveWay();
    if (input) yield { name, input };
    else missing.push(name);
  }
  if (missing.length > 0) yield { name: 'missing.txt', input: Buffer.from(missing.join('\n')) };
}

/** Rows and files are read as the archive is sent, so an agency's export takes little memory. */
export function exportAccount(needs: FileNeeds, actor: Actor): Download {
  const name = `kvadrat-${needs.clock.now().toISOString().slice(0, 10)}.zip`;
  return { body: Readable.from(makeZip(entriesOf(needs, actor.id))), type: 'application/zip', name };
}
