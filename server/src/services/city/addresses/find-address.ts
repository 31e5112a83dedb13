import { nameKey } from '#shared/language/words';
import type { Place } from '#shared/places/place';
import { distanceKm, type Point } from '#shared/search/geometry';
import { nearestFirst } from '../../../utils/point-index.ts';
import { remembered } from '../../../utils/remembered.ts';
import { townRadiusKm } from '../../places/town.ts';
import { townsNamed } from '../../places/towns.ts';
import type { Atlas } from '../atlas.ts';
import type { Street } from '../records.ts';
import type { House, StreetMatch } from './address-book.ts';
import { houseGap, type HouseNumber } from './house-number.ts';
import { readAddress, townIn, type Reading } from './typed-address.ts';

const MAX_FOUND = 6;
const MAX_STREETS_TRIED = 30;
/** A pin further than this from the middle of any house has no address. */
const PIN_REACH_M = 80;
/** Buildings of one address, or one building in two extracts, lie closer than this. */
const SAME_PLACE_KM = 0.3;
/** A town's radius is that of a round one, and few are round. */
const TOWN_REACH_RADII = 3;

const townKey = remembered(nameKey);
const bundledTowns = remembered(townsNamed);

const liesIn = (key: string, point: Point): boolean =>
  bundledTowns(key).some((town) => distanceKm(town, point) < townRadiusKm(town) * TOWN_REACH_RADII);

const addressOf = (street: Street, ...rest: (string | undefined)[]): string =>
  [street.town, street.name, ...rest].filter(Boolean).join(', ');

function housePlace({ street, written, lat, lon }: House, premises = ''): Place {
  return { address: addressOf(street, written, premises), city: street.town, lat, lon, pointSource: 'address' };
}

function streetPlace(street: Street, { house }: Reading, premises: string): Place {
  const { town: city, lat, lon } = street;
  return { address: addressOf(street, house?.typed, premises), city, lat, lon, pointSource: 'town' };
}

const housesOn = (atlas: Atlas, street: Street): House[] =>
  atlas.flatMap(({ addresses }) => addresses.housesOn(street));

/** Only the best matches, so that a house missing from Садовая is not taken from Малая Садовая. */
function bestOf<Item>(items: Item[], gapOf: (item: Item) => number | undefined): Item[] {
  const gaps = items.map((item) => gapOf(item) ?? Infinity);
  const least = gaps.reduce((one, other) => Math.min(one, other), Infinity);
  return least === Infinity ? [] : items.filter((_, at) => gaps[at] === least);
}

function streetsOf(atlas: Atlas, { street: words, towns }: Reading): StreetMatch[] {
  const all = atlas.flatMap(({ addresses }) => addresses.streetsNamed(words));
  // Of «Москва, Зеленоград» the later is the more exact, so a street that the map gives to Москва must lie there.
  const townGap = ({ street }: StreetMatch): number | undefined => {
    const at = towns.lastIndexOf(townKey(street.town));
    return at >= 0 && towns.slice(at + 1).every((key) => liesIn(key, street)) ? -at : undefined;
  };
  return towns.length > 0 ? bestOf(all, townGap) : all;
}

/** The best of each street, with the number as it was typed ahead of its other names. */
function housesNumbered(atlas: Atlas, streets: Street[], typed: HouseNumber): House[] {
  const gapOf = ({ number }: House): number | undefined => (number ? houseGap(typed, number) : undefined);
  const housesOf = (street: Street): House[] => {
    const best = bestOf(housesOn(atlas, street), gapOf);
    // «6» is short for both 6/1 and 6/2, so it names neither.
    return new Set(best.map(({ number }) => number?.main.replaceAll('-', '/'))).size > 1 ? [] : best;
  };
  return streets.flatMap(housesOf).sort((one, other) => (gapOf(one) ?? 0) - (gapOf(other) ?? 0));
}

interface Understood {
  reading: Reading;
  premises: string;
  streets: Street[];
  /** How many of them, from the first, had their name typed out and not only begun. */
  wholeCount: number;
}

function understand(atlas: Atlas, typed: string, city = ''): Understood | undefined {
  const isLoaded = (key: string): boolean => atlas.some(({ addresses }) => addresses.towns.has(key));
  const { readings, premises } = readAddress(typed, isLoaded);
  const defaultTowns = city ? [townIn(city, isLoaded) ?? nameKey(city)] : [];
  let begun: Understood | undefined;
  for (const read of readings) {
    const reading = read.towns.length > 0 ? read : { ...read, towns: defaultTowns };
    const matches = streetsOf(atlas, reading);
    const whole = bestOf(matches, ({ isWhole, omitted }) => (isWhole ? omitted : undefined));
    const streets = (list: StreetMatch[]): Street[] => list.map(({ street }) => street);
    if (whole.length > 0 && !(begun?.reading.house && !reading.house)) {
      const longer = reading.house ? [] : matches.filter((match) => !whole.includes(match));
      return { reading, premises, streets: streets([...whole, ...longer]), wholeCount: whole.length };
    }
    matches.sort((one, other) => one.omitted - other.omitted);
    if (matches.length > 0) begun ??= { reading, premises, streets: streets(matches), wholeCount: 0 };
  }
  return begun;
}

/** The houses with the typed number, or else the streets, marked approximate. */
function placesOf(atlas: Atlas, streets: Street[], { reading, premises }: Understood): Place[] {
  const typed = reading.house?.number;
  const houses = typed ? housesNumbered(atlas, streets, typed) : [];
  if (houses.length > 0) return houses.map((house) => housePlace(house, premises));
  return streets.map((street) => streetPlace(street, reading, premises));
}

/** Houses that somebody still typing may mean: «14 с6» after «14». */
function continuations(atlas: Atlas, { streets, reading, premises }: Understood): Place[] {
  const typed = reading.house?.number;
  if (!typed || !streets[0]) return [];
  const start = typed.main + typed.parts;
  return housesOn(atlas, streets[0])
    .filter(({ number }) => number && (number.main + number.parts).startsWith(start))
    .sort((one, other) => inNumberOrder(one.written, other.written))
    .map((house) => housePlace(house, premises));
}

const inNumberOrder = new Intl.Collator('ru', { numeric: true }).compare;
const isSamePlace = (one: Place, other: Place): boolean => distanceKm(one, other) < SAME_PLACE_KM;

/** What an owner may mean. The first is the house as typed, or else its street: never another house. */
export function suggestPlaces(atlas: Atlas, typed: string): Place[] {
  const understood = understand(atlas, typed);
  if (!understood) return [];
  const streets = understood.streets.slice(0, understood.reading.house ? MAX_STREETS_TRIED : MAX_FOUND);
  const found: Place[] = [];
  for (const place of [...placesOf(atlas, streets, understood), ...continuations(atlas, understood)]) {
    if (found.length === MAX_FOUND) break;
    if (!found.some((other) => other.address === place.address && isSamePlace(other, place))) found.push(place);
  }
  return found;
}

/** The one house or street that an address names, with nobody to ask. Nothing if it could be either of two. */
export function locateAddress(atlas: Atlas, address: string, city?: string): Place | undefined {
  const understood = atlas.length > 0 ? understand(atlas, address, city) : undefined;
  if (!understood?.wholeCount) return undefined;
  const [first, ...others] = placesOf(atlas, understood.streets.slice(0, understood.wholeCount), understood);
  const streetOf = ({ address }: Place): string => address.split(', ', 2).join();
  return first && others.every((other) => streetOf(other) === streetOf(first) && isSamePlace(first, other))
    ? first
    : undefined;
}

export function addressAt(atlas: Atlas, point: Point): Place | undefined {
  const [near] = atlas.flatMap(({ addresses }) => addresses.nearestHouse(point, PIN_REACH_M) ?? []).sort(nearestFirst);
  return near && housePlace(near.item);
}
