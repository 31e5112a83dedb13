import { OVERVIEW_DAYS } from '#shared/desk/overview';
import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { EMPTY_SEARCH_DAYS } from '#shared/measures/measures-api';

const daysRu = (days: number): string => countRu(days, 'день', 'дня', 'дней');

export const measureTexts = {
  funnel: { en: 'From views to signings', ru: 'От просмотров до подписаний' },
  funnelNote: {
    en: 'Each step is counted in the week when it happened, by Moscow time. Only a deal’s first offer counts.',
    ru: 'Каждый шаг учтён в ту неделю, когда он сделан, по московскому времени. В сделке считается только первое предложение.',
  },
  week: { en: 'Week', ru: 'Неделя' },
  thisWeek: { en: 'This week', ru: 'Эта неделя' },
  weekOf: { en: (monday: string) => `From ${monday}`, ru: (monday: string) => `С ${monday}` },
  total: { en: 'In all', ru: 'Всего' },
  views: { en: 'Views', ru: 'Просмотры' },
  questions: { en: 'Questions', ru: 'Вопросы' },
  viewings: { en: 'Viewings', ru: 'Показы' },
  offers: { en: 'Offers', ru: 'Предложения' },
  signings: { en: 'Signings', ru: 'Подписания' },

  empty: { en: 'Searches that found nothing', ru: 'Что искали и не нашли' },
  emptyNote: {
    en: `In ${countEn(EMPTY_SEARCH_DAYS, 'day')}. Numbers are rounded. Who searched, their words and exact places are not kept.`,
    ru: `За ${daysRu(EMPTY_SEARCH_DAYS)}. Числа округлены. Кто искал, слова запроса и точное место не сохраняются.`,
  },
  noEmpty: { en: 'None so far.', ru: 'Таких запросов пока нет.' },
  search: { en: 'Filters', ru: 'Фильтры' },
  times: { en: 'Searches', ru: 'Запросы' },
  words: { en: 'with words', ru: 'со словами' },
  place: { en: 'in a chosen place', ru: 'в выбранном месте' },
  other: { en: 'with other filters', ru: 'с другими фильтрами' },

  load: { en: 'Curators’ load', ru: 'Нагрузка кураторов' },
  loadNote: {
    en: `Open deals, listings taken for review now, and decisions in ${countEn(OVERVIEW_DAYS, 'day')}.`,
    ru: `Открытые сделки, объявления, взятые на проверку, и решения за ${daysRu(OVERVIEW_DAYS)}.`,
  },
  curator: { en: 'Curator', ru: 'Куратор' },
  unnamed: { en: 'No name yet', ru: 'Имя не указано' },
  deals: { en: 'Deals', ru: 'Сделки' },
  taken: { en: 'Taken', ru: 'Взято' },
  decisions: { en: 'Decisions', ru: 'Решения' },
} as const satisfies Texts;
