import type { RefusalTable } from '../http/refusal-table.ts';

export const MOST_ADDED_LEASES = 2000;

export const leaseRefusals = {
  lease_changed: {
    status: 409,
    en: 'The lease has changed since you opened it. Look at it again',
    ru: 'Пока вы смотрели, в аренде что-то изменилось. Проверьте ещё раз',
  },
  no_lease_in_deal: {
    status: 409,
    en: 'You get a lease by signing a rent, or by buying premises with a tenant',
    ru: 'Аренда появляется, когда подписан договор аренды или куплено помещение с арендатором',
  },
  too_many_leases: {
    status: 409,
    en: `You can add ${MOST_ADDED_LEASES} leases. Delete those that have ended first`,
    ru: `Можно добавить не больше ${MOST_ADDED_LEASES} договоров. Удалите завершённые`,
  },
} as const satisfies RefusalTable;
