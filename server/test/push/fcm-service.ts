import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../scratch-folder.ts';
import { openStandIn, type Answer } from '../stand-in.ts';
import { fcmAccount } from './fcm-account.ts';
import { readJwt } from './jwt.ts';

export function fcmError(code: number, errorCode: string, message = 'Request failed', more: object[] = []) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }, ...more];
  return { status: code, body: { error: { code, message, details } } };
}

export const badField = (field: string) =>
  fcmError(400, 'INVALID_ARGUMENT', 'Request contains an invalid argument.', [
    { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field, description: 'Invalid' }] },
  ]);

/** Google's OAuth for service accounts and FCM's `messages:send` on loopback, as their documents describe them. */
export async function fcmService() {
  const sent: object[] = [];
  const accessTokens: string[] = [];
  /** By device token. */
  const answers: Record<string, Answer> = {};

  function grant(form: URLSearchParams): Answer {
    const { alg, iss, aud, scope, iat, exp } = readJwt(form.get('assertion') ?? '', publicKey) ?? {};
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      [alg, iss, aud].join() === ['RS256', client, `${url}/token`].join() &&
      scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      Number(exp) - Number(iat) <= 3601;
    if (!isValid) return { status: 400, body: { error: 'invalid_grant' } };
    accessTokens.push(randomUUID());
    return { body: { access_token: accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' } };
  }

  const { url, close } = await openStandIn(({ url: { pathname }, headers, body }) => {
    if (pathname === '/token') return grant(new URLSearchParams(body));
    if (pathname !== '/v1/projects/kvadrat-test/messages:send') return { status: 404, body: '<!DOCTYPE html>' };
    if (!accessTokens.some((token) => headers.authorization === `Bearer ${token}`))
      return { status: 401, body: { error: { code: 401, message: 'Invalid credentials', status: 'UNAUTHENTICATED' } } };
    const { message } = JSON.parse(body);
    if (message.token in answers) return answers[message.token];
    if (Object.values(message.data).some((value) => typeof value !== 'string')) return badField('message.data');
    if (Buffer.byteLength(body) > 4096) return fcmError(400, 'INVALID_ARGUMENT', 'Message is too big');
    return { body: { name: `projects/kvadrat-test/messages/${sent.push(message)}` } };
  });
  onTestFinished(close);

  const { settings, client, publicKey } = fcmAccount(scratchFolder(), url);
  return { settings, sent, accessTokens, answers };
}
