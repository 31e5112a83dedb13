import { inject, Injectable } from '@angular/core';
import { Router, type CanActivateFn } from '@angular/router';
import { groupsInUse, type SearchFilter } from '#shared/search/search-filter';
import { screens } from '#shared/site/screens';
import { USUAL_SEARCH_KEY } from '#shared/site/first-screen';
import { Settings } from '../../services/device/settings';
import { filterFrom, keyOf, paramsOf } from '../../shared/search/filter-url';

const citiesOf = ({ city, cities, regions }: SearchFilter): SearchFilter => ({ city, cities, regions });

/** The city and deal kind that the seeker last chose on this device. */
@Injectable({ providedIn: 'root' })
export class UsualSearch {
  private readonly settings = inject(Settings);

  /** None on a first visit. */
  filter: SearchFilter | undefined;

  async restore(): Promise<void> {
    this.filter ??= await this.settings.read<SearchFilter>(USUAL_SEARCH_KEY);
  }

  /** Keeps only what the seeker changed: sorting somebody else's link is no choice of a city, nor is drawing an area. */
  follow(before: SearchFilter, after: SearchFilter): void {
    const isNewCity = keyOf(citiesOf(before)) !== keyOf(citiesOf(after)) && !after.polygon;
    const isNewKind = before.dealKind !== after.dealKind;
    if (!isNewCity && !isNewKind) return;
    this.remember({
      ...this.filter,
      ...(isNewCity && citiesOf(after)),
      ...(isNewKind && { dealKind: after.dealKind }),
    });
  }

  remember(filter: SearchFilter): void {
    this.filter = { ...citiesOf(filter), dealKind: filter.dealKind };
    void this.settings.write(USUAL_SEARCH_KEY, this.filter);
  }
}

/** A link with filters of its own is left as it is. */
export const startsWithUsualSearch: CanActivateFn = async ({ queryParams }) => {
  const [usual, router] = [inject(UsualSearch), inject(Router)];
  await usual.restore();
  if (groupsInUse(filterFrom(queryParams)).length > 0 || groupsInUse(usual.filter ?? {}).length === 0) return true;
  return router.createUrlTree([screens.search], { queryParams: { ...queryParams, ...paramsOf(usual.filter ?? {}) } });
};
