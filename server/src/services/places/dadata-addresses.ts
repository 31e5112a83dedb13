import * as z from 'zod';
import type { AddressProvider } from './address-provider.ts';
import { askDadata } from './dadata.ts';

const MAX_CHARACTERS = 300;
/** `qc_geo`: the house itself, or the nearest one. */
const EXACT = ['0', '1'];

const Field = z.string().nullish();
const Reply = z.object({
  suggestions: z.array(
    z.object({
      value: z.string(),
      unrestricted_value: z.string(),
      data: z.object({ region: Field, city: Field, settlement: Field, geo_lat: Field, geo_lon: Field, qc_geo: Field }),
    }),
  ),
});

/** A list of suggestions may lack coordinates; asking again for the picked one alone gives them. */
export function dadataAddresses(apiUrl: string, token: string): AddressProvider {
  const ask = (query: string, count: number): Promise<z.output<typeof Reply>> =>
    askDadata(apiUrl, token, 'suggest/address', { query: query.slice(0, MAX_CHARACTERS), count }, Reply);

  return {
    name: 'dadata',

    async suggest(typed) {
      const { suggestions } = await ask(typed, 6);
      return suggestions.map(({ value, unrestricted_value: ref }) => ({ label: value, detail: '', ref }));
    },

    async confirm(ref) {
      const [found] = (await ask(ref, 1)).suggestions;
      if (!found?.data.geo_lat || !found.data.geo_lon) return undefined;
      const { city, settlement, region, geo_lat: lat, geo_lon: lon, qc_geo: precision } = found.data;
      return {
        address: found.value,
        city: city ?? settlement ?? region ?? '',
        lat: Number(lat),
        lon: Number(lon),
        pointSource: EXACT.includes(precision ?? '') ? 'address' : 'town',
      };
    },
  };
}
