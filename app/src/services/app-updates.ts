import { inject } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { filter, interval, merge } from 'rxjs';
import { HOUR } from '#shared/time/durations';
import { injectTexts } from '../shared/language/current-language';
import { AppLifecycle } from './device/app-lifecycle';
import { Toasts } from '../shared/layout/toasts';

const texts = {
  ready: { en: 'A new version is ready', ru: 'Доступна новая версия' },
  update: { en: 'Update', ru: 'Обновить' },
};

/** Offers to restart the web app once the service worker has fetched a newly deployed version. */
export function offerUpdates(): void {
  const updates = inject(SwUpdate);
  const toasts = inject(Toasts);
  const t = injectTexts(texts);
  if (!updates.isEnabled) return;

  const offer = (): void => toasts.offer(t().ready, { label: t().update, run: () => location.reload() });
  const ready = updates.versionUpdates.pipe(filter(({ type }) => type === 'VERSION_READY'));
  merge(ready, updates.unrecoverable).subscribe(offer);
  merge(inject(AppLifecycle).resumed, interval(HOUR)).subscribe(() => void updates.checkForUpdate().catch(() => false));
}
