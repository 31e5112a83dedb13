import type { RefusalTable } from '../http/refusal-table.ts';

export const savedSearchRefusals = {
  too_many_saved_searches: {
    status: 409,
    en: 'You can keep up to 50 saved searches. Delete one to save another',
    ru: 'Можно сохранить не больше 50 поисков. Удалите ненужный, чтобы добавить новый',
  },
} as const satisfies RefusalTable;
