import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../scratch-folder.ts';
import { readJwt } from './jwt.ts';

type Answer = [status: number, reason?: string] | 'silence';

const IDS = { APNS_KEY_ID: 'KEY1234567', APNS_TEAM_ID: 'TEAM123456' };

/** Apple's provider API on loopback, over HTTP/2, as its documents describe it. */
export async function apnsService() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sent: { headers: IncomingHttpHeaders; payload: object }[] = [];
  const sessions: ServerHttp2Session[] = [];
  /** By device token. */
  const answers: Record<string, Answer> = {};

  function answer(headers: IncomingHttpHeaders, body: string): Answer {
    const token = /^\/3\/device\/([\da-f]+)$/.exec(headers[':path'] ?? '')?.[1];
    const { alg, kid, iss, iat } = readJwt(headers.authorization?.replace(/^bearer /, '') ?? '', publicKey) ?? {};
    if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
    if (!token) return [404, 'BadPath'];
    if (alg !== 'ES256' || kid !== IDS.APNS_KEY_ID || iss !== IDS.APNS_TEAM_ID || !iat)
      return [403, 'InvalidProviderToken'];
    if (headers['apns-topic'] !== 'ru.kvadrat.app') return [400, 'DeviceTokenNotForTopic'];
    if (String(headers['apns-collapse-id']).length > 64) return [400, 'BadCollapseId'];
    if (Buffer.byteLength(body) > 4096) return [413, 'PayloadTooLarge'];
    if (token in answers) return answers[token];
    sent.push({ headers, payload: JSON.parse(body) });
    return [200];
  }

  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const reply = answer(request.headers, body);
      if (reply !== 'silence') response.writeHead(reply[0]).end(reply[1] ? JSON.stringify({ reason: reply[1] }) : '');
    });
  }).on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const session of sessions) session.destroy();
  });

  const APNS_KEY_FILE = join(scratchFolder(), 'AuthKey.p8');
  writeFileSync(APNS_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const APNS_API_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { settings: { ...IDS, APNS_KEY_FILE, APNS_API_URL }, sent, sessions, answers };
}
