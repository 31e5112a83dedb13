import { OVERVIEW_DAYS } from '#shared/desk/overview';
import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';

const days = { en: countEn(OVERVIEW_DAYS, 'day'), ru: countRu(OVERVIEW_DAYS, 'день', 'дня', 'дней') };

export const overviewTexts = {
  waiting: { en: 'Waiting for review', ru: 'Ждут проверки' },
  oldest: { en: 'Longest wait', ru: 'Самое долгое ожидание' },
  median: { en: 'Median time to a decision', ru: 'Медианное время решения' },
  p90: { en: '9 in 10 decided within', ru: '9 из 10 решены за' },
  age: { en: 'Queue age', ru: 'Сколько ждут заявки' },
  toQueue: { en: 'To the queue', ru: 'К очереди' },
  under: { en: (to: string) => `Under ${to}`, ru: (to: string) => `До ${to}` },
  over: { en: (from: string) => `Over ${from}`, ru: (from: string) => `Дольше ${from}` },
  decisions: { en: `Decisions in ${days.en}`, ru: `Решения за ${days.ru}` },
  approved: { en: 'Published', ru: 'Опубликовано' },
  returned: { en: 'Sent back', ru: 'Возвращено' },
  rejected: { en: 'Turned down', ru: 'Отклонено' },
  deals: { en: 'Deals by stage', ru: 'Сделки по этапам' },
  dealsNote: {
    en: `Completed and cancelled deals are those of the last ${days.en}.`,
    ru: `Завершённые и отменённые — за последние ${days.ru}.`,
  },
} as const satisfies Texts;
