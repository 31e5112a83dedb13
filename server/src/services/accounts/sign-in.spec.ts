import { describe, expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { listingsApi } from '#shared/listings/listings-api';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import type { Marketplace } from '../../../test/open-marketplace.ts';
import { Person } from '../../../test/person.ts';
import { revokeCurator } from './curators.ts';

async function askForCode(market: Marketplace, email: string, person = new Person(market.app)) {
  await person.call(accountsApi.requestCode, { body: { email } });
  const code = market.codeFor(email.trim().toLowerCase());
  const wrong = code === '000000' ? '000001' : '000000';
  const verify = (typed = code) => person.attempt(accountsApi.verifyCode, { body: { email, code: typed } });
  return { person, code, wrong, verify };
}

describe('a sign-in code', () => {
  const market = sharedMarketplace();

  it('signs in once, whatever the case of the address, and leads a new account to Profile setup', async () => {
    const { verify, person } = await askForCode(market, '  New@Example.COM ');
    const { body } = await verify();
    expect(body).toMatchObject({ isNew: true, user: { email: 'new@example.com', role: 'user' } });
    expect(await verify()).toMatchObject({ status: 400, body: { code: 'wrong_code' } });

    person.token = body.token;
    expect(await person.attempt(listingsApi.create, { body: {} })).toMatchObject({
      status: 403,
      body: { code: 'profile_incomplete' },
    });
    const profile = { name: 'Анна', phone: '8 (916) 123-45-67' };
    expect((await person.attempt(accountsApi.changeMe, { body: profile })).body.fields).toHaveProperty('consent');
    expect(
      (await person.attempt(accountsApi.changeMe, { body: { ...profile, phone: '12345', consent: true } })).body.fields,
    ).toHaveProperty('phone');
    expect(await person.call(accountsApi.changeMe, { body: { ...profile, consent: true } })).toMatchObject({
      phone: '+79161234567',
    });
    expect((await (await askForCode(market, 'new@example.com')).verify()).body.isNew).toBe(false);
  });

  it('gets the same reply for a known and an unknown address', async () => {
    const ask = async (email: string) =>
      (await market.guest.attempt(accountsApi.requestCode, { body: { email } })).body;
    expect(await ask('nobody@example.com')).toEqual(await ask(market.owner.email));
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const { verify, wrong } = await askForCode(market, `tries${tries}@example.com`);
    await Promise.all(Array.from({ length: tries }, () => verify(wrong)));
    expect((await verify()).status).toBe(status);
  });

  it('cannot be spoiled or used from a stranger’s device', async () => {
    const { verify, code, wrong } = await askForCode(market, 'target@example.com');
    const guess = (typed: string) =>
      market.guest.attempt(accountsApi.verifyCode, { body: { email: 'target@example.com', code: typed } });
    for (let tries = 0; tries < 6; tries++) await guess(wrong);
    expect((await guess(code)).status).toBe(400);
    expect((await verify()).status).toBe(200);
  });

  it('and its token are stored hashed', async () => {
    const { code, verify } = await askForCode(market, 'hashed@example.com');
    const codes = await market.services.db.selectFrom('signInCodes').selectAll().execute();
    expect(codes.flatMap(Object.values)).not.toContain(code);
    const { token } = (await verify()).body;
    expect(JSON.stringify(await market.services.db.selectFrom('signIns').selectAll().execute())).not.toContain(token);
  });

  it('lives ten minutes', async () => {
    const [early, late] = [await askForCode(market, 'early@example.com'), await askForCode(market, 'late@example.com')];
    market.clock.advance(9 * MINUTE);
    expect((await early.verify()).status).toBe(200);
    market.clock.advance(MINUTE);
    expect((await late.verify()).status).toBe(400);
  });
});

it('caps the codes that strangers can ask for, without locking out a device that has signed in before', async () => {
  const market = await marketplace({ RATE_LIMIT_FACTOR: '1' });
  const email = 'famous@example.com';
  const own = await askForCode(market, email);
  await own.verify();

  const statuses = [];
  for (let stranger = 1; stranger <= 21; stranger++) {
    const request = { body: { email }, remoteAddress: `127.0.1.${stranger}` };
    statuses.push((await new Person(market.app).attempt(accountsApi.requestCode, request)).status);
  }
  expect(statuses).toEqual([...Array(19).fill(200), 429, 429]);
  expect((await (await askForCode(market, email, own.person)).verify()).status).toBe(200);
});

it('lets in only the allowed domains', async () => {
  const { guest } = await marketplace({ ALLOWED_EMAIL_DOMAINS: 'example.ru' });
  const ask = (email: string) => guest.attempt(accountsApi.requestCode, { body: { email } });
  expect((await ask('a@example.ru')).status).toBe(200);
  expect((await ask('a@notexample.ru')).body.code).toBe('email_domain_not_allowed');
});

it('ends a sign-in when told to, a curator’s after 12 hours, and an idle one after 30 days', async () => {
  const market = await marketplace();
  const { owner, seeker, curator, clock } = market;
  const status = async (person: Person) => (await person.attempt(accountsApi.me)).status;
  const { id } = await market.publish();

  const { items } = await seeker.call(accountsApi.signIns);
  expect(items).toMatchObject([{ isCurrent: true }]);
  expect((await owner.attempt(accountsApi.endSignIn, { params: items[0] })).status).toBe(404);
  await seeker.call(accountsApi.signOut);
  expect(await status(seeker)).toBe(401);
  expect(await seeker.listing(id)).toMatchObject({ status: 'published' });

  clock.advance(12 * HOUR);
  expect([await status(curator), await status(owner)]).toEqual([401, 200]);
  clock.advance(30 * DAY);
  expect(await status(owner)).toBe(401);
  await market.runScheduled('forget-expired');
  expect(await market.services.db.selectFrom('signIns').select('id').execute()).toEqual([]);
});

it('stops a revoked curator at once', async () => {
  const { owner, curator, services } = await marketplace();
  const submitted = await owner.submitListing();
  await revokeCurator(services, curator.email);
  await expect(curator.approve(submitted)).rejects.toThrow('403');
});
