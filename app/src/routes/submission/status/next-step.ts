import { Component, computed, input } from '@angular/core';
import { factLabels } from '#shared/listings/fact-texts';
import type { Listing } from '#shared/listings/listing';
import { FACT_NAMES } from '#shared/listings/listing-facts';
import { withoutFieldRemarks } from '#shared/listings/remarks';
import { isConfirmationDue } from '#shared/trust/confirmation';
import { injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { statusTexts } from './status-texts';

export function situationOf({ status, confirmedAt, isSample }: Listing): Listing['status'] | 'due' {
  return status === 'published' && !isSample && isConfirmationDue(confirmedAt, new Date()) ? 'due' : status;
}

/** Where the listing stands, what the curator said, and whose move it is. */
@Component({
  selector: 'kv-next-step',
  imports: [TextPipe],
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
    @if (generalRemark(); as remark) {
      <p class="remark user-text">{{ remark }}</p>
    }
    @for (each of fieldRemarks(); track each.label) {
      <p class="remark user-text">
        <b>{{ each.label | text }}:</b> {{ each.remark }}
      </p>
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
  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(statusTexts);
  protected readonly situation = computed(() => situationOf(this.listing()));
  protected readonly explanation = computed(() => this.t()[`${this.situation()}Text`]);
  protected readonly isOwnersMove = computed(() => ['draft', 'returned', 'due'].includes(this.situation()));
  protected readonly generalRemark = computed(() =>
    withoutFieldRemarks(this.listing().curatorRemark, this.listing().fieldRemarks),
  );
  protected readonly fieldRemarks = computed(() =>
    FACT_NAMES.flatMap((name) => {
      const remark = this.listing().fieldRemarks[name];
      return remark ? [{ label: factLabels[name], remark }] : [];
    }),
  );
}
