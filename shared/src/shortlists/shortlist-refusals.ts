import type { RefusalTable } from '../http/refusal-table.ts';
import { SHORTLIST_LIMITS as MOST } from './shortlist-limits.ts';

export const shortlistRefusals = {
  too_many_shortlists: {
    status: 409,
    en: `You can be in ${MOST.lists} shortlists. Delete or leave one first`,
    ru: `Подборок может быть не больше ${MOST.lists}. Удалите ненужную или выйдите из неё`,
  },
  shortlist_full: {
    status: 409,
    en: `A shortlist holds ${MOST.items} listings. Remove one, or start another list`,
    ru: `В подборке может быть не больше ${MOST.items} объявлений. Уберите лишнее или начните новую`,
  },
  too_many_members: {
    status: 409,
    en: `A shortlist has room for ${MOST.members} people, counting those invited`,
    ru: `В подборке может быть не больше ${MOST.members} человек вместе с приглашёнными`,
  },
  too_many_notes: {
    status: 409,
    en: `A listing in a shortlist takes ${MOST.notesOfItem} notes. Delete some first`,
    ru: `К объявлению в подборке можно оставить не больше ${MOST.notesOfItem} заметок. Удалите ненужные`,
  },
  already_in_shortlist: {
    status: 409,
    en: 'This person is already in the shortlist',
    ru: 'Этот человек уже участвует в подборке',
  },
  author_only: {
    status: 403,
    en: 'Only the author of the shortlist can do this',
    ru: 'Это может сделать только автор подборки',
  },
} as const satisfies RefusalTable;
