import { SearchFilter, withoutGroup, type FilterName } from '#shared/search/search-filter';

export type UrlParams = Record<string, string>;

/** A filter as query parameters, in one order. The device's position is never among them. */
export function paramsOf(filter: SearchFilter): UrlParams {
  const names = (Object.keys(SearchFilter.shape) as FilterName[]).filter((name) => name !== 'lat' && name !== 'lon');
  return Object.fromEntries(
    names.map((name) => [name, String(filter[name] ?? '')] as const).filter(([, text]) => text),
  );
}

/** A distance counts from the point of the saved search that it came with, so the link names that search. */
export function linkTo(filter: SearchFilter, savedId: string | undefined): UrlParams {
  return { ...paramsOf(filter), ...(savedId && filter.maxDistanceKm && { saved: savedId }) };
}

/** A building's units lie at one point and are listed by floor, so distance and the sort mean nothing there. */
export function withinBuilding(filter: SearchFilter): SearchFilter {
  return { ...withoutGroup(filter, 'distance'), sort: undefined, order: undefined };
}

export function keyOf(filter: SearchFilter): string {
  return new URLSearchParams(paramsOf(filter)).toString();
}

/** A link may be old or mistyped: it gives the filters that can be read, and the rest are dropped. */
export function filterFrom(params: Readonly<Record<string, unknown>>): SearchFilter {
  // Any position will do: distance filters wait for the device's.
  const given: Record<string, unknown> = { ...params, lat: 0, lon: 0 };
  const { data, error } = SearchFilter.safeParse(given);
  if (data) return { ...data, lat: undefined, lon: undefined };
  const wrong = error.issues.map(({ path }) => path[0]);
  return filterFrom(Object.fromEntries(Object.entries(given).filter(([name]) => !wrong.includes(name))));
}
