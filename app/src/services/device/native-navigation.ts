import { Location } from '@angular/common';
import { inject } from '@angular/core';
import { Router } from '@angular/router';
import { App } from '@capacitor/app';
import { Platform } from '@ionic/angular/platform';
import { BackNavigation } from '../../shared/layout/back-navigation';
import { apiUrl } from './api-url';

const HOME = '/search';
/** Above Ionic's router, at 0, and below its sheets, at 100. */
const BACK_PRIORITY = 1;
const APP_SCHEME = 'kvadrat://';

/** Android's back button closes a sheet, then walks back to Search, then leaves the app. */
export function handleBackButton(): void {
  const location = inject(Location);
  const back = inject(BackNavigation);
  inject(Platform).backButton.subscribeWithPriority(BACK_PRIORITY, () => {
    // The router's own URL lags behind the history, so a quick second press would step back too far.
    if (location.path().startsWith(HOME)) void App.minimizeApp();
    else back.goBack(HOME);
  });
}

/** Opens `kvadrat://listings/ID`, and links to our own site. The plugin holds the link that started the app until now. */
export function openLinks(): void {
  const router = inject(Router);
  void App.addListener('appUrlOpen', ({ url }) => {
    const start = [APP_SCHEME, apiUrl('/')].find((prefix) => url.startsWith(prefix));
    if (start) void router.navigateByUrl(`/${url.slice(start.length)}`);
  });
}
