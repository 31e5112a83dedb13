import type { FastifyInstance } from 'fastify';
import { deskApi } from '#shared/desk/desk-api';
import { listAccounts, readAccount } from '../../services/desk/accounts.ts';
import { leaveListing, takeListing } from '../../services/desk/claims.ts';
import { approveSheet, readContactSheet } from '../../services/desk/contact-sheet.ts';
import { readCounts, readOverview } from '../../services/desk/overview.ts';
import { listQueue, listSuppliers } from '../../services/desk/queue.ts';
import { listRechecks, recheckListing } from '../../services/desk/rechecks.ts';
import { listReports, reopenReport, resolveReport } from '../../services/desk/reports.ts';
import { readReview } from '../../services/desk/review.ts';
import { endAccountSignIns, restoreAccount, suspendAccount } from '../../services/desk/suspension.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function deskRoutes(app: FastifyInstance, services: Services): void {
  serve(app, deskApi, {
    queue: ({ actor, query }) => listQueue(services, actor, query),
    suppliers: async ({ actor, query }) => ({ items: await listSuppliers(services.db, actor, query) }),
    contactSheet: ({ actor, query }) => readContactSheet(services, actor, query),
    approveSheet: ({ actor, body, visitor }) => approveSheet(services, actor, body, visitor.language),
    review: ({ actor, params }) => readReview(services, actor, params.id),
    take: ({ actor, params, transact }) => transact((work) => takeListing(work, actor, params.id)),
    leave: ({ actor, params, transact }) => transact((work) => leaveListing(work, actor, params.id)),
    rechecks: ({ actor, query }) => listRechecks(services, actor, query),
    recheck: ({ actor, params, body, transact }) => transact((work) => recheckListing(work, actor, params.id, body)),
    counts: ({ actor }) => readCounts(services.db, actor),
    overview: () => readOverview(services),
    reports: ({ actor, query }) => listReports(services.db, actor, query),
    resolveReport: ({ actor, params, body, transact }) =>
      transact((work) => resolveReport(work, actor, params.id, body)),
    reopenReport: ({ actor, params, transact }) => transact((work) => reopenReport(work, actor, params.id)),
    accounts: ({ query }) => listAccounts(services, query),
    account: ({ params }) => readAccount(services.db, services.settings, params.id),
    suspend: ({ actor, params, body }) => suspendAccount(services, actor, params.id, body.reason),
    restore: ({ actor, params, transact }) => transact((work) => restoreAccount(work, actor, params.id)),
    endSignIns: ({ actor, params, transact }) => transact((work) => endAccountSignIns(work, actor, params.id)),
  });
}
