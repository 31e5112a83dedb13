import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { parseOrRefuse, Refusal } from '#shared/http/refusal';
import type { WantedPrice } from '#shared/price-requests/price-requests-api';
import { changedTerms, namesIn, PriceTerms, termsOf } from '#shared/price-requests/price-terms';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { PriceRequestRow } from '../../shared/database/tables/price-requests.ts';
import type { Work } from '../../shared/work.ts';
import { visibleTo } from '../access/listing-access.ts';
import { requireRole } from '../access/ownership.ts';
import { requireRevision } from '../listings/listing-rows.ts';
import { announceRequests, latestRequests } from './request-rows.ts';

export type { WantedPrice };

/**
 * - `requested`: a new request waits, in place of any earlier one.
 * - `withdrawn`: these are the published terms, so the waiting request was taken back.
 * - `published`, `waiting`, `refused`: these very terms already are so, and nothing was written.
 */
type Verdict = 'requested' | 'withdrawn' | 'published' | 'waiting' | 'refused';

export type PriceOutcome = Verdict | Refusal;

interface Options {
  /** A person may insist on terms that a curator refused. A feed would repeat them every few hours. */
  insists?: boolean;
}

interface Judged {
  listing: ListingRow;
  terms: PriceTerms;
  verdict: Verdict;
}

async function lockListings({ tx }: Work, ids: string[]): Promise<Map<string, ListingRow>> {
  const listings = await tx
    .selectFrom('listings')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(listings.map((listing) => [listing.id, listing]));
}

function verdictOn(terms: PriceTerms, current: PriceRequestRow | undefined, { insists }: Options): Verdict {
  if (namesIn(terms).length === 0) return current?.status === 'waiting' ? 'withdrawn' : 'published';
  if (!current || !isDeepStrictEqual(current.terms, terms)) return 'requested';
  if (current.status === 'waiting') return 'waiting';
  return current.status === 'refused' && !insists ? 'refused' : 'requested';
}

function judge(
  actor: Actor,
  wanted: WantedPrice,
  row: ListingRow | undefined,
  latest: PriceRequestRow | undefined,
  options: Options,
): Judged {
  const listing = visibleTo(actor, row);
  requireRole(listing, actor, 'owner');
  if (listing.status !== 'published') throw new Refusal('not_published');
  if (wanted.revision !== undefined) requireRevision(listing, wanted.revision);
  const terms = changedTerms(listing, parseOrRefuse(PriceTerms, wanted.terms));
  const current = latest?.revision === listing.revision ? latest : undefined;
  return { listing, terms, verdict: verdictOn(terms, current, options) };
}

const idsOf = (judged: Judged[]): string[] => judged.map(({ listing }) => listing.id);

async function saveRequests({ tx, now }: Work, requested: Judged[]): Promise<void> {
  const rows = requested.map(({ listing, terms }) => ({
    listing_id: listing.id,
    revision: listing.revision,
    terms,
    earlier_terms: termsOf(listing, namesIn(terms)),
  }));
  await sql`delete from price_requests where listing_id = any(${idsOf(requested)}::uuid[])`.execute(tx);
  await sql`
    insert into price_requests (listing_id, revision, terms, earlier_terms, status, created_at)
    select listing_id, revision, terms, earlier_terms, 'waiting', ${now}
    from jsonb_populate_recordset(null::price_requests, ${JSON.stringify(rows)}::text::jsonb)`.execute(tx);
  // Who names a new price says that the offer stands, so it does not expire while the request waits.
  await sql`update listings set confirmed_at = ${now} where id = any(${idsOf(requested)}::uuid[])`.execute(tx);
}

async function withdrawRequests({ tx, now }: Work, actor: Actor, withdrawn: Judged[]): Promise<void> {
  await tx
    .updateTable('priceRequests')
    .set({ status: 'withdrawn', decidedBy: actor.id, decidedAt: now })
    .where(sql<boolean>`listing_id = any(${idsOf(withdrawn)}::uuid[])`)
    .execute();
}

/**
 * Asks for new terms on any number of published listings in a few queries, and gives each listing's outcome by its id.
 * One that is refused does not hold back the rest. Of two wishes for one listing, the later counts.
 */
export async function requestPrices(
  work: Work,
  actor: Actor,
  wishes: WantedPrice[],
  options: Options = {},
): Promise<Map<string, PriceOutcome>> {
  const wanted = new Map(wishes.map((wish) => [wish.listingId, wish]));
  const listings = await lockListings(work, [...wanted.keys()]);
  const latest = await latestRequests(work.tx, [...wanted.keys()]);
  const outcomes = new Map<string, PriceOutcome>();
  const judged: Judged[] = [];
  for (const [id, wish] of wanted) {
    try {
      const each = judge(actor, wish, listings.get(id), latest.get(id), options);
      judged.push(each);
      outcomes.set(id, each.verdict);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.set(id, error);
    }
  }

  const { requested = [], withdrawn = [] } = Object.groupBy(judged, ({ verdict }) => verdict);
  if (requested.length > 0) await saveRequests(work, requested);
  if (withdrawn.length > 0) await withdrawRequests(work, actor, withdrawn);
  const changed = [...requested, ...withdrawn].map(({ listing }) => listing);
  if (changed.length > 0) await announceRequests(work.tx, changed);
  return outcomes;
}
