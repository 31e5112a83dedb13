import { importFieldNames, type ImportField } from '#shared/imports/import-fields';
import type { Language, Text } from '#shared/language/language';
import { formatFact } from '#shared/listings/fact-format';
import { factUnits } from '#shared/listings/fact-texts';
import { FACT_NAMES, type FactName, type ListingFacts } from '#shared/listings/listing-facts';

export type Exported = ListingFacts & {
  id: string;
  revision: number;
  externalId: string | null;
  buildingName: string | null;
};

const FIRST = [
  'externalId',
  'type',
  'dealKind',
  'title',
  'address',
  'city',
  'lat',
  'lon',
  'areaM2',
  'floor',
  'price',
  'priceUnit',
  'vat',
  'vatPct',
  'description',
  'photos',
  'buildingName',
] as const;
const LEFT_OUT: readonly string[] = [...FIRST, 'pointSource', 'floorPlan', 'offeredBy', 'buildingId'];

/** The template's columns. The export adds Kvadrat's own id and version. */
export const COLUMNS = [...FIRST, ...FACT_NAMES.filter((name) => !LEFT_OUT.includes(name))] as ImportField[];

const PRICE_UNITS = {
  rent: { en: 'total per month', ru: 'за всё в месяц' },
  sale: { en: 'total', ru: 'за всё' },
} satisfies Record<string, Text>;

const WIDE: readonly ImportField[] = ['title', 'address', 'description', 'listingId'];

export function headerOf(field: ImportField, language: Language): string {
  const unit = factUnits[field as FactName]?.[language];
  return importFieldNames[field][language] + (unit ? `, ${unit}` : '');
}

export function widthOf(field: ImportField): number {
  return WIDE.includes(field) ? 40 : 18;
}

/** Numbers stay numbers. Photos have no name that a file could give, and an empty cell leaves them alone. */
export function valueOf(listing: Exported, field: ImportField, language: Language): string | number | null {
  if (field === 'listingId') return listing.id;
  if (field === 'listingRevision') return listing.revision;
  if (field === 'externalId' || field === 'buildingName') return listing[field];
  if (field === 'priceUnit') return listing.dealKind && PRICE_UNITS[listing.dealKind][language];
  const name = field as FactName;
  const value = listing[name];
  if (value === null || value === '' || name === 'photos') return null;
  return typeof value === 'number' ? value : formatFact(name, listing, language);
}
