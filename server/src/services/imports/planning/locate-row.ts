import type { Text } from '#shared/language/language';
import type { Place } from '#shared/places/place';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { locateAddress } from '../../city/addresses/find-address.ts';
import type { Atlas } from '../../city/atlas.ts';
import type { FileRow } from '../rows/file-row.ts';
import { changesOf } from './changes.ts';

function noteOn({ address, pointSource }: Place): Text {
  return pointSource === 'address'
    ? { en: `The point was found by the address: ${address}`, ru: `Точка найдена по адресу: ${address}` }
    : {
        en: 'The map has the street but not the house, so the point is approximate. Move the pin in the draft',
        ru: 'На карте есть улица, но нет дома, поэтому точка приблизительная. Уточните её в черновике',
      };
}

/** A listing keeps its point unless the file moves it, so a newer map never sends one to review. */
function needsPoint(row: FileRow, listing: KnownListing): boolean {
  if (listing.lat === null) return true;
  return listing.pointSource !== 'manual' && changesOf(row, listing).changed.includes('address');
}

/** Gives a row that has no point the one of its address. It comes after matching, which goes by what the file says. */
export function locateRow(atlas: Atlas, row: FileRow, listing: KnownListing | undefined): FileRow {
  const { address, city, lat } = row.facts;
  if (atlas.length === 0 || row.isSkipped || lat != null || !address || !city) return row;
  const place = listing && !needsPoint(row, listing) ? undefined : locateAddress(atlas, address, city);
  if (!place) return row;
  const facts = { ...row.facts, lat: place.lat, lon: place.lon, pointSource: place.pointSource };
  return { ...row, facts, notes: [...row.notes, noteOn(place)] };
}
