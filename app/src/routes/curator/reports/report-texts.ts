import type { Texts } from '#shared/language/language';

export const reportTexts = {
  open: { en: 'Open', ru: 'Открытые' },
  resolved: { en: 'Resolved', ru: 'Решённые' },
  dismissed: { en: 'Dismissed', ru: 'Отклонённые' },
  empty: { en: 'No reports here', ru: 'Здесь жалоб нет' },
  emptyText: {
    en: 'Anybody signed in can report a listing or the other side of a deal.',
    ru: 'Пожаловаться на объявление или на другую сторону сделки может любой пользователь.',
  },
  listing: { en: 'Listing', ru: 'Объявление' },
  deal: { en: 'Deal', ru: 'Сделка' },
  conversation: { en: 'Conversation', ru: 'Переписка' },
  readConversation: { en: 'Read the conversation', ru: 'Прочитать переписку' },
  openDeal: { en: 'Open the deal', ru: 'Открыть сделку' },
  about: { en: 'About', ru: 'На кого' },
  from: { en: 'From', ru: 'От кого' },
  suspended: { en: 'Suspended', ru: 'Заблокирован' },
  archive: { en: 'Archive the listing', ru: 'Снять объявление' },
  dismiss: { en: 'Dismiss', ru: 'Отклонить' },
  resolve: { en: 'Resolve', ru: 'Решено' },
  resolveTitle: { en: 'Close the report', ru: 'Закрыть жалобу' },
  resolution: { en: 'What was done', ru: 'Что сделано' },
  wasDismissed: { en: 'The report is dismissed', ru: 'Жалоба отклонена' },
  reopen: { en: 'Reopen', ru: 'Открыть снова' },
  reopened: { en: 'The report is open again', ru: 'Жалоба снова открыта' },
  closed: { en: 'The report is closed', ru: 'Жалоба закрыта' },
} as const satisfies Texts;
