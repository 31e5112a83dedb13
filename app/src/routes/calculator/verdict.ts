import { Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { dealsApi } from '#shared/deals/deals-api';
import type { Listing } from '#shared/listings/listing';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';
import { calculatorTexts } from './calculator-texts';

/** Whether the purchase beats a deposit, and the way from that to an offer. */
@Component({
  selector: 'kv-verdict',
  imports: [MoneyPipe],
  host: { class: 'card', '[class.done]': 'isWorthIt()', '[class.waiting]': '!isWorthIt()' },
  template: `
    @if (limit(); as limit) {
      <b>{{ isWorthIt() ? t().beatsDeposit(limit | money) : t().losesToDeposit(limit | money) }}</b>
    } @else {
      <b>{{ t().neverBeatsDeposit }}</b>
    }
    @if (offer(); as offer) {
      <button type="button" class="link" [disabled]="starting.disabled()" (click)="makeOffer(offer)">
        {{ t().offer(offer.price | money) }} ›
      </button>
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

  protected readonly limit = computed(() => Math.round(this.walkAwayPrice() ?? 0));
  protected readonly isWorthIt = computed(() => this.limit() >= this.price());
  protected readonly offer = computed(() => {
    const listing = this.listing();
    if (listing?.status !== 'published' || listing.dealKind !== 'sale' || listing.ownerId === this.session.userId())
      return undefined;
    const price = Math.min(this.limit(), listing.price ?? 0);
    return price > 0 ? { listingId: listing.id, price } : undefined;
  });

  protected async makeOffer({ listingId, price }: { listingId: string; price: number }): Promise<void> {
    const deal = await this.starting.run(() => this.api.call(dealsApi.start, { body: { listingId } }), {
      retry: () => this.makeOffer(this.offer() ?? { listingId, price }),
    });
    if (deal) await this.router.navigate([screens.deal(deal.id)], { queryParams: { offer: price } });
  }
}
