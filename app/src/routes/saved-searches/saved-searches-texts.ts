import type { Texts } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { countRu } from '#shared/language/plural';

export const savedSearchesTexts = {
  title: { en: 'Saved searches', ru: 'Сохранённые поиски' },
  fresh: {
    en: (count: number) => `${formatNumber(count, 'en')} new`,
    ru: (count: number) => countRu(count, 'новое', 'новых', 'новых'),
  },
  instant: { en: 'Alerts at once', ru: 'Сообщаем сразу' },
  daily: { en: 'Alerts daily', ru: 'Сообщаем раз в день' },
  off: { en: 'Alerts off', ru: 'Без уведомлений' },
  editOne: { en: (name: string) => `Edit: ${name}`, ru: (name: string) => `Изменить: ${name}` },
  deleteOne: { en: (name: string) => `Delete: ${name}`, ru: (name: string) => `Удалить: ${name}` },
  editTitle: { en: 'Name and alerts', ru: 'Название и уведомления' },
  confirmDelete: { en: 'Delete this search?', ru: 'Удалить этот поиск?' },
  empty: { en: 'No saved searches yet', ru: 'Сохранённых поисков пока нет' },
  emptyHint: {
    en: 'Set the filters and tap the bookmark. We will tell you as soon as a curator publishes a match.',
    ru: 'Настройте фильтры и нажмите на закладку. Мы сообщим, как только куратор опубликует подходящее помещение.',
  },
  toSearch: { en: 'Go to Search', ru: 'Перейти к поиску' },
} as const satisfies Texts;
