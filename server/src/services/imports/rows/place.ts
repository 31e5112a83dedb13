import type { ImportOptions } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { distanceKm, type Point } from '#shared/search/geometry';
import { oneLine } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';
import { bundledTown } from '../../city/addresses/typed-address.ts';
import { findTown, nearestTown, townsNamed } from '../../places/towns.ts';
import { readDegrees, readPoint } from '../values/measures.ts';
import { Misread } from '../values/misread.ts';
import type { RowBuilder } from './row-builder.ts';

const TOWN_MARK = /^(?:г|гор|город)(?:\. ?| )(?!\.?о\.? )(.+)$|^(.+) г\.?$/i;
const VILLAGE_MARK = /^(?:пгт|рп|пос[её]лок|пос|село|деревня|дер|станица|с|п|д)(?:\. ?| )([а-яё][а-яё -]+)$/i;
const HOUSE = /^(д\.? ?|дом )?\d{1,3}[а-я]?([/ ]?(к|корп|стр)?\.? ?\d+)?$/i;
const FIRST_WORD = /^(?:\d{6}[\s,]+)?([а-яё-]+)(?<![иыо]й)[\s,.]+(?:[а-яё]|\d+-)/i;
const LARGE_TOWN_POPULATION = 100_000;

/** No town reaches this far from its centre. */
const TOWN_REACH_KM = 60;
const SWAPPED: Text = {
  en: 'the longitude came first, so the two were swapped to fall in the city',
  ru: 'долгота стояла первой: числа переставлены, чтобы точка попала в город',
};

const townName = remembered((name) => findTown(name)?.name);
const namesakes = remembered(townsNamed);

/** The town that an address names. A bare name counts only before the street, since streets are named after towns. */
function cityIn(address: string): string | undefined {
  const parts = address.split(',').map((part) => part.trim());
  const marked = (mark: RegExp): string | undefined =>
    parts.map((part) => mark.exec(part)?.slice(1).join('')).find((name) => name && name.length < 60);
  const town = marked(TOWN_MARK);
  if (town) return townName(town) ?? townName(town.split(' ')[0] ?? '') ?? town;
  return (
    marked(VILLAGE_MARK) ??
    parts
      .filter((_, place) => place < 4 && !HOUSE.test(parts[place + 1] ?? ''))
      .map(townName)
      .find(Boolean)
  );
}

/** «СПб, Невский, 38» or «Казань Баумана 5». An adjective or a village's name more likely begins a street. */
function leadingCityIn(address: string): string | undefined {
  const [town] = namesakes(bundledTown(FIRST_WORD.exec(address)?.[1] ?? '') ?? '');
  return town && town.population >= LARGE_TOWN_POPULATION ? town.name : undefined;
}

function readCoordinates(row: RowBuilder): void {
  const { coordinates, lat, lon } = row.raw.values;
  const point = lat && lon ? { lat: readDegrees(lat), lon: readDegrees(lon) } : coordinates && readPoint(coordinates);
  if (point instanceof Misread) {
    row.problem('coordinates', point.text);
    return;
  }
  if (!point || (point.lat === 0 && point.lon === 0)) return;
  row.set('lat', point.lat);
  row.set('lon', point.lon);
  if (row.facts.lat !== undefined && row.facts.lon !== undefined) return;
  delete row.facts.lat;
  delete row.facts.lon;
}

/** Yandex's geocoder gives the longitude first, and in the Urals the point read backwards is still in Russia. */
function unswapPoint(row: RowBuilder): void {
  const { city = '', lat, lon } = row.facts;
  if (lat == null || lon == null || row.raw.values.listingId) return;
  const isInCity = (point: Point): boolean => namesakes(city).some((town) => distanceKm(town, point) < TOWN_REACH_KM);
  if (!isInCity({ lat: lon, lon: lat }) || isInCity({ lat, lon })) return;
  Object.assign(row.facts, { lat: lon, lon: lat });
  row.note('coordinates', SWAPPED);
}

/** The address, the city and the point. A point that the file lacks comes later, from `locateRow`. */
export function readPlace(row: RowBuilder, options: ImportOptions): void {
  const { around } = row.raw;
  const street = [row.text('street'), row.text('house')].filter(Boolean).join(', ');
  row.set('address', oneLine(row.text('address') || street || (around.address ?? '')));
  readCoordinates(row);

  const city = oneLine(row.text('city'));
  row.set('city', row.raw.values.listingId ? city : city.replace(TOWN_MARK, '$1$2'));
  const { address = '', lat, lon } = row.facts;
  if (!row.facts.city) row.infer('city', cityIn(address) ?? around.city ?? options.city);
  unswapPoint(row);
  if (lat != null && lon != null && !row.facts.city) row.infer('city', nearestTown({ lat, lon }).name);
  if (!row.facts.city) row.infer('city', leadingCityIn(address));
}
