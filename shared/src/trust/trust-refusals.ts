import type { RefusalTable } from '../http/refusal-table.ts';

export const trustRefusals = {} as const satisfies RefusalTable;
