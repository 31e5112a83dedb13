import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { ANDROID_CHANNEL } from '#shared/push/push-names';
import { MINUTE } from '#shared/time/durations';
import { isBusy, LIFE_SECONDS, PushFailure, TIMEOUT, type Gateway, type Push } from './gateway.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** Google's access tokens last an hour. */
const TOKEN_LIFE = 50 * MINUTE;

const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
type ServiceAccount = z.output<typeof ServiceAccount>;

const Detail = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const Failure = z.object({ error: z.object({ message: z.string(), details: z.array(Detail).default([]) }) });

export function readServiceAccount(file: string): ServiceAccount {
  try {
    return ServiceAccount.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    // The cause could quote the key.
    throw new Error(`FCM_CREDENTIALS_FILE: ${file} must be the JSON key of a Firebase service account`);
  }
}

export async function askAccessToken({ client_email, private_key, token_uri }: ServiceAccount): Promise<string> {
  const assertion = await new SignJWT({ iss: client_email, aud: token_uri, scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(private_key);
  const response = await fetch(token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`Google answered ${response.status} to the account in FCM_CREDENTIALS_FILE`);
  return z.object({ access_token: z.string() }).parse(JSON.parse(reply)).access_token;
}

function messageOf(token: string, { title, body, path, tag, isUrgent }: Push): object {
  const android = {
    priority: isUrgent ? 'HIGH' : 'NORMAL',
    ttl: `${LIFE_SECONDS}s`,
    notification: { tag, channel_id: ANDROID_CHANNEL },
  };
  return { token, notification: { title, body }, data: { path }, android };
}

/** A 400 or a 404 may also mean a bad payload or project, which is no fault of the device. */
function isAboutToken({ message, details }: z.output<typeof Failure>['error']): boolean {
  return details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === 'UNREGISTERED' ||
      (errorCode === 'INVALID_ARGUMENT' && message.includes('registration token')) ||
      fieldViolations.some(({ field }) => field === 'message.token'),
  );
}

/** Firebase Cloud Messaging's HTTP v1 API, for the Android app. */
export function openFcm(credentialsFile: string, apiUrl: string): Gateway {
  const account = readServiceAccount(credentialsFile);
  const url = new URL(`/v1/projects/${account.project_id}/messages:send`, apiUrl);
  const access = new LRUCache<string, string>({ max: 1, ttl: TOKEN_LIFE, fetchMethod: () => askAccessToken(account) });

  return {
    async send({ token }, push) {
      const bearer = await access.forceFetch(SCOPE);
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: messageOf(token, push) }),
        signal: AbortSignal.timeout(TIMEOUT),
      });
      const error = Failure.safeParse(await response.json().catch(() => null)).data?.error;

      const { ok, status } = response;
      if (ok) return 'sent';
      if (error && isAboutToken(error)) return 'dead';
      if (status === 401) access.clear();
      throw new PushFailure(`FCM answered ${status}: ${error?.message ?? 'no reason given'}`, {
        isFinal: !isBusy(status) && status !== 401,
        retryAfter: response.headers.get('retry-after') ?? (status === 429 ? '60' : null),
      });
    },
  };
}
