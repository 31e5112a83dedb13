import { Component, computed, input, linkedSignal } from '@angular/core';
import type { Field } from '../../../shared/forms/form';
import { injectTexts } from '../../../shared/language/current-language';
import type { FilterDraft } from './filter-draft';
import { filterTexts } from './filter-texts';
import { RangeFilter } from './range-filter';

type Rate = 'pricePerM2' | 'yearlyRate';
type RateFields = { readonly [Name in 'dealKind' | `${Rate}${'From' | 'To'}`]: Field<FilterDraft[Name]> };

/** The price per m². A rent's may be typed by the month or by the year. */
@Component({
  selector: 'kv-rate-filter',
  imports: [RangeFilter],
  template: `
    <kv-range-filter unit="₽" [label]="t()[rate()]" [from]="bound(rate(), 'From')" [to]="bound(rate(), 'To')">
      @if (fields().dealKind.value() === 'rent' || rate() === 'yearlyRate') {
        <div class="cluster" role="group" [attr.aria-label]="t().ratePeriod">
          <button
            type="button"
            class="pill"
            [attr.aria-pressed]="rate() === 'pricePerM2'"
            (click)="choose('pricePerM2')"
          >
            {{ t().perMonth }}
          </button>
          <button
            type="button"
            class="pill"
            [attr.aria-pressed]="rate() === 'yearlyRate'"
            (click)="choose('yearlyRate')"
          >
            {{ t().perYear }}
          </button>
        </div>
      }
    </kv-range-filter>
  `,
  styles: '.cluster { margin: 0.25rem 0 0.5rem; }',
})
export class RateFilter {
  readonly fields = input.required<RateFields>();

  protected readonly t = injectTexts(filterTexts);

  private readonly required = computed((): Rate | undefined => {
    const isSet = (rate: Rate): boolean =>
      (this.bound(rate, 'From').value() ?? this.bound(rate, 'To').value()) !== null;
    return this.fields().dealKind.value() === 'sale'
      ? 'pricePerM2'
      : (['yearlyRate', 'pricePerM2'] as const).find(isSet);
  });

  /** Emptying the fields leaves the period as it was. */
  protected readonly rate = linkedSignal<Rate | undefined, Rate>({
    source: this.required,
    computation: (required, previous) => required ?? previous?.value ?? 'pricePerM2',
  });

  protected bound(rate: Rate, end: 'From' | 'To'): Field<number | null> {
    return this.fields()[`${rate}${end}`];
  }

  /** The numbers stay as typed, since people type the rate first and then say what it is for. */
  protected choose(rate: Rate): void {
    const before = this.rate();
    for (const end of ['From', 'To'] as const) {
      const typed = this.bound(before, end).value();
      this.bound(before, end).set(null);
      this.bound(rate, end).set(typed);
    }
    this.rate.set(rate);
  }
}
