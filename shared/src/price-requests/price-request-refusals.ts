import type { RefusalTable } from '../http/refusal-table.ts';

export const priceRequestRefusals = {
  same_terms: {
    status: 400,
    en: 'These terms are already published. Change at least one',
    ru: 'Эти условия уже опубликованы. Измените хотя бы одно',
  },
  not_published: {
    status: 409,
    en: 'The listing is not published, so its price is changed by editing it',
    ru: 'Объявление не опубликовано, поэтому цена меняется в самом объявлении',
  },
  price_request_ended: {
    status: 409,
    en: 'The request was replaced by a newer one',
    ru: 'Запрос заменён новым',
  },
} as const satisfies RefusalTable;
