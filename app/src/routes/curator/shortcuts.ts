import { DOCUMENT, inject, Injectable } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { filter, fromEvent, map, share } from 'rxjs';
import { SECOND } from '#shared/time/durations';
import { injectScreenPresence } from '../../services/api/screen-presence';
import { shortcutKey } from '../../utils/shortcut-key';

const LETTERS = ['a', 'r', 's', 'e', 'j', 'k', 'n'] as const;
type Shortcut = (typeof LETTERS)[number] | `${number}`;
const TYPING_PAUSE = SECOND;

/** The desk's key presses, without those that go on a run of typing: its field may have gone, or never had the focus. */
@Injectable({ providedIn: 'root' })
class DeskKeys {
  private typedAt = -Infinity;

  readonly presses = fromEvent<KeyboardEvent>(inject(DOCUMENT), 'keydown').pipe(
    filter((event) => !this.isTyping(event)),
    map((event) => ({ event, key: shortcutKey(event) as Shortcut })),
    share(),
  );

  private isTyping(event: KeyboardEvent): boolean {
    if (event.key === 'Escape' || event.key === 'Enter') this.typedAt = -Infinity;
    if (event.repeat || event.ctrlKey || event.metaKey) return false;
    const isShortcut = LETTERS.some((letter) => letter === shortcutKey(event));
    const startsRun = /^\p{L}$/u.test(event.key) && !isShortcut;
    if (!startsRun && event.timeStamp - this.typedAt > TYPING_PAUSE) return false;
    this.typedAt = event.timeStamp;
    return true;
  }
}

/** Keys that work while the calling component is on screen. */
export function useShortcuts(deeds: Partial<Record<Shortcut, () => unknown>>): void {
  const screen = injectScreenPresence();
  inject(DeskKeys)
    .presses.pipe(takeUntilDestroyed())
    .subscribe(({ event, key }) => {
      const deed = deeds[key];
      if (!deed || !screen.isShown()) return;
      event.preventDefault();
      deed();
    });
}
