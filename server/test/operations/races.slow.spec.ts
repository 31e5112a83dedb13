import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { searchApi } from '#shared/search/search-api';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { agreeSigning, dealAt, readDeal } from '../actors/deals.ts';
import type { Person } from '../person.ts';
import { TestClock } from '../test-clock.ts';
import { startBuilt } from './built-server.ts';

const ROUNDS = 12;
const running = new AsyncDisposableStack();
afterAll(() => running.disposeAsync());

/** Two processes on one PostgreSQL, with a curator at each. */
async function openDesk() {
  const postgres = running.use(await Postgres.start());
  const CURATOR_EMAILS = 'curator@example.com,second@example.com';
  const DATA_DIR = running.use(await mkdtempDisposable(join(tmpdir(), 'kvadrat-test-'))).path;
  const settings = { DATA_DIR, DATABASE_URL: postgres.url(), CURATOR_EMAILS };
  const [here, there] = [running.use(await startBuilt(settings)), running.use(await startBuilt(settings))];
  return { here, there, ...(await here.people()), second: await there.signIn('second@example.com') };
}

let desk: Awaited<ReturnType<typeof openDesk>>;
beforeAll(async () => void (desk = await openDesk()));

const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

it('lets one of two curators take a listing, and one of their decisions stand', async () => {
  const { here, there, curator, second } = desk;
  for (let round = 0; round < ROUNDS; round++) {
    const owner = await here.signIn(`owner-${round}@example.com`);
    const { id, revision } = await owner.submitListing();
    const params = { id };
    const takes = await Promise.all([curator, second].map((each) => each.call(deskApi.take, { params })));
    expect(takes[0]!.takenBy?.id).toBeDefined();
    expect(takes[1]!.takenBy?.id).toBe(takes[0]!.takenBy?.id);

    const approve = (by: Person) => by.attempt(listingsApi.approve, { params, body: { revision } });
    const giveBack = (by: Person) =>
      by.attempt(listingsApi.return, { params, body: { revision, remark: 'Wrong area' } });
    const [ours, theirs] = [
      [approve, giveBack],
      [giveBack, approve],
      [approve, approve],
    ][round % 3]!;
    const replies = await Promise.all([ours!(curator), theirs!(second)]);
    expect(statusesOf(replies)).toEqual([200, 409]);

    const { status } = replies.find((reply) => reply.status === 200)!.body;
    expect(await owner.listing(id)).toMatchObject({ status });
    expect((await owner.call(notificationsApi.list)).items).toMatchObject([
      { kind: status === 'published' ? 'listing_approved' : 'listing_returned' },
    ]);
    for (const { guest } of [here, there]) {
      const { items } = await guest.call(searchApi.list, { query: {} });
      expect(items.some((item) => item.id === id)).toBe(status === 'published');
    }
  }
});

it('publishes or withdraws a listing, never both', async () => {
  const { owner, second } = desk;
  for (let round = 0; round < ROUNDS; round++) {
    const { id, revision } = await owner.submitListing();
    const [withdrawn, approved] = await Promise.all([
      owner.attempt(listingsApi.withdraw, { params: { id } }),
      second.attempt(listingsApi.approve, { params: { id }, body: { revision } }),
    ]);
    expect([withdrawn, approved].filter(({ status }) => status === 200)).toHaveLength(1);
    expect(await owner.listing(id)).toMatchObject({ status: approved.status === 200 ? 'published' : 'draft' });
  }
});

it('reserves a listing for one of two deals that are confirmed at once', async () => {
  const { here, there, owner, seeker, curator, second } = desk;
  const publish = async () => curator.approve(await owner.submitListing());
  const clock = new TestClock();
  clock.set(new Date().toISOString());
  const casts = [
    { owner, seeker, curator, publish, clock },
    { owner: there.as(owner), seeker: await here.signIn('rival@example.com'), curator: second, publish, clock },
  ];
  for (let round = 0; round < ROUNDS; round++) {
    const listing = await publish();
    const rivals = await Promise.all(
      casts.map(async (cast) => {
        const deal = await dealAt(cast, 'documents_check', listing);
        return { cast, deal, params: await agreeSigning(cast, deal) };
      }),
    );
    const replies = await Promise.all(
      rivals.map(({ cast, params }) => cast.curator.attempt(dealsApi.confirmAppointment, { params, body: {} })),
    );
    expect(statusesOf(replies)).toEqual([200, 409]);
    const deals = await Promise.all(rivals.map(({ deal }) => readDeal(owner, deal)));
    expect(deals.map(({ stage }) => stage)).toEqual(
      replies.map(({ status }) => (status === 200 ? 'appointment_set' : 'documents_check')),
    );
  }
});
