import * as z from 'zod';
import { Id, Instant, text } from '../validation/fields.ts';
import { Inn } from './inn.ts';
import { MemberRole } from './membership.ts';
import { VERIFICATION_STATUSES } from './verification-workflow.ts';

export const MAX_COMPANIES = 10;
/** Members and waiting invitations together. */
export const MAX_TEAM = 500;
export const MAX_COMPANY_DOCUMENTS = 10;
export const INVITATION_DAYS = 7;

export const NewCompany = z.object({
  name: text(100)
    .overwrite((typed) => typed.replace(/\s+/g, ' '))
    .min(1),
  inn: Inn,
});
export type NewCompany = z.output<typeof NewCompany>;

/** What the state register says of an INN. It says nothing of who claimed it here. */
export const RegistryEntry = z.object({
  name: z.string(),
  fullName: z.string(),
  ogrn: z.string().nullable(),
  kpp: z.string().nullable(),
  address: z.string().nullable(),
  head: z.string().nullable().describe('Post and name'),
  isActive: z.boolean().describe('False once liquidation or bankruptcy has begun'),
});
export type RegistryEntry = z.output<typeof RegistryEntry>;

/** A company as anybody may see it. */
export const Company = z.object({
  id: Id,
  name: z.string(),
  inn: z.string().describe('As claimed, until the company is verified'),
  verifiedAt: Instant.nullable(),
  registry: RegistryEntry.omit({ head: true }).nullable().describe('Null until the company is verified'),
  publishedCount: z.int(),
  createdAt: Instant,
});
export type Company = z.output<typeof Company>;

export const Member = z.object({
  userId: Id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().describe('Only of a member with no e-mail'),
  role: MemberRole,
  isSuspended: z.boolean(),
  listingCount: z.int().describe('The company’s listings for which they are responsible'),
  joinedAt: Instant,
});
export type Member = z.output<typeof Member>;

export const Invitation = z.object({
  id: Id,
  companyId: Id,
  companyName: z.string(),
  inviterName: z.string(),
  identifier: z.string().describe('The e-mail or phone that can accept it'),
  role: MemberRole,
  expiresAt: Instant,
  isExpired: z.boolean(),
  isAccepted: z.boolean(),
});
export type Invitation = z.output<typeof Invitation>;

export const CompanyDocument = z.object({
  id: Id,
  name: z.string(),
  type: z.string().describe('The media type'),
  bytes: z.int(),
  createdAt: Instant,
});
export type CompanyDocument = z.output<typeof CompanyDocument>;

/** A company as its members and curators see it. */
export const CompanySummary = Company.omit({ publishedCount: true }).extend({
  registry: RegistryEntry.nullable().describe('Null without DaData, or when it does not know the INN'),
  status: z.enum(VERIFICATION_STATUSES),
  revision: z.int().describe('Rises with each change of the details, documents or status'),
  requestedAt: Instant.nullable(),
  curatorRemark: z.string().nullable(),
});
export type CompanySummary = z.output<typeof CompanySummary>;

export const Team = CompanySummary.extend({
  myRole: MemberRole,
  members: z.array(Member),
  invitations: z.array(Invitation).describe('Those not accepted. Empty for a broker'),
  documents: z.array(CompanyDocument).describe('Empty for a broker'),
  privateListingCount: z.int().describe('The caller’s own listings, which could be moved in'),
});
export type Team = z.output<typeof Team>;

export const CompanyReview = CompanySummary.extend({
  admins: z.array(Member),
  documents: z.array(CompanyDocument),
  namesakes: z.array(Company.pick({ id: true, name: true, verifiedAt: true })).describe('Others that claim the INN'),
});
export type CompanyReview = z.output<typeof CompanyReview>;
