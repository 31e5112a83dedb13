import * as z from 'zod';
import { SECOND } from '#shared/time/durations';
import type { Settings } from '../../shared/settings.ts';
import { isPublicAddress } from '../../utils/network.ts';

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
  /** Who asked for it, for the gateway's own checks against fraud. */
  address?: string;
  /** After this it is no longer worth delivering. */
  lifeMinutes?: number;
}

type Account = Pick<Settings, 'SMSRU_API_ID' | 'SMSRU_API_URL' | 'SMSRU_FROM'>;

/** Below the app's 15 seconds, so that someone waiting for a code is told why it did not come. */
const TIMEOUT = 10 * SECOND;

/** A wrong number, no route to it, a foreign one, and the two stop-lists. */
const UNREACHABLE = [202, 207, 209, 214, 215];
/** The gateway's own cap on a day's messages to one number. */
const USED_UP = 230;

const Status = z.object({ status: z.string(), status_code: z.coerce.number(), status_text: z.string().optional() });
const Reply = Status.extend({ balance: z.coerce.number().optional(), sms: z.record(z.string(), Status).optional() });

export class SmsRefused extends Error {
  /** Sending to this number again would not help. */
  readonly isUnreachable: boolean;
  /** Nor would it before tomorrow. */
  readonly isUsedUp: boolean;

  constructor({ status_code: code, status_text: text = 'no reason given' }: z.output<typeof Status>) {
    super(`SMS.ru refused with ${code}: ${text}`);
    this.isUnreachable = UNREACHABLE.includes(code);
    this.isUsedUp = code === USED_UP;
  }
}

/** The key travels in the body, where no proxy logs it. */
async function ask(
  account: Account,
  path: string,
  fields: Record<string, string> = {},
): Promise<z.output<typeof Reply>> {
  const response = await fetch(new URL(path, account.SMSRU_API_URL), {
    method: 'POST',
    body: new URLSearchParams({ api_id: account.SMSRU_API_ID ?? '', json: '1', ...fields }),
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`SMS.ru answered ${response.status}`);
  const reply = Reply.parse(JSON.parse(body));
  if (reply.status !== 'OK') throw new SmsRefused(reply);
  return reply;
}

export async function sendBySmsRu(account: Account, { to, text, address, lifeMinutes }: Sms): Promise<void> {
  const number = to.replace('+', '');
  const { sms } = await ask(account, '/sms/send', {
    to: number,
    msg: text,
    ...(account.SMSRU_FROM && { from: account.SMSRU_FROM }),
    ...(lifeMinutes && { ttl: String(lifeMinutes) }),
    // The gateway refuses the whole message over a private address.
    ...(address && isPublicAddress(address) && { ip: address }),
  });
  // An overall OK says only that the request was understood.
  const outcome = sms?.[number];
  if (!outcome) throw new Error('SMS.ru said nothing of the number');
  if (outcome.status !== 'OK') throw new SmsRefused(outcome);
}

/** In roubles. */
export async function readBalance(account: Account): Promise<number> {
  return z.number().parse((await ask(account, '/my/balance')).balance);
}
