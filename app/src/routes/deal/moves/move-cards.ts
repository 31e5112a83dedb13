import { Component, computed, ElementRef, inject, input, linkedSignal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { delay, fromEvent, switchMap, take, tap, withLatestFrom } from 'rxjs';
import type { Deal } from '#shared/deals/deal';
import { taskNames } from '#shared/deals/deal-texts';
import { isOpen } from '#shared/deals/deal-workflow';
import { appointmentCardTexts } from '../../../shared/deals/appointment-card-texts';
import { MoveLabel } from '../../../shared/deals/move-label';
import { isMine } from '../../../shared/deals/move-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom } from '../deal-room';
import { AppointmentCard } from './appointment-card';
import { cardsOf, type MoveCard } from './cards-of';
import { OfferCard } from './offer-card';
import { OutcomeCard } from './outcome-card';
import { StepCard } from './step-card';

const texts = {
  ...appointmentCardTexts,
  offer: { en: 'Offer', ru: 'Предложение' },
  also: { en: 'Also open', ru: 'Ещё в работе' },
};

@Component({
  selector: 'kv-move-cards',
  imports: [MoveLabel, AppointmentCard, OfferCard, OutcomeCard, StepCard],
  host: { class: 'stack', tabindex: '-1' },
  styleUrl: './move-cards.scss',
  template: `
    @if (!isOpen(deal().stage)) {
      <kv-outcome-card [deal]="deal()" />
    }
    @for (card of shown(); track card.name) {
      <section class="card" [class.accent]="isMine(card)">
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
        @if (others().length) {
          <div class="cluster others" role="group" [attr.aria-label]="t().also">
            @for (other of others(); track other.name) {
              <button type="button" class="pill" [class.mine]="isMine(other)" (click)="turnTo(other)">
                {{ nameOf(other) }}
              </button>
            }
          </div>
        }
      </section>
    }
  `,
})
export class MoveCards {
  readonly deal = input.required<Deal>();
  /** Shows the most pressing card, with the others a tap away. */
  readonly oneAtATime = input(false);

  private readonly room = inject(DealRoom);
  private readonly language = injectLanguage();
  private readonly cards = computed(() => cardsOf(this.deal(), new Date()));
  private readonly pressing = computed(() => this.cards().map((card) => this.isMine(card) && card.move?.task)[0]);
  /** A new move of the viewer's own comes to the front. */
  private readonly chosen = linkedSignal<unknown, MoveCard['name'] | undefined>({
    source: this.pressing,
    computation: (task, previous) => (task ? undefined : previous?.value),
  });

  protected readonly t = injectTexts(texts);
  protected readonly isOpen = isOpen;
  protected readonly shown = computed(() => {
    const [cards, chosen] = [this.cards(), this.chosen()];
    if (!this.oneAtATime()) return cards;
    return [...cards.filter(({ name }) => name === chosen), ...cards].slice(0, 1);
  });
  protected readonly others = computed(() => this.cards().filter((card) => !this.shown().includes(card)));

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // A closing sheet hands the focus back to its button, which would scroll away from the cards again.
    const sheetClosed = fromEvent(document, 'ionModalDidDismiss').pipe(take(1), delay(0));
    this.room.proposed
      .pipe(
        withLatestFrom(this.room.sheets),
        tap(([, request]) => this.chosen.set(request.sheet === 'appointment' ? request.purpose : 'offer')),
        switchMap(() => sheetClosed),
        takeUntilDestroyed(),
      )
      .subscribe(() => {
        host.focus({ preventScroll: true });
        host.scrollIntoView({ block: 'nearest' });
      });
  }

  protected isMine({ move }: MoveCard): boolean {
    return !!move && isMine(move, this.deal());
  }

  protected nameOf(card: MoveCard): string {
    if (this.isUnproposed(card)) return this.t().propose;
    if (card.name !== 'step') return this.t()[card.name];
    return card.move ? taskNames[card.move.task][this.language()] : '';
  }

  protected turnTo(card: MoveCard): void {
    if (this.isUnproposed(card)) this.room.sheets.next({ sheet: 'appointment', purpose: 'signing' });
    else this.chosen.set(card.name);
  }

  private isUnproposed({ name }: MoveCard): boolean {
    return name === 'signing' && !this.deal().appointment;
  }
}
