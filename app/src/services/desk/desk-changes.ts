import { inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { auditTime, merge } from 'rxjs';
import type { LiveEvent } from '#shared/live/live-api';
import { SECOND } from '#shared/time/durations';
import { LiveUpdates } from '../live-updates';

/** Rereads after changes on these topics. An import sends thousands of events, so it does so at most once a second. */
export function onDeskChange(topics: LiveEvent['topic'][], reread: () => Promise<unknown>): void {
  const live = inject(LiveUpdates);
  merge(...topics.map((topic) => live.on(topic)))
    .pipe(auditTime(SECOND), takeUntilDestroyed())
    .subscribe(() => void reread());
}
