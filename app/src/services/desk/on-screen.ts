import { ElementRef, inject } from '@angular/core';
import { filter, fromEvent, map, merge, startWith, type Observable } from 'rxjs';

/** Whether the calling component's screen is in front. It is no signal, since a left screen's effects do not run. */
export function injectIsOnScreen(): Observable<boolean> {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const moves = ['ionViewWillLeave', 'ionViewWillEnter'].map((name) => fromEvent(document, name, { capture: true }));
  return merge(...moves).pipe(
    filter(({ target }) => (target as Node).contains(host)),
    map(({ type }) => type === 'ionViewWillEnter'),
    startWith(true),
  );
}
