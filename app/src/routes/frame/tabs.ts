import { Component } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { injectRenderSteps } from '../../utils/render-steps';
import { injectSections } from './sections';

@Component({
  selector: 'kv-tabs',
  imports: [IonTabs, IonTabBar, IonTabButton, IonIcon],
  styleUrl: './tabs.scss',
  template: `
    <ion-tabs #tabs>
      <ion-tab-bar slot="bottom" class="phone-only">
        @for (section of step() ? sections() : []; track section.name) {
          <ion-tab-button
            [tab]="section.name"
            [href]="section.url.toString()"
            [selected]="tabs.getSelected() === section.name"
          >
            <ion-icon aria-hidden="true" [icon]="section.icon" />
            <span class="label">{{ section.label }}</span>
            @if (section.badge; as badge) {
              <span class="count" aria-hidden="true">{{ badge.shown }}</span>
              <span class="visually-hidden">{{ badge.spoken }}</span>
            }
          </ion-tab-button>
        }
      </ion-tab-bar>
    </ion-tabs>
  `,
})
export class Tabs {
  protected readonly sections = injectSections();
  /** The buttons come a frame after the screen, and so miss Ionic's word of which one is selected. */
  protected readonly step = injectRenderSteps(1);
}
