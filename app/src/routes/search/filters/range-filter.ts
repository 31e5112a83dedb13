import { booleanAttribute, Component, computed, input } from '@angular/core';
import type { Bar } from '#shared/search/search-results';
import type { Field } from '../../../shared/forms/form';
import { needsWholeRow, NumberField } from '../../../shared/forms/number-field';
import { injectTexts } from '../../../shared/language/current-language';
import { filterTexts } from './filter-texts';

/** From and To. With `bars`, also a histogram whose sliders move them from edge to edge. */
@Component({
  selector: 'kv-range-filter',
  templateUrl: './range-filter.html',
  styleUrl: './range-filter.scss',
  imports: [NumberField],
})
export class RangeFilter {
  readonly label = input.required<string>();
  readonly unit = input<string>();
  readonly signed = input(false, { transform: booleanAttribute });
  readonly from = input.required<Field<number | null>>();
  readonly to = input.required<Field<number | null>>();
  readonly hint = input<string>();
  readonly bars = input<readonly Bar[]>();

  protected readonly t = injectTexts(filterTexts);
  protected readonly isLong = computed(() => [this.from().value(), this.to().value()].some(needsWholeRow));
  protected readonly count = computed(() => this.bars()?.length ?? 0);
  protected readonly tallest = computed(() => Math.max(1, ...(this.bars() ?? []).map(({ count }) => count)));
  protected readonly low = computed(() => this.barsWhere(({ to }) => to <= (this.from().value() ?? 0)));
  protected readonly high = computed(() => this.barsWhere(({ from }) => from < (this.to().value() ?? Infinity)));

  protected slideLow(slider: HTMLInputElement): void {
    const edge = Math.min(slider.valueAsNumber, this.high() - 1);
    slider.valueAsNumber = edge;
    this.from().set(this.bars()?.[edge - 1]?.to ?? null);
  }

  protected slideHigh(slider: HTMLInputElement): void {
    const edge = Math.max(slider.valueAsNumber, this.low() + 1);
    slider.valueAsNumber = edge;
    this.to().set(this.bars()?.[edge]?.from ?? null);
  }

  private barsWhere(holds: (bar: Bar) => boolean): number {
    return this.bars()?.filter(holds).length ?? 0;
  }
}
