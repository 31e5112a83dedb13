import type { RefusalTable } from '../http/refusal-table.ts';

export const feedRefusals = {
  too_many_feeds: {
    status: 409,
    en: 'An account or a company can have 20 feeds. Disconnect one first',
    ru: 'У аккаунта или компании может быть не больше 20 фидов. Сначала отключите ненужный',
  },
  feed_moved_on: {
    status: 409,
    en: 'The feed has been read again since. Look at how it stands now',
    ru: 'С тех пор фид прочитан заново. Посмотрите, что в нём сейчас',
  },
} as const satisfies RefusalTable;
