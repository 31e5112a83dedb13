import { readFile } from 'node:fs/promises';
import { dealsApi } from '#shared/deals/deals-api';
import { COMPANY, enterDetails, textOfDocx, TRADER } from '../../server/test/actors/contracts.ts';
import { dealAt } from '../../server/test/actors/deals.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';
import { press, pressInSheet, sheet, showDetails } from './room-steps.ts';

test('the sides give their details, and a curator files the draft and hears when it is out of date', async ({
  market,
  open,
}) => {
  const earlier = await dealAt(market, 'documents_check');
  await enterDetails(market.seeker, earlier, { ...TRADER, account: null });
  const deal = await dealAt(market, 'documents_check', { dealKind: 'rent', price: 300_000, minTermMonths: 11 });
  await enterDetails(market.owner, deal, COMPANY);
  const seeker = await open(`/deals/${deal.id}`, { as: market.seeker });
  const curator = await open(`/deals/${deal.id}`, { as: market.curator, wide: true, dark: true, language: 'ru' });

  await test.step('details come from the last deal, and a mistyped account is caught', async () => {
    await showDetails(seeker);
    await press(seeker, 'Your details Enter');
    await expect(sheet(seeker).getByLabel('OGRNIP')).toHaveValue(TRADER.ogrn);
    await screenshot(seeker, 'contract-details');
    const account = sheet(seeker).getByLabel('Account', { exact: true });
    await account.fill(TRADER.account.replace(/1$/, '7'));
    await sheet(seeker).getByRole('button', { name: 'Save' }).click();
    await expect(sheet(seeker).getByText('does not fit the BIK')).toBeInViewport();
    await expectAccessible(seeker);
    await account.fill(TRADER.account);
    await pressInSheet(seeker, 'Save');
    await expect(seeker.getByRole('button', { name: /Your details.*Complete/ })).toBeVisible();
    await screenshot(seeker, 'contract-card');
    await expectFits(seeker);
  });

  await test.step('the draft has both sides', async () => {
    const download = seeker.waitForEvent('download');
    await press(seeker, 'Download the draft');
    expect(textOfDocx(await readFile(await (await download).path()))).toMatch(/Северный двор.*Орлов Пётр/s);
    await press(curator, /Арендатор ИП Орлов/);
    await expect(sheet(curator).getByText(TRADER.account)).toBeVisible();
    await screenshot(curator, 'contract-view');
    await curator.keyboard.press('Escape');
  });

  await test.step('a filed draft goes out of date with the terms', async () => {
    await curator.getByRole('button', { name: 'Приложить к сделке' }).dblclick();
    await expect(seeker.getByRole('button', { name: /Draft contract Accepted/ })).toBeVisible();
    const offer = await market.seeker.call(dealsApi.makeOffer, { params: deal, body: { price: 280_000 } });
    await market.owner.call(dealsApi.acceptOffer, { params: { id: deal.id, offerId: offer.id } });
    await expect(seeker.getByText('The terms have changed since')).toBeVisible();
    await expect(seeker.getByRole('button', { name: /^Terms and documents.*has a warning/ })).toBeVisible();
    await expect(curator.locator('kv-terms-card')).toContainText(/280\s000/);
    await curator.getByRole('button', { name: 'Приложить новый' }).scrollIntoViewIfNeeded();
    await screenshot(curator, 'contract-outdated');
    await press(curator, 'Приложить новый');
    await expect(seeker.getByText('The terms have changed since')).toBeHidden();
    const { items } = await market.curator.call(dealsApi.documents, { params: deal });
    expect(items).toHaveLength(2);
  });
});
