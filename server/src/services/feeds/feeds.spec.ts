import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { feedsApi } from '#shared/feeds/feeds-api';
import { importsApi } from '#shared/imports/imports-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';
import { cancelDeal, startDeal } from '../../../test/actors/deals.ts';
import {
  approveImported,
  connectFeed,
  importedListings,
  offers,
  ON_LOOPBACK,
  openCrm,
  syncFeed,
  type Crm,
} from '../../../test/actors/feeds.ts';
import { importFile, previewFile, rowsOf } from '../../../test/actors/imports.ts';
import { marketplace } from '../../../test/marketplace.ts';
import type { Marketplace } from '../../../test/open-marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { waitingRequests } from '../price-requests/request-rows.ts';
import { advanceFeed } from './syncing/advance-feed.ts';

async function publishedFeed(crm: Crm) {
  const market = await marketplace(ON_LOOPBACK);
  const feed = await connectFeed(market, market.owner, crm);
  const sync = (confirm?: string) => syncFeed(market, market.owner, feed, confirm);
  return { market, owner: market.owner, feed, sync, listings: await approveImported(market) };
}

const statuses = async (market: Marketplace) => (await importedListings(market)).map(({ status }) => status);

/** `xmin` changes with any write to a row, even of the same values. */
const rowVersions = async ({ services }: Marketplace) =>
  (await sql`select id, xmin::text from listings order by id`.execute(services.db)).rows;

const waitingPrices = async ({ services }: Marketplace) =>
  (await waitingRequests(services.db).select('terms').execute()).map(({ terms }) => terms.price);

async function notices(person: Person) {
  const { items } = await person.call(notificationsApi.list, { query: { limit: 100 } });
  return items.filter(({ kind }) => kind === 'feed_problem');
}

it('submits a feed’s offers with their photos, and says once which it could not', async () => {
  using crm = await openCrm([...offers(2), { id: 3, photos: [] }]);
  const market = await marketplace(ON_LOOPBACK);
  const { owner } = market;
  const feed = await connectFeed(market, owner, crm);

  expect(feed).toMatchObject({ progress: null, attentionCount: 1, listingCounts: { in_review: 2, draft: 1 } });
  expect(feed.lastRun).toMatchObject({
    finishedAt: expect.any(String),
    problem: null,
    counts: { new: 2, incomplete: 1 },
  });
  const [first, , third] = await importedListings(market);
  expect(first).toMatchObject({ status: 'in_review', price: 200_000, photos: [expect.any(String)] });
  const { items } = await owner.call(feedsApi.attention, { params: feed, query: {} });
  expect(items).toMatchObject([{ externalId: 'A-3', problems: [{ field: 'photos' }] }]);
  expect((await owner.call(feedsApi.connect, { body: { url: crm.url } })).id).toBe(feed.id);

  await syncFeed(market, owner, feed);
  expect(await notices(owner)).toMatchObject([{ feedId: feed.id, title: expect.not.stringContaining('secret') }]);

  await owner.changeListing(third!.id, { photos: first!.photos });
  expect(await syncFeed(market, owner, feed)).toMatchObject({ attentionCount: 0 });
  expect(await statuses(market)).toEqual(['in_review', 'in_review', 'in_review']);
});

it('writes no listing for an unchanged feed, whether or not its host can say so', async () => {
  using crm = await openCrm(offers(3));
  const { market, sync } = await publishedFeed(crm);
  const before = await rowVersions(market);
  const unchanged = { problem: null, counts: { unchanged: 3, new: 0, changed: 0 } };

  expect(await sync()).toMatchObject(unchanged);
  expect(crm.asked.map((headers) => 'if-none-match' in headers)).toEqual([false, true]);
  crm.hasTags = false;
  expect(await sync()).toMatchObject(unchanged);
  crm.date = '2027-01-02T10:00:00+03:00';
  crm.offers.reverse();
  crm.answer = (reply) =>
    reply.writeHead(200, { 'content-encoding': 'gzip', 'last-modified': 'yesterday' }).end(gzipSync(crm.xml()));
  expect(await sync()).toMatchObject(unchanged);
  await sync();
  expect(crm.asked.at(-1)).toMatchObject({ 'if-modified-since': 'yesterday' });
  expect(await rowVersions(market)).toEqual(before);
});

it('asks for new prices while the listings stay published, and keeps a waiting price through an edit', async () => {
  using crm = await openCrm(offers(4));
  const { market, sync } = await publishedFeed(crm);
  for (const offer of crm.offers) offer.price = 194_000;
  // The same picture under a new link is no change.
  crm.offers[3]!.photos = ['4.jpg?signed'];
  expect(await sync()).toMatchObject({ problem: null, counts: { repriced: 4, changed: 0 } });
  expect(await statuses(market)).toEqual(Array(4).fill('published'));
  expect(await waitingPrices(market)).toEqual(Array(4).fill(194_000));

  crm.offers[0]!.price = 200_000;
  crm.offers[1]!.description = 'После ремонта, с новой мебелью и кухней.';
  crm.offers[2]!.price = 190_000;
  expect(await sync()).toMatchObject({ counts: { repriced: 2, changed: 1, unchanged: 1 } });
  expect((await importedListings(market)).slice(0, 2)).toMatchObject([
    { status: 'published', price: 200_000 },
    { status: 'in_review', price: 194_000 },
  ]);
  expect((await waitingPrices(market)).sort()).toEqual([190_000, 194_000]);
});

it('changes nothing while a feed is broken, and tells its owner once for each spell', async () => {
  using crm = await openCrm(offers(3));
  const { market, owner, sync } = await publishedFeed(crm);
  const before = await rowVersions(market);
  const xml = crm.xml();
  using inner = await openCrm(offers(3), '127.0.0.2');
  const breakages: [string, (reply: ServerResponse) => unknown][] = [
    ['answered 404', (reply) => reply.writeHead(404).end()],
    ['could not reach', (reply) => reply.destroy()],
    ['was empty', (reply) => reply.end()],
    ['no offers', (reply) => reply.end('<realty-feed></realty-feed>')],
    ['cut short', (reply) => reply.end(xml.slice(0, xml.lastIndexOf('<offer ')))],
    ['cut short', (reply) => reply.end(gzipSync(xml).subarray(0, 300))],
    ['broke off', (reply) => reply.writeHead(200, { 'content-length': 99_999 }).write(xml, () => reply.destroy())],
    ['a web page', (reply) => reply.end('<!DOCTYPE html><html><body>Войдите</body></html>')],
    ['not a Yandex', (reply) => reply.end('Тип;Площадь\nОфис;40')],
    ['larger than 50 MB', (reply) => reply.end(gzipSync(Buffer.alloc(51 * 1024 * 1024)))],
    ['not a public address', (reply) => reply.writeHead(302, { location: inner.url }).end()],
  ];
  for (const [cause, answer] of breakages) {
    crm.answer = answer;
    expect((await sync()).problem?.en).toContain(cause);
  }
  expect(await rowVersions(market)).toEqual(before);
  expect(await notices(owner)).toHaveLength(1);
  expect(inner.asked).toEqual([]);

  crm.answer = undefined;
  expect(await sync()).toMatchObject({ problem: null, counts: { unchanged: 3 } });
  crm.answer = (reply) => reply.end();
  await sync();
  expect(await notices(owner)).toHaveLength(2);
});

it('archives an offer that has gone once its deal has ended, and brings back only what it archived itself', async () => {
  using crm = await openCrm(offers(5));
  const { market, owner, sync, listings } = await publishedFeed(crm);
  const deal = await startDeal(market.seeker, listings[1]!);
  crm.offers = offers(5).slice(2);
  expect(await sync()).toMatchObject({ problem: null, counts: { archived: 1, keptForDeals: 1, unchanged: 3 } });
  expect((await statuses(market)).slice(0, 2)).toEqual(['archived', 'published']);

  await cancelDeal(market.seeker, deal, 'Нашли другое помещение');
  expect(await sync()).toMatchObject({ counts: { archived: 1, keptForDeals: 0 } });

  await owner.archiveListing(listings[2]!.id);
  crm.offers = offers(5).with(1, { id: 2, price: 150_000 });
  expect(await sync()).toMatchObject({ counts: { changed: 2, new: 0, archived: 0 } });
  expect(await statuses(market)).toEqual(['in_review', 'in_review', 'archived', 'published', 'published']);
  expect((await importedListings(market))[1]?.price).toBe(150_000);
});

it('waits for a person before withdrawing over a fifth, and does only what they saw', async () => {
  using crm = await openCrm(offers(5));
  const { market, owner, feed, sync } = await publishedFeed(crm);
  crm.offers = [...offers(3), { id: 9 }];
  const { hold, problem } = await sync();
  expect(problem?.en).toContain('2 of 5 listings would be archived');
  await sync();
  expect(await notices(owner)).toHaveLength(1);

  crm.offers = offers(2);
  const second = await sync(hold!.key);
  expect(second.hold?.withdrawal).toMatchObject({ count: 3, of: 5 });
  expect(await statuses(market)).toEqual(Array(5).fill('published'));
  expect((await owner.attempt(feedsApi.sync, { params: feed, body: { confirm: hold!.key } })).status).toBe(409);

  crm.date = '2027-01-02T10:00:00+03:00';
  expect(await sync(second.hold!.key)).toMatchObject({ problem: null, hold: null, counts: { archived: 3 } });
});

it('holds a feed whose prices have all grown twelvefold, and lets go when it is mended', async () => {
  using crm = await openCrm(offers(3));
  const { market, sync } = await publishedFeed(crm);
  for (const offer of crm.offers) offer.price = 2_400_000;
  expect((await sync()).hold?.changes).toMatchObject([{ what: 'price', count: 3 }]);
  crm.offers = offers(3);
  expect(await sync()).toMatchObject({ problem: null, hold: null });
  expect(await waitingPrices(market)).toEqual([]);
});

it('reads a feed every four hours, which keeps its listings confirmed, unless it is paused', async () => {
  using crm = await openCrm(offers(1));
  const { market, owner, feed } = await publishedFeed(crm);
  const after = async (span: number) => {
    await market.travel(span);
    await market.runScheduled('sync-due-feeds');
    await market.runJobs();
    return crm.asked.length;
  };
  expect([await after(3 * HOUR), await after(HOUR), await after(29 * DAY)]).toEqual([1, 2, 3]);
  const [listing] = await importedListings(market);
  expect(Date.parse(listing!.confirmedAt!) - Date.parse(listing!.createdAt)).toBeGreaterThan(29 * DAY);

  await owner.call(feedsApi.change, { params: feed, body: { isPaused: true } });
  expect(await after(DAY)).toBe(3);
  await owner.call(feedsApi.change, { params: feed, body: { isPaused: false } });
  expect(await after(0)).toBe(4);
});

it('tries a lost photo again although the feed is the same, and keeps the photos in step', async () => {
  using crm = await openCrm(offers(1));
  crm.lostPhotos = ['1.jpg'];
  const { market, sync } = await publishedFeed(crm);
  expect(await statuses(market)).toEqual(['draft']);
  crm.lostPhotos = [];
  expect(await sync()).toMatchObject({ attentionCount: 0 });
  const [before] = await approveImported(market);
  expect(before?.status).toBe('published');

  crm.offers[0]!.photos = ['7.jpg', '8.jpg'];
  await sync();
  const [after] = await importedListings(market);
  expect(after?.photos).toHaveLength(2);
  expect(after?.photos).not.toContain(before?.photos[0]);
});

it('asks when an id may have passed to another unit', async () => {
  using crm = await openCrm(offers(5));
  const { market, owner, feed, sync, listings } = await publishedFeed(crm);
  crm.offers[0] = { id: 1, area: 300, description: 'Весь второй этаж с отдельным входом и парковкой.' };
  expect(await sync()).toMatchObject({ attentionCount: 1, counts: { skipped: 1, archived: 0 } });
  await owner.call(feedsApi.answer, { params: feed, body: { listingId: listings[0]!.id, answer: 'new' } });
  await market.runJobs();
  expect((await importedListings(market)).slice(0, 2)).toMatchObject([
    { status: 'archived', areaM2: 51 },
    { status: 'in_review', areaM2: 300 },
  ]);
  crm.offers[4]!.price = 190_000;
  expect(await sync()).toMatchObject({ attentionCount: 0, counts: { unchanged: 4, repriced: 1 } });
});

it('takes over the listings of an earlier upload, and makes none twice beside an upload or another feed', async () => {
  using crm = await openCrm(offers(2));
  const market = await marketplace(ON_LOOPBACK);
  const { owner } = market;
  await importFile(market, owner, Buffer.from(crm.xml()));
  crm.offers = offers(3);
  const preview = await previewFile(owner, Buffer.from(crm.xml()));
  const feed = await connectFeed(market, owner, crm);
  expect(feed.listingCounts).toMatchObject({ in_review: 3, draft: 0 });

  await owner.call(importsApi.start, { params: preview });
  await market.runJobs();
  expect((await rowsOf(owner, preview))[2]?.problems.at(-1)?.text.en).toContain('has just added');
  const twin = await connectFeed(market, owner, { url: `${crm.origin}/twin.xml` });
  expect(twin.lastRun?.counts).toMatchObject({ skipped: 3, new: 0 });

  for (const params of [feed, twin]) await owner.call(feedsApi.disconnect, { params });
  expect((await connectFeed(market, owner, crm)).lastRun?.counts).toMatchObject({ unchanged: 3, new: 0 });
  expect(await importedListings(market)).toHaveLength(3);
});

it('finishes a run whose process died, once, however many take it up', async () => {
  using crm = await openCrm(offers(8));
  const market = await marketplace(ON_LOOPBACK);
  const { owner, services } = market;
  const params = await owner.call(feedsApi.connect, { body: { url: crm.url } });
  await services.jobs.boss.deleteAllJobs('sync-feed');
  await services.db.updateTable('feedRuns').set({ state: 'reading', attempt: 1 }).execute();
  expect(await advanceFeed(services, params.id, 0)).toBe(false);

  await market.travel(6 * MINUTE);
  await market.runScheduled('sync-due-feeds');
  await Promise.all([
    market.runJobs(),
    advanceFeed(services, params.id, MINUTE),
    advanceFeed(services, params.id, MINUTE),
  ]);
  expect((await owner.call(feedsApi.runs, { params, query: {} })).items).toMatchObject([{ counts: { new: 8 } }]);
  expect(await importedListings(market)).toHaveLength(8);
});

it('reads no private address that the operator has not allowed', async () => {
  using crm = await openCrm(offers(1));
  const market = await marketplace();
  for (const url of [crm.url, crm.url.replace('http', 'ftp'), 'our crm']) {
    const { status, body } = await market.owner.attempt(feedsApi.connect, { body: { url } });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['url']]);
  }
  const feed = await connectFeed(market, market.owner, { url: crm.url.replace('127.0.0.1', 'localhost') });
  expect(feed.lastRun?.problem?.en).toContain('not a public address');
  expect(crm.asked).toEqual([]);
});
