import { Component, computed, input } from '@angular/core';
import { inputNames } from '#shared/investment/investment-texts';
import { regimeNames } from '#shared/investment/tax-regimes';
import { needsWholeRow, NumberField } from '../../shared/forms/number-field';
import { optionsOf } from '../../shared/forms/options';
import { SelectField } from '../../shared/forms/select-field';
import { injectTexts } from '../../shared/language/current-language';
import { calculatorTexts } from './calculator-texts';
import type { InputName, ScenarioForm } from './scenario-form';

interface Group {
  title: 'purchase' | 'reletting' | 'deposit' | 'taxes' | 'loan' | 'growth' | 'resale';
  names: Exclude<InputName, 'taxRegime'>[];
}

const GROUPS: Group[] = [
  { title: 'purchase', names: ['price', 'monthlyRent', 'monthlyCosts', 'oneTimeCosts', 'vacancyPct', 'years'] },
  { title: 'deposit', names: ['depositRatePct'] },
  { title: 'reletting', names: ['leaseMonthsLeft', 'emptyMonths', 'nextRent'] },
  { title: 'taxes', names: ['cadastralValue', 'propertyTaxPct'] },
  { title: 'loan', names: ['loanAmount', 'loanRatePct', 'loanYears'] },
  { title: 'growth', names: ['rentGrowthPct', 'costGrowthPct', 'valueGrowthPct'] },
  { title: 'resale', names: ['marketValue'] },
];

const OFTEN_BILLIONS: InputName[] = ['price', 'marketValue', 'cadastralValue', 'loanAmount'];

/** The content goes under the basic inputs, and `slot="result"` above the full mode's. */
@Component({
  selector: 'kv-scenario-fields',
  imports: [NumberField, SelectField],
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 0.75rem;
    }
    .long {
      grid-column: 1 / -1;
    }
  `,
  template: `
    @for (group of groups(); track group.title) {
      @if ($index === 1) {
        <ng-content select="[slot=result]" />
      }
      <section class="card">
        <h2>{{ t()[group.title] }}</h2>
        @if (group.title === 'taxes') {
          <kv-select-field
            [field]="form().fields.taxRegime"
            [label]="labels().taxRegime"
            [options]="regimes"
            [hint]="form().fields.taxRegime.value() === 'personal' ? t().personalTax : undefined"
          />
        }
        <div class="columns">
          @for (name of group.names; track name) {
            <kv-number-field
              [class.long]="isLong(name)"
              [field]="form().fields[name]"
              [label]="labels()[name]"
              [unit]="unitOf(name)"
              [hint]="hints()[name]"
              [signed]="group.title === 'growth'"
              [placeholder]="neverZero.includes(name) ? '' : '0'"
            />
          }
        </div>
        @if ($first) {
          <ng-content />
        }
      </section>
    }
  `,
})
export class ScenarioFields {
  readonly form = input.required<ScenarioForm>();

  protected readonly t = injectTexts(calculatorTexts);
  protected readonly labels = injectTexts(inputNames);
  protected readonly regimes = optionsOf(regimeNames);
  protected readonly neverZero: InputName[] = ['price', 'monthlyRent', 'years', 'marketValue', 'nextRent'];
  protected readonly hints = computed((): Partial<Record<InputName, string>> => ({
    marketValue: this.t().resaleBase,
    nextRent: this.t().nextRentBase,
  }));
  protected readonly groups = computed(() => (this.form().isFull() ? GROUPS : GROUPS.slice(0, 1)));

  protected isLong(name: Group['names'][number]): boolean {
    return OFTEN_BILLIONS.includes(name) || name in this.hints() || needsWholeRow(this.form().fields[name].value());
  }

  protected unitOf(name: InputName): string {
    if (name.endsWith('Pct')) return '%';
    return /years$|Months/i.test(name) ? '' : '₽';
  }
}
