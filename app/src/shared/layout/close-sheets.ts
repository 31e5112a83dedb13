import { inject } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';

const screenOf = (url: string): string => url.replace(/[?#].*/, '');

/** Ionic leaves a sheet open over the next screen, where its buttons would decide something that is out of sight. */
export function closeSheetsOnLeaving(): void {
  const router = inject(Router);
  router.events.subscribe((event) => {
    if (!(event instanceof NavigationStart) || screenOf(event.url) === screenOf(router.url)) return;
    document.querySelectorAll<HTMLIonModalElement>('ion-modal.show-modal').forEach((sheet) => void sheet.dismiss());
  });
}
