import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chatbubbleOutline, eyeOutline, heartOutline } from 'ionicons/icons';
import type { MyListing } from '#shared/cabinet/my-listing';
import { labelsOf } from '#shared/listings/fact-texts';
import { isConfirmationDue } from '#shared/trust/confirmation';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { NumberPipe } from '../../shared/language/pipes';
import { cabinetTexts } from './cabinet-texts';

/** What a listing waits for from its owner, and the interest that it has drawn in 30 days. */
@Component({
  selector: 'kv-listing-figures',
  imports: [IonIcon, NumberPipe],
  host: { class: 'small' },
  styles: ':host { display: grid; gap: 2px; } .figures { gap: 14px; } .figures > * { gap: 4px; }',
  template: `
    @if (todo(); as todo) {
      <span class="text-waiting">{{ todo }}</span>
    }
    @if (figures().length > 0) {
      <span class="cluster figures muted">
        @for (figure of figures(); track figure.icon) {
          <span class="cluster" [title]="figure.name">
            <ion-icon aria-hidden="true" [icon]="figure.icon" />
            <span class="visually-hidden">{{ figure.name }}</span>
            {{ figure.count | number }}
          </span>
        }
      </span>
    }
  `,
})
export class ListingFigures {
  private readonly t = injectTexts(cabinetTexts);
  private readonly language = injectLanguage();
  readonly listing = input.required<MyListing>();

  protected readonly todo = computed(() => {
    const { needs, status, confirmedAt } = this.listing();
    if (needs.length > 0) return `${this.t().needs} ${labelsOf(needs, this.language()).join(', ').toLowerCase()}`;
    return status === 'published' && isConfirmationDue(confirmedAt, new Date()) ? this.t().confirmationDue : undefined;
  });

  protected readonly figures = computed(() => {
    const { status, viewCount, favouriteCount, requestCount } = this.listing();
    const figures = [
      { icon: eyeOutline, name: this.t().views, count: viewCount },
      { icon: heartOutline, name: this.t().favourites, count: favouriteCount },
      { icon: chatbubbleOutline, name: this.t().requests, count: requestCount },
    ];
    return status === 'published' || figures.some(({ count }) => count > 0) ? figures : [];
  });
}
