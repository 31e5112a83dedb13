import { Component, computed, input } from '@angular/core';
import type { Listing } from '#shared/listings/listing';
import { isConfirmationDue } from '#shared/trust/confirmation';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { remarkLines } from './remark-lines';
import { statusTexts } from './status-texts';

export function situationOf({ status, confirmedAt, isSample }: Listing): Listing['status'] | 'due' {
  return status === 'published' && !isSample && isConfirmationDue(confirmedAt, new Date()) ? 'due' : status;
}

/** Where the listing stands, what the curator said, and whose move it is. */
@Component({
  selector: 'kv-next-step',
  host: { class: 'card', role: 'status', '[class.accent]': 'isOwnersMove()' },
  template: `
    @if (isOwnersMove()) {
      <span class="move small">{{ t().yourMove }}</span>
    }
    <h2>{{ t()[situation()] }}</h2>
    <p class="muted">{{ explanation() }}</p>
    @if (listing().curatorRemark) {
      <b class="small">{{ t().remark }}</b>
    }
    @for (line of remarks(); track $index) {
      <p class="remark user-text"><b [textContent]="line.label ? line.label + ': ' : ''"></b>{{ line.text }}</p>
    }
  `,
  styles: `
    .move {
      color: var(--kv-action);
      font-weight: 700;
    }

    .remark {
      padding: 10px 12px;
      border-radius: var(--kv-radius-control);
      background: var(--kv-waiting-soft);
    }
  `,
})
export class NextStep {
  private readonly language = injectLanguage();

  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(statusTexts);
  protected readonly situation = computed(() => situationOf(this.listing()));
  protected readonly explanation = computed(() => this.t()[`${this.situation()}Text`]);
  protected readonly isOwnersMove = computed(() => ['draft', 'returned', 'due'].includes(this.situation()));
  protected readonly remarks = computed(() =>
    remarkLines(this.listing().curatorRemark, this.listing().fieldRemarks, this.language()),
  );
}
