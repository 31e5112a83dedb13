import * as z from 'zod';
import { pageOf, PageQuery } from '../http/page.ts';
import { LISTING_STATUSES } from '../listings/listing-workflow.ts';
import { Listing } from '../listings/listing.ts';
import { PriceRequest } from '../price-requests/price-request.ts';
import { Id, text } from '../validation/fields.ts';

/** A listing as its owner's lists show it. */
export const MyListing = Listing.pick({
  id: true,
  ownerId: true,
  companyId: true,
  status: true,
  revision: true,
  actions: true,
  type: true,
  dealKind: true,
  title: true,
  address: true,
  areaM2: true,
  price: true,
  pricePerM2: true,
  photos: true,
  curatorRemark: true,
  viewCount: true,
  favouriteCount: true,
  confirmedAt: true,
  updatedAt: true,
}).extend({
  requestCount: z.int().describe('Deals started in the last 30 days'),
  needs: z.array(z.string()).describe('The facts that keep a draft from being submitted'),
  priceRequest: PriceRequest.nullable().describe('One that waits or was refused, while this revision is published'),
});
export type MyListing = z.output<typeof MyListing>;

export const MyListingsFilter = z.object({
  q: text(200).optional().describe('Words of the title, address, cadastral number or imported id'),
  status: z.enum(LISTING_STATUSES).optional(),
  companyId: Id.optional().describe('All the listings of one of my companies, colleagues’ too'),
  ownerId: Id.optional().describe('Those for which this member is responsible'),
  isPrivate: z.literal('true').optional().describe('Only those in no company'),
});
export type MyListingsFilter = z.output<typeof MyListingsFilter>;

const CabinetSort = MyListing.keyof().extract([
  'updatedAt',
  'title',
  'status',
  'areaM2',
  'price',
  'pricePerM2',
  'viewCount',
  'favouriteCount',
  'requestCount',
]);
export type CabinetSort = z.output<typeof CabinetSort>;

export const MyListingsQuery = PageQuery.extend(MyListingsFilter.shape).extend({
  sort: CabinetSort.optional().describe('`updatedAt` if left out'),
  order: z.enum(['asc', 'desc']).optional().describe('`desc` if left out'),
});
export type MyListingsQuery = z.output<typeof MyListingsQuery>;

export const MyListings = pageOf(MyListing).extend({
  counts: z.record(z.enum(LISTING_STATUSES), z.int()).describe('Listings that match the words, in each status'),
});
export type MyListings = z.output<typeof MyListings>;
