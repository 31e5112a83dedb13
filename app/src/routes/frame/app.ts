import { Component } from '@angular/core';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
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
}
