import { read, utils } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { dealsApi } from '#shared/deals/deals-api';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { listingsApi } from '#shared/listings/listings-api';
import { DAY } from '#shared/time/durations';
import { importFile, previewFile, rowsOf } from '../../../test/actors/imports.ts';
import { sheet, workbook } from '../../../test/import-files.ts';
import { sharedMarketplace, travelToNoon } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

const EVERY_FACT = {
  metroStation: 'Тверская',
  metroMinutes: 4,
  floor: -1,
  floorsTotal: 9,
  vat: 'added',
  vatPct: 7,
  runningCosts: 12_345.67,
  commission: 50,
  ceilingM: 3.125,
  powerKw: 0,
  separateEntrance: true,
  shopWindows: false,
  waterAndDrain: true,
  extraction: false,
  loadingGate: false,
  parking: true,
  buildingClass: 'B+',
  condition: 'furnished',
  cadastralNumber: '77:01:0001001:1234',
} as const;

it('finds my listings by words and status, with counts, and nobody else’s', async () => {
  const owner = await market.newPerson();
  await market.owner.draftListing({ title: 'Тёплый склад' });
  const draft = await owner.draftListing({ title: 'Тёплый склад 100%', photos: [] });
  const sent = await owner.submitListing({ title: 'Склад' });
  await owner.draftListing({ title: 'Офис' });

  const found = await owner.call(cabinetApi.listings, { query: { q: 'СКЛАД тверская', status: 'draft' } });
  expect(found).toMatchObject({
    items: [{ id: draft.id, needs: ['photos'] }],
    counts: { draft: 1, in_review: 1, published: 0 },
  });
  expect((await owner.call(cabinetApi.listings, { query: { q: 'теплый' } })).items).toHaveLength(1);
  expect((await owner.call(cabinetApi.listings, { query: { q: '%' } })).items).toHaveLength(1);
  expect((await owner.call(cabinetApi.listings, { query: { status: 'in_review' } })).items).toMatchObject([
    { id: sent.id },
  ]);
});

it('acts in bulk on what it can, and says why not on the rest', async () => {
  const owner = await market.newCurator();
  const [good, bare] = [await owner.draftListing(), await owner.draftListing({ photos: [] })];
  const foreign = await market.publish();
  expect(await owner.call(cabinetApi.bulk, { body: { action: 'submit', ids: [bare.id, good.id] } })).toMatchObject({
    doneCount: 1,
    refused: [{ id: bare.id, message: expect.stringContaining('Add at least one photo') }],
  });
  await market.curator.approve(await owner.listing(good.id));
  for (const action of ['confirm', 'archive'] as const) {
    const result = await owner.call(cabinetApi.bulk, { body: { action, ids: [good.id, foreign.id] } });
    expect(result).toMatchObject({ doneCount: 1, refused: [{ id: foreign.id, code: 'forbidden' }] });
  }
  expect((await owner.listing(good.id)).status).toBe('archived');
});

it('copies only my own listing, as a draft', async () => {
  const original = await market.publish(EVERY_FACT);
  const copy = await market.owner.call(cabinetApi.copy, { params: original });
  expect(copy).toMatchObject({
    status: 'draft',
    photos: original.photos,
    ceilingM: 3.125,
    cadastralNumber: null,
    checks: {},
  });
  expect((await market.seeker.attempt(cabinetApi.copy, { params: original })).status).toBe(403);
});

it('counts views, favourites and requests by day', async () => {
  await travelToNoon(market);
  const owner = await market.newPerson();
  const { id: listingId } = await market.publish({}, owner);
  await market.seeker.listing(listingId);
  await market.seeker.call(favouritesApi.add, { params: { listingId } });
  await market.travel(DAY);
  await market.seeker.call(dealsApi.start, { body: { listingId } });
  await market.services.popularity.write();

  const { days } = await owner.call(cabinetApi.interest, { query: { listingId } });
  expect(days).toHaveLength(30);
  expect(days.slice(-2)).toMatchObject([
    { views: 1, favourites: 1, requests: 0 },
    { views: 0, favourites: 0, requests: 1 },
  ]);
  expect((await owner.call(cabinetApi.listings)).items).toMatchObject([
    { viewCount: 1, favouriteCount: 1, requestCount: 1 },
  ]);
  expect((await market.seeker.attempt(cabinetApi.interest, { query: { listingId } })).status).toBe(404);
});

it.each(['en', 'ru'])('exports in %s a workbook that imports back unchanged, with text as text', async (language) => {
  const owner = await market.newPerson();
  const title = '=HYPERLINK("x") Итого';
  await market.publish(
    {
      ...EVERY_FACT,
      title,
      cadastralValue: 5e6,
      tenantRent: 90_000,
      tenantLeaseEnd: '2031-03-31',
      tenantIndexationPct: 4.5,
      tenantName: 'ООО «Аптека 36»',
      tenantBusiness: 'Аптека',
      tenantInn: '0274062111',
      tenantMayLeave: true,
      tenantNoticeMonths: 6,
    },
    owner,
  );
  await owner.submitListing({
    type: 'free_use',
    dealKind: 'rent',
    price: 100.005,
    areaM2: 1.234,
    city: 'г. Москва',
    lat: 55.75771234567891,
    vat: 'none',
    deposit: 2,
    rentFreeMonths: 2,
    indexationPct: 7,
    minTermMonths: 11,
    condition: 'needs_repair',
    title: 'Квартира  под офис',
    description: '+7 <b>жирно</b> &amp; _x0041_\r\nвторая\u00a0строка\t\u0007 👩‍💻',
  });
  await owner.call(listingsApi.create, { body: {} });

  const { bytes } = await owner.attempt(cabinetApi.export, { headers: { 'accept-language': language } });
  const cells = Object.values(Object.values(read(bytes).Sheets)[0]!);
  expect(cells.find(({ v }) => v === title)).toMatchObject({ t: 's' });
  expect(cells.filter(({ f }) => f)).toEqual([]);

  const preview = await previewFile(owner, bytes, { options: { type: 'office', dealKind: 'rent' } });
  const rows = await rowsOf(owner, preview);
  expect(rows.map(({ outcome, before }) => [outcome, before])).toEqual(Array(3).fill(['unchanged', {}]));
  expect(preview.layouts[0]?.columns.filter(({ field }) => !field)).toHaveLength(1);
  expect(rows[0]).toMatchObject({
    problems: [],
    listing: {
      ...EVERY_FACT,
      tenantRent: 90_000,
      tenantLeaseEnd: '2031-03-31',
      tenantInn: '0274062111',
      tenantMayLeave: true,
    },
  });
  expect(rows[1]?.listing).toMatchObject({
    price: 100.005,
    deposit: 2,
    rentFreeMonths: 2,
    indexationPct: 7,
    vat: 'none',
  });
});

it('gives a template whose columns the import understands', async () => {
  const owner = await market.newPerson();
  const { bytes } = await owner.attempt(cabinetApi.template, { headers: { 'accept-language': 'ru' } });
  const [headers = [], help = []] = Object.values(read(bytes).Sheets).map((each) =>
    utils.sheet_to_json<string[]>(each, { header: 1 }),
  );
  const row = ['7', 'Склад', 'Аренда', 'Склад', 'Мира, 2', 'Тула', 54.19, 37.61, 300, 1, 12_000, 'за м² в год'];
  const filled = workbook({ Объявления: sheet([...headers, row]), 'Как заполнять': sheet(help) });
  const { rows, layouts } = await importFile(market, owner, filled);
  expect(layouts[0]?.columns.filter(({ field }) => !field)).toEqual([]);
  expect(rows).toMatchObject([{ externalId: '7', listing: { type: 'warehouse', price: 300_000 } }]);
});

it('exports only the chosen listings, and never another owner’s', async () => {
  const owner = await market.newPerson();
  const chosen = await owner.draftListing({ title: 'Выбранное' });
  await owner.draftListing({ title: 'Оставленное' });
  const foreign = await market.owner.draftListing({ title: 'Чужое' });

  const { bytes } = await owner.attempt(cabinetApi.exportChosen, { body: { ids: [chosen.id, foreign.id] } });
  const values = Object.values(Object.values(read(bytes).Sheets)[0]!).map(({ v }) => v);
  expect(['Выбранное', 'Оставленное', 'Чужое'].filter((title) => values.includes(title))).toEqual(['Выбранное']);
});
