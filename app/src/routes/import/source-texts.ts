import type { SourceChoices } from '#shared/imports/import';
import type { Text } from '#shared/language/language';

export const sourceTexts = {
  source: { en: 'Source', ru: 'Источник' },
  versionOf: { en: 'This file is a new version of', ru: 'Это новая версия файла' },
  newSource: { en: 'None: it is a separate list', ru: 'Нет, это отдельный список' },
  hint: {
    en: 'Your IDs are looked for only among the listings of the same source.',
    ru: 'Ваши ID ищутся только среди объявлений того же источника.',
  },
  unnamed: { en: 'An earlier import', ru: 'Прежний импорт' },
  remembered: {
    en: (choices: string) => `Read as last time: ${choices}`,
    ru: (choices: string) => `Прочитано как в прошлый раз: ${choices}`,
  },
  runs: { en: 'Earlier imports', ru: 'Прошлые загрузки' },
};

export const choiceNames: Record<keyof SourceChoices, Text> = {
  columns: { en: 'columns', ru: 'столбцы' },
  rentUnit: { en: 'unit of rents', ru: 'единица аренды' },
  type: { en: 'type', ru: 'тип' },
  dealKind: { en: 'deal kind', ru: 'вид сделки' },
  city: { en: 'city', ru: 'город' },
};
