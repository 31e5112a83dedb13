import { Refusal } from '#shared/http/refusal';
import { translate, type Language } from '#shared/language/language';
import { DAY, MINUTE } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { hasPhoneSignIn } from '../../shared/settings.ts';
import { trySpend } from '../limits/rate-limit.ts';
import { trySpendSms } from '../sms/budget.ts';
import { SmsRefused } from '../sms/sms-ru.ts';
import { SEGMENT, type WithTexter } from '../sms/texter.ts';
import type { CodeCarrier } from './code-carrier.ts';
import { CODE_LIFE } from './codes.ts';
import type { Visitor } from './devices.ts';

const PER_ADDRESS = { name: 'SMS per address', max: 50, window: DAY };
/** Known devices share one such allowance, and all others a second. */
const PER_NUMBER = { name: 'SMS per number', max: 10, window: DAY };

const texts = {
  whole: { en: 'is your Kvadrat code. Tell nobody', ru: '— код Квадрата. Не сообщайте его' },
  brief: { en: 'Kvadrat code', ru: 'код Квадрата' },
};

/** The fullest wording that fits one segment. Its last line lets a phone fill the code in, on this site alone. */
export function codeSms(code: string, host: string, language: Language): string {
  const { whole, brief } = translate(texts, language);
  const bound = [`${code} ${whole}`, `${code} ${brief}`, code].map((words) => `${words}\n\n@${host} #${code}`);
  return bound.find(({ length }) => length <= SEGMENT) ?? `${code} ${whole}`;
}

export function byPhone(needs: Core & WithTexter, { address, language }: Visitor, phone: string): CodeCarrier {
  const { settings, texter, log } = needs;
  if (!hasPhoneSignIn(settings)) throw new Refusal('no_phone_sign_in');
  return {
    // From the narrowest cap to the widest, so that a refused request spends nobody else's allowance.
    async allow(isKnownDevice) {
      const isWithinOwnCaps = isKnownDevice
        ? await trySpend(needs, PER_NUMBER, `${phone} known`)
        : (await trySpend(needs, PER_ADDRESS, address)) && (await trySpend(needs, PER_NUMBER, phone));
      if (!isWithinOwnCaps) throw new Refusal('sms_used_up');
      if (await trySpendSms(needs, { isForStranger: !isKnownDevice })) return 'short';
      log.error('a code was refused because of SMS_DAILY_LIMIT');
      throw new Refusal('sms_used_up');
    },
    async send(code) {
      const text = codeSms(code, new URL(settings.PUBLIC_URL).hostname, language);
      const terminalLine = `sign-in code for ${phone}: ${code}`;
      try {
        await texter.send({ to: phone, text, address, lifeMinutes: CODE_LIFE / MINUTE, terminalLine });
      } catch (cause) {
        throw cause instanceof SmsRefused && cause.isUnreachable ? new Refusal('number_unreachable', { cause }) : cause;
      }
    },
  };
}
