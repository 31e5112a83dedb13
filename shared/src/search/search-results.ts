import * as z from 'zod';
import { pageOf } from '../http/page.ts';
import { DEAL_KINDS, PROPERTY_TYPES } from '../listings/listing-facts.ts';
import { ListingCard } from '../listings/listing.ts';
import { Id } from '../validation/fields.ts';
import { PLACE_KINDS } from './places.ts';
import { BoxField, FILTER_GROUP_NAMES, FilterReply } from './search-filter.ts';

export const CARD_COLUMNS = ListingCard.omit({ distanceKm: true }).keyof().options;

const Relaxation = z
  .object({ drop: z.enum(FILTER_GROUP_NAMES), total: z.int() })
  .optional()
  .describe('When nothing matches: the one filter whose removal finds the most, if any does');

/** A building's matching units. The ranges begin at their smallest parts, and the prices are of the card's deal kind. */
const UnitRange = z.object({
  unitCount: z.int().describe('On a building’s card in a grouped list: its matching units'),
  areaFrom: z.number(),
  areaTo: z.number(),
  priceFrom: z.number(),
  priceTo: z.number(),
});
export type UnitRange = z.output<typeof UnitRange>;

const SearchCard = ListingCard.extend(UnitRange.partial().shape);
export type SearchCard = z.output<typeof SearchCard>;

export const SearchPage = pageOf(SearchCard).extend({
  total: z.int().describe('The cards on all pages'),
  listingCount: z.int().optional().describe('In a grouped list, the matching listings'),
  relaxation: Relaxation,
});
export type SearchPage = z.output<typeof SearchPage>;

const Bar = z.object({ from: z.number(), to: z.number().describe('Not included'), count: z.int() });
export type Bar = z.output<typeof Bar>;

const Histogram = z
  .array(Bar)
  .describe('Five bars to each power of ten, from the first with a listing to the last. It ignores its own bounds');

export const Facets = z.object({
  total: z.int(),
  types: z.record(z.enum(PROPERTY_TYPES), z.int()).describe('What each type would give, whichever are chosen'),
  price: Histogram,
  area: Histogram,
  relaxation: Relaxation,
});
export type Facets = z.output<typeof Facets>;

export const MapPin = z.object({
  id: Id,
  lat: z.number(),
  lon: z.number(),
  price: z.number(),
  priceFrom: z.number().optional().describe('The price of the smallest part, where premises can be divided'),
  dealKind: z.enum(DEAL_KINDS),
});
export type MapPin = z.output<typeof MapPin>;

export const MapCluster = z.object({
  lat: z.number(),
  lon: z.number(),
  count: z.int(),
  bbox: BoxField.describe('Holds exactly these listings: zoom to it, or pass it to the list'),
  isOnePoint: z.boolean().describe('No zoom would part them, so list them'),
});
export type MapCluster = z.output<typeof MapCluster>;

/** Pins and clusters together never number more than this. */
export const MAX_MAP_MARKS = 600;

export const MapView = z.object({ total: z.int(), pins: z.array(MapPin), clusters: z.array(MapCluster) });
export type MapView = z.output<typeof MapView>;

export const SearchSuggestion = z.object({
  kind: z.enum(PLACE_KINDS),
  name: z.string(),
  city: z.string().describe('Empty for a region'),
  count: z.int().describe('Published listings there'),
  lat: z.number(),
  lon: z.number(),
  filter: FilterReply.pick({ city: true, metroStation: true, street: true, regions: true, districts: true }).describe(
    'Finds those listings',
  ),
});
export type SearchSuggestion = z.output<typeof SearchSuggestion>;
