import { Component, computed, inject, input, output } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { dealsApi } from '#shared/deals/deals-api';
import type { Listing } from '#shared/listings/listing';
import { mayManage } from '#shared/listings/listing-workflow';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { injectPushOffer } from '../../services/push/push-offer';
import { Session } from '../../services/session/session';
import { injectTexts } from '../../shared/language/current-language';
import { listingTexts } from './listing-texts';

@Component({
  selector: 'kv-listing-actions',
  imports: [RouterLink],
  template: `
    @let isPublished = listing().status === 'published';
    @if (isPublished && listing().dealKind === 'sale') {
      <a class="btn soft" routerLink="/calculator" [queryParams]="{ listing: listing().id }">{{ t().calculator }}</a>
    }
    @if (isOwn()) {
      <a class="btn soft" [routerLink]="submission()">{{ t().status }}</a>
      @if (listing().actions.includes('edit')) {
        <a class="btn primary" [routerLink]="[submission(), 'edit']">{{ t().edit }}</a>
      }
    } @else if (session.worksAt(listing().companyId)) {
      <p class="muted small">{{ t().colleagues }}</p>
    } @else if (isPublished) {
      <a class="btn soft" [routerLink]="asking()">{{ t().ask }}</a>
      <button type="button" class="btn primary" [disabled]="starting.disabled()" (click)="startDeal()">
        {{ t().startDeal }}
      </button>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex: 1;
      flex-wrap: wrap;
      gap: 6px;
    }

    .btn {
      flex: 1 1 auto;
      padding-inline: 8px;
    }
  `,
})
export class ListingActions {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly offerPush = injectPushOffer('reply');

  readonly listing = input.required<Listing>();
  /** The server knows the listing otherwise than the screen shows it. */
  readonly outdated = output();

  protected readonly t = injectTexts(listingTexts);
  protected readonly session = inject(Session);
  protected readonly starting = injectWrite();
  protected readonly isOwn = computed(() => mayManage(this.listing()));
  protected readonly asking = computed(() => screens.ask(this.listing().id));
  protected readonly submission = computed(() => screens.submission(this.listing().id));

  /** The server answers with the open deal when there is one. */
  protected async startDeal(): Promise<void> {
    const body = { listingId: this.listing().id, price: this.listing().price ?? undefined };
    const deal = await this.starting.run(() => this.api.call(dealsApi.start, { body }), {
      retry: () => this.startDeal(),
      onRefusal: () => {
        this.outdated.emit();
        return false;
      },
    });
    if (!deal) return;
    await this.router.navigateByUrl(screens.deal(deal.id));
    this.offerPush();
  }
}
