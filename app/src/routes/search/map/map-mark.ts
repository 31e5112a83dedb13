import { Component, computed, inject, input, output } from '@angular/core';
import { isInBox } from '#shared/search/geometry';
import { injectTexts } from '../../../shared/language/current-language';
import { MapMarker } from '../../../shared/map/map-marker';
import { shortMoney } from '../../../shared/search/short-money';
import { SearchState } from '../search-state';
import { searchTexts } from '../search-texts';
import { isPin, type Mark } from './merge-marks';
import { searchMapTexts } from './search-map-texts';

const LONGEST_COUNT = 9999;

/** A listing's price, or a cluster's count. It lights up when chosen, and with its card in the list. */
@Component({
  selector: 'kv-map-mark',
  template: `
    <kv-map-marker [point]="mark()" [raised]="isLit()">
      <button
        type="button"
        [class]="pin() ? 'price-mark' : 'cluster-mark'"
        [class.lit]="isLit()"
        [attr.aria-label]="words().label"
        (click)="opened.emit()"
        (mouseenter)="state.highlighted.set(pin())"
        (mouseleave)="state.highlighted.set(undefined)"
      >
        <span>{{ words().text }}</span>
      </button>
    </kv-map-marker>
  `,
  styleUrl: '../../../shared/map/map-mark.scss',
  imports: [MapMarker],
})
export class MapMark {
  readonly mark = input.required<Mark>();
  readonly chosen = input.required<boolean>();
  readonly opened = output();

  private readonly t = injectTexts(searchMapTexts);
  private readonly search = injectTexts(searchTexts);
  protected readonly state = inject(SearchState);
  protected readonly pin = computed(() => [this.mark()].find(isPin));

  protected readonly words = computed(() => {
    const mark = this.mark();
    if (isPin(mark)) {
      const { from, perMonth } = this.t();
      const price = mark.priceFrom === undefined ? shortMoney(mark.price) : `${from} ${shortMoney(mark.priceFrom)}`;
      return { text: price + (mark.dealKind === 'rent' ? perMonth : '') };
    }
    return {
      text: mark.count > LONGEST_COUNT ? shortMoney(mark.count) : mark.count,
      label: this.search().found(mark.count),
    };
  });

  protected readonly isLit = computed(() => {
    const [mark, listing] = [this.mark(), this.state.highlighted()];
    return this.chosen() || (!!listing && (isPin(mark) ? mark.id === listing.id : isInBox(listing, mark.bbox)));
  });
}
