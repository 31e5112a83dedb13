import type { RefusalTable } from '../http/refusal-table.ts';

export const buildingRefusals = {
  stale_building: {
    status: 409,
    en: 'The building has changed since you opened it. Look at it again',
    ru: 'Данные здания изменились, пока страница была открыта. Посмотрите их ещё раз',
  },
  building_has_units: {
    status: 409,
    en: 'Archive or delete the building’s units first',
    ru: 'Сначала уберите в архив или удалите помещения этого здания',
  },
} as const satisfies RefusalTable;
