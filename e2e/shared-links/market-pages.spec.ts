import { listingsApi } from '#shared/listings/listings-api';
import { MINUTE } from '#shared/time/durations';
import { cardsOn } from '../search/search-screen.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';
import { expectSmoothHandover } from './handover.ts';

const OFFICE = { type: 'office', dealKind: 'rent', city: 'Казань', lat: 55.79, lon: 49.12, areaM2: 100 } as const;
const CITY_PAGE = `/search?city=${encodeURIComponent('Казань')}&dealKind=rent&types=office`;

const read = async (url: string) => (await (await fetch(url)).text()).replaceAll('&amp;', '&').replace(/\s/g, ' ');

test('five listings earn a city and a district a page, which opens as Search with its filters', async ({
  market,
  open,
}) => {
  const district = { ...OFFICE, address: 'Вахитовский район, улица Баумана, 5' };
  const ids: string[] = [];
  for (const price of [100_000, 200_000, 300_000, 900_000]) ids.push((await market.publish({ ...district, price })).id);
  await market.publish({ ...district, dealKind: 'sale' });
  await market.owner.submitListing(district);
  expect(await read(market.url + CITY_PAGE)).not.toContain('rel="canonical"');
  expect(await read(`${market.url}/sitemap.xml`)).not.toContain('/search');

  const fifth = await market.publish({ ...district, price: 250_000 });
  await market.travel(10 * MINUTE);
  const markup = await read(`${market.url}/search?utm_source=x&types=office&dealKind=rent&city=казань`);
  expect(markup).toContain('<title>Аренда офисов в Казани</title>');
  expect(markup).toContain(`<link rel="canonical" href="${market.url + CITY_PAGE}" />`);
  expect(markup).toContain('5 помещений. Медиана: 250 000 ₽/мес · 2 500 ₽/м²');
  for (const id of ids) expect(markup).toContain(`href="/listings/${id}"`);
  expect(await read(`${market.url + CITY_PAGE}&priceTo=999999`)).not.toContain('rel="canonical"');

  const listed = async (path: string) =>
    Array.from((await read(market.url + path)).matchAll(/<loc>([^<]+\/search[^<]+)/g), ([, url]) => url!);
  const addresses = await listed('/sitemap.xml');
  expect(addresses).toEqual([market.url + CITY_PAGE, expect.stringContaining('districts=')]);
  expect(await listed('/sitemap-markets.xml')).toEqual(addresses);
  expect(await read(addresses[1]!)).toContain('<title>Аренда офисов в Казани, Вахитовский район</title>');
  expect(markup).toContain(`href="${addresses[1]!.replace(market.url, '')}"`);

  const page = await open('/robots.txt', { language: 'ru' });
  await expectSmoothHandover(page, CITY_PAGE, 'kv-search-page', ['.name', '.search-intro .pill', 'img', '.price']);
  await expect(page).toHaveURL(CITY_PAGE);
  await expect(page).toHaveTitle('Аренда офисов в Казани · Квадрат');
  await expect(page.getByRole('button', { name: 'Фильтры · 3' })).toBeVisible();
  await screenshot(page, 'market-page');
  await expectAccessible(page);
  await expectFits(page);
  await page.getByRole('link', { name: 'Вахитовский район', exact: true }).click();
  await expect(page).toHaveURL(/districts=/);
  await expect(page).toHaveTitle('Поиск · Квадрат');

  await market.owner.call(listingsApi.archive, { params: { id: fifth.id }, body: {} });
  expect(await read(market.url + CITY_PAGE)).not.toContain('rel="canonical"');
});

test('a hostile city stays text on its page and in the sitemap', async ({ market, open }) => {
  const city = `</title></script><img src=x> $& "'`;
  const { id } = await market.publish(OFFICE);
  for (let more = 0; more < 4; more++) await market.publish(OFFICE);
  await market.services.db.updateTable('listings').set({ city }).execute();

  const sitemap = await read(`${market.url}/sitemap.xml`);
  expect(sitemap).not.toContain('<img');
  const address = /<loc>([^<]+)/.exec(sitemap)![1]!;
  const markup = await read(address);
  expect(markup).toContain(`/listings/${id}`);
  expect(markup).not.toContain('<img src=x');
  const page = await open(address);
  await expect(page.locator('kv-market-heading .name')).toHaveText(`Offices for rent in ${city}`);
  await expect(cardsOn(page).first()).toBeVisible();
});
