import * as z from 'zod';
import { Email } from '../accounts/user.ts';
import { Inn } from '../companies/inn.ts';
import type { Text } from '../language/language.ts';
import { CalendarDay, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { isAccountAt, isCorrAccountOf, isOgrn } from './check-digits.ts';

export const PARTY_KINDS = ['company', 'sole_trader', 'person'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];

const code = (pattern: RegExp, problem: Text): z.ZodString =>
  z
    .string()
    .max(60)
    .overwrite((typed) => typed.replace(/\s/g, '').toUpperCase())
    .refine((typed) => pattern.test(typed), says(problem));

const line = (maxLength: number): z.ZodString => text(maxLength).overwrite((typed) => typed.replace(/\s+/g, ' '));

const Account = code(/^\d{20}$/, { en: 'An account has 20 digits', ru: 'В номере счёта 20 цифр' });

const Fields = z.object({
  name: line(300).nullish().describe('A company’s full name, or surname, first name and patronymic'),
  inn: Inn.nullish(),
  kpp: code(/^\d{4}[\dA-Z]{2}\d{3}$/, { en: 'A KPP has 9 characters', ru: 'В КПП 9 знаков' }).nullish(),
  ogrn: code(/^(\d{13}|\d{15})$/, {
    en: 'An OGRN has 13 digits, or 15 for a sole trader',
    ru: 'В ОГРН 13 цифр, в ОГРНИП — 15',
  }).nullish(),
  birthDate: CalendarDay.nullish(),
  passport: line(300).nullish().describe('Its series and number, and who issued it and when'),
  address: line(300).nullish(),
  email: Email.nullish(),
  signerName: line(150).nullish(),
  signerPost: line(100).nullish(),
  signerBasis: line(200).nullish().describe('The charter, or a power of attorney with its number and date'),
  bank: line(200).nullish(),
  bik: code(/^\d{9}$/, { en: 'A BIK has 9 digits', ru: 'В БИК 9 цифр' }).nullish(),
  account: Account.nullish(),
  corrAccount: Account.nullish(),
});
export type DetailName = keyof z.output<typeof Fields>;
export const DETAIL_NAMES = Fields.keyof().options;

/** Who a side is in law. Anything may be left out, and is then a blank in the contract. */
export const PartyDetails = Fields.extend({ kind: z.enum(PARTY_KINDS) });
export type PartyDetails = z.output<typeof PartyDetails>;

const BANK = ['bank', 'bik', 'account', 'corrAccount'] as const;

/** What a contract says of each kind of side, in the order in which the form asks. */
export const DETAILS_OF: Record<PartyKind, readonly DetailName[]> = {
  company: ['name', 'inn', 'kpp', 'ogrn', 'address', 'email', 'signerName', 'signerPost', 'signerBasis', ...BANK],
  sole_trader: ['name', 'inn', 'ogrn', 'birthDate', 'passport', 'address', 'email', ...BANK],
  person: ['name', 'inn', 'birthDate', 'passport', 'address', 'email', ...BANK],
};

export function missingDetails(details: PartyDetails): DetailName[] {
  return DETAILS_OF[details.kind].filter((name) => !details[name]);
}

/** Without what is empty, or is not asked of this kind. */
export function statedDetails(details: PartyDetails): PartyDetails {
  const stated = DETAILS_OF[details.kind].flatMap((name) => (details[name] ? [[name, details[name]] as const] : []));
  return { kind: details.kind, ...Object.fromEntries(stated) };
}

const has = (typed: string | null | undefined, ...lengths: number[]): typed is string =>
  lengths.includes(typed?.length ?? 0);

const NOT_THIS_BANKS: Text = {
  en: 'This account does not fit the BIK. Look for a typo in either',
  ru: 'Счёт не сходится с БИК: проверьте, нет ли опечатки',
};

export const NewPartyDetails = PartyDetails.refine(
  ({ kind, inn }) => !has(inn, kind === 'company' ? 12 : 10),
  says(
    { en: 'A company’s INN has 10 digits, and a person’s 12', ru: 'В ИНН организации 10 цифр, у ИП и физлица — 12' },
    ['inn'],
  ),
)
  .refine(
    ({ kind, ogrn }) => !has(ogrn, kind === 'company' ? 15 : 13),
    says({ en: 'A company’s OGRN has 13 digits, and a sole trader’s 15', ru: 'У организации 13 цифр, у ИП — 15' }, [
      'ogrn',
    ]),
  )
  .refine(
    ({ ogrn }) => !has(ogrn, 13, 15) || isOgrn(ogrn),
    says(
      { en: 'No OGRN has these digits. Look for a typo', ru: 'Такого номера не бывает: проверьте, нет ли опечатки' },
      ['ogrn'],
    ),
  )
  .refine(
    ({ bik, account, corrAccount }) => Boolean(bik) || !(account ?? corrAccount),
    says({ en: 'Enter the BIK, by which the account is checked', ru: 'Укажите БИК: по нему проверяется счёт' }, [
      'bik',
    ]),
  )
  .refine(
    ({ bik, account }) => !has(bik, 9) || !has(account, 20) || isAccountAt(bik, account),
    says(NOT_THIS_BANKS, ['account']),
  )
  .refine(
    ({ bik, corrAccount }) => !has(bik, 9) || !has(corrAccount, 20) || isCorrAccountOf(bik, corrAccount),
    says(NOT_THIS_BANKS, ['corrAccount']),
  );
