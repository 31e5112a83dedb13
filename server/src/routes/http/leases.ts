import type { FastifyInstance } from 'fastify';
import { scheduleOf } from '#shared/leases/lease-course';
import { leasesApi } from '#shared/leases/leases-api';
import { addLease, deleteLease } from '../../services/leases/added-leases.ts';
import { endLease, resumeLease } from '../../services/leases/early-end.ts';
import { leaseOfDeal, openMissingLeases } from '../../services/leases/from-deals.ts';
import { indexationLetter } from '../../services/leases/indexation-letter.ts';
import { acceptProposal, changeLease, dropProposal, renewLease } from '../../services/leases/new-terms.ts';
import { listLeases, readLease } from '../../services/leases/reading.ts';
import { reletPremises } from '../../services/leases/reletting.ts';
import { rentRollWorkbook } from '../../services/leases/rent-roll.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function leasesRoutes(app: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  serve(app, leasesApi, {
    async list({ actor, query }) {
      await openMissingLeases(services, actor);
      return listLeases(db, actor, query, clock.now());
    },
    async rentRoll({ actor, visitor }) {
      await openMissingLeases(services, actor);
      return rentRollWorkbook(db, actor, clock.now(), visitor.language);
    },
    add: ({ actor, body, transact }) => transact((work) => addLease(work, actor, body)),
    ofDeal: ({ actor, params, transact }) => transact((work) => leaseOfDeal(work, actor, params.id)),
    get: ({ actor, params }) => readLease(db, actor, params.id, clock.now()),
    schedule: async ({ actor, params }) => ({ items: scheduleOf(await readLease(db, actor, params.id, clock.now())) }),
    letter: ({ actor, params, query }) => indexationLetter(db, actor, params.id, clock.now(), query.day),
    change: ({ actor, params, body, transact }) => transact((work) => changeLease(work, actor, params.id, body)),
    renew: ({ actor, params, body, transact }) => transact((work) => renewLease(work, actor, params.id, body)),
    acceptProposal: ({ actor, params, body, transact }) =>
      transact((work) => acceptProposal(work, actor, params.id, body.revision)),
    dropProposal: ({ actor, params, body, transact }) =>
      transact((work) => dropProposal(work, actor, params.id, body.revision)),
    end: ({ actor, params, body, transact }) => transact((work) => endLease(work, actor, params.id, body)),
    resume: ({ actor, params, body, transact }) =>
      transact((work) => resumeLease(work, actor, params.id, body.revision)),
    relet: ({ actor, params, transact }) => transact((work) => reletPremises(work, actor, params.id)),
    delete: ({ actor, params, transact }) => transact((work) => deleteLease(work, actor, params.id)),
  });
}
