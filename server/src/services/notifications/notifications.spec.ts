import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { mailServer } from '../../../test/mail-server.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { readSettings } from '../../shared/settings.ts';
import { inTransaction } from '../../shared/work.ts';
import { findOrCreateUser } from '../accounts/profile.ts';
import { openServices } from '../services.ts';
import { notify } from './notify.ts';

const SOON = { timeout: 60_000, interval: 100 };

it('keeps an inbox with a read state, and tells nobody of their own action', async () => {
  const market = await marketplace();
  const { owner, curator } = market;
  const returned = await curator.returnListing(await owner.submitListing(), 'Wrong area');
  await owner.archiveListing((await market.publish()).id);

  const { items } = await owner.call(notificationsApi.list);
  expect(items).toMatchObject([
    { kind: 'listing_approved', isRead: false },
    { kind: 'listing_returned', listingId: returned.id, note: 'Wrong area' },
  ]);
  expect((await curator.call(notificationsApi.list)).items).toEqual([]);
  expect((await curator.attempt(notificationsApi.read, { params: items[0] })).status).toBe(404);
  expect(await owner.call(notificationsApi.read, { params: items[0] })).toEqual({ unread: 1 });
  expect(await owner.call(notificationsApi.readAll)).toEqual({ unread: 0 });
});

it('mails in the reader’s language, and a hostile title stays text in the body and the headers', async () => {
  const smtp = await mailServer();
  const market = await marketplace(smtp.settings);
  await market.owner.call(accountsApi.changeMe, { body: { language: 'ru' } });
  const title = '<b>"Офис"</b></script>\r\nBcc: spy@example.com';
  const { id } = await market.publish({ title });
  await market.runJobs();

  const [mail] = smtp.mailsTo(market.owner.email);
  expect(mail.subject).toBe('Объявление опубликовано — <b>"Офис"</b></script> Bcc: spy@example.com');
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.html).toContain('&lt;b&gt;&quot;Офис&quot;&lt;/b&gt;&lt;/script&gt;');
  expect(mail.html).not.toContain('<b>');
  expect(mail.text).toContain(`${market.services.settings.PUBLIC_URL}/submissions/${id}`);
});

it('stops one kind of alert after a one-click unsubscribe, and keeps it in the inbox', async () => {
  const smtp = await mailServer();
  const market = await marketplace(smtp.settings);
  const { owner, curator, seeker, guest } = market;
  const { id } = await market.publish();
  await seeker.call(favouritesApi.add, { params: { listingId: id } });
  const dropPriceTo = async (price: number) => {
    await curator.approve(await owner.changeListing(id, { price }));
    await market.runJobs();
  };

  await dropPriceTo(9_000_000);
  const header = (name: string) =>
    smtp.mailsTo(seeker.email)[0].headerLines.find(({ key }) => key === name)?.line ?? '';
  expect(header('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click');
  const url = new URL(/<(.+)>/.exec(header('list-unsubscribe'))![1]).pathname;
  expect((await guest.inject({ url })).statusCode).toBe(302);
  expect(await seeker.call(notificationsApi.settings)).toEqual({ mutedKinds: [] });
  const form = {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: 'List-Unsubscribe=One-Click',
  };
  const multipart = {
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
    payload: '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--\r\n',
  };
  for (const body of [multipart, form])
    expect((await guest.inject({ method: 'POST', url, ...body })).statusCode).toBe(200);

  await dropPriceTo(8_000_000);
  expect(smtp.mailsTo(seeker.email)).toHaveLength(1);
  expect(await seeker.call(notificationsApi.settings)).toEqual({ mutedKinds: ['favourite_price_drop'] });
  expect(await seeker.call(notificationsApi.unread)).toEqual({ unread: 2 });
});

it('mails a sign-in code at once, and says so when it cannot', async () => {
  const smtp = await mailServer();
  const { guest, terminal, expectErrors } = await marketplace(smtp.settings);
  const body = { email: 'anna@example.com' };
  await guest.call(accountsApi.requestCode, { body });
  const code = smtp.mailsTo(body.email)[0].subject!.slice(0, 6);
  expect(await guest.call(accountsApi.verifyCode, { body: { ...body, code } })).toMatchObject({ isNew: true });
  expect(terminal).toEqual([]);

  await smtp.stop();
  expectErrors('We could not send the code');
  expect(await guest.attempt(accountsApi.requestCode, { body })).toMatchObject({
    status: 503,
    body: { code: 'code_not_sent' },
  });
});

it('delivers a mail that outlived an outage of the mail server and a restart of ours', async () => {
  const smtp = await mailServer();
  await smtp.stop();
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'kvadrat-test-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const settings = readSettings({ ...smtp.settings, DATA_DIR, LOG_LEVEL: 'silent' });

  const before = await openServices(settings);
  await before.startJobs();
  await inTransaction(before, async (work) => {
    const { id } = await findOrCreateUser(work, 'anna@example.com', 'en');
    await notify(work, { kind: 'account_restored', to: [id], by: null });
  });
  await expect.poll(async () => (await before.jobs.boss.findJobs('notification-mail'))[0]?.state, SOON).toBe('retry');
  await before.close();

  await smtp.start();
  const after = await openServices(settings);
  onTestFinished(() => after.close());
  await after.startJobs();
  await expect
    .poll(() => smtp.mailsTo('anna@example.com').map(({ subject }) => subject), SOON)
    .toEqual(['Your account is open again']);
});
