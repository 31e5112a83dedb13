import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { dealsApi } from '#shared/deals/deals-api';
import { filesApi } from '#shared/files/files-api';
import { investmentApi } from '#shared/investment/investment-api';
import { privacyApi } from '#shared/privacy/privacy-api';
import { searchApi } from '#shared/search/search-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { SeaweedFs } from '../../../scripts/peers/seaweedfs.ts';
import { advance, sendMessage, startDeal } from '../actors/deals.ts';
import type { Environment, KvadratServer } from '../kvadrat-process.ts';
import { OFFICE } from '../person.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { runBuilt, startBuilt } from './built-server.ts';
import { openEvents } from './event-stream.ts';

let postgres: Postgres;
let s3: SeaweedFs;
beforeAll(async () => void ([postgres, s3] = await Promise.all([Postgres.start(), SeaweedFs.start()])));
afterAll(() => Promise.all([postgres, s3].map((peer) => peer[Symbol.asyncDispose]())));

/** Starts servers at the same moment on one empty database, so that all of them try to migrate it. */
async function cluster(size: number, environment: Environment = {}) {
  const settings = { DATABASE_URL: await postgres.createDatabase(), S3_URL: s3.createUrl(), ...environment };
  const starts = await Promise.allSettled(Array.from({ length: size }, () => startBuilt(settings)));
  const servers = starts.flatMap((start) => (start.status === 'fulfilled' ? [start.value] : []));
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop('SIGKILL')))));
  expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
  return { settings, servers, first: servers[0]!, last: servers.at(-1)! };
}

it('shows at once on every process what was done on one, and mails about it once', async () => {
  const { servers, first, last } = await cluster(4);
  const { owner, curator } = await first.people();
  const events = await openEvents(last.url, owner);
  const totals = () =>
    Promise.all(servers.map(async ({ guest }) => (await guest.call(searchApi.list, { query: {} })).total));

  for (let count = 1; count <= 12; count++) {
    const each = await first.signIn(`owner-${count}@example.com`);
    await servers[count % 4]!.as(curator).approve(await each.submitListing());
    expect(await totals()).toEqual([count, count, count, count]);
  }
  const { id, photos } = await curator.approve(await owner.submitListing());
  await until('event from another process', () => events.text.includes(id));
  expect((await last.guest.attempt(filesApi.photo, { params: { id: photos[0]! }, query: {} })).status).toBe(200);

  const mails = () => servers.flatMap(({ output }) => output.stdout.match(/^mail for owner-.*/gm) ?? []).length;
  await until('mail about each approval', () => mails() >= 12);
  await last.as(owner).archiveListing(id);
  expect(await totals()).toEqual([12, 12, 12, 12]);
  expect((await Promise.all(servers.map((server) => server.stop()))).map(({ exitCode }) => exitCode)).toEqual([
    0, 0, 0, 0,
  ]);
  expect(mails()).toBe(12);
  expect(servers.flatMap(({ output }) => output.stderr.match(/.*"level":"error".*/g) ?? [])).toEqual([]);
});

it('streams a deal’s message and stage from another process, only to its people, until they sign out', async () => {
  const { first, last } = await cluster(2);
  const { owner, seeker, curator } = await first.people();
  const listing = await curator.approve(await owner.submitListing());
  const rival = await first.signIn('rival@example.com');
  const deal = await startDeal(seeker, listing);
  await startDeal(rival, listing);
  const [ownerHears, rivalHears] = await Promise.all([openEvents(last.url, owner), openEvents(last.url, rival)]);
  const changes = () => ownerHears.text.split(deal.id).length - 1;

  await sendMessage(seeker, deal, 'Здравствуйте');
  await until('event of the message', () => changes() === 1);
  await advance(curator, deal, 'curator_assigned');
  await until('event of the stage', () => changes() === 2);

  await rival.call(accountsApi.signOut);
  await until('end of the stream', () => rivalHears.hasEnded);
  expect(rivalHears.text).not.toContain(deal.id);
});

it('holds each kind of limit across two processes', async () => {
  const { servers, first, last } = await cluster(2, { RATE_LIMIT_FACTOR: '1' });
  const owner = await first.signIn('owner@example.com');
  const inTurns = <Reply>(count: number, ask: (server: KvadratServer) => Promise<Reply>) =>
    Promise.all(Array.from({ length: count }, (_, turn) => ask(servers[turn % 2]!)));

  const exports = await inTurns(8, (server) => server.as(owner).attempt(privacyApi.export));
  expect(exports.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);

  const body = { email: 'anna@example.com' };
  const codes = await inTurns(30, ({ guest }) => guest.call(accountsApi.requestCode, { body }));
  expect(codes.filter(({ digits }) => digits === 6)).toHaveLength(20);

  const device = { headers: { 'x-install-id': 'one device' }, body: { email: 'boris@example.com' } };
  await first.guest.call(accountsApi.requestCode, device);
  const code = await until('code', () => /code for boris\S+ (\d+)/.exec(first.output.stdout)?.[1]);
  const verify = ({ guest }: KvadratServer, typed: string) =>
    guest.attempt(accountsApi.verifyCode, { ...device, body: { ...device.body, code: typed } });
  await inTurns(5, (server) => verify(server, code === '000000' ? '000001' : '000000'));
  expect((await verify(last, code)).body.code).toBe('wrong_code');

  // This limit is counted in memory, and starts again on the minute.
  await until('room in the minute', () => new Date().getSeconds() < 30);
  const workbook = async ({ guest }: KvadratServer) => (await guest.attempt(investmentApi.workbook)).status;
  expect(await inTurns(60, () => workbook(first))).not.toContain(429);
  let admitted = 0;
  while ((await workbook(last)) !== 429) {
    admitted++;
    await setTimeout(200);
  }
  expect(admitted).toBeLessThan(15);
});

it('shares roles and races between processes', async () => {
  const { settings, servers, first, last } = await cluster(2);
  const { owner, seeker, curator } = await first.people();

  const body = { listingId: (await curator.approve(await owner.submitListing())).id };
  const starts = Array.from({ length: 10 }, (_, tap) => servers[tap % 2]!.as(seeker).call(dealsApi.start, { body }));
  expect(new Set((await Promise.all(starts)).map(({ id }) => id)).size).toBe(1);

  expect(await runBuilt(['curator', 'grant', seeker.email], settings)).toMatchObject({ exitCode: 0 });
  expect(await last.as(seeker).call(accountsApi.me)).toMatchObject({ role: 'curator' });
  expect(await runBuilt(['doctor'], settings)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('up to date'),
  });
});

it('finishes the request in hand when told to stop, and does not wait for event streams', async () => {
  const { first: server } = await cluster(1);
  const owner = await server.signIn('owner@example.com');
  const events = await openEvents(server.url, owner);
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/api/listings`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await until('end of the stream', () => events.hasEnded);
  const [reply] = await once(slow.end(JSON.stringify(OFFICE)), 'response');

  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ exitCode: 0 });
});

it('refuses a database whose locale breaks searching in Russian', async () => {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: await postgres.createDatabase('C') };
  const refusal = expect.stringContaining('locale C breaks searching in Russian');
  expect(await runBuilt(['serve'], settings)).toMatchObject({ exitCode: 1, stderr: refusal });
  expect(await runBuilt(['doctor'], settings)).toMatchObject({ exitCode: 1, stdout: refusal });
});
