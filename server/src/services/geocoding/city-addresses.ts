import type { Place } from '#shared/places/place';
import { suggestPlaces } from '../city/addresses/find-address.ts';
import type { Atlas } from '../city/atlas.ts';
import { districtAt } from '../city/whereabouts.ts';
import type { AddressProvider } from '../places/address-provider.ts';
import { townAddresses } from '../places/town-addresses.ts';
import { townsStartingWith } from '../places/towns.ts';

const MARK = 'osm';
const MAX_SUGGESTIONS = 6;

/** A ref holds its whole place, so it outlives a new version of the city. An owner may state any point anyway. */
const refOf = ({ lat, lon, pointSource, city, address }: Place): string =>
  [MARK, lat, lon, pointSource, city, address].join('|');

/** The houses and streets of the loaded cities, and the bundled towns for everything else. */
export function cityAddresses(atlas: Atlas): AddressProvider {
  return {
    name: 'osm',

    async suggest(typed) {
      const found = suggestPlaces(atlas, typed).map((place) => ({
        label: place.address,
        detail: districtAt(atlas, place) ?? '',
        ref: refOf(place),
        isApproximate: place.pointSource === 'town',
      }));
      if (found.length === 0) return townAddresses.suggest(typed);
      // «Каз» begins Казань as well as Казанская улица.
      const isBareName = !/[\d,]/.test(typed) && townsStartingWith(typed).length > 0;
      const towns = isBareName ? (await townAddresses.suggest(typed)).slice(0, 2) : [];
      return [...towns, ...found].slice(0, MAX_SUGGESTIONS);
    },

    confirm(ref) {
      const [mark, lat, lon, source, city = '', ...address] = ref.split('|');
      if (mark !== MARK) return townAddresses.confirm(ref);
      const pointSource = source === 'address' ? source : 'town';
      return { address: address.join('|'), city, lat: Number(lat), lon: Number(lon), pointSource };
    },
  };
}
