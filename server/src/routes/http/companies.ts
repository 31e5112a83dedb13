import type { FastifyInstance } from 'fastify';
import { companiesApi } from '#shared/companies/companies-api';
import { requireMember } from '../../services/access/membership.ts';
import { assignListings, moveListingsIn } from '../../services/companies/assigning.ts';
import {
  attachCompanyDocument,
  deleteCompanyDocument,
  downloadCompanyDocument,
  storeCompanyDocument,
} from '../../services/companies/company-documents.ts';
import { findCompany } from '../../services/companies/company-rows.ts';
import {
  acceptInvitation,
  dropInvitation,
  invite,
  myInvitations,
  readInvitation,
} from '../../services/companies/invitations.ts';
import { changeRole, closeCompany, removeMember } from '../../services/companies/leaving.ts';
import { listCompanyListings, readCompany } from '../../services/companies/public-page.ts';
import { findInRegistry } from '../../services/companies/registry.ts';
import { changeCompany, createCompany, readTeam, requestVerification } from '../../services/companies/team.ts';
import { decideOnCompany, listCompanies, reviewCompany } from '../../services/companies/verification.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function companiesRoutes(app: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  serve(app, companiesApi, {
    async create({ actor, body, transact }) {
      const entry = await findInRegistry(services, body.inn);
      return transact((work) => createCompany(work, actor, body, entry));
    },
    lookUp: async ({ query }) => ({ entry: await findInRegistry(services, query.inn) }),
    get: ({ params }) => readCompany(db, params.id),
    listings: ({ params, query }) => listCompanyListings(db, params.id, query),
    team: ({ actor, params }) => readTeam(db, actor, params.id, clock.now()),
    async change({ actor, params, body, transact }) {
      requireMember(actor, params.id, 'admin');
      const entry = await findInRegistry(services, body.inn);
      return transact((work) => changeCompany(work, actor, params.id, body, entry));
    },
    close: ({ actor, params, transact }) => transact((work) => closeCompany(work, actor, params.id)),

    invite: ({ actor, params, body, transact }) => transact((work) => invite(work, actor, params.id, body)),
    invitations: async ({ actor }) => ({ items: await myInvitations(db, actor, clock.now()), nextCursor: null }),
    invitation: ({ actor, params }) => readInvitation(db, actor, params.id, clock.now()),
    accept: ({ actor, params, transact }) =>
      transact(async (work) => readTeam(work.tx, actor, await acceptInvitation(work, actor, params.id), work.now)),
    dropInvitation: ({ actor, params, transact }) => transact((work) => dropInvitation(work, actor, params.id)),
    changeRole: ({ actor, params, body, transact }) =>
      transact(async (work) => {
        await changeRole(work, actor, params.id, params.userId, body.role);
        return readTeam(work.tx, actor, params.id, work.now);
      }),
    removeMember: ({ actor, params, transact }) =>
      transact((work) => removeMember(work, actor, params.id, params.userId)),

    moveIn: ({ actor, params, body, transact }) => transact((work) => moveListingsIn(work, actor, params.id, body)),
    assign: ({ actor, params, body, transact }) => transact((work) => assignListings(work, actor, params.id, body)),

    async addDocument({ actor, params, file, transact }) {
      const stored = await storeCompanyDocument(services, actor, params.id, file);
      return transact((work) => attachCompanyDocument(work, actor, params.id, stored));
    },
    document: ({ actor, params }) => downloadCompanyDocument(services, actor, params.id, params.documentId),
    deleteDocument: ({ actor, params, transact }) =>
      transact((work) => deleteCompanyDocument(work, actor, params.id, params.documentId)),
    async requestVerification({ actor, params, transact }) {
      requireMember(actor, params.id, 'admin');
      const { inn } = await findCompany(db, params.id);
      const entry = await findInRegistry(services, inn);
      return transact((work) => requestVerification(work, actor, params.id, { inn, entry }));
    },

    queue: ({ actor, query }) => listCompanies(db, actor, query),
    review: ({ actor, params }) => reviewCompany(db, actor, params.id),
    verify: ({ actor, params, body, transact }) =>
      transact((work) => decideOnCompany(work, actor, params.id, 'verify', body)),
    return: ({ actor, params, body, transact }) =>
      transact((work) => decideOnCompany(work, actor, params.id, 'return', body)),
  });
}
