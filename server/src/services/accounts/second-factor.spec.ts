import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { HOUR, MINUTE } from '#shared/time/durations';
import { authenticatorCode, newPhone, signInWith } from '../../../test/actors/accounts.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { needsSecondFactor, readSettings } from '../../shared/settings.ts';
import { grantCurator } from './curators.ts';
import { resetSecondFactor } from './second-factor.ts';

const { accounts } = api;
const market = sharedMarketplace({ CURATOR_SECOND_FACTOR: 'on', RATE_LIMIT_FACTOR: '1' });

const pass = (person: Person, code: string) => person.attempt(accounts.passSecondFactor, { body: { code } });

async function enrolled(identifier: string) {
  await grantCurator(market.services, identifier);
  const person = await signInWith(market, identifier);
  const { secret } = await person.call(accounts.offerAuthenticator);
  await pass(person, authenticatorCode(market, secret));
  return { person, secret };
}

it.each([
  [{}, false, false],
  [{ HOST: '0.0.0.0' }, false, true],
  [{ PUBLIC_URL: 'https://kvadrat.example.ru' }, false, true],
  [{ HOST: '0.0.0.0' }, true, false],
  [{ CURATOR_SECOND_FACTOR: 'on' }, true, true],
  [{ HOST: '0.0.0.0', CURATOR_SECOND_FACTOR: 'off' }, false, false],
])('with %o and the demo %s, the second factor is %s', (environment, isDemo, isOn) => {
  expect(needsSecondFactor(readSettings(environment, { isDemo }))).toBe(isOn);
});

it('opens nothing to a curator’s mailbox alone, and enrols the first authenticator only', async () => {
  const inReview = await market.owner.submitListing();
  const [curator, rival] = [
    await signInWith(market, market.curator.email),
    await signInWith(market, market.curator.email),
  ];
  expect(curator.user.secondFactorDue).toBe('enrol');
  for (const endpoint of [api.desk.accounts, api.privacy.export, api.privacy.deleteMe, accounts.signIns]) {
    expect((await curator.attempt(endpoint)).body.code).toBe('second_factor_due');
  }
  expect((await curator.attempt(api.listings.get, { params: inReview })).status).toBe(404);

  const { secret, uri } = await curator.call(accounts.offerAuthenticator);
  expect(uri).toMatch(new RegExp(`^otpauth://totp/Kvadrat:curator%40example.com\\?.*secret=${secret}`));
  expect((await curator.call(accounts.offerAuthenticator)).secret).toBe(secret);
  const rivals = await rival.call(accounts.offerAuthenticator);
  const code = authenticatorCode(market, secret);
  expect((await pass(curator, code)).body.secondFactorDue).toBeNull();
  expect((await pass(curator, code)).status).toBe(200);
  expect((await curator.approve(inReview)).status).toBe('published');

  expect((await rival.attempt(accounts.offerAuthenticator)).status).toBe(403);
  for (const tried of [code, authenticatorCode(market, rivals.secret)])
    expect((await pass(rival, tried)).status).toBe(400);
  await market.runJobs();
  expect(market.terminal).toContain('mail for curator@example.com: "Authenticator added"');
});

it('asks at each sign-in, stops guessing, and starts again after a reset', async () => {
  const phone = newPhone();
  const { person, secret } = await enrolled(phone);
  market.clock.advance(MINUTE);
  const [second, guesser] = [await signInWith(market, phone), await signInWith(market, phone)];
  expect(second.user.secondFactorDue).toBe('verify');
  expect((await pass(second, authenticatorCode(market, secret))).status).toBe(200);
  for (let tries = 2; tries < 30; tries++) await pass(guesser, '0'.repeat(16));
  market.clock.advance(MINUTE);
  expect((await pass(guesser, authenticatorCode(market, secret))).status).toBe(429);

  await resetSecondFactor(market.services, phone);
  expect((await person.attempt(accounts.me)).status).toBe(401);
  expect((await (await enrolled(phone)).person.attempt(api.desk.accounts)).status).toBe(200);
});

it('has a new curator sign in again before enrolling, and leaves other users alone', async () => {
  const [promoted, user] = [await market.newPerson(), await market.newPerson()];
  market.clock.advance(HOUR);
  await grantCurator(market.services, promoted.email);
  expect((await promoted.attempt(accounts.offerAuthenticator)).status).toBe(401);
  expect((await user.call(accounts.me)).secondFactorDue).toBeNull();
});
