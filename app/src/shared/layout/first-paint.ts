import { afterNextRender, DestroyRef, DOCUMENT, ElementRef, inject } from '@angular/core';
import { SECOND } from '#shared/time/durations';

const LONGEST_WAIT = 2 * SECOND;

/** A first visit opens under the server's copy of the top of the screen. It goes once the same photo is ready here. */
export function replaceFirstPaint(awaitsPhoto = (): boolean => true): void {
  const copy = inject(DOCUMENT).getElementById('kv-first-paint');
  if (!copy) return;
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const remove = (): void => copy.remove();
  inject(DestroyRef).onDestroy(remove);

  // Ionic keeps a new page invisible until its own parts are ready.
  const isOnScreen = (): boolean =>
    !host.closest('.ion-page-invisible') && (host.querySelector('img')?.complete ?? !awaitsPhoto());
  afterNextRender(() => {
    const deadline = performance.now() + LONGEST_WAIT;
    const check = (now: number): void => {
      if (isOnScreen() || now > deadline) remove();
      else requestAnimationFrame(check);
    };
    requestAnimationFrame(check);
  });
}
