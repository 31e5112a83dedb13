import { Component, computed, input } from '@angular/core';
import { project } from '#shared/investment/cash-flows';
import { irrProblems } from '#shared/investment/investment-texts';
import { irr, npv } from '#shared/investment/returns';
import { ScenarioFields, type ScenarioInputs } from '#shared/investment/scenario-inputs';
import { createForm } from '../../shared/forms/form';
import { SelectField } from '../../shared/forms/select-field';
import { formatRoubles } from '../../shared/investment/format-figure';
import { injectTexts } from '../../shared/language/current-language';
import { calculatorTexts } from './calculator-texts';
import { FigureList } from './figure-list';

/** What happens if the premises stand empty for one year. */
@Component({
  selector: 'kv-empty-year',
  imports: [FigureList, SelectField],
  host: { class: 'card' },
  template: `
    <h2>{{ t().tenantLeaves }}</h2>
    <kv-select-field [field]="field" [label]="t().emptyYear" [options]="years()" />
    <kv-figure-list [figures]="inputs().depositRatePct > 0 ? ['irrPct', 'npv'] : ['irrPct']" [result]="outcome()" />
    @if (outcome().irrProblem; as problem) {
      <p class="small muted">{{ irrProblems()[problem] }}</p>
    }
    <p class="row">
      <span>{{ t().topUp }}</span>
      <b>{{ outcome().topUp }}</b>
    </p>
  `,
})
export class EmptyYear {
  readonly inputs = input.required<ScenarioInputs>();

  protected readonly t = injectTexts(calculatorTexts);
  protected readonly irrProblems = injectTexts(irrProblems);
  private readonly choice = createForm(ScenarioFields.pick({ years: true }), { years: 1 }).fields.years;
  protected readonly field = {
    ...this.choice,
    value: computed(() => Math.min(this.choice.value(), this.inputs().years)),
  };
  protected readonly years = computed(() =>
    Array.from({ length: this.inputs().years }, (_, index) => ({ value: index + 1, label: String(index + 1) })),
  );

  protected readonly outcome = computed(() => {
    const emptyYear = this.field.value();
    const { flows, years } = project(this.inputs(), { emptyYear });
    return {
      ...irr(flows),
      npv: npv(this.inputs().depositRatePct, flows),
      topUp: formatRoubles(-(years[emptyYear - 1]?.cashFlow ?? 0)),
    };
  });
}
