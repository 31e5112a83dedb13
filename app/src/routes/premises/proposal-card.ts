import { Component, computed, inject, input, output } from '@angular/core';
import type { Lease } from '#shared/leases/lease';
import { renewalOf } from '#shared/leases/lease-course';
import { TermRows } from '../../shared/deals/term-rows';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { injectSettled } from '../../shared/layout/stray-taps';
import { CurrentLease } from './current-lease';
import { leaseTexts } from './lease-texts';
import { rowsOfTerms } from './rows-of-terms';

const texts = {
  yourMove: leaseTexts.yourMove,
  waits: { en: 'Waiting for an answer', ru: 'Ждём ответа' },
  renewal: { en: 'A proposal to renew', ru: 'Предложение о продлении' },
  correction: { en: 'A proposal to change the terms', ru: 'Предложение изменить условия' },
  accept: { en: 'Accept', ru: 'Принять' },
  counter: { en: 'Propose other terms', ru: 'Свои условия' },
  decline: { en: 'Decline', ru: 'Отклонить' },
  withdraw: { en: 'Withdraw', ru: 'Отозвать' },
};

@Component({
  selector: 'kv-proposal-card',
  imports: [TermRows],
  host: { class: 'card', '[class.accent]': 'isMine()' },
  template: `
    @let disabled = current.writing.disabled() || !isSettled();
    <span class="chip" [class]="isMine() ? 'action' : 'waiting'">{{ isMine() ? t().yourMove : t().waits }}</span>
    <h2>{{ t()[proposal().kind] }}</h2>
    <kv-term-rows [rows]="rows()" />
    @if (isMine()) {
      <button
        type="button"
        class="btn primary"
        [disabled]="disabled"
        (click)="current.decide('acceptProposal', lease())"
      >
        {{ t().accept }}
      </button>
    }
    <div class="columns">
      @if (isMine()) {
        <button type="button" class="btn soft" (click)="countered.emit()">{{ t().counter }}</button>
      }
      <button type="button" class="btn" [disabled]="disabled" (click)="current.decide('dropProposal', lease())">
        {{ proposal().proposedAs === lease().side ? t().withdraw : t().decline }}
      </button>
    </div>
  `,
})
export class ProposalCard {
  readonly lease = input.required<Lease>();
  readonly proposal = input.required<NonNullable<Lease['proposal']>>();
  readonly countered = output();

  private readonly language = injectLanguage();

  protected readonly current = inject(CurrentLease);
  protected readonly t = injectTexts(texts);
  protected readonly isMine = computed(() => this.lease().actions.includes('acceptProposal'));
  protected readonly isSettled = injectSettled(() => this.lease().revision);
  protected readonly rows = computed(() => {
    const [{ kind, terms }, lease] = [this.proposal(), this.lease()];
    const present = kind === 'renewal' ? { ...renewalOf(lease), endDate: terms.endDate } : lease.terms;
    return rowsOfTerms(terms, this.language(), present);
  });
}
