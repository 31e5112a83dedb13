import * as z from 'zod';
import { OUTCOMES, Phrase, SweepingChange, UnknownAgent } from '../imports/import.ts';
import { LISTING_STATUSES } from '../listings/listing-workflow.ts';
import { Id, Instant, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';

export const SYNC_EVERY_HOURS = 4;

const isWebAddress = (url: string): boolean => /^https?:\/\/\S+$/i.test(url) && z.url().safeParse(url).success;

export const FeedUrl = text(2000).refine(
  isWebAddress,
  says({
    en: 'Enter an address such as https://crm.example.ru/feed.xml',
    ru: 'Укажите адрес вида https://crm.example.ru/feed.xml',
  }),
);

/** An offer is counted once. `repriced` is a change that went as a price request; the last two count listings. */
export const FEED_COUNTS = [...OUTCOMES, 'repriced', 'archived', 'keptForDeals'] as const;
export type FeedCount = (typeof FEED_COUNTS)[number];
export const FeedCounts = z.record(z.enum(FEED_COUNTS), z.int());
export type FeedCounts = z.output<typeof FeedCounts>;

export const HoldKey = z.hash('sha256');

export const FeedHold = z.object({
  key: HoldKey.describe('A sync with it as `confirm` goes ahead, if it would still do the same'),
  withdrawal: z
    .object({
      count: z.int(),
      of: z.int(),
      examples: z.array(z.object({ id: Id, title: z.string(), address: z.string() })),
    })
    .nullable()
    .describe('When over a fifth of its listings would be archived'),
  changes: z.array(SweepingChange),
});
export type FeedHold = z.output<typeof FeedHold>;

export const FeedRun = z.object({
  id: Id,
  startedAt: Instant,
  finishedAt: Instant.nullable(),
  counts: FeedCounts,
  attentionCount: z.int(),
  problem: Phrase.nullable().describe('Why it changed nothing, or did not get to the end'),
  hold: FeedHold.nullable().describe('What it would have done, when it waits for a person'),
});
export type FeedRun = z.output<typeof FeedRun>;

export const Feed = z.object({
  id: Id,
  url: z.string(),
  name: z.string().describe('Its host and file, without any key that the address holds'),
  companyId: Id.nullable(),
  isPaused: z.boolean(),
  syncedAt: Instant.nullable().describe('When it was last read and applied'),
  nextSyncAt: Instant.nullable(),
  createdAt: Instant,
  progress: z.object({ done: z.int(), total: z.int() }).nullable().describe('Of a run under way; 0 of 0 while reading'),
  lastRun: FeedRun.nullable().describe('The latest that has finished'),
  listingCounts: z.record(z.enum(LISTING_STATUSES), z.int()),
  attentionCount: z.int().describe('Offers of which something was not taken'),
  questionCount: z.int(),
  unknownAgents: z.array(UnknownAgent),
});
export type Feed = z.output<typeof Feed>;
