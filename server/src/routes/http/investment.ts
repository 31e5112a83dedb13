import type { FastifyInstance } from 'fastify';
import { investmentApi } from '#shared/investment/investment-api';
import { marketOf } from '../../services/investment/market.ts';
import {
  changeScenario,
  deleteScenario,
  listScenarios,
  readScenario,
  saveScenario,
} from '../../services/investment/scenarios.ts';
import { scenarioWorkbook } from '../../services/investment/workbook.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function investmentRoutes(app: FastifyInstance, services: Services): void {
  serve(app, investmentApi, {
    list: ({ actor, query }) => listScenarios(services.db, actor, query),
    save: ({ actor, body, transact }) => transact((work) => saveScenario(work, actor, body)),
    get: ({ actor, params }) => readScenario(services.db, actor, params.id),
    change: ({ actor, params, body, transact }) => transact((work) => changeScenario(work, actor, params.id, body)),
    delete: ({ actor, params, transact }) => transact((work) => deleteScenario(work, actor, params.id)),
    workbook: ({ body, visitor }) => scenarioWorkbook(body, visitor.language),
    market: ({ params }) => marketOf(services, params.id),
  });
}
