import type { ListingFacts } from '#shared/listings/listing-facts';

/** A found address names its city, and a typed one often does not. */
export function fullAddress({ address, city }: Pick<ListingFacts, 'address' | 'city'>): string {
  return address.includes(city) ? address : [city, address].filter(Boolean).join(', ');
}
