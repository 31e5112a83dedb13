import { expect } from 'vitest';
import { FEATURES } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import { moscowDay } from '#shared/time/moscow';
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

/** Sums the angles that the edges span from the point: a whole turn or more is inside. */
function inPolygon({ lat, lon }: Row, polygon: number[]) {
  const eastward = (degrees: number) => (degrees < -90 ? degrees + 360 : degrees);
  const corners = polygon.flatMap((x, at) => (at % 2 ? [] : [[eastward(x) - eastward(lon), polygon[at + 1]! - lat]]));
  const angles = corners.map(([x = 0, y = 0], at) => {
    const [nextX = 0, nextY = 0] = corners[(at + 1) % corners.length]!;
    return Math.atan2(x * nextY - y * nextX, x * nextX + y * nextY);
  });
  return Math.abs(angles.reduce((sum, angle) => sum + angle)) > Math.PI;
}

function inPlaces(
  row: Row,
  { regions = [], cities = [], districts = [], metroStations = [], streets = [] }: SearchFilter,
) {
  const hasName = (list: string[], name?: string | null) =>
    list.includes(`${name}`) || list.includes(`${row.city}/${name}`);
  return (
    [regions, cities, districts, metroStations, streets].flat().length === 0 ||
    regions.includes(`${row.region}`) ||
    cities.includes(row.city) ||
    hasName(districts, row.district) ||
    hasName(metroStations, row.metroStation) ||
    hasName(streets, row.address.split(', ')[1])
  );
}

function isSuited(row: Row, { suits, suitsUnknown }: SearchFilter) {
  const test = (value: number | null, from?: number, to?: number) => (value === null ? null : within(value, from, to));
  const isFinished = row.condition && ['finished', 'furnished'].includes(row.condition);
  const needs = {
    cafe: [
      row.areaM2 >= 30,
      test(row.powerKw, 20),
      test(row.ceilingM, 2.7),
      row.waterAndDrain,
      row.extraction,
      row.separateEntrance,
    ],
    shop: [row.areaM2 >= 15, test(row.floor, 0, 1), test(row.powerKw, 5), row.separateEntrance, row.shopWindows],
    pickup: [row.areaM2 >= 20, test(row.floor, 0, 1), row.separateEntrance],
    office: [test(row.floor, 1), test(row.ceilingM, 2.5), isFinished],
    storage: [test(row.floor, undefined, 1), test(row.ceilingM, 4), row.loadingGate],
  };
  return !suits || needs[suits].every((isMet) => isMet ?? suitsUnknown);
}

const smallestPart = ({ minAreaM2, areaM2 }: Row) => Math.min(minAreaM2 ?? areaM2, areaM2);

/** Tries the whole, the smallest part, and each part that just reaches a lower bound. */
function hasPart(row: Row, filter: SearchFilter) {
  const bounded = [
    [row.areaM2, filter.areaFrom, filter.areaTo],
    [row.price, filter.priceFrom, filter.priceTo],
    [Number(row.allInPrice), filter.allInPriceFrom, filter.allInPriceTo],
  ] as const;
  const nearly = (value: number, from = 0, to = Infinity) => within(value, from * (1 - 1e-13), to * (1 + 1e-13));
  const sizes = [row.areaM2, smallestPart(row), ...bounded.map(([whole, from = 0]) => (row.areaM2 * from) / whole)];
  return sizes.some(
    (size) =>
      nearly(size, smallestPart(row), row.areaM2) &&
      bounded.every(([whole, from, to]) => nearly((whole / row.areaM2) * size, from, to)),
  );
}

export function matching(rows: Row[], filter: SearchFilter, now: Date) {
  const same = <Value>(wanted: Value | undefined, value: Value) => wanted === undefined || wanted === value;
  const among = (wanted: unknown[] | undefined, value: unknown) => !wanted?.length || wanted.includes(value);
  const yearlyRate = (row: Row) => (row.dealKind === 'rent' ? Math.round((row.price * 12) / row.areaM2) : null);
  return rows.filter(
    (row) =>
      same(filter.dealKind, row.dealKind) &&
      same(filter.city, row.city) &&
      same(filter.metroStation, row.metroStation) &&
      same(filter.street, row.address.split(', ')[1]) &&
      same(filter.offeredBy, row.offeredBy ?? 'owner') &&
      same(filter.tenanted, row.dealKind === 'sale' && Boolean(row.tenantRent || row.tenantLeaseEnd)) &&
      among(filter.types, row.type) &&
      among(filter.buildingClasses, row.buildingClass) &&
      among(filter.conditions, row.condition) &&
      (filter.checks ?? []).every((kind) => kind in row.checks) &&
      inPlaces(row, filter) &&
      isSuited(row, filter) &&
      within(row.floor, filter.floorFrom, filter.floorTo) &&
      within(yearlyRate(row), filter.yearlyRateFrom, filter.yearlyRateTo) &&
      (!filter.circle || kilometres(row, { lon: filter.circle[0], lat: filter.circle[1] }) <= filter.circle[2]) &&
      (!filter.polygon || inPolygon(row, filter.polygon)) &&
      FEATURES.every((feature) => !filter.features?.includes(feature) || row[feature]) &&
      hasPart(row, filter) &&
      (!filter.availableFrom ||
        [filter.availableFrom, moscowDay(now)].some((day) => (row.availableFrom ?? '') <= day)) &&
      within(row.pricePerM2, filter.pricePerM2From, filter.pricePerM2To) &&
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
    if (sort === 'yield') return row.yieldPct ?? sign * Number.MAX_VALUE;
    return sort === 'newest' ? Date.parse(row.publishedAt) : Number(row[sort === 'area' ? 'areaM2' : sort]);
  };
  const isDescending = filter.order ? filter.order === 'desc' : ['newest', 'popularity', 'yield'].includes(sort);
  const sign = isDescending ? -1 : 1;
  return rows.toSorted((a, b) => sign * (key(a) - key(b)) || (a.id < b.id ? -1 : 1)).map(({ id }) => id);
}

/** Each building's first row in the order, with the ranges of all its rows. Any other row stands alone. */
export function groupedCards(rows: Row[], filter: SearchFilter) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const sorted = sortedIds(rows, filter).map((id) => byId.get(id)!);
  return [...Map.groupBy(sorted, (row) => row.buildingId ?? row.id).values()].map((units) => {
    const { id, buildingId, dealKind } = units[0]!;
    if (!buildingId) return { id, unitCount: undefined };
    const priced = units.filter((row) => row.dealKind === dealKind);
    return {
      id,
      unitCount: units.length,
      areaFrom: Math.min(...units.map(smallestPart)),
      areaTo: Math.max(...units.map(({ areaM2 }) => areaM2)),
      priceFrom: expect.closeTo(
        Math.min(...priced.map((row) => (row.price / row.areaM2) * smallestPart(row))),
        1,
      ) as number,
      priceTo: Math.max(...priced.map(({ price }) => price)),
    };
  });
}
