import type { BulkResult } from '#shared/http/bulk-result';
import { found, Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { PriceRequest } from '#shared/price-requests/price-request';
import type { NewPrice, WantedPrice } from '#shared/price-requests/price-requests-api';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { requireInsider } from '../access/listing-access.ts';
import { lockOwnListing } from '../listings/editing.ts';
import { findVisibleListing } from '../listings/listing-rows.ts';
import { requestPrices } from './request-prices.ts';
import { endRequest, latestRequests, presentRequest } from './request-rows.ts';

export async function readLatestRequest(db: Database, actor: Actor, id: string): Promise<PriceRequest | undefined> {
  const listing = await findVisibleListing(db, actor, id);
  requireInsider(listing, actor);
  const request = (await latestRequests(db, [id])).get(id);
  return request && presentRequest(request, listing);
}

/** Asking again for the terms that wait gives the same request, which keeps its place in the table. */
export async function requestPrice(
  work: Work,
  actor: Actor,
  listingId: string,
  { revision, ...terms }: NewPrice,
): Promise<PriceRequest> {
  const outcomes = await requestPrices(work, actor, [{ listingId, terms, revision }], { insists: true });
  const outcome = outcomes.get(listingId);
  if (outcome instanceof Refusal) throw outcome;
  if (outcome === 'published' || outcome === 'withdrawn') throw new Refusal('same_terms');
  return found(await readLatestRequest(work.tx, actor, listingId));
}

export async function requestManyPrices(
  work: Work,
  actor: Actor,
  wishes: WantedPrice[],
  language: Language,
): Promise<BulkResult> {
  const outcomes = [...(await requestPrices(work, actor, wishes, { insists: true }))];
  const refused = outcomes.flatMap(([id, outcome]) =>
    outcome instanceof Refusal ? [{ id, ...outcome.reply(language) }] : [],
  );
  return { doneCount: outcomes.length - refused.length, refused };
}

export async function withdrawRequest(work: Work, actor: Actor, listingId: string, id: string): Promise<PriceRequest> {
  const listing = await lockOwnListing(work, actor, listingId);
  return presentRequest(await endRequest(work, actor, listing, id, { status: 'withdrawn' }), listing);
}
