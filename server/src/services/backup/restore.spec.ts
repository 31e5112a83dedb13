import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { filesApi } from '#shared/files/files-api';
import { searchApi } from '#shared/search/search-api';
import { until } from '../../../../scripts/peers/loopback.ts';
import { Person } from '../../../test/person.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { memoryDatabase, unmigratedDatabase } from '../../../test/test-database.ts';
import { buildHttpServer } from '../../routes/http/serving/http-server.ts';
import type { Database } from '../../shared/database/database.ts';
import { readSettings } from '../../shared/settings.ts';
import { inTransaction } from '../../shared/work.ts';
import { readArchive, writeArchive } from '../../utils/archive.ts';
import { findOrCreateUser } from '../accounts/profile.ts';
import { startSignIn } from '../accounts/sign-ins.ts';
import { openServices } from '../services.ts';
import { restore } from './restore.ts';

/** One for each release, made by `npm run keep-backup`. They guard every later migration. */
const KEPT = globSync(join(import.meta.dirname, '../../../test/backups/*.tar.gz'));

it.each(KEPT.map((path) => [basename(path), path]))(
  'opens the kept backup %s, and carries on from it',
  async (_name, path) => {
    const settings = readSettings({ DATA_DIR: scratchFolder() });
    const connection = await unmigratedDatabase();
    const leftOpen = { connection: { ...connection, close: async () => undefined } };
    await restore(settings, path, leftOpen);
    await expect(restore(settings, path, leftOpen)).rejects.toThrow('this installation has data');

    const terminal: string[] = [];
    const services = await openServices(settings, { connection, print: (line) => terminal.push(line) });
    onTestFinished(() => services.close());
    const seeker = new Person(await buildHttpServer(services));
    seeker.token = await inTransaction(services, async (work) =>
      startSignIn(work, (await findOrCreateUser(work, 'seeker@example.com', 'en')).id, 'Test'),
    );

    const { items } = await seeker.call(searchApi.list, { query: { q: 'склады' } });
    expect(items).toMatchObject([{ title: 'Склад "Юг" \\ у МКАД', areaM2: 75.5, pricePerM2: 132_450 }]);
    const { photos } = await seeker.listing(items[0]!.id);
    expect((await seeker.attempt(filesApi.photo, { params: { id: photos[0]! }, query: {} })).status).toBe(200);

    const params = (await seeker.call(dealsApi.mine, { query: {} })).items[0]!;
    await seeker.call(dealsApi.sendMessage, { params, body: { text: 'Жду ответа' } });
    const thread = await seeker.call(dealsApi.messages, { params, query: {} });
    expect(thread.items.flatMap(({ text }) => text || [])).toEqual(['Жду ответа', 'Когда можно посмотреть?']);

    await services.startJobs();
    await until('mail that was waiting', () => terminal.some((line) => line.startsWith('mail for owner@example.com')));
  },
);

it('puts back every index, constraint and trigger that it lifts', async () => {
  const schemaOf = async (db: Database) => {
    const { rows } = await sql<{ line: string }>`
      select indexdef as line from pg_indexes where schemaname = 'public'
      union all select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
      union all select tgname || tgenabled::text from pg_trigger where not tgisinternal`.execute(db);
    return rows.map(({ line }) => line).sort();
  };
  const connection = await unmigratedDatabase();
  onTestFinished(() => connection.close());
  const leftOpen = { connection: { ...connection, close: async () => undefined } };
  await restore(readSettings({ DATA_DIR: scratchFolder() }), KEPT[0]!, leftOpen);
  const fresh = await memoryDatabase();
  onTestFinished(() => fresh.close());
  expect(await schemaOf(connection.db)).toEqual(await schemaOf(fresh.db));
});

const DAMAGE: Record<string, (bytes: Buffer) => Buffer> = {
  empty: () => Buffer.alloc(0),
  'not a backup': () => Buffer.from('Hello'),
  'cut short': (bytes) => bytes.subarray(0, -4),
  'changed in one bit': (bytes) => bytes.fill(bytes.at(-200)! ^ 1, bytes.length - 200, bytes.length - 199),
  'edited and packed again': (bytes) =>
    gzipSync(Buffer.from(gunzipSync(bytes).toString('latin1').replace('75.5', '57.5'), 'latin1')),
};

it.each(Object.keys(DAMAGE))('refuses a backup that is %s before it writes anything', async (damage) => {
  const folder = scratchFolder();
  const [path, DATA_DIR] = [join(folder, 'backup.tar.gz'), join(folder, 'data')];
  writeFileSync(path, DAMAGE[damage]!(readFileSync(KEPT[0]!)));
  await expect(restore(readSettings({ DATA_DIR }), path)).rejects.toThrow('is damaged');
  expect(existsSync(DATA_DIR)).toBe(false);
});

it('refuses a backup whose file would land outside the store', async () => {
  const folder = scratchFolder();
  const path = join(folder, 'backup.tar.gz');
  async function* entries() {
    yield* readArchive(KEPT[0]!);
    yield { name: 'files/..', content: Buffer.from('Hello') };
  }
  await writeArchive(path, entries());
  await expect(restore(readSettings({ DATA_DIR: join(folder, 'data') }), path)).rejects.toThrow('is damaged');
});
