import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { queueTexts } from '../queue/queue-texts';
import { reviewTexts } from '../review/review-texts';

const changesEn = (count: number): string => countEn(count, 'price change');
const changesRu = (count: number): string => countRu(count, 'изменение цены', 'изменения цен', 'изменений цен');

export const priceTexts = {
  table: { en: 'Price changes, oldest first', ru: 'Изменения цен, сначала давние' },
  search: queueTexts.search,
  listing: { en: 'Listing', ru: 'Объявление' },
  supplier: { en: 'Supplier', ru: 'Автор' },
  change: { en: 'Published → new', ru: 'Было → станет' },
  flags: reviewTexts.flags,
  select: { en: 'Select', ru: 'Выбрать' },
  selectPlain: {
    en: (count: number) => `Select the unflagged: ${count}`,
    ru: (count: number) => `Выбрать без предупреждений: ${count}`,
  },
  selected: { en: (count: number) => `Selected: ${count}`, ru: (count: number) => `Выбрано: ${count}` },
  empty: { en: 'No price change waits', ru: 'Изменений цен нет' },
  emptyText: {
    en: 'When an owner changes only the money terms, the request appears here, and the listing stays in search.',
    ru: 'Когда меняют только цену и платежи, запрос появляется здесь, а объявление остаётся в поиске.',
  },
  noMatches: { en: 'Nothing matches', ru: 'Ничего не нашлось' },
  showAll: { en: 'Show all', ru: 'Показать все' },

  approve: reviewTexts.approve,
  approveTitle: {
    en: (count: number) => `Publish ${changesEn(count)}?`,
    ru: (count: number) => `Опубликовать ${changesRu(count)}?`,
  },
  approveText: {
    en: 'The new terms show in search at once, and those who follow these listings hear of a lower price.',
    ru: 'Новые условия сразу появятся в поиске, а те, кто следит за объявлениями, узнают о снижении цены.',
  },
  flaggedAmong: {
    en: (count: number) => `Flagged among them: ${count}.`,
    ru: (count: number) => `Из них с предупреждениями: ${count}.`,
  },
  approved: { en: (count: number) => `Published: ${count}`, ru: (count: number) => `Опубликовано: ${count}` },
  refuse: { en: 'Refuse', ru: 'Отклонить' },
  refuseTitle: {
    en: (count: number) => `Refuse ${changesEn(count)}?`,
    ru: (count: number) => `Отклонить ${changesRu(count)}?`,
  },
  refuseText: {
    en: 'The listings stay in search on their published terms.',
    ru: 'Объявления останутся в поиске на прежних условиях.',
  },
  reason: { en: 'Reason, for the owner', ru: 'Причина для автора объявления' },
  refused: { en: (count: number) => `Refused: ${count}`, ru: (count: number) => `Отклонено: ${count}` },
  working: { en: 'Working…', ru: 'Выполняем…' },

  price: { en: 'Price', ru: 'Цена' },
  all_in: { en: 'All-in price', ru: 'Всё включено' },
  move_in: { en: 'Cash to move in', ru: 'Нужно для въезда' },
  price_outlier: reviewTexts.price_outlier,
  median: { en: (sum: string) => `The median nearby is ${sum}.`, ru: (sum: string) => `Медиана рядом — ${sum}.` },
  m2: reviewTexts.m2,
  m2_year: reviewTexts.m2_year,
  reserved: { en: 'A signing is set', ru: 'Назначено подписание' },
  open_reports: reviewTexts.openReports,
} as const satisfies Texts;
