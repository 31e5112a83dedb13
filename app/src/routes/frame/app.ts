import { Component, EnvironmentInjector, inject, runInInjectionContext, type Injector } from '@angular/core';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { BackNavigation } from '../../shared/layout/back-navigation';
import { closeSheetsOnLeaving } from '../../shared/layout/close-sheets';
import { StrayTaps } from '../../shared/layout/stray-taps';
import { injectIsWide } from '../../shared/layout/viewport';
import { TopBar } from './top-bar';

@Component({
  selector: 'kv-app',
  imports: [IonApp, IonRouterOutlet, TopBar],
  template: `
    <ion-app>
      @if (isWide()) {
        <kv-top-bar />
      }
      <ion-router-outlet [animated]="!isWide()" />
    </ion-app>
  `,
  styles: `
    ion-router-outlet {
      position: relative;
      flex: 1;
    }
  `,
})
export class App {
  protected readonly isWide = injectIsWide();

  constructor() {
    // It has to see the first navigation.
    inject(BackNavigation);
    inject(StrayTaps);
    closeSheetsOnLeaving();
    // Not this component's own injector, which would pass the background's reads off as a screen's.
    const injector = inject<Injector>(EnvironmentInjector);
    void import('../../services/background').then(({ startBackground }) =>
      runInInjectionContext(injector, startBackground),
    );
  }
}
