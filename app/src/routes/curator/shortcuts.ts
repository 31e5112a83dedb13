import { DOCUMENT, ElementRef, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { fromEvent } from 'rxjs';
import { shortcutKey } from '../../utils/shortcut-key';

/** Keys that work while the calling component is on screen. Ionic keeps earlier screens alive, hidden. */
export function useShortcuts(deeds: Partial<Record<string, () => unknown>>): void {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  fromEvent<KeyboardEvent>(inject(DOCUMENT), 'keydown')
    .pipe(takeUntilDestroyed())
    .subscribe((event) => {
      const deed = deeds[shortcutKey(event) ?? ''];
      if (!deed || host.closest('.ion-page-hidden')) return;
      event.preventDefault();
      deed();
    });
}
