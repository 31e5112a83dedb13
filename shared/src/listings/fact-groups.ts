import { FEATURES, type DealKind, type FactName, type ListingFacts, type PropertyType } from './listing-facts.ts';
import { withoutIdleVatRate } from './prices.ts';

/** The optional facts, in the order in which the form asks for them and details show them. */
export const FACT_GROUPS = {
  costs: ['vat', 'vatPct', 'runningCosts', 'deposit', 'commission', 'rentFreeMonths', 'indexationPct', 'minTermMonths'],
  offer: ['minAreaM2', 'availableFrom'],
  premises: ['ceilingM', 'powerKw', 'condition', ...FEATURES],
  building: ['floorsTotal', 'buildingClass', 'metroStation', 'metroMinutes', 'cadastralNumber', 'cadastralValue'],
  tenant: [
    'tenantRent',
    'tenantLeaseEnd',
    'tenantIndexationPct',
    'tenantMayLeave',
    'tenantNoticeMonths',
    'tenantName',
    'tenantBusiness',
    'tenantInn',
  ],
} as const satisfies Record<string, readonly FactName[]>;
export type FactGroup = keyof typeof FACT_GROUPS;

const ONLY_FOR_KIND: Partial<Record<FactName, DealKind>> = {
  deposit: 'rent',
  rentFreeMonths: 'rent',
  indexationPct: 'rent',
  minTermMonths: 'rent',
  cadastralValue: 'sale',
  ...Object.fromEntries(FACT_GROUPS.tenant.map((name) => [name, 'sale'] as const)),
};

const NOT_FOR_TYPE: Partial<Record<PropertyType, readonly FactName[]>> = {
  office: ['shopWindows', 'extraction', 'loadingGate'],
  warehouse: ['shopWindows', 'extraction', 'separateEntrance'],
  retail: ['buildingClass'],
};

/** Whether the fact means anything for this kind of deal: a sale has no deposit, and a rent no sitting tenant. */
export function suitsDealKind(name: FactName, dealKind: DealKind | null): boolean {
  return (ONLY_FOR_KIND[name] ?? dealKind) === dealKind;
}

/** Whether the fact is worth asking about such premises. */
export function suitsListing(
  name: FactName,
  { type, dealKind, vat }: Pick<ListingFacts, 'type' | 'dealKind' | 'vat'>,
): boolean {
  if (name === 'vatPct') return vat === 'added';
  return suitsDealKind(name, dealKind) && !(type && NOT_FOR_TYPE[type]?.includes(name));
}

/** A group's facts that suit the listing, and those that its owner stated although the type rarely has them. */
export function factsToShow(group: FactGroup, facts: ListingFacts): FactName[] {
  const stated = withoutIdleVatRate(facts);
  return FACT_GROUPS[group].filter(
    (name) => suitsListing(name, facts) || (stated[name] !== null && suitsDealKind(name, facts.dealKind)),
  );
}

/** Most premises are in no building, are let whole and are free now, so these show only when they are stated. */
export function statedOfUnit(facts: ListingFacts): FactName[] {
  return (['buildingId', 'unit', ...FACT_GROUPS.offer] as const).filter((name) => facts[name]);
}

/** Any fact of a tenant says that there is one, even when the owner keeps the rent to themselves. */
export function hasSittingTenant(facts: Pick<ListingFacts, 'dealKind' | (typeof FACT_GROUPS.tenant)[number]>): boolean {
  return facts.dealKind === 'sale' && FACT_GROUPS.tenant.some((name) => Boolean(facts[name]));
}
