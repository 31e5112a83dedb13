import { Component, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import { NewOffer, Terms } from '#shared/deals/offer';
import { termNames } from '#shared/deals/terms-texts';
import { createForm } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { TextField } from '../../../shared/forms/text-field';
import { injectTexts } from '../../../shared/language/current-language';
import { PricePipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { DealRoom } from '../deal-room';
import { VatOnTop } from '../overview/vat-on-top';
import { injectSheetOpening } from './sheet-opening';

const texts = {
  ...termNames,
  title: { en: 'Your offer', ru: 'Ваше предложение' },
  now: { en: 'Now', ru: 'Сейчас' },
  perMonth: { en: '₽ per month', ru: '₽/мес' },
  months: { en: 'months', ru: 'мес.' },
  registration: {
    en: 'A lease of 12 months or more needs state registration.',
    ru: 'Договор аренды на 12 месяцев и дольше регистрируют в Росреестре.',
  },
  afterSigningSet: {
    en: 'The signing is already set. New terms will be flagged to both sides and the curator.',
    ru: 'Подписание уже назначено. О новых условиях предупредим обе стороны и куратора.',
  },
  comment: { en: 'Comment, if any', ru: 'Комментарий, если нужен' },
  send: { en: 'Send the offer', ru: 'Отправить предложение' },
};

type Values = { [Name in keyof Terms]: Terms[Name] | null } & { comment: string };

const EMPTY: Values = {
  price: null,
  termMonths: null,
  startDate: null,
  deposit: null,
  rentFreeMonths: null,
  comment: '',
};

@Component({
  selector: 'kv-offer-sheet',
  imports: [NumberField, PricePipe, Sheet, TextField, VatOnTop],
  template: `
    @let isLease = deal().kind === 'rent';
    <kv-sheet [(open)]="isOpen" [heading]="t().title">
      @if (deal().isReserved) {
        <p class="card waiting small">{{ t().afterSigningSet }}</p>
      }
      <kv-number-field
        [field]="form.fields.price"
        [label]="t().price"
        [unit]="isLease ? t().perMonth : '₽'"
        [hint]="t().now + ' ' + (deal().terms.price | price: deal().listing.dealKind)"
      />
      <kv-vat-on-top [listing]="deal().listing" [price]="form.value().price" />
      @if (isLease) {
        <div class="columns">
          <kv-number-field [field]="form.fields.termMonths" [label]="t().termMonths" [unit]="t().months" />
          <kv-text-field type="date" nullable [field]="form.fields.startDate" [label]="t().startDate" />
        </div>
        <p class="small muted">{{ t().registration }}</p>
        <kv-number-field [field]="form.fields.deposit" [label]="t().deposit" unit="₽" />
        <kv-number-field [field]="form.fields.rentFreeMonths" [label]="t().rentFreeMonths" [unit]="t().months" />
      }
      <kv-text-field [field]="form.fields.comment" [label]="t().comment" [rows]="2" [maxLength]="500" />
      <button slot="bar" type="button" class="btn primary" [disabled]="room.disabled()" (click)="send()">
        {{ t().send }}
      </button>
    </kv-sheet>
  `,
})
export class OfferSheet {
  readonly deal = input.required<Deal>();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly form = createForm(NewOffer, EMPTY);
  protected readonly isOpen = injectSheetOpening('offer', ({ price }) => {
    // What was typed and not sent is still there when the sheet opens again.
    if (!this.form.dirty()) this.form.reset({ ...Terms.parse(this.deal().offer ?? this.deal().terms), comment: '' });
    if (price) this.form.patch({ price });
  });

  protected async send(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const request = { params: this.room.params(), body };
    const options = { retry: () => this.send(), form: this.form };
    if (!(await this.room.change((api) => api.call(dealsApi.makeOffer, request), options))) return;
    this.form.reset(this.form.value());
    this.isOpen.set(false);
    this.room.proposed.next();
  }
}
