import type { FastifyInstance } from 'fastify';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { addUnit } from '../../services/buildings/add-unit.ts';
import { approveBuilding, returnBuilding } from '../../services/buildings/decisions.ts';
import {
  changeBuilding,
  createBuilding,
  deleteBuilding,
  withdrawBuildingChanges,
} from '../../services/buildings/editing.ts';
import { myBuildings, viewBuilding, waitingBuildings } from '../../services/buildings/reading.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function buildingsRoutes(app: FastifyInstance, services: Services): void {
  serve(app, buildingsApi, {
    create: ({ actor, body: { companyId, ...facts }, transact }) =>
      transact((work) => createBuilding(work, actor, facts, { companyId })),
    get: ({ actor, params, query }) => viewBuilding(services, actor, params.id, query),
    change: ({ actor, params, body, transact }) => transact((work) => changeBuilding(work, actor, params.id, body)),
    delete: ({ actor, params, transact }) => transact((work) => deleteBuilding(work, actor, params.id)),
    withdraw: ({ actor, params, transact }) => transact((work) => withdrawBuildingChanges(work, actor, params.id)),
    approve: ({ actor, params, body, transact }) =>
      transact((work) => approveBuilding(work, actor, params.id, body.revision)),
    return: ({ actor, params, body, transact }) => transact((work) => returnBuilding(work, actor, params.id, body)),
    addUnit: ({ actor, params, body, transact }) => transact((work) => addUnit(work, actor, params.id, body)),
    mine: ({ actor, query }) => myBuildings(services.db, actor, query),
    waiting: ({ actor, query }) => waitingBuildings(services.db, actor, query),
  });
}
