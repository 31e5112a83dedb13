import type { FastifyInstance } from 'fastify';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { HOUR } from '#shared/time/durations';
import { actInBulk, copyListing } from '../../services/cabinet/bulk.ts';
import { interestByDay } from '../../services/cabinet/interest.ts';
import { listMyListings } from '../../services/cabinet/my-listings.ts';
import { readOwnerReport } from '../../services/cabinet/owner-report.ts';
import { exportListings, listingsTemplate } from '../../services/cabinet/workbook.ts';
import { spend } from '../../services/limits/rate-limit.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

const WORKBOOKS = { name: 'cabinet workbooks', max: 60, window: HOUR };

export function cabinetRoutes(app: FastifyInstance, services: Services): void {
  serve(app, cabinetApi, {
    listings: ({ actor, query }) => listMyListings(services, actor, query),
    bulk: ({ actor, body, visitor }) => actInBulk(services, actor, body, visitor.language),
    copy: ({ actor, params, transact }) => transact((work) => copyListing(work, actor, params.id)),
    interest: async ({ actor, query }) => ({ days: await interestByDay(services, actor, query.listingId) }),
    ownerReport: ({ actor, params }) => readOwnerReport(services, actor, params.id),
    async export({ actor, query, visitor }) {
      await spend(services, WORKBOOKS, actor.id);
      return exportListings(services.db, actor, query, visitor.language);
    },
    async exportChosen({ actor, body, visitor }) {
      await spend(services, WORKBOOKS, actor.id);
      return exportListings(services.db, actor, body, visitor.language);
    },
    async template({ actor, visitor }) {
      await spend(services, WORKBOOKS, actor.id);
      return listingsTemplate(visitor.language);
    },
  });
}
