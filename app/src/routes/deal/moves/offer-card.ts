import { Component, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import type { Offer } from '#shared/deals/offer';
import { injectTexts } from '../../../shared/language/current-language';
import { PricePipe } from '../../../shared/language/pipes';
import { DealRoom } from '../deal-room';
import { LeaseTerms } from '../overview/lease-terms';
import { VatOnTop } from '../overview/vat-on-top';

const texts = {
  offer: { en: 'Offer:', ru: 'Предложение:' },
  instead: { en: 'Instead of', ru: 'Вместо' },
  accept: { en: 'Accept', ru: 'Принять' },
  counter: { en: 'Counter-offer', ru: 'Свои условия' },
  decline: { en: 'Decline', ru: 'Отклонить' },
  change: { en: 'Change the offer', ru: 'Изменить предложение' },
};

@Component({
  selector: 'kv-offer-card',
  imports: [LeaseTerms, PricePipe, VatOnTop],
  styleUrl: './move-card.scss',
  styles: '.amount { display: inline-block; }',
  template: `
    @let dealKind = deal().listing.dealKind;
    <h2>
      {{ t().offer }} <span class="amount">{{ offer().price | price: dealKind }}</span>
    </h2>
    <kv-vat-on-top [listing]="deal().listing" [price]="offer().price" />
    @if (offer().price !== deal().terms.price) {
      <p class="small muted">{{ t().instead }} {{ deal().terms.price | price: dealKind }}</p>
    }
    <kv-lease-terms [terms]="offer()" [earlier]="deal().terms" />
    @if (offer().comment; as comment) {
      <p class="user-text">{{ comment }}</p>
    }
    @if (deal().actions.includes('offer')) {
      @let isOwn = offer().proposedAs === deal().party;
      <div class="buttons">
        <button
          type="button"
          class="btn soft"
          [disabled]="room.disabled()"
          (click)="room.sheets.next({ sheet: 'offer' })"
        >
          {{ isOwn ? t().change : t().counter }}
        </button>
        @if (!isOwn) {
          <button type="button" class="btn primary" [disabled]="room.disabled()" (click)="answer('acceptOffer')">
            {{ t().accept }}
          </button>
          <button type="button" class="btn plain" [disabled]="room.disabled()" (click)="answer('declineOffer')">
            {{ t().decline }}
          </button>
        }
      </div>
    }
  `,
})
export class OfferCard {
  readonly deal = input.required<Deal>();
  readonly offer = input.required<Offer>();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);

  protected answer(answer: 'acceptOffer' | 'declineOffer'): void {
    const params = { id: this.deal().id, offerId: this.offer().id };
    void this.room.change((api) => api.call(dealsApi[answer], { params }));
  }
}
