import { expect, it } from 'vitest';
import { importsApi } from '#shared/imports/imports-api';
import {
  importFile,
  myListings,
  photoArchive,
  previewFile,
  publishFile,
  rowsOf,
} from '../../../../test/actors/imports.ts';
import { agencyRow, agencyTable, csv } from '../../../../test/import-files.ts';
import { sharedMarketplace } from '../../../../test/marketplace.ts';

const market = sharedMarketplace();

const outcomes = ({ rows }: { rows: { outcome: string }[] }) => rows.map(({ outcome }) => outcome);
const units = (...numbers: number[]) => agencyTable(...numbers.map((number) => agencyRow(number)));

/** It has no ids, its rents have no unit, and the area on offer is not in the column called «Площадь». */
const weekly = (...rates: number[]) =>
  csv(
    'Адрес;Тип;Площадь;В аренду сейчас;Аренда',
    ...rates.map((rate, place) => `Москва, Лесная, ${place + 1};Офис;5000;${90 + place};${rate}`),
  );
const CORRECTIONS = { rentUnit: 'm2_year', columns: { '0:2': null, '0:3': 'areaM2' } } as const;

it('reads next week’s file as it read the last, and says so', async () => {
  const owner = await market.newPerson();
  await importFile(market, owner, weekly(28_000, 24_000, 12_000), { options: CORRECTIONS });
  const next = await importFile(market, owner, weekly(28_000, 36_000, 12_000));

  expect(outcomes(next)).toEqual(['unchanged', 'changed', 'unchanged']);
  expect(next).toMatchObject({
    options: CORRECTIONS,
    remembered: { choices: CORRECTIONS },
    source: { name: 'listings' },
  });
  const listings = (await myListings(owner)).map(({ areaM2, price }) => [areaM2, price]);
  expect(listings.sort()).toEqual([
    [90, 210_000],
    [91, 273_000],
    [92, 92_000],
  ]);

  const { items } = await owner.call(importsApi.sources);
  expect(items).toMatchObject([{ id: next.source?.id, kind: 'table', listingCount: 3 }]);
  expect((await owner.call(importsApi.runs, { params: items[0]! })).items).toMatchObject([
    { finishedAt: expect.any(String), counts: { changed: 1, unchanged: 2 }, problem: null },
    { counts: { incomplete: 3 } },
  ]);
});

it('follows a corrected column that has moved, and lets a choice be taken back', async () => {
  const owner = await market.newPerson();
  await importFile(market, owner, weekly(28_000), { options: CORRECTIONS });
  const moved = csv('Заметки;В аренду сейчас;Адрес;Тип;Площадь;Аренда', 'нет;90;Москва, Лесная, 1;Офис;5000;28000');
  expect(outcomes(await importFile(market, owner, moved))).toEqual(['unchanged']);

  const preview = await previewFile(owner, moved, { options: { rentUnit: null } });
  expect(await rowsOf(owner, preview)).toMatchObject([{ listing: { areaM2: 90, price: 28_000 } }]);
});

it('lends corrections to another file with the same headers, but not what was said of its premises', async () => {
  const owner = await market.newPerson();
  const file = (address: string) => csv('Адрес;Площадь;В аренду сейчас;Аренда', `${address};5000;90;28000`);
  const columns = { '0:1': null, '0:2': 'areaM2' } as const;
  await importFile(market, owner, file('Лесная, 1'), {
    options: { ...CORRECTIONS, columns, city: 'Москва', type: 'office' },
  });
  const other = await importFile(market, owner, file('Баумана, 7'));
  expect(other.source).toBeNull();
  expect(other.rows[0]?.listing).toMatchObject({ areaM2: 90, price: 210_000 });
  expect(other.rows[0]?.listing).not.toHaveProperty('city');
});

it('keeps apart two files that number their rows alike', async () => {
  const owner = await market.newPerson();
  const offices = await publishFile(market, owner, units(1, 2), { archive: await photoArchive('A-1.jpg', 'A-2.jpg') });
  const warehouse = (number: number, rate = 6000) =>
    agencyRow(number, rate).with(1, 'Склад').with(4, `Казань, Тэцевская, ${number}`).with(5, '55.85, 49.08');

  const kazan = await importFile(market, owner, agencyTable(warehouse(1), warehouse(2)));
  expect(kazan).toMatchObject({ source: null, missingCount: 0, counts: { incomplete: 2 } });
  const again = await importFile(market, owner, agencyTable(warehouse(1, 7200), warehouse(2)));
  expect(again.rows).toMatchObject([
    { outcome: 'changed', listingId: kazan.rows[0]?.listingId },
    { outcome: 'unchanged' },
  ]);
  expect(outcomes(await importFile(market, owner, units(1, 2)))).toEqual(['unchanged', 'unchanged']);

  const reused = await importFile(market, owner, agencyTable(agencyRow(1), warehouse(2).with(4, 'Казань, Южная, 9')), {
    options: { source: (await previewFile(owner, units(1, 2))).source?.id },
  });
  expect(reused).toMatchObject({ missingCount: 1, counts: { unchanged: 1, incomplete: 1 } });
  for (const id of offices) expect(await owner.listing(id)).toMatchObject({ type: 'office', status: 'published' });
});

it.each([
  ['another address with no point', agencyRow(2).with(4, 'Москва, Садовая, 5').with(5, '')],
  ['another unit of the building', agencyRow(2).with(1, 'Склад').with(6, 700)],
  ['the same unit under another id', agencyRow(2, 30_000).with(0, 'B-2')],
  ['a new area and no id', agencyRow(2).with(0, '').with(6, 55)],
])('asks about %s, and does as it is told', async (_, row) => {
  const owner = await market.newPerson();
  const id = (await importFile(market, owner, units(1, 2))).rows[1]?.listingId;
  const [file, before] = [agencyTable(agencyRow(1), row), await myListings(owner)];

  const unanswered = await importFile(market, owner, file);
  expect(unanswered).toMatchObject({ attentionCount: 1, questionCount: 1 });
  expect(unanswered.rows[1]).toMatchObject({ outcome: 'skipped', question: { kind: 'same_listing', listingId: id } });
  expect(await myListings(owner)).toEqual(before);

  const asNew = await previewFile(owner, file, { options: { answerAll: 'new' } });
  expect(asNew).toMatchObject({ questionCount: 0, counts: { incomplete: 1, changed: 0 } });
  const updated = await importFile(market, owner, file, { options: { answers: { 1: 'update' } } });
  expect(updated.rows[1]).toMatchObject({ outcome: 'changed', listingId: id });
  expect(outcomes(await importFile(market, owner, file))).toEqual(['unchanged', 'unchanged']);
});

it('does not shift listings when ids are row numbers and a row has gone', async () => {
  const owner = await market.newPerson();
  const room = (id: number, area: number) => agencyRow(1).with(0, id).with(6, area);
  const first = await importFile(market, owner, agencyTable(room(1, 20), room(2, 30), room(3, 40)));
  const { rows } = await importFile(market, owner, agencyTable(room(1, 30), room(2, 40)));
  expect(rows.map(({ question }) => question?.listingId)).toEqual(
    first.rows.slice(1).map(({ listingId }) => listingId),
  );
});

it('takes a list of ids and prices only while one source has those ids', async () => {
  const owner = await market.newPerson();
  const prices = (price: number) => csv('ID;Сделка;Цена в месяц', `A-1;Аренда;${price}`);
  await importFile(market, owner, units(1));
  expect(outcomes(await importFile(market, owner, prices(110_000)))).toEqual(['changed']);
  await importFile(market, owner, agencyTable(agencyRow(50).with(0, 'A-1')));
  expect(await importFile(market, owner, prices(120_000))).toMatchObject({ attentionCount: 1, counts: { skipped: 1 } });
});

it('counts a price that cannot be read as needing attention, never as unchanged', async () => {
  const owner = await market.newPerson();
  const archive = await photoArchive('A-1.jpg', 'A-2.jpg', 'A-3.jpg', 'A-4.jpg');
  await publishFile(market, owner, units(1, 2, 3, 4), { archive });
  const rows = ['14.500', '38-39 млн', '45', 24_000].map((rate, place) => agencyRow(place + 1).with(8, rate));
  const params = await importFile(market, owner, agencyTable(...rows, agencyRow(5).with(1, 'Квартира')));

  expect((await owner.call(importsApi.latest)).latest).toMatchObject({ attentionCount: 3, counts: { unchanged: 1 } });
  const { items } = await owner.call(importsApi.rows, { params, query: { attention: true } });
  expect(items.map(({ externalId }) => externalId)).toEqual(['A-1', 'A-2', 'A-3']);
});

it.each([
  ['price', (number: number) => agencyRow(number, 2400)],
  ['area', (number: number) => agencyRow(number).with(6, 500)],
  ['place', (number: number) => agencyRow(number).with(5, '55.9, 37.7')],
])('writes a change of most listings’ %s only after a second look at that very preview', async (what, changed) => {
  const owner = await market.newPerson();
  await importFile(market, owner, units(1, 2, 3, 4, 5));
  expect((await previewFile(owner, agencyTable(changed(1), changed(2), agencyRow(3)))).secondLook).toBeNull();

  const params = await previewFile(owner, agencyTable(changed(1), changed(2), changed(3), agencyRow(4)));
  expect((await owner.attempt(importsApi.start, { params })).body.code).toBe('import_needs_second_look');
  expect(params.secondLook?.changes).toContainEqual(expect.objectContaining({ what, count: 3, of: 4 }));
  const { secondLook } = await owner.call(importsApi.change, { params, body: { type: 'office' } });
  const start = (confirm?: string) => owner.attempt(importsApi.start, { params, body: { confirm } });
  expect((await start(params.secondLook?.key)).status).toBe(409);
  expect((await start(secondLook?.key)).status).toBe(200);
  await market.runJobs();
  expect((await owner.call(importsApi.latest)).latest).toMatchObject({ state: 'done', counts: { changed: 3 } });
});
