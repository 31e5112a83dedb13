import { Component, computed, inject, input, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { Listing } from '#shared/listings/listing';
import type { PriceRequest } from '#shared/price-requests/price-request';
import { priceRequestsApi } from '#shared/price-requests/price-requests-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { LiveUpdates } from '../../../services/live-updates';
import { injectTexts } from '../../../shared/language/current-language';
import { TermChanges } from '../../../shared/listings/term-changes';
import { PriceSheet } from './price-sheet';
import { priceTexts } from './price-texts';

/** A published listing's way to new money terms, and what became of the last request. */
@Component({
  selector: 'kv-price-card',
  imports: [PriceSheet, TermChanges],
  host: { class: 'card', '[class.waiting]': 'request()' },
  template: `
    @let shown = request();
    @if (shown) {
      <h2>{{ shown.status === 'waiting' ? t().waiting : t().refused }}</h2>
      <kv-term-changes [request]="shown" [dealKind]="listing().dealKind" />
    }
    @if (shown?.reason; as reason) {
      <p class="user-text">{{ reason }}</p>
    } @else {
      <p class="muted small">{{ t().staysInSearch }}</p>
    }
    <div class="cluster">
      <button class="btn" (click)="isOpen.set(true)">{{ t().change }}</button>
      @if (shown && shown.status === 'waiting') {
        <button class="btn plain" [disabled]="writing.disabled()" (click)="takeBack(shown)">{{ t().takeBack }}</button>
      }
      <kv-price-sheet
        [(open)]="isOpen"
        [listing]="listing()"
        [asked]="shown?.terms"
        (sent)="read.set({ latest: $event })"
      />
    </div>
  `,
})
export class PriceCard {
  private readonly api = inject(Api);
  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(priceTexts);
  protected readonly isOpen = signal(false);
  protected readonly writing = injectWrite();
  private readonly id = computed(() => this.listing().id);
  protected readonly read = injectRead(() => this.api.call(priceRequestsApi.latest, { params: { id: this.id() } }), {
    cache: () => ({ key: `price request ${this.id()}`, scope: 'private' }),
  });
  protected readonly request = computed(() => {
    const latest = this.read.value()?.latest;
    const isRefused = latest?.status === 'refused' && latest.revision === this.listing().revision;
    return isRefused || latest?.status === 'waiting' ? latest : undefined;
  });

  constructor() {
    inject(LiveUpdates)
      .on('listing', this.id)
      .pipe(takeUntilDestroyed())
      .subscribe(() => void this.read.reload());
  }

  protected async takeBack(request: PriceRequest): Promise<void> {
    const params = { id: request.listingId, requestId: request.id };
    await this.writing.run(() => this.api.call(priceRequestsApi.withdraw, { params }), {
      retry: () => this.takeBack(request),
      done: this.t().takenBack,
      undo: () => this.askAgain(request),
    });
    await this.read.reload();
  }

  private async askAgain(request: PriceRequest): Promise<void> {
    const { listingId: id, terms, revision } = request;
    await this.writing.run(
      () => this.api.call(priceRequestsApi.create, { params: { id }, body: { ...terms, revision } }),
      {
        retry: () => this.askAgain(request),
      },
    );
    await this.read.reload();
  }
}
