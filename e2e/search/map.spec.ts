import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { openStandIn, type Answer } from '../../server/test/stand-in.ts';
import { shareOfMap as shareOf } from '../support/map-colour.ts';
import { expect, expectAccessible, expectFits, test } from '../support/test.ts';
import { cardsOn } from './search-screen.ts';

const NOTICE = 'The map could not be loaded, so here is the list.';

/** Counts the dark pixels, which are those of names, in an area of the map without its marks. */
async function inkIn(page: Page, clip: { x: number; y: number; width: number; height: number }): Promise<number> {
  const picture = await page.screenshot({ clip, style: 'kv-map button { visibility: hidden }' });
  return (await sharp(picture).greyscale().raw().toBuffer()).filter((shade) => shade < 110).length;
}

/** A green square over Moscow. It is drawn only if the library's worker runs. */
const GREEN = '#00aa55';
const SQUARE = [
  [
    [36, 55],
    [39, 55],
    [39, 57],
    [36, 57],
    [36, 55],
  ],
];
const STYLE = {
  version: 8,
  sources: { square: { type: 'geojson', data: { type: 'Polygon', coordinates: SQUARE } } },
  layers: [{ id: 'square', type: 'fill', source: 'square', paint: { 'fill-color': GREEN } }],
};

test('the bundled map draws, with clusters, price pins, a mini card and the list for one point', async ({
  market,
  open,
}) => {
  const inKazan = {
    city: 'Казань',
    lat: 55.79,
    lon: 49.12,
    description: 'Помещение для проверки карты в центре города.',
  };
  await market.publish({ ...inKazan, title: 'Первый этаж' });
  await market.publish({ ...inKazan, title: 'Второй этаж' });
  await market.publish({ ...inKazan, title: 'Отдельный дом', lat: 55.82, lon: 49.15, price: 12_500_000 });
  await market.publish({ ...inKazan, title: 'На Балтике', city: 'Калининград', lat: 54.71, lon: 20.51 });
  const page = await open('/search?q=карты');
  await page.getByRole('button', { name: 'Map' }).click();
  await expect.poll(() => shareOf(page, '#f1efe8'), 'land').toBeGreaterThan(0.4);
  await expect.poll(() => shareOf(page, '#b9d6ee'), 'water').toBeGreaterThan(0.03);

  await page.getByRole('button', { name: '3 listings' }).click();
  await page.getByRole('button', { name: '2 listings' }).click();
  const chosen = page.getByRole('region', { name: 'At this point' }).getByRole('article');
  await expect(chosen).toHaveText([/этаж/, /этаж/]);
  await expectAccessible(page);
  await expectFits(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: '12,5 млн' }).click();
  await expect(chosen).toHaveText([/Отдельный дом/]);
  await chosen.click();
  await expect(page).toHaveURL(/\/listings\//);
  await expect(chosen).toBeHidden();

  await page.goBack();
  await page.getByRole('button', { name: 'List', exact: true }).click();
  await expect(cardsOn(page)).toHaveCount(3);
  await page.getByRole('button', { name: 'Remove filter: Map area' }).click();
  await expect(page.getByText('4 listings')).toBeVisible();
});

test('a worker that cannot be fetched gives the list with a notice, and Retry draws the map', async ({
  market,
  open,
}) => {
  await market.publish();
  const page = await open('/search');
  await page.context().route('**/map-workers/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Map' }).click();
  await expect(page.getByText(NOTICE)).toBeVisible();

  await page.context().unroute('**/map-workers/**');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.locator('kv-map')).toHaveAttribute('aria-busy', 'false');
});

test('a city’s name moves out from under a cluster', async ({ market, open }) => {
  // From afar, the first pair stands on Moscow and the second just under it.
  for (const lat of [55.75, 55.75, 52.6, 52.6]) await market.publish({ lat, lon: 37.6 });
  const page = await open('/search?view=map&bbox=20,45,60,65');
  const clusters = page.getByRole('button', { name: '2 listings' });
  await expect(clusters).toHaveCount(2);
  for (const cluster of await clusters.all()) {
    const { x, y } = (await cluster.boundingBox())!;
    await expect
      .poll(() => inkIn(page, { x: x - 70, y: y - 70, width: 184, height: 184 }), 'around')
      .toBeGreaterThan(50);
    await expect.poll(() => inkIn(page, { x: x + 6, y: y + 6, width: 32, height: 32 }), 'under').toBe(0);
  }
});

test('Mapbox GL draws with a token, beside the list, and each highlights the other', async ({ newMarket, open }) => {
  const mapbox = await openStandIn(({ url }) => ({ body: url.pathname.startsWith('/styles/v1/') ? STYLE : {} }));
  const market = await newMarket({ MAPBOX_TOKEN: 'pk.eyJ1IjoidGVzdCJ9.test', MAPBOX_API_URL: mapbox.url });
  await market.publish({ price: 7_000_000 });
  const page = await open('/search', { market, wide: true });
  await expect.poll(() => shareOf(page, GREEN)).toBeGreaterThan(0.9);
  await expect(page.locator('canvas.mapboxgl-canvas')).toBeVisible();
  expect(mapbox.asked[0]?.url.searchParams.get('access_token')).toMatch(/^pk\./);

  const pin = page.getByRole('button', { name: '7 млн' });
  await cardsOn(page).hover();
  await expect(pin).toHaveClass(/lit/);
  await page.mouse.move(0, 0);
  await expect(cardsOn(page)).not.toHaveClass(/highlighted/);
  await pin.hover();
  await expect(cardsOn(page)).toHaveClass(/highlighted/);
  mapbox.close();
});

test('a refused Mapbox token gives the list with a notice', async ({ newMarket, open }) => {
  const withTiles = {
    ...STYLE,
    sources: {
      ...STYLE.sources,
      streets: { type: 'vector', tiles: ['mapbox://tiles/mapbox.streets/{z}/{x}/{y}.pbf'] },
    },
    layers: [...STYLE.layers, { id: 'roads', type: 'line', source: 'streets', 'source-layer': 'road' }],
  };
  const refusal = { status: 401, body: { message: 'Not Authorized - Invalid Token' } };
  const mapbox = await openStandIn(({ url }) =>
    url.pathname.startsWith('/styles/v1/') ? { body: withTiles } : refusal,
  );
  const market = await newMarket({ MAPBOX_TOKEN: 'pk.eyJ1IjoidGVzdCJ9.revoked', MAPBOX_API_URL: mapbox.url });
  await market.publish();
  const page = await open('/search?view=map', { market });
  await expect(page.getByText(NOTICE)).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(1);
  mapbox.close();
});

test('a street style that fails or stalls gives the list with a notice, and Retry draws it', async ({
  newMarket,
  open,
}) => {
  let answer: Answer = { status: 503, body: {} };
  const tiles = await openStandIn(() => answer);
  const market = await newMarket({ MAP_STYLE_URL: `${tiles.url}/style.json` });
  await market.publish();
  const page = await open('/search?view=map', { market, prepare: (device) => device.clock.install() });
  await expect(page.getByText(NOTICE)).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(1);

  answer = 'silence';
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: '10 млн' })).toBeVisible();
  await page.clock.fastForward('00:16');
  await expect(page.getByText(NOTICE)).toBeVisible();

  answer = { body: STYLE };
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => shareOf(page, GREEN)).toBeGreaterThan(0.8);
  tiles.close();
});
