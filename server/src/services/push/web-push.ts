import { ECDH } from 'node:crypto';
import { generateRequestDetails, generateVAPIDKeys, type VapidKeys } from 'web-push';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Settings } from '../../shared/settings.ts';
import { isBusy, LIFE_SECONDS, PushFailure, TIMEOUT, type Gateway, type Push } from './gateway.ts';

/** Chrome and the browsers built on it, Firefox, Safari and Edge. */
const BROWSERS_OWN =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

/** An endpoint comes from a user, who must not be able to aim the server at any other host. */
export function isPushService(endpoint: string, { WEB_PUSH_ORIGINS }: Pick<Settings, 'WEB_PUSH_ORIGINS'>): boolean {
  const url = URL.parse(endpoint);
  if (!url?.href.startsWith(`${url.origin}/`)) return false;
  return BROWSERS_OWN.test(url.origin) || WEB_PUSH_ORIGINS.some((other) => new URL(other).origin === url.origin);
}

export function isPublicKey(p256dh: string): boolean {
  try {
    return ECDH.convertKey(p256dh, 'prime256v1', 'base64url').length > 0;
  } catch {
    return false;
  }
}

/** Made at first use. Processes that get there together all keep the first one's. */
export async function webPushKeys(db: Database): Promise<VapidKeys> {
  const stored = db.selectFrom('webPushKeys').select(['publicKey', 'privateKey']);
  const keys = await stored.executeTakeFirst();
  if (keys) return keys;
  await db
    .insertInto('webPushKeys')
    .values(generateVAPIDKeys())
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return stored.executeTakeFirstOrThrow();
}

/** In the form that Angular's service worker shows, and follows on a tap. */
function payloadOf({ title, body, path, tag }: Push): string {
  const data = { onActionClick: { default: { operation: 'navigateLastFocusedOrOpen', url: path } } };
  return JSON.stringify({ notification: { title, body, tag, renotify: true, icon: '/icons/icon-192.png', data } });
}

export function openWebPush({ db, settings }: Pick<Core, 'db' | 'settings'>): Gateway {
  return {
    async send({ token: endpoint, keys }, push) {
      if (!keys || !isPushService(endpoint, settings)) return 'dead';
      const { CONTACT_EMAIL, PUBLIC_URL } = settings;
      const subject = CONTACT_EMAIL ? `mailto:${CONTACT_EMAIL}` : `https://${new URL(PUBLIC_URL).host}`;
      const { headers, body } = generateRequestDetails({ endpoint, keys }, payloadOf(push), {
        vapidDetails: { subject, ...(await webPushKeys(db)) },
        TTL: LIFE_SECONDS,
        urgency: push.isUrgent ? 'high' : 'normal',
        topic: push.tag,
      });
      // The library's own sender times only the gaps in a reply, and reads one of any length.
      const response = await fetch(endpoint, {
        method: 'POST',
        headers,
        body: new Uint8Array(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT),
      });
      await response.body?.cancel();

      const { ok, status } = response;
      if (ok) return 'sent';
      if (status === 404 || status === 410) return 'dead';
      throw new PushFailure(`${new URL(endpoint).host} answered ${status}`, {
        isFinal: !isBusy(status),
        retryAfter: response.headers.get('retry-after'),
      });
    },
  };
}
