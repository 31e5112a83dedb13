import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { CompleteFacts, ListingFacts } from '../listings/listing-facts.ts';
import { Listing } from '../listings/listing.ts';
import { Approval, Return } from '../listings/listings-api.ts';
import { SearchFilter } from '../search/search-filter.ts';
import { ById, Id } from '../validation/fields.ts';
import { BuildingFacts, NewBuilding } from './building-facts.ts';
import { Building, BuildingSummary } from './building.ts';

const AsSeen = Approval.pick({ revision: true });

export const BuildingChange = BuildingFacts.extend(AsSeen.shape).partial();
export type BuildingChange = z.output<typeof BuildingChange>;

export const BuildingReturn = Return.pick({ revision: true, remark: true });
export type BuildingReturn = z.output<typeof BuildingReturn>;

const { areaM2, price } = CompleteFacts.shape;

export const NewUnit = ListingFacts.omit({ buildingId: true }).partial().extend({ areaM2, price });
export type NewUnit = z.output<typeof NewUnit>;

const step = { method: 'POST', access: 'user', params: ById, response: Building } as const;
const list = { method: 'GET', query: PageQuery, response: pageOf(BuildingSummary) } as const;

export const buildingsApi = {
  create: {
    method: 'POST',
    path: '/buildings',
    access: 'user',
    summary: 'Create a building. A curator reviews it together with its first unit',
    body: NewBuilding.extend({
      companyId: Id.nullish().describe('A company of mine, which then holds it and its units'),
    }),
    creates: true,
    response: Building,
  },
  get: {
    method: 'GET',
    path: '/buildings/:id',
    access: 'anyone',
    summary: 'Read a building with its units. It is public while one of them is published',
    params: ById,
    query: SearchFilter,
    response: Building,
  },
  change: {
    ...step,
    method: 'PATCH',
    path: '/buildings/:id',
    summary: 'Change a building. Once it has been approved, a change waits for a curator',
    body: BuildingChange,
  },
  delete: {
    ...step,
    method: 'DELETE',
    path: '/buildings/:id',
    summary: 'Delete a building that has no units outside the archive',
    response: 'nothing',
  },
  withdraw: { ...step, path: '/buildings/:id/withdraw', summary: 'Discard the changes that are not approved' },
  approve: { ...step, access: 'curator', path: '/buildings/:id/approve', summary: 'Publish the changes', body: AsSeen },
  return: {
    ...step,
    access: 'curator',
    path: '/buildings/:id/return',
    summary: 'Return the changes with a remark',
    body: BuildingReturn,
  },
  addUnit: {
    ...step,
    path: '/buildings/:id/units',
    summary: 'Submit a unit. What is left out comes from the building and from its latest unit',
    body: NewUnit,
    creates: true,
    response: Listing,
  },
  mine: {
    ...list,
    path: '/me/buildings',
    access: 'user',
    summary: 'The buildings to which I can add units, newest first',
  },
  waiting: {
    ...list,
    path: '/curator/buildings',
    access: 'curator',
    summary: 'Buildings whose changes wait for a curator, oldest first',
  },
} as const satisfies Endpoints;
