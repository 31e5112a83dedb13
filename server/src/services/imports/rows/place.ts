import type { ImportOptions } from '#shared/imports/import';
import { oneLine } from '../../../utils/plain-text.ts';
import { findTown, nearestTown } from '../../places/towns.ts';
import { readDegrees, readPoint } from '../values/measures.ts';
import { Misread } from '../values/misread.ts';
import type { RowBuilder } from './row-builder.ts';

const TOWN_MARK = /^(?:г|гор|город)(?:\. ?| )(?!\.?о\.? )(.+)$|^(.+) г\.?$/i;
const VILLAGE_MARK = /^(?:пгт|рп|пос[её]лок|пос|село|деревня|дер|станица|с|п|д)(?:\. ?| )([а-яё][а-яё -]+)$/i;

/** The town that an address names. A bare name counts only before the street, since streets are named after towns. */
function cityIn(address: string): string | undefined {
  const parts = address.split(',').map((part) => part.trim());
  const marked = (mark: RegExp): string | undefined =>
    parts.map((part) => mark.exec(part)?.slice(1).join('')).find((name) => name && name.length < 60);
  const town = marked(TOWN_MARK);
  if (town) return findTown(town)?.name ?? findTown(town.split(' ')[0] ?? '')?.name ?? town;
  return (
    marked(VILLAGE_MARK) ??
    parts
      .slice(0, 4)
      .map((part) => findTown(part)?.name)
      .find(Boolean)
  );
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

/** The address, the city and the point. A point comes only from the file. */
export function readPlace(row: RowBuilder, options: ImportOptions): void {
  const { around } = row.raw;
  const street = [row.text('street'), row.text('house')].filter(Boolean).join(', ');
  row.set('address', oneLine(row.text('address') || street || (around.address ?? '')));
  readCoordinates(row);

  const city = oneLine(row.text('city'));
  row.set('city', row.raw.values.listingId ? city : city.replace(TOWN_MARK, '$1$2'));
  const { address = '', lat, lon } = row.facts;
  if (row.facts.city) return;
  row.infer('city', cityIn(address) ?? around.city ?? options.city);
  if (lat != null && lon != null && !row.inferred.includes('city')) row.infer('city', nearestTown({ lat, lon }).name);
}
