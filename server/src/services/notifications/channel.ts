import type { Selectable } from 'kysely';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import type { ChannelName } from '#shared/notifications/notification-settings';
import { MINUTE } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { Tables } from '../../shared/database/database.ts';
import type { Job } from '../../shared/jobs.ts';
import type { WithMailer } from '../mail/mailer.ts';
import type { WithPusher } from '../push/pusher.ts';

export type ChannelNeeds = Core & WithMailer & WithPusher;

export type DueNotification = Selectable<Tables['notifications']> & Pick<Selectable<Tables['users']>, 'language'>;

/** A way to reach people outside the app. */
export interface Channel {
  name: ChannelName;
  /** Worked side by side, so that what a person waits for never waits behind bulk. */
  queues: Record<'personal' | 'bulk', Job<{ id: string }>>;
  /** These kinds wait a `PAUSE`, to be joined by the next ones or read in the app. */
  heldBack: readonly NotificationKind[];
  /** Time for an open screen to mark a notification read. The queue cannot time so short a wait, so the worker does. */
  grace?: number;
  /** Rejects to be tried again. */
  send: (needs: ChannelNeeds, notification: DueNotification) => Promise<void>;
}

/** A gathering ends, and is delivered, after a pause this long. */
export const PAUSE = 2 * MINUTE;

/** A sweep finds these listing by listing, and nobody is waiting for them. */
export const SWEPT: readonly NotificationKind[] = ['listing_confirmation_due', 'listing_expired'];
