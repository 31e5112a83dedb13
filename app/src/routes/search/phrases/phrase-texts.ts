import type { Texts } from '#shared/language/language';

export const phraseTexts = {
  searchBox: { en: 'Office for rent in Kazan, 100 m²', ru: 'Снять офис в Казани, 100 м²' },
  suggestions: { en: 'Suggestions', ru: 'Подсказки' },
  metro: { en: 'metro', ru: 'метро' },
  clear: { en: 'Clear the search', ru: 'Очистить поиск' },
  mended: { en: (phrase: string) => `Corrected to “${phrase}”.`, ru: (phrase: string) => `Исправлено на «${phrase}».` },
  unused: {
    en: (ends: string) => `Upper limit not applied: ${ends}.`,
    ru: (ends: string) => `Верхняя граница не учтена: ${ends}.`,
  },
  asTyped: { en: 'Search as typed', ru: 'Искать как написано' },
  apply: { en: 'Apply', ru: 'Применить' },
  forget: { en: 'Clear recent searches', ru: 'Очистить историю поиска' },
} as const satisfies Texts;
