import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import { sql } from 'kysely';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import { inBatches } from '../../utils/batches.ts';
import { photoKey } from '../files/file-keys.ts';
import type { FileNeeds, StoredFile } from '../files/save-file.ts';
import { EXPORTED, extractOf, type ExportedTable } from './personal-data.ts';

const BATCH = 200;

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

/** Rows and files are read as the archive is sent, so an agency's export takes little memory. */
export function exportAccount({ db, clock, store }: FileNeeds, { id: userId }: Actor): Download {
  const lastModified = clock.now();

  async function* entries(): AsyncGenerator<{
    name: string;
    input: Buffer | AsyncIterable<Buffer>;
    lastModified: Date;
  }> {
    for (const table of Object.keys(EXPORTED) as ExportedTable[]) {
      yield { name: `records/${table}.json`, input: jsonOf(db, table, userId), lastModified };
    }
    for await (const { id, kind, name } of rowsOf<StoredFile>(db, 'files', userId)) {
      yield kind === 'photo'
        ? { name: `photos/${id}.webp`, input: await store.get(photoKey(id, 'large')), lastModified }
        : { name: `documents/${id} ${name.replace(/[\p{Cc}/\\]/gu, ' ')}`, input: await store.get(id), lastModified };
    }
  }
  const name = `kvadrat-${lastModified.toISOString().slice(0, 10)}.zip`;
  return { body: Readable.from(makeZip(entries())), type: 'application/zip', name };
}
