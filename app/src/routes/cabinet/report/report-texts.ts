import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { printTexts } from '../../../shared/print/print-texts';
import { cabinetTexts } from '../cabinet-texts';

export const reportTexts = {
  heading: cabinetTexts.ownerReport,
  print: printTexts.print,
  untitled: cabinetTexts.untitled,
  published: {
    en: (day: string) => `First published on ${day}`,
    ru: (day: string) => `Впервые опубликовано ${day}`,
  },
  interest: { en: 'Interest in the last 30 days', ru: 'Интерес за 30 дней' },
  views: cabinetTexts.views,
  favourites: cabinetTexts.favourites,
  requests: cabinetTexts.requests,
  viewings: { en: 'Viewings', ru: 'Показы' },
  offers: { en: 'Offers', ru: 'Предложения' },
  viewsByDay: {
    en: (most: number) => `Views by day, at most ${most}`,
    ru: (most: number) => `Просмотры по дням, максимум ${most}`,
  },
  bestOffer: { en: 'The best offer', ru: 'Лучшее предложение' },
  openDeals: { en: 'Deals under way', ru: 'Сделок в работе' },
  market: { en: 'The price and the market', ru: 'Цена и рынок' },
  own: { en: 'These premises', ru: 'Это помещение' },
  median: { en: 'Median of similar ones', ru: 'Медиана похожих' },
  middle: { en: 'Half of them ask', ru: 'Половина просит' },
  similar: {
    en: (count: number, km: string) => `Asking prices of ${countEn(count, 'similar listing')} within ${km} km.`,
    ru: (count: number, km: string) =>
      `По ценам ${countRu(count, 'похожего объявления', 'похожих объявлений', 'похожих объявлений')} в радиусе ${km} км.`,
  },
  noSimilar: {
    en: 'There are too few similar listings nearby to compare with.',
    ru: 'Похожих объявлений рядом слишком мало для сравнения.',
  },
  history: { en: 'Price history', ru: 'История цены' },
} as const satisfies Texts;
