import { read, utils } from '@e965/xlsx';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { investmentApi } from '#shared/investment/investment-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();
const BASIC = {
  price: 10_000_000,
  monthlyRent: 120_000,
  monthlyCosts: 20_000,
  oneTimeCosts: 0,
  vacancyPct: 0,
  years: 10,
};

it('saves, changes and deletes a scenario that nobody else can reach', async () => {
  const { seeker, curator } = market;
  const listing = await market.publish();
  const saved = await seeker.call(investmentApi.save, { body: { ...BASIC, listingId: listing.id } });
  expect(saved).toMatchObject({
    taxRegime: 'none',
    areaM2: 100,
    result: { profit: 12_000_000, irrPct: expect.closeTo(12, 6) },
  });

  const params = { id: saved.id };
  const changed = await seeker.call(investmentApi.change, { params, body: { name: 'Со вкладом', depositRatePct: 12 } });
  expect(changed).toMatchObject({
    ...BASIC,
    name: 'Со вкладом',
    result: { walkAwayPrice: expect.closeTo(10_000_000, 2) },
  });
  for (const endpoint of [investmentApi.get, investmentApi.change, investmentApi.delete]) {
    expect((await curator.attempt(endpoint, { params })).status).toBe(404);
  }

  await market.owner.changeListing(listing.id, { title: 'Ещё не проверено' });
  expect((await seeker.call(investmentApi.list)).items).toEqual([
    { ...changed, listingTitle: listing.title, isOnSale: false },
  ]);
  await seeker.call(investmentApi.delete, { params });
  expect((await seeker.call(investmentApi.list)).items).toEqual([]);
});

it.each([
  [{ vacancyPct: 101 }, 'vacancyPct'],
  [{ years: 0 }, 'years'],
  [{ years: 51 }, 'years'],
  [{ loanAmount: 1000 }, 'loanYears'],
  [{ loanAmount: 10_000_001, loanYears: 5 }, 'loanAmount'],
])('refuses %j on %s', async (wrong, field) => {
  const body = { ...BASIC, ...wrong, listingId: (await market.publish()).id };
  expect(Object.keys((await market.seeker.attempt(investmentApi.save, { body })).body.fields)).toEqual([field]);
});

it('is for sales only', async () => {
  const body = { ...BASIC, listingId: (await market.publish({ dealKind: 'rent' })).id };
  expect((await market.seeker.attempt(investmentApi.save, { body })).body.code).toBe('not_for_sale');
});

it('says when a scenario’s listing has gone, and lets only its holder save another for it', async () => {
  const [investor, listing] = [await market.newPerson(), await market.publish()];
  const body = { ...BASIC, listingId: listing.id };
  const params = await investor.call(investmentApi.save, { body });
  expect(params.isOnSale).toBe(true);

  await market.owner.changeListing(listing.id, { title: 'Ещё не проверено' });
  expect(await investor.call(investmentApi.get, { params })).toMatchObject({ isOnSale: false });
  expect(await investor.call(investmentApi.save, { body })).toMatchObject({
    listingTitle: listing.title,
    isOnSale: false,
  });
  expect((await market.seeker.attempt(investmentApi.save, { body })).status).toBe(404);
});

it('resells at the price when a scenario has no market value, as those stored without one', async () => {
  const body = { ...BASIC, listingId: (await market.publish()).id, depositRatePct: 12, marketValue: 20_000_000 };
  const params = await market.seeker.call(investmentApi.save, { body });
  expect(params.result.npv).toBeCloseTo(10_000_000 / 1.12 ** 10, 2);

  await sql`update scenarios set inputs = inputs - 'marketValue'`.execute(market.services.db);
  expect(await market.seeker.call(investmentApi.get, { params })).toMatchObject({
    marketValue: null,
    result: { npv: expect.closeTo(0, 2) },
  });
});

it('names the Russian workbook’s sheets in Russian', async () => {
  const { bytes } = await market.guest.attempt(investmentApi.workbook, {
    body: BASIC,
    headers: { 'accept-language': 'ru' },
  });
  expect(read(bytes).SheetNames).toEqual(['Расчёт', 'По годам']);
});

it('keeps a name that looks like a formula as text in the workbook', async () => {
  const { bytes } = await market.guest.attempt(investmentApi.workbook, { body: { ...BASIC, name: '=1+1 <b>&' } });
  const sheet = read(bytes).Sheets.Scenario;
  expect(sheet.A1).toMatchObject({ t: 's', v: 'Investment scenario: =1+1 <b>&' });
  expect(sheet.A1.f).toBeUndefined();
  expect(utils.sheet_to_json(sheet, { header: 1 })).toContainEqual(['Total profit', 12_000_000]);
});

it('compares a listing with asking prices nearby once there are five', async () => {
  const kazan = { lat: 55.79, lon: 49.12, city: 'Казань' };
  const { id } = await market.publish(kazan);
  const marketNow = () => market.guest.call(investmentApi.market, { params: { id } });
  for (const millions of [6, 7, 8, 9]) await market.publish({ ...kazan, price: millions * 1_000_000 });
  expect(await marketNow()).toEqual({ similar: null, rents: null });

  await market.publish({ ...kazan, price: 20_000_000 });
  for (const thousands of [60, 70, 80, 90, 100])
    await market.publish({ ...kazan, dealKind: 'rent', price: thousands * 1000 });
  expect(await marketNow()).toMatchObject({
    similar: { count: 5, pricePerM2: { lower: 70_000, median: 80_000, upper: 90_000 } },
    rents: { count: 5, pricePerM2: { median: 800 } },
  });
});
