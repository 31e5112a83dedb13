import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { PageQuery } from '../http/page.ts';
import { ListingCard } from '../listings/listing.ts';
import { Interpretation } from '../phrases/interpretation.ts';
import { ById, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { SearchFilter } from './search-filter.ts';
import { Facets, MapView, SearchPage, SearchSuggestion } from './search-results.ts';

export const SearchQuery = SearchFilter.safeExtend({
  ...PageQuery.shape,
  group: z.enum(['building']).optional().describe('One card for each building: its best matching unit'),
});
export type SearchQuery = z.output<typeof SearchQuery>;

export const MapQuery = SearchFilter.safeExtend({
  zoom: z.coerce.number().min(0).max(24).describe('As the map library counts it: the world is 512 px wide at 0'),
}).refine(
  ({ bbox }) => bbox !== undefined,
  says({ en: 'Give the view as west,south,east,north', ru: 'Укажите область: запад, юг, восток, север' }, ['bbox']),
);
export type MapQuery = z.output<typeof MapQuery>;

export const SuggestionQuery = z.object({
  q: text(200).optional().describe('Without it, the cities with the most listings'),
  city: text(100).optional().describe('Its districts, stations and streets come first'),
});
export type SuggestionQuery = z.output<typeof SuggestionQuery>;

const read = { method: 'GET', access: 'anyone' } as const;

export const searchApi = {
  list: { ...read, path: '/listings', summary: 'Search published listings', query: SearchQuery, response: SearchPage },
  facets: {
    ...read,
    path: '/listings/facets',
    summary: 'Count the matches, by type, price and area',
    query: SearchFilter,
    response: Facets,
  },
  map: {
    ...read,
    path: '/listings/map',
    summary: 'The matches in a map view, as pins and clusters',
    query: MapQuery,
    response: MapView,
  },
  suggestions: {
    ...read,
    path: '/listings/suggestions',
    summary: 'Regions, cities, districts, metro stations and streets that have published listings',
    query: SuggestionQuery,
    response: z.object({ items: z.array(SearchSuggestion) }),
  },
  interpretation: {
    ...read,
    path: '/listings/interpretation',
    summary: 'Read a phrase, in Russian or English, as a filter for the list',
    query: z.object({ q: text(200).optional().describe('Such as «снять склад в Химках до 500 тысяч»') }),
    response: Interpretation,
  },
  card: {
    ...read,
    path: '/listings/:id/card',
    summary: 'The card of a published listing, for a map pin. It does not count as a view',
    params: ById,
    response: ListingCard,
  },
} as const satisfies Endpoints;
