import { Component, computed, input } from '@angular/core';
import { payerNames } from '#shared/deals/terms-texts';
import { formatMoney } from '#shared/language/numbers';
import { rentOn } from '#shared/leases/lease-course';
import { SoundLeaseTerms } from '#shared/leases/lease-terms';
import { moscowDay } from '#shared/time/moscow';
import { ChipsField } from '../../shared/forms/chips-field';
import { NumberField } from '../../shared/forms/number-field';
import { optionsOf } from '../../shared/forms/options';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import type { LeaseForm } from './lease-form';
import { leaseTexts } from './lease-texts';

const texts = {
  ...leaseTexts,
  title: { en: 'Premises', ru: 'Помещение' },
  titleExample: { en: 'Office on Tverskaya', ru: 'Офис на Тверской' },
  address: { en: 'Address', ru: 'Адрес' },
  m2: { en: 'm²', ru: 'м²' },
  perMonth: { en: '₽ per month', ru: '₽/мес' },
  indexed: { en: 'With indexation, today’s rent is', ru: 'С индексацией сегодня выходит' },
  months: { en: 'months', ru: 'мес.' },
};

@Component({
  selector: 'kv-lease-fields',
  imports: [ChipsField, NumberField, TextField],
  styles: ':host { display: contents; }',
  template: `
    @let fields = form().fields;
    @if (withDetails()) {
      <kv-text-field [field]="fields.title" [label]="t().title" [placeholder]="t().titleExample" />
      <kv-text-field [field]="fields.address" [label]="t().address" />
      <kv-number-field [field]="fields.areaM2" [label]="t().areaM2" [unit]="t().m2" />
      <kv-text-field
        [field]="fields.otherSideName"
        [label]="fields.side.value() === 'owner' ? t().tenant : t().owner"
      />
    }
    <kv-number-field [field]="fields.price" [label]="t().price" [unit]="t().perMonth" [hint]="rentToday()" />
    <div class="columns">
      <kv-text-field type="date" nullable [field]="fields.startDate" [label]="t().startDate" [disabled]="followsOn()" />
      <kv-number-field [field]="fields.termMonths" [label]="t().termMonths" [unit]="t().months" />
    </div>
    <kv-text-field type="date" nullable [field]="fields.endDate" [label]="t().endDate" />
    <div class="columns">
      <kv-number-field [field]="fields.rentFreeMonths" [label]="t().rentFreeMonths" [unit]="t().months" />
      <kv-number-field [field]="fields.indexationPct" [label]="t().indexationPct" unit="%" />
    </div>
    <kv-number-field [field]="fields.noticeMonths" [label]="t().noticeMonths" [unit]="t().months" />
    <kv-number-field [field]="fields.deposit" [label]="t().deposit" unit="₽" />
    <kv-chips-field clearable [field]="fields.runningCostsPaidBy" [label]="t().runningCostsPaidBy" [options]="payers" />
  `,
})
export class LeaseFields {
  readonly form = input.required<LeaseForm>();
  readonly withDetails = input(true);
  /** The term starts where the one before it ends. */
  readonly followsOn = input(false);

  protected readonly t = injectTexts(texts);
  protected readonly payers = optionsOf(payerNames);
  /** People tend to type today's rent for a lease that began years ago. */
  protected readonly rentToday = computed(() => {
    const { data: terms } = SoundLeaseTerms.safeParse(this.form().value());
    if (!terms) return undefined;
    const rent = rentOn({ terms, earlierTerms: [], earlyEnd: null }, moscowDay(new Date()));
    return rent === terms.price ? undefined : `${this.t().indexed} ${formatMoney(rent)}`;
  });
}
