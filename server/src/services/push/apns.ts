import { createPrivateKey, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { MINUTE, SECOND } from '#shared/time/durations';
import type { Settings } from '../../shared/settings.ts';
import { isBusy, LIFE_SECONDS, PushFailure, TIMEOUT, type Gateway } from './gateway.ts';

type Account = Pick<Settings, 'APNS_KEY_ID' | 'APNS_TEAM_ID' | 'APNS_TOPIC' | 'APNS_API_URL'>;

/** Apple refuses a token that is over an hour old, or renewed within 20 minutes. */
const TOKEN_LIFE = 40 * MINUTE;
/** A router may forget a connection that stays idle for longer. */
const IDLE_LIFE = 4 * MINUTE;

const Failure = z.object({ reason: z.string() }).catch({ reason: 'no reason given' });

export function readApnsKey(file: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(file));
    z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
    return key;
  } catch {
    throw new Error(`APNS_KEY_FILE: ${file} must be a .p8 key from Apple`);
  }
}

/** The Apple Push Notification service, for the iOS app. It speaks only HTTP/2, and wants a connection kept open. */
export function openApns(keyFile: string, { APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC, APNS_API_URL }: Account): Gateway {
  const key = readApnsKey(keyFile);
  const sign = (): Promise<string> =>
    new SignJWT({ iss: APNS_TEAM_ID }).setProtectedHeader({ alg: 'ES256', kid: APNS_KEY_ID }).setIssuedAt().sign(key);
  const provider = new LRUCache<string, string>({ max: 1, ttl: TOKEN_LIFE, fetchMethod: sign });
  let kept: ClientHttp2Session | undefined;

  function connection(): ClientHttp2Session {
    if (kept && !kept.closed && !kept.destroyed) return kept;
    // Each request hears of a failure itself.
    const session = connect(APNS_API_URL).on('error', () => undefined);
    session.setTimeout(IDLE_LIFE, () => session.close());
    return (kept = session);
  }

  async function post(headers: OutgoingHttpHeaders, payload: object): Promise<{ status: number; reason: string }> {
    const session = connection();
    const signal = AbortSignal.timeout(TIMEOUT);
    try {
      const request = session.request({ ':method': 'POST', ...headers }, { signal }).end(JSON.stringify(payload));
      // `once` stops listening at the timeout, just before the stream reports it.
      request.on('error', () => undefined);
      const [reply] = (await once(request, 'response', { signal })) as [{ ':status': number }];
      return { status: reply[':status'], ...Failure.parse(await json(request).catch(() => null)) };
    } catch (error) {
      session.destroy();
      throw error;
    }
  }

  return {
    async send({ token }, { title, body, path, tag, isUrgent }) {
      const headers = {
        ':path': `/3/device/${token}`,
        authorization: `bearer ${await provider.forceFetch(APNS_TOPIC)}`,
        'apns-topic': APNS_TOPIC,
        'apns-push-type': 'alert',
        'apns-priority': isUrgent ? 10 : 5,
        'apns-expiration': Math.floor(Date.now() / SECOND) + LIFE_SECONDS,
        'apns-collapse-id': tag,
      };
      const { status, reason } = await post(headers, { aps: { alert: { title, body }, sound: 'default' }, path });
      if (status === 200) return 'sent';
      // Not `BadDeviceToken`, which a live device also gets when the server asks the wrong environment.
      if (status === 410) return 'dead';
      const hasExpired = reason === 'ExpiredProviderToken';
      if (hasExpired) provider.clear();
      throw new PushFailure(`APNs answered ${status}: ${reason}`, { isFinal: !isBusy(status) && !hasExpired });
    },
    close: () => kept?.destroy(),
  };
}
