import { booleanAttribute, Component, computed, input } from '@angular/core';
import { figureNames, type Figure } from '#shared/investment/investment-texts';
import type { ScenarioResult } from '#shared/investment/scenario-result';
import { formatFigure } from '../../shared/investment/format-figure';
import { injectLanguage } from '../../shared/language/current-language';

@Component({
  selector: 'kv-figure-list',
  styles: `
    dl {
      gap: 0.625rem 0.75rem;
    }
    .tiles {
      display: flex;
      flex-wrap: wrap;

      div {
        display: grid;
        flex: 1 1 max(8rem, 40%);
        align-content: space-between;
      }
    }
    dd {
      white-space: nowrap;
    }
    .price {
      font-size: min(1.25rem, 7.5vw);
    }
    .row {
      flex-wrap: wrap;
    }
  `,
  template: `
    <dl [class]="large() ? 'tiles' : 'stack'">
      @for (line of lines(); track line.figure) {
        <div [class.row]="!large()">
          <dt [class]="large() ? 'small muted' : ''">{{ line.name }}</dt>
          <dd [class.price]="large()" [class.text-danger]="line.isLoss">
            @if (large()) {
              {{ line.value }}
            } @else {
              <b>{{ line.value }}</b>
            }
          </dd>
        </div>
      }
    </dl>
  `,
})
export class FigureList {
  readonly figures = input.required<readonly Figure[]>();
  readonly result = input.required<Partial<ScenarioResult> | undefined>();
  readonly large = input(false, { transform: booleanAttribute });

  private readonly language = injectLanguage();
  protected readonly lines = computed(() =>
    this.figures().map((figure) => {
      const value = this.result()?.[figure];
      return {
        figure,
        name: figureNames[figure][this.language()],
        value: value === undefined ? '—' : formatFigure(figure, value, this.language()),
        isLoss: (value ?? 0) <= -0.05,
      };
    }),
  );
}
