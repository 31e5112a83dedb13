import { Component, computed, input, signal } from '@angular/core';
import { purchaseCosts, totalOf, type PurchaseCost } from '#shared/investment/purchase-costs';
import { roundHalfUp } from '#shared/language/numbers';
import type { Listing } from '#shared/listings/listing';
import { vatPercent } from '#shared/listings/prices';
import type { Field } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';
import { calculatorTexts } from './calculator-texts';

/** Names the listing's own part of the one-time costs. A tick adds its sum to the field, or takes it away. */
@Component({
  selector: 'kv-known-costs',
  imports: [MoneyPipe],
  styles: `
    :host:empty {
      display: none;
    }

    .tick {
      flex-wrap: wrap;
      row-gap: 0;
    }

    span {
      flex: 1 1 6em;
    }

    b {
      margin-left: auto;
      white-space: nowrap;
    }
  `,
  template: `
    @if (costs().length > 0) {
      <div role="group" class="small" [attr.aria-label]="t().knownCosts">
        <p class="muted" aria-hidden="true">{{ t().knownCosts }}</p>
        @for (cost of costs(); track cost.name) {
          <label class="tick">
            <input #box type="checkbox" [checked]="counted().includes(cost)" (change)="count(cost, box.checked)" />
            <span>{{ cost.name === 'vat' ? t().vatOnPrice(vatPercent()) : t().commission }}</span>
            <b>{{ cost.roubles | money }}</b>
          </label>
        }
      </div>
    }
  `,
})
export class KnownCosts {
  readonly listing = input.required<Listing>();
  readonly field = input.required<Field<number | null | undefined>>();

  protected readonly t = injectTexts(calculatorTexts);
  protected readonly costs = computed(() => purchaseCosts(this.listing()));
  protected readonly vatPercent = computed(() => vatPercent(this.listing()));
  private readonly unticked = signal<PurchaseCost['name'][]>([]);
  private readonly total = computed(() => this.field().value() ?? 0);

  /** The field may hold the investor's other costs too, so only a sum too small for the ticked ones unticks them. */
  protected readonly counted = computed(() => {
    const ticked = this.costs().filter(({ name }) => !this.unticked().includes(name));
    if (totalOf(ticked) <= this.total()) return ticked;
    return ticked.filter(({ roubles }) => roubles === this.total());
  });

  protected count(cost: PurchaseCost, isCounted: boolean): void {
    const isLeftOut = (each: PurchaseCost): boolean => (each === cost ? !isCounted : !this.counted().includes(each));
    this.unticked.set(
      this.costs()
        .filter(isLeftOut)
        .map(({ name }) => name),
    );
    this.field().set(roundHalfUp(this.total() + (isCounted ? cost.roubles : -cost.roubles), 2));
  }
}
