import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { importsApi } from '#shared/imports/imports-api';
import { importFile, previewFile, rowsOf } from '../../../../test/actors/imports.ts';
import { AGENCY_HEADERS, agencyRow, csv } from '../../../../test/import-files.ts';
import { marketplace } from '../../../../test/marketplace.ts';
import { samplePhoto } from '../../../../test/person.ts';
import { advanceImport } from '../running/advance.ts';
import { fetchPhoto } from './fetch-photo.ts';

const GUARDED = { PRIVATE_FETCH_HOSTS: [] };
const TRUSTED = { PRIVATE_FETCH_HOSTS: ['127.0.0.1'] };

/** A photo site of the test's own, on loopback. */
async function site(answer: RequestListener, host = '127.0.0.1') {
  const asked: string[] = [];
  const server = createServer((request, reply) => {
    asked.push(request.url ?? '');
    answer(request, reply);
  }).listen(0, host);
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { asked, url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}` };
}

it('refuses an address that is not public, by number or by name', async () => {
  const { url, asked } = await site((_, reply) => reply.end('secret'));
  await expect(fetchPhoto(GUARDED, url)).rejects.toThrow('not a public address');
  await expect(fetchPhoto(GUARDED, url.replace('127.0.0.1', 'localhost'))).rejects.toThrow('not a public address');
  expect(asked).toEqual([]);
});

it('reaches the names and ranges that the operator allows, and no others', async () => {
  const { url } = await site((_, reply) => reply.end('ours'));
  const named = url.replace('127.0.0.1', 'localhost');
  expect(String(await fetchPhoto({ PRIVATE_FETCH_HOSTS: ['localhost'] }, named))).toBe('ours');
  expect(String(await fetchPhoto({ PRIVATE_FETCH_HOSTS: ['::1/128', '127.0.0.0/30'] }, url))).toBe('ours');
  await expect(fetchPhoto({ PRIVATE_FETCH_HOSTS: ['localhost', '127.0.0.4/30'] }, url)).rejects.toThrow('not a public');
});

it('refuses a redirect to one', async () => {
  const inner = await site((_, reply) => reply.end('secret'), '127.0.0.2');
  const outer = await site((_, reply) => reply.writeHead(302, { location: inner.url }).end());
  await expect(fetchPhoto(TRUSTED, outer.url)).rejects.toThrow('not a public address');
  expect([outer.asked.length, inner.asked.length]).toEqual([1, 0]);
});

it('stops at the size limit when the site never says how much is coming', async () => {
  const { url } = await site((_, reply) => {
    for (let megabytes = 0; megabytes < 27; megabytes++) reply.write(Buffer.alloc(1024 * 1024));
  });
  await expect(fetchPhoto(TRUSTED, url)).rejects.toThrow('larger than 25 MB');
});

it('fetches a feed’s photos only when asked, retries, and names those that failed', async () => {
  const market = await marketplace({ PRIVATE_FETCH_HOSTS: '127.0.0.1' });
  const photo = await samplePhoto();
  const { url, asked } = await site((request, reply) => {
    if (asked.length === 1) reply.writeHead(503, { 'retry-after': '0' }).end();
    else if (request.url === '/gone.jpg') reply.writeHead(404).end();
    else reply.end(request.url === '/page.jpg' ? '<html>' : photo);
  });
  const rows = [
    [...AGENCY_HEADERS, 'Фото'],
    [...agencyRow(1), `${url}/1.jpg`],
    [...agencyRow(2), `${url}/gone.jpg, ${url}/page.jpg`],
  ];
  const file = csv(...rows.map((row) => row.join(';')));

  expect(await importFile(market, market.owner, file)).toMatchObject({ linkedPhotoRows: 2, counts: { incomplete: 2 } });
  expect(asked).toEqual([]);

  const params = await previewFile(market.owner, file, { options: { fetchPhotos: true } });
  await market.owner.call(importsApi.start, { params });
  while (await advanceImport(market.services, params.id, 1000));
  const [fetched, failed] = await rowsOf(market.owner, params);
  expect((await market.owner.listing(fetched!.listingId!)).photos).toHaveLength(1);
  expect(failed?.problems.map(({ text }) => text.en)).toEqual([
    expect.stringContaining('404'),
    expect.stringContaining('not a photo'),
  ]);
  expect((await market.owner.call(importsApi.latest)).latest?.readyCount).toBe(1);
});
