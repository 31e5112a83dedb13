import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById, Id, Instant, text } from '../validation/fields.ts';
import { readMarket } from './market.ts';
import { GivenInputs, ScenarioFields } from './scenario-inputs.ts';
import { ScenarioResult } from './scenario-result.ts';

export const MAX_SCENARIO_NAME = 100;

const NamedInputs = GivenInputs.extend({ name: text(MAX_SCENARIO_NAME).optional() });
export type NamedInputs = z.output<typeof NamedInputs>;

export const Scenario = ScenarioFields.extend({
  id: Id,
  userId: Id,
  listingId: Id,
  name: z.string(),
  listingTitle: z.string().describe('As it was when the scenario was saved'),
  isOnSale: z.boolean().optional().describe('The listing is still published for sale'),
  areaM2: z.number(),
  result: ScenarioResult,
  createdAt: Instant,
});
export type Scenario = z.output<typeof Scenario>;

const one = { path: '/scenarios/:id', access: 'user', params: ById, response: Scenario } as const;

export const investmentApi = {
  list: {
    method: 'GET',
    path: '/scenarios',
    access: 'user',
    summary: 'My saved scenarios, newest first',
    query: PageQuery.extend({ listingId: Id.optional() }),
    response: pageOf(Scenario),
  },
  save: {
    method: 'POST',
    path: '/scenarios',
    access: 'user',
    summary:
      'Save a scenario for a published sale, or one that I have a scenario of. Extras that are left out are zero',
    body: NamedInputs.extend({ listingId: Id }),
    creates: true,
    response: Scenario,
  },
  get: { ...one, method: 'GET', summary: 'Read a scenario' },
  change: { ...one, method: 'PATCH', summary: 'Change or rename a scenario', body: NamedInputs.partial() },
  delete: { ...one, method: 'DELETE', summary: 'Delete a scenario', response: 'nothing' },
  workbook: {
    method: 'POST',
    path: '/scenarios/workbook',
    access: 'anyone',
    summary: 'These inputs as an Excel workbook with live formulas',
    body: NamedInputs,
    response: 'file',
  },
  market: readMarket,
} as const satisfies Endpoints;
