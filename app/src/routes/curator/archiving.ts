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
    en: (title: string) =>
      `“${title}”\nIts unsigned deals are cancelled, its reports are closed, and the owner is told why.`,
    ru: (title: string) =>
      `«${title}»\nНеподписанные сделки по нему отменятся, жалобы закроются, а автор увидит причину.`,
  },
  label: { en: 'Reason, for the owner', ru: 'Причина для автора объявления' },
  confirm: { en: 'Archive', ru: 'В архив' },
  done: { en: (title: string) => `Archived: ${title}`, ru: (title: string) => `Перенесено в архив: ${title}` },
} as const satisfies Texts;

export type ShownListing = Pick<Listing, 'id' | 'title' | 'status' | 'revision'>;

/** Asks for a reason and archives the listing as it was shown. Gives nothing when the curator backs out or it fails. */
export function injectArchiving(): (listing: ShownListing) => Promise<Listing | undefined> {
  const api = inject(Api);
  const dialogs = inject(Dialogs);
  const t = injectTexts(texts);
  const writing = injectWrite();
  return ({ id, title, status, revision }) => {
    const { done, message, ...question } = t();
    return dialogs.withReason(
      { ...question, subject: `archive ${id}`, message: message(title), danger: true },
      (reason, options) =>
        writing.run(() => api.call(listingsApi.archive, { params: { id }, body: { reason, status, revision } }), {
          ...options,
          done: done(title),
        }),
    );
  };
}
