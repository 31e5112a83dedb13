import { Component, computed, effect, inject, signal, untracked } from '@angular/core';
import { roundHalfUp } from '#shared/language/numbers';
import { factLabels } from '#shared/listings/fact-texts';
import { formatPrice, formatPricePerM2 } from '#shared/listings/listing-texts';
import { derivedPrices, monthlyRent, RENT_UNITS, type RentUnit } from '#shared/listings/prices';
import { ChipsField } from '../../../shared/forms/chips-field';
import type { Field } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { FieldRemark } from './field-remark';
import { formTexts } from './form-texts';
import { ListingEditor } from './listing-editor';

/** The price. A rent may be typed in any of its three units, and is kept by the month. */
@Component({
  selector: 'kv-price-field',
  imports: [ChipsField, FieldRemark, NumberField],
  host: { class: 'stack' },
  template: `
    @if (isRent()) {
      <kv-chips-field [field]="unitField" [label]="t().rentUnit" [options]="units()" />
    }
    <div>
      <kv-number-field [field]="amountField" [label]="label()" [hint]="hint()" unit="₽" />
      <kv-field-remark [names]="['price']" />
    </div>
  `,
})
export class PriceField {
  private readonly form = inject(ListingEditor).form;
  private readonly price = this.form.fields.price;
  private readonly area = this.form.fields.areaM2.value;
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(formTexts);
  protected readonly isRent = computed(() => this.form.fields.dealKind.value() === 'rent');
  protected readonly label = computed(() => (this.isRent() ? this.t().rent : factLabels.price[this.language()]));
  protected readonly units = computed(() => RENT_UNITS.map((value) => ({ value, label: this.t()[value] })));

  private readonly chosenUnit = signal<RentUnit>('month');
  private readonly unit = computed(() => (this.isRent() ? this.chosenUnit() : 'month'));
  /** The rate per m² as typed, which must outlive a change of the area. */
  private readonly rate = signal<number | null>(null);

  protected readonly amountField: Field<number | null> = {
    ...this.price,
    value: computed(() => (this.unit() === 'month' ? this.price.value() : this.rate())),
    set: (amount) => (this.unit() === 'month' ? this.price.set(amount) : this.rate.set(amount)),
  };

  protected readonly unitField: Field<RentUnit> = {
    value: this.unit,
    problem: signal(undefined),
    setUnreadable: () => undefined,
    set: (unit) => {
      this.rate.set(this.amountField.value());
      this.chosenUnit.set(unit);
      if (unit === 'month') this.price.set(this.rate());
    },
  };

  protected readonly hint = computed(() => {
    const facts = this.form.value();
    const { pricePerM2, allInPrice } = derivedPrices(facts);
    if (this.unit() !== 'month' && !facts.areaM2) return this.t().areaFirst;
    if (!facts.price || !facts.areaM2 || pricePerM2 === null || allInPrice === null) return '';
    const shown = (roubles: number): string => formatPrice(roubles, facts.dealKind, this.language());
    const allIn = allInPrice === roundHalfUp(facts.price, 2) ? '' : ` · ${this.t().allIn} ${shown(allInPrice)}`;
    return `${this.t().seekersSee}: ${shown(facts.price)} · ${formatPricePerM2(pricePerM2, this.language())}${allIn}`;
  });

  constructor() {
    effect(() => {
      const [unit, rate, area] = [this.unit(), this.rate(), this.area()];
      if (unit === 'month') return;
      untracked(() => this.price.set(rate === null || !area ? null : monthlyRent(rate, unit, area)));
    });
  }
}
