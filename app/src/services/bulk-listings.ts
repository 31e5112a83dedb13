import { inject, Injectable } from '@angular/core';
import type { Observable } from 'rxjs';
import { cabinetApi, type BulkAction } from '#shared/cabinet/cabinet-api';
import type { BulkResult } from '#shared/http/bulk-result';
import { countEn, countRu } from '#shared/language/plural';
import { commonTexts } from '../shared/language/common-texts';
import { injectTexts } from '../shared/language/current-language';
import { Api } from './api/api';
import { inParts } from './api/in-parts';
import { Dialogs } from './overlays/dialogs';

const MOST_NAMED = 3;

const listingsRu = (count: number): string => countRu(count, 'объявление', 'объявления', 'объявлений');

const texts = {
  archiveTitle: {
    en: (count: number) => `Archive ${countEn(count, 'listing')}?`,
    ru: (count: number) => `Убрать в архив ${listingsRu(count)}?`,
  },
  archiveWarning: {
    en: 'What is archived leaves Search, and its unsigned deals are cancelled.',
    ru: 'Архивные объявления не видны в поиске, а неподписанные сделки по ним отменяются.',
  },
  archive: { en: 'Archive', ru: 'В архив' },
  deleteTitle: {
    en: (count: number) => `Delete ${countEn(count, 'draft')}?`,
    ru: (count: number) => `Удалить ${countRu(count, 'черновик', 'черновика', 'черновиков')}?`,
  },
  andMore: { en: (count: number) => `and ${count} more`, ru: (count: number) => `и ещё ${count}` },
  deleteWarning: { en: 'This cannot be undone.', ru: 'Восстановить удалённое не получится.' },
};

/** Acts on any number of the user's listings. */
@Injectable({ providedIn: 'root' })
export class BulkListings {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly t = injectTexts({ ...commonTexts, ...texts });

  /** Asks first when the action loses something, and names the first few listings. */
  async isWanted(action: BulkAction, count: number, titles: readonly string[] = []): Promise<boolean> {
    if (action !== 'archive' && action !== 'delete') return true;
    const t = this.t();
    const named = titles.slice(0, MOST_NAMED);
    if (titles.length > MOST_NAMED) named.push(t.andMore(titles.length - MOST_NAMED));
    const message = [named.join('\n'), t[`${action}Warning`]].filter(Boolean).join('\n\n');
    return this.dialogs.confirm({ title: t[`${action}Title`](count), message, confirm: t[action], danger: true });
  }

  /** Emits the result so far after each call. */
  act(action: BulkAction, ids: readonly string[]): Observable<BulkResult> {
    return inParts(ids, (part) => this.api.call(cabinetApi.bulk, { body: { action, ids: part } }));
  }
}
