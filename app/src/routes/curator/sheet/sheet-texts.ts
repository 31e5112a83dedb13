import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { reviewTexts } from '../review/review-texts';

export const sheetTexts = {
  ...reviewTexts,
  heading: { en: 'Contact sheet', ru: 'Проверка пачкой' },
  intro: {
    en: 'These raise no flag. Untick any that you doubt: it stays in the queue.',
    ru: 'У этих заявок нет предупреждений. Снимите отметку с сомнительных: они останутся в очереди.',
  },
  inFull: { en: 'Review in full', ru: 'Проверить отдельно' },
  setAside: {
    en: (count: number) => `For a full review · ${count}`,
    ru: (count: number) => `На отдельную проверку · ${count}`,
  },
  returned: { en: 'Was returned', ru: 'Возвращалось' },
  taken_down: { en: 'Was taken down', ru: 'Снималось с публикации' },
  new_building: { en: 'New building', ru: 'Новое здание' },
  open_reports: reviewTexts.openReports,
  documents: { en: 'Has documents', ru: 'Есть документы' },
  taken: { en: 'A colleague has it open', ru: 'Проверяет коллега' },
  empty: { en: 'Nothing to approve at a glance', ru: 'Заявок без предупреждений нет' },
  nextSheet: { en: 'Next sheet', ru: 'Следующая пачка' },
  approveTitle: {
    en: (count: number) => `Publish ${countEn(count, 'listing')}?`,
    ru: (count: number) => `Опубликовать ${countRu(count, 'объявление', 'объявления', 'объявлений')}?`,
  },
  approveText: {
    en: 'They appear in search at once, with no new ticks.',
    ru: 'Они сразу появятся в поиске, без новых отметок о проверке.',
  },
  published: { en: (count: number) => `Published: ${count}`, ru: (count: number) => `Опубликовано: ${count}` },
} as const satisfies Texts;
