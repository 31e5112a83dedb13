import sharp from 'sharp';
import { screens } from '#shared/site/screens';
import { publishBuilding } from '../../server/test/actors/buildings.ts';
import { createCompany } from '../../server/test/actors/companies.ts';
import { fileInto, shareShortlist, startShortlist } from '../../server/test/actors/shortlists.ts';
import { expect, screenshot, test } from '../support/test.ts';
import { expectSmoothHandover } from './handover.ts';

const HOSTILE = `</script><img src=x onerror="alert(1)"> $& '"\n</body></head>`;

test('a link shows its listing to messengers, and a hostile title stays text', async ({ market, open }) => {
  const { id } = await market.publish({
    title: HOSTILE,
    description: `${HOSTILE} ${HOSTILE}`,
    dealKind: 'rent',
    price: 300_000,
  });
  const page = await open(`/listings/${id}`);
  await expect(page.locator('kv-listing-headline h2')).toHaveText(HOSTILE);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);

  const content = (name: string) => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await content('title')).toBe(`${HOSTILE.replace('\n', ' ')} — 300 000 ₽ per month`);
  const data = JSON.parse((await page.locator('script[type="application/ld+json"]').textContent())!);
  expect(data).toMatchObject({ name: HOSTILE, offers: { price: 300_000, priceSpecification: { unitCode: 'MON' } } });
  const picture = await fetch((await content('image'))!);
  expect(await sharp(await picture.bytes()).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
});

test('a listing and Search each preload their own code, and not the other’s', async ({ market }) => {
  const { id } = await market.publish();
  const read = async (path: string) => (await fetch(new URL(path, market.url))).text();
  const screensPreloadedBy = async (path: string) => {
    const chunks = (await read(path)).matchAll(/<link rel="modulepreload"[^>]* href="([^"]+)"/g);
    const code = (await Promise.all(Array.from(chunks, ([, name]) => read(name!)))).join();
    return ['kv-search-page', 'kv-listing-page'].filter((screen) => code.includes(screen));
  };
  expect(await screensPreloadedBy(`/listings/${id}`)).toEqual(['kv-listing-page']);
  expect(await screensPreloadedBy('/search')).toEqual(['kv-search-page']);
});

for (const wide of [false, true]) {
  test(`the photo, price and facts show before the app and stay in place, ${wide ? 'wide' : 'on a phone'}`, async ({
    market,
    open,
  }) => {
    const { id } = await market.publish({
      dealKind: 'rent',
      price: 300_000,
      vat: 'added',
      floor: 3,
      floorsTotal: 9,
      powerKw: 35,
    });
    const page = await open('/robots.txt', { wide });
    await expectSmoothHandover(page, `/listings/${id}`, 'kv-listing-page', ['img', '.price', 'dd']);
    await screenshot(page, `shared-link-${wide}`);
  });
}

test('a building, a company and a shared shortlist show before the app, and stay in place', async ({
  market,
  open,
}) => {
  const { seeker } = market;
  const { building, units } = await publishBuilding(market, [{ unit: '201' }, { unit: '202' }]);
  const page = await open('/robots.txt');
  await expectSmoothHandover(page, screens.building(building.id), 'kv-building-page', ['img', '.lead p']);

  const company = await createCompany(market.owner);
  await market.publish({ companyId: company.id });
  const top = ['.card h2', '.section-title', '.listing-card img', '.price'];
  await expectSmoothHandover(await open('/robots.txt'), screens.company(company.id), 'kv-company-page', top);

  const list = await startShortlist(seeker, '<img src=x> $&');
  for (const unit of units) await fileInto(seeker, list, unit, { note: 'Торгуемся' });
  const path = screens.sharedShortlist((await shareShortlist(seeker, list)).key);
  const markup = await (await fetch(market.url + path)).text();
  expect(markup).not.toMatch(/<img src=x>|Торгуемся/);
  const parts = ['img', '.price', '.card-grid > :last-child .price'];
  await expectSmoothHandover(await open('/robots.txt'), path, 'kv-shared-shortlist-page', parts);
});

test('Search shows its first cards before the app, and they stay in place', async ({ market, open }) => {
  const isPainted = async (path: string) => {
    const markup = await (await fetch(market.url + path)).text();
    expect(markup).toContain('<kv-app>');
    return markup.includes('kv-first-paint');
  };
  expect(await isPainted('/search')).toBe(false);
  const { id } = await market.publish({
    metroStation: HOSTILE.replace('\n', ''),
    dealKind: 'rent',
    price: 300_000,
    vat: 'added',
    floor: 3,
  });
  await market.owner.submitListing();
  const links = {
    'dealKind=rent': true,
    'utm_source=x': true,
    'dealKind=sale': false,
    'view=map': false,
    'sort=distance&lat=1&lon=1': false,
    'priceTo=x&q=%00': false,
  };
  for (const [query, expected] of Object.entries(links))
    expect(await isPainted(`/search?${query}`), query).toBe(expected);

  const page = await open('/robots.txt');
  await expectSmoothHandover(
    page,
    '/',
    'kv-search-page',
    ['.control', '.pill', '.words', '.search-intro .pill', 'img', '.price', '.facts', '.text .chip'],
    async () => {
      await expect(page.locator('#kv-first-paint a')).toHaveAttribute('href', `/listings/${id}`);
      await expect(page.locator('#kv-first-paint .metro')).toContainText('<img src=x');
    },
  );
});

test('a listing that is not published is a 404 that reveals nothing, and is not in the sitemap', async ({ market }) => {
  const [published, hidden] = [await market.publish(), await market.owner.submitListing({ title: 'Секретный склад' })];
  const read = async (path: string) => {
    const reply = await fetch(market.url + path);
    return [reply.status, await reply.text()] as const;
  };

  const unknown = await read(`/listings/${crypto.randomUUID()}`);
  expect(unknown[0]).toBe(404);
  expect(await read(`/listings/${hidden.id}`)).toEqual(unknown);
  expect(await read('/listings/nonsense')).toEqual(unknown);
  expect((await read(`/listings/${hidden.id}/preview.jpg`))[0]).toBe(404);

  expect((await read('/robots.txt'))[1]).toContain(`Sitemap: ${market.url}/sitemap.xml`);
  for (const path of ['/sitemap.xml', `/sitemap-${published.id.slice(0, 2)}.xml`]) {
    expect((await read(path))[1]).toContain(`<loc>${market.url}/listings/${published.id}</loc>`);
  }
  expect((await read('/sitemap.xml'))[1]).not.toContain(hidden.id);
});
