import type { Side } from '#shared/deals/deal-workflow';
import { LEASE_TERMS, Terms, type NewOffer, type Offer } from '#shared/deals/offer';
import type { Seen } from '#shared/deals/seen';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import { moscowDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { acceptRequestIfOwner } from './turns/accepting.ts';
import { tell } from './turns/deal-notices.ts';
import { findSeat } from './deal-rows.ts';
import { loadState } from './deal-state.ts';
import { supersedeOffer } from './turns/superseding.ts';
import { takeTurn, type Turn } from './turns/turn.ts';

const LEASE_ONLY = { en: 'Only a lease has this term', ru: 'Это условие бывает только у аренды' };
const LONGER_THAN_LEASE = { en: 'Cannot be longer than the lease', ru: 'Не могут быть дольше срока аренды' };
const IN_THE_PAST = { en: 'This date has passed', ru: 'Эта дата уже прошла' };

function areSame(one: Terms, other: Terms): boolean {
  return JSON.stringify(Terms.parse(one)) === JSON.stringify(Terms.parse(other));
}

function termsOffered({ deal, work }: Turn, standing: Terms, named: Omit<NewOffer, 'comment'>): Terms {
  const misplaced = deal.kind === 'purchase' && LEASE_TERMS.find((name) => named[name] != null);
  if (misplaced) throw new Refusal('invalid', { fields: { [misplaced]: LEASE_ONLY } });

  const terms = Terms.parse({ ...standing, ...named });
  const namesMonths = named.termMonths != null || named.rentFreeMonths != null;
  if (namesMonths && (terms.rentFreeMonths ?? 0) > (terms.termMonths ?? Infinity)) {
    throw new Refusal('invalid', { fields: { rentFreeMonths: LONGER_THAN_LEASE } });
  }
  // A date that is already agreed may stay, even once it has passed.
  if (terms.startDate && terms.startDate !== deal.terms.startDate && terms.startDate < moscowDay(work.now)) {
    throw new Refusal('invalid', { fields: { startDate: IN_THE_PAST } });
  }
  return terms;
}

export async function makeOffer(work: Work, actor: Actor, id: string, body: NewOffer & Seen): Promise<Offer> {
  const turn = await takeTurn(work, actor, id, 'offer', { revision: body.revision, matters: ['offer'] });
  const { offer: standing } = await loadState(work.tx, turn.deal);
  const terms = termsOffered(turn, standing ?? turn.deal.terms, body);
  const comment = body.comment === '' ? null : (body.comment ?? null);
  if (standing?.proposedBy === actor.id && standing.comment === comment && areSame(standing, terms)) return standing;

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
  await tell(turn, 'offer_made', { price: terms.price, note: offer.comment ?? undefined });
  await turn.finish();
  return offer;
}

/** New terms after the signing was set are flagged, since the contract may have been drawn up on the old ones. */
async function adoptTerms(turn: Turn, terms: Terms): Promise<void> {
  const earlier = turn.deal.terms;
  const isFlagged = turn.deal.isReserved && !areSame(earlier, terms);
  await turn.update({ terms: JSON.stringify(terms), termsChangedAt: isFlagged ? turn.work.now : undefined });
  if (!isFlagged) return;
  await turn.record({ type: 'terms_changed' });
  await tell(turn, 'deal_terms_changed', { price: terms.price, earlierPrice: earlier.price });
}

export async function answerOffer(
  work: Work,
  actor: Actor,
  { id, offerId }: { id: string; offerId: string },
  status: 'accepted' | 'declined',
  { revision }: Seen = {},
): Promise<Offer> {
  const turn = await takeTurn(work, actor, id, 'offer', { revision, matters: ['offer'] });
  const offer = found(
    await work.tx
      .selectFrom('dealOffers')
      .selectAll()
      .where((row) => row.and({ id: offerId, dealId: id }))
      .executeTakeFirst(),
  );
  if (offer.status !== 'proposed') throw new Refusal('wrong_state');
  if (offer.proposedAs === turn.by.party) throw new Refusal('own_proposal');

  const terms = Terms.parse(offer);
  if (status === 'accepted') await acceptRequestIfOwner(turn);
  await work.tx.updateTable('dealOffers').set({ status }).where('id', '=', offerId).execute();
  await turn.record({ type: `offer_${status}`, terms });
  await tell(turn, `offer_${status}`, { price: terms.price });
  if (status === 'accepted') await adoptTerms(turn, terms);
  await turn.finish();
  return { ...offer, status };
}

export async function listOffers(db: Database, actor: Actor, id: string, query: PageQuery): Promise<Page<Offer>> {
  await findSeat(db, actor, id);
  return readLog(db.selectFrom('dealOffers').selectAll().where('dealId', '=', id), query);
}
