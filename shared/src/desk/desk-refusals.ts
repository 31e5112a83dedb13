import type { RefusalTable } from '../http/refusal-table.ts';

export const deskRefusals = {
  curator_not_suspendable: {
    status: 409,
    en: 'A curator cannot be suspended. The operator must revoke the role first',
    ru: 'Куратора заблокировать нельзя. Сначала администратор должен снять эту роль',
  },
} as const satisfies RefusalTable;
