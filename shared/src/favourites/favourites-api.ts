import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ListingCard } from '../listings/listing.ts';
import { Id, Instant } from '../validation/fields.ts';

export const MAX_FAVOURITES = 2000;

export const Favourite = z.object({
  userId: Id,
  listingId: Id,
  createdAt: Instant,
  title: z.string().describe('The last approved title'),
  listing: ListingCard.nullable().describe('Null while the listing is not published'),
  isBeingChecked: z.boolean().describe('It is in review again, and will come back if approved'),
});
export type Favourite = z.output<typeof Favourite>;

const one = { path: '/favourites/:listingId', access: 'user', params: z.object({ listingId: Id }) } as const;

export const favouritesApi = {
  list: {
    method: 'GET',
    path: '/favourites',
    access: 'user',
    summary: 'My favourites, newest first',
    query: PageQuery,
    response: pageOf(Favourite),
  },
  ids: {
    method: 'GET',
    path: '/favourite-ids',
    access: 'user',
    summary: 'The listing ids of all my favourites',
    response: z.object({ listingIds: z.array(Id) }),
  },
  add: { ...one, method: 'PUT', summary: 'Save a published listing', response: Favourite },
  remove: { ...one, method: 'DELETE', summary: 'Remove a favourite', response: 'nothing' },
} as const satisfies Endpoints;
