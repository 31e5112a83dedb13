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

const TRUSTED = { trustedAddress: '127.0.0.1' };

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
  await expect(fetchPhoto(url)).rejects.toThrow('not a public address');
  await expect(fetchPhoto(url.replace('127.0.0.1', 'localhost'))).rejects.toThrow('not a public address');
  expect(asked).toEqual([]);
});

it('refuses a redirect to one', async () => {
  const inner = await site((_, reply) => reply.end('secret'), '127.0.0.2');
  const outer = await site((_, reply) => reply.writeHead(302, { location: inner.url }).end());
  await expect(fetchPhoto(outer.url, TRUSTED)).rejects.toThrow('not a public address');
  expect([outer.asked.length, inner.asked.length]).toEqual([1, 0]);
});

it('stops at the size limit when the site never says how much is coming', async () => {
  const { url } = await site((_, reply) => {
    for (let megabytes = 0; megabytes < 27; megabytes++) reply.write(Buffer.alloc(1024 * 1024));
  });
  await expect(fetchPhoto(url, TRUSTED)).rejects.toThrow('larger than 25 MB');
});

it('fetches a feed’s photos only when asked, retries, and names those that failed', async () => {
  const market = await marketplace();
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
  while (await advanceImport(market.services, params.id, 1000, TRUSTED));
  const [fetched, failed] = await rowsOf(market.owner, params);
  expect((await market.owner.listing(fetched!.listingId!)).photos).toHaveLength(1);
  expect(failed?.problems.map(({ text }) => text.en)).toEqual([
    expect.stringContaining('404'),
    expect.stringContaining('not a photo'),
  ]);
  expect((await market.owner.call(importsApi.latest)).latest?.readyCount).toBe(1);
});
