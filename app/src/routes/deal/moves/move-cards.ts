import { Component, computed, ElementRef, inject, input } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { delay, fromEvent, switchMap, take } from 'rxjs';
import type { Deal } from '#shared/deals/deal';
import { isOpen } from '#shared/deals/deal-workflow';
import { MoveLabel } from '../../../shared/deals/move-label';
import { isMine } from '../../../shared/deals/move-texts';
import { DealRoom } from '../deal-room';
import { AppointmentCard } from './appointment-card';
import { cardsOf } from './cards-of';
import { OfferCard } from './offer-card';
import { OutcomeCard } from './outcome-card';
import { StepCard } from './step-card';

@Component({
  selector: 'kv-move-cards',
  imports: [MoveLabel, AppointmentCard, OfferCard, OutcomeCard, StepCard],
  host: { class: 'stack', tabindex: '-1' },
  styles: ':host { scroll-margin-top: 1rem; outline: none; } .card { gap: 4px; }',
  template: `
    @if (!isOpen(deal().stage)) {
      <kv-outcome-card [deal]="deal()" />
    }
    @for (card of cards(); track card.name) {
      <section class="card" [class.accent]="card.move && isMine(card.move, deal())">
        @if (card.move; as move) {
          <kv-move-label [deal]="deal()" [move]="move" />
        }
        @if (card.name === 'offer' && deal().offer; as offer) {
          <kv-offer-card [deal]="deal()" [offer]="offer" />
        } @else if (card.name === 'signing' || card.name === 'viewing') {
          <kv-appointment-card [deal]="deal()" [purpose]="card.name" />
        } @else if (card.move; as move) {
          <kv-step-card [deal]="deal()" [move]="move" [otherMoves]="card.otherMoves" />
        }
      </section>
    }
  `,
})
export class MoveCards {
  readonly deal = input.required<Deal>();

  protected readonly isOpen = isOpen;
  protected readonly isMine = isMine;
  protected readonly cards = computed(() => cardsOf(this.deal(), new Date()));

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // A closing sheet hands the focus back to its button, which would scroll away from the cards again.
    const sheetClosed = fromEvent(document, 'ionModalDidDismiss').pipe(take(1), delay(0));
    inject(DealRoom)
      .proposed.pipe(
        switchMap(() => sheetClosed),
        takeUntilDestroyed(),
      )
      .subscribe(() => {
        host.focus({ preventScroll: true });
        host.scrollIntoView({ block: 'start' });
      });
  }
}
