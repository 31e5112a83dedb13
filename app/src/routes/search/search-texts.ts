import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';

export const searchTexts = {
  title: { en: 'Search', ru: 'Поиск' },
  searchBox: { en: 'City, street, metro or any word', ru: 'Город, улица, метро или слово' },
  suggestions: { en: 'Places', ru: 'Места' },
  metro: { en: 'metro', ru: 'метро' },
  clear: { en: 'Clear the search', ru: 'Очистить поиск' },
  filters: { en: 'Filters', ru: 'Фильтры' },
  dealKind: { en: 'Rent or buy', ru: 'Сделка' },
  types: { en: 'Type', ru: 'Тип' },
  price: { en: 'Price', ru: 'Цена' },
  area: { en: 'Area', ru: 'Площадь' },
  ofSavedPoint: {
    en: (within: string) => `${within} of the saved point`,
    ru: (within: string) => `${within} от сохранённой точки`,
  },
  remove: { en: (name: string) => `Remove filter: ${name}`, ru: (name: string) => `Убрать фильтр: ${name}` },
  found: {
    en: (count: number) => countEn(count, 'listing'),
    ru: (count: number) => countRu(count, 'помещение', 'помещения', 'помещений'),
  },
  searching: { en: 'Searching…', ru: 'Ищем…' },
  results: { en: 'Results', ru: 'Результаты' },
  sortBy: { en: (name: string) => `Sort: ${name}`, ru: (name: string) => `Сортировка: ${name}` },
  save: { en: 'Save this search', ru: 'Сохранить поиск' },
  map: { en: 'Map', ru: 'Карта' },
  skipToMap: { en: 'Skip to the map', ru: 'Перейти к карте' },
  list: { en: 'List', ru: 'Список' },
  mapFailed: {
    en: 'The map could not be loaded, so here is the list.',
    ru: 'Карта не загрузилась, показываем список.',
  },
  sheetFailed: { en: 'This needs a connection.', ru: 'Для этого нужно подключение к сети.' },
  lastResults: { en: 'Show the last results', ru: 'Показать последние результаты' },
  end: { en: 'That is all for now', ru: 'Пока это всё' },
  tellMe: { en: 'Tell me of new ones', ru: 'Сообщать о новых' },
  moreFailed: { en: 'Could not load more', ru: 'Не удалось загрузить ещё' },
  nothing: { en: 'Nothing matches — reset filters.', ru: 'Ничего не найдено — сбросьте фильтры.' },
  reset: { en: 'Reset filters', ru: 'Сбросить фильтры' },
  without: { en: (name: string) => `Drop ${name}`, ru: (name: string) => `Убрать: ${name}` },
} as const satisfies Texts;
