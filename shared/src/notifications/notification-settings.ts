import * as z from 'zod';
import { says } from '../validation/rule.ts';
import { NOTIFICATION_KINDS } from './notification-kinds.ts';

export const CHANNEL_NAMES = ['push', 'mail'] as const;
export type ChannelName = (typeof CHANNEL_NAMES)[number];

function isKnownZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const TimeZone = z
  .string()
  .max(64)
  .refine(
    isKnownZone,
    says({ en: 'Name a time zone, such as Asia/Omsk', ru: 'Укажите часовой пояс, например Asia/Omsk' }),
  );

const TimeOfDay = z.iso.time({ precision: -1 });

const QuietHours = z
  .object({ from: TimeOfDay, to: TimeOfDay })
  .refine(
    ({ from, to }) => from !== to,
    says({ en: 'The two times must differ', ru: 'Начало и конец должны различаться' }),
  );
export type QuietHours = z.output<typeof QuietHours>;

const Preferences = z.object({
  showsDetails: z.boolean().describe('A push also gives the message, remark or price'),
  quietHours: QuietHours.nullable().describe('Pushes wait until they end'),
  timeZone: TimeZone.describe('Of the quiet hours. It follows the device that registered last'),
});
export type Preferences = z.output<typeof Preferences>;

const Kind = z.enum(NOTIFICATION_KINDS);
const Channel = z.enum(CHANNEL_NAMES);

export const NotificationSettings = Preferences.extend({
  muted: z.record(Channel, z.array(Kind)).describe('Kinds that reach the inbox, but not this channel'),
});
export type NotificationSettings = z.output<typeof NotificationSettings>;

/** It names only what changes, so that a choice made elsewhere meanwhile stands. */
export const SettingsChange = Preferences.partial().extend({
  sends: z.partialRecord(Channel, z.partialRecord(Kind, z.boolean())).optional().describe('`false` mutes a kind'),
});
export type SettingsChange = z.output<typeof SettingsChange>;
