import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { Import, ImportRow } from '#shared/imports/import';
import { csv } from '../../../../test/import-files.ts';
import { unmigratedDatabase } from '../../../../test/test-database.ts';
import type { Actor } from '../../../shared/actor.ts';
import { migrate } from '../../../shared/database/migrate.ts';
import { dryRun } from '../dry-run.ts';
import { latestImport, listImportRows } from '../import-records.ts';
import { holdingsOf } from '../preview.ts';

const HEADERS = ['ID', 'Адрес', 'Площадь', 'В аренду сейчас', 'Аренда'];

it('finds the listings, ids and choices that release 0.1.0 stored', async () => {
  const connection = await unmigratedDatabase();
  onTestFinished(() => connection.close());
  const { db } = connection;
  await migrate(db, '11-saved-searches');
  const actor: Actor = { id: randomUUID(), role: 'user', memberships: [] };
  await sql`insert into users (id, email, language, created_at) values (${actor.id}, 'a@example.com', 'ru', now())`.execute(
    db,
  );

  async function imported(feed: string, city: string, street: string) {
    const id = randomUUID();
    const facts = { dealKind: 'rent', city, address: `${city}, ${street}`, areaM2: 90, price: 210_000 };
    await sql`insert into listings (id, owner_id, status, deal_kind, city, address, area_m2, price, created_at, updated_at)
      values (${id}, ${actor.id}, 'draft', 'rent', ${city}, ${facts.address}, 90, 210000, now(), now())`.execute(db);
    const source = JSON.stringify({ feed, fingerprint: id, inferred: ['city'], facts });
    await sql`insert into listing_sources values (${id}, '1', ${source})`.execute(db);
    return id;
  }
  const kazan = await imported(randomUUID(), 'Казань', 'Баумана, 7');
  const tula = await imported('avito', 'Тула', 'Мира, 2');
  const moscow = await imported(randomUUID(), 'Москва', 'Лесная, 1');

  const importId = randomUUID();
  const options = { rentUnit: 'm2_year', columns: { '0:2': null, '0:3': 'areaM2' } };
  const layouts = [
    { sheets: [], columns: HEADERS.map((header, place) => ({ key: `0:${place}`, header, sample: '', field: null })) },
  ];
  const summary = { format: 'csv', layouts, ignoredSheets: [], linkedPhotoRows: 0, archivePhotos: 0, missingCount: 0 };
  await sql`insert into imports (id, owner_id, plan_id, state, file_id, file_name, options, archive, summary, created_at, updated_at)
    values (${importId}, ${actor.id}, ${randomUUID()}, 'done', ${randomUUID()}, 'москва.csv', ${JSON.stringify(options)}, '[]',
      ${JSON.stringify(summary)}, now(), now())`.execute(db);
  const plan = {
    index: 0,
    sheet: null,
    line: 2,
    externalId: '1',
    listing: {},
    before: {},
    isReady: false,
    outcome: 'incomplete',
    listingId: moscow,
    photoCount: 0,
    problems: [],
    notes: [],
  };
  await sql`insert into import_rows values (${importId}, 0, 'incomplete', false, null, ${JSON.stringify(plan)})`.execute(
    db,
  );

  await migrate(db);
  expect(Import.parse(await latestImport(db, actor))).toMatchObject({
    state: 'done',
    options,
    counts: { incomplete: 1 },
  });
  expect(ImportRow.parse((await listImportRows(db, actor, importId, {})).items[0])).toMatchObject({
    listingId: moscow,
  });

  const holdings = await holdingsOf(db, actor);
  const next = async (...lines: string[]) => {
    const { rows } = await dryRun({}, { upload: { name: 'next', bytes: csv(...lines) }, options: {} }, holdings);
    return rows.map(({ listingId, outcome, listing }) => [listingId, outcome, listing.price]);
  };
  expect(await next(HEADERS.join(';'), '1;Москва, Лесная, 1;5000;90;36000')).toEqual([[moscow, 'changed', 270_000]]);
  expect(await next('ID;Адрес;Площадь;Аренда в месяц', '1;Казань, Баумана, 7;95;220000')).toEqual([
    [kazan, 'changed', 220_000],
  ]);
  expect(
    await next(
      '<Ads><Ad><Id>1</Id><Category>Коммерческая недвижимость</Category><OperationType>Сдам</OperationType>',
      '<Address>Тула, Мира, 2</Address><Square>95</Square><Price>230000</Price></Ad></Ads>',
    ),
  ).toEqual([[tula, 'changed', 230_000]]);
});
