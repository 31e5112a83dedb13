import type { Deal } from '#shared/deals/deal';
import { advertisedTerms } from '#shared/deals/offer';
import { Refusal } from '#shared/http/refusal';
import { factsOf, type CompleteFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { holdFiles } from '../files/file-uses.ts';
import { recordStatusEvent } from '../history/status-events.ts';
import { picturesOf } from '../listings/listing-photos.ts';
import { lockListing } from '../listings/listing-rows.ts';
import { endDeal } from './cancelling.ts';
import { tell } from './deal-notices.ts';
import { finishAndRead, readDeal } from './reading.ts';
import { takeTurn, Turn } from './turn.ts';

async function requireWelcome({ tx }: Work, seeker: Actor, listing: ListingRow): Promise<void> {
  if (listing.ownerId === seeker.id) throw new Refusal('own_listing');
  if (listing.status !== 'published') throw new Refusal('not_found');
  const block = await tx
    .selectFrom('dealBlocks')
    .select('userId')
    .where((row) => row.and({ userId: listing.ownerId, blockedId: seeker.id }))
    .executeTakeFirst();
  if (block) throw new Refusal('requests_blocked');
}

/** Simultaneous calls queue on the listing's lock, and all but the first find the deal already open. */
export async function startDeal(work: Work, seeker: Actor, listingId: string): Promise<Deal> {
  const { tx, now } = work;
  const listing = await lockListing(work, listingId);
  const open = await tx
    .selectFrom('deals')
    .select('id')
    .where((row) => row.and({ listingId, seekerId: seeker.id, isOpen: true }))
    .executeTakeFirst();
  if (open) return readDeal(tx, seeker, open.id, now);
  await requireWelcome(work, seeker, listing);

  const snapshot = factsOf(listing) as CompleteFacts;
  const deal = await tx
    .insertInto('deals')
    .values({
      listingId,
      seekerId: seeker.id,
      ownerId: listing.ownerId,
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
  const readerIds = [seeker.id, listing.ownerId];
  await holdFiles(work, { holder: 'deal', holderId: deal.id, readerIds }, picturesOf(snapshot));
  await recordStatusEvent(work, {
    entity: 'deal',
    entityId: deal.id,
    from: null,
    to: 'requested',
    byUserId: seeker.id,
  });

  const turn = new Turn(work, deal, { id: seeker.id, party: 'seeker' as const });
  await turn.record({ type: 'stage', stage: 'requested' });
  await tell(turn, 'deal_requested');
  return finishAndRead(turn, seeker);
}

export async function acceptRequest(work: Work, owner: Actor, id: string): Promise<Deal> {
  const turn = await takeTurn(work, owner, id, 'accept');
  await turn.update({ acceptedAt: work.now });
  await turn.record({ type: 'request_accepted' });
  await tell(turn, 'deal_accepted');
  return finishAndRead(turn, owner);
}

export async function cancelDeal(
  work: Work,
  actor: Actor,
  id: string,
  step: 'cancel' | 'decline',
  reason: string,
): Promise<Deal> {
  await endDeal(await takeTurn(work, actor, id, step), { step, reason });
  return readDeal(work.tx, actor, id, work.now);
}
