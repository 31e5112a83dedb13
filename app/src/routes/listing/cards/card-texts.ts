import type { Texts } from '#shared/language/language';

export const cardTexts = {
  realPrice: { en: 'The real price', ru: 'Полная стоимость' },
  unstatedCosts: {
    en: 'Costs that are not stated are not counted. Ask about them in the deal.',
    ru: 'Неуказанные платежи не учтены. Уточните их в сделке.',
  },

  facts: { en: 'About the premises', ru: 'О помещении' },
  notStated: { en: 'Not stated', ru: 'Не указано' },

  income: { en: 'Income', ru: 'Доход' },
  leaseYield: { en: 'Yield under the lease', ru: 'Доходность по договору' },
  leaseEnded: { en: 'The stated lease has already ended.', ru: 'Указанный срок договора уже истёк.' },
  yieldMethod: {
    en: 'A year of rent against the price, before costs and taxes.',
    ru: 'Аренда за год, делённая на цену, без учёта расходов и налогов.',
  },
  noYield: { en: 'The yield is unknown without the rent.', ru: 'Без арендной платы доходность не рассчитать.' },
  ownersWord: { en: 'The curator has not seen the lease.', ru: 'Договор куратор не проверял.' },

  priceHistory: { en: 'Price history', ru: 'История цены' },

  suitability: { en: 'Does it suit my business?', ru: 'Подойдёт ли моему бизнесу?' },
  business: { en: 'Business', ru: 'Вид бизнеса' },
  fits: { en: 'Fits', ru: 'Подходит' },
  does_not_fit: { en: 'Does not fit', ru: 'Не подходит' },
  unknown: { en: 'Unknown: facts are missing', ru: 'Неизвестно: не хватает данных' },
  pickBusiness: { en: 'Choose a business to see its needs.', ru: 'Выберите бизнес, чтобы увидеть его требования.' },
  rulesOfThumb: {
    en: 'These are rules of thumb, not building or sanitary codes.',
    ru: 'Это ориентиры из практики, а не строительные или санитарные нормы.',
  },
} as const satisfies Texts;
