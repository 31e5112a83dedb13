import type { RefusalTable } from '../http/refusal-table.ts';

export const importRefusals = {} as const satisfies RefusalTable;
