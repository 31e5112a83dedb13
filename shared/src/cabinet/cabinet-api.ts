import type { Endpoints } from '../http/endpoint.ts';
import { MyListings, MyListingsQuery } from './my-listing.ts';

export const cabinetApi = {
  listings: {
    method: 'GET',
    path: '/me/listings',
    access: 'user',
    summary: 'My listings, the latest change first',
    query: MyListingsQuery,
    response: MyListings,
  },
} as const satisfies Endpoints;
