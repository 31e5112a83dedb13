import type { Generated } from 'kysely';
import type { NotificationDetails } from '#shared/notifications/notification';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import type { ChannelName, QuietHours } from '#shared/notifications/notification-settings';
import type { Json, OptionalJson, Time } from '../columns.ts';

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    kind: NotificationKind;
    listingId: string | null;
    dealId: string | null;
    conversationId: string | null;
    details: Json<NotificationDetails>;
    calendar: string | null;
    /** The channels that have sent it as it now reads, or have given up for good. */
    deliveredBy: Generated<ChannelName[]>;
    /** Goes only into the mail. It can do nothing but mute this kind. */
    unsubscribeKey: Generated<string>;
    /** The notification that stands for this one and others in the inbox. */
    gatheredIn: string | null;
    /** What this one gathers, for as long as it does. */
    gathering: string | null;
    readAt: Time<null>;
    createdAt: Time;
  };
  mutes: { userId: string; channel: ChannelName; kind: NotificationKind };
  notificationPreferences: {
    userId: string;
    showsDetails: Generated<boolean>;
    quietHours: OptionalJson<QuietHours | null>;
    timeZone: Generated<string>;
  };
  /** They wait for their readers' quiet hours to end. */
  heldPushes: { notificationId: string };
}
