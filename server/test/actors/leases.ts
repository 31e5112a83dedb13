import { api } from '#shared/api';
import type { NewOffer } from '#shared/deals/offer';
import type { NewLease } from '#shared/leases/leases-api';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Person } from '../person.ts';
import { advance, dealAt, setSigning } from './deals.ts';

export const TWO_YEARS = { price: 300_000, termMonths: 24, rentFreeMonths: 2, indexationPct: 7, noticeMonths: 3 };

export const OUTSIDE_LEASE = {
  side: 'owner',
  title: 'Склад в Химках',
  otherSideName: 'ООО «Ромашка»',
  areaM2: 500,
  price: 400_000,
  startDate: '2027-01-31',
  endDate: '2032-01-30',
  indexationPct: 5,
} as const;

export const leaseOf = (person: Person, { id }: { id: string }) => person.call(api.leases.get, { params: { id } });

export const addLease = (person: Person, lease: Partial<NewLease> = {}) =>
  person.call(api.leases.add, { body: { ...OUTSIDE_LEASE, ...lease } });

/** Agrees on the terms, signs, and gives the lease as its owner sees it. */
export async function signLease(
  cast: Parameters<typeof dealAt>[0],
  terms: NewOffer = TWO_YEARS,
  listing: { id: string } | Partial<ListingFacts> = { dealKind: 'rent', price: 320_000 },
) {
  const { id } = await dealAt(cast, 'documents_check', listing);
  const offer = await cast.seeker.call(api.deals.makeOffer, { params: { id }, body: terms });
  await cast.owner.call(api.deals.acceptOffer, { params: { id, offerId: offer.id } });
  await setSigning(cast, { id });
  await advance(cast.curator, { id }, 'signed');
  return cast.owner.call(api.leases.ofDeal, { params: { id } });
}
