import { Component, computed, inject, input } from '@angular/core';
import { RouterLink, type Params } from '@angular/router';
import { gitCompareOutline } from 'ionicons/icons';
import { catchError, defaultIfEmpty, forkJoin, map, of, throwError, type Observable } from 'rxjs';
import { investmentApi, type Scenario } from '#shared/investment/investment-api';
import type { Listing } from '#shared/listings/listing';
import { listingsApi } from '#shared/listings/listings-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { asFailure } from '../../services/api/api-failure';
import { injectRead } from '../../services/api/read';
import { Favourites } from '../../services/favourites';
import { MAX_COMPARED } from '../../shared/investment/comparison';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { Photo } from '../../shared/photos/photo';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { listingRows, scenarioRows } from './compared-rows';

const texts = {
  title: { en: 'Compare', ru: 'Сравнение' },
  best: { en: 'best', ru: 'лучшее значение' },
  legend: { en: 'The best value in a row is bold green.', ru: 'Лучшее значение в строке выделено жирным зелёным.' },
  cardsOnly: {
    en: 'Without a connection, only what the saved cards hold is compared.',
    ru: 'Без сети сравниваются только сведения из сохранённых карточек.',
  },
  tooFew: { en: 'Nothing to compare', ru: 'Сравнивать нечего' },
  advice: { en: 'Choose at least two that are still available.', ru: 'Выберите хотя бы два доступных варианта.' },
  choose: { en: 'Choose', ru: 'Выбрать' },
};

interface Column {
  title: string;
  path: string;
  query?: Params;
  photo?: string;
}

const idsIn = (list: string | undefined): string[] => [...new Set(list?.split(','))].slice(0, MAX_COMPARED);

/** Reads each id in the list, and leaves out those that have gone. */
function readEach<Item>(list: string | undefined, read: (id: string) => Observable<Item>): Observable<Item[]> {
  const orNothing = (error: unknown): Observable<Item[]> =>
    [400, 404].includes(asFailure(error).status) ? of([]) : throwError(() => error);
  const reads = idsIn(list).map((id) =>
    read(id).pipe(
      map((item) => [item]),
      catchError(orNothing),
    ),
  );
  return forkJoin(reads).pipe(
    map((found) => found.flat()),
    defaultIfEmpty([]),
  );
}

@Component({
  selector: 'kv-compare-page',
  imports: [EmptyState, Page, Photo, ReadState, RouterLink],
  templateUrl: './compare-page.html',
  styleUrl: './compare-page.scss',
})
export class ComparePage {
  readonly listings = input<string>();
  readonly scenarios = input<string>();

  private readonly api = inject(Api);
  private readonly favourites = inject(Favourites);
  private readonly language = injectLanguage();
  protected readonly t = injectTexts(texts);
  protected readonly icon = gitCompareOutline;
  protected readonly back = computed(() => (this.scenarios() ? '/scenarios' : '/favourites'));

  protected readonly compared = injectRead(
    (): Observable<{ listings: Listing[]; scenarios: Scenario[] }> =>
      forkJoin({
        listings: readEach(this.listings(), (id) => this.api.call(listingsApi.get, { params: { id } })),
        scenarios: readEach(this.scenarios(), (id) => this.api.call(investmentApi.get, { params: { id } })),
      }),
    { cache: () => ({ key: `compare ${this.scenarios() ?? this.listings() ?? ''}`, scope: 'private' }) },
  );

  /** Offline, listings that were never compared still have their saved cards. */
  protected readonly savedCards = computed(() => {
    const ids = this.compared.failure() && !this.compared.value() ? idsIn(this.listings()) : [];
    return ids.flatMap((id) => this.favourites.cardOf(id) ?? []);
  });

  protected readonly table = computed(() => {
    const { listings = this.savedCards(), scenarios = [] } = this.compared.value() ?? {};
    if (scenarios.length > 0) {
      const columns = scenarios.map(({ id, name, listingTitle }): Column => ({
        title: name || listingTitle,
        path: '/calculator',
        query: { scenario: id },
      }));
      return { columns, rows: scenarioRows(scenarios, this.language()) };
    }
    const columns = listings.map(({ id, title, photos }): Column => ({
      title,
      path: screens.listing(id),
      photo: photos[0],
    }));
    return { columns, rows: listingRows(listings, this.language()) };
  });
}
