import { DAY } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { addUses } from '../limits/rate-limit.ts';

/** The rest is kept for known devices and for warnings, which a flood of strangers must not silence. */
const STRANGERS_SHARE = 0.8;

/** Counts one message towards the site's day, and says whether it may go. No rate factor applies, since this is money. */
export async function trySpendSms(
  { db, clock, settings }: Pick<Core, 'db' | 'clock' | 'settings'>,
  { isForStranger = false } = {},
): Promise<boolean> {
  const fits = async (key: string, most: number): Promise<boolean> =>
    (await addUses(db, { key, uses: 1, now: clock.now(), window: DAY })).spent <= most;
  const limit = settings.SMS_DAILY_LIMIT;
  if (isForStranger && !(await fits('SMS for strangers', Math.ceil(limit * STRANGERS_SHARE)))) return false;
  return fits('SMS', limit);
}
