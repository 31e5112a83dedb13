import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { computed, type Signal } from '@angular/core';
import { delay, interval, map, take } from 'rxjs';

const PAUSE_MS = 30;

/** Counts from 0 to `last`, so that a long screen is drawn in short tasks. Unlike `@defer`, it needs no network. */
export function injectRenderSteps(last: number): Signal<number> {
  return toSignal(
    interval(PAUSE_MS).pipe(
      map((index) => index + 1),
      take(last),
    ),
    { initialValue: 0 },
  );
}

/** Turns true a moment after `wanted`, so that a tap is answered before the rest of its result is drawn. */
export function injectAfterPause(wanted: Signal<boolean>): Signal<boolean> {
  const late = toSignal(toObservable(wanted).pipe(delay(PAUSE_MS)), { initialValue: false });
  return computed(() => wanted() && late());
}
