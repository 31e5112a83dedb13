import type { Texts } from '#shared/language/language';

const offers = {
  reply: { en: 'Get a notification when they answer?', ru: 'Прислать уведомление, когда вам ответят?' },
  review: { en: 'Sent to review. Get notified of the result?', ru: 'Отправлено на проверку. Уведомить о результате?' },
  matches: { en: 'Search saved. Get notified of new listings?', ru: 'Поиск сохранён. Уведомлять о новых объявлениях?' },
} as const satisfies Texts;

/** What the user has just begun to wait for. */
export type Occasion = keyof typeof offers;

export const pushTexts = {
  ...offers,
  turnOn: { en: 'Turn on', ru: 'Включить' },
  turnedOn: { en: 'Notifications are on', ru: 'Уведомления включены' },
  notAllowed: { en: 'Notifications were not allowed', ru: 'Нет разрешения на уведомления' },
  unreachable: {
    en: 'This device could not reach its push service. Try again later',
    ru: 'Устройство не смогло связаться со службой уведомлений. Попробуйте позже',
  },
  channel: { en: 'Deals and listings', ru: 'Сделки и объявления' },
} as const satisfies Texts;
