import { afterAll, expect, it, vi } from 'vitest';
import { api } from '#shared/api';
import type { SettingsChange } from '#shared/notifications/notification-settings';
import type { PushAddress } from '#shared/push/push-api';
import { DAY, HOUR, SECOND } from '#shared/time/durations';
import { personByPhone, signInWith } from '../../../test/actors/accounts.ts';
import { advance, dealAt, moscowTime, sendMessage, startDeal } from '../../../test/actors/deals.ts';
import { mailServer } from '../../../test/mail-server.ts';
import { marketplace } from '../../../test/marketplace.ts';
import type { Marketplace } from '../../../test/open-marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { apnsService } from '../../../test/push/apns-service.ts';
import { fcmService } from '../../../test/push/fcm-service.ts';
import { openWebPushService } from '../../../test/push/web-push-service.ts';

const service = await openWebPushService();
afterAll(service.close);

const offer = (person: Person, deal: { id: string }, price: number) =>
  person.call(api.deals.makeOffer, { params: deal, body: { price } });

const choose = (person: Person, body: SettingsChange) => person.call(api.notifications.changeChannels, { body });

/** Past the second that a push waits. */
async function deliver({ clock, runJobs }: Marketplace) {
  clock.advance(SECOND);
  await runJobs();
}

async function pushedDeal(environment = {}) {
  const market = await marketplace({ ...service.settings, ...environment });
  const deal = await dealAt(market, 'documents_check', { title: 'Склад' });
  await market.runJobs();
  return { market, deal, browser: await service.browserOf(market.seeker) };
}

it('takes a new user from a phone number to an accepted offer with no e-mail, pushing each move of the other side', async () => {
  const market = await marketplace(service.settings);
  const { owner, curator, services } = market;
  const listing = await market.publish({ title: 'Склад' });
  const seeker = await personByPhone(market);
  const browser = await service.browserOf(seeker);
  const deal = await startDeal(seeker, listing);
  await services.startJobs();

  async function expectPush<Reply>(title: string, move: () => Promise<Reply>) {
    const before = browser.shown.length;
    const reply = await move();
    await vi.waitFor(() => expect(browser.titles().slice(before)).toContain(title), 90 * SECOND);
    expect(browser.shown.at(-1)?.data.onActionClick.default.url).toContain(`/deals/${deal.id}`);
    return reply;
  }
  await expectPush('The request was accepted', () => owner.call(api.deals.accept, { params: deal }));
  await expectPush('The deal has a new stage', () => advance(curator, deal, 'curator_assigned'));
  await expectPush('New message', () => sendMessage(owner, deal, 'Добрый день'));
  await offer(seeker, deal, 9_000_000);
  await expectPush('New offer', () => offer(owner, deal, 9_600_000));
  const last = await offer(seeker, deal, 9_300_000);
  await expectPush('Offer accepted', () =>
    owner.call(api.deals.acceptOffer, { params: { ...deal, offerId: last.id } }),
  );

  expect(browser.shown).toHaveLength(5);
  expect(await seeker.call(api.accounts.me)).toMatchObject({ email: null, phone: seeker.phone });
});

it('reaches a browser, an Android and an iPhone, with no message or price unless the reader asks', async () => {
  const [fcm, apns] = [await fcmService(), await apnsService()];
  const { market, deal, browser } = await pushedDeal({ ...fcm.settings, ...apns.settings });
  const { owner, seeker } = market;
  for (const address of [
    { gateway: 'fcm', token: 'android:1' },
    { gateway: 'apns', token: 'AB'.repeat(32) },
  ] as const)
    await (await signInWith(market, owner.email)).call(api.push.register, { body: { address } });
  await owner.call(api.notifications.readAll);
  await market.runJobs();
  for (const { sent } of [fcm, apns]) sent.length = 0;

  await offer(seeker, deal, 9_000_000);
  await sendMessage(owner, deal, 'Ключи у меня');
  await deliver(market);
  const alert = { title: 'New offer', body: 'Склад' };
  expect(fcm.sent).toMatchObject([{ notification: alert }]);
  expect(apns.sent).toMatchObject([{ payload: { aps: { alert } } }]);
  const [{ id }] = (await seeker.call(api.notifications.list)).items;
  const url = `/deals/${deal.id}#tapped=${id}`;
  expect(browser.shown).toMatchObject([
    { title: 'New message', body: 'Склад', data: { onActionClick: { default: { url } } } },
  ]);

  await choose(seeker, { showsDetails: true });
  await seeker.call(api.accounts.changeMe, { body: { language: 'ru' } });
  await sendMessage(owner, deal, '🔑'.repeat(1500));
  await deliver(market);
  expect(browser.titles()[1]).toBe('2 новых сообщения');
  expect(browser.shown[1]).toMatchObject({ body: `Склад\n${'🔑'.repeat(293)}…`, tag: browser.shown[0].tag });
});

it('mutes a kind for one channel, keeps older apps’ choices, and sends nothing that was read', async () => {
  const smtp = await mailServer();
  const { market, deal, browser } = await pushedDeal(smtp.settings);
  const { owner, seeker } = market;
  const earlier = smtp.mailsTo(seeker.email).length;
  await choose(seeker, { sends: { push: { offer_made: false, account_new_device: false } } });
  await seeker.call(api.notifications.changeSettings, { body: { mutedKinds: ['deal_message'] } });
  expect((await choose(seeker, {})).muted).toEqual({ push: ['offer_made'], mail: ['deal_message'] });
  await offer(owner, deal, 9_900_000);
  await sendMessage(owner, deal, 'Добрый день');
  await deliver(market);

  await choose(seeker, { sends: { push: { offer_made: true }, mail: { deal_message: true } } });
  await offer(seeker, deal, 9_000_000);
  await offer(owner, deal, 9_800_000);
  await sendMessage(owner, deal, 'Прочитано сразу');
  await seeker.call(api.deals.markRead, { params: deal, body: {} });
  await deliver(market);
  expect(browser.titles()).toEqual(['New message']);
  expect(smtp.mailsTo(seeker.email).slice(earlier)).toMatchObject([{ subject: 'New offer — Склад' }]);
});

it('holds pushes through quiet hours in the reader’s zone, all but a warning, and sends many as one', async () => {
  const { market, deal } = await pushedDeal();
  const { owner, seeker } = market;
  await market.travel(moscowTime(market, 1, '16:00'));
  const browser = await service.browserOf(seeker, 'Asia/Vladivostok');
  await choose(seeker, { quietHours: { from: '22:00', to: '08:00' } });
  async function later(span: number) {
    market.clock.advance(span);
    await deliver(market);
    await market.runScheduled('end-quiet-hours');
    await market.runJobs();
    const titles = browser.titles();
    browser.shown.length = 0;
    return titles;
  }

  await sendMessage(owner, deal, 'Добрый вечер');
  await signInWith(market, seeker.email);
  expect(await later(0)).toEqual(['Sign-in from a new device']);
  expect(await later(8 * HOUR)).toEqual([]);
  expect(await later(HOUR)).toEqual(['New message']);

  await later(15 * HOUR);
  for (const price of [9_900_000, 9_800_000, 9_700_000, 9_600_000, 9_500_000]) {
    await offer(seeker, deal, 9_000_000);
    await offer(owner, deal, price);
  }
  expect(await later(0)).toEqual([]);
  const [read] = (await seeker.call(api.notifications.list)).items;
  await seeker.call(api.notifications.read, { params: read });
  await choose(seeker, { timeZone: 'Europe/Moscow' });
  expect(await later(0)).toEqual(['4 new notifications']);
  expect(await later(0)).toEqual([]);
});

it('tries again only the device that failed, and forgets a dead one', async () => {
  const { market, deal, browser } = await pushedDeal();
  const { owner, seeker, services } = market;
  const [busy, dead] = [
    await service.browserOf(await signInWith(market, seeker.email)),
    await service.browserOf(await signInWith(market, seeker.email)),
  ];
  await deliver(market);
  for (const { shown } of [browser, busy]) shown.length = 0;

  dead.answers.push({ status: 410, body: '' });
  busy.answers.push({ status: 503, body: '' });
  await offer(owner, deal, 9_900_000);
  await deliver(market);
  expect([browser.titles(), busy.titles()]).toEqual([['New offer'], ['New offer']]);
  expect(busy.answers).toEqual([]);
  const kept = await services.db.selectFrom('pushDevices').select('token').execute();
  expect(kept.map(({ token }) => token).sort()).toEqual([browser.address.token, busy.address.token].sort());
});

it.each<[string, (market: Marketplace, address: PushAddress) => Promise<unknown>]>([
  ['turns them off', ({ seeker }) => seeker.call(api.push.unregister)],
  ['signs out', ({ seeker }) => seeker.call(api.accounts.signOut)],
  ['stays away until the sign-in expires', (market) => market.travel(31 * DAY)],
  [
    'hands the device to another',
    async (market, address) => (await market.newPerson()).call(api.push.register, { body: { address } }),
  ],
])('ends a device’s pushes when its user %s', async (_, leave) => {
  const { market, deal, browser } = await pushedDeal();
  await sendMessage(market.owner, deal, 'До');
  await deliver(market);
  await leave(market, browser.address);
  await sendMessage(market.owner, deal, 'После');
  await deliver(market);
  expect(browser.titles()).toEqual(['New message']);
});

it('refuses a device that it could not or must not reach, and says why', async () => {
  const { seeker } = await marketplace();
  const { address } = service.subscribe('');
  const keys = { ...address.keys, p256dh: Buffer.alloc(65, 4).toString('base64url') };
  for (const [field, body] of [
    ['address.token', { address }],
    ['address.keys', { address: { ...address, keys, token: 'https://web.push.apple.com/a' } }],
    ['address.gateway', { address: { gateway: 'fcm', token: 'android:1' } }],
    ['timeZone', { address, timeZone: 'Asia/Nowhere' }],
  ] as const) {
    const { status, body: reply } = await seeker.attempt(api.push.register, { body });
    expect([status, Object.keys(reply.fields)]).toEqual([400, [field]]);
  }
});
