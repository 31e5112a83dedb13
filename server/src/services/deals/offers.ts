import { isDeepStrictEqual } from 'node:util';
import type { Side } from '#shared/deals/deal-workflow';
import { termsIn, type NewOffer, type Offer, type Terms } from '#shared/deals/offer';
import type { Seen } from '#shared/deals/seen';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import type { NotificationDetails } from '#shared/notifications/notification';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { lockListing } from '../listings/listing-rows.ts';
import { acceptRequestIfOwner } from './turns/accepting.ts';
import { tell } from './turns/deal-notices.ts';
import { findSeat } from './deal-rows.ts';
import { loadState } from './deal-state.ts';
import { termsOffered } from './offered-terms.ts';
import { presentOffer } from './presenting.ts';
import { requireRoom } from './reservation.ts';
import { supersedeOffer } from './turns/superseding.ts';
import { takeTurn, type Turn } from './turns/turn.ts';

interface OfferIds {
  id: string;
  offerId: string;
}

function areSame(one: Terms, other: Terms): boolean {
  return isDeepStrictEqual(termsIn(one), termsIn(other));
}

function noticeOf({ price, areaM2 }: Terms): NotificationDetails {
  return { price, partM2: areaM2 ?? undefined };
}

export async function makeOffer(work: Work, actor: Actor, id: string, body: NewOffer & Seen): Promise<Offer> {
  const turn = await takeTurn(work, actor, id, 'offer', { revision: body.revision, matters: ['offer'] });
  const { offer: standing } = await loadState(work.tx, turn.deal);
  const terms = await termsOffered(turn, standing ?? turn.deal.terms, body);
  const comment = body.comment === '' ? null : (body.comment ?? null);
  if (standing?.proposedBy === actor.id && standing.comment === comment && areSame(standing, terms)) {
    return presentOffer(standing);
  }

  await supersedeOffer(turn);
  const offer = await work.tx
    .insertInto('dealOffers')
    .values({
      ...terms,
      dealId: id,
      proposedBy: actor.id,
      proposedAs: turn.by.party as Side,
      comment,
      status: 'proposed',
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await turn.record({ type: 'offer_made', terms }, comment);
  await tell(turn, 'offer_made', { ...noticeOf(terms), note: offer.comment ?? undefined });
  await turn.finish();
  return presentOffer(offer);
}

/** New terms after the signing was set are flagged, since the contract may have been drawn up on the old ones. */
async function adoptTerms(turn: Turn, terms: Terms): Promise<void> {
  const earlier = turn.deal.terms;
  const isFlagged = turn.deal.isReserved && !areSame(earlier, terms);
  await turn.update({ terms: JSON.stringify(terms), termsChangedAt: isFlagged ? turn.work.now : undefined });
  if (!isFlagged) return;
  if (terms.areaM2 !== earlier.areaM2) await requireRoom(turn.work.tx, turn.deal, 'area_not_free');
  await turn.record({ type: 'terms_changed' });
  await tell(turn, 'deal_terms_changed', { ...noticeOf(terms), earlierPrice: earlier.price });
}

async function waitingOffer({ work, deal }: Turn, offerId: string): Promise<Offer> {
  const offer = found(
    await work.tx
      .selectFrom('dealOffers')
      .selectAll()
      .where((row) => row.and({ id: offerId, dealId: deal.id }))
      .executeTakeFirst(),
  );
  if (offer.status !== 'proposed') throw new Refusal('wrong_state');
  return offer;
}

async function endOffer(turn: Turn, offer: Offer, status: 'accepted' | 'declined' | 'withdrawn'): Promise<Offer> {
  const terms = termsIn(offer);
  await turn.work.tx.updateTable('dealOffers').set({ status }).where('id', '=', offer.id).execute();
  await turn.record({ type: `offer_${status}`, terms });
  await tell(turn, `offer_${status}`, noticeOf(terms));
  if (status === 'accepted') await adoptTerms(turn, terms);
  await turn.finish();
  return presentOffer({ ...offer, status });
}

export async function answerOffer(
  work: Work,
  actor: Actor,
  { id, offerId }: OfferIds,
  status: 'accepted' | 'declined',
  { revision }: Seen = {},
): Promise<Offer> {
  // New terms may reserve another area, so the listing is locked first.
  if (status === 'accepted') await lockListing(work, (await findSeat(work.tx, actor, id)).deal.listingId);
  const turn = await takeTurn(work, actor, id, 'offer', { revision, matters: ['offer'] });
  const offer = await waitingOffer(turn, offerId);
  if (offer.proposedAs === turn.by.party) throw new Refusal('own_proposal');
  if (status === 'accepted') await acceptRequestIfOwner(turn);
  return endOffer(turn, offer, status);
}

export async function withdrawOffer(
  work: Work,
  actor: Actor,
  { id, offerId }: OfferIds,
  { revision }: Seen = {},
): Promise<Offer> {
  const turn = await takeTurn(work, actor, id, 'offer', { revision, matters: ['offer'] });
  const offer = await waitingOffer(turn, offerId);
  if (offer.proposedAs !== turn.by.party) throw new Refusal('not_own_offer');
  return endOffer(turn, offer, 'withdrawn');
}

export async function listOffers(db: Database, actor: Actor, id: string, query: PageQuery): Promise<Page<Offer>> {
  await findSeat(db, actor, id);
  const page = await readLog(db.selectFrom('dealOffers').selectAll().where('dealId', '=', id), query);
  return { ...page, items: page.items.map(presentOffer) };
}
