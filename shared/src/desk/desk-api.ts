import * as z from 'zod';
import { asPeopleWrite } from '../accounts/national-domain.ts';
import { BulkResult } from '../http/bulk-result.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { Listing } from '../listings/listing.ts';
import { Approval } from '../listings/listings-api.ts';
import { Report } from '../trust/report.ts';
import { ById, text } from '../validation/fields.ts';
import { Account, AccountSummary, Suspension } from './account.ts';
import { ContactSheet, SheetApproval, SheetQuery } from './contact-sheet.ts';
import { DeskCounts, Overview } from './overview.ts';
import { DeskReport, ReportsQuery, Resolution } from './reports.ts';
import { QueueItem, Review } from './review.ts';
import { QueueFilter, QueueQuery, SupplierGroup } from './supplier.ts';

export const AccountsQuery = PageQuery.extend({
  email: text(254).toLowerCase().overwrite(asPeopleWrite).optional(),
  phone: text(40).optional(),
});
export type AccountsQuery = z.output<typeof AccountsQuery>;

export const Recheck = Approval.extend({
  recheckCount: z.int().min(0).optional().describe('As in the review that the caller saw. Any other gives 409'),
});
export type Recheck = z.output<typeof Recheck>;

const read = { method: 'GET', access: 'curator' } as const;
const measure = { method: 'POST', access: 'curator', params: ById, response: Account } as const;

export const deskApi = {
  queue: {
    ...read,
    path: '/curator/submissions',
    summary: 'Listings in review, oldest first, without the caller’s own',
    query: QueueQuery,
    response: pageOf(QueueItem),
  },
  suppliers: {
    ...read,
    path: '/curator/suppliers',
    summary: 'The queue grouped by supplier: the hundred who have waited longest',
    query: QueueFilter.pick({ q: true }),
    response: z.object({ items: z.array(SupplierGroup) }),
  },
  contactSheet: {
    ...read,
    path: '/curator/contact-sheet',
    summary: 'The oldest submissions that raise no question, whole, and those that were passed over',
    query: SheetQuery,
    response: ContactSheet,
  },
  approveSheet: {
    method: 'POST',
    path: '/curator/contact-sheet/approve',
    access: 'curator',
    summary: 'Publish several submissions. One that has changed since it was shown does not hold back the rest',
    body: SheetApproval,
    response: BulkResult,
  },
  review: {
    ...read,
    path: '/listings/:id/review',
    summary: 'A submission with its flags, changes, earlier remarks and owner. Reading it changes nothing',
    params: ById,
    response: Review,
  },
  take: {
    method: 'POST',
    path: '/listings/:id/take',
    access: 'curator',
    summary: 'Mark a listing as taken for 30 minutes, unless another curator has it. This never blocks a decision',
    params: ById,
    response: Review.pick({ takenBy: true }),
  },
  leave: {
    method: 'DELETE',
    path: '/listings/:id/take',
    access: 'curator',
    summary: 'Free a listing that the caller has taken',
    params: ById,
    response: 'nothing',
  },
  rechecks: {
    ...read,
    path: '/curator/rechecks',
    summary: 'Published listings with new evidence, oldest first. `submittedAt` is when it was attached',
    query: PageQuery,
    response: pageOf(QueueItem),
  },
  recheck: {
    method: 'POST',
    path: '/listings/:id/checks',
    access: 'curator',
    summary: 'Add, renew or take back a published listing’s ticks. It stays published',
    params: ById,
    body: Recheck,
    response: Listing,
  },
  counts: { ...read, path: '/curator/counts', summary: 'How much waits on each tab of the desk', response: DeskCounts },
  overview: {
    ...read,
    path: '/curator/overview',
    summary: 'The queue’s age, the time to a decision, and deals by stage',
    response: Overview,
  },
  reports: {
    ...read,
    path: '/curator/reports',
    summary: 'Reports, without those by or about the caller: open ones oldest first, closed ones newest first',
    query: ReportsQuery,
    response: pageOf(DeskReport),
  },
  resolveReport: {
    method: 'POST',
    path: '/curator/reports/:id/resolve',
    access: 'curator',
    summary: 'Close a report as resolved or dismissed',
    params: ById,
    body: Resolution,
    response: Report,
  },
  reopenReport: {
    method: 'POST',
    path: '/curator/reports/:id/reopen',
    access: 'curator',
    summary: 'Undo the dismissal of a report',
    params: ById,
    response: Report,
  },
  accounts: {
    ...read,
    path: '/curator/accounts',
    summary: 'The account with exactly this e-mail address, those with this phone, or else the suspended accounts',
    query: AccountsQuery,
    response: pageOf(AccountSummary),
  },
  account: {
    ...read,
    path: '/curator/accounts/:id',
    summary: 'An account, and what curators have done to it',
    params: ById,
    response: Account,
  },
  suspend: {
    ...measure,
    path: '/curator/accounts/:id/suspend',
    summary: 'Suspend an account: archive its listings, cancel its unsigned deals and refuse its writes',
    body: Suspension,
  },
  restore: { ...measure, path: '/curator/accounts/:id/restore', summary: 'Lift a suspension' },
  endSignIns: { ...measure, path: '/curator/accounts/:id/end-sign-ins', summary: 'Sign an account out everywhere' },
} as const satisfies Endpoints;
