import type { RefusalTable } from '../http/refusal-table.ts';

export const deskRefusals = {
  curator_not_suspendable: {
    status: 409,
    en: 'A curator cannot be suspended. The operator must revoke the role first',
    ru: 'Куратора заблокировать нельзя. Сначала администратор должен снять эту роль',
  },
  reported_again: {
    status: 409,
    en: 'Its author has reported the same again, and that report is open',
    ru: 'Автор уже пожаловался на то же самое снова, и новая жалоба открыта',
  },
} as const satisfies RefusalTable;
