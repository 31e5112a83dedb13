// Run on a small disk by full-disk.slow.spec.ts. It prints what it saw.
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openEmbedded } from '../../src/shared/database/embedded.ts';
import { freeBytes } from '../../src/utils/disk.ts';
import { codeOf } from '../../src/utils/errors.ts';

const DATA_DIR = process.argv[2]!;
const filler = join(DATA_DIR, 'filler');
const { db, queue, close } = await openEmbedded({ DATA_DIR, isDemo: false });
await sql`create table notes as select 'kept' as text`.execute(db);
const heard: string[] = [];
let connects = 0;
await queue.db?.listen?.(
  'news',
  (news) => heard.push(news),
  () => connects++,
);

let crashed = false;
const overfill = db.transaction().execute(async (tx) => {
  await sql`insert into notes values ('never committed')`.execute(tx);
  writeFileSync(filler, Buffer.alloc(freeBytes(DATA_DIR)));
  const writeLog = sql`select pg_logical_emit_message(true, '', repeat('x', 1000000)) from generate_series(1, 100)`;
  await writeLog.execute(tx).catch(() => (crashed = true));
});
await overfill.catch(() => undefined);

const read = async () => (await sql<{ text: string }>`select text from notes`.execute(db)).rows.map(({ text }) => text);
const whileFull = await read().catch(codeOf);
rmSync(filler);
const afterwards = await read();
await sql`notify news, 'again'`.execute(db);
await close();
console.log(JSON.stringify({ crashed, whileFull, afterwards, heard, connects }));
