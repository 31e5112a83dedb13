import * as z from 'zod';
import { says } from '../validation/rule.ts';
import { Email, type User } from './user.ts';

/** +7 940 is Abkhazia and +7 954 the satellites, which cost several times more to reach. */
const RUSSIAN_MOBILE = /^\+79(?!40|54)\d{9}$/;

const inE164 = (typed: string): string =>
  typed.replace(/[\s()\p{Pd}\p{Cf}]/gu, '').replace(/^(?:\+7|7|8)?(\d{10})$/, '+7$1');

export const MobilePhone = z
  .string()
  .max(40)
  .overwrite(inE164)
  .refine(
    (phone) => RUSSIAN_MOBILE.test(phone),
    says({
      en: 'Enter a Russian mobile number such as 8 916 123-45-67',
      ru: 'Введите российский мобильный номер вида 8 916 123-45-67',
    }),
  )
  .describe('A Russian mobile, as people type it');

/** Each is named as the contact that it proves. */
export type SignInMethod = 'email' | 'phone';

/** An e-mail address or a phone in E.164, which never look alike. */
export interface WayIn {
  method: SignInMethod;
  identifier: string;
}

/** A request names a way in by one of these fields. */
export const EmailOrPhone = z
  .object({ email: Email.optional(), phone: MobilePhone.optional().describe('A Russian mobile, in place of `email`') })
  .refine(
    ({ email, phone }) => email !== undefined || phone !== undefined,
    says({ en: 'Give an e-mail or a phone', ru: 'Укажите почту или телефон' }, ['email']),
  );
export type EmailOrPhone = z.output<typeof EmailOrPhone>;

export const methodOf = (identifier: string): SignInMethod => (identifier.includes('@') ? 'email' : 'phone');

export function waysInOf(user: User | null): string[] {
  return [user?.email, user?.provedPhone].filter((each) => typeof each === 'string');
}

export function wayInOf({ email, phone = '' }: EmailOrPhone): WayIn {
  return email === undefined ? { method: 'phone', identifier: phone } : { method: 'email', identifier: email };
}

/** For the one field that takes either. What is typed with an `@` or a letter is taken for an address. */
export function asEmailOrPhone(typed: string): EmailOrPhone {
  return /^[^@\p{L}]+$/u.test(typed) ? { phone: typed } : { email: typed };
}

/** What is typed into such a field, as an identifier. */
export const Identifier = z
  .string()
  .min(1)
  .transform((typed) => EmailOrPhone.safeParse(asEmailOrPhone(typed)).data)
  .transform((named) => (named ? wayInOf(named).identifier : ''))
  .refine(
    Boolean,
    says({
      en: 'Enter an address such as name@example.ru, or a Russian mobile number',
      ru: 'Введите адрес вида name@example.ru или российский мобильный номер',
    }),
  );
