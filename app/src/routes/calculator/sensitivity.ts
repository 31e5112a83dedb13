import { Component, computed, input } from '@angular/core';
import { project } from '#shared/investment/cash-flows';
import { irr, npv } from '#shared/investment/returns';
import type { ScenarioInputs } from '#shared/investment/scenario-inputs';
import { formatRoubles } from '../../shared/investment/format-figure';
import { injectTexts } from '../../shared/language/current-language';
import { PercentPipe } from '../../shared/language/pipes';
import { calculatorTexts } from './calculator-texts';

const RENT_FACTORS = [0.8, 0.9, 1, 1.1, 1.2];
const VACANCIES = [0, 10, 20, 30];

@Component({
  selector: 'kv-sensitivity',
  imports: [PercentPipe],
  host: { class: 'card' },
  styleUrl: '../../shared/investment/figure-table.scss',
  styles: `
    td,
    thead th {
      padding-inline: 0.25rem;
    }
    .own {
      border-radius: 0.5rem;
      box-shadow: inset 0 0 0 2px var(--kv-action);
    }
  `,
  template: `
    <h2>{{ t().sensitivity }}</h2>
    <div class="scroller" tabindex="0" role="region" [attr.aria-label]="t().sensitivity">
      <table>
        <thead>
          <tr>
            <th scope="col">{{ t().rentByVacancy }}</th>
            @for (vacancy of vacancies(); track vacancy) {
              <th scope="col">{{ vacancy | percent: (vacancy % 1 ? 1 : 0) }}</th>
            }
          </tr>
        </thead>
        <tbody>
          @for (row of rows(); track $index) {
            <tr>
              <th scope="row">{{ row.rent }}</th>
              @for (cell of row.cells; track $index) {
                <td
                  [class.best]="cell.beatsDeposit"
                  [class.own]="row.isOwn && vacancies()[$index] === inputs().vacancyPct"
                >
                  {{ cell.irrPct | percent }}
                </td>
              }
            </tr>
          }
        </tbody>
      </table>
    </div>
    <p class="small muted">{{ t().ownCase }} {{ inputs().depositRatePct > 0 ? t().aboveDeposit : '' }}</p>
  `,
})
export class Sensitivity {
  readonly inputs = input.required<ScenarioInputs>();

  protected readonly t = injectTexts(calculatorTexts);
  /** The investor's own vacancy takes the place of the nearest, so that their case is in the grid. */
  protected readonly vacancies = computed(() => {
    const own = this.inputs().vacancyPct;
    return VACANCIES.with(Math.min(Math.round(own / 10), VACANCIES.length - 1), own);
  });
  protected readonly rows = computed(() => {
    const inputs = this.inputs();
    const cellOf = (factor: number, vacancyPct: number): { irrPct: number | null; beatsDeposit: boolean } => {
      const rents = { monthlyRent: inputs.monthlyRent * factor, nextRent: (inputs.nextRent ?? 0) * factor };
      const { flows } = project({ ...inputs, ...rents, vacancyPct });
      return { ...irr(flows), beatsDeposit: inputs.depositRatePct > 0 && npv(inputs.depositRatePct, flows) >= 1 };
    };
    return RENT_FACTORS.map((factor) => ({
      isOwn: factor === 1,
      rent: formatRoubles(inputs.monthlyRent * factor),
      cells: this.vacancies().map((vacancy) => cellOf(factor, vacancy)),
    }));
  });
}
