import { Component, computed, inject, input, signal } from '@angular/core';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { rereadOnDealChange } from '../../services/deal-changes';
import { BarChart } from '../../shared/charts/bar-chart';
import type { BarSeries } from '../../shared/charts/draw-bars';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { NumberPipe } from '../../shared/language/pipes';
import { ReadState } from '../../shared/states/read-state';
import { cabinetTexts } from './cabinet-texts';

const MEASURES = ['views', 'favourites', 'requests'] as const;

/** Thirty days of one listing, or of them all. Each total is a button that charts it. */
@Component({
  selector: 'kv-interest-chart',
  imports: [BarChart, ReadState, NumberPipe],
  styleUrl: './interest-chart.scss',
  template: `
    <h2>{{ t().last30Days }}</h2>
    <kv-read-state [read]="interest" shape="text" />
    @if (interest.value()) {
      <div class="totals">
        @for (each of totals(); track each.measure) {
          <button [attr.aria-pressed]="measure() === each.measure" (click)="measure.set(each.measure)">
            <span class="small">{{ t()[each.measure] }}</span>
            <span class="price">{{ each.total | number }}</span>
          </button>
        }
      </div>
      <kv-bar-chart [label]="t()[measure()] + '. ' + t().last30Days" [labels]="labels()" [series]="series()" />
    }
  `,
})
export class InterestChart {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  readonly listingId = input<string>();
  protected readonly t = injectTexts(cabinetTexts);
  protected readonly measure = signal<(typeof MEASURES)[number]>('views');
  protected readonly interest = injectRead(() =>
    this.api.call(cabinetApi.interest, { query: { listingId: this.listingId() } }),
  );
  private readonly days = computed(() => this.interest.value()?.days ?? []);

  protected readonly totals = computed(() =>
    MEASURES.map((measure) => ({ measure, total: this.days().reduce((sum, day) => sum + day[measure], 0) })),
  );
  protected readonly labels = computed(() => {
    const format = new Intl.DateTimeFormat(this.language(), { day: 'numeric', month: 'short', timeZone: 'UTC' });
    return this.days().map(({ day }) => format.format(new Date(day)));
  });
  protected readonly series = computed((): BarSeries[] => [
    { name: this.t()[this.measure()], values: this.days().map((day) => day[this.measure()]), tone: 'action' },
  ]);

  constructor() {
    rereadOnDealChange(this.interest.reload);
  }
}
