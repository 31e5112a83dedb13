import { Component, computed, inject, model } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark } from 'ionicons/icons';
import type { Texts } from '#shared/language/language';
import { defaultOrder, SORTS, type Order, type Sort } from '#shared/search/search-filter';
import { injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { LocationHint } from '../location-hint';
import { SearchState } from '../search-state';
import { sortInUse, sortNames } from './sorts';

const texts = { title: { en: 'Sort', ru: 'Сортировка' } } as const satisfies Texts;

@Component({
  selector: 'kv-sort-sheet',
  templateUrl: './sort-sheet.html',
  styleUrl: './sort-sheet.scss',
  imports: [IonIcon, Sheet, LocationHint, TextPipe],
})
export class SortSheet {
  readonly open = model.required<boolean>();

  private readonly state = inject(SearchState);
  protected readonly origin = this.state.origin;
  protected readonly t = injectTexts(texts);
  protected readonly checkmark = checkmark;
  protected readonly names = sortNames;
  protected readonly current = computed(() => sortInUse(this.state.query()));
  /** Only premises for sale have a yield. */
  protected readonly sorts = computed(() =>
    SORTS.filter((sort) => sort !== 'yield' || this.state.filter().dealKind !== 'rent' || sort === this.current().sort),
  );
  protected readonly orders = computed((): Order[] =>
    defaultOrder(this.current().sort) === 'asc' ? ['asc', 'desc'] : ['desc', 'asc'],
  );

  protected choose(sort: Sort, order?: Order): void {
    this.state.change({ sort, order });
    this.open.set(false);
  }
}
