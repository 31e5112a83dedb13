import { nameKey } from '#shared/language/words';
import { addressWords, fullFormOf, streetOf } from '#shared/places/streets';
import { filterOfPlaces, type PlaceKind } from '#shared/search/places';
import type { SuggestionQuery } from '#shared/search/search-api';
import type { SearchSuggestion } from '#shared/search/search-results';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { remembered } from '../../utils/remembered.ts';
import { districtOf, PLACE_KEYS } from './place-filters.ts';
import type { Shard } from './shards/shard.ts';

export const PLACES_PER_SLOT = 5;

const MAX_SUGGESTIONS = 10;
/** Half a surrogate pair and a NUL: no listing's text holds either. */
const LABEL_END = '\ud800\0';
const CONTEXT: Record<PlaceKind, string> = {
  region: '',
  city: 'город',
  district: 'район',
  metro: 'станция метро',
  street: '',
};

export interface PlaceName extends Pick<SearchSuggestion, 'name' | 'city'> {
  kind: PlaceKind;
  nameKey: string;
  cityKey: string;
}

interface Place {
  /** Its words, each after a space; a bar; the words of its city and kind; a bar; its kind and city. */
  key: string;
  /** Its key, name and city, parted by NUL, which no listing's text holds. One string loads quickly and is small. */
  label: string;
  count: number;
  latSum: number;
  lonSum: number;
}

interface Ranked {
  place: Place;
  /** Its count, or below zero when it is in another city than the seeker's. */
  rank: number;
}

function byRank(a: Ranked, b: Ranked): number {
  return b.rank - a.rank || (a.place.key < b.place.key ? -1 : 1);
}

/** Wider places are few, and their names come with listing after listing. */
const KEY_OF: typeof PLACE_KEYS = {
  region: remembered(PLACE_KEYS.region),
  city: remembered(PLACE_KEYS.city),
  district: remembered(PLACE_KEYS.district),
  metro: remembered(PLACE_KEYS.metro),
  street: PLACE_KEYS.street,
};

export function placesOf({
  region,
  city,
  district,
  metroStation,
  stations,
  address,
}: Pick<ListingRow, 'region' | 'city' | 'district' | 'metroStation' | 'stations' | 'address'>): PlaceName[] {
  const cityKey = KEY_OF.city(city);
  const street = streetOf(address, city) ?? '';
  const metro = metroStation ?? stations[0]?.name ?? '';
  const place = (kind: PlaceKind, name: string): PlaceName => ({
    kind,
    name,
    nameKey: KEY_OF[kind](name),
    city,
    cityKey,
  });
  const places = [
    { ...place('region', region ?? ''), city: '', cityKey: '' },
    place('city', city),
    place('district', district ?? districtOf(address) ?? ''),
    place('metro', metro),
    place('street', street),
  ];
  return places.filter((place) => place.nameKey !== '');
}

export function labelOf({ kind, name, nameKey: key, city, cityKey }: PlaceName): string {
  // A region's key is a stem, which its whole name would not begin.
  return [
    ` ${kind === 'region' ? KEY_OF.city(name) : key}| ${cityKey} ${CONTEXT[kind]}|${kind}:${cityKey}`,
    name,
    city,
  ].join('\0');
}

/** Labels with one key are spellings of one place. */
export const keyOf = (label: string): string => label.slice(0, label.indexOf('\0'));

export const runTogether = (labels: readonly string[]): string => [...labels, ''].join(LABEL_END);

function suggestionOf({ key, label, count, latSum, lonSum }: Place): SearchSuggestion {
  const [, name = '', city = ''] = label.split('\0');
  const kind = key.slice(key.lastIndexOf('|') + 1, key.lastIndexOf(':')) as PlaceKind;
  const filter = filterOfPlaces([{ kind, name, city }]);
  const centre = (sum: number): number => Math.round((sum / count) * 1e5) / 1e5;
  return { kind, name, city, count, lat: centre(latSum), lon: centre(lonSum), filter };
}

/** The regions, cities, districts, stations and streets of the published listings, numbered from 1. */
export class Gazetteer {
  readonly #places: Place[] = [];
  readonly #numbers = new Map<string, number>();

  get size(): number {
    return this.#places.length;
  }

  suggestionAt(number: number): SearchSuggestion | undefined {
    const place = this.#places[number - 1];
    return place && suggestionOf(place);
  }

  numberOf(label: string): number {
    const known = this.#numbers.get(keyOf(label));
    const place = known && this.#places[known - 1];
    if (place && place.count > 0) return known;

    // A copy, since a slice would keep all that it was cut from in memory.
    const own = structuredClone(label);
    const fresh = { key: keyOf(own), label: own, count: 0, latSum: 0, lonSum: 0 };
    const number = known ?? this.#places.length + 1;
    this.#places[number - 1] = fresh;
    this.#numbers.set(fresh.key, number);
    return number;
  }

  labelsOf(numbers: readonly number[]): string {
    return runTogether(numbers.map((number) => this.#places[number - 1]?.label ?? ''));
  }

  numbersOf(labels: string): number[] {
    const numbers: number[] = [];
    for (let start = 0, end; (end = labels.indexOf(LABEL_END, start)) >= 0; start = end + LABEL_END.length)
      numbers.push(this.numberOf(labels.slice(start, end)));
    return numbers;
  }

  /** In the order of their numbers. A place keeps its number when its last listing goes. */
  placesAfter(number: number): Pick<PlaceName, 'kind' | 'name'>[] {
    return this.#places.slice(number).map(suggestionOf);
  }

  /** Counts a listing in at its places, or out. */
  count(shard: Shard, slot: number, sign: 1 | -1): void {
    for (let part = 0; part < PLACES_PER_SLOT; part++) {
      const number = shard.places[slot * PLACES_PER_SLOT + part];
      const place = number && this.#places[number - 1];
      if (!place) continue;
      place.count += sign;
      place.latSum += sign * (shard.positions.lats[slot] ?? 0);
      place.lonSum += sign * (shard.positions.lons[slot] ?? 0);
    }
  }

  /** Each typed word must begin a word of the place or of its city, and one at least a word of the place. */
  suggest({ q = '', city }: SuggestionQuery): SearchSuggestion[] {
    const typed = addressWords(q).map((word) => [word, fullFormOf(word) ?? word].map((form) => ` ${form}`));
    const home = `:${nameKey(city ?? '')}`;
    const isCity = (key: string): boolean => key.includes('|city:');
    const isWide = (key: string): boolean => isCity(key) || key.endsWith('|region:');
    // Moscow and Saint Petersburg are regions too, and are offered once.
    const repeatsCity = (key: string): boolean => {
      const name = key.endsWith('|region:') && key.slice(1, key.indexOf('|'));
      return !!name && this.#numbers.has(` ${name}| ${name} ${CONTEXT.city}|city:${name}`);
    };
    const fits = (key: string): boolean => {
      if (typed.length === 0) return q === '' && isCity(key);
      const comesBefore = (end: number) => (forms: string[]) => forms.some((form) => key.lastIndexOf(form, end) >= 0);
      return (
        typed.every(comesBefore(key.lastIndexOf('|'))) && typed.some(comesBefore(key.indexOf('|'))) && !repeatsCity(key)
      );
    };
    const rankOf = ({ key, count }: Place): number => (!city || isWide(key) || key.endsWith(home) ? count : -1 / count);

    // «ул» fits most streets, so only the best few are kept in order.
    const best: Ranked[] = [];
    for (const place of this.#places) {
      const last = best[MAX_SUGGESTIONS - 1];
      if (place.count === 0 || (last && place.count < last.rank) || !fits(place.key)) continue;
      const ranked = { place, rank: rankOf(place) };
      if (last && byRank(last, ranked) < 0) continue;
      best.push(ranked);
      best.sort(byRank).splice(MAX_SUGGESTIONS);
    }
    return best.map(({ place }) => suggestionOf(place));
  }
}
