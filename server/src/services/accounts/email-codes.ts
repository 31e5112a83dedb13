import { CODE_DIGITS } from '#shared/accounts/accounts-api';
import { inFours } from '#shared/accounts/in-fours';
import { Refusal } from '#shared/http/refusal';
import { translate, type Language } from '#shared/language/language';
import type { Core } from '../../shared/core.ts';
import { letter } from '../mail/letter.ts';
import type { Mail, WithMailer } from '../mail/mailer.ts';
import type { CodeCarrier } from './sign-in-codes.ts';

const texts = {
  subject: { en: (code: string) => `${code} is your sign-in code`, ru: (code: string) => `${code} — код для входа` },
  advice: {
    en: 'The code works once, for 10 minutes. Tell it to nobody, not even a curator. If you did not ask for it, ignore this mail.',
    ru: 'Код действует 10 минут и подходит один раз. Никому его не сообщайте, даже куратору. Если вы не запрашивали код, не обращайте внимания на это письмо.',
  },
  whyLong: {
    en: 'Many codes have been asked for this address lately, so this one is too long to guess.',
    ru: 'В последнее время для этого адреса часто запрашивали код, поэтому он длиннее обычного: такой не подобрать.',
  },
};

function mailOf(to: string, code: string, language: Language): Mail {
  const { subject, advice, whyLong } = translate(texts, language);
  const isLong = code.length === CODE_DIGITS.long;
  const shown = isLong ? inFours(code) : code;
  const mail = letter({ language, subject: subject(shown), paragraphs: isLong ? [advice, whyLong] : [advice] });
  return { ...mail, to, terminalLine: `sign-in code for ${to}: ${shown}` };
}

export function requireAllowedDomain({ ALLOWED_EMAIL_DOMAINS: domains }: Core['settings'], email: string): void {
  if (domains.length > 0 && !domains.some((domain) => email.endsWith(`@${domain}`))) {
    throw new Refusal('email_domain_not_allowed');
  }
}

export function byEmail({ settings, mailer }: Core & WithMailer, email: string): CodeCarrier {
  requireAllowedDomain(settings, email);
  return { identifier: email, send: (code, language) => mailer.send(mailOf(email, code, language)) };
}
