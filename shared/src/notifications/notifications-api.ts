import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById, Id } from '../validation/fields.ts';
import { NOTIFICATION_KINDS } from './notification-kinds.ts';
import { NotificationSettings, SettingsChange } from './notification-settings.ts';
import { Notification } from './notification.ts';

const Kind = z.enum(NOTIFICATION_KINDS);
const Unread = z.object({ unread: z.int().describe('Counted up to 100') });
const MailSettings = z.object({
  mutedKinds: z.array(Kind).max(100).describe('Kinds that reach the inbox but are not mailed'),
});

export const NotificationsQuery = PageQuery.extend({
  gatheredIn: Id.optional().describe('Lists what this notification, which has a `listingCount`, stands for'),
});
export type NotificationsQuery = z.output<typeof NotificationsQuery>;

export const notificationsApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'My notifications, newest first',
    query: NotificationsQuery,
    response: pageOf(Notification),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    access: 'user',
    summary: 'Count the unread',
    response: Unread,
  },
  read: {
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'account',
    summary: 'Mark one as read',
    params: ById,
    response: Unread,
  },
  readAll: {
    method: 'POST',
    path: '/notifications/read',
    access: 'account',
    summary: 'Mark all as read',
    response: Unread,
  },
  channels: {
    method: 'GET',
    path: '/me/notification-settings',
    access: 'account',
    summary: 'What I am pushed and mailed, and when',
    response: NotificationSettings,
  },
  changeChannels: {
    method: 'PATCH',
    path: '/me/notification-settings',
    access: 'account',
    summary: 'Choose what I am pushed and mailed, and when',
    body: SettingsChange,
    response: NotificationSettings,
  },
  settings: {
    method: 'GET',
    path: '/me/mail-settings',
    access: 'account',
    summary: 'What I am mailed',
    response: MailSettings,
  },
  changeSettings: {
    method: 'PUT',
    path: '/me/mail-settings',
    access: 'account',
    summary: 'Choose what I am mailed',
    body: MailSettings,
    response: MailSettings,
  },
  unsubscribe: {
    method: 'POST',
    path: '/unsubscribe/:key',
    access: 'anyone',
    summary: 'Stop mails of the kind that carried this key (RFC 8058)',
    params: z.object({ key: Id }),
    response: z.object({ kind: Kind }),
  },
} as const satisfies Endpoints;
