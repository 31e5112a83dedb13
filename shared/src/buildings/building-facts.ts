import * as z from 'zod';
import { CompleteFacts, ListingFacts } from '../listings/listing-facts.ts';
import { text } from '../validation/fields.ts';

const { address, city, lat, lon } = CompleteFacts.shape;
const { pointSource, buildingClass, floorsTotal, parking, photos, description } = ListingFacts.shape;

/** What an owner says about a building. All but its name and year are also facts of its units. */
export const BuildingFacts = z.object({
  name: text(120).min(1),
  address,
  city,
  lat: lat.unwrap(),
  lon: lon.unwrap(),
  pointSource,
  buildingClass,
  floorsTotal,
  yearBuilt: z.int().min(1500).max(2100).nullable(),
  parking,
  photos,
  description,
});
export type BuildingFacts = z.output<typeof BuildingFacts>;

const BUILDING_FACT_NAMES = BuildingFacts.keyof().options;
export type BuildingFactName = keyof BuildingFacts;

export const NewBuilding = BuildingFacts.partial().required({
  name: true,
  address: true,
  city: true,
  lat: true,
  lon: true,
});
export type NewBuilding = z.output<typeof NewBuilding>;

export const UNSTATED_BUILDING_FACTS = {
  pointSource: null,
  buildingClass: null,
  floorsTotal: null,
  yearBuilt: null,
  parking: null,
  photos: [],
  description: '',
} satisfies Partial<BuildingFacts>;

export function changedBuildingFacts(before: BuildingFacts, after: BuildingFacts): BuildingFactName[] {
  return BUILDING_FACT_NAMES.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
}

/** A unit cannot differ from its building in these. */
export const PLACE_FACTS = ['address', 'city', 'lat', 'lon', 'pointSource'] as const;

/** A unit starts with these, and follows the building until its owner gives it others. */
export const SHARED_FACTS = ['buildingClass', 'floorsTotal', 'parking', 'photos', 'description'] as const;

export const MAX_UNITS = 500;
