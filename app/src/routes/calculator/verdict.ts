import { Component, computed, inject, input, signal } from '@angular/core';
import { Router } from '@angular/router';
import { dealsApi } from '#shared/deals/deals-api';
import type { Listing } from '#shared/listings/listing';
import { mayManage } from '#shared/listings/listing-workflow';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { OfferFields, offerTexts } from '../../shared/deals/offer-fields';
import { createOfferForm } from '../../shared/deals/offer-form';
import { Session } from '../../services/session/session';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';
import { Sheet } from '../../shared/layout/sheet';
import { calculatorTexts } from './calculator-texts';

const sheetTexts = {
  ...offerTexts,
  startsDeal: {
    en: 'Your request goes together with this offer.',
    ru: 'Ваша заявка уйдёт вместе с этим предложением.',
  },
};

/** Whether the purchase beats a deposit, and the way from that to an offer. */
@Component({
  selector: 'kv-verdict',
  imports: [MoneyPipe, OfferFields, Sheet],
  host: { class: 'card', '[class.done]': 'isWorthIt()', '[class.waiting]': '!isWorthIt()' },
  template: `
    @if (limit(); as limit) {
      <b>{{ isWorthIt() ? t().beatsDeposit(limit | money) : t().losesToDeposit(limit | money) }}</b>
    } @else {
      <b>{{ t().neverBeatsDeposit }}</b>
    }
    @if (offer(); as offer) {
      <button type="button" class="link" [disabled]="starting.disabled()" (click)="prepareOffer()">
        {{ t().offer(offer.price | money) }} ›
      </button>
      <kv-sheet [(open)]="isOffering" [heading]="words().title">
        <p class="small muted">{{ words().startsDeal }}</p>
        <kv-offer-fields [form]="form" [listing]="offer.listing" [currentPrice]="offer.asking" />
        <button
          slot="bar"
          type="button"
          class="btn primary"
          [disabled]="starting.disabled()"
          (click)="send(offer.listing.id)"
        >
          {{ words().send }}
        </button>
      </kv-sheet>
    }
  `,
})
export class Verdict {
  readonly walkAwayPrice = input.required<number | null>();
  readonly price = input.required<number>();
  readonly listing = input.required<Listing | undefined>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly session = inject(Session);
  protected readonly t = injectTexts(calculatorTexts);
  protected readonly starting = injectWrite();
  protected readonly words = injectTexts(sheetTexts);
  protected readonly form = createOfferForm(() => this.listing()?.areaM2 ?? 1);
  protected readonly isOffering = signal(false);

  protected readonly limit = computed(() => Math.round(this.walkAwayPrice() ?? 0));
  protected readonly isWorthIt = computed(() => this.limit() >= this.price());
  protected readonly offer = computed(() => {
    const listing = this.listing();
    if (listing?.status !== 'published' || listing.dealKind !== 'sale' || mayManage(listing)) return undefined;
    if (this.session.worksAt(listing.companyId)) return undefined;
    const asking = listing.price ?? 0;
    const price = Math.min(this.limit(), asking);
    return price > 0 ? { listing, asking, price } : undefined;
  });

  /** An offer in a deal that is already open is made in its room, which shows what it would replace. */
  protected async prepareOffer(): Promise<void> {
    const offer = this.offer();
    if (!offer) return;
    const query = { listingId: offer.listing.id, side: 'seeker', open: true } as const;
    const deals = await this.starting.run(() => this.api.call(dealsApi.mine, { query }), {
      retry: () => this.prepareOffer(),
    });
    const [deal] = deals?.items ?? [];
    if (deal) await this.router.navigate([screens.deal(deal.id)], { queryParams: { offer: offer.price } });
    else if (deals) {
      this.form.patch({ price: offer.price });
      this.isOffering.set(true);
    }
  }

  protected async send(listingId: string): Promise<void> {
    const offer = this.form.validate();
    if (!offer) return;
    const deal = await this.starting.run(() => this.api.call(dealsApi.start, { body: { listingId, offer } }), {
      retry: () => this.send(listingId),
    });
    if (!deal) return;
    this.isOffering.set(false);
    await this.router.navigateByUrl(screens.deal(deal.id));
  }
}
