import type { Page } from '@playwright/test';
import { settle } from '../support/looks.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';
import { cardsOn, openFilters, setRange, sortBy } from './search-screen.ts';

const chip = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name: typeof name === 'string' ? `Remove filter: ${name}` : name });

test('the sheet narrows by business, rate, floor and class, and sales sort by yield', async ({ market, open }) => {
  const inTomsk = { city: 'Томск', lat: 56.49, lon: 84.95, areaM2: 100 };
  const rent = { ...inTomsk, dealKind: 'rent', price: 200_000, floor: 1, buildingClass: 'A+' } as const;
  await market.publish({ ...rent, title: 'Со входом', separateEntrance: true });
  await market.publish({ ...rent, title: 'Вход не указан', separateEntrance: null });
  await market.publish({ ...rent, title: 'Дороже', separateEntrance: true, price: 210_000 });
  for (const [title, tenantRent] of [
    ['Без дохода', null],
    ['Доходнее', 90_000],
    ['Скромнее', 50_000],
  ] as const)
    await market.publish({ ...inTomsk, dealKind: 'sale', price: 10_000_000, title, tenantRent });

  const page = await open('/search?city=Томск&dealKind=rent');
  const sheet = await openFilters(page);
  await setRange(sheet, 'Price per month', '', '400 тыс');
  await setRange(sheet, 'Price per m²', '', '25 тыс');
  await sheet.getByRole('button', { name: 'A year' }).click();
  await sheet.getByText('About the premises').click();
  await sheet.getByRole('button', { name: 'Pickup point' }).click();
  await expect(sheet.getByRole('button', { name: 'Show 1 listing' })).toBeVisible();
  await sheet.getByRole('checkbox', { name: 'Include those with missing details' }).check();
  await screenshot(page, 'filters-suits');
  await setRange(sheet, 'Floor', '1', '1');
  await sheet.getByRole('button', { name: 'A+' }).click();
  await expectAccessible(page);
  await expectFits(page);
  await screenshot(page, 'filters-folded');
  await sheet.getByRole('button', { name: 'Show 2 listings' }).click();
  await expect(page).toHaveURL(/priceTo=400000/);

  await page.reload();
  await expect(cardsOn(page)).toHaveCount(2);
  for (const name of ['May suit: pickup point', 'Floor 1', 'Class A+']) await expect(chip(page, name)).toBeVisible();
  await chip(page, /^Remove filter: up to 25.*a year/).click();
  await expect(cardsOn(page)).toHaveCount(3);

  await page.goto('/search?city=Томск&dealKind=sale');
  await sortBy(page, 'Yield');
  await expect(cardsOn(page)).toHaveText([/Доходнее/, /Скромнее/, /Без дохода/]);
  await page.getByRole('button', { name: /^Sort:/ }).click();
  await page.getByRole('button', { name: 'Lowest yield first', exact: true }).click();
  await expect(cardsOn(page)).toHaveText([/Скромнее/, /Доходнее/, /Без дохода/]);
});

test('an area is drawn by finger, and again by mouse', async ({ market, open }) => {
  const inPerm = { city: 'Пермь', description: 'Помещение для проверки обводки на карте города.' };
  await market.publish({ ...inPerm, title: 'На западе', lat: 58.03, lon: 56.15, price: 11_000_000 });
  await market.publish({ ...inPerm, title: 'На востоке', lat: 57.98, lon: 56.3, price: 22_000_000 });
  const page = await open('/search?q=обводки&city=Пермь&view=map');
  const pin = (millions: number) => page.getByRole('button', { name: new RegExp(`^${millions}\\sмлн`) });
  const loopAround = async (millions: number) => {
    await pin(millions).hover();
    const { x, y, width, height } = (await pin(millions).boundingBox())!;
    await page.getByRole('button', { name: 'Draw an area' }).click();
    await expect(page.getByText('Draw a line around the place')).toBeVisible();
    // A finger goes to what was last drawn.
    await settle(page);
    return Array.from({ length: 16 }, (_, step) => ({
      x: x + width / 2 + 45 * Math.cos(step * 0.42),
      y: y + height / 2 + 45 * Math.sin(step * 0.42),
    }));
  };

  const screen = await page.context().newCDPSession(page);
  for (const [step, point] of (await loopAround(11)).entries())
    await screen.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints: [point] });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('In view: 1')).toBeVisible();
  await expect(pin(11)).toBeVisible();
  await expect(chip(page, 'Пермь')).toBeHidden();
  await expectAccessible(page);
  await screenshot(page, 'drawn-area');

  await chip(page, 'Drawn area').click();
  await expect(page.getByText('In view: 2')).toBeVisible();
  const loop = await loopAround(22);
  // A tap encloses nothing, and drawing goes on.
  await page.mouse.click(200, 400);
  for (const [step, { x, y }] of loop.entries()) {
    await page.mouse.move(x, y);
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await page.getByRole('button', { name: 'List', exact: true }).click();
  await expect(cardsOn(page)).toHaveText([/На востоке/]);
  await page.reload();
  await expect(cardsOn(page)).toHaveText([/На востоке/]);
});
