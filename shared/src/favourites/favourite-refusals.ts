import type { RefusalTable } from '../http/refusal-table.ts';

export const favouriteRefusals = {
  too_many_favourites: {
    status: 409,
    en: 'Your favourites are full. Remove some to save more',
    ru: 'В избранном больше нет места. Удалите лишнее, чтобы сохранить новое',
  },
} as const satisfies RefusalTable;
