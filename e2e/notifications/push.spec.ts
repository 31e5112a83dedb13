import type { BrowserContext } from '@playwright/test';
import { accountsApi } from '#shared/accounts/accounts-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { pushApi } from '#shared/push/push-api';
import { BUILT_WITH_PUSH } from '#shared/push/push-names';
import { MINUTE } from '#shared/time/durations';
import { authenticatorCode } from '../../server/test/actors/accounts.ts';
import { dealAt, sendMessage } from '../../server/test/actors/deals.ts';
import { fcmAccount } from '../../server/test/push/fcm-account.ts';
import { openWebPushService } from '../../server/test/push/web-push-service.ts';
import { sheet } from '../deals/room-steps.ts';
import { button, field } from '../listings/form-steps.ts';
import { FakePhone } from '../phone/fake-bridge.ts';
import { untilInstalled } from '../phone/offline-steps.ts';
import { signInOnScreen } from '../support/sign-in.ts';
import { expect, screenshot, test, type Market } from '../support/test.ts';

const devicesOf = ({ services }: Market) =>
  services.db.selectFrom('pushDevices').select(['gateway', 'token']).execute();

test('a browser is offered push after a first message, shows what is pushed, and stops at sign-out', async ({
  newMarket,
  open,
}) => {
  const service = await openWebPushService();
  const market = await newMarket(service.settings);
  const { seeker, owner } = market;
  const deal = await dealAt(market, 'documents_check', { title: 'Склад' });
  await market.runJobs();
  const { webKey } = await seeker.call(pushApi.gateways);
  const subscription = service.subscribe(webKey);

  // Chromium would subscribe at Google. All else is its own: the permission, the service worker and the notification.
  const prepare = async (device: BrowserContext) => {
    await device.grantPermissions(['notifications']);
    await device.addInitScript(({ token, keys }) => {
      PushManager.prototype.subscribe = (options) => {
        localStorage.setItem('server key', new Uint8Array(options?.applicationServerKey as Uint8Array).join());
        return Promise.resolve({ endpoint: token, toJSON: () => ({ keys }) } as unknown as PushSubscription);
      };
    }, subscription.address);
  };
  const page = await open(`/deals/${deal.id}`, { market, as: seeker, serviceWorker: true, prepare });
  await untilInstalled(page);
  const toast = page.locator('ion-toast');
  await expect(toast).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Message' }).fill('Когда можно посмотреть?');
  await button(page, 'Send').click();
  await expect(toast).toContainText('Get a notification when they answer?');
  await screenshot(page, 'push-offer');
  await button(page, 'Turn on').click();
  await expect(page.getByText('Notifications are on')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('server key'))).toBe(Buffer.from(webKey, 'base64url').join());

  await page.goto('/inbox/settings');
  await expect(button(page, 'Turn off')).toBeVisible();
  await sendMessage(owner, deal, 'Завтра в полдень');
  await market.runJobs();
  const [notification] = subscription.shown;
  const chromium = await page.context().newCDPSession(page);
  const registered = new Promise<string>((resolve) =>
    chromium.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [one] }) => one && resolve(one.registrationId),
    ),
  );
  await chromium.send('ServiceWorker.enable');
  const data = JSON.stringify({ notification });
  await chromium.send('ServiceWorker.deliverPushMessage', {
    origin: market.url,
    registrationId: await registered,
    data,
  });
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, body }) => [title, body]),
    );
  await expect.poll(shown).toEqual([['New message', 'Склад']]);

  await page.goto('/account');
  await button(page, 'Sign out').click();
  await sheet(page).getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/search');
  expect(await devicesOf(market)).toEqual([]);
  await expect.poll(shown).toEqual([]);
  service.close();
});

test('a phone app calls Firebase only if it was built with it, and a tapped push opens its screen', async ({
  newMarket,
  open,
}, { outputDir }) => {
  const market = await newMarket(fcmAccount(outputDir).settings);
  const { owner } = market;
  const phone = new FakePhone();
  let receive = 'denied';
  phone.methods['PushNotifications.checkPermissions'] = () => ({ receive });
  phone.methods['PushNotifications.requestPermissions'] = () => ({ receive: (receive = 'granted') });
  const page = await open('/inbox/settings', { market, as: owner, prepare: phone.install, timeZone: 'Asia/Omsk' });
  await expect(page.getByText('This version of the app cannot receive them')).toBeVisible();
  expect(phone.calls.filter(({ name }) => name.startsWith('PushNotifications'))).toEqual([]);

  await page.route(`**/${BUILT_WITH_PUSH}`, (route) => route.fulfill({ json: ['android'] }));
  await page.reload();
  await expect(button(page, 'Open settings')).toBeVisible();
  receive = 'prompt';
  await page.reload();
  phone.methods['PushNotifications.register'] = () =>
    phone.emit(page, 'PushNotifications.registrationError', { error: 'SERVICE_NOT_AVAILABLE' });
  await button(page, 'Turn on').click();
  await expect(page.getByText('could not reach its push service')).toBeVisible();

  let token = 'first';
  phone.methods['PushNotifications.register'] = () =>
    phone.emit(page, 'PushNotifications.registration', { value: token });
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn off')).toBeVisible();
  token = 'rotated';
  await page.reload();
  await expect.poll(() => devicesOf(market)).toEqual([{ gateway: 'fcm', token }]);
  expect(await owner.call(notificationsApi.channels)).toMatchObject({ timeZone: 'Asia/Omsk' });
  await button(page, 'Turn off').click();
  await expect(button(page, 'Turn on')).toBeVisible();
  expect([await devicesOf(market), phone.callsTo('PushNotifications.unregister').length]).toEqual([[], 1]);

  const listing = await market.publish({ title: 'Склад в Химках' });
  const [{ id }] = (await owner.call(notificationsApi.list)).items;
  const notification = { data: { path: `/submissions/${listing.id}#tapped=${id}` } };
  await phone.emit(page, 'PushNotifications.pushNotificationActionPerformed', { actionId: 'tap', notification });
  await expect(page.getByText('Склад в Химках').first()).toBeVisible();
  await expect.poll(() => owner.call(notificationsApi.unread)).toEqual({ unread: 0 });
});

test('a curator’s pushes go on once they have signed in again and given their second factor', async ({
  newMarket,
  open,
}, { outputDir }) => {
  const market = await newMarket({ ...fcmAccount(outputDir).settings, CURATOR_SECOND_FACTOR: 'on' });
  const { curator } = market;
  const { secret } = await curator.call(accountsApi.offerAuthenticator);
  await curator.call(accountsApi.passSecondFactor, { body: { code: authenticatorCode(market, secret) } });
  const phone = new FakePhone();
  const prepare = async (device: BrowserContext) => {
    await phone.install(device);
    await device.route(`**/${BUILT_WITH_PUSH}`, (route) => route.fulfill({ json: ['android'] }));
  };
  phone.methods['PushNotifications.checkPermissions'] = () => ({ receive: 'granted' });
  const page = await open('/inbox/settings', { market, as: curator, prepare });
  phone.methods['PushNotifications.register'] = () =>
    phone.emit(page, 'PushNotifications.registration', { value: 'desk' });
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn off')).toBeVisible();

  await curator.call(accountsApi.signOut);
  market.clock.advance(MINUTE);
  await page.reload();
  await signInOnScreen(page, market, curator.email);
  await expect(field(page, 'Code from the authenticator')).toBeVisible();
  expect(await devicesOf(market)).toEqual([]);
  await field(page, 'Code from the authenticator').fill(authenticatorCode(market, secret));
  await expect.poll(() => devicesOf(market)).toEqual([{ gateway: 'fcm', token: 'desk' }]);
});
