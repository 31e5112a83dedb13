import { inject } from '@angular/core';
import type { Texts } from '#shared/language/language';
import type { Listing } from '#shared/listings/listing';
import { listingsApi } from '#shared/listings/listings-api';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Dialogs } from '../../services/overlays/dialogs';
import { injectTexts } from '../../shared/language/current-language';

const texts = {
  title: { en: 'Archive the listing?', ru: 'Перенести объявление в архив?' },
  message: {
    en: 'Its unsigned deals are cancelled, and the owner is told why.',
    ru: 'Неподписанные сделки по нему отменятся, а собственник увидит причину.',
  },
  label: { en: 'Reason, for the owner', ru: 'Причина для собственника' },
  confirm: { en: 'Archive', ru: 'В архив' },
  done: { en: 'Archived', ru: 'Перенесено в архив' },
} as const satisfies Texts;

/** Asks for a reason and archives. Gives nothing when the curator backs out or the server refuses. */
export function injectArchiving(): (id: string, retry: () => unknown) => Promise<Listing | undefined> {
  const api = inject(Api);
  const dialogs = inject(Dialogs);
  const t = injectTexts(texts);
  const writing = injectWrite();
  return async (id, retry) => {
    const { done, ...question } = t();
    const reason = await dialogs.askReason({ ...question, maxLength: 2000, danger: true });
    if (!reason) return undefined;
    return writing.run(() => api.call(listingsApi.archive, { params: { id }, body: { reason } }), { retry, done });
  };
}
