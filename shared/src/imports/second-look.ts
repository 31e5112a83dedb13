import type { Text } from '../language/language.ts';
import { formatNumber } from '../language/numbers.ts';
import type { SweepingChange } from './import.ts';

const SUBJECTS: Record<SweepingChange['what'], Text> = {
  price: { en: 'The price', ru: 'Цена' },
  area: { en: 'The area', ru: 'Площадь' },
  place: { en: 'The address or the point', ru: 'Адрес или точка на карте' },
};

export function describeSweepingChange({ what, count, of }: SweepingChange): Text {
  return {
    en: `${SUBJECTS[what].en} changes in ${formatNumber(count, 'en')} of ${formatNumber(of, 'en')} listings`,
    ru: `${SUBJECTS[what].ru} изменится в объявлениях: ${formatNumber(count, 'ru')} из ${formatNumber(of, 'ru')}`,
  };
}
