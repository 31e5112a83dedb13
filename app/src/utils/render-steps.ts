import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import type { Signal } from '@angular/core';
import { debounceTime, interval, map, take } from 'rxjs';

const PAUSE_MS = 30;
/** Longer than the gap between keys. */
const DEBOUNCE_MS = 250;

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

/** Follows `source` once it has stopped changing, so that a key is answered before what is costly to draw. */
export function injectDebounced<T>(source: Signal<T>): Signal<T | undefined> {
  return toSignal(toObservable(source).pipe(debounceTime(DEBOUNCE_MS)));
}
