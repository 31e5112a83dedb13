import type { Deal } from '#shared/deals/deal';
import type { Start } from '#shared/deals/deals-api';
import { advertisedTerms } from '#shared/deals/offer';
import type { Seen } from '#shared/deals/seen';
import { Refusal } from '#shared/http/refusal';
import { factsOf, type CompleteFacts } from '#shared/listings/listing-facts';
import { formatPrice, offererNames } from '#shared/listings/listing-texts';
import type { Actor } from '../../../shared/actor.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import type { Work } from '../../../shared/work.ts';
import { isOnOwningSide, isOwnerOf, ownershipOf } from '../../access/ownership.ts';
import { carryIn } from '../../conversations/carry-in.ts';
import { holdFiles } from '../../files/file-uses.ts';
import { recordStatusEvent } from '../../history/status-events.ts';
import { picturesOf } from '../../listings/listing-photos.ts';
import { lockListing } from '../../listings/listing-rows.ts';
import { acceptRequestIfOwner } from '../turns/accepting.ts';
import { endDeal } from './cancelling.ts';
import { tell } from '../turns/deal-notices.ts';
import { findSeat } from '../deal-rows.ts';
import { makeOffer } from '../offers.ts';
import { finishAndRead, readDeal } from '../reading.ts';
import { takeTurn, Turn } from '../turns/turn.ts';

/** A suspension archives listings in batches, so the account itself is asked. Its lock makes a suspension wait. */
async function lockActiveOwner({ tx }: Work, listingId: string): Promise<boolean> {
  const owner = await tx
    .selectFrom('users')
    .select(['suspendedReason', 'deletedAt'])
    .where('id', '=', tx.selectFrom('listings').select('ownerId').where('listings.id', '=', listingId))
    .forShare()
    .executeTakeFirst();
  return owner?.suspendedReason === null && owner.deletedAt === null;
}

function requireSeenPrice({ price, dealKind, offeredBy }: CompleteFacts, seenPrice = price): void {
  if (price === seenPrice) return;
  const [en, ru] = [formatPrice(price, dealKind, 'en'), formatPrice(price, dealKind, 'ru')];
  const who = offererNames[offeredBy ?? 'owner'];
  const text = {
    en: `The ${who.en.toLowerCase()} has changed the price to ${en}`,
    ru: `${who.ru} изменил цену: теперь ${ru}`,
  };
  throw new Refusal('price_changed', { text });
}

async function requireWelcome({ tx }: Work, seeker: Actor, listing: ListingRow): Promise<void> {
  if (isOnOwningSide(listing, seeker)) throw new Refusal('own_listing');
  if (listing.status !== 'published') throw new Refusal('not_found');
  const block = await tx
    .selectFrom('dealBlocks')
    .select('userId')
    .where(isOwnerOf(listing, 'userId', 'admin'))
    .where('blockedId', '=', seeker.id)
    .executeTakeFirst();
  if (block) throw new Refusal('requests_blocked');
}

/** Simultaneous calls queue on the listing's lock, and all but the first find the deal already open. */
export async function startDeal(work: Work, seeker: Actor, listingId: string, seenPrice?: number): Promise<Deal> {
  const { tx, now } = work;
  const isOwnerActive = await lockActiveOwner(work, listingId);
  const listing = await lockListing(work, listingId);
  const open = await tx
    .selectFrom('deals')
    .select('id')
    .where((row) => row.and({ listingId, seekerId: seeker.id, isOpen: true }))
    .executeTakeFirst();
  if (open) return readDeal(tx, seeker, open.id, now);
  if (!isOwnerActive) throw new Refusal('not_found');
  await requireWelcome(work, seeker, listing);

  const snapshot = factsOf(listing) as CompleteFacts;
  requireSeenPrice(snapshot, seenPrice);
  const deal = await tx
    .insertInto('deals')
    .values({
      listingId,
      seekerId: seeker.id,
      ...ownershipOf(listing),
      kind: snapshot.dealKind === 'rent' ? 'rent' : 'purchase',
      stage: 'requested',
      isSample: listing.isSample,
      listing: JSON.stringify(snapshot),
      terms: JSON.stringify(advertisedTerms(snapshot)),
      waitingSince: now,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const readerIds = [seeker.id];
  await holdFiles(work, { holder: 'deal', holderId: deal.id, readerIds }, picturesOf(snapshot));
  await recordStatusEvent(work, {
    entity: 'deal',
    entityId: deal.id,
    from: null,
    to: 'requested',
    byUserId: seeker.id,
  });

  const turn = new Turn(work, deal, { id: seeker.id, party: 'seeker' as const });
  const messageCount = await carryIn(work, deal);
  if (messageCount) await turn.update({ messageCount });
  await turn.record({ type: 'stage', stage: 'requested', ...(messageCount !== undefined && { hasCarried: true }) });
  await tell(turn, 'deal_requested');
  return finishAndRead(turn, seeker);
}

export async function sendRequest(work: Work, seeker: Actor, { listingId, price, offer }: Start): Promise<Deal> {
  const deal = await startDeal(work, seeker, listingId, price);
  if (!offer) return deal;
  await makeOffer(work, seeker, deal.id, offer);
  return readDeal(work.tx, seeker, deal.id, work.now);
}

export async function acceptRequest(work: Work, owner: Actor, id: string, { revision }: Seen = {}): Promise<Deal> {
  const turn = await takeTurn(work, owner, id, 'accept', { revision, matters: ['request'] });
  await acceptRequestIfOwner(turn);
  return finishAndRead(turn, owner);
}

export async function cancelDeal(
  work: Work,
  actor: Actor,
  id: string,
  step: 'cancel' | 'decline',
  { reason, revision }: Seen & { reason: string },
): Promise<Deal> {
  // Ending a reservation reaches the listing's other deals, so the listing is locked first.
  await lockListing(work, (await findSeat(work.tx, actor, id)).deal.listingId);
  const turn = await takeTurn(work, actor, id, step, {
    revision,
    matters: step === 'decline' ? ['request', 'offer'] : ['stage', 'terms'],
  });
  await endDeal(turn, { step, reason });
  return readDeal(work.tx, actor, id, work.now);
}
