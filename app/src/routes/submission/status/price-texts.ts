import type { Texts } from '#shared/language/language';
import { commonTexts } from '../../../shared/language/common-texts';
import { formTexts } from '../form/form-texts';

export const priceTexts = {
  ...commonTexts,
  change: { en: 'Change the price', ru: 'Изменить цену' },
  staysInSearch: {
    en: 'The listing stays in search on its present terms until a curator agrees to the new ones.',
    ru: 'Объявление остаётся в поиске на прежних условиях, пока куратор не одобрит новые.',
  },
  rentUnit: formTexts.rentUnit,
  month: formTexts.month,
  m2_month: formTexts.m2_month,
  m2_year: formTexts.m2_year,
  send: { en: 'Send to a curator', ru: 'Отправить куратору' },
  sent: { en: 'The new terms are sent to a curator', ru: 'Новые условия отправлены куратору' },
  waiting: { en: 'New terms wait for a curator', ru: 'Новые условия ждут куратора' },
  refused: { en: 'A curator refused the new terms', ru: 'Куратор отклонил новые условия' },
  takeBack: { en: 'Take back', ru: 'Отозвать' },
  takenBack: { en: 'The request is taken back', ru: 'Запрос отозван' },
} as const satisfies Texts;
