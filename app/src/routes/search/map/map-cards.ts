import { afterRenderEffect, Component, ElementRef, inject, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close } from 'ionicons/icons';
import { map } from 'rxjs';
import { searchApi } from '#shared/search/search-api';
import type { SearchFilter } from '#shared/search/search-filter';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectTexts } from '../../../shared/language/current-language';
import { ListingCardView } from '../../../shared/listings/listing-card';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { searchTexts } from '../search-texts';
import { isPin, type Mark } from './merge-marks';
import { searchMapTexts } from './search-map-texts';

/** The mini card of a pin, or the list of all the premises at one point. */
@Component({
  selector: 'kv-map-cards',
  templateUrl: './map-cards.html',
  styleUrl: './map-cards.scss',
  imports: [IonIcon, ListingCardView, LoadMore, ReadState],
  host: { role: 'region', tabindex: '-1', '[attr.aria-label]': 't().chosen', '(keydown.escape)': 'close()' },
})
export class MapCards {
  readonly mark = input.required<Mark>();
  readonly filter = input.required<SearchFilter>();
  readonly closed = output();

  private readonly api = inject(Api);
  private opener: HTMLElement | null = null;
  protected readonly t = injectTexts(searchMapTexts);
  protected readonly search = injectTexts(searchTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly closeIcon = close;

  protected readonly cards = injectPagedRead((cursor) => {
    const mark = this.mark();
    if (!isPin(mark))
      return this.api.call(searchApi.list, { query: { ...this.filter(), bbox: mark.bbox, sort: 'price', cursor } });
    return this.api
      .call(searchApi.card, { params: { id: mark.id } })
      .pipe(map((card) => ({ items: [card], total: 1, nextCursor: null })));
  });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.mark();
      this.opener = document.activeElement as HTMLElement | null;
      host.focus({ preventScroll: true });
    });
  }

  protected close(): void {
    this.opener?.focus({ preventScroll: true });
    this.closed.emit();
  }
}
