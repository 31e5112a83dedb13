import * as z from 'zod';
import { OVERVIEW_DAYS } from '../desk/overview.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { FilterReply } from '../search/search-filter.ts';
import { CalendarDay, Id } from '../validation/fields.ts';

export const FUNNEL_WEEKS = 8;
export const EMPTY_SEARCH_DAYS = 30;

const FunnelWeek = z.object({
  week: CalendarDay.describe('Its Monday, in Moscow'),
  views: z.int().describe('One a day for each viewer and listing'),
  questions: z.int().describe('Conversations begun, by a question or by booking a viewing'),
  viewings: z.int().describe('Agreed viewings whose time has come'),
  offers: z.int().describe('Deals that got their first offer'),
  signings: z.int(),
});
export type FunnelWeek = z.output<typeof FunnelWeek>;

const AnonymousSearch = z.object({
  filter: FilterReply.describe('Choices from fixed lists, known towns and rounded numbers'),
  omitted: z.array(z.enum(['words', 'place', 'other'])).describe('What else narrowed the search, and was not kept'),
});
export type AnonymousSearch = z.output<typeof AnonymousSearch>;

const CuratorLoad = z.object({
  id: Id,
  name: z.string(),
  deals: z.int().describe('Open deals'),
  taken: z.int().describe('Listings taken for review now'),
  decisions: z.int().describe(`In the last ${OVERVIEW_DAYS} days`),
});
export type CuratorLoad = z.output<typeof CuratorLoad>;

const Measures = z.object({
  funnel: z.array(FunnelWeek).describe(`The last ${FUNNEL_WEEKS} weeks, this one first`),
  emptySearches: z
    .array(AnonymousSearch.extend({ count: z.int() }))
    .describe(`The commonest of the last ${EMPTY_SEARCH_DAYS} days`),
  curators: z.array(CuratorLoad).describe('The busiest first'),
});
export type Measures = z.output<typeof Measures>;

export const measuresApi = {
  get: {
    method: 'GET',
    access: 'curator',
    path: '/curator/measures',
    summary: 'The funnel by week, the searches that found nothing, and each curator’s load',
    response: Measures,
  },
} as const satisfies Endpoints;
