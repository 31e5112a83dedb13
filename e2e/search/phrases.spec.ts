import { untilHeld } from '../phone/offline-steps.ts';
import { expect, expectAccessible, expectFits, test } from '../support/test.ts';
import { cardsOn } from './search-screen.ts';

test('a phrase shows its reading and count, becomes chips, and is offered again', async ({ market, open }) => {
  const store = { type: 'warehouse', dealKind: 'rent', city: 'Калуга', price: 250_000 } as const;
  await market.publish({ ...store, title: 'Отапливаемый склад' });
  await market.publish({ ...store, title: 'Холодный склад' });
  await market.publish({ ...store, title: 'Отапливаемый, но дорогой', price: 400_000 });
  const page = await open('/search');
  const box = page.getByRole('combobox', { name: 'Search' });
  const phrase = 'сниму отапливаемый склад в Калуге до 300 тыс';

  await box.fill(phrase);
  await expect(page.getByRole('option').first()).toHaveText(
    /“отапливаемый” · Калуга · Rent · Warehouse · up to 300.*₽\s*1$/,
  );
  await expect(page).not.toHaveURL(/city=/);
  await expectAccessible(page);
  await box.press('Enter');
  await expect(cardsOn(page)).toHaveText([/Отапливаемый склад/]);
  await expect(page.getByRole('button', { name: 'Remove filter: Калуга' })).toBeVisible();
  await expect(box).toHaveValue('отапливаемый');

  await untilHeld(page, /"key":"recent searches".*сниму/);
  await page.goto('/search');
  await box.click();
  await page.getByRole('option', { name: phrase }).click();
  await expect(cardsOn(page)).toHaveText([/Отапливаемый склад/]);

  await page.getByRole('button', { name: 'Clear the search' }).click();
  await expect(cardsOn(page)).toHaveCount(2);
  await page.getByRole('option', { name: 'Clear recent searches' }).click();
  await box.click();
  await expect(page.getByRole('option', { name: /Калуга/ })).toBeVisible();
  await expect(page.getByRole('option', { name: phrase })).toHaveCount(0);

  // A reading that was left without Enter is neither applied nor lost.
  await box.fill('от 350 тысяч');
  await expect(page.getByRole('option').first()).toContainText('from 350');
  await box.blur();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(cardsOn(page)).toHaveText([/дорогой/]);
});

test('a late reading never replaces a newer one, and a lost one is asked for again', async ({ market, open }) => {
  await market.publish({ type: 'warehouse', dealKind: 'rent', city: 'Калуга', title: 'Холодный' });
  await market.publish({ type: 'office', dealKind: 'sale', city: 'Калуга', title: 'Угловой' });
  const page = await open('/search');
  const box = page.getByRole('combobox', { name: 'Search' });
  const readingOf = (q: string) => (url: URL) =>
    url.pathname.endsWith('/interpretation') && url.searchParams.get('q') === q;

  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route(readingOf('купить офис'), (route) => resolve(() => route.continue()));
  });
  await box.click();
  await expect(page.getByRole('option', { name: /Калуга/ })).toBeVisible();
  await box.fill('купить офис');
  const release = await held;
  // The cities that an empty box offered would take the phrase's place.
  await expect(page.getByRole('option')).toHaveCount(0);
  await box.fill('снять склад');
  await expect(page.getByRole('option').first()).toContainText('Rent · Warehouse');
  await release();
  await box.press('Enter');
  await expect(cardsOn(page)).toHaveText([/Холодный/]);

  await page.route(readingOf('куплю офис'), (route) => route.fulfill({ status: 400, json: {} }), { times: 1 });
  await box.fill('куплю офис');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await box.press('Enter');
  await expect(cardsOn(page)).toHaveText([/Угловой/]);
});

test('a wrong layout is mended aloud, with a way back', async ({ market, open }) => {
  await market.publish({ type: 'retail', city: 'Вологда', title: 'Лавка у кремля' });
  const page = await open('/search?city=Вологда');
  const box = page.getByRole('combobox', { name: 'Search' });

  // Enter comes before the pause in typing does.
  await box.fill('vfufpby');
  await box.press('Enter');
  await expect(page.getByText('Corrected to “магазин”.')).toBeVisible();
  await expect(page).toHaveURL(/types=retail/);
  await expect(cardsOn(page)).toHaveText([/Лавка у кремля/]);
  await expectFits(page);

  await page.getByRole('button', { name: 'Search as typed' }).click();
  await expect(box).toHaveValue('vfufpby');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect(page).not.toHaveURL(/types=/);
  await expect(page.getByRole('button', { name: 'Remove filter: Вологда' })).toBeVisible();
});

test('an okrug is one chip, suggested districts add up, and a rent drops what was asked of a purchase', async ({
  market,
  open,
}) => {
  const office = { type: 'office', dealKind: 'rent', city: 'Москва' } as const;
  await market.publish({ ...office, title: 'В центре', address: 'Москва, Басманный район, улица Покровка, 5' });
  await market.publish({ ...office, title: 'На окраине', address: 'Москва, район Митино, Митинская улица, 5' });
  const page = await open('/search?dealKind=sale&tenanted=true&priceFrom=90000000', { language: 'ru' });
  const box = page.getByRole('combobox', { name: 'Поиск' });
  const cards = page.getByRole('article');

  await box.fill('снять офис в цао');
  await expect(page.getByRole('option').first()).toHaveText(/Москва · Аренда · Офис · 10\sрайонов\s*1$/);
  await box.press('Enter');
  await expect(cards).toHaveText([/В центре/]);
  await page.getByRole('button', { name: /Убрать фильтр: 10\sрайонов/ }).click();
  await expect(cards).toHaveCount(2);

  await box.fill('басм');
  await page.getByRole('option', { name: /^Басманный район/ }).click();
  await expect(cards).toHaveText([/В центре/]);
  await box.fill('мити');
  await page.getByRole('option', { name: /^район Митино/ }).click();
  await expect(cards).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Убрать фильтр: (Басманный район|район Митино)/ })).toHaveCount(2);
});
