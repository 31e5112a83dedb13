import type { ColumnType, Generated, Selectable } from 'kysely';
import type { RegistryEntry } from '#shared/companies/company';
import type { MemberRole } from '#shared/companies/membership';
import type { VerificationStatus } from '#shared/companies/verification-workflow';
import type { Time } from '../columns.ts';

interface CompaniesTable {
  id: Generated<string>;
  name: string;
  inn: string;
  registry: ColumnType<RegistryEntry | null, string | null, string | null>;
  status: Generated<VerificationStatus>;
  revision: Generated<number>;
  curatorRemark: string | null;
  decidedBy: string | null;
  requestedAt: Time<null>;
  verifiedAt: Time<null>;
  /** A closed company is emptied. Its row stays, since records may still point to it. */
  closedAt: Time<null>;
  createdAt: Time;
}

export type CompanyRow = Selectable<CompaniesTable>;

export interface CompaniesTables {
  companies: CompaniesTable;
  companyMembers: { companyId: string; userId: string; role: MemberRole; joinedAt: Time };
  /** An accepted one is kept for a while, so that its link still leads to the team. */
  companyInvitations: {
    id: Generated<string>;
    companyId: string;
    identifier: string;
    role: MemberRole;
    invitedBy: string;
    isAccepted: Generated<boolean>;
    expiresAt: Time;
  };
  /** Its id is its file's. */
  companyDocuments: { id: string; companyId: string; createdAt: Time };
}
