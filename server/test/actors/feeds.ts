import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { feedsApi } from '#shared/feeds/feeds-api';
import { sha256 } from '../../src/utils/hash.ts';
import type { Marketplace } from '../open-marketplace.ts';
import { samplePhoto, type Person } from '../person.ts';

export const ON_LOOPBACK = { PRIVATE_FETCH_HOSTS: '127.0.0.1' };

export interface Offer {
  id: number;
  price?: number;
  area?: number;
  place?: { address: string; lat: number; lon: number; floor?: number };
  description?: string;
  photos?: string[];
  agent?: { email?: string; phone?: string };
}

export const offers = (count: number): Offer[] => Array.from({ length: count }, (_, place) => ({ id: place + 1 }));

function offerXml(origin: string, { id, price = 200_000, area = 50 + id, place, description, photos, agent }: Offer) {
  const { address, lat, lon, floor } = place ?? { address: `Лесная улица, ${id}`, lat: 55.7 + id / 1000, lon: 37.6 };
  const images = (photos ?? [`${id}.jpg`]).map((name) => `<image>${origin}/photos/${name}</image>`);
  const contacts = `<email>${agent?.email ?? ''}</email><phone>${agent?.phone ?? ''}</phone>`;
  return `<offer internal-id="A-${id}">
    <type>аренда</type><category>коммерческая</category><commercial-type>office</commercial-type>
    <location><locality-name>Москва</locality-name><address>${address}</address>
      <latitude>${lat}</latitude><longitude>${lon}</longitude></location><floor>${floor ?? ''}</floor>
    <price><value>${price}</value><currency>RUB</currency><period>month</period></price>
    <area><value>${area}</value><unit>кв. м</unit></area><sales-agent>${contacts}</sales-agent>${images.join('')}
    <description>${description ?? `Светлый офис № ${id} с отделкой и окнами во двор.`}</description>
  </offer>`;
}

/** An agency's CRM on loopback. It serves a Yandex feed and its photos, and honours `If-None-Match` unless told not to. */
export async function openCrm(initial: Offer[], host = '127.0.0.1') {
  const server = createServer((request, reply) => {
    const path = request.url ?? '';
    if (path.startsWith('/photos/')) {
      if (crm.lostPhotos.includes(path.slice('/photos/'.length))) reply.writeHead(404).end();
      else void samplePhoto(Number.parseInt(path.replace(/\D/g, ''), 10)).then((photo) => reply.end(photo));
      return;
    }
    crm.asked.push(request.headers);
    const etag = `"${sha256(crm.xml())}"`;
    if (crm.answer) crm.answer(reply);
    else if (!crm.hasTags) reply.end(crm.xml());
    else if (request.headers['if-none-match'] === etag) reply.writeHead(304).end();
    else reply.writeHead(200, { etag }).end(crm.xml());
  });
  await once(server.listen(0, host), 'listening');
  const origin = `http://${host}:${(server.address() as AddressInfo).port}`;
  const crm = {
    url: `${origin}/feed.xml?key=secret`,
    origin,
    offers: initial,
    date: '2027-01-01T10:00:00+03:00',
    hasTags: true,
    lostPhotos: [] as string[],
    /** Replies in place of the feed. */
    answer: undefined as ((reply: ServerResponse) => unknown) | undefined,
    asked: [] as IncomingHttpHeaders[],
    xml: (): string =>
      `<?xml version="1.0" encoding="UTF-8"?>\n<realty-feed><generation-date>${crm.date}</generation-date>
      ${crm.offers.map((offer) => offerXml(origin, offer)).join('\n')}</realty-feed>`,
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
  return crm;
}

export type Crm = Awaited<ReturnType<typeof openCrm>>;

/** A loopback server of the test's own, by a name that the guard refuses unless it is allowed. */
export async function guardedFeedUrl() {
  const server = createServer((_, reply) => reply.end()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}/feed.xml`;
}

/** Reads a feed now, and gives the finished run. */
export async function syncFeed(market: Marketplace, owner: Person, { id }: { id: string }, confirm?: string) {
  await owner.call(feedsApi.sync, { params: { id }, body: { confirm } });
  await market.runJobs();
  return (await owner.call(feedsApi.runs, { params: { id }, query: {} })).items[0]!;
}

/** Gives the feed as it stands after its first run. */
export async function connectFeed(market: Marketplace, owner: Person, { url }: { url: string }) {
  const { id } = await owner.call(feedsApi.connect, { body: { url } });
  await market.runJobs();
  return owner.call(feedsApi.get, { params: { id } });
}

/** Every listing that an import made, in the order of the offers' ids. */
export function importedListings({ services }: Marketplace) {
  return services.db
    .selectFrom('listings')
    .innerJoin('listingSources', 'listingId', 'id')
    .selectAll('listings')
    .orderBy(({ fn }) => fn('length', ['externalId']))
    .orderBy('externalId')
    .orderBy('status')
    .execute();
}

export async function approveImported(market: Marketplace) {
  for (const listing of await importedListings(market))
    if (listing.status === 'in_review') await market.curator.approve(listing);
  return importedListings(market);
}
