import { Component, computed, input } from '@angular/core';
import type { AnonymousSearch, Measures } from '#shared/measures/measures-api';
import { groupsInUse } from '#shared/search/search-filter';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { formatDate } from '../../../shared/language/dates';
import { describeFilter } from '../../../shared/search/describe-filter';
import { CountTable } from './count-table';
import { measureTexts } from './measure-texts';

const STEPS = ['views', 'questions', 'viewings', 'offers', 'signings'] as const;

@Component({
  selector: 'kv-measure-cards',
  imports: [CountTable],
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: 12px;
    }
    .card {
      flex: 1 1 22rem;
      min-width: 0;
    }
    .funnel {
      flex-basis: 100%;
    }
  `,
  template: `
    <section class="card funnel">
      <h2>{{ t().funnel }}</h2>
      <kv-count-table [corner]="t().week" [columns]="steps()" [rows]="weeks()" />
      <p class="muted small">{{ t().funnelNote }}</p>
    </section>
    <section class="card">
      <h2>{{ t().empty }}</h2>
      @if (searches().length) {
        <kv-count-table [corner]="t().search" [columns]="[t().times]" [rows]="searches()" />
      } @else {
        <p>{{ t().noEmpty }}</p>
      }
      <p class="muted small">{{ t().emptyNote }}</p>
    </section>
    <section class="card">
      <h2>{{ t().load }}</h2>
      <kv-count-table [corner]="t().curator" [columns]="[t().deals, t().taken, t().decisions]" [rows]="curators()" />
      <p class="muted small">{{ t().loadNote }}</p>
    </section>
  `,
})
export class MeasureCards {
  readonly measures = input.required<Measures>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(measureTexts);
  protected readonly steps = computed(() => STEPS.map((step) => this.t()[step]));
  /** The weeks before anything happened are left out. */
  protected readonly weeks = computed(() => {
    const rows = this.measures().funnel.map((week, index) => ({
      label: index === 0 ? this.t().thisWeek : this.t().weekOf(formatDate(week.week, this.language(), 'day')),
      counts: STEPS.map((step) => week[step]),
    }));
    const weeks = rows.slice(0, rows.findLastIndex(({ counts }, index) => index === 0 || counts.some(Boolean)) + 1);
    const totals = STEPS.map((step) => this.measures().funnel.reduce((sum, week) => sum + week[step], 0));
    return weeks.length > 1 ? [...weeks, { label: this.t().total, counts: totals }] : weeks;
  });
  protected readonly searches = computed(() =>
    this.measures().emptySearches.map((search) => ({ label: this.describe(search), counts: [search.count] })),
  );
  protected readonly curators = computed(() =>
    this.measures().curators.map(({ name, deals, taken, decisions }) => ({
      label: name || this.t().unnamed,
      counts: [deals, taken, decisions],
    })),
  );

  private describe({ filter, omitted }: AnonymousSearch): string {
    const isOnlyOmitted = groupsInUse(filter).length === 0 && omitted.length > 0;
    const kept = isOnlyOmitted ? [] : [describeFilter(filter, this.language())];
    return [...kept, ...omitted.map((part) => this.t()[part])].join(' · ');
  }
}
