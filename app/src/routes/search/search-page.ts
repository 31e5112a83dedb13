import { Component, computed, inject, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { list, map, bookmarkOutline, swapVertical } from 'ionicons/icons';
import { searchApi } from '#shared/search/search-api';
import { groupsInUse } from '#shared/search/search-filter';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { Connectivity } from '../../services/device/connectivity';
import { commonTexts } from '../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { replaceFirstPaint } from '../../shared/layout/first-paint';
import { Page } from '../../shared/layout/page';
import { injectIsWide } from '../../shared/layout/viewport';
import { keyOf } from '../../shared/search/filter-url';
import { ReadState } from '../../shared/states/read-state';
import { injectRenderSteps } from '../../utils/render-steps';
import { FilterSheet } from './filters/filter-sheet';
import { QuickFilters, type FilterSection } from './filters/quick-filters';
import { MarketHeading } from './intro/market-heading';
import { injectServedMarket } from './intro/served-market';
import { Welcome } from './intro/welcome';
import { injectLastSearch } from './last-search';
import { SearchMap } from './map/search-map';
import { NoMatches } from './results/no-matches';
import { ResultList } from './results/result-list';
import { SaveSearchSheet } from './save-search-sheet';
import { SearchBox } from './search-box';
import { SearchState } from './search-state';
import { searchTexts } from './search-texts';
import { SortSheet } from './sorting/sort-sheet';
import { sortInUse, sortNames } from './sorting/sorts';

@Component({
  selector: 'kv-search-page',
  templateUrl: './search-page.html',
  styleUrl: './search-page.scss',
  providers: [SearchState],
  imports: [
    IonIcon,
    Page,
    ReadState,
    SearchBox,
    QuickFilters,
    Welcome,
    MarketHeading,
    ResultList,
    NoMatches,
    SearchMap,
    FilterSheet,
    SortSheet,
    SaveSearchSheet,
  ],
})
export class SearchPage {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  protected readonly state = inject(SearchState);
  protected readonly t = injectTexts(searchTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly icons = { list, map, bookmarkOutline, swapVertical };
  protected readonly isWide = injectIsWide();
  protected readonly step = injectRenderSteps(2);

  protected readonly results = injectPagedRead(
    (cursor) =>
      this.state.saved.isAwaited()
        ? null
        : this.api.call(searchApi.list, { query: { ...this.state.query(), group: 'building', cursor } }),
    {
      keepPrevious: true,
      cache: () => ({ key: `search${this.state.saved.id() ?? ''}?${keyOf(this.state.query())}`, scope: 'public' }),
    },
  );

  protected readonly lastSearch = injectLastSearch(this.results);

  protected readonly market = injectServedMarket();
  protected readonly isMarketHidden = signal(false);
  protected readonly isEmptyEverywhere = computed(
    () =>
      this.results.value()?.total === 0 && !this.results.isOutdated() && groupsInUse(this.state.query()).length === 0,
  );

  protected readonly section = signal<FilterSection>('all');
  protected readonly isFiltering = signal(false);
  protected readonly isSorting = signal(false);
  protected readonly isSaving = signal(false);
  protected readonly isSheetWanted = computed(() => this.isFiltering() || this.isSorting() || this.isSaving());
  /** The sheets' code waits for a sign of interest, so that it never delays the first results. */
  protected readonly isTouched = signal(false);
  protected readonly isOnline = inject(Connectivity).online;
  protected readonly hasMapFailed = signal(false);
  protected readonly hasMap = computed(() => !this.hasMapFailed() && (this.isWide() || this.state.isMapShown()));
  protected readonly hasList = computed(() => this.isWide() || !this.hasMap());

  protected readonly sortName = computed(() => {
    const { sort, order } = sortInUse(this.state.query());
    return sortNames[sort][order][this.language()];
  });

  constructor() {
    replaceFirstPaint(() => this.results.loading() || this.results.items().length > 0);
  }

  protected openFilters(section: FilterSection): void {
    this.section.set(section);
    this.isFiltering.set(true);
  }

  /** A browser does not fetch a failed script again until the page reloads. The search is in the URL. */
  protected restart(): void {
    location.reload();
  }

  protected showMap(isShown: boolean): void {
    this.hasMapFailed.set(false);
    this.state.showMap(isShown);
  }
}
