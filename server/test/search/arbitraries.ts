import * as fc from 'fast-check';
import { DEAL_KINDS, EMPTY_FACTS, FEATURES, PROPERTY_TYPES } from '#shared/listings/listing-facts';
import { derivedPrices } from '#shared/listings/prices';
import type { Box } from '#shared/search/geometry';
import { BUILDING_CLASSES, CONDITIONS, SORTS, type SearchFilter } from '#shared/search/search-filter';
import { DAY, shifted } from '#shared/time/durations';
import { BUSINESSES } from '#shared/trust/business-profiles';
import { WORD_FAMILIES } from './reference.ts';

export const NOW = '2027-03-01T12:00:00.000Z';

const CITIES = [
  { region: 'Москва', city: 'Москва', lat: 55.75, lon: 37.62 },
  { region: 'Московская область', city: 'Москва', lat: 55.7, lon: 37.5 },
  { region: 'Калининградская область', city: 'Калининград', lat: 54.71, lon: 20.51 },
  { region: 'Чукотский автономный округ', city: 'Эгвекинот', lat: 66.3, lon: 179.97 },
];
const STREETS = ['улица Мира', 'Речной проезд', 'Лесная улица'];
const DISTRICTS = ['Центральный район', 'Заречье', 'Сокол'];
const STATIONS = ['Сокол', 'Аэропорт'];

/** Values come from short lists, so ties and values exactly on a bound are common. Single precision would merge some. */
const steps = (count: number, step: number, first = step) => fc.nat(count - 1).map((index) => first + index * step);
const price = fc.oneof(steps(60, 250_000), steps(5, 0.01, 16_777_216));
const area = steps(50, 10.1);
const small = steps(8, 1);
const orNull = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });
const floor = steps(5, 1, -1);
const checks = fc.subarray(['ownership', 'photos'] as const);
const mostlyTrue = fc.constantFrom(true, true, true, false, null);
const word = fc.constantFrom(...WORD_FAMILIES.flat());

const day = fc.constantFrom('2027-02-01', '2027-03-01', '2027-03-02', '2199-12-31');

/** Their units lie anywhere, so that one building spans shards and deal kinds. */
export const BUILDING_IDS = Array.from({ length: 300 }, (_, at) => `00000000-0000-4000-8000-${100_000_000_000 + at}`);
const buildingId = fc.oneof(
  fc.constant(null),
  fc.constant(null),
  fc.constantFrom(...BUILDING_IDS.slice(0, 8)),
  fc.constantFrom(...BUILDING_IDS),
);

const place = fc
  .tuple(fc.constantFrom(...CITIES), fc.nat(12), fc.nat(12))
  .map(([{ lat, lon, ...names }, north, east]) => {
    const unwrapped = lon + east * 0.00731;
    return { ...names, lat: lat + north * 0.00417, lon: unwrapped > 180 ? unwrapped - 360 : unwrapped };
  });

export const anyListing = fc
  .record({
    place,
    type: fc.constantFrom(...PROPERTY_TYPES),
    dealKind: fc.constantFrom(...DEAL_KINDS),
    description: fc.array(word, { maxLength: 4 }).map((words) => words.join(' ')),
    address: fc.constantFrom(...STREETS).map((street) => `Россия, ${street}, 1`),
    metroStation: orNull(fc.constantFrom(...STATIONS)),
    district: orNull(fc.constantFrom(...DISTRICTS)),
    metroMinutes: orNull(small),
    floor: orNull(floor),
    buildingClass: orNull(fc.constantFrom(...BUILDING_CLASSES)),
    condition: orNull(fc.constantFrom(...CONDITIONS)),
    checks: checks.map((kinds) => Object.fromEntries(kinds.map((kind) => [kind, NOW]))),
    separateEntrance: mostlyTrue,
    shopWindows: mostlyTrue,
    waterAndDrain: mostlyTrue,
    loadingGate: mostlyTrue,
    areaM2: area,
    minAreaM2: fc.oneof(fc.constant(null), fc.constant(null), steps(20, 10.1)),
    availableFrom: fc.oneof(fc.constant(null), day),
    buildingId,
    price,
    vat: fc.constantFrom('added', 'none'),
    powerKw: orNull(fc.oneof(small, steps(3, 10))),
    ceilingM: orNull(small),
    offeredBy: orNull(fc.constantFrom('owner', 'agent')),
    tenantRent: orNull(steps(4, 20_000, 0)),
    tenantLeaseEnd: fc.constantFrom(null, null, '2031-05-01'),
    parking: orNull(fc.boolean()),
    extraction: orNull(fc.boolean()),
    popularity: fc.oneof(fc.constant(0), steps(40, 1)),
    publishedAt: steps(80, DAY / 2, 0).map((age) => shifted(NOW, -age)),
  })
  .map(({ place, ...facts }) => ({ ...facts, ...place, ...derivedPrices({ ...EMPTY_FACTS, ...facts }) }));

export const anyId = fc.noBias(fc.uuid());

export const anyBox = fc.oneof(
  fc.constantFrom<Box>([-180, -90, 180, 90], [19, 41, -169, 82], [38, 0, 37.6, 80]),
  fc.tuple(place, place).map(([a, b]): Box => [a.lon, Math.min(a.lat, b.lat), b.lon, Math.max(a.lat, b.lat)]),
);

/** Corners in any order, so that edges cross. They lie off the listings' grid, where rounding cannot decide. */
const anyPolygon = fc
  .tuple(
    fc.constantFrom(...CITIES),
    fc.array(fc.tuple(fc.nat(9999), fc.nat(9999)), { minLength: 3, maxLength: 12 }),
    fc.constantFrom(1, 1, 4),
  )
  .map(([{ lat, lon }, corners, scale]) =>
    corners.flatMap(([east, north]) => {
      const unwrapped = lon + (east * 1.3e-5 - 0.02) * scale + Math.PI * 1e-6;
      return [unwrapped > 180 ? unwrapped - 360 : unwrapped, lat + (north * 7e-6 - 0.01) * scale + Math.E * 1e-6];
    }),
  );

const cityNames = [...new Set(CITIES.map(({ city }) => city))];
const some = (names: string[]) => fc.subarray(names, { maxLength: 2 });
const inAnyCity = (names: string[]) =>
  some([...names, ...cityNames.flatMap((city) => names.map((name) => `${city}/${name}`))]);

const anyPlaces = fc.record(
  {
    regions: some(CITIES.map(({ region }) => region)),
    cities: some(cityNames),
    districts: inAnyCity(DISTRICTS),
    metroStations: inAnyCity(STATIONS),
    streets: inAnyCity(STREETS),
  },
  { requiredKeys: [] },
);

const range = (name: string, value: fc.Arbitrary<number>): fc.Arbitrary<SearchFilter>[] => [
  fc.oneof(
    value.map((from) => ({ [`${name}From`]: from })),
    fc.tuple(value, value).map((pair) => ({ [`${name}From`]: Math.min(...pair), [`${name}To`]: Math.max(...pair) })),
  ),
];

const PARTS: fc.Arbitrary<SearchFilter>[] = [
  ...range('price', price),
  ...range('area', area),
  ...range('allInPrice', price),
  ...range('pricePerM2', steps(100, 1000)),
  ...range('yearlyRate', steps(100, 20_000)),
  ...range('floor', floor),
  // Bounds that a part may meet each alone, and not together.
  fc.tuple(...range('area', area), ...range('price', price)).map(([one, other]) => ({ ...one, ...other })),
  fc.record({ areaTo: area, allInPriceFrom: price }),
  fc.record({ areaFrom: area, priceTo: price, sort: fc.constantFrom('area', 'price') }),
  anyPlaces,
  fc.record({ suits: fc.constantFrom(...BUSINESSES), suitsUnknown: fc.constantFrom(true, false, undefined) }),
  ...Object.entries({
    polygon: anyPolygon,
    circle: fc.tuple(place, small).map(([{ lon, lat }, km]) => [lon, lat, km]),
    buildingClasses: fc.subarray(BUILDING_CLASSES),
    conditions: fc.subarray(CONDITIONS),
    checks,
    dealKind: fc.constantFrom(...DEAL_KINDS),
    types: fc.subarray([...PROPERTY_TYPES]),
    city: fc.constantFrom(...CITIES.map(({ city }) => city)),
    street: fc.constantFrom(...STREETS),
    metroStation: fc.constantFrom(...STATIONS),
    features: fc.subarray(FEATURES.filter((feature) => ['parking', 'extraction'].includes(feature))),
    tenanted: fc.boolean(),
    offeredBy: fc.constantFrom('owner', 'agent'),
    availableFrom: day,
    bbox: anyBox,
    maxDistanceKm: fc.constantFrom(0, 0.5, 2, 5, 12, 1100, 30_000),
    addedWithinDays: fc.constantFrom(1, 7, 30),
    q: fc.oneof(
      word,
      fc.constantFrom('панд', 'вит', 'lo'),
      fc.tuple(word, word).map((words) => words.join(' ')),
    ),
    ...Object.fromEntries(['minPopularity', 'minPowerKw', 'minCeilingM', 'minYieldPct'].map((name) => [name, small])),
    maxMetroMinutes: small,
  }).map(([name, value]: [string, fc.Arbitrary<unknown>]) => value.map((each) => ({ [name]: each }))),
];

/** Off the listings' grid, or two of them would be equally far but for the last digit. */
const position = fc.oneof(
  place.map(({ lat, lon }) => ({ lat: lat + 0.00013, lon: lon - 0.00029 })),
  fc.constant({ lat: -55.7, lon: -142.4 }),
);

/** Each filter by itself, since three together often find nothing. */
export const eachPart = PARTS.map((part) =>
  fc.tuple(position, part).map(([here, own]): SearchFilter => ({ ...here, ...own })),
);

export const anyFilter = fc
  .tuple(
    position,
    fc.record({ sort: fc.constantFrom(...SORTS), order: fc.constantFrom('asc', 'desc', undefined) }),
    fc.uniqueArray(fc.nat(PARTS.length - 1), { maxLength: 3 }).chain((all) => fc.tuple(...all.map((at) => PARTS[at]!))),
  )
  .map(([here, order, parts]): SearchFilter => Object.assign({}, here, order, ...parts));
