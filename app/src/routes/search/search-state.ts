import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { withoutGroup, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';
import type { MapPin } from '#shared/search/search-results';
import { DeviceLocation } from '../../services/device/device-location';
import { filterFrom, keyOf, linkTo, type UrlParams } from '../../shared/search/filter-url';
import { injectSavedPoint } from './saved-point';
import { UsualSearch } from './usual-search';

const PATH = '/search';
const isSearch = (url: string): boolean => url.split(/[?#]/)[0] === PATH;

export const sameSearch = (one: SearchFilter, other: SearchFilter): boolean =>
  keyOf(one) === keyOf(other) && one.lat === other.lat && one.lon === other.lon;

/** What the seeker is looking for. It lives in the URL, and outlasts visits to other screens. */
@Injectable()
export class SearchState {
  private readonly router = inject(Router);
  private readonly location = inject(DeviceLocation);
  private readonly usual = inject(UsualSearch);
  private readonly chosen = signal<SearchFilter>({}, { equal: sameSearch });
  private readonly wantsMap = signal(false);
  private readonly savedId = signal<string | undefined>(undefined);

  readonly saved = injectSavedPoint(this.savedId);
  /** Where distance counts from. */
  readonly origin = computed(() => (this.saved.id() ? this.saved.point() : this.location.position()));

  /** As chosen, without the position. */
  readonly filter = this.chosen.asReadonly();
  readonly isMapShown = this.wantsMap.asReadonly();
  /** As the server is asked. */
  readonly query = computed(() => this.located(this.filter()), { equal: sameSearch });
  /** The listing under the pointer, in the list or on the map. */
  readonly highlighted = signal<MapPin | undefined>(undefined);

  constructor() {
    const arriving = this.router.currentNavigation()?.finalUrl;
    this.readUrl(arriving ? this.router.serializeUrl(arriving) : this.router.url);
    this.router.events.pipe(takeUntilDestroyed()).subscribe((event) => {
      if (event instanceof NavigationEnd) this.readUrl(event.urlAfterRedirects);
    });
    effect(() => {
      const { maxDistanceKm, sort } = this.filter();
      if (maxDistanceKm !== undefined || sort === 'distance') untracked(() => void this.location.refresh());
    });
  }

  /** Without an origin, the distance filter and sort are left out. */
  private located(filter: SearchFilter): SearchFilter {
    const origin = this.origin();
    if (origin) return { ...filter, lat: origin.lat, lon: origin.lon };
    return {
      ...withoutGroup(filter, 'distance'),
      ...(filter.sort === 'distance' && { sort: undefined, order: undefined }),
    };
  }

  set(filter: SearchFilter, isMapShown = this.isMapShown()): void {
    // A late keystroke or the end of a map's glide must not call back a seeker who has just opened a listing.
    const heading = this.router.currentNavigation()?.extractedUrl;
    if (!isSearch(heading ? this.router.serializeUrl(heading) : this.router.url)) return;

    this.usual.follow(this.filter(), filter);
    const queryParams = { ...linkTo(filter, this.savedId()), ...(isMapShown && { view: 'map' }) };
    this.follow(queryParams);
    void this.router.navigate([PATH], { queryParams, replaceUrl: true });
  }

  change(part: SearchFilter): void {
    this.set({ ...this.filter(), ...part });
  }

  drop(group: FilterGroup): void {
    this.set(withoutGroup(this.filter(), group));
  }

  reset(): void {
    const { sort, order } = this.filter();
    this.set({ sort, order });
  }

  showMap(isShown: boolean): void {
    this.set(this.filter(), isShown);
  }

  private readUrl(url: string): void {
    if (isSearch(url)) this.follow(this.router.parseUrl(url).queryParams);
  }

  private follow(params: UrlParams): void {
    this.chosen.set(filterFrom(params));
    this.savedId.set(params['saved']);
    this.wantsMap.set(params['view'] === 'map');
  }
}
