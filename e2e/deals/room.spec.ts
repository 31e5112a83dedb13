import { dealsApi } from '#shared/deals/deals-api';
import { dealAt, moscowTime, proposeSigning, readDeal, sendMessage } from '../../server/test/actors/deals.ts';
import { settle } from '../support/looks.ts';
import { expect, expectAccessible, test } from '../support/test.ts';
import { press, pressInSheet, sheet, withReason, write } from './room-steps.ts';

test('a long thread opens at its first unread message under the move, is read at its end, and keeps a draft through going offline', async ({
  market,
  open,
}) => {
  const deal = await dealAt(market, 'documents_check');
  for (let count = 1; count <= 35; count++) await sendMessage(market.owner, deal, `Сообщение ${count}.`);
  const page = await open(`/deals/${deal.id}`, { as: market.seeker });

  await expect(page.getByText('Сообщение 35.')).toBeAttached();
  await expect(page.getByText('Your move')).toBeInViewport();
  await expect(page.getByText('Сообщение 6.')).toBeInViewport();
  expect((await readDeal(market.seeker, deal)).unreadCount).toBe(35);
  await page.getByText('Сообщение 35.').scrollIntoViewIfNeeded();
  await expect.poll(async () => (await readDeal(market.seeker, deal)).unreadCount).toBe(0);
  await sendMessage(market.owner, deal, 'И ещё одно');
  await expect(page.getByText('И ещё одно')).toBeInViewport();
  await press(page, 'Show earlier');
  await expect(page.getByText('Сообщение 1.')).toBeAttached();

  await page.getByRole('textbox', { name: 'Message' }).fill('Черновик');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, 'Back');
  await page.locator(`a[href="/deals/${deal.id}"]`).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Черновик');
  await write(page, '<b>Ответ</b>');
  await expect(page.getByRole('log').getByText('<b>Ответ</b>')).toBeInViewport();
});

test('an owner declines a proposed signing, and keeps a typed place when the sheet is closed', async ({
  market,
  open,
}) => {
  const deal = await dealAt(market, 'documents_check');
  await proposeSigning(market.seeker, deal, moscowTime(market, 3));
  const page = await open(`/deals/${deal.id}`, { as: market.owner });

  await press(page, 'Decline');
  await press(page, 'Propose appointment');
  await sheet(page).getByLabel('Place').fill('У нотариуса');
  await pressInSheet(page, 'Close');
  await press(page, 'Propose appointment');
  await expect(sheet(page).getByLabel('Place')).toHaveValue('У нотариуса');
  const { items } = await market.seeker.call(dealsApi.appointments, { params: deal });
  expect(items).toMatchObject([{ status: 'declined' }]);
});

test('nothing in the room leaves a narrow screen, with the largest sums and text of twice the size', async ({
  market,
  open,
}) => {
  const deal = await dealAt(market, 'documents_check', {
    dealKind: 'rent',
    price: 999_999_999_999,
    deposit: 999_999_999,
  });
  await market.seeker.call(dealsApi.makeOffer, { params: deal, body: { price: 899_999_999_999, termMonths: 120 } });
  const page = await open(`/deals/${deal.id}`, { as: market.owner, language: 'ru' });
  await page.setViewportSize({ width: 360, height: 760 });
  await page.addStyleTag({ content: 'html { font-size: 200% !important }' });
  await expect(page.getByRole('log')).toContainText('120');
  await settle(page);

  const sticksOut = (parts: Element[]) =>
    parts.filter((part) => part.getBoundingClientRect().right > innerWidth).map((part) => part.textContent);
  const parts = page.locator('kv-deal-page kv-page *:visible');
  expect(await parts.evaluateAll(sticksOut)).toEqual([]);
  await press(page, 'Условия и документы');
  await expect(page.getByRole('button', { name: /^Ваши реквизиты/ })).toBeVisible();
  await settle(page);
  expect(await parts.evaluateAll(sticksOut)).toEqual([]);
});

test('an owner reports and blocks a seeker, and cancels the deal', async ({ market, open }) => {
  const deal = await dealAt({ ...market, seeker: await market.newPerson() }, 'documents_check');
  const page = await open(`/deals/${deal.id}`, { as: market.owner });

  await press(page, 'More actions');
  await expect(page.getByRole('dialog', { name: 'Deal' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Report the other side');
  await press(page, 'Rudeness or spam');
  await expectAccessible(page);
  await pressInSheet(page, 'Send the report');
  await press(page, 'More actions');
  await press(page, 'Block new requests');
  await pressInSheet(page, 'Block');
  await expect(page.getByText('New requests are blocked')).toBeVisible();
  await withReason(page, 'Cancel deal', 'Не договорились');

  await expect(page.getByRole('heading', { name: 'The deal was cancelled' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
  expect(await readDeal(market.owner, deal)).toMatchObject({ cancelReason: 'Не договорились', hasBlocked: true });
  const again = market.owner.call(dealsApi.report, { params: deal, body: { reason: 'abuse' } });
  await expect(again).rejects.toThrow('already_reported');
});
