import { randomBytes } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { marketplace } from '../../../test/marketplace.ts';
import { apnsService } from '../../../test/push/apns-service.ts';
import { badField, fcmError, fcmService } from '../../../test/push/fcm-service.ts';
import { openWebPushService } from '../../../test/push/web-push-service.ts';
import { readSettings } from '../../shared/settings.ts';
import { checkPush } from '../doctor/checkups.ts';
import { openApns } from './apns.ts';
import { openFcm } from './fcm.ts';
import { PushFailure, type Gateway, type Push, type Recipient } from './gateway.ts';
import { isPushService, openWebPush, webPushKeys } from './web-push.ts';

const PUSH: Push = { title: 'Новое предложение', body: 'Склад «Юг»', path: '/deals/1', tag: 'abcd', isUrgent: true };

const outcomeOf = (gateway: Gateway, recipient: Recipient) =>
  gateway.send(recipient, PUSH).catch((error: unknown) => {
    if (!(error instanceof PushFailure)) return 'no answer';
    return error.isFinal ? 'refused' : `again in ${error.waitSeconds}`;
  });

async function webPush() {
  const service = await openWebPushService();
  onTestFinished(service.close);
  const { services } = await marketplace(service.settings);
  const [{ publicKey }, other] = await Promise.all([webPushKeys(services.db), webPushKeys(services.db)]);
  expect(other.publicKey).toBe(publicKey);
  return { service, publicKey, gateway: openWebPush(services) };
}

async function fcm() {
  const service = await fcmService();
  const gateway = openFcm(service.settings.FCM_CREDENTIALS_FILE, service.settings.FCM_API_URL);
  return { ...service, pushTo: (token: string) => outcomeOf(gateway, { token, keys: null }) };
}

async function apns(environment = {}) {
  const service = await apnsService();
  const gateway = openApns(service.settings.APNS_KEY_FILE, readSettings({ ...service.settings, ...environment }));
  onTestFinished(() => gateway.close?.());
  const token = randomBytes(32).toString('hex');
  return { ...service, token, push: () => outcomeOf(gateway, { token, keys: null }) };
}

it('sends a Web Push that only its browser can read, and tells the service’s answers apart', async () => {
  const { service, publicKey, gateway } = await webPush();
  const browser = service.subscribe(publicKey);
  expect(await outcomeOf(gateway, browser.address)).toBe('sent');
  const tap = { operation: 'navigateLastFocusedOrOpen', url: '/deals/1' };
  expect(browser.shown).toMatchObject([
    { title: PUSH.title, body: PUSH.body, data: { onActionClick: { default: tap } } },
  ]);
  const [{ headers, bytes }] = service.asked;
  expect(headers).toMatchObject({ ttl: '86400', urgency: 'high', topic: 'abcd' });
  expect(() => service.subscribe(publicKey).decrypt(bytes)).toThrow('unable to authenticate');

  const elsewhere = service.subscribe(publicKey);
  for (const [status, headers, outcome] of [
    [404, {}, 'dead'],
    [410, {}, 'dead'],
    [413, {}, 'refused'],
    [307, { location: elsewhere.address.token }, 'refused'],
    [429, { 'retry-after': '120' }, 'again in 120'],
    [503, {}, 'again in 0'],
  ] as const) {
    browser.answers.push({ status, headers, body: '' });
    expect(await outcomeOf(gateway, browser.address), String(status)).toBe(outcome);
  }
  expect(service.asked).toHaveLength(7);
  expect(await outcomeOf(gateway, service.subscribe('another server’s key').address)).toBe('refused');
});

it.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://user@fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com.example/a', false],
  ['https://push.example/web.push.apple.com', false],
])('takes %s for a browser’s push service: %s', (endpoint, isOne) => {
  expect(isPushService(endpoint, { WEB_PUSH_ORIGINS: [] })).toBe(isOne);
});

it('sends through FCM on one access token until Google withdraws it, and blames a device only for its token', async () => {
  const { sent, accessTokens, answers, pushTo } = await fcm();
  expect(await Promise.all([pushTo('one'), pushTo('two')])).toEqual(['sent', 'sent']);
  expect(sent).toContainEqual({
    token: 'one',
    notification: { title: PUSH.title, body: PUSH.body },
    data: { path: '/deals/1' },
    android: { priority: 'HIGH', ttl: '86400s', notification: { tag: 'abcd', channel_id: 'events' } },
  });
  expect(accessTokens.splice(0)).toHaveLength(1);
  expect([await pushTo('one'), await pushTo('one')]).toEqual(['again in 0', 'sent']);

  for (const [answer, outcome] of [
    [fcmError(404, 'UNREGISTERED'), 'dead'],
    [fcmError(400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'), 'dead'],
    [badField('message.token'), 'dead'],
    [badField('message.data[0].value'), 'refused'],
    [fcmError(403, 'SENDER_ID_MISMATCH'), 'refused'],
    [{ status: 404, body: '<!DOCTYPE html>' }, 'refused'],
    [fcmError(429, 'QUOTA_EXCEEDED'), 'again in 60'],
    [{ status: 502, body: '<!DOCTYPE html>' }, 'again in 0'],
  ] as const) {
    answers.one = answer;
    expect(await pushTo('one'), JSON.stringify(answer)).toBe(outcome);
  }
});

it('sends through APNs on one connection and provider token, and renews either when Apple ends it', async () => {
  const { sent, sessions, answers, token, push } = await apns();
  expect([await push(), await push()]).toEqual(['sent', 'sent']);
  expect(sent[0]).toMatchObject({
    headers: { 'apns-push-type': 'alert', 'apns-priority': '10', 'apns-collapse-id': 'abcd' },
    payload: { aps: { alert: { title: PUSH.title, body: PUSH.body } }, path: '/deals/1' },
  });
  for (const [status, reason, outcome] of [
    [410, 'Unregistered', 'dead'],
    [400, 'BadDeviceToken', 'refused'],
    [429, 'TooManyRequests', 'again in 0'],
    [503, 'Shutdown', 'again in 0'],
    [403, 'ExpiredProviderToken', 'again in 0'],
  ] as const) {
    answers[token] = [status, reason];
    expect(await push(), reason).toBe(outcome);
  }
  expect(sessions).toHaveLength(1);

  Reflect.deleteProperty(answers, token);
  await new Promise<void>((closed) => sessions[0].close(closed));
  expect(await push()).toBe('sent');
  const [first, second, renewed] = sent.map(({ headers }) => headers.authorization);
  expect(second).toBe(first);
  expect(renewed).not.toBe(first);
  expect(await (await apns({ APNS_TEAM_ID: 'OTHER12345' })).push()).toBe('refused');
});

it('gives up on a gateway that stays silent, and reaches it again afterwards', async () => {
  const [web, google, apple] = [await webPush(), await fcm(), await apns()];
  const browser = web.service.subscribe(web.publicKey);
  const pushAll = () => Promise.all([outcomeOf(web.gateway, browser.address), google.pushTo('one'), apple.push()]);
  browser.answers.push('silence');
  google.answers.one = apple.answers[apple.token] = 'silence';
  expect(await pushAll()).toEqual(['no answer', 'no answer', 'no answer']);

  delete google.answers.one;
  Reflect.deleteProperty(apple.answers, apple.token);
  expect(await pushAll()).toEqual(['sent', 'sent', 'sent']);
});

it('checks the credentials for the doctor, and names the setting that is wrong', async () => {
  const [google, apple] = [(await fcmService()).settings, (await apnsService()).settings];
  const check = async (environment: Record<string, string>) => checkPush(readSettings(environment));
  expect((await check({ ...google, ...apple })).seen).toMatch(/Google accepts.*APNs key/);
  await expect(check({ FCM_CREDENTIALS_FILE: apple.APNS_KEY_FILE })).rejects.toThrow('FCM_CREDENTIALS_FILE: ');
  await expect(check({ ...apple, APNS_KEY_FILE: google.FCM_CREDENTIALS_FILE })).rejects.toThrow('APNS_KEY_FILE: ');
  await expect(check({ ...apple, APNS_KEY_ID: '' })).rejects.toThrow('together with APNS_KEY_ID');
});
