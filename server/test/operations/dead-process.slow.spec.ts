import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import pg from 'pg';
import { expect, it } from 'vitest';
import { deskApi } from '#shared/desk/desk-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { previewFile } from '../actors/imports.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { startBuilt } from './built-server.ts';

it('finishes a suspension that a killed process had begun', async () => {
  await using postgres = await Postgres.start();
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url() };
  await using doomed = await startBuilt(settings);
  const { owner, curator } = await doomed.people();
  const { id } = await curator.approve(await owner.submitListing());
  const db = new pg.Client(postgres.url());
  await db.connect();
  await using _closing = { [Symbol.asyncDispose]: () => db.end() };
  await db.query(
    `insert into listings select (jsonb_populate_record(listings, jsonb_build_object('id', gen_random_uuid()))).*
    from listings, generate_series(1, 500) where id = $1`,
    [id],
  );
  const published = async () => (await db.query(`select from listings where status = 'published'`)).rowCount!;

  // A listing in review is archived last, so a lock on it stops the work partway.
  const last = await owner.submitListing();
  await db.query('begin');
  await db.query('select from listings where id = $1 for update', [last.id]);

  const asked = curator.call(deskApi.suspend, { params: { id: owner.id }, body: { reason: 'Чужие фотографии' } });
  const outcome = Promise.allSettled([asked]);
  await until('start of the archiving', async () => (await published()) < 460);
  await doomed.stop('SIGKILL');
  await db.query('rollback');
  expect(await outcome).toMatchObject([{ status: 'rejected' }]);
  expect(await published()).toBeGreaterThan(0);

  await using _heir = await startBuilt(settings);
  await until('the last listing’s archiving', async () => (await published()) === 0);
});

it('removes the upload of a killed process, and leaves a living one’s', async () => {
  await using postgres = await Postgres.start();
  const TMPDIR = scratchFolder();
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url(), TMPDIR };
  const uploads = () => readdirSync(TMPDIR).filter((name) => name.startsWith('kvadrat-upload'));
  await using doomed = await startBuilt(settings);
  const owner = await doomed.signIn('owner@example.com');
  const { id } = await previewFile(owner, Buffer.from('Название;Площадь;Цена\nОфис;100;1000000'));
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  request(`${doomed.url}/api/imports/${id}/photos`, { method: 'POST', headers })
    .on('error', () => undefined)
    .write('--b\r\nContent-Disposition: form-data; name="file"; filename="photos.zip"\r\n\r\nPK');
  await until('upload', () => uploads().length === 1);

  await (await startBuilt(settings)).stop();
  expect(uploads()).toHaveLength(1);
  await doomed.stop('SIGKILL');
  await (await startBuilt(settings)).stop();
  expect(uploads()).toEqual([]);
});
