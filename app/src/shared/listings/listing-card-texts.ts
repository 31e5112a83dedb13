import { formatNumber } from '#shared/language/numbers';

const kmDigits = (km: number): number => (km < 10 ? 1 : 0);

export const listingCardTexts = {
  checked: { en: 'Checked', ru: 'Проверено' },
  sample: { en: 'Sample', ru: 'Пример' },
  allIn: { en: 'All in:', ru: 'Всё включено:' },
  yield: { en: 'Let, yield', ru: 'С арендатором, доходность' },
  floor: {
    en: (floor: number): string => `floor ${formatNumber(floor, 'en')}`,
    ru: (floor: number): string => `${formatNumber(floor, 'ru')}\u00a0этаж`,
  },
  metro: { en: (station: string): string => `${station} metro`, ru: (station: string): string => `м.\u00a0${station}` },
  distance: {
    en: (km: number): string => `${formatNumber(km, 'en', kmDigits(km))}\u00a0km`,
    ru: (km: number): string => `${formatNumber(km, 'ru', kmDigits(km))}\u00a0км`,
  },
};
