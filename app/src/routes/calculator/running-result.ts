import { Component, computed, input } from '@angular/core';
import { figureNames, type Figure } from '#shared/investment/investment-texts';
import type { ScenarioResult } from '#shared/investment/scenario-result';
import { formatFigure } from '../../shared/investment/format-figure';
import { injectLanguage } from '../../shared/language/current-language';

/** Keeps two answers in sight while the lower inputs are typed. It repeats the results, so screen readers skip it. */
@Component({
  selector: 'kv-running-result',
  host: { 'aria-hidden': 'true' },
  styles: `
    :host {
      position: sticky;
      top: 0;
      z-index: 1;
      display: flex;
      justify-content: space-between;
      gap: 1rem;
      padding: 0.375rem 16px;
      border-radius: var(--kv-radius-control);
      background: var(--kv-ink);
      color: var(--kv-surface);
      font-size: min(1rem, 5.5vw);
    }
    p {
      display: grid;
      white-space: nowrap;
    }
    p:last-child {
      text-align: right;
    }
  `,
  template: `
    @for (line of lines(); track $index) {
      <p>
        <small>{{ line.name }}</small>
        <b>{{ line.value }}</b>
      </p>
    }
  `,
})
export class RunningResult {
  readonly result = input.required<Partial<ScenarioResult> | undefined>();
  readonly figures = input.required<Figure[]>();

  private readonly language = injectLanguage();
  protected readonly lines = computed(() =>
    this.figures().map((figure) => ({
      name: figureNames[figure][this.language()],
      value: formatFigure(figure, this.result()?.[figure] ?? null, this.language()),
    })),
  );
}
