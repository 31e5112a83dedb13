import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { Listing } from '../listings/listing.ts';
import { ListingFacts } from '../listings/listing-facts.ts';
import { ById, CalendarDay, Id, text } from '../validation/fields.ts';
import { LeaseTerms } from './lease-terms.ts';
import { Day, Lease, LEASE_SIDES } from './lease.ts';

/** What a lease says of its premises and its other side, where no deal says it. */
export const LeaseDetails = z.object({
  title: ListingFacts.shape.title.min(1),
  address: ListingFacts.shape.address,
  areaM2: ListingFacts.shape.areaM2,
  otherSideName: text(200),
});

export const NewLease = z.object({
  ...LeaseDetails.partial().shape,
  ...LeaseTerms.partial().shape,
  ...LeaseTerms.pick({ price: true, startDate: true, endDate: true }).shape,
  title: LeaseDetails.shape.title,
  side: z.enum(LEASE_SIDES),
  companyId: Id.nullish().describe('For an owner: the company that lets the premises'),
});
export type NewLease = z.output<typeof NewLease>;

const Seen = z.object({ revision: z.int().min(0).max(1e9).describe('Of the lease as the caller saw it') });

const LeaseChange = Seen.extend({ ...LeaseDetails.partial().shape, ...LeaseTerms.partial().shape });
export type LeaseChange = z.output<typeof LeaseChange>;

const Renewal = Seen.extend(LeaseTerms.omit({ startDate: true }).partial().shape);
export type Renewal = z.output<typeof Renewal>;

export const EarlyEnd = z.object({ lastDay: CalendarDay, reason: text(500).optional() });
const SeenEarlyEnd = Seen.extend(EarlyEnd.shape);
export type SeenEarlyEnd = z.output<typeof SeenEarlyEnd>;

const one = { access: 'user', params: ById, response: Lease } as const;
const decision = { ...one, method: 'POST', body: Seen } as const;

export const leasesApi = {
  list: {
    method: 'GET',
    path: '/leases',
    access: 'user',
    summary: 'My leases, as owner or tenant, newest first. A signed deal that lacks its lease gets it now',
    query: PageQuery,
    response: pageOf(Lease),
  },
  add: {
    method: 'POST',
    path: '/leases',
    access: 'user',
    summary: 'Add a lease that was made elsewhere',
    body: NewLease,
    creates: true,
    response: Lease,
  },
  ofDeal: { ...one, method: 'GET', path: '/deals/:id/lease', summary: 'The lease of a signed deal' },
  rentRoll: {
    method: 'GET',
    path: '/leases/rent-roll',
    access: 'user',
    summary: 'The leases that I let and that have not ended, as an Excel workbook',
    response: 'file',
  },
  get: { ...one, method: 'GET', path: '/leases/:id', summary: 'Read a lease' },
  schedule: {
    ...one,
    method: 'GET',
    path: '/leases/:id/schedule',
    summary: 'The rent for each month of a lease, without VAT on top or running costs. Both days are included',
    response: z.object({ items: z.array(z.object({ from: Day, to: Day, amount: z.number() })) }),
  },
  letter: {
    ...one,
    method: 'GET',
    path: '/leases/:id/indexation-letter',
    summary: 'The owner’s letter about the next indexation, or else the last, as a Russian DOCX',
    query: z.object({ day: CalendarDay.optional().describe('The day of another indexation') }),
    response: 'file',
  },
  change: {
    ...one,
    method: 'PATCH',
    path: '/leases/:id',
    summary: 'Correct the latest term. In a shared lease this is a proposal, unless it only fills in what was assumed',
    body: LeaseChange,
  },
  renew: {
    ...decision,
    path: '/leases/:id/renew',
    summary: 'Renew, or in a shared lease propose it. What is left out stays as in the present terms',
    body: Renewal,
  },
  acceptProposal: { ...decision, path: '/leases/:id/proposal/accept', summary: 'Accept the other side’s proposal' },
  dropProposal: { ...decision, path: '/leases/:id/proposal/drop', summary: 'Decline or withdraw the proposal' },
  end: { ...decision, path: '/leases/:id/end', summary: 'Record an early end', body: SeenEarlyEnd },
  resume: { ...decision, path: '/leases/:id/resume', summary: 'Take back a recorded early end' },
  relet: {
    ...one,
    method: 'POST',
    path: '/leases/:id/relet',
    summary: 'Offer the premises from the day after the lease, through review. An incomplete listing stays a draft',
    response: Listing,
  },
  delete: {
    ...one,
    method: 'DELETE',
    path: '/leases/:id',
    summary: 'Delete a lease that I added',
    response: 'nothing',
  },
} as const satisfies Endpoints;
