import type { RefusalTable } from '../http/refusal-table.ts';

export const placeRefusals = {} as const satisfies RefusalTable;
