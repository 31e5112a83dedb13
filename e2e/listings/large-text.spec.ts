import type { Page } from '@playwright/test';
import { dealsApi } from '#shared/deals/deals-api';
import { listingsApi } from '#shared/listings/listings-api';
import { trustApi } from '#shared/trust/trust-api';
import { agreeSigning, dealAt, uploadDocument } from '../../server/test/actors/deals.ts';
import { settle } from '../support/looks.ts';
import { expect, expectAccessible, expectFits, test } from '../support/test.ts';
import { field, shown, unfold } from './form-steps.ts';

const LARGE = {
  title: 'Многофункциональное производственно-складское помещение с железнодорожной веткой и административным корпусом',
  type: 'free_use',
  dealKind: 'rent',
  areaM2: 125_000.5,
  price: 98_765_432,
  runningCosts: 12_500_000,
  vat: 'added',
  cadastralNumber: '77:01:0001001:1234',
} as const;

/** The journeys' tests run axe on the screens and sheets that are only measured here. */
async function look(page: Page, lastText: string, { withAxe = false } = {}) {
  await test.step(lastText, async () => {
    await expect(shown(page, lastText)).toBeVisible();
    if (withAxe) await expectAccessible(page);
    await expectFits(page);
  });
}

async function closeSheet(page: Page) {
  await page.getByRole('button', { name: 'Закрыть' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function lookAtSheet(page: Page, opener: RegExp, lastText: string, options?: { withAxe: boolean }) {
  await page.getByRole('button', { name: opener }).first().click();
  // The screen behind may have the same text.
  await expect(page.locator('kv-sheet-frame').getByText(lastText).filter({ visible: true }).first()).toBeVisible();
  await look(page, lastText, options);
  await closeSheet(page);
}

test('an owner’s screens hold long titles and large prices at 360 px and 200% text', async ({ market, open }) => {
  const { owner, seeker, curator } = market;
  const deal = await dealAt(market, 'documents_check', LARGE);
  await seeker.call(dealsApi.makeOffer, { params: deal, body: { price: 87_654_321, termMonths: 120 } });
  await uploadDocument(owner, deal, 'egrn_extract');
  const { id, revision } = await owner.submitListing(LARGE);
  const body = { revision, remark: 'Проверьте расходы', fieldRemarks: { runningCosts: 'В договоре другая сумма' } };
  await curator.call(listingsApi.return, { params: { id }, body });

  const page = await open(`/submissions/${id}`, { as: owner, language: 'ru' });
  await look(page, 'Черновик', { withAxe: true });
  await page.getByRole('link', { name: 'Изменить' }).click();
  await look(page, 'Обеспечительный платёж');
  await page.goto(`/submissions/${deal.listingId}`);
  await look(page, 'Черновик');
  await page.goto('/cabinet');
  await look(page, 'Выбрать все');
  await lookAtSheet(page, /^Подробнее/, 'Просмотры', { withAxe: true });
  await page.goto('/deals');
  await look(page, 'Ваш ход', { withAxe: true });
  await page.getByRole('link', { name: /Ваш ход/ }).click();
  await look(page, 'Вы приняли заявку');
  await lookAtSheet(page, /^Свои условия/, 'Отправить предложение');
  await page.getByRole('button', { name: 'Условия и документы' }).click();
  await look(page, 'Выписка из ЕГРН');
  await page.getByRole('button', { name: /^Многофункциональное/ }).click();
  await look(page, 'Открыть объявление', { withAxe: true });
  const snapshot = page.locator('kv-sheet-frame');
  const [photos, title] = [
    await snapshot.locator('kv-gallery').boundingBox(),
    await snapshot.locator('h3').boundingBox(),
  ];
  expect(title!.y, 'the title is under the photos').toBeGreaterThan(photos!.y + photos!.height);
  await closeSheet(page);
  await lookAtSheet(page, /^Выписка из ЕГРН/, 'Версия 1', { withAxe: true });
});

test('the desk holds them too', async ({ market, open }) => {
  const { owner, seeker, curator } = market;
  const deal = await dealAt(market, 'documents_check', LARGE);
  await agreeSigning(market, deal);
  await seeker.call(trustApi.reportListing, { params: { id: deal.listingId }, body: { reason: 'wrong_price' } });
  await owner.submitListing(LARGE);

  const page = await open('/curator', { as: curator, language: 'ru' });
  await look(page, 'ждёт', { withAxe: true });
  await page.getByRole('link', { name: /ждёт/ }).click();
  await look(page, 'Возможный дубль');
  await lookAtSheet(page, /^Вернуть/, 'Вернуть автору');
  await lookAtSheet(page, /owner@example/, 'Завершить сеансы', { withAxe: true });
  await page
    .getByRole('link', { name: 'Назад' })
    .or(page.getByRole('button', { name: 'Назад' }))
    .click();
  const sections = page.getByRole('navigation', { name: 'Разделы куратора' });
  const tabs = [
    ['Сделки', 'Ваш ход', true],
    ['Встречи', 'Подписание', false],
    ['Жалобы', 'На кого', false],
    ['Аккаунты', 'Блокировок нет', true],
    ['Сводка', 'Сделки по этапам', false],
  ] as const;
  for (const [name, lastText, withAxe] of tabs) {
    await sections.getByRole('link', { name }).click();
    await expect(shown(page, lastText)).toBeVisible();
    await expect(sections.getByRole('link', { name })).toBeInViewport({ ratio: 0.9 });
    await look(page, lastText, { withAxe });
  }
});

test('a small phone shows the whole of a typed sum', async ({ market, open }) => {
  const { id } = await market.owner.draftListing({ tenantRent: 12_500_000 });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  await page.setViewportSize({ width: 360, height: 740 });
  await unfold(page, 'Sitting tenant');
  await settle(page);
  expect(await field(page, 'Tenant’s rent').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  await field(page, 'Tenant’s rent').fill('480000000000');
  await expectFits(page);
  await field(page, 'Tenant’s rent').blur();
  await expectFits(page);
});
