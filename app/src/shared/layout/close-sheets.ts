import { inject } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';

/** Ionic draws a sheet's content a moment before it marks the sheet as shown. */
const OPEN_OR_OPENING = 'ion-modal:is(.show-modal, :has(kv-sheet-frame))';

const screenOf = (url: string): string => url.replace(/[?#].*/, '');

/** Ionic leaves a sheet open over the next screen, where its buttons would decide something that is out of sight. */
export function closeSheetsOnLeaving(): void {
  const router = inject(Router);
  router.events.subscribe((event) => {
    if (!(event instanceof NavigationStart) || screenOf(event.url) === screenOf(router.url)) return;
    document.querySelectorAll<HTMLIonModalElement>(OPEN_OR_OPENING).forEach((sheet) => void sheet.dismiss());
  });
}
