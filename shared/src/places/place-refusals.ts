import type { RefusalTable } from '../http/refusal-table.ts';

export const placeRefusals = {
  address_not_found: { status: 422, en: 'Address not found', ru: 'Адрес не найден' },
} as const satisfies RefusalTable;
