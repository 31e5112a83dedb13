import { inject, Injectable } from '@angular/core';
import { NavigationEnd, NavigationStart, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';

/** Goes back without ever leaving the app, also on a screen that was opened by a link. */
@Injectable({ providedIn: 'root' })
export class BackNavigation {
  private readonly nav = inject(NavController);
  /** The navigation that last showed the history entry at which the app was opened. */
  private firstEntryId?: number;
  private isAtFirstEntry = true;

  constructor() {
    const router = inject(Router);
    let restoredId: number | undefined;
    router.events.subscribe((event) => {
      if (event instanceof NavigationStart) restoredId = event.restoredState?.navigationId;
      if (!(event instanceof NavigationEnd)) return;
      const { trigger, extras } = router.currentNavigation() ?? {};
      if (this.firstEntryId !== undefined) {
        if (trigger === 'popstate') this.isAtFirstEntry = restoredId === this.firstEntryId;
        else if (!extras?.replaceUrl) this.isAtFirstEntry = false;
      }
      if (this.isAtFirstEntry) this.firstEntryId = event.id;
    });
  }

  goBack(fallback: string): void {
    if (this.isAtFirstEntry) void this.nav.navigateBack(fallback, { replaceUrl: true });
    else this.nav.back();
  }
}
