import * as z from 'zod';
import { BulkResult } from '../http/bulk-result.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { Listing } from '../listings/listing.ts';
import { ById, Id } from '../validation/fields.ts';
import { MyListings, MyListingsFilter, MyListingsQuery } from './my-listing.ts';
import { DayOfInterest, OwnerReport } from './owner-report.ts';

const MAX_BULK = 100;
const MAX_CHOSEN = 5000;
export const BULK_ACTIONS = ['submit', 'confirm', 'archive', 'delete'] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

const Bulk = z.object({ action: z.enum(BULK_ACTIONS), ids: z.array(Id).min(1).max(MAX_BULK) });
export type Bulk = z.output<typeof Bulk>;

export const cabinetApi = {
  listings: {
    method: 'GET',
    path: '/me/listings',
    access: 'user',
    summary: 'My listings, the latest change first unless another order is asked for',
    query: MyListingsQuery,
    response: MyListings,
  },
  bulk: {
    method: 'POST',
    path: '/me/listings/bulk',
    access: 'user',
    summary: 'Act on several of my listings. One that is refused does not hold back the rest',
    body: Bulk,
    response: BulkResult,
  },
  copy: {
    method: 'POST',
    path: '/listings/:id/copy',
    access: 'user',
    summary: 'Make a draft from one of my listings',
    params: ById,
    creates: true,
    response: Listing,
  },
  interest: {
    method: 'GET',
    path: '/me/listings/interest',
    access: 'user',
    summary: 'Views, favourites and requests on each of the last 30 Moscow days, for all my listings or for one',
    query: z.object({ listingId: Id.optional() }),
    response: z.object({ days: z.array(DayOfInterest) }),
  },
  ownerReport: {
    method: 'GET',
    path: '/listings/:id/owner-report',
    access: 'user',
    summary: 'The last 30 days of one of my listings, to hand to the owner of the premises',
    params: ById,
    response: OwnerReport,
  },
  export: {
    method: 'GET',
    path: '/me/listings/export',
    access: 'user',
    summary: 'My listings as a workbook that imports back unchanged',
    query: MyListingsFilter,
    response: 'file',
  },
  exportChosen: {
    method: 'POST',
    path: '/me/listings/export',
    access: 'user',
    summary: 'The same workbook, with only these of my listings',
    body: z.object({ ids: z.array(Id).min(1).max(MAX_CHOSEN) }),
    response: 'file',
  },
  template: {
    method: 'GET',
    path: '/me/listings/template',
    access: 'user',
    summary: 'An empty workbook to fill in and import',
    response: 'file',
  },
} as const satisfies Endpoints;
