import { inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { auditTime, filter, interval, merge } from 'rxjs';
import { SECOND } from '#shared/time/durations';
import { injectScreenPresence } from './api/screen-presence';
import { Connectivity } from './device/connectivity';
import { LiveUpdates } from './live-updates';

const POLL = 30 * SECOND;

/** Has a screen reread when its deal changes, or any deal if it names none, and every 30 s in case the stream is down. */
export function rereadOnDealChange(reread: () => unknown, dealId?: () => string | undefined): void {
  const live = inject(LiveUpdates);
  const { online } = inject(Connectivity);
  const screen = injectScreenPresence();
  merge(live.on('deal', dealId), interval(POLL))
    .pipe(
      // A curator's list hears of every deal there is.
      auditTime(dealId ? 50 : SECOND),
      filter(() => screen.isShown() && online()),
      takeUntilDestroyed(),
    )
    .subscribe(reread);
}
