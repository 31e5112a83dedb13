import type { Texts } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { FROM } from '#shared/listings/listing-texts';

export const searchMapTexts = {
  label: { en: 'Map of the results', ru: 'Карта результатов' },
  here: { en: 'You are here', ru: 'Вы здесь' },
  inView: {
    en: (count: number) => `In view: ${formatNumber(count, 'en')}`,
    ru: (count: number) => `На карте: ${formatNumber(count, 'ru')}`,
  },
  empty: { en: 'Nothing matches in this area', ru: 'В этой области ничего не найдено' },
  showAll: { en: 'Show all', ru: 'Показать все' },
  pinsFailed: { en: 'Could not load the listings', ru: 'Не удалось загрузить объявления' },
  from: FROM,
  perMonth: { en: '/mo', ru: '/мес' },
  draw: { en: 'Draw an area', ru: 'Обвести область' },
  stopDrawing: { en: 'Stop drawing', ru: 'Не обводить' },
  drawHint: { en: 'Draw a line around the place', ru: 'Обведите нужное место' },
  chosen: { en: 'At this point', ru: 'По этому адресу' },
} as const satisfies Texts;
