import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Market } from '#shared/investment/market';
import { percentAboveMedian } from '#shared/investment/median-gap';
import { countEn, countRu } from '#shared/language/plural';
import { injectTexts } from '../../../shared/language/current-language';
import { MoneyPipe, PricePerM2Pipe } from '../../../shared/language/pipes';
import { paramsOf } from '../../../shared/search/filter-url';

const texts = {
  heading: { en: 'Against the market', ru: 'Цена на фоне рынка' },
  position: {
    en: (gap: number) => (gap === 0 ? 'At the median' : `${Math.abs(gap)}% ${gap < 0 ? 'below' : 'above'} the median`),
    ru: (gap: number) =>
      gap === 0 ? 'На уровне медианы' : `На ${Math.abs(gap)}\u00a0% ${gap < 0 ? 'ниже' : 'выше'} медианы`,
  },
  lower: { en: 'lower quartile', ru: 'нижний квартиль' },
  median: { en: 'median', ru: 'медиана' },
  upper: { en: 'upper quartile', ru: 'верхний квартиль' },
  similar: {
    en: (count: number, km: number) => `${countEn(count, 'similar listing')} within ${km} km`,
    ru: (count: number, km: number) =>
      `${countRu(count, 'похожее объявление', 'похожих объявления', 'похожих объявлений')} в радиусе ${km}\u00a0км`,
  },
  asking: {
    en: 'These are asking prices per m², not prices of deals.',
    ru: 'Это цены предложения за м², а не цены сделок.',
  },
  signed: { en: 'Median of signed deals', ru: 'Медиана подписанных сделок' },
  signedBy: {
    en: (owners: number, km: number) =>
      `Deals of ${owners} or more owners within ${km} km, in two years. Rounded, so that no deal’s price is given away.`,
    ru: (owners: number, km: number) =>
      `Сделки ${owners} и более собственников в радиусе ${km}\u00a0км за два года. Округлено, чтобы не раскрыть ни одну цену.`,
  },
  tooFew: {
    en: 'There are fewer than five similar listings nearby, too few to compare.',
    ru: 'Рядом меньше пяти похожих объявлений: для сравнения этого мало.',
  },
};

@Component({
  selector: 'kv-market-position',
  imports: [MoneyPipe, PricePerM2Pipe, RouterLink],
  host: { class: 'card' },
  styleUrl: './market-position.scss',
  template: `
    <h2>{{ t().heading }}</h2>
    @if (similar(); as similar) {
      <p class="row">
        <b>{{ t().position(gapPct()) }}</b>
        <span>{{ pricePerM2() | pricePerM2 }}</span>
      </p>
      <div class="scale" aria-hidden="true"><i [style.left.%]="markAt()"></i></div>
      <dl>
        @for (mark of marks; track mark) {
          <div>
            <dt class="small muted">{{ t()[mark] }}</dt>
            <dd>{{ similar.pricePerM2[mark] | money }}</dd>
          </div>
        }
      </dl>
      <a class="link" routerLink="/search" [queryParams]="query()">{{
        t().similar(similar.count, similar.radiusKm)
      }}</a>
      <p class="small muted">{{ t().asking }}</p>
    } @else {
      <p class="muted">{{ t().tooFew }}</p>
    }
    @if (signed(); as signed) {
      <p class="row">
        <b>{{ t().signed }}</b>
        <span>≈&nbsp;{{ signed.pricePerM2 | pricePerM2 }}</span>
      </p>
      <p class="small muted">{{ t().signedBy(signed.ownersAtLeast, signed.radiusKm) }}</p>
    }
  `,
})
export class MarketPosition {
  readonly similar = input.required<Market['similar']>();
  readonly signed = input<Market['signed']>();
  readonly pricePerM2 = input.required<number>();

  protected readonly t = injectTexts(texts);
  protected readonly marks = ['lower', 'median', 'upper'] as const;
  private readonly median = computed(() => this.similar()?.pricePerM2.median ?? 0);
  protected readonly gapPct = computed(() => percentAboveMedian(this.pricePerM2(), this.median()));
  /** Search measures a distance from the device, so the listing's neighbourhood goes as a circle of its own. */
  protected readonly query = computed(() => {
    const { lat = 0, lon = 0, maxDistanceKm = 0, ...alike } = this.similar()?.filter ?? {};
    return paramsOf({ ...alike, circle: [lon, lat, maxDistanceKm] });
  });

  /** The quartiles stand at a sixth and five sixths of the scale, and the median in the middle. */
  protected readonly markAt = computed(() => {
    const offset = this.pricePerM2() - this.median();
    const quartile = this.similar()?.pricePerM2[offset < 0 ? 'lower' : 'upper'] ?? 0;
    const share = offset / Math.max(Math.abs(quartile - this.median()), 1);
    return Math.min(Math.max(50 + (share * 100) / 3, 2), 98);
  });
}
