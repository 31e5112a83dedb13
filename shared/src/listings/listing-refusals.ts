import type { RefusalTable } from '../http/refusal-table.ts';

export const listingRefusals = {
  stale_revision: {
    status: 409,
    en: 'The listing has changed since you opened it. Look at it again',
    ru: 'Объявление изменилось, пока оно было открыто. Посмотрите его ещё раз',
  },
  listing_locked: {
    status: 409,
    en: 'A listing in review or in the archive cannot be changed. Make it a draft first',
    ru: 'Объявление на проверке или в архиве изменить нельзя. Сначала верните его в черновики',
  },
  listing_was_submitted: {
    status: 409,
    en: 'Only a draft that was never submitted can be deleted',
    ru: 'Удалить можно только черновик, который ещё не отправляли на проверку',
  },
} as const satisfies RefusalTable;
