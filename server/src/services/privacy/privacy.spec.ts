import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { api } from '#shared/api';
import { ANNA, busyPerson } from '../../../test/access/busy-person.ts';
import { textOf } from '../../../test/access/send.ts';
import { readDeal } from '../../../test/actors/deals.ts';
import { listen } from '../../../test/actors/live.ts';
import { marketplace } from '../../../test/marketplace.ts';
import type { Database } from '../../shared/database/database.ts';
import { keysOf, photoKey } from '../storage/file-keys.ts';
import { PERSONAL_DATA } from './personal-data.ts';

async function columnsNamingPeople(db: Database) {
  const { rows } = await sql<{ name: string }>`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'users'::regclass
    union
    select table_name || '.' || column_name from information_schema.columns
    where table_schema = 'public' and column_name ~ '(email|identifier|user_id|owner_id)$'`.execute(db);
  return rows.map(({ name }) => name).sort();
}

/** The tables, the job queue's among them, with a row that matches. Calendar files fold their lines. */
async function tablesMentioning(db: Database, pattern: string) {
  const { rows: tables } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(db);
  const searches = tables.map(
    ({ name }) => sql`select ${name}::text as name from ${sql.raw(name)} each_row
      where replace(each_row::text, E'\r\n ', '') ~* ${pattern}`,
  );
  const { rows } = await sql<{ name: string }>`${sql.join(searches, sql` union `)}`.execute(db);
  return rows.map(({ name }) => name.replace('public.', ''));
}

const HER_DETAILS = 'Незабудкина|nezabudkina|9217654321';

it('exports what is hers and nothing private of others, then deletes all but her signed deal', async () => {
  const market = await marketplace();
  const { db, store } = market.services;
  const { anna, listing, selling, buying, signed, contract, curated } = await busyPerson(market);
  const { seeker, owner, curator } = market;
  const entries = Object.entries(PERSONAL_DATA);
  expect(await columnsNamingPeople(db)).toEqual(Object.keys(PERSONAL_DATA).sort());

  await anna.call(api.search.list, { query: { q: 'Незабудкина', city: 'Незабудкина', priceFrom: 9_217_654_321 } });
  await market.services.emptySearches.write();
  expect(await tablesMentioning(db, 'omitted')).toContain('empty_searches');
  expect(await tablesMentioning(db, `${HER_DETAILS}|${anna.id}`)).not.toContain('empty_searches');

  const { bytes } = await anna.attempt(api.privacy.export);
  const archive = unzipSync(bytes);
  const records = (table: string) => JSON.parse(Buffer.from(archive[`records/${table}.json`] ?? []).toString());
  for (const [column, treatment] of entries) {
    if ('in' in treatment.export) expect(records(treatment.export.in), column).not.toEqual([]);
  }
  expect(records('users')).toMatchObject([ANNA]);
  for (const thread of ['dealId', 'conversationId'])
    expect(records('deal_messages')).toContainEqual(expect.objectContaining({ [thread]: expect.any(String) }));
  const files = await db.selectFrom('files').selectAll().where('ownerId', '=', anna.id).execute();
  expect(Object.keys(archive).filter((name) => !name.startsWith('records/'))).toHaveLength(files.length);
  expect(textOf(bytes)).toContain('%PDF-1.4\n% Акт.pdf');
  expect(textOf(bytes)).not.toMatch(/(owner|seeker|curator)@|9161234567|Заметка|Жалоба|Чужая|tokenHash|unsubscribeKey/);

  expect(await tablesMentioning(db, HER_DETAILS)).toEqual(
    expect.arrayContaining(['users', 'idempotency_keys', 'notifications', 'deals', 'import_rows', 'status_events']),
  );
  const streamEnded = await listen(await market.listen(), anna);
  await anna.call(api.privacy.deleteMe);
  await streamEnded();

  expect(await tablesMentioning(db, HER_DETAILS)).toEqual([]);
  for (const [column] of entries.filter(([, { fate }]) => fate === 'deleted')) {
    const { rows } = await sql`select from ${sql.raw(column.split('.')[0] ?? '')}
      where ${sql.raw(column)}::text = ${anna.id}`.execute(db);
    expect(rows, column).toEqual([]);
  }
  const kept = await db
    .selectFrom('files')
    .select(['id', 'name'])
    .where('ownerId', '=', anna.id)
    .orderBy('name')
    .execute();
  expect(kept.map(({ name }) => name).sort()).toEqual(['photo.webp', 'Акт.pdf']);
  const removed = files.filter((file) => !kept.some(({ id }) => id === file.id));
  for (const key of removed.flatMap(keysOf)) await expect(store.get(key)).rejects.toThrow();

  await market.runJobs();
  const nobody = { name: '', email: null, phone: null };
  expect((await anna.attempt(api.accounts.me)).status).toBe(401);
  expect((await seeker.attempt(api.listings.get, { params: listing })).status).toBe(404);
  expect(await curator.listing(listing.id)).toMatchObject({ status: 'archived', title: '' });
  expect((await curator.attempt(api.desk.review, { params: listing })).status).toBeLessThan(500);
  expect((await seeker.call(api.favourites.list)).items).toMatchObject([{ listing: null }]);
  expect(await readDeal(seeker, selling)).toMatchObject({ stage: 'cancelled', owner: nobody });
  expect((await seeker.call(api.notifications.list)).items[0]).toMatchObject({ kind: 'deal_cancelled' });
  expect(JSON.stringify(await owner.call(api.deals.messages, { params: buying }))).toContain('Слова другой стороны');
  expect(await readDeal(curator, curated)).toMatchObject({
    curator: null,
    actions: expect.arrayContaining(['takeOver']),
  });
  expect(await readDeal(seeker, signed)).toMatchObject({ stage: 'signed', owner: nobody });
  const document = await seeker.attempt(api.deals.document, { params: { id: signed.id, documentId: contract.id } });
  expect(document.bytes.toString()).toContain('Акт.pdf');
  for (const deal of [selling, signed])
    expect((await seeker.attempt(api.deals.dossier, { params: deal })).status).toBe(200);

  await anna.call(api.accounts.requestCode, { body: ANNA });
  const fresh = await anna.call(api.accounts.verifyCode, { body: { ...ANNA, code: market.codeFor(ANNA.email) } });
  expect(fresh).toMatchObject({ isNew: true, user: { name: '', role: 'user' } });
  expect(fresh.user.id).not.toBe(anna.id);
});

it('exports the rest when the store has lost a file, and names that one', async () => {
  const { owner, services } = await marketplace();
  const [lost, kept] = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  await services.store.delete(photoKey(lost, 'large'));
  const archive = unzipSync((await owner.attempt(api.privacy.export)).bytes);
  expect(Object.keys(archive)).toContain(`photos/${kept}.webp`);
  expect(Buffer.from(archive['missing.txt'] ?? []).toString()).toBe(`photos/${lost}.webp`);
});

it('deletes an agency of 5,000 listings in short steps, and finishes after the file store has failed', async () => {
  const market = await marketplace();
  const { db, store } = market.services;
  const { id } = await market.publish();
  await sql`
    insert into listings select (jsonb_populate_record(listings, jsonb_build_object('id', gen_random_uuid()))).*
    from listings, generate_series(2, 5000) where id = ${id}`.execute(db);
  const exported = unzipSync((await market.owner.attempt(api.privacy.export)).bytes)['records/listings.json'];
  expect(JSON.parse(Buffer.from(exported ?? []).toString())).toHaveLength(5000);
  const outage = vi.spyOn(store, 'delete').mockRejectedValue(new Error('down'));
  market.expectErrors('"message":"down"');

  const published = async () => (await market.guest.call(api.search.list, { query: { limit: 1 } })).total;
  const deleting = market.owner.call(api.privacy.deleteMe);
  // Search is answered while the deletion is under way.
  await expect.poll(async () => (await published()) % 5000, { interval: 5, timeout: 60_000 }).not.toBe(0);
  await deleting;
  outage.mockRestore();
  await market.runJobs();

  expect(await published()).toBe(0);
  expect(await db.selectFrom('listings').select(['status', 'title']).distinct().execute()).toEqual([
    { status: 'archived', title: '' },
  ]);
  expect(await db.selectFrom('files').select('id').execute()).toEqual([]);
});
