import { Component, computed, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { advertisedPart, spaceNow } from '#shared/deals/deal-part';
import { isDivisible } from '#shared/listings/parts';
import { VatOnTop } from '../../../shared/deals/vat-on-top';
import { injectTexts } from '../../../shared/language/current-language';
import { PricePipe } from '../../../shared/language/pipes';
import { DealRoom } from '../deal-room';
import { Checklist } from '../documents/checklist';
import { LeaseTerms } from './lease-terms';
import { OfferHistory } from './offer-history';

const texts = {
  advertised: { en: 'Advertised price', ru: 'Цена в объявлении' },
  agreed: { en: 'Agreed price', ru: 'Согласованная цена' },
  offer: { en: 'Make an offer', ru: 'Предложить цену' },
  offerForPart: { en: 'Offer for a part or the whole', ru: 'Предложить площадь и цену' },
  viewing: { en: 'Propose a viewing', ru: 'Назначить просмотр' },
};

@Component({
  selector: 'kv-terms-card',
  imports: [Checklist, LeaseTerms, OfferHistory, PricePipe, VatOnTop],
  host: { class: 'card' },
  styles:
    '.row { flex-wrap: wrap; } .cluster > * { flex: 1; min-width: fit-content; } .cluster:empty { display: none; }',
  template: `
    @let price = deal().terms.price;
    @let dealKind = deal().listing.dealKind;
    <div class="row">
      <h2>{{ price === advertised().price && !deal().terms.areaM2 ? t().advertised : t().agreed }}</h2>
      <b>{{ price | price: dealKind }}</b>
    </div>
    <kv-vat-on-top [listing]="deal().listing" [price]="price" />
    @if (price !== advertised().price) {
      <div class="row small muted">
        <span>{{ t().advertised }}</span>
        <span>{{ advertised().price | price: dealKind }}</span>
      </div>
    }
    <kv-lease-terms [listing]="deal().listing" [terms]="deal().terms" [earlier]="advertised()" />
    @if (hasOffers()) {
      <kv-offer-history [deal]="deal()" />
    }
    <kv-checklist [deal]="deal()" />
    <div class="cluster">
      @if (deal().actions.includes('offer') && !deal().offer) {
        <button
          type="button"
          class="btn small"
          [disabled]="room.disabled()"
          (click)="room.sheets.next({ sheet: 'offer' })"
        >
          {{ isDivided() ? t().offerForPart : t().offer }}
        </button>
      }
      @if (deal().actions.includes('proposeViewing')) {
        <button type="button" class="btn small" [disabled]="room.disabled()" (click)="proposeViewing()">
          {{ t().viewing }}
        </button>
      }
    </div>
  `,
})
export class TermsCard {
  readonly deal = input.required<Deal>();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly advertised = computed(() => advertisedPart(this.deal()));
  protected readonly isDivided = computed(() => isDivisible(spaceNow(this.deal())));
  protected readonly hasOffers = computed(() => this.deal().kind === 'rent' && this.deal().hasOffers);

  protected proposeViewing(): void {
    this.room.sheets.next({ sheet: 'appointment', purpose: 'viewing' });
  }
}
