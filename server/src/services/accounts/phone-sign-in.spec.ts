import { describe, expect, it } from 'vitest';
import { api } from '#shared/api';
import { DAY } from '#shared/time/durations';
import { textOf } from '../../../test/access/send.ts';
import { newPhone, personByPhone, proofOf, signInWith } from '../../../test/actors/accounts.ts';
import { createCompany, invite } from '../../../test/actors/companies.ts';
import { dealAt, readDeal } from '../../../test/actors/deals.ts';
import { inviteTo, startShortlist } from '../../../test/actors/shortlists.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import { Person } from '../../../test/person.ts';
import { smsRu } from '../../../test/sms-ru.ts';
import { readSettings, requireSafeToServe } from '../../shared/settings.ts';
import { checkSms } from '../doctor/checkups.ts';
import { importerOf } from '../imports/import-at-once.ts';
import { codeSms } from './phone-codes.ts';

const { accounts } = api;
const PHONE = '+79215550101';

describe('an account without e-mail', () => {
  const market = sharedMarketplace();

  it('opens with its number however typed, and never with one that was only typed into a profile', async () => {
    const { guest, owner } = market;
    const { phone } = await owner.call(accounts.me);
    await guest.call(accounts.requestCode, { body: { phone: '8 (916) 123‑45-67' } });
    const body = { phone: '916 1234567', code: market.codeFor(phone) };
    const { user, isNew } = await guest.call(accounts.verifyCode, { body });
    expect({ isNew, ...user }).toMatchObject({ isNew: true, email: null, phone, provedPhone: phone });
    expect(user.id).not.toBe(owner.id);
  });

  it.each(['+7 495 123-45-67', '+7 701 123-45-67', '+7 940 123-45-67', '+375 29 123-45-67', '9161234', ''])(
    'is not for "%s"',
    async (phone) => {
      const { body } = await market.guest.attempt(accounts.requestCode, { body: { phone } });
      expect(body.fields.phone).toContain('Russian mobile');
    },
  );

  it('joins a team and a shortlist by invitations to its number, which cost no SMS and which a typed number cannot take', async () => {
    const { owner, seeker } = market;
    const phone = newPhone();
    const [company, shortlist] = [await createCompany(owner), await startShortlist(owner)];
    const params = await invite(owner, company, phone);
    await inviteTo(owner, shortlist, phone);
    await market.runJobs();
    expect(market.terminal.filter((line) => line.includes(phone))).toEqual([]);
    await seeker.call(accounts.changeMe, { body: { phone } });
    expect((await seeker.attempt(api.companies.accept, { params })).status).toBe(404);

    const broker = await personByPhone(market, 'Брокер', phone);
    await broker.call(api.companies.accept, { params });
    expect((await broker.call(api.shortlists.join, { params: shortlist })).members).toHaveLength(2);
    expect((await broker.call(api.companies.team, { params: company })).members).toMatchObject([
      { email: owner.email, phone: '' },
      { email: null, phone },
    ]);
  });

  it('publishes, deals, is found by curators and commands, exports, and takes its suspension with it', async () => {
    const { curator, services } = market;
    const [owner, seeker] = [await personByPhone(market), await personByPhone(market)];
    const deal = await dealAt({ ...market, owner, seeker }, 'signed', await market.publish({}, owner));
    await market.runJobs();
    expect(market.terminal.filter((line) => line.includes('null'))).toEqual([]);
    expect((await readDeal(seeker, deal)).owner).toMatchObject({ email: null, phone: owner.phone });
    expect((await seeker.attempt(api.deals.dossier, { params: deal })).status).toBe(200);
    const sought = await curator.call(api.desk.accounts, { query: { phone: owner.phone.replace('+7', '8 ') } });
    expect(sought.items).toMatchObject([{ id: owner.id, email: null }]);
    expect(await importerOf(services, owner.phone)).toMatchObject({ id: owner.id });
    expect(textOf((await owner.attempt(api.privacy.export)).bytes)).toContain(`"identifier":"${owner.phone}"`);

    await curator.call(api.desk.suspend, { params: owner, body: { reason: 'Чужие объявления' } });
    await (await signInWith(market, owner.phone)).call(api.privacy.deleteMe);
    const body = await proofOf(market, market.seeker, owner.phone);
    expect((await market.seeker.attempt(accounts.setWayIn, { body })).body.code).toBe('way_in_suspended');
    expect((await signInWith(market, owner.phone)).user.suspendedReason).toContain('deleted while it was suspended');
  });
});

it('words a code in one segment for any host, bound to it where it fits', () => {
  for (const language of ['en', 'ru'] as const) {
    for (let length = 4; length < 80; length++) {
      const host = 'k'.repeat(length);
      const text = codeSms('123456', host, language);
      expect(text.length).toBeLessThanOrEqual(70);
      expect(text.endsWith(`\n@${host} #123456`)).toBe(length <= 53);
    }
  }
});

it('sends through SMS.ru, and takes each of its refusals, and its silence, for a failure', async () => {
  const gateway = await smsRu();
  const { guest, services, terminal, expectErrors } = await marketplace(gateway.settings);
  expectErrors('We could not send the code');
  const ask = async (remoteAddress?: string) => {
    const request = { body: { phone: PHONE }, headers: { 'accept-language': 'ru' }, remoteAddress };
    return (await guest.attempt(accounts.requestCode, request)).body.code;
  };
  await ask('93.184.216.34');
  await ask('10.0.0.7');
  expect(gateway.sent.map(({ to, ip, ttl }) => [to, ip, ttl])).toEqual([
    ['79215550101', '93.184.216.34', '10'],
    ['79215550101', undefined, '10'],
  ]);
  const [, code = ''] = /^(\d{6}) — код Квадрата.*\n\n@127\.0\.0\.1 #\1$/.exec(gateway.textsTo(PHONE)[1]) ?? [];
  expect((await guest.call(accounts.verifyCode, { body: { phone: PHONE, code } })).isNew).toBe(true);
  expect(terminal).toEqual([]);
  expect((await checkSms(services.settings)).seen).toContain('4122.56 ₽');

  gateway.state.refused['79215550101'] = 207;
  expect(await ask()).toBe('number_unreachable');
  gateway.state.refused['79215550101'] = 230;
  expect(await ask()).toBe('sms_used_up');
  gateway.state.refused['79215550101'] = 204;
  expect(await ask()).toBe('code_not_sent');
  gateway.state.balance = 0;
  expect(await ask()).toBe('code_not_sent');
  await expect(checkSms(services.settings)).rejects.toThrow('0.00 ₽');
  await expect(checkSms({ ...services.settings, SMSRU_API_ID: 'wrong' })).rejects.toThrow('refused with 200');
  const sayingNothing = { body: { status: 'OK', status_code: 100, sms: {} } };
  for (const answer of [sayingNothing, { status: 502, body: '' }, { body: '<html>' }, 'silence'] as const) {
    gateway.state.answer = answer;
    expect(await ask()).toBe('code_not_sent');
  }
  expect(await services.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
});

it('caps messages for a number, an address and the day, and keeps some for known devices', async () => {
  const market = await marketplace({ RATE_LIMIT_FACTOR: '1', SMS_DAILY_LIMIT: '150' });
  market.expectErrors('SMS_DAILY_LIMIT');
  const known = await signInWith(market, PHONE);
  const sentOf = async (count: number, next: (index: number) => [phone: string, address: string, by?: Person]) => {
    const before = market.terminal.length;
    for (let index = 1; index <= count; index++) {
      const [phone, remoteAddress, by = new Person(market.app)] = next(index);
      await by.attempt(accounts.requestCode, { body: { phone }, remoteAddress });
    }
    return market.terminal.length - before;
  };
  expect(await sentOf(12, (index) => [PHONE, `192.0.2.${index}`])).toBe(9);
  expect(await sentOf(55, (index) => [newPhone(), `2001:db8:1:${index}::1`])).toBe(50);
  // That was half of the strangers' 120.
  expect(await sentOf(10, () => [newPhone(), '198.51.100.1'])).toBe(3);
  expect(await sentOf(65, (index) => [newPhone(), `203.0.113.${index}`])).toBe(57);
  expect(await sentOf(12, () => [PHONE, '198.51.100.1', known])).toBe(10);
  const refused = await market.guest.attempt(accounts.requestCode, { body: { phone: PHONE } });
  expect(refused).toMatchObject({ status: 429, body: { code: 'sms_used_up' } });
  market.clock.advance(DAY);
  expect(await sentOf(1, () => [PHONE, '198.51.100.1'])).toBe(1);
});

it('counts no message that the gateway refused, so an empty balance locks nobody out', async () => {
  const gateway = await smsRu();
  const limits = { RATE_LIMIT_FACTOR: '1', SMS_DAILY_LIMIT: '10' };
  const { guest, expectErrors } = await marketplace({ ...gateway.settings, ...limits });
  expectErrors('We could not send the code');
  const ask = async () => (await guest.attempt(accounts.requestCode, { body: { phone: PHONE } })).status;
  gateway.state.balance = 0;
  for (let tries = 0; tries < 12; tries++) expect(await ask()).toBe(503);
  gateway.state.balance = 100;
  expect(await ask()).toBe(200);
});

it('is off on a public site with no gateway, which then cannot demand a proved phone', async () => {
  const site = { HOST: '0.0.0.0', SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'mail@example.com' };
  const { guest } = await marketplace(site);
  expect((await guest.call(api.site.config)).hasPhoneSignIn).toBe(false);
  expect((await guest.attempt(accounts.requestCode, { body: { phone: PHONE } })).body.code).toBe('no_phone_sign_in');
  expect(() => requireSafeToServe(readSettings({ ...site, REQUIRE_PROVED_PHONE: 'on' }))).toThrow('SMSRU_API_ID');
});

it('publishes only for a proved phone when the operator says so', async () => {
  const market = await marketplace({ REQUIRE_PROVED_PHONE: 'on' });
  const { owner } = market;
  const params = await owner.draftListing();
  expect((await owner.attempt(api.listings.submit, { params })).body.code).toBe('phone_not_proved');
  await owner.call(accounts.setWayIn, { body: await proofOf(market, owner, PHONE) });
  expect((await owner.call(api.listings.submit, { params })).status).toBe('in_review');
});
