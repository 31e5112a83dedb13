import { randomInt } from 'node:crypto';
import { TOTP } from 'otpauth';
import { accountsApi } from '#shared/accounts/accounts-api';
import { asEmailOrPhone } from '#shared/accounts/way-in';
import type { Marketplace } from '../open-marketplace.ts';
import { Person } from '../person.ts';

export const newPhone = () => `+7916${randomInt(1e6, 1e7)}`;

/** Asks for a code to an address or an E.164 number, and gives the body that proves it. */
export async function proofOf(market: Marketplace, person: Person, identifier: string) {
  const body = asEmailOrPhone(identifier);
  await person.call(accountsApi.requestCode, { body });
  return { ...body, code: market.codeFor(identifier) };
}

export async function signInWith(market: Marketplace, identifier: string, person = new Person(market.app)) {
  const { token, user } = await person.call(accountsApi.verifyCode, {
    body: await proofOf(market, person, identifier),
  });
  return Object.assign(person, { token, id: user.id, user });
}

/** A new account with a finished profile and no e-mail. */
export async function personByPhone(market: Marketplace, name = 'Пётр Телефонов', phone = newPhone()) {
  const person = await signInWith(market, phone);
  await person.call(accountsApi.changeMe, { body: { name, consent: true } });
  return Object.assign(person, { phone });
}

export const authenticatorCode = ({ clock }: Marketplace, secret: string) =>
  new TOTP({ secret }).generate({ timestamp: clock.now().getTime() });
