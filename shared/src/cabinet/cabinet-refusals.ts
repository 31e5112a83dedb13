import type { RefusalTable } from '../http/refusal-table.ts';

export const cabinetRefusals = {
  export_too_large: {
    status: 413,
    en: 'A workbook holds up to 20,000 listings. Narrow the list by status or words',
    ru: 'В выгрузку помещается до 20 000 объявлений. Сузьте список статусом или поиском',
  },
} as const satisfies RefusalTable;
