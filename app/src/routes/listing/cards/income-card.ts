import { Component, computed, input } from '@angular/core';
import type { Listing } from '#shared/listings/listing';
import { moscowDay } from '#shared/time/moscow';
import { injectTexts } from '../../../shared/language/current-language';
import { PercentPipe } from '../../../shared/language/pipes';
import { cardTexts } from './card-texts';
import { FactRows } from './fact-rows';
import { UnstatedFacts } from './unstated-facts';

const TERMS = ['tenantRent', 'tenantLeaseEnd', 'tenantIndexationPct'] as const;

@Component({
  selector: 'kv-income-card',
  imports: [FactRows, PercentPipe, UnstatedFacts],
  host: { class: 'card' },
  template: `
    <h2>{{ t().income }}</h2>
    <kv-fact-rows [names]="['tenantName', 'tenantBusiness', 'tenantInn', 'tenantRent']" [facts]="listing()" />
    @let yieldPct = listing().yieldPct;
    @if (yieldPct !== null) {
      <div class="row">
        <span>{{ t().leaseYield }}</span>
        <b [class.text-done]="listing().checks.lease">{{ yieldPct | percent }}</b>
      </div>
    }
    <kv-fact-rows
      [names]="['tenantLeaseEnd', 'tenantIndexationPct', 'tenantMayLeave', 'tenantNoticeMonths']"
      [facts]="listing()"
    />
    <kv-unstated-facts [names]="terms()" [facts]="listing()" />
    @if (hasLeaseEnded()) {
      <p class="text-waiting small">{{ t().leaseEnded }}</p>
    }
    <p class="muted small">
      {{ yieldPct === null ? t().noYield : t().yieldMethod }} {{ listing().checks.lease ? '' : t().ownersWord }}
    </p>
  `,
})
export class IncomeCard {
  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(cardTexts);
  /** A notice period already says that the tenant may leave. */
  protected readonly terms = computed(() =>
    this.listing().tenantNoticeMonths === null ? ([...TERMS, 'tenantMayLeave'] as const) : TERMS,
  );
  protected readonly hasLeaseEnded = computed(() => {
    const end = this.listing().tenantLeaseEnd;
    return end !== null && end < moscowDay(new Date());
  });
}
