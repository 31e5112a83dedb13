import { toSignal } from '@angular/core/rxjs-interop';
import type { Signal } from '@angular/core';
import { interval, map, take } from 'rxjs';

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
