import type { Page } from '@playwright/test';
import { dealsApi } from '#shared/deals/deals-api';
import {
  agreeSigning,
  cancelDeal,
  dealAt,
  moscowTime,
  PLACE,
  proposeSigning,
  readDeal,
  samplePdf,
  sendMessage,
  setSigning,
  uploadDocument,
} from '../../server/test/actors/deals.ts';
import { untilHeld } from '../phone/offline-steps.ts';
import { doubleTap, withoutLiveUpdates } from '../support/hurry.ts';
import { expect, expectAccessible, test } from '../support/test.ts';
import {
  chooseFile,
  openItem,
  press,
  pressInSheet,
  readFile,
  sheet,
  write,
  showCard,
  showChat,
  showDetails,
} from './room-steps.ts';

const LEASE = { dealKind: 'rent', price: 300_000, deposit: 600_000, minTermMonths: 11 } as const;

/** The server gets the next such request, and the app never hears back. */
const loseReply = (page: Page, path: string) =>
  page.route(
    `**/api/deals/*/${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

test('an offer is accepted only on the terms that were shown, and a counter-offer follows newer ones', async ({
  market,
  open,
}) => {
  const params = await dealAt(market, 'requested', LEASE);
  const offer = (body: object) => market.seeker.call(dealsApi.makeOffer, { params, body: { price: 150_000, ...body } });
  await offer({});
  const page = await open(`/deals/${params.id}`, { as: market.owner });

  await test.step('a double tap on the request', async () => {
    const accept = page.getByRole('button', { name: 'Accept' }).first();
    await doubleTap(accept, 300, () => expect(page.getByText('wants to rent')).toBeHidden());
    expect(await readDeal(market.owner, params)).toMatchObject({
      terms: { price: 300_000 },
      offer: { price: 150_000 },
    });
  });

  await test.step('an offer replaced while the question is open', async () => {
    await press(page, 'Accept');
    await expect(sheet(page)).toContainText(/150\s000.*deposit 600\s000/is);
    await offer({ price: 100_000 });
    await expect(page.locator('kv-offer-card')).toContainText(/100\s000/);
    await pressInSheet(page, 'Accept');
    await expect(page.getByText(/changed since you looked.*100\s000/)).toBeVisible();
    expect((await readDeal(market.owner, params)).terms.price).toBe(300_000);
  });

  await test.step('a counter-offer left unsent', async () => {
    await press(page, 'Counter-offer');
    await sheet(page).getByLabel('Price').fill('280000');
    await pressInSheet(page, 'Close');
    await offer({ price: 200_000, termMonths: 36, deposit: 100_000 });
    await expect(page.locator('kv-offer-card')).toContainText('36');
    await press(page, 'Counter-offer');
    await expect(sheet(page)).toContainText(/Changed meanwhile to 200\s000/);
    await pressInSheet(page, 'Send the offer');
    const sent = { price: 280_000, termMonths: 36, deposit: 100_000 };
    expect((await readDeal(market.owner, params)).offer).toMatchObject(sent);
  });
});

test('a message whose reply is lost leaves the box, and a file goes twice only when meant', async ({
  market,
  open,
}) => {
  const params = await dealAt(market, 'requested');
  await sendMessage(market.seeker, params, 'Да');
  const thread = Promise.withResolvers<void>();
  const page = await open(`/deals/${params.id}`, {
    as: market.seeker,
    prepare: (device) => device.route(/\/messages\?/, (route) => thread.promise.then(() => route.fallback())),
  });
  const box = page.getByRole('textbox', { name: 'Message' });
  const sent = page.getByRole('log').getByText('Да', { exact: true });

  await page.route('**/api/deals/*/messages', (route) => route.abort(), { times: 1 });
  await write(page, 'Да');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  thread.resolve();
  await expect(sent).toHaveCount(1);
  await expect(box).toHaveValue('Да');
  await loseReply(page, 'messages');
  await box.press('Enter');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(sent).toHaveCount(2);
  await expect(box).toHaveValue('');

  const files = page.getByRole('button', { name: /Open Меню\.pdf/ });
  await chooseFile(page, 'Attach a file', 'Меню.pdf');
  await expect(files).toHaveCount(1);
  await chooseFile(page, 'Attach a file', 'Меню.pdf');
  await pressInSheet(page, 'Send again');
  await expect(files).toHaveCount(2);
});

test('a curator accepts only files that were opened, and keeps a reason that could not be sent', async ({
  market,
  open,
}) => {
  const params = await dealAt(market, 'documents_check');
  const item = 'Owner’s details and authority';
  await uploadDocument(market.owner, params, 'owner_details', samplePdf('Карточка.pdf'));
  const curator = await open(`/deals/${params.id}`, { as: market.curator });
  const accept = sheet(curator).getByRole('button', { name: 'Accept' });

  await openItem(curator, item, 'In review');
  await readFile(curator);
  await expect(accept).toBeVisible();
  await uploadDocument(market.owner, params, 'owner_details', samplePdf('Другая карточка.pdf'));
  await expect(sheet(curator)).toContainText('Version 2');
  await expect(accept).toBeHidden();

  await press(curator, 'Return');
  await sheet(curator).getByRole('textbox').fill('Нет доверенности');
  await curator.context().setOffline(true);
  await expect(curator.getByText('Offline').first()).toBeAttached();
  await sheet(curator).getByRole('button', { name: 'Return' }).click();
  await expect(curator.locator('ion-toast')).toBeVisible();
  await expect(sheet(curator).getByRole('textbox')).toHaveValue('Нет доверенности');
  await curator.context().setOffline(false);
  await untilHeld(curator, /Нет доверенности/);
  await curator.reload();
  await openItem(curator, item, 'In review');
  await press(curator, 'Return');
  await expect(sheet(curator).getByRole('textbox')).toHaveValue('Нет доверенности');
  await pressInSheet(curator, 'Return');

  const owner = await open(`/deals/${params.id}`, { as: market.owner });
  await openItem(owner, item, 'Returned');
  await chooseFile(owner, 'Add another file', 'Доверенность.pdf');
  await openItem(curator, item, 'In review');
  await readFile(curator);
  await readFile(curator);
  await expectAccessible(curator);
  await pressInSheet(curator, 'Accept');
  const { checklist } = await readDeal(market.owner, params);
  expect(checklist.find((entry) => entry.item === 'owner_details')).toMatchObject({
    status: 'accepted',
    document: { name: 'Доверенность.pdf', version: 2 },
  });
});

test('an agreed viewing is replaced or dropped only after a warning', async ({ market, open }) => {
  const params = await dealAt(market, 'requested');
  const body = { startsAt: moscowTime(market, 2), place: PLACE };
  const { id: appointmentId } = await market.seeker.call(dealsApi.proposeViewing, { params, body });
  const page = await open(`/deals/${params.id}`, { as: market.owner });

  await showCard(page, 'Viewing');
  await expect(page.locator('kv-appointment-card')).toContainText('accepts the request too');
  await market.owner.call(dealsApi.acceptViewing, { params: { id: params.id, appointmentId } });
  await expect(page.getByText('Both sides agreed')).toBeVisible();
  await showDetails(page);
  await press(page, 'Propose a viewing');
  await expect(sheet(page)).toContainText('This calls off the viewing agreed for');
  await pressInSheet(page, 'Close');
  await showChat(page);
  await press(page, 'Decline');
  await pressInSheet(page, 'Call off');
  await expect(page.getByRole('log')).toContainText('You called off the agreed viewing');
});

test('a reservation shows in both deals as it comes and goes, and a closed deal can be found', async ({
  market,
  open,
}) => {
  const rivals = { ...market, seeker: await market.newPerson('Зинаида Ёлкина') };
  const holder = await dealAt(market, 'documents_check');
  const rival = await dealAt(rivals, 'documents_check', { id: holder.listingId });
  await proposeSigning(market.curator, rival, moscowTime(market, 4));
  const curator = await open(`/deals/${rival.id}`, { as: market.curator, wide: true });
  const confirm = curator.getByRole('button', { name: 'Confirm', exact: true });

  await expect(curator.getByText('Waiting for both sides')).toBeVisible();
  await agreeSigning(rivals, rival);
  await expect(confirm).toBeVisible();
  await setSigning(market, holder);
  await expect(curator.getByText('Another deal has reserved these premises')).toBeVisible();
  await expect(confirm).toBeHidden();
  const seeker = await open(`/deals/${holder.id}`, { as: market.seeker });
  await showDetails(seeker);
  await expect(seeker.getByText('The premises are reserved for this deal')).toBeVisible();

  await cancelDeal(rivals.seeker, rival);
  await curator.goto('/curator/deals');
  await curator.getByRole('searchbox').fill('елкина');
  await expect(curator.locator('kv-deal-row')).toHaveText([/Зинаида Ёлкина.*Cancelled/]);
});

test('a message’s notification opens at that message, and earlier ones load without moving the reader', async ({
  market,
  open,
}) => {
  const params = await dealAt(market, 'documents_check');
  for (let count = 1; count <= 50; count++) {
    await sendMessage(market.owner, params, `Сообщение ${count}.`);
    if (count === 30) await market.seeker.call(dealsApi.markRead, { params, body: {} });
  }
  const page = await open('/inbox', { as: market.seeker });

  await page.getByRole('link', { name: /20 new messages/ }).click();
  await expect(page.getByText('Сообщение 31.')).toBeInViewport();
  await press(page, 'Show earlier');
  await expect(page.getByText('Сообщение 1.')).toBeAttached();
  await expect(page.getByText('Сообщение 21.')).toBeInViewport();
});

test('Start deal at a price that has since changed starts nothing, and shows the new price', async ({
  market,
  open,
}) => {
  const { id } = await market.publish({ price: 10_000_000 });
  const page = await open(`/listings/${id}`, { as: market.seeker, prepare: withoutLiveUpdates });
  await expect(page.getByRole('button', { name: 'Start deal' })).toBeVisible();
  await market.curator.approve(await market.owner.changeListing(id, { price: 12_000_000 }));

  await press(page, 'Start deal');
  await expect(page.getByText('The owner has changed the price')).toBeVisible();
  await expect(page.locator('kv-listing-page')).toContainText(/12\s000\s000/);
  expect((await market.seeker.call(dealsApi.mine)).items).toEqual([]);
});
