import { openStandIn } from '../../server/test/stand-in.ts';
import { expect, expectAccessible, test } from '../support/test.ts';

test('an owner picks a town with a typed street, then refines the pin by dragging and by pasting', async ({
  market,
  open,
}) => {
  const page = await open('/submissions/new', { as: await market.newPerson() });
  const [address, picker] = [page.getByRole('combobox', { name: 'Address' }), page.locator('kv-address-picker')];
  const coordinates = page.getByRole('textbox', { name: 'Coordinates' });

  await address.fill('Нетакогогорода, 1');
  await expect(picker).toContainText('Address not found');
  await address.fill('казань, улица Баумана, 5');
  await expect(page.getByRole('option', { name: /Татарстан/ })).toBeVisible();
  await address.press('ArrowDown');
  await address.press('Enter');
  await expect(address).toHaveValue('Казань, улица Баумана, 5');
  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Казань');
  await expect(picker).toContainText('Approximate location');

  await picker.locator('kv-pin-map').scrollIntoViewIfNeeded();
  await expect(picker.locator('kv-map')).toHaveAttribute('aria-busy', 'false', { timeout: 30_000 });
  await expectAccessible(page);
  await picker.locator('.pin').dragTo(picker.locator('canvas'), { targetPosition: { x: 60, y: 180 }, steps: 3 });
  await expect(coordinates).toHaveValue(/^55\.7\d+, 49\.0\d+$/);
  await expect(picker).not.toContainText('Approximate location');

  await coordinates.fill('55,7963 49,1088');
  await coordinates.blur();
  await expect(picker).not.toContainText('Write latitude');
  await coordinates.fill('near the Kremlin');
  await coordinates.blur();
  await expect(picker).toContainText('Write latitude, then longitude');
});

test('a found address loses its point when another is typed, and a provider’s refusal offers the pin', async ({
  newMarket,
  open,
}) => {
  const found = {
    value: 'г Казань, ул Баумана, д 5',
    unrestricted_value: 'Баумана 5',
    data: { city: 'Казань', geo_lat: '55.79', geo_lon: '49.11', qc_geo: '0' },
  };
  const dadata = await openStandIn(({ body }) =>
    body.includes('Баумана') ? { body: { suggestions: [found] } } : { status: 429, body: {} },
  );
  const market = await newMarket({ DADATA_TOKEN: 'key', DADATA_API_URL: dadata.url, LOG_LEVEL: 'silent' });
  const page = await open('/submissions/new', { market, as: market.owner });
  const [address, picker] = [page.getByRole('combobox', { name: 'Address' }), page.locator('kv-address-picker')];

  await address.fill('Баумана');
  await page.getByRole('option', { name: found.value }).click();
  await expect(picker).toContainText('Drag the pin');
  await address.fill(`${found.value}, офис 2`);
  await expect(picker).toContainText('Drag the pin');

  await address.fill(`${found.value}8`);
  await expect(picker).toContainText('tap the map to place the pin');

  await address.fill('Пушкина, 1');
  await expect(picker).toContainText('Address not found');
  await expect(picker).toContainText('tap the map to place the pin');
  dadata.close();
});
