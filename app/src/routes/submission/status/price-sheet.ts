import { Component, computed, effect, inject, input, model, output, signal, untracked } from '@angular/core';
import { factsToShow } from '#shared/listings/fact-groups';
import { factLabels, factUnits } from '#shared/listings/fact-texts';
import { listingHeadline } from '#shared/listings/headline';
import type { Listing } from '#shared/listings/listing';
import { EMPTY_FACTS, factsOf, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import { derivedPrices, RENT_UNITS } from '#shared/listings/prices';
import type { PriceRequest } from '#shared/price-requests/price-request';
import { priceRequestsApi } from '#shared/price-requests/price-requests-api';
import { PriceTerms } from '#shared/price-requests/price-terms';
import { Api } from '../../../services/api/api';
import { injectWrite } from '../../../services/api/write';
import { ChipsField } from '../../../shared/forms/chips-field';
import { createForm, type Field } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { CHOICES } from '../../../shared/listings/fact-controls';
import { formatChange } from '../../../shared/listings/term-changes';
import { typedPriceFields } from '../form/typed-price';
import { priceTexts } from './price-texts';

/** The money terms of one published listing. What was typed is still there when the sheet is opened again. */
@Component({
  selector: 'kv-price-sheet',
  imports: [Sheet, ChipsField, NumberField, TextPipe],
  styles: ':host { display: contents; }',
  template: `
    <kv-sheet [(open)]="open" [heading]="t().change">
      <form class="stack" (submit)="$event.preventDefault(); send()">
        <p class="muted small">{{ t().staysInSearch }}</p>
        @if (listing().dealKind === 'rent') {
          <kv-chips-field [field]="typed.rentUnit" [label]="t().rentUnit" [options]="units()" />
        }
        <kv-number-field [field]="typed.price" [label]="labels.price | text" [hint]="hint()" unit="₽" />
        @for (name of costs(); track name) {
          @if (choices[name]; as options) {
            <kv-chips-field clearable [field]="fieldOf(name)" [label]="labels[name] | text" [options]="options" />
          } @else {
            <kv-number-field [field]="fieldOf(name)" [label]="labels[name] | text" [unit]="factUnits[name] | text" />
          }
        }
        <button hidden>{{ t().send }}</button>
      </form>
      <button slot="bar" class="btn primary" [disabled]="writing.disabled()" (click)="send()">{{ t().send }}</button>
    </kv-sheet>
  `,
})
export class PriceSheet {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  readonly open = model.required<boolean>();
  readonly listing = input.required<Listing>();
  /** The terms of a request that waits or was refused, to start from. */
  readonly asked = input<PriceTerms>();
  readonly sent = output<PriceRequest>();

  protected readonly t = injectTexts(priceTexts);
  protected readonly labels = factLabels;
  protected readonly factUnits = factUnits;
  protected readonly choices = CHOICES;
  protected readonly writing = injectWrite();
  private readonly form = createForm<typeof PriceTerms, ListingFacts>(PriceTerms, EMPTY_FACTS);
  protected readonly typed = typedPriceFields(this.form.fields, signal({}));
  protected readonly units = computed(() => RENT_UNITS.map((value) => ({ value, label: this.t()[value] })));
  protected readonly costs = computed(() => factsToShow('costs', { ...this.form.base(), vat: this.form.value().vat }));
  protected readonly hint = computed(() => {
    const [facts, published] = [this.form.value(), this.listing().price];
    if (!facts.price || !published) return '';
    const { price, perM2, allIn } = listingHeadline({ ...facts, ...derivedPrices(facts) }, this.language());
    const change = facts.price === published ? '' : formatChange((facts.price / published - 1) * 100, this.language());
    return [change, price, perM2, allIn].filter(Boolean).join(' · ');
  });

  constructor() {
    effect(() => {
      const facts = { ...factsOf(this.listing()), ...this.asked() };
      untracked(() => this.form.rebase(facts));
    });
  }

  protected fieldOf(name: FactName): Field<number | null | undefined> {
    return this.form.fields[name] as Field<number | null | undefined>;
  }

  protected async send(): Promise<void> {
    const terms = this.form.validate();
    if (!terms) return;
    const { id, revision } = this.listing();
    const request = await this.writing.run(
      () => this.api.call(priceRequestsApi.create, { params: { id }, body: { ...terms, revision } }),
      { retry: () => this.send(), form: this.form, done: this.t().sent },
    );
    if (!request) return;
    this.form.reset(this.form.value());
    this.open.set(false);
    this.sent.emit(request);
  }
}
