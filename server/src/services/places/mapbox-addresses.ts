import * as z from 'zod';
import { askProvider, type AddressProvider } from './address-provider.ts';

const MAX_CHARACTERS = 256;
const MAX_WORDS = 20;

const Suggested = z.object({ features: z.array(z.object({ place_name: z.string() })) });

const Confirmed = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
      properties: z.object({
        feature_type: z.string(),
        name: z.string(),
        full_address: z.string().optional(),
        context: z.object({ place: z.object({ name: z.string() }).optional() }).optional(),
      }),
    }),
  ),
});

/** Mapbox refuses a query that is too long or has a semicolon. */
function acceptable(typed: string): string {
  const cutAt = [...typed.matchAll(/[\p{L}\p{N}]+/gu)][MAX_WORDS]?.index;
  return typed.slice(0, cutAt).slice(0, MAX_CHARACTERS).toWellFormed().replaceAll(';', ',').trim();
}

/** Results of the v5 request may not be stored, so the picked one is looked up again as a permanent result. */
export function mapboxAddresses(apiUrl: string, token: string, site: string): AddressProvider {
  // A token that is restricted to our site's address is refused without this.
  const request = { headers: { referer: `${site}/` } };
  const urlOf = (path: string, query: Record<string, string>): string =>
    `${new URL(path, apiUrl).href}?${new URLSearchParams({ access_token: token, country: 'ru', language: 'ru', ...query }).toString()}`;

  return {
    name: 'mapbox',

    async suggest(typed) {
      const path = `/geocoding/v5/mapbox.places/${encodeURIComponent(acceptable(typed))}.json`;
      const { features } = await askProvider(urlOf(path, { autocomplete: 'true' }), Suggested, request);
      return features.map(({ place_name: label }) => ({ label, detail: '', ref: label }));
    },

    async confirm(ref) {
      const query = { q: acceptable(ref), permanent: 'true', autocomplete: 'false', limit: '1' };
      const [found] = (await askProvider(urlOf('/search/geocode/v6/forward', query), Confirmed, request)).features;
      if (!found) return undefined;
      const { feature_type: kind, name, full_address: address = name, context } = found.properties;
      const [lon, lat] = found.geometry.coordinates;
      const city = kind === 'place' ? name : (context?.place?.name ?? '');
      return { address, city, lat, lon, pointSource: kind === 'address' ? 'address' : 'town' };
    },
  };
}
