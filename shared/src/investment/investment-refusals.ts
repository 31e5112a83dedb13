import type { RefusalTable } from '../http/refusal-table.ts';

export const investmentRefusals = {
  not_for_sale: {
    status: 409,
    en: 'The calculator is for premises that are on sale',
    ru: 'Калькулятор работает только для помещений, выставленных на продажу',
  },
} as const satisfies RefusalTable;
