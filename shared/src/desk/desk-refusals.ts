import type { RefusalTable } from '../http/refusal-table.ts';

export const deskRefusals = {} as const satisfies RefusalTable;
