import { startDeal } from '../../server/test/actors/deals.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import {
  chooseFile,
  downloadedName,
  expectStage,
  openItem,
  pickTime,
  press,
  pressInSheet,
  readFile,
  sheet,
  withReason,
  write,
  showCard,
  showChat,
  showDetails,
} from './room-steps.ts';

test('three people take a purchase from the first question to the dossier', async ({ market, open }) => {
  test.slow();
  const [buyer, seller] = [await market.newPerson('Анна Соколова'), await market.newPerson('Игорь Лебедев')];
  const deal = await startDeal(buyer, await market.publish({ title: 'Офис на Тверской' }, seller));
  const seeker = await open(`/deals/${deal.id}?offer=9000000`, { as: buyer });
  const owner = await open('/deals', { as: seller });
  const curator = await open('/curator/deals?view=unassigned', { as: market.curator, wide: true });

  await test.step('the request, with the calculator’s price as an offer', async () => {
    await expect(sheet(seeker).getByLabel('Price')).toHaveValue(/9\s000\s000/);
    await pressInSheet(seeker, 'Send the offer');
    await expect(seeker.getByText('Say hello')).toBeVisible();
    await screenshot(seeker, 'requested');
    await write(seeker, 'Здравствуйте! Ищем офис на двадцать человек.');
    await expect(owner.getByRole('link', { name: /Your move: answer the request.*Unread messages: 1/ })).toBeVisible();
    await owner.getByRole('link', { name: /Офис на Тверской/ }).click();
    await screenshot(owner, 'owner-request');
    await press(owner, 'Accept');
    await showDetails(seeker);
    await expect(seeker.getByRole('link', { name: 'Call +79161234567' })).toBeVisible();
    await showChat(seeker);
  });

  await test.step('a counter-offer', async () => {
    await press(owner, 'Counter-offer');
    await sheet(owner).getByLabel('Price').fill('9 500 000');
    await pressInSheet(owner, 'Send the offer');
    await expect(seeker.getByRole('heading', { name: /Offer: 9\s500\s000/ })).toBeVisible();
    await press(seeker, 'Accept');
    await pressInSheet(seeker, 'Accept');
    await showDetails(owner);
    await expect(owner.getByRole('heading', { name: 'Agreed price' })).toBeVisible();
  });

  await test.step('the curator joins, and keeps a private note', async () => {
    await curator.getByRole('link', { name: /Офис на Тверской/ }).click();
    await press(curator, 'Take on the deal');
    await press(curator, 'Start the documents check');
    await press(curator, 'Private note');
    await curator.getByRole('textbox', { name: 'Private note' }).fill('Проверить обременения');
    await curator.keyboard.press('Enter');
    await expect(curator.getByRole('log')).toContainText('Проверить обременения');
    await expectStage('Documents check', seeker, owner);
  });

  await test.step('a returned document', async () => {
    await openItem(owner, 'EGRN extract', 'Upload');
    await chooseFile(owner, 'Upload', 'Выписка.pdf');
    await openItem(curator, 'EGRN extract', 'In review');
    await press(curator, /Выписка\.pdf/);
    await expect(sheet(curator).getByRole('alert')).toContainText('This file cannot be shown here');
    expect(await downloadedName(curator, 'Download')).toBe('Выписка.pdf');
    await curator.keyboard.press('Escape');
    await expect(curator.locator('kv-document-viewer')).toHaveCount(0);
    await withReason(curator, 'Return', 'Выписке больше месяца');
    await openItem(owner, 'EGRN extract', 'Returned');
    await expect(sheet(owner)).toContainText('Выписке больше месяца');
    await chooseFile(owner, 'Upload a new version', 'Свежая выписка.pdf');
    await openItem(curator, 'EGRN extract', 'In review');
    await expect(sheet(curator)).toContainText('Version 1');
    await screenshot(curator, 'document-wide');
    await readFile(curator);
    await pressInSheet(curator, 'Accept');
    await showDetails(seeker);
    await expect(seeker.getByRole('button', { name: 'EGRN extract Accepted' })).toBeVisible();
  });

  await test.step('a signing, rescheduled', async () => {
    for (const side of [seeker, owner]) await showChat(side);
    await press(seeker, 'Propose appointment');
    await pickTime(seeker, 2, '12:00');
    await expectAccessible(seeker);
    await pressInSheet(seeker, 'Propose');
    await press(owner, 'Accept');
    await press(curator, 'Confirm');
    await expectStage('Appointment set', curator, seeker, owner);

    await showCard(owner, 'Signing');
    await press(owner, 'Propose another');
    await expect(sheet(owner)).toContainText('This calls off the confirmed signing');
    await pickTime(owner, 3, '15:00');
    await pressInSheet(owner, 'Propose');
    await expectStage('Documents check', curator, seeker);
    await expectAccessible(seeker);
    await press(seeker, 'Accept');
    await press(curator, 'Confirm');
    await expectStage('Appointment set', curator, seeker);
    await showCard(seeker, 'Signing');
    expect(await downloadedName(seeker, 'Add to calendar')).toBe('Signing.ics');
    await expectAccessible(curator);
    await screenshot(curator, 'room-curator-wide');
  });

  await withReason(curator, 'Mark as signed', 'Подписали раньше срока');
  await expectStage('Signed', seeker, owner);
  await withReason(curator, 'Complete the deal', 'Акт передан на бумаге');
  expect(await downloadedName(seeker, 'Download the dossier')).toMatch(/^Deal dossier .*\.zip$/);
  await screenshot(seeker, 'completed');
  await expect(seeker.getByRole('log')).not.toContainText('Проверить обременения');
  expect((await seller.listing(deal.listingId)).status).toBe('archived');
});
