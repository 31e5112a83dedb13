import { FEATURES } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import type { ListingRow } from '../../src/shared/database/tables/listings.ts';

/** Search, written the slow and obvious way, with none of the server's code. */
export type Row = ListingRow & { lat: number; lon: number; price: number; areaM2: number; publishedAt: string };

export const WORD_FAMILIES = [
  ['пандус', 'пандусы', 'пандусом'],
  ['тёплый', 'теплая', 'ТЕПЛОГО'],
  ['подвал', 'подвале'],
  ['участок', 'участка'],
  ['витрина', 'витрины', 'витрин'],
  ['loft'],
];

const plain = (word: string) => word.toLowerCase().replaceAll('ё', 'е');

function hasWords({ description }: Row, q: string) {
  const own = description.split(' ').map(plain);
  return q.split(' ').every((word, index, all) => {
    const forms = WORD_FAMILIES.find((family) => family.includes(word))?.map(plain) ?? [];
    return own.some((each) => forms.includes(each) || (index === all.length - 1 && each.startsWith(plain(word))));
  });
}

function kilometres(row: Row, { lat = 0, lon = 0 }: SearchFilter) {
  const rad = Math.PI / 180;
  const half = (degrees: number) => Math.sin((degrees * rad) / 2) ** 2;
  return (
    12_742 *
    Math.asin(Math.sqrt(half(row.lat - lat) + Math.cos(lat * rad) * Math.cos(row.lat * rad) * half(row.lon - lon)))
  );
}

function within(value: number | null, from?: number, to?: number) {
  return (
    (from === undefined || (value !== null && value >= from)) && (to === undefined || (value !== null && value <= to))
  );
}

function inView({ lat, lon }: Row, [west, south, east, north]: number[] & NonNullable<SearchFilter['bbox']>) {
  const onEitherSide = within(lon, west) || within(lon, undefined, east);
  return within(lat, south, north) && (west > east ? onEitherSide : within(lon, west, east));
}

export function matching(rows: Row[], filter: SearchFilter, now: Date) {
  const same = <Value>(wanted: Value | undefined, value: Value) => wanted === undefined || wanted === value;
  return rows.filter(
    (row) =>
      same(filter.dealKind, row.dealKind) &&
      same(filter.city, row.city) &&
      same(filter.metroStation, row.metroStation) &&
      same(filter.street, row.address.split(', ')[1]) &&
      same(filter.tenanted, row.dealKind === 'sale' && Boolean(row.tenantRent || row.tenantLeaseEnd)) &&
      (!filter.types?.length || filter.types.some((type) => type === row.type)) &&
      FEATURES.every((feature) => !filter.features?.includes(feature) || row[feature]) &&
      within(row.areaM2, filter.areaFrom, filter.areaTo) &&
      within(row.price, filter.priceFrom, filter.priceTo) &&
      within(row.pricePerM2, filter.pricePerM2From, filter.pricePerM2To) &&
      within(row.allInPrice, filter.allInPriceFrom, filter.allInPriceTo) &&
      within(row.popularity, filter.minPopularity) &&
      within(row.powerKw, filter.minPowerKw) &&
      within(row.ceilingM, filter.minCeilingM) &&
      within(row.yieldPct, filter.minYieldPct) &&
      within(row.metroMinutes, undefined, filter.maxMetroMinutes) &&
      within(kilometres(row, filter), undefined, filter.maxDistanceKm) &&
      within((now.getTime() - Date.parse(row.publishedAt)) / 86_400_000, undefined, filter.addedWithinDays) &&
      (!filter.bbox || inView(row, filter.bbox)) &&
      (!filter.q || hasWords(row, filter.q)),
  );
}

export function sortedIds(rows: Row[], filter: SearchFilter) {
  const { sort = 'newest' } = filter;
  const key = (row: Row) => {
    if (sort === 'distance') return kilometres(row, filter);
    return sort === 'newest' ? Date.parse(row.publishedAt) : Number(row[sort === 'area' ? 'areaM2' : sort]);
  };
  const isDescending = filter.order ? filter.order === 'desc' : sort === 'newest' || sort === 'popularity';
  const sign = isDescending ? -1 : 1;
  return rows.toSorted((a, b) => sign * (key(a) - key(b)) || (a.id < b.id ? -1 : 1)).map(({ id }) => id);
}
