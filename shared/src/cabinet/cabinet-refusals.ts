import type { RefusalTable } from '../http/refusal-table.ts';

export const cabinetRefusals = {} as const satisfies RefusalTable;
