import { ElementRef, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { auditTime, filter, merge } from 'rxjs';
import type { LiveEvent } from '#shared/live/live-api';
import { SECOND } from '#shared/time/durations';
import { injectScreenPresence } from './api/screen-presence';
import { LiveUpdates } from './live-updates';

/**
 * Rereads after changes on these topics. An import sends thousands of events, so it does so at most once a second.
 * A screen that is behind another waits, since it rereads when the user comes back.
 */
export function rereadOnChange(topics: LiveEvent['topic'][], reread: () => unknown): void {
  const live = inject(LiveUpdates);
  const screen = injectScreenPresence();
  const isService = !inject(ElementRef, { optional: true });
  merge(...topics.map((topic) => live.on(topic)))
    .pipe(
      auditTime(SECOND),
      filter(() => isService || screen.isShown()),
      takeUntilDestroyed(),
    )
    .subscribe(reread);
}
