import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { importsApi } from '#shared/imports/imports-api';
import { MINUTE } from '#shared/time/durations';
import {
  importFile,
  interruptedAfter,
  myListings as mine,
  photoArchive as photos,
  previewFile,
  publishFile,
  rowsOf,
  writeImport,
} from '../../../test/actors/imports.ts';
import { latestRequest } from '../../../test/actors/prices.ts';
import { agencyRow, agencyTable as table, csv } from '../../../test/import-files.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { inTransaction } from '../../shared/work.ts';
import { previewUpload } from './preview.ts';
import { advanceImport } from './running/advance.ts';
import { startImport } from './running/control.ts';

const market = sharedMarketplace();

const withoutId = (row: (string | number)[]) => row.with(0, '');
const outcomes = ({ rows }: { rows: { outcome: string }[] }) => rows.map(({ outcome }) => outcome);

async function importAndPublish(owner: Person, ...numbers: number[]) {
  const archive = await photos(...numbers.map((number) => `A-${number}.jpg`));
  return publishFile(market, owner, table(...numbers.map((number) => agencyRow(number))), { archive });
}

/** Holds two workers until both have read their rows. Left to themselves, the later one may get other rows. */
function readingTheSameRows() {
  const bothRead = Promise.withResolvers<void>();
  let readers = 0;
  const db = market.services.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (!result.rows.some((row) => 'plan' in row)) return result;
      if (++readers === 2) bothRead.resolve();
      await bothRead.promise;
      return result;
    },
  });
  return { ...market.services, db };
}

it('previews first, makes drafts, and sends only the complete ones to the curator', async () => {
  const owner = await market.newPerson();
  const file = table(agencyRow(1), agencyRow(2), agencyRow(3).with(5, ''), agencyRow(4).with(1, 'Квартира'));
  const archive = await photos('Фото/A-1/10.jpg', 'Фото/A-1/9.jpg', 'a-3_1.JPG', '__MACOSX/._A-2.jpg');
  const preview = await previewFile(owner, file, { archive });
  expect(preview).toMatchObject({ format: 'csv', archivePhotos: 3, counts: { new: 1, incomplete: 2, skipped: 1 } });
  expect((await rowsOf(owner, preview)).map(({ problems }) => problems[0]?.field)).toEqual([
    undefined,
    'photos',
    'coordinates',
    null,
  ]);
  expect(await mine(owner)).toEqual([]);

  await owner.call(importsApi.start, { params: preview });
  await market.runJobs();
  expect((await mine(owner)).map(({ status }) => status)).toEqual(['draft', 'draft', 'draft']);
  await owner.call(importsApi.submit, { params: preview });
  await market.runJobs();

  const [complete, , pointless] = await rowsOf(owner, preview);
  const listing = await owner.listing(complete!.listingId!);
  expect(listing).toMatchObject({ status: 'in_review', price: 102_000, vat: 'included', city: 'Москва', floor: 2 });
  expect(listing.photos).toHaveLength(2);
  expect(await owner.listing(pointless!.listingId!)).toMatchObject({ status: 'draft', lat: null });
  expect((await owner.call(importsApi.latest)).latest).toMatchObject({
    state: 'done',
    submittedCount: 1,
    readyCount: 0,
  });
});

it('changes and hides nothing when the same file comes again, and keeps the owner’s own edits', async () => {
  const owner = await market.newPerson();
  const [, edited] = await importAndPublish(owner, 1, 2);
  await market.curator.approve(await owner.changeListing(edited!, { price: 99_000, address: 'Москва, Лесная, 2к1' }));
  const before = await mine(owner);

  const again = await importFile(market, owner, table(agencyRow(1), agencyRow(2)), {
    archive: await photos('A-1.jpg', 'A-2.jpg'),
  });
  expect(outcomes(again)).toEqual(['unchanged', 'unchanged']);
  expect(await mine(owner)).toEqual(before);
});

it('asks for a new price, sends another change to review, leaves a price in doubt alone, and offers the missing', async () => {
  const owner = await market.newPerson();
  const [repriced, doubtful, gone] = await importAndPublish(owner, 1, 2, 3);
  const imported = await importFile(
    market,
    owner,
    table(agencyRow(1, 30_000), agencyRow(2).with(6, 500).with(8, '$300')),
  );

  expect(imported.rows).toMatchObject([{ outcome: 'changed', before: { price: 102_000 } }, { outcome: 'skipped' }]);
  expect(await owner.listing(repriced!)).toMatchObject({ status: 'published', price: 102_000 });
  expect(await latestRequest(owner, { id: repriced! })).toMatchObject({ terms: { price: 127_500 } });
  expect(await owner.listing(doubtful!)).toMatchObject({ status: 'published', areaM2: 52 });
  expect((await owner.call(importsApi.missing, { params: imported })).items).toMatchObject([
    { id: gone, status: 'published' },
  ]);

  await importFile(market, owner, table(agencyRow(1, 36_000).with(3, 'Офис после ремонта')));
  expect(await owner.listing(repriced!)).toMatchObject({ status: 'in_review', price: 153_000 });
  expect((await previewFile(owner, table(agencyRow(70)))).missingCount).toBe(0);
});

it('gives a draft no price whose unit is in doubt, until the unit is chosen', async () => {
  const owner = await market.newPerson();
  const file = csv('Адрес;Площадь;Аренда', 'Москва, Лесная, 1;200;24000');
  expect((await importFile(market, owner, file)).rows).toMatchObject([
    { outcome: 'incomplete', listing: { price: 24_000 } },
  ]);
  expect(await mine(owner)).toMatchObject([{ price: null }]);
  await importFile(market, owner, file, { options: { rentUnit: 'm2_year' } });
  expect(await mine(owner)).toMatchObject([{ price: 400_000 }]);
});

it('never merges identical units, and does not guess between them', async () => {
  const owner = await market.newPerson();
  const [twin, single] = [withoutId(agencyRow(1)), withoutId(agencyRow(2))];
  expect(outcomes(await importFile(market, owner, table(twin, twin, single)))).toEqual(Array(3).fill('incomplete'));
  expect(outcomes(await importFile(market, owner, table(single, twin, twin)))).toEqual(Array(3).fill('unchanged'));

  const { rows } = await importFile(
    market,
    owner,
    table(twin.with(8, 1_2000), single.with(4, 'Москва, Лесная улица, 2').with(3, 'Иначе')),
  );
  expect(rows).toMatchObject([
    { outcome: 'skipped', problems: [{ text: { en: expect.stringContaining('Ambiguous') } }] },
    { outcome: 'changed' },
  ]);
  expect(await mine(owner)).toHaveLength(3);
});

it('refuses a repeated id, and does not overwrite other premises that another file numbered alike', async () => {
  const owner = await market.newPerson();
  expect(outcomes(await importFile(market, owner, table(agencyRow(1), agencyRow(2).with(0, 'A-1'))))).toEqual([
    'incomplete',
    'skipped',
  ]);
  expect(outcomes(await importFile(market, owner, table(agencyRow(9).with(0, 'A-1'))))).toEqual(['incomplete']);
  expect(outcomes(await importFile(market, owner, table(agencyRow(1))))).toEqual(['unchanged']);
});

it('resumes after an interruption, with two workers at once, and makes no duplicates', async () => {
  const owner = await market.newPerson();
  const file = table(...Array.from({ length: 18 }, (_, number) => withoutId(agencyRow(number))));
  const { id } = await previewFile(owner, file);
  await inTransaction(market.services, (work) =>
    startImport(work, { id: owner.id, role: 'user', memberships: [] }, id),
  );
  const needs = readingTheSameRows();
  await Promise.all([advanceImport(needs, id, 0), advanceImport(needs, id, 0)]);
  expect((await owner.call(importsApi.latest)).latest).toMatchObject({
    state: 'writing',
    progress: { done: 5, total: 18 },
  });
  expect((await owner.attempt(importsApi.upload, { file: { name: 'a', bytes: file } })).body.code).toBe(
    'import_running',
  );

  await market.travel(3 * MINUTE);
  await market.runScheduled('resume-imports');
  await market.runJobs();
  expect(await mine(owner)).toHaveLength(18);
});

it('sees the drafts that an earlier preview wrote while the file was being read', async () => {
  const owner = await market.newPerson();
  const bytes = table(agencyRow(1), agencyRow(2));
  const earlier = await previewFile(owner, bytes);
  const needs = interruptedAfter(
    market,
    ([row]) => row?.['ids'] === null,
    () => writeImport(market, owner, earlier),
  );
  const preview = await previewUpload(needs, await owner.call(accountsApi.me), { name: 'listings', bytes });
  expect(preview.counts).toMatchObject({ unchanged: 2, incomplete: 0 });
});

it('does not write over a listing that was edited after the preview', async () => {
  const owner = await market.newPerson();
  const id = (await importFile(market, owner, table(agencyRow(1)))).rows[0]!.listingId!;
  const preview = await previewFile(owner, table(agencyRow(1, 30_000)));
  await owner.changeListing(id, { price: 99_000 });
  await owner.call(importsApi.start, { params: preview });
  await market.runJobs();
  expect(await rowsOf(owner, preview)).toMatchObject([{ outcome: 'skipped' }]);
  expect((await owner.listing(id)).price).toBe(99_000);
});

it('keeps an import to its owner, and refuses a bad archive without losing the preview', async () => {
  const owner = await market.newPerson();
  const params = await previewFile(owner, table(agencyRow(1)));
  const file = { name: 'photos.zip', bytes: Buffer.from('not a zip') };
  for (const endpoint of [importsApi.rows, importsApi.missing, importsApi.start, importsApi.submit, importsApi.stop]) {
    expect((await market.curator.attempt(endpoint, { params })).status).toBe(404);
  }
  expect((await market.curator.attempt(importsApi.addArchive, { params, file })).status).toBe(404);
  expect((await owner.attempt(importsApi.addArchive, { params, file })).body.code).toBe('archive_unreadable');
  expect((await owner.attempt(importsApi.upload, { file })).body.code).toBe('import_unreadable');
  expect((await owner.call(importsApi.latest)).latest).toMatchObject({ id: params.id, state: 'preview' });
});
