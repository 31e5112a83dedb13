import { priceRequestsApi } from '#shared/price-requests/price-requests-api';
import type { PriceTerms } from '#shared/price-requests/price-terms';
import type { Person } from '../person.ts';

interface Ref {
  id: string;
}

const idsOf = (requests: Ref[]) => requests.map(({ id }) => id);

export const askPrice = (owner: Person, { id }: Ref, body: PriceTerms) =>
  owner.call(priceRequestsApi.create, { params: { id }, body });

export const latestRequest = async (person: Person, { id }: Ref) =>
  (await person.call(priceRequestsApi.latest, { params: { id } })).latest;

export const waitingPrices = async (curator: Person, supplier?: Ref) =>
  (await curator.call(priceRequestsApi.waiting, { query: { supplierId: supplier?.id, limit: 100 } })).items;

export const approvePrices = (curator: Person, ...requests: Ref[]) =>
  curator.call(priceRequestsApi.approve, { body: { ids: idsOf(requests) } });

export const refusePrices = (curator: Person, reason: string, ...requests: Ref[]) =>
  curator.call(priceRequestsApi.refuse, { body: { ids: idsOf(requests), reason } });
