import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { api } from '#shared/api';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { Person, samplePhoto } from '../../../test/person.ts';
import { networkOf } from '../../utils/network.ts';
import { Meter } from './meter.ts';

const market = sharedMarketplace({ RATE_LIMIT_FACTOR: '1' });

/** Fifteen seconds into a minute, on a day that no other test has used. */
async function freshDay() {
  const day = new Date(market.clock.now().getTime() + 2 * DAY).toISOString().slice(0, 10);
  await market.travel(`${day}T09:00:15Z`);
}

async function statusesOf(count: number, attempt: (index: number) => Promise<{ status: number }>) {
  const tally: Record<number, number> = {};
  for (let index = 0; index < count; index++) {
    const { status } = await attempt(index);
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

describe('a meter', () => {
  const limit = { name: 'test', max: 200, window: MINUTE };

  it('is shared by processes, each of which lets at most a twentieth too much through', async () => {
    await freshDay();
    const meters = [1, 2, 3].map(() => new Meter(market.services, limit));
    let admitted = 0;
    for (let round = 0; round < limit.max; round++) {
      for (const meter of meters) {
        try {
          meter.spend('somebody');
          admitted++;
        } catch (error) {
          expect(error).toMatchObject({ status: 429, retryAfterSeconds: 45 });
        }
        await meter.flush();
      }
    }
    expect(admitted).toBeGreaterThanOrEqual(200);
    expect(admitted).toBeLessThanOrEqual(230);

    market.clock.advance(MINUTE);
    for (const meter of meters) expect(() => meter.spend('somebody')).not.toThrow();
  });

  it('asks nothing of the database for an ordinary visitor', () => {
    const writes = vi.spyOn(market.services.db, 'insertInto');
    const meter = new Meter(market.services, limit);
    for (let use = 0; use < 9; use++) meter.spend('ordinary');
    expect(writes).not.toHaveBeenCalled();
    writes.mockRestore();
  });
});

it('counts an IPv6 subscriber as one, and an IPv4 address however it is written', () => {
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:DB8:0:0:ffff::2'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});

it('limits a costly call by address, says when to retry, and leaves search and other addresses alone', async () => {
  await freshDay();
  const workbook = (remoteAddress: string) => market.guest.attempt(api.investment.workbook, { remoteAddress });
  expect(await statusesOf(61, () => workbook('192.0.2.1'))).toEqual({ 400: 60, 429: 1 });
  expect(await workbook('192.0.2.1')).toMatchObject({
    headers: { 'retry-after': '45' },
    body: { code: 'too_many_requests' },
  });
  expect((await workbook('192.0.2.2')).status).toBe(400);
  expect((await market.guest.attempt(api.search.list, { remoteAddress: '192.0.2.1' })).status).toBe(200);
});

it('limits an account from any address, until the hour is over', async () => {
  await freshDay();
  const download = (index: number) => market.seeker.attempt(api.privacy.export, { remoteAddress: `192.0.2.${index}` });
  expect(await statusesOf(6, download)).toEqual({ 200: 5, 429: 1 });
  expect((await download(9)).headers['retry-after']).toBe('3600');
  expect((await market.owner.attempt(api.privacy.export)).status).toBe(200);
  await market.travel(HOUR);
  expect((await download(9)).status).toBe(200);
});

it('mails 300 codes an hour for one address, and still sends one to a known device there', async () => {
  await freshDay();
  const body = { email: 'target@example.com' };
  const owner = new Person(market.app);
  await owner.call(api.accounts.requestCode, { body });
  await owner.call(api.accounts.verifyCode, { body: { ...body, code: market.codeFor(body.email) } });
  const statuses = await statusesOf(300, (index) =>
    market.guest.attempt(api.accounts.requestCode, { body: { email: `${index}@example.com` } }),
  );
  expect(statuses).toEqual({ 200: 299, 429: 1 });
  expect((await owner.attempt(api.accounts.requestCode, { body })).status).toBe(200);
});

it('refuses an upload to a full account, and keeps its fifty latest sign-ins', async () => {
  const person = await market.newPerson();
  const { db } = market.services;
  await sql`
    insert into files (owner_id, kind, name, type, bytes, sha256, last_used_at, created_at)
    select ${person.id}, 'document', '', '', 1 << 30, '', now(), now() from generate_series(1, 50)`.execute(db);
  const file = { name: 'photo.jpg', bytes: await samplePhoto() };
  expect(await person.attempt(api.files.uploadPhoto, { file })).toMatchObject({
    status: 409,
    body: { code: 'account_full' },
  });
  expect((await market.owner.attempt(api.files.uploadPhoto, { file })).status).toBe(200);

  await sql`
    insert into sign_ins (user_id, token_hash, device, created_at, last_seen_at)
    select user_id, gen_random_uuid(), '', created_at, last_seen_at from sign_ins, generate_series(1, 60)
    where user_id = ${person.id}`.execute(db);
  await market.travel(MINUTE);
  expect((await person.call(api.accounts.signIns, { query: { limit: 100 } })).items).toHaveLength(50);
});
