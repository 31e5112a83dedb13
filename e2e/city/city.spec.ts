import { OPEN_FREE_MAP } from '#shared/city/street-map';
import { streetPalettes } from '../../app/src/shared/map/street-palette.ts';
import { houseAt, loadCity } from '../../server/test/city/small-city.ts';
import { shareOfMap } from '../support/map-colour.ts';
import { expect, expectAccessible, expectFits, test } from '../support/test.ts';

const SHOP = {
  city: 'Казань',
  address: 'ул. Руставели, 14',
  ...houseAt('улица Руставели', '14'),
  pointSource: 'address',
} as const;

test('a listing in a loaded city shows its streets in both themes, its stations and its neighbours', async ({
  market,
  open,
}) => {
  const { id } = await market.publish(SHOP);
  await loadCity(market.services);
  const page = await open(`/listings/${id}`);
  const card = page.locator('kv-place-card');
  await expect(card).toContainText('Вахитовский район');
  await expect(card).toContainText('Кремлёвская about 8 min on foot');
  await expect(card.getByRole('row', { name: 'Pharmacies 0 0' })).toBeVisible();
  await expect(card.getByRole('row', { name: 'Pickup points no data no data' })).toBeVisible();

  await card.locator('.map').scrollIntoViewIfNeeded();
  await expect.poll(() => shareOfMap(page, streetPalettes.light.park)).toBeGreaterThan(0.01);
  await expect(card.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();
  await card.getByRole('button', { name: 'Cafés and restaurants' }).click();
  await expect(card.locator('.neighbour')).toHaveCount(2);
  await expect(card.getByRole('status')).toContainText('Чак-чак (16 m), <b>Эчпочмак</b> (470 m)');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => shareOfMap(page, streetPalettes.dark.park)).toBeGreaterThan(0.005);
  await expectAccessible(page);
  await expectFits(page);
});

test('an owner finds a house as typed, and a placed pin offers its own address', async ({ market, open }) => {
  await loadCity(market.services);
  const page = await open('/submissions/new', { as: market.owner });
  const address = page.getByRole('combobox', { name: 'Address' });
  const placePin = ({ lat, lon }: { lat: number; lon: number }) =>
    page.getByRole('textbox', { name: 'Coordinates' }).fill(`${lat}, ${lon}`);

  await placePin(houseAt('Садовая улица', '7'));
  await expect(address).toHaveValue('Казань, Садовая улица, 7');
  await address.fill('Руставели 99');
  await expect(page.getByRole('option', { name: /Approximate: the street/ })).toBeVisible();
  await address.fill('невский 32-34, пом. 5');
  // A pin that is placed while the picked house is being confirmed stays.
  const placed = Promise.withResolvers<void>();
  await page.route('**/api/places/confirm', (route) => placed.promise.then(() => route.fallback()));
  await page.getByRole('option', { name: /Невский проспект/ }).click();
  await placePin(SHOP);
  placed.resolve();
  await expect(address).toHaveValue('Казань, Невский проспект, 32-34, пом. 5');
  await expect(page.locator('kv-address-picker')).toContainText('The house at the pin is Казань, улица Руставели, 14.');
  await expect(address).toHaveValue('Казань, Невский проспект, 32-34, пом. 5');
  await page.getByRole('button', { name: 'Use this address' }).click();
  await expect(address).toHaveValue('Казань, улица Руставели, 14');
});

test('the demo asks OpenFreeMap only after a tap, remembers it, and does without it when it fails', async ({
  newMarket,
  open,
}) => {
  const market = await newMarket({}, { isDemo: true });
  const { id } = await market.publish(SHOP);
  const GREEN = '#00aa55';
  const json = {
    version: 8,
    sources: {},
    layers: [{ id: 'all', type: 'background', paint: { 'background-color': GREEN } }],
  };
  const provider = { isUp: true, asked: 0 };
  const page = await open(`/listings/${id}`, {
    market,
    prepare: (device) =>
      device.route(`${OPEN_FREE_MAP}/**`, (route) => {
        provider.asked++;
        return provider.isUp ? route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }) : route.abort();
      }),
  });
  const showMap = () => page.locator('kv-place-card .map').scrollIntoViewIfNeeded();
  const offer = page.getByRole('button', { name: 'Show streets from OpenFreeMap' });

  await showMap();
  await expect(offer).toBeVisible();
  expect(provider.asked).toBe(0);
  await offer.click();
  await expect.poll(() => shareOfMap(page, GREEN)).toBeGreaterThan(0.5);

  provider.isUp = false;
  await page.reload();
  await showMap();
  await expect(page.getByRole('button', { name: 'OpenFreeMap does not answer' })).toBeVisible();
  await expect(page.locator('kv-map')).toHaveAttribute('aria-busy', 'false');
});
