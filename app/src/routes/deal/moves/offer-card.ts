import { Component, computed, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { termsForArea } from '#shared/deals/deal-part';
import { dealsApi } from '#shared/deals/deals-api';
import type { Offer } from '#shared/deals/offer';
import { Dialogs } from '../../../services/overlays/dialogs';
import { VatOnTop } from '../../../shared/deals/vat-on-top';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { PricePipe } from '../../../shared/language/pipes';
import { DealRoom, seenOf } from '../deal-room';
import { LeaseTerms } from '../overview/lease-terms';
import { dealInWords } from './deal-in-words';
import { ACCEPTS_REQUEST } from './step-card-texts';

const texts = {
  offer: { en: 'Offer:', ru: 'Предложение:' },
  instead: { en: 'Instead of', ru: 'Вместо' },
  accept: { en: 'Accept', ru: 'Принять' },
  counter: { en: 'Counter-offer', ru: 'Свои условия' },
  decline: { en: 'Decline', ru: 'Отклонить' },
  acceptTitle: { en: 'Accept these terms?', ru: 'Принять эти условия?' },
  acceptWarning: {
    en: 'They become the terms of the deal, and can be changed only if both sides agree.',
    ru: 'Они станут условиями сделки. Изменить их можно будет только по согласию обеих сторон.',
  },
  declineTitle: { en: 'Decline the offer?', ru: 'Отклонить предложение?' },
  withdraw: { en: 'Withdraw', ru: 'Отозвать' },
  withdrawTitle: { en: 'Withdraw your offer?', ru: 'Отозвать предложение?' },
  change: { en: 'Change the offer', ru: 'Изменить предложение' },
};

@Component({
  selector: 'kv-offer-card',
  imports: [LeaseTerms, PricePipe, VatOnTop],
  styleUrl: './offer-card.scss',
  template: `
    @let dealKind = deal().listing.dealKind;
    <h2>
      {{ t().offer }} <span class="amount">{{ offer().price | price: dealKind }}</span>
    </h2>
    <kv-vat-on-top [listing]="deal().listing" [price]="offer().price" />
    @if (offer().price !== replaced().price) {
      <p class="small muted">{{ t().instead }} {{ replaced().price | price: dealKind }}</p>
    }
    <kv-lease-terms [listing]="deal().listing" [terms]="offer()" [earlier]="replaced()" />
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
        @if (isOwn) {
          <button type="button" class="btn plain" [disabled]="room.disabled()" (click)="answer('withdraw')">
            {{ t().withdraw }}
          </button>
        } @else {
          <button type="button" class="btn primary" [disabled]="room.disabled()" (click)="answer('accept')">
            {{ t().accept }}
          </button>
          <button type="button" class="btn plain" [disabled]="room.disabled()" (click)="answer('decline')">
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

  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);

  protected readonly replaced = computed(() => termsForArea(this.deal(), this.offer().areaM2));

  protected async answer(answer: 'accept' | 'decline' | 'withdraw'): Promise<void> {
    const [deal, offer, t, language] = [this.deal(), this.offer(), this.t(), this.language()];
    const outcome =
      answer === 'accept' ? [t.acceptWarning, deal.actions.includes('accept') && ACCEPTS_REQUEST[language]] : [];
    const message = [dealInWords(deal, offer, language), ...outcome].filter(Boolean).join('\n\n');
    if (!(await this.dialogs.confirm({ title: t[`${answer}Title`], message, confirm: t[answer] }))) return;
    const request = { params: { id: deal.id, offerId: offer.id }, body: seenOf(deal) };
    await this.room.change((api) => api.call(dealsApi[`${answer}Offer`], request));
  }
}
