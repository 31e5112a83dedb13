import type { Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { debounceTime } from 'rxjs';

const TYPING_PAUSE = 250;

/** The words as they stood at the last pause. Call it in an injection context. */
export function afterTyping(words: Signal<string>): Signal<string> {
  return toSignal(toObservable(words).pipe(debounceTime(TYPING_PAUSE)), { initialValue: '' });
}
