import { CODE_DIGITS } from '#shared/accounts/accounts-api';
import { inFours } from '#shared/accounts/in-fours';
import { Refusal } from '#shared/http/refusal';
import { translate, type Language } from '#shared/language/language';
import { DAY, HOUR } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { spend, trySpend } from '../limits/rate-limit.ts';
import { letter } from '../mail/letter.ts';
import type { Mail, WithMailer } from '../mail/mailer.ts';
import type { CodeCarrier } from './code-carrier.ts';
import { deviceHashOf, type Visitor } from './devices.ts';

/** A mobile carrier puts thousands of people behind one address. */
const CODES_PER_ADDRESS = { name: 'codes per address', max: 300, window: HOUR };
/** With five tries a code, all strangers together get 100 guesses a day. Past it, codes are long. */
const SHORT_CODES = { name: 'short codes', max: 20, window: DAY };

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

export function byEmail(needs: Core & WithMailer, visitor: Visitor, email: string): CodeCarrier {
  requireAllowedDomain(needs.settings, email);
  return {
    // A known device has an allowance of its own, which strangers cannot use up.
    async allow(isKnownDevice) {
      if (!isKnownDevice) await spend(needs, CODES_PER_ADDRESS, visitor.address);
      const subject = isKnownDevice ? `${email} ${deviceHashOf(visitor)}` : email;
      return (await trySpend(needs, SHORT_CODES, subject)) ? 'short' : 'long';
    },
    send: (code) => needs.mailer.send(mailOf(email, code, visitor.language)),
  };
}
