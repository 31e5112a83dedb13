import type { RefusalTable } from '../http/refusal-table.ts';

export const investmentRefusals = {} as const satisfies RefusalTable;
