import { Component, computed, input, linkedSignal } from '@angular/core';
import { roundHalfUp } from '#shared/language/numbers';
import type { Lease } from '#shared/leases/lease';
import { scheduleOf } from '#shared/leases/lease-course';
import { formatDay, moscowDay } from '#shared/time/moscow';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';

const texts = {
  title: { en: 'Rent schedule', ru: 'График платежей' },
  free: { en: 'rent-free', ru: 'каникулы' },
  total: { en: 'For the whole lease', ru: 'За весь срок' },
  note: {
    en: 'Without running costs or any VAT on top. Payments go directly between the sides.',
    ru: 'Без эксплуатации и НДС, если он начисляется сверху. Платежи идут напрямую между сторонами.',
  },
};

const yearOf = (day: string): string => day.slice(0, 4);

@Component({
  selector: 'kv-schedule-card',
  imports: [MoneyPipe],
  host: { class: 'card' },
  styles: `
    ol {
      gap: 0;
      font-variant-numeric: tabular-nums;
    }
    li {
      margin-inline: -8px;
      padding: 6px 8px;
      border-radius: 8px;
    }
    [aria-current] {
      background: var(--kv-action-soft);
      font-weight: 600;
    }
  `,
  template: `
    <h2>{{ t().title }}</h2>
    @if (years().length > 1) {
      <div class="cluster">
        @for (each of years(); track each) {
          <button type="button" class="pill" [attr.aria-pressed]="each === year()" (click)="year.set(each)">
            {{ each }}
          </button>
        }
      </div>
    }
    <ol class="stack">
      @for (month of shown(); track month.from) {
        <li class="row small" [attr.aria-current]="month.from <= today && today <= month.to ? 'date' : null">
          <span>{{ formatDay(month.from) }} – {{ formatDay(month.to) }}</span>
          <span>{{ month.amount || !lease().rent ? (month.amount | money) : t().free }}</span>
        </li>
      }
    </ol>
    <p class="row">
      <span>{{ t().total }}</span>
      <b>{{ total() | money }}</b>
    </p>
    <p class="small muted">{{ t().note }}</p>
  `,
})
export class ScheduleCard {
  readonly lease = input.required<Lease>();

  private readonly months = computed(() => scheduleOf(this.lease()));

  protected readonly t = injectTexts(texts);
  protected readonly today = moscowDay(new Date());
  protected readonly formatDay = formatDay;
  protected readonly years = computed(() => [...new Set(this.months().map(({ from }) => yearOf(from)))]);
  protected readonly year = linkedSignal<string[], string | undefined>({
    source: this.years,
    computation: (years, chosen) => {
      const month = this.months().find(({ to }) => to >= this.today);
      return years.find((year) => year === chosen?.value) ?? (month ? yearOf(month.from) : years.at(-1));
    },
  });
  protected readonly shown = computed(() => this.months().filter(({ from }) => yearOf(from) === this.year()));
  protected readonly total = computed(() => this.months().reduce((sum, { amount }) => roundHalfUp(sum + amount, 2), 0));
}
