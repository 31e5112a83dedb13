import { createPublicKey } from 'node:crypto';
import { pushApi } from '#shared/push/push-api';
import type { Person } from '../person.ts';
import { openStandIn, type Answer, type Asked } from '../stand-in.ts';
import { newBrowser, type Shown } from './browser.ts';
import { readJwt } from './jwt.ts';

/** RFC 8292: signed by the key that the subscription was made with, for this service, and for a day at most. */
function isAuthorised({ headers }: Asked, serverKey: string) {
  const [, token = '', key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
  if (key !== serverKey) return false;
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const { aud, exp, sub } =
    readJwt(token, createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } })) ?? {};
  const life = Number(exp) - Date.now() / 1000;
  return aud === `http://${headers.host}` && life > 0 && life <= 86_400 && /^(mailto|https):/.test(String(sub));
}

function subscriptionAt(service: string, serverKey: string) {
  const shown: Shown[] = [];
  return {
    ...newBrowser(service),
    serverKey,
    shown,
    titles: () => shown.map(({ title }) => title.replace('\u00a0', ' ')),
    /** Each is given once, in place of taking a push. */
    answers: [] as Answer[],
  };
}

/** A browser maker's push service on loopback, as RFC 8030 describes it. */
export async function openWebPushService() {
  const subscriptions: ReturnType<typeof subscriptionAt>[] = [];
  const standIn = await openStandIn((asked) => {
    const { url, headers, bytes } = asked;
    const subscription = subscriptions.find(({ address }) => address.token.endsWith(url.pathname));
    if (!subscription) return { status: 404, body: '' };
    const answer = subscription.answers.shift();
    if (answer) return answer;
    if (!isAuthorised(asked, subscription.serverKey)) return { status: 403, body: '' };
    if (bytes.length > 4096) return { status: 413, body: '' };
    const isWellFormed =
      headers['content-encoding'] === 'aes128gcm' &&
      /^\d+$/.test(String(headers.ttl)) &&
      /^[\w-]{1,32}$/.test(String(headers.topic));
    if (!isWellFormed) return { status: 400, body: '' };
    subscription.shown.push(subscription.decrypt(bytes));
    return { status: 201, body: '' };
  });

  function subscribe(serverKey: string) {
    const subscription = subscriptionAt(standIn.url, serverKey);
    subscriptions.push(subscription);
    return subscription;
  }

  async function browserOf(person: Person, timeZone?: string) {
    const browser = subscribe((await person.call(pushApi.gateways)).webKey);
    await person.call(pushApi.register, { body: { address: browser.address, timeZone } });
    return browser;
  }

  return { ...standIn, settings: { WEB_PUSH_ORIGINS: standIn.url }, subscribe, browserOf };
}
