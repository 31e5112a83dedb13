import { Component, computed, input } from '@angular/core';
import { Terms } from '#shared/deals/offer';
import { costRows } from '#shared/deals/term-rows';
import { payerNames, termNames } from '#shared/deals/terms-texts';
import { formatArea, formatNumber } from '#shared/language/numbers';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { isDivisible } from '#shared/listings/parts';
import { ChipsField } from '../forms/chips-field';
import { NumberField } from '../forms/number-field';
import { optionsOf } from '../forms/options';
import { TextField } from '../forms/text-field';
import { injectLanguage, injectTexts } from '../language/current-language';
import { PricePipe } from '../language/pipes';
import type { OfferForm } from './offer-form';
import { TermRows } from './term-rows';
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
  mayLeave: {
    en: 'Either side may end the lease early on this notice',
    ru: 'С таким уведомлением любая сторона сможет выйти досрочно',
  },
  m2: { en: 'm²', ru: 'м²' },
  fromTo: {
    en: (least: string, most: string) => `From ${least} to ${most}. The sums below follow it`,
    ru: (least: string, most: string) => `От ${least} до ${most}. Суммы ниже пересчитаются`,
  },
  onOffer: { en: 'On offer:', ru: 'Предлагается' },
  comment: { en: 'Comment, if any', ru: 'Комментарий, если нужен' },
};

@Component({
  selector: 'kv-offer-fields',
  imports: [ChipsField, NumberField, PricePipe, TermRows, TextField, VatOnTop],
  styles: ':host { display: contents; } .card { gap: 6px; background: var(--kv-action-soft); }',
  template: `
    @let fields = form().fields;
    @let isLease = listing().dealKind === 'rent';
    @if (areaHint(); as hint) {
      <kv-number-field [field]="fields.areaM2" [label]="t().areaM2" [unit]="t().m2" [hint]="hint" />
    }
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
      <div class="columns">
        <kv-number-field [field]="fields.rentFreeMonths" [label]="t().rentFreeMonths" [unit]="t().months" />
        <kv-number-field [field]="fields.indexationPct" [label]="t().indexationPct" unit="%" />
      </div>
      <kv-chips-field
        clearable
        [field]="fields.runningCostsPaidBy"
        [label]="t().runningCostsPaidBy"
        [options]="payers"
      />
      @if (costs().length) {
        <div class="card"><kv-term-rows [rows]="costs()" /></div>
      }
      <kv-number-field [field]="fields.deposit" [label]="t().deposit" unit="₽" />
      <kv-number-field
        [field]="fields.noticeMonths"
        [label]="t().noticeMonths"
        [unit]="t().months"
        [hint]="t().mayLeave"
      />
    }
    <kv-text-field [field]="fields.comment" [label]="t().comment" [rows]="2" [maxLength]="500" />
  `,
})
export class OfferFields {
  readonly form = input.required<OfferForm>();
  readonly listing = input.required<ListingFacts>();
  readonly currentPrice = input.required<number>();
  /** Given when the offer may name an area. */
  readonly space = input<{ areaM2: number; minAreaM2: number | null }>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly payers = optionsOf(payerNames);
  protected readonly areaHint = computed(() => {
    const [space, t, language] = [this.space(), this.t(), this.language()];
    if (!space) return undefined;
    const whole = formatArea(space.areaM2, language);
    return isDivisible(space) ? t.fromTo(formatNumber(space.minAreaM2, language), whole) : `${t.onOffer} ${whole}`;
  });
  protected readonly costs = computed(() => {
    const { data: terms } = Terms.safeParse(this.form().value());
    return terms ? costRows(terms, this.listing(), this.language()) : [];
  });
}
