import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chatbubbleOutline, eyeOutline, heartOutline } from 'ionicons/icons';
import type { MyListing } from '#shared/cabinet/my-listing';
import type { Language } from '#shared/language/language';
import { labelsOf } from '#shared/listings/fact-texts';
import { isConfirmationDue } from '#shared/trust/confirmation';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { NumberPipe } from '../../shared/language/pipes';
import { TermChanges } from '../../shared/listings/term-changes';
import { cabinetTexts } from './cabinet-texts';

export function todoOf(
  { needs, status, confirmedAt, priceRequest }: MyListing,
  language: Language,
): string | undefined {
  if (needs.length > 0) return `${cabinetTexts.needs[language]} ${labelsOf(needs, language).join(', ').toLowerCase()}`;
  if (priceRequest?.reason) return cabinetTexts.priceRefused[language](priceRequest.reason);
  const isDue = status === 'published' && isConfirmationDue(confirmedAt, new Date());
  return isDue ? cabinetTexts.confirmationDue[language] : undefined;
}

/** What a listing waits for from its owner, and the interest that it has drawn in 30 days. */
@Component({
  selector: 'kv-listing-figures',
  imports: [IonIcon, NumberPipe, TermChanges],
  host: { class: 'small' },
  styles: ':host { display: grid; gap: 2px; } .figures { gap: 14px; } .figures > * { gap: 4px; }',
  template: `
    @if (todo(); as todo) {
      <span class="text-waiting user-text">{{ todo }}</span>
    }
    @let request = listing().priceRequest;
    @if (request && request.status === 'waiting') {
      <span class="text-waiting">{{ t().priceWaits }}</span>
      <kv-term-changes [request]="request" [dealKind]="listing().dealKind" />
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

  protected readonly todo = computed(() => todoOf(this.listing(), this.language()));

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
