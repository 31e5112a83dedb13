import * as z from 'zod';
import { EmailOrPhone } from '../accounts/way-in.ts';
import { MAX_DOCUMENT_BYTES } from '../files/files-api.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ListingFacts } from '../listings/listing-facts.ts';
import { ListingCard } from '../listings/listing.ts';
import { ById, Id, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import {
  Company,
  CompanyDocument,
  CompanyReview,
  CompanySummary,
  Invitation,
  NewCompany,
  RegistryEntry,
  Team,
} from './company.ts';
import { Inn } from './inn.ts';
import { MemberRole } from './membership.ts';

export const MAX_TRANSFERRED = 100;
const ListingIds = z.array(Id).min(1).max(MAX_TRANSFERRED);

export const NewInvitation = EmailOrPhone.safeExtend({ role: MemberRole });
export type NewInvitation = z.output<typeof NewInvitation>;

const Assignment = z.object({ listingIds: ListingIds, userId: Id });
export type Assignment = z.output<typeof Assignment>;

const MoveIn = z
  .object({
    listingIds: ListingIds.optional(),
    all: z.literal(true).optional().describe(`The next ${MAX_TRANSFERRED} of my own. Repeat until count is 0`),
    offeredBy: ListingFacts.shape.offeredBy
      .unwrap()
      .optional()
      .describe('With agent, the default, they are marked so without a review. With owner they are left as they are'),
  })
  .refine(
    ({ listingIds, all }) => Boolean(listingIds) !== Boolean(all),
    says({ en: 'Give either listingIds or all', ru: 'Укажите либо listingIds, либо all' }, ['listingIds']),
  );
export type MoveIn = z.output<typeof MoveIn>;

const Verdict = z.object({ revision: z.int().min(1).describe('The revision that the caller saw') });
export const CompanyReturn = Verdict.extend({ remark: text(2000).min(10) });

const CompaniesQuery = PageQuery.extend({
  status: z.enum(['in_review', 'returned', 'verified']).optional().describe('in_review by default'),
});
export type CompaniesQuery = z.output<typeof CompaniesQuery>;

const Count = z.object({ count: z.int() });
const byId = { access: 'user', params: ById } as const;
const atDesk = { access: 'curator', params: ById, response: CompanyReview } as const;
const member = { path: '/companies/:id/members/:userId', access: 'user', params: ById.extend({ userId: Id }) } as const;
const document = {
  path: '/companies/:id/documents/:documentId',
  access: 'user',
  params: ById.extend({ documentId: Id }),
} as const;

export const companiesApi = {
  create: {
    method: 'POST',
    path: '/companies',
    access: 'user',
    summary: 'Create a company, and become its admin. Claiming an INN keeps nobody else from claiming it',
    body: NewCompany,
    creates: true,
    response: Team,
  },
  lookUp: {
    method: 'GET',
    path: '/registry',
    access: 'user',
    summary: 'What the state register says of an INN. Null without DaData, or when it does not answer',
    query: z.object({ inn: Inn }),
    response: z.object({ entry: RegistryEntry.nullable() }),
  },
  get: {
    ...byId,
    method: 'GET',
    path: '/companies/:id',
    access: 'anyone',
    summary: 'A company’s public page',
    response: Company,
  },
  listings: {
    ...byId,
    method: 'GET',
    path: '/companies/:id/listings',
    access: 'anyone',
    summary: 'A company’s published listings, newest first',
    query: PageQuery,
    response: pageOf(ListingCard),
  },
  team: { ...byId, method: 'GET', path: '/companies/:id/team', summary: 'My company', response: Team },
  change: {
    ...byId,
    method: 'PATCH',
    path: '/companies/:id',
    summary: 'Change the name or INN. The company is then no longer verified',
    body: NewCompany,
    response: Team,
  },
  close: {
    ...byId,
    method: 'DELETE',
    path: '/companies/:id',
    summary: 'Close a company in which I am alone. Its listings and deals become my own',
    response: 'nothing',
  },
  invite: {
    ...byId,
    method: 'POST',
    path: '/companies/:id/invitations',
    summary: 'Invite an address or number for seven days. Inviting it again renews the invitation',
    body: NewInvitation,
    response: Invitation,
  },
  invitations: {
    method: 'GET',
    path: '/me/invitations',
    access: 'user',
    summary: 'The latest 50 invitations that wait for me. This is the only page',
    response: pageOf(Invitation),
  },
  invitation: {
    ...byId,
    method: 'GET',
    path: '/invitations/:id',
    summary: 'An invitation to me',
    response: Invitation,
  },
  accept: {
    ...byId,
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Join the company. Only the invited address or number can',
    response: Team,
  },
  dropInvitation: {
    ...byId,
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Decline an invitation, or withdraw it as an admin',
    response: 'nothing',
  },
  changeRole: {
    ...member,
    method: 'PATCH',
    summary: 'Change a member’s role',
    body: z.object({ role: MemberRole }),
    response: Team,
  },
  removeMember: {
    ...member,
    method: 'DELETE',
    summary: 'Remove a member, or leave. What they were responsible for passes to an admin',
    response: 'nothing',
  },
  moveIn: {
    ...byId,
    method: 'POST',
    path: '/companies/:id/listings',
    summary: 'Give my own listings, with their deals, to my company for good',
    body: MoveIn,
    response: Count,
  },
  assign: {
    ...byId,
    method: 'POST',
    path: '/companies/:id/assignments',
    summary: 'Make a member responsible for listings and their deals: for all of them, or for none',
    body: Assignment,
    response: Count,
  },
  addDocument: {
    ...byId,
    method: 'POST',
    path: '/companies/:id/documents',
    summary: 'Attach a PDF or an image that only admins and curators see',
    upload: { maxBytes: MAX_DOCUMENT_BYTES },
    creates: true,
    response: CompanyDocument,
  },
  document: { ...document, method: 'GET', summary: 'Download a company’s document', response: 'file' },
  deleteDocument: { ...document, method: 'DELETE', summary: 'Remove a company’s document', response: 'nothing' },
  requestVerification: {
    ...byId,
    method: 'POST',
    path: '/companies/:id/verification',
    summary: 'Ask a curator to verify the company from its documents',
    response: Team,
  },
  queue: {
    method: 'GET',
    path: '/curator/companies',
    access: 'curator',
    summary: 'Companies that asked to be verified, but not my own. Waiting ones come oldest first',
    query: CompaniesQuery,
    response: pageOf(CompanySummary),
  },
  review: { ...atDesk, method: 'GET', path: '/curator/companies/:id', summary: 'A company with its documents' },
  verify: { ...atDesk, method: 'POST', path: '/companies/:id/verify', summary: 'Mark as verified', body: Verdict },
  return: {
    ...atDesk,
    method: 'POST',
    path: '/companies/:id/return',
    summary: 'Refuse a verification with a remark, or take one back',
    body: CompanyReturn,
  },
} as const satisfies Endpoints;
