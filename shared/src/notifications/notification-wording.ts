import { calledOffLine, restLine, stageNames } from '../deals/deal-texts.ts';
import type { Language, Text } from '../language/language.ts';
import { formatArea, formatMoney } from '../language/numbers.ts';
import { countEn, countRu } from '../language/plural.ts';
import { milestoneNames } from '../leases/lease-texts.ts';
import { formatPrice } from '../listings/listing-texts.ts';
import { screens } from '../site/screens.ts';
import { formatDay } from '../time/moscow.ts';
import { gatheredKinds, notificationKinds, type NotificationKind } from './notification-kinds.ts';
import type { Notification, NotificationDetails } from './notification.ts';

type Worded = NotificationDetails & Pick<Notification, 'kind'>;

export function headlineOf({ kind, count = 1, listingCount }: Worded, language: Language): string {
  const forMany = gatheredKinds[kind];
  if (forMany && listingCount) return `${forMany[language]}: ${listingCount}`;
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

function priceLine({ price, earlierPrice, dealKind = null }: Worded, language: Language): string | undefined {
  if (price === undefined) return undefined;
  return (earlierPrice === undefined ? '' : `${formatMoney(earlierPrice)} → `) + formatPrice(price, dealKind, language);
}

function noteLine({ kind, note }: Worded, language: Language): string | undefined {
  if (kind !== 'search_match' || !note) return note;
  return language === 'en' ? `Search “${note}”` : `Поиск «${note}»`;
}

function dayLine({ kind, dueOn, lastDay }: Worded, language: Language): string | undefined {
  const day = dueOn ?? lastDay;
  if (!day) return undefined;
  const milestone = (['indexation', 'notice'] as const).find((each) => kind === `lease_${each}_due`) ?? 'end';
  return `${milestoneNames[milestone][language]}: ${formatDay(day)}`;
}

/** For a headline that does not say what to do. */
const ADVICE: Partial<Record<NotificationKind, Text>> = {
  account_new_device: {
    en: 'If it was not you, sign that device out.',
    ru: 'Если это были не вы, завершите вход на этом устройстве.',
  },
  listing_confirmation_due: {
    en: 'Confirm it, or the listing will be archived.',
    ru: 'Подтвердите его, иначе оно уйдёт в архив.',
  },
  listing_expired: {
    en: 'If the offer still stands, restore the listing and submit it again.',
    ru: 'Если оно актуально, верните его из архива и отправьте на проверку.',
  },
  company_member_left: {
    en: 'Their listings and deals have passed to an admin.',
    ru: 'Его объявления и сделки перешли администратору.',
  },
  company_member_suspended: {
    en: 'Their listings are archived. Assign them to somebody else, and submit them again.',
    ru: 'Его объявления в архиве. Поручите их другому сотруднику и отправьте на проверку.',
  },
  lease_indexation_due: {
    en: 'The landlord can download a letter in My premises.',
    ru: 'Арендодатель может скачать письмо в разделе «Мои помещения».',
  },
  deal_request_reminder: {
    en: 'Accept or decline it, or it will lapse.',
    ru: 'Примите или отклоните её, иначе она отменится сама.',
  },
};

const ADVICE_FOR_MANY: typeof ADVICE = {
  listing_confirmation_due: {
    en: 'Confirm those that still stand. The rest will be archived.',
    ru: 'Подтвердите актуальные, остальные уйдут в архив.',
  },
  listing_expired: {
    en: 'Restore those that still stand, and submit them again.',
    ru: 'Верните актуальные из архива и отправьте на проверку.',
  },
};

/** What goes under the headline. A mail and a screen each write the time in their own way. */
export function linesOf(notification: Worded, language: Language, formatTime: (time: string) => string): string[] {
  const { kind, title, stage, startsAt, calledOff, listingCount, partM2, restM2 } = notification;
  const purpose = kind.startsWith('viewing') ? 'viewing' : 'signing';
  const lines = [
    title,
    matchesLine(notification, language),
    stage && (stageNames as Partial<Record<string, Text>>)[stage]?.[language],
    startsAt && formatTime(startsAt),
    partM2 && formatArea(partM2, language),
    restM2 && restLine(restM2, language),
    dayLine(notification, language),
    priceLine(notification, language),
    noteLine(notification, language),
    notification.problem?.[language],
    calledOff && calledOffLine(purpose, formatTime(calledOff))[language],
    (listingCount ? ADVICE_FOR_MANY : ADVICE)[kind]?.[language],
  ];
  return lines.filter((line): line is string => Boolean(line));
}

/** The screen on which the reader can act. */
export function screenOf(
  notification: Worded & Pick<Notification, 'dealId' | 'conversationId' | 'listingId' | 'buildingId'>,
): string {
  const { kind, dealId, conversationId, listingId, buildingId, feedId, leaseId } = notification;
  if (leaseId) return screens.lease(leaseId);
  if (feedId) return screens.feed(feedId);
  const isAlert = notificationKinds[kind].topic === 'alerts';
  if (dealId ?? conversationId) return screens.thread({ dealId, conversationId });
  if (notificationKinds[kind].topic === 'meetings') return screens.agenda;
  if (listingId) return isAlert ? screens.listing(listingId) : screens.submission(listingId);
  if (buildingId) return screens.building(buildingId);
  if (kind === 'account_new_device') return screens.privacy;
  if (kind === 'shortlist_invitation') return screens.shortlists;
  if (isAlert) return kind === 'search_match' ? '/saved-searches' : '/favourites';
  if (kind in gatheredKinds) return '/cabinet';
  return notificationKinds[kind].topic === 'company' ? screens.team : '/account';
}
