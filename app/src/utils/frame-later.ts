import { effect, signal, type Signal } from '@angular/core';
import { afterPaint } from './after-paint';

/** Follows `source` a frame behind, so that a tap is answered before what it asks for is drawn. */
export function injectFrameLater<T>(source: Signal<T>): Signal<T> {
  const later = signal(source());
  effect(() => {
    const value = source();
    void afterPaint().then(() => later.set(value));
  });
  return later;
}
