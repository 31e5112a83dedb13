import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { DAY } from '#shared/time/durations';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

async function signIn(email: string) {
  const person = new Person(market.app, email);
  await person.call(api.accounts.requestCode, { body: { email } });
  const { token, user } = await person.call(api.accounts.verifyCode, { body: { email, code: market.codeFor(email) } });
  return Object.assign(person, { token, id: user.id, suspendedReason: user.suspendedReason });
}

async function leaveSuspended(email: string) {
  const params = await market.newPerson('Анна', email);
  await market.curator.call(api.desk.suspend, { params, body: { reason: 'Анна берёт предоплату' } });
  await (await signIn(email)).call(api.privacy.deleteMe);
}

const kept = () => market.services.db.selectFrom('keptSuspensions').selectAll().execute();

it('keeps a suspension through any number of deletions, without the address or the reason, until it is lifted', async () => {
  const email = 'anna@example.com';
  await leaveSuspended(email);
  expect(await kept()).toHaveLength(1);
  expect(JSON.stringify(await kept())).not.toMatch(/anna|Анна/);
  expect((await signIn('boris@example.com')).suspendedReason).toBeNull();

  await (await signIn(email)).call(api.privacy.deleteMe);
  const anna = await signIn(email);
  expect(anna.suspendedReason).toContain('deleted while it was suspended');
  expect((await anna.attempt(api.listings.create, { body: {} })).body.code).toBe('account_suspended');
  expect((await market.curator.call(api.desk.accounts)).items).toMatchObject([{ email }]);

  await market.curator.call(api.desk.restore, { params: anna });
  await anna.call(api.privacy.deleteMe);
  expect(await kept()).toEqual([]);
  expect((await signIn(email)).suspendedReason).toBeNull();
});

it('forgets it after a year', async () => {
  for (const email of ['early@example.com', 'late@example.com']) await leaveSuspended(email);
  await market.travel(364 * DAY);
  await market.runScheduled('forget-expired');
  expect((await signIn('early@example.com')).suspendedReason).not.toBeNull();

  await market.travel(DAY);
  expect((await signIn('late@example.com')).suspendedReason).toBeNull();
  await market.runScheduled('forget-expired');
  expect(await kept()).toEqual([]);
});
