import { ElementRef, inject } from '@angular/core';
import { filter, fromEvent, merge, type Observable } from 'rxjs';
import { Connectivity } from '../device/connectivity';
import { AppLifecycle } from '../device/app-lifecycle';

interface ScreenPresence {
  /** False for a service, and for a screen that Ionic keeps alive behind another. */
  isShown(): boolean;
  /** The user came back to the screen or to the app, or the network came back. */
  revisited: Observable<unknown>;
}

export function injectScreenPresence(): ScreenPresence {
  const host = inject<ElementRef<HTMLElement>>(ElementRef, { optional: true })?.nativeElement;
  const isShown = (): boolean => !!host?.isConnected && !host.closest('.ion-page-hidden');

  // Ionic's page events do not bubble, but they can be caught on their way down.
  const pageEvents = (name: string): Observable<Event> =>
    fromEvent(document, name, { capture: true }).pipe(
      filter(({ target }) => !!host && (target as Node).contains(host)),
    );
  const left = new WeakSet<EventTarget>();
  const returned = merge(pageEvents('ionViewWillLeave'), pageEvents('ionViewWillEnter')).pipe(
    filter(({ type, target }) => {
      if (!target) return false;
      if (type === 'ionViewWillEnter') return left.delete(target);
      left.add(target);
      return false;
    }),
  );

  const awoke = merge(inject(AppLifecycle).resumed, inject(Connectivity).restored).pipe(
    filter(() => !host || isShown()),
  );
  return { isShown, revisited: merge(returned, awoke) };
}
