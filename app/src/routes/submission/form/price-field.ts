import { Component, computed, inject } from '@angular/core';
import { roundHalfUp } from '#shared/language/numbers';
import { factLabels } from '#shared/listings/fact-texts';
import { formatAllIn, formatPrice, formatPricePerM2 } from '#shared/listings/listing-texts';
import { derivedPrices, RENT_UNITS } from '#shared/listings/prices';
import { ChipsField } from '../../../shared/forms/chips-field';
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
      <kv-chips-field [field]="fields.rentUnit" [label]="t().rentUnit" [options]="units()" />
    }
    <div>
      <kv-number-field [field]="fields.price" [label]="label()" [hint]="hint()" unit="₽" />
      <kv-field-remark [names]="['price']" />
    </div>
  `,
})
export class PriceField {
  private readonly form = inject(ListingEditor).form;
  private readonly language = injectLanguage();

  protected readonly t = injectTexts(formTexts);
  protected readonly isRent = computed(() => this.form.fields.dealKind.value() === 'rent');
  protected readonly label = computed(() => (this.isRent() ? this.t().rent : factLabels.price[this.language()]));
  protected readonly units = computed(() => RENT_UNITS.map((value) => ({ value, label: this.t()[value] })));

  protected readonly fields = inject(ListingEditor).fields;

  protected readonly hint = computed(() => {
    const facts = this.form.value();
    const { pricePerM2, allInPrice } = derivedPrices(facts);
    if (this.fields.rentUnit.value() !== 'month' && !facts.areaM2) return this.t().areaFirst;
    if (!facts.price || !facts.areaM2 || pricePerM2 === null || allInPrice === null) return '';
    const language = this.language();
    const allIn =
      allInPrice === roundHalfUp(facts.price, 2)
        ? ''
        : ` · ${this.t().allIn} ${formatAllIn(allInPrice, facts, language)}`;
    return `${this.t().seekersSee}: ${formatPrice(facts.price, facts.dealKind, language)} · ${formatPricePerM2(pricePerM2, language)}${allIn}`;
  });
}
