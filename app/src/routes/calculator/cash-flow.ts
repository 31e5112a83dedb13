import { Component, computed, input, signal } from '@angular/core';
import { cumulative, project } from '#shared/investment/cash-flows';
import { yearColumnNames } from '#shared/investment/investment-texts';
import type { ScenarioInputs } from '#shared/investment/scenario-inputs';
import { BarChart } from '../../shared/charts/bar-chart';
import type { BarMark } from '../../shared/charts/draw-bars';
import { formatRoubles } from '../../shared/investment/format-figure';
import { injectTexts } from '../../shared/language/current-language';
import { shortMoney } from '../../shared/search/short-money';
import { calculatorTexts } from './calculator-texts';

const COLUMNS = ['cashFlow', 'income', 'costs', 'propertyTax', 'tax', 'loanPayments', 'interest', 'resale'] as const;

/** It stands above the fields, so it keeps its height while they are incomplete: nothing moves under a typing finger. */
@Component({
  selector: 'kv-cash-flow',
  imports: [BarChart],
  host: { class: 'card' },
  styleUrl: '../../shared/investment/figure-table.scss',
  styles: `
    .plot {
      height: clamp(8rem, 18vh, 12rem);
    }
    .blank {
      display: grid;
      place-items: center;
      padding: 12px;
      border-radius: var(--kv-radius-control);
      background: var(--kv-ground);
      text-align: center;
    }
  `,
  template: `
    <h2>{{ t().cumulative }}</h2>
    @if (inputs()) {
      <kv-bar-chart
        class="plot"
        [label]="t().cumulative"
        [labels]="labels()"
        [series]="series()"
        [mark]="leaseEnd()"
        [format]="format"
        [axisFormat]="shortMoney"
      />
    } @else {
      <p class="plot blank small muted">{{ t().noChart }}</p>
    }
    <div class="row">
      <p class="small muted">{{ t().withResale }}</p>
      <button
        type="button"
        class="link"
        [disabled]="!inputs()"
        [attr.aria-expanded]="isOpen()"
        (click)="isOpen.set(!isOpen())"
      >
        {{ t().byYear }}
      </button>
    </div>
    @if (isOpen()) {
      <div class="scroller" tabindex="0" role="region" [attr.aria-label]="t().byYear">
        <table>
          <thead>
            <tr>
              <th scope="col">{{ names().year }}</th>
              @for (column of columns(); track column) {
                <th scope="col">{{ names()[column] }}</th>
              }
            </tr>
          </thead>
          <tbody>
            @for (row of rows(); track $index) {
              <tr>
                <th scope="row">
                  {{ $index }}
                  @if ($index === leaseEnd()?.bar) {
                    <span class="small text-waiting">{{ t().leaseEnds }}</span>
                  }
                </th>
                @for (column of columns(); track column) {
                  <td>{{ row[column] ? format(row[column]) : '—' }}</td>
                }
              </tr>
            }
          </tbody>
        </table>
      </div>
    }
  `,
})
export class CashFlow {
  readonly inputs = input.required<ScenarioInputs | undefined>();

  protected readonly t = injectTexts(calculatorTexts);
  protected readonly names = injectTexts(yearColumnNames);
  protected readonly format = formatRoubles;
  protected readonly shortMoney = shortMoney;
  protected readonly isOpen = signal(false);
  private readonly projection = computed(() => {
    const inputs = this.inputs();
    return inputs && project(inputs);
  });
  private readonly flows = computed(() => this.projection()?.flows ?? []);

  protected readonly leaseEnd = computed((): BarMark | undefined => {
    const { leaseMonthsLeft = 0, years = 0 } = this.inputs() ?? {};
    if (leaseMonthsLeft === 0 || leaseMonthsLeft > 12 * years) return undefined;
    return { bar: Math.ceil(leaseMonthsLeft / 12), label: this.t().leaseEnds };
  });
  protected readonly labels = computed(() => this.flows().map((_, year) => (year ? String(year) : this.t().now)));
  protected readonly series = computed(() => [
    { name: this.t().cumulative, values: cumulative(this.flows()), tone: 'signed' as const },
  ]);
  protected readonly rows = computed((): Partial<Record<(typeof COLUMNS)[number], number>>[] => {
    const { years = [], resale } = this.projection() ?? {};
    return this.flows().map((cashFlow, year) => ({
      ...years[year - 1],
      cashFlow,
      resale: year === years.length ? resale?.proceeds : 0,
    }));
  });
  protected readonly columns = computed(() => COLUMNS.filter((column) => this.rows().some((row) => row[column])));
}
