import { Refusal } from '#shared/http/refusal';
import { translate, type Language } from '#shared/language/language';
import { DAY, MINUTE } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { hasPhoneSignIn } from '../../shared/settings.ts';
import { siteOf } from '../../utils/network.ts';
import { refund, trySpend } from '../limits/rate-limit.ts';
import { isSmsScarce, refundSms, trySpendSms } from '../sms/budget.ts';
import { SmsRefused } from '../sms/sms-ru.ts';
import { SEGMENT, type WithTexter } from '../sms/texter.ts';
import type { CodeCarrier } from './code-carrier.ts';
import { CODE_LIFE } from './codes.ts';
import type { Visitor } from './devices.ts';

const PER_ADDRESS = { name: 'SMS per address', max: 50, window: DAY };
/** Once messages are scarce, so that it takes well over a hundred addresses to use up the rest. */
const PER_ADDRESS_WHEN_SCARCE = { ...PER_ADDRESS, max: 3 };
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
  const numberOf = (isKnownDevice: boolean): string => (isKnownDevice ? `${phone} known` : phone);
  const trySpendForAddress = async (): Promise<boolean> =>
    trySpend(needs, (await isSmsScarce(needs)) ? PER_ADDRESS_WHEN_SCARCE : PER_ADDRESS, siteOf(address));
  return {
    // From the narrowest cap to the widest, so that a refused request spends nobody else's allowance.
    async allow(isKnownDevice) {
      const isWithinOwnCaps =
        (isKnownDevice || (await trySpendForAddress())) && (await trySpend(needs, PER_NUMBER, numberOf(isKnownDevice)));
      if (!isWithinOwnCaps) throw new Refusal('sms_used_up');
      if (await trySpendSms(needs, { isForStranger: !isKnownDevice })) return 'short';
      log.error('a code was refused because of SMS_DAILY_LIMIT');
      throw new Refusal('sms_used_up');
    },
    async send(code, isKnownDevice) {
      const text = codeSms(code, new URL(settings.PUBLIC_URL).hostname, language);
      const terminalLine = `sign-in code for ${phone}: ${code}`;
      try {
        await texter.send({ to: phone, text, address, lifeMinutes: CODE_LIFE / MINUTE, terminalLine });
      } catch (cause) {
        if (!(cause instanceof SmsRefused)) throw cause;
        // Nothing was sent, and whoever kept trying while the balance was empty must get a code once it is topped up.
        await refundSms(needs, { isForStranger: !isKnownDevice });
        await refund(needs, PER_NUMBER, numberOf(isKnownDevice));
        if (cause.isUnreachable) throw new Refusal('number_unreachable', { cause });
        throw cause.isUsedUp ? new Refusal('sms_used_up', { cause }) : cause;
      }
    },
  };
}
