import { DAY } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { addUses } from '../limits/rate-limit.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

const ALL = 'SMS';
const STRANGERS = 'SMS for strangers';

/** The rest is kept for known devices and for warnings, which a flood of strangers must not silence. */
const strangersLimit = ({ settings }: Needs): number => Math.ceil(settings.SMS_DAILY_LIMIT * 0.8);

async function count({ db, clock }: Needs, key: string, uses: number): Promise<number> {
  return (await addUses(db, { key, uses, now: clock.now(), window: DAY })).spent;
}

/** A refused one is not counted, so that a refund makes room. */
async function tryCount(needs: Needs, key: string, most: number): Promise<boolean> {
  if ((await count(needs, key, 1)) <= most) return true;
  await count(needs, key, -1);
  return false;
}

/** Counts one message towards the site's day, and says whether it may go. No rate factor applies, since this is money. */
export async function trySpendSms(needs: Needs, { isForStranger = false } = {}): Promise<boolean> {
  if (isForStranger && !(await tryCount(needs, STRANGERS, strangersLimit(needs)))) return false;
  return tryCount(needs, ALL, needs.settings.SMS_DAILY_LIMIT);
}

/** For a message that the gateway refused, and so did not charge for. One that met silence may have gone. */
export async function refundSms(needs: Needs, { isForStranger = false } = {}): Promise<void> {
  if (isForStranger) await count(needs, STRANGERS, -1);
  await count(needs, ALL, -1);
}

/** Whether strangers have had half of their day's share. */
export async function isSmsScarce(needs: Needs): Promise<boolean> {
  return (await count(needs, STRANGERS, 0)) * 2 >= strangersLimit(needs);
}
