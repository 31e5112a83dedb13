import { inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { auditTime, filter, interval, merge, type Observable } from 'rxjs';
import { SECOND } from '#shared/time/durations';
import { injectScreenPresence } from './api/screen-presence';
import { Connectivity } from './device/connectivity';
import { LiveUpdates } from './live-updates';

const POLL = 30 * SECOND;
const AT_ONCE = 50;

/** Has a screen reread on these changes, and every 30 s in case the stream is down. */
function rereadOn(changes: Observable<unknown>, pause: number, reread: () => unknown): void {
  const { online } = inject(Connectivity);
  const screen = injectScreenPresence();
  merge(changes, interval(POLL))
    .pipe(
      auditTime(pause),
      filter(() => screen.isShown() && online()),
      takeUntilDestroyed(),
    )
    .subscribe(reread);
}

/** For one deal, or for any if it names none. A curator's list hears of every deal there is, and so waits longer. */
export function rereadOnDealChange(reread: () => unknown, dealId?: () => string | undefined): void {
  rereadOn(inject(LiveUpdates).on('deal', dealId), dealId ? AT_ONCE : SECOND, reread);
}

export function rereadOnConversationChange(reread: () => unknown, id: () => string): void {
  rereadOn(inject(LiveUpdates).on('conversation', id), AT_ONCE, reread);
}

/** For a list of both deals and conversations. */
export function rereadOnThreadChange(reread: () => unknown): void {
  const live = inject(LiveUpdates);
  rereadOn(merge(live.on('deal'), live.on('conversation')), SECOND, reread);
}
