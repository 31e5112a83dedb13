import type { RefusalTable } from '../http/refusal-table.ts';

export const searchRefusals = {} as const satisfies RefusalTable;
