import type { Text } from '../language/language.ts';
import type { Feature, ListingFacts, PropertyType } from '../listings/listing-facts.ts';

/** What a business needs of one fact. Bounds are inclusive. */
export type Need =
  | { fact: Feature }
  | { fact: 'areaM2' | 'powerKw' | 'ceilingM' | 'floor'; min?: number; max?: number }
  | { fact: 'condition'; oneOf: readonly NonNullable<ListingFacts['condition']>[] };

export interface BusinessProfile {
  name: Text;
  needs: readonly Need[];
}

/** Russian buildings call the street level floor 1; 0 is a half-basement. */
const STREET_LEVEL: Need = { fact: 'floor', min: 0, max: 1 };

/** Rules of thumb for a small business of each kind. They are not building or sanitary codes. */
export const BUSINESS_PROFILES = {
  cafe: {
    name: { en: 'Café', ru: 'Кафе' },
    needs: [
      { fact: 'areaM2', min: 30 },
      { fact: 'powerKw', min: 20 },
      { fact: 'ceilingM', min: 2.7 },
      { fact: 'waterAndDrain' },
      { fact: 'extraction' },
      { fact: 'separateEntrance' },
    ],
  },
  shop: {
    name: { en: 'Shop', ru: 'Магазин' },
    needs: [
      { fact: 'areaM2', min: 15 },
      STREET_LEVEL,
      { fact: 'powerKw', min: 5 },
      { fact: 'separateEntrance' },
      { fact: 'shopWindows' },
    ],
  },
  pickup: {
    name: { en: 'Pickup point', ru: 'Пункт выдачи' },
    needs: [{ fact: 'areaM2', min: 20 }, STREET_LEVEL, { fact: 'separateEntrance' }],
  },
  office: {
    name: { en: 'Office', ru: 'Офис' },
    needs: [
      { fact: 'floor', min: 1 },
      { fact: 'ceilingM', min: 2.5 },
      { fact: 'condition', oneOf: ['finished', 'furnished'] },
    ],
  },
  storage: {
    name: { en: 'Storage', ru: 'Склад' },
    needs: [{ fact: 'floor', max: 1 }, { fact: 'ceilingM', min: 4 }, { fact: 'loadingGate' }],
  },
} as const satisfies Record<string, BusinessProfile>;

export type Business = keyof typeof BUSINESS_PROFILES;
export const BUSINESSES = Object.keys(BUSINESS_PROFILES) as Business[];

const LIKELIEST: Partial<Record<PropertyType, Business>> = { office: 'office', warehouse: 'storage', retail: 'shop' };

export const likeliestBusiness = (type: PropertyType | null): Business => LIKELIEST[type ?? 'other'] ?? 'cafe';
