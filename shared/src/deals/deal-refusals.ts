import type { RefusalTable } from '../http/refusal-table.ts';

export const dealRefusals = {} as const satisfies RefusalTable;
