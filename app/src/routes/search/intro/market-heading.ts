import { Component, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close } from 'ionicons/icons';
import type { MarketIntro } from '#shared/site/first-screen';
import { screens } from '#shared/site/screens';
import { injectTexts } from '../../../shared/language/current-language';
import { paramsOf } from '../../../shared/search/filter-url';
import { searchTexts } from '../search-texts';

/** Keeps what the server's page said, for the visitor and for a crawler that runs the app. */
@Component({
  selector: 'kv-market-heading',
  imports: [IonIcon, RouterLink],
  host: { class: 'search-intro' },
  template: `
    <div class="words">
      <p class="name user-text" aria-hidden="true">{{ market().name }}</p>
      <p class="muted">{{ market().medians }}</p>
    </div>
    <button type="button" class="icon-btn" [attr.aria-label]="t().hideIntro" (click)="dismissed.emit()">
      <ion-icon aria-hidden="true" [icon]="closeIcon" />
    </button>
    <div class="pills">
      @for (link of market().related; track $index) {
        <a class="pill" [routerLink]="path" [queryParams]="paramsOf(link.filter)">{{ link.name }}</a>
      }
    </div>
  `,
})
export class MarketHeading {
  readonly market = input.required<MarketIntro>();
  readonly dismissed = output();

  protected readonly t = injectTexts(searchTexts);
  protected readonly closeIcon = close;
  protected readonly path = screens.search;
  protected readonly paramsOf = paramsOf;
}
