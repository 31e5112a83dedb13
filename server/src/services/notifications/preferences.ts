import type { Preferences } from '#shared/notifications/notification-settings';
import { MOSCOW_ZONE } from '#shared/time/moscow';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';

const DEFAULTS: Preferences = { showsDetails: false, quietHours: null, timeZone: MOSCOW_ZONE };

export async function preferencesOf(db: Database, userId: string): Promise<Preferences> {
  const stored = await db
    .selectFrom('notificationPreferences')
    .select(['showsDetails', 'quietHours', 'timeZone'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return stored ?? DEFAULTS;
}

export async function changePreferences({ tx }: Work, userId: string, change: Partial<Preferences>): Promise<void> {
  const { showsDetails, quietHours, timeZone } = change;
  const row = {
    userId,
    showsDetails,
    timeZone,
    quietHours: quietHours === undefined ? undefined : JSON.stringify(quietHours),
  };
  await tx
    .insertInto('notificationPreferences')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

export function isQuiet({ quietHours, timeZone }: Pick<Preferences, 'quietHours' | 'timeZone'>, now: Date): boolean {
  if (!quietHours) return false;
  const { from, to } = quietHours;
  const time = now.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return from < to ? from <= time && time < to : from <= time || time < to;
}
