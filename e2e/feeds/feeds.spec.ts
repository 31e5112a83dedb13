import { connectFeed, offers, ON_LOOPBACK, openCrm } from '../../server/test/actors/feeds.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';
import { followFeed, SOON, status } from './feed-story.ts';

test('an agency’s feed is connected, published, repriced, broken and mended', async ({ newMarket, open }) => {
  test.slow();
  using crm = await openCrm(offers(6));
  expect(await followFeed(await newMarket(ON_LOOPBACK), open, crm, 5)).toBe(6);
});

test('a feed is moved, answered, cut down and disconnected, in Russian on a phone', async ({ newMarket, open }) => {
  using crm = await openCrm([...offers(3), { id: 4, photos: [] }]);
  const market = await newMarket(ON_LOOPBACK);
  await connectFeed(market, market.owner, crm);
  await market.services.startJobs();
  const page = await open('/feeds', { market, as: market.owner, language: 'ru', dark: true });
  await expect(page.getByText('Работает')).toBeVisible();
  await expectFits(page);
  await screenshot(page, 'feeds-list');
  await page.getByRole('link', { name: /feed\.xml/ }).click();

  crm.offers[0] = { id: 1, area: 300, description: 'Весь второй этаж с отдельным входом и парковкой.' };
  await page.getByRole('button', { name: 'Изменить адрес' }).click();
  await page.locator('ion-modal').getByLabel('Адрес фида').fill(`${crm.origin}/new.xml`);
  await page.getByRole('button', { name: 'Сохранить' }).click();
  await expect(page.getByText('Это то же помещение?')).toBeVisible(SOON);
  await expectAccessible(page);
  await expectFits(page);
  await screenshot(page, 'feed-question');
  await page.getByRole('button', { name: 'Да, обновить его' }).click();
  await expect(status(page)).toContainText(/Изменены\s*1/, SOON);

  crm.offers.splice(1, 1);
  await page.getByRole('button', { name: 'Обновить сейчас' }).click();
  await expect(status(page)).toContainText('В архив уйдёт объявлений: 1 из 3', SOON);
  await expectFits(page);
  await screenshot(page, 'feed-held-phone');
  await page.getByRole('button', { name: 'Всё верно, применить' }).click();
  await page.locator('ion-modal').getByRole('button', { name: 'Всё верно, применить' }).click();
  await expect(status(page)).toContainText(/Убраны в архив\s*1/, SOON);

  await page.getByRole('button', { name: 'Отключить' }).click();
  await page.locator('ion-modal').getByRole('button', { name: 'Отключить' }).click();
  await expect(page.getByRole('heading', { name: 'Подключите фид' })).toBeVisible();
  await screenshot(page, 'feeds-empty');
});
