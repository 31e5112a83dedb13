import { inject, Injectable } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { filter, firstValueFrom } from 'rxjs';
import { nextTask } from '../../utils/next-task';

const isOnTheWay = (url: string): boolean => /^\/(sign-in|profile-setup)\b/.test(url);

/** The way to Sign-in and back. The screen that asked stays alive beneath it, with whatever was typed. */
@Injectable({ providedIn: 'root' })
export class SignInTrip {
  private readonly router = inject(Router);
  private readonly nav = inject(NavController);
  private underWay?: Promise<void>;

  /** Resolves when the user is back, signed in or not. */
  make(screen: string): Promise<void> {
    this.underWay ??= this.travel(screen).finally(() => (this.underWay = undefined));
    return this.underWay;
  }

  /** Returns to the screen that asked, or goes on to the one that a guard had stopped. */
  async finish(next: string | undefined): Promise<void> {
    if (this.underWay && !next) this.nav.back();
    else await this.nav.navigateForward(next?.startsWith('/') ? next : '/account', { replaceUrl: true });
  }

  private async travel(screen: string): Promise<void> {
    // A covered screen is no longer drawn, so it must first drop what it showed to a sign-in that has just ended.
    await nextTask();
    if (!isOnTheWay(this.router.url) && !(await this.nav.navigateForward(screen))) return;
    await firstValueFrom(
      this.router.events.pipe(
        filter((event) => event instanceof NavigationEnd && !isOnTheWay(event.urlAfterRedirects)),
      ),
    );
  }
}
