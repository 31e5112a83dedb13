import type { RefusalTable } from '../http/refusal-table.ts';

export const savedSearchRefusals = {} as const satisfies RefusalTable;
