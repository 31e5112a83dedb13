import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { computed, effect, signal, type Signal } from '@angular/core';
import { debounceTime } from 'rxjs';
import { afterPaint } from './after-paint';

/** Longer than the gap between keys. */
const DEBOUNCE_MS = 250;

/** All parts of a screen share it, so that no two of them take a step in the same frame. */
let lastTurn = Promise.resolve();

/**
 * Counts from 0 to `last` once `isReady`, a frame for each step, so that a long screen is drawn in short tasks.
 * Unlike `@defer`, it needs no network.
 */
export function injectRenderSteps(last: number, isReady: () => unknown = () => true): Signal<number> {
  const step = signal(0);
  const isDue = computed(() => step() < last && !!isReady());
  effect(() => {
    const next = step() + 1;
    if (isDue()) lastTurn = lastTurn.then(afterPaint).then(() => step.set(next));
  });
  return step;
}

/** Follows `source` once it has stopped changing, so that a key is answered before what is costly to draw. */
export function injectDebounced<T>(source: Signal<T>): Signal<T | undefined> {
  return toSignal(toObservable(source).pipe(debounceTime(DEBOUNCE_MS)));
}
