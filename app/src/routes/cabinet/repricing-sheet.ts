import { Component, computed, inject, model } from '@angular/core';
import * as z from 'zod';
import type { MyListing } from '#shared/cabinet/my-listing';
import { roundHalfUp } from '#shared/language/numbers';
import { check } from '#shared/validation/field-problems';
import { CheckboxField } from '../../shared/forms/checkbox-field';
import { ChipsField } from '../../shared/forms/chips-field';
import { createForm } from '../../shared/forms/form';
import { NumberField } from '../../shared/forms/number-field';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe, PricePipe } from '../../shared/language/pipes';
import { Sheet } from '../../shared/layout/sheet';
import { CabinetList } from './cabinet-list';
import { cabinetTexts } from './cabinet-texts';
import { PriceChanges, type NewPrice } from './price-changes';

const Repricing = z.object({ sign: z.literal([-1, 1]), percent: z.number().min(0.1).max(90), rounds: z.boolean() });

const ROUNDED_DIGITS = 4;
const PREVIEWED = 5;

function repriced(listings: MyListing[], { sign, percent, rounds }: z.output<typeof Repricing>): NewPrice[] {
  return listings.map((listing) => {
    const exact = (listing.price ?? 0) * (1 + (sign * percent) / 100);
    return { listing, price: roundHalfUp(rounds ? Number(exact.toPrecision(ROUNDED_DIGITS)) : exact) };
  });
}

/** Moves many prices by one percentage. It counts from the published prices, so sending it twice changes them once. */
@Component({
  selector: 'kv-repricing-sheet',
  imports: [Sheet, ChipsField, NumberField, CheckboxField, MoneyPipe, PricePipe],
  styles: ':host { display: contents; } .truncate { min-width: 6rem; }',
  template: `
    <kv-sheet [open]="listings().length > 0" [heading]="t().changePrices" (openChange)="listings.set([])">
      <form class="stack" (submit)="$event.preventDefault(); send()">
        <p class="muted small">{{ t().staysInSearch }}</p>
        <kv-chips-field [field]="form.fields.sign" [label]="t().publishedPrices" [options]="signs()" />
        <kv-number-field [field]="form.fields.percent" [label]="t().byPercent" unit="%" placeholder="3" />
        <kv-checkbox-field [field]="form.fields.rounds">{{ t().rounds }}</kv-checkbox-field>
        @for (each of preview(); track each.listing.id) {
          <p class="row small">
            <span class="truncate">{{ each.listing.title }}</span>
            <span>
              <span class="muted">{{ each.listing.price | money }} →</span>&ngsp;
              <b>{{ each.price | price: each.listing.dealKind }}</b>
            </span>
          </p>
        }
        @if (preview().length > 0 && listings().length > preview().length) {
          <p class="muted small">{{ t().andMore(listings().length - preview().length) }}</p>
        }
      </form>
      <button slot="bar" class="btn primary" [disabled]="list.write.disabled()" (click)="send()">
        {{ t().sendPrices }} · {{ listings().length }}
      </button>
    </kv-sheet>
  `,
})
export class RepricingSheet {
  private readonly changes = inject(PriceChanges);
  protected readonly list = inject(CabinetList);
  /** It is open while there are any. */
  readonly listings = model.required<MyListing[]>();

  protected readonly t = injectTexts(cabinetTexts);
  protected readonly form = createForm(Repricing, { sign: -1, percent: null as number | null, rounds: true });
  protected readonly signs = computed(() => [
    { value: -1, label: this.t().lower },
    { value: 1, label: this.t().raise },
  ]);
  protected readonly preview = computed(() => {
    const { value } = check(Repricing, this.form.value());
    return value ? repriced(this.listings().slice(0, PREVIEWED), value) : [];
  });

  protected async send(): Promise<void> {
    const repricing = this.form.validate();
    if (!repricing || this.listings().length === 0) return;
    if (await this.changes.request(repriced(this.listings(), repricing), () => this.send())) this.listings.set([]);
  }
}
