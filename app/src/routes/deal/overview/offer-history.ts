import { Component, computed, inject, input, signal } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { advertisedPart } from '#shared/deals/deal-part';
import { partyName } from '#shared/deals/deal-texts';
import { dealsApi } from '#shared/deals/deals-api';
import type { Offer } from '#shared/deals/offer';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe, PricePipe, TextPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { ReadState } from '../../../shared/states/read-state';
import { LeaseTerms } from './lease-terms';

const SHOWN = 20;

const texts = {
  compare: { en: 'Compare offers', ru: 'Сравнить предложения' },
  advertised: { en: 'As advertised', ru: 'По объявлению' },
  older: { en: 'Earlier offers are in the conversation.', ru: 'Более ранние предложения — в переписке.' },
  proposed: { en: 'Waiting', ru: 'Ждёт ответа' },
  accepted: { en: 'Accepted', ru: 'Принято' },
  declined: { en: 'Declined', ru: 'Отклонено' },
  superseded: { en: 'Replaced', ru: 'Заменено' },
  withdrawn: { en: 'Withdrawn', ru: 'Отозвано' },
};

const TONES: Partial<Record<Offer['status'], string>> = { proposed: 'waiting', accepted: 'done' };

/** The offers of a lease, newest first, with what each comes to. Each takes focus, so that a keyboard can scroll them. */
@Component({
  selector: 'kv-offer-history',
  imports: [DatePipe, LeaseTerms, PricePipe, ReadState, Sheet, TextPipe],
  styles: `
    section {
      display: grid;
      gap: 6px;
      padding: 12px;
      border: 1px solid var(--kv-line);
      border-radius: var(--kv-radius-control);
    }
  `,
  template: `
    @let listing = deal().listing;
    <button type="button" class="link" (click)="isOpen.set(true)">{{ t().compare }} ›</button>
    <kv-sheet [(open)]="isOpen" [heading]="t().compare">
      @if (isOpen()) {
        <kv-read-state [read]="offers" shape="rows" />
      }
      @if (offers.value(); as page) {
        @for (offer of page.items; track offer.id) {
          <section tabindex="0">
            <div class="row">
              <h3>{{ offer.price | price: 'rent' }}</h3>
              <span class="chip" [class]="tones[offer.status]">{{ t()[offer.status] }}</span>
            </div>
            <p class="small muted">
              {{ partyName(offer.proposedAs, 'rent') | text }}, {{ offer.createdAt | date: 'day' }}
            </p>
            <kv-lease-terms [listing]="listing" [terms]="offer" />
          </section>
        }
        @if (page.nextCursor) {
          <p class="small muted">{{ t().older }}</p>
        }
        <section tabindex="0">
          <h3>{{ advertised().price | price: 'rent' }}</h3>
          <p class="small muted">{{ t().advertised }}</p>
          <kv-lease-terms [listing]="listing" [terms]="advertised()" />
        </section>
      }
    </kv-sheet>
  `,
})
export class OfferHistory {
  readonly deal = input.required<Deal>();

  private readonly api = inject(Api);

  protected readonly t = injectTexts(texts);
  protected readonly tones = TONES;
  protected readonly partyName = partyName;
  protected readonly isOpen = signal(false);
  protected readonly advertised = computed(() => advertisedPart(this.deal()));
  protected readonly offers = injectRead(
    () =>
      this.isOpen()
        ? this.api.call(dealsApi.offers, { params: { id: this.deal().id }, query: { limit: SHOWN } })
        : null,
    { keepPrevious: true },
  );
}
