import type { Language } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { notificationKinds } from '#shared/notifications/notification-kinds';
import type { Preferences } from '#shared/notifications/notification-settings';
import { headlineOf, linesOf, screenOf } from '#shared/notifications/notification-wording';
import { TAPPED } from '#shared/push/push-names';
import type { Push } from '../push/gateway.ts';
import type { DueNotification } from './channel.ts';

/** More than a lock screen shows, and in any script well within a gateway's 4 kB. */
const MAX_BODY = 300;

function shortened(text: string): string {
  const letters = Array.from(text);
  return letters.length > MAX_BODY ? `${letters.slice(0, MAX_BODY - 1).join('')}…` : text;
}

/** Others can read a lock screen, so unless its owner asks, a push says only what happened and to which listing. */
export function pushOf(due: DueNotification, { showsDetails, timeZone }: Preferences): Push {
  const { id, kind, details, language } = due;
  const worded = { ...details, ...due };
  const style = { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit', timeZone } as const;
  const formatTime = (time: string): string => new Date(time).toLocaleString(language === 'en' ? 'en-GB' : 'ru', style);
  return {
    title: headlineOf(worded, language),
    body: shortened(showsDetails ? linesOf(worded, language, formatTime).join('\n') : (details.title ?? '')),
    path: `${screenOf(worded)}#${TAPPED}${id}`,
    tag: id.replaceAll('-', ''),
    isUrgent: notificationKinds[kind].topic !== 'alerts',
  };
}

/** Stands for the many that waited through quiet hours. */
export function summaryOf(count: number, language: Language): Push {
  const title =
    language === 'en'
      ? countEn(count, 'new notification')
      : countRu(count, 'новое уведомление', 'новых уведомления', 'новых уведомлений');
  // Apple takes only a tag that is valid base64, so its length is a multiple of four.
  return { title, body: '', path: '/inbox', tag: 'overview', isUrgent: false };
}
