import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { sharedMarketplace } from '../../../../test/marketplace.ts';
import { scratchFolder } from '../../../../test/scratch-folder.ts';
import { readSettings } from '../../../shared/settings.ts';
import { buildHttpServer } from './http-server.ts';

const market = sharedMarketplace();

function serverWithApp(environment: Record<string, string> = {}) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'index.html'), '<html><head></head><body>the app</body></html>');
  writeFileSync(join(folder, 'ngsw-worker.js'), 'worker');
  writeFileSync(join(folder, 'main-A1B2C3D4.js'), 'script');
  writeFileSync(join(folder, 'main-A1B2C3D4.js.br'), brotliCompressSync('script'));
  return buildHttpServer({ ...market.services, settings: readSettings(environment) }, folder);
}

it('serves hashed files precompressed and for good, and has the page and the service worker revalidated', async () => {
  const app = await serverWithApp();
  const script = await app.inject({ url: '/main-A1B2C3D4.js', headers: { 'accept-encoding': 'gzip, br' } });
  expect(script.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(brotliDecompressSync(script.rawPayload).toString()).toBe('script');

  for (const url of ['/', '/deals/42?tab=a.b', '/index.html', '/ngsw-worker.js']) {
    const { statusCode, headers } = await app.inject({ url });
    expect([url, statusCode, headers['cache-control']]).toEqual([url, 200, 'no-cache']);
    expect((await app.inject({ url, headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
  }
});

it.each(['/api', '/api/nothing', '/chunk-OUTDATED.js', '/..%2f..%2fpackage.json', '/%00.js', '/%ff'])(
  'does not answer %s with the page',
  async (url) => {
    const reply = await (await serverWithApp()).inject({ url });
    expect([400, 404]).toContain(reply.statusCode);
    expect(reply.json()).toHaveProperty('code');
  },
);

it('lets the page reach other hosts only for the map that is set, and asks for HTTPS only when served on it', async () => {
  const plain = (await (await serverWithApp()).inject({ url: '/' })).headers;
  expect(plain['content-security-policy']).toContain("script-src 'self';");
  expect(plain['content-security-policy']).not.toMatch(/https?:|upgrade/);
  expect(plain['strict-transport-security']).toBeUndefined();

  const settings = { PUBLIC_URL: 'https://example.com', MAP_STYLE_URL: 'https://tiles.example.com/style.json?key=1' };
  const secure = (await (await serverWithApp(settings)).inject({ url: '/' })).headers;
  expect(secure['content-security-policy']).toContain("connect-src 'self' data: blob: https://tiles.example.com;");
  expect(secure['strict-transport-security']).toContain('max-age=');
});

it('admits the phone apps from their own origins, and no other site', async () => {
  const allowed = async (origin: string) => {
    const headers = {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    };
    return (await market.app.inject({ method: 'OPTIONS', url: '/api/me', headers })).headers;
  };
  for (const origin of ['capacitor://localhost', 'https://localhost']) {
    expect(await allowed(origin)).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': 'authorization',
      'access-control-allow-methods': expect.stringContaining('PATCH'),
    });
  }
  expect(await allowed('https://example.com')).not.toHaveProperty('access-control-allow-origin');
});

it('compresses a large reply', async () => {
  const { headers } = await market.app.inject({ url: '/api/openapi.json', headers: { 'accept-encoding': 'br' } });
  expect(headers).toMatchObject({ 'content-encoding': 'br' });
});

it('describes every endpoint in OpenAPI', async () => {
  const { paths } = (await market.app.inject({ url: '/api/openapi.json' })).json();
  const operations = Object.values<object>(paths).flatMap((methods) => Object.values(methods));
  expect(operations).toHaveLength(Object.values(api).flatMap((table) => Object.keys(table)).length);
  expect(paths['/listings/{id}/return'].post).toMatchObject({
    parameters: [{ name: 'id', in: 'path', required: true }],
    requestBody: { content: { 'application/json': { schema: { required: ['revision', 'remark'] } } } },
  });
});
