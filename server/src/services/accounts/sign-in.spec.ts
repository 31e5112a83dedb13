import { describe, expect, it, vi } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { listingsApi } from '#shared/listings/listings-api';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';
import { listen } from '../../../test/actors/live.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import type { Marketplace } from '../../../test/open-marketplace.ts';
import { Person } from '../../../test/person.ts';
import { announce } from '../live/announce.ts';
import { deleteGrant, revokeCurator } from './curators.ts';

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

describe('when strangers have used up an account’s short codes', () => {
  const market = sharedMarketplace({ RATE_LIMIT_FACTOR: '1' });
  const mailsTo = (email: string) => market.terminal.filter((line) => line.includes(email)).length;
  const ask = (email: string, remoteAddress?: string) =>
    new Person(market.app).attempt(accountsApi.requestCode, { body: { email }, remoteAddress });

  async function besiege(email: string) {
    market.clock.advance(HOUR - (market.clock.now().getTime() % HOUR));
    const digits = [];
    for (let stranger = 1; stranger <= 30; stranger++) {
      digits.push((await ask(email, `192.0.2.${stranger}`)).body.digits);
    }
    return digits;
  }

  it('its holder gets in on a new device with a long code, which guesses cannot spoil and which works once', async () => {
    const email = 'famous@example.com';
    expect(await besiege(email)).toEqual([...Array(20).fill(6), ...Array(10).fill(16)]);
    const { code, verify } = await askForCode(market, email);
    expect(code).toMatch(/^\d{4} \d{4} \d{4} \d{4}$/);
    for (const wrong of [...Array(6).fill('0'.repeat(16)), ...Array(6).fill('000000')]) {
      expect((await verify(wrong)).body.code).toBe('wrong_code');
    }
    const replies = await Promise.all([verify(), verify()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await (await askForCode(market, email)).verify()).status).toBe(200);
  });

  it('one mail goes in five minutes, and its code lives five more', async () => {
    const email = 'flooded@example.com';
    await besiege(email);
    market.clock.advance(4 * MINUTE);
    const first = await askForCode(market, email);
    expect(mailsTo(email)).toBe(21);

    market.clock.advance(5 * MINUTE);
    const second = await askForCode(market, email);
    expect(mailsTo(email)).toBe(22);
    expect((await first.verify()).status).toBe(200);
    market.clock.advance(10 * MINUTE);
    expect((await second.verify()).status).toBe(400);
  });

  it('a long code whose mail failed is replaced at once', async () => {
    const email = 'unlucky@example.com';
    await besiege(email);
    market.clock.advance(5 * MINUTE);
    vi.spyOn(market.services.mailer, 'send').mockRejectedValueOnce(new Error('down'));
    market.expectErrors('We could not send the code');
    expect((await ask(email)).body.code).toBe('code_not_sent');
    await ask(email);
    expect(mailsTo(email)).toBe(22);
  });

  it('a device that has signed in still gets short codes, as everybody does a day later', async () => {
    const email = 'known@example.com';
    const own = await askForCode(market, email);
    await own.verify();
    await besiege(email);
    expect((await askForCode(market, email, own.person)).code).toHaveLength(6);
    market.clock.advance(DAY);
    expect((await ask(email)).body.digits).toBe(6);
  });
});

it('ends the token that a device still held when it signs in again, and not for a wrong code', async () => {
  const market = await marketplace();
  const { owner } = market;
  const { verify, wrong } = await askForCode(market, market.seeker.email, owner);
  await verify(wrong);
  expect((await owner.attempt(accountsApi.me)).status).toBe(200);
  await verify();
  expect((await owner.attempt(accountsApi.me)).status).toBe(401);
  expect((await market.seeker.attempt(accountsApi.me)).status).toBe(200);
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

it('stops a revoked curator at once, and ends their live events', async () => {
  const market = await marketplace();
  const { owner, curator, services } = market;
  const submitted = await owner.submitListing();
  const untilEnd = await listen(await market.listen(), curator);
  await revokeCurator(services, curator.email);
  await owner.submitListing();
  expect(await untilEnd()).toEqual([]);
  await expect(curator.approve(submitted)).rejects.toThrow('403');
});

it('sends a revoked curator no event that comes right behind the revocation', async () => {
  const market = await marketplace();
  const { owner, curator, services } = market;
  const { id: listingId } = await owner.submitListing();
  const untilEnd = await listen(await market.listen(), curator);
  await services.db.transaction().execute(async (db) => {
    await deleteGrant({ tx: db }, curator.email);
    await announce(db, { userIds: [], curators: true }, { topic: 'listing', listingId });
  });
  expect(await untilEnd()).toEqual([]);
});
