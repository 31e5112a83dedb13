import { Component, input } from '@angular/core';
import { NewOffer, type Terms } from '#shared/deals/offer';
import { termNames } from '#shared/deals/terms-texts';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { createForm, type Form } from '../forms/form';
import { NumberField } from '../forms/number-field';
import { TextField } from '../forms/text-field';
import { injectTexts } from '../language/current-language';
import { PricePipe } from '../language/pipes';
import { VatOnTop } from './vat-on-top';

export const offerTexts = {
  title: { en: 'Your offer', ru: 'Ваше предложение' },
  send: { en: 'Send the offer', ru: 'Отправить предложение' },
};

const texts = {
  ...termNames,
  now: { en: 'Now', ru: 'Сейчас' },
  perMonth: { en: '₽ per month', ru: '₽/мес' },
  months: { en: 'months', ru: 'мес.' },
  registration: {
    en: 'A lease of 12 months or more needs state registration.',
    ru: 'Договор аренды на 12 месяцев и дольше регистрируют в Росреестре.',
  },
  comment: { en: 'Comment, if any', ru: 'Комментарий, если нужен' },
};

type Values = { [Name in keyof Terms]: Terms[Name] | null } & { comment: string };
type OfferForm = Form<typeof NewOffer, Values>;

export function createOfferForm(): OfferForm {
  const empty: Values = {
    price: null,
    termMonths: null,
    startDate: null,
    deposit: null,
    rentFreeMonths: null,
    comment: '',
  };
  return createForm(NewOffer, empty);
}

@Component({
  selector: 'kv-offer-fields',
  imports: [NumberField, PricePipe, TextField, VatOnTop],
  styles: ':host { display: contents; }',
  template: `
    @let fields = form().fields;
    @let isLease = listing().dealKind === 'rent';
    <kv-number-field
      [field]="fields.price"
      [label]="t().price"
      [unit]="isLease ? t().perMonth : '₽'"
      [hint]="t().now + ' ' + (currentPrice() | price: listing().dealKind)"
    />
    <kv-vat-on-top [listing]="listing()" [price]="fields.price.value()" />
    @if (isLease) {
      <div class="columns">
        <kv-number-field [field]="fields.termMonths" [label]="t().termMonths" [unit]="t().months" />
        <kv-text-field type="date" nullable [field]="fields.startDate" [label]="t().startDate" />
      </div>
      <p class="small muted">{{ t().registration }}</p>
      <kv-number-field [field]="fields.deposit" [label]="t().deposit" unit="₽" />
      <kv-number-field [field]="fields.rentFreeMonths" [label]="t().rentFreeMonths" [unit]="t().months" />
    }
    <kv-text-field [field]="fields.comment" [label]="t().comment" [rows]="2" [maxLength]="500" />
  `,
})
export class OfferFields {
  readonly form = input.required<OfferForm>();
  readonly listing = input.required<ListingFacts>();
  readonly currentPrice = input.required<number>();

  protected readonly t = injectTexts(texts);
}
