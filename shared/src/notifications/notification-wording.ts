import { stageNames } from '../deals/deal-texts.ts';
import type { Language, Text } from '../language/language.ts';
import { formatMoney } from '../language/numbers.ts';
import { countEn, countRu } from '../language/plural.ts';
import { screens } from '../site/screens.ts';
import { notificationKinds } from './notification-kinds.ts';
import type { Notification, NotificationDetails } from './notification.ts';

type Worded = NotificationDetails & Pick<Notification, 'kind'>;

export function headlineOf({ kind, count = 1 }: Worded, language: Language): string {
  if (kind !== 'deal_message' || count < 2) return notificationKinds[kind][language];
  return language === 'en'
    ? countEn(count, 'new message')
    : countRu(count, 'новое сообщение', 'новых сообщения', 'новых сообщений');
}

function matchesLine({ kind, count }: Worded, language: Language): string | undefined {
  if (kind !== 'search_match' || count === undefined) return undefined;
  return language === 'en'
    ? countEn(count, 'new listing')
    : countRu(count, 'новое объявление', 'новых объявления', 'новых объявлений');
}

/** What goes under the headline. A mail and a screen each write the time in their own way. */
export function linesOf(notification: Worded, language: Language, formatTime: (time: string) => string): string[] {
  const { title, stage, startsAt, price, earlierPrice, note } = notification;
  const prices = [earlierPrice, price].flatMap((amount) => (amount === undefined ? [] : formatMoney(amount)));
  const lines = [
    title,
    matchesLine(notification, language),
    stage && (stageNames as Partial<Record<string, Text>>)[stage]?.[language],
    startsAt && formatTime(startsAt),
    prices.join(' → '),
    note,
  ];
  return lines.filter((line): line is string => Boolean(line));
}

/** The screen on which the reader can act. */
export function screenOf({ kind, dealId, listingId }: Pick<Notification, 'kind' | 'dealId' | 'listingId'>): string {
  const isAlert = notificationKinds[kind].topic === 'alerts';
  if (dealId) return screens.deal(dealId);
  if (listingId) return isAlert ? screens.listing(listingId) : screens.submission(listingId);
  return isAlert ? '/saved-searches' : '/account';
}
