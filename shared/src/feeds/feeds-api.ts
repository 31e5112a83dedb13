import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ANSWERS, ImportRow } from '../imports/import.ts';
import { ById, Id } from '../validation/fields.ts';
import { Feed, FeedRun, FeedUrl, HoldKey } from './feed.ts';

export const NewFeed = z.object({
  url: FeedUrl,
  companyId: Id.nullish().describe(
    'A company in which I am an admin, or `null` for none. Left out, it is my only such company',
  ),
});
export type NewFeed = z.output<typeof NewFeed>;

export const FeedChange = z.object({
  url: FeedUrl.optional(),
  isPaused: z.boolean().optional(),
  companyId: Id.optional().describe('Moves a personal feed into a company in which I am an admin'),
});
export type FeedChange = z.output<typeof FeedChange>;

export const FeedAnswer = z.object({
  listingId: Id.optional().describe('Of the offer’s `question`. Left out, it answers every open one'),
  answer: z.enum(ANSWERS),
});
export type FeedAnswer = z.output<typeof FeedAnswer>;

const own = { access: 'user', params: ById } as const;

export const feedsApi = {
  list: {
    method: 'GET',
    path: '/feeds',
    access: 'user',
    summary: 'My feeds, and those of the companies in which I am an admin',
    query: PageQuery,
    response: pageOf(Feed),
  },
  connect: {
    method: 'POST',
    path: '/feeds',
    access: 'user',
    summary: 'Connect a feed and start its first run. An address that is connected already gives that feed',
    body: NewFeed,
    creates: true,
    response: Feed,
  },
  get: { ...own, method: 'GET', path: '/feeds/:id', summary: 'A feed and how it stands', response: Feed },
  change: {
    ...own,
    method: 'PATCH',
    path: '/feeds/:id',
    summary: 'Change its address, pause it or resume it',
    body: FeedChange,
    response: Feed,
  },
  disconnect: {
    ...own,
    method: 'DELETE',
    path: '/feeds/:id',
    summary: 'Stop reading it. Its listings stay as they are',
    response: 'nothing',
  },
  sync: {
    ...own,
    method: 'POST',
    path: '/feeds/:id/sync',
    summary: 'Read it now, in the background',
    body: z.object({ confirm: HoldKey.optional().describe('The key of the last run’s `hold`') }),
    response: FeedRun,
  },
  runs: {
    ...own,
    method: 'GET',
    path: '/feeds/:id/runs',
    summary: 'Its last 100 runs, latest first',
    query: PageQuery,
    response: pageOf(FeedRun),
  },
  attention: {
    ...own,
    method: 'GET',
    path: '/feeds/:id/attention',
    summary: 'The offers of which something was not taken',
    query: PageQuery,
    response: pageOf(ImportRow),
  },
  answer: {
    ...own,
    method: 'POST',
    path: '/feeds/:id/answers',
    summary: 'Say whether an offer is a listing that I have, and read the feed again',
    body: FeedAnswer,
    response: Feed,
  },
} as const satisfies Endpoints;
