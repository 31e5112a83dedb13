import type { Deal } from '#shared/deals/deal';
import { otherSide, type Side } from '#shared/deals/deal-workflow';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import { changedFacts } from '#shared/listings/listing-facts';
import type { StatusEvent } from '#shared/workflow/status-event';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import { isNoRival } from '../access/deal-access.ts';
import { listStatusEvents } from '../history/status-events.ts';
import { lastApprovedFacts } from '../listings/revisions.ts';
import { timeZoneAt } from '../places/time-zone.ts';
import { clashingTimes } from './appointments/agenda.ts';
import { findSeat, seatAt, type Participant, type Seat } from './deal-rows.ts';
import { loadState } from './deal-state.ts';
import { presentAppointment, presentOffer, presentSummary, selectDeals } from './presenting.ts';
import type { Turn } from './turns/turn.ts';

/** Only approved edits show: what is still in review is the owner's own. */
async function listingChanges(db: Database, deal: DealRow): Promise<Deal['listingChanges']> {
  const approved = deal.isOpen && (await lastApprovedFacts(db, deal.listingId));
  if (!approved) return {};
  return Object.fromEntries(changedFacts(deal.listing, approved).map((name) => [name, approved[name]]));
}

async function surroundings(
  db: Database,
  { deal, me }: Seat,
): Promise<Pick<Deal, 'isListingPublished' | 'hasBlocked' | 'hasOffers'>> {
  const { listingId } = deal;
  const blockedId = deal[`${me.party === 'curator' ? 'curator' : otherSide(me.party)}Id`] ?? me.id;
  const block = db.selectFrom('dealBlocks').selectAll().where('userId', '=', me.id).where('blockedId', '=', blockedId);
  const offers = db.selectFrom('dealOffers').select('dealOffers.id').where('dealId', '=', deal.id);
  const row = await db
    .selectFrom('listings')
    .select((query) => ['status', query.exists(block).as('hasBlocked'), query.exists(offers).as('hasOffers')])
    .where('id', '=', listingId)
    .executeTakeFirstOrThrow();
  return {
    isListingPublished: row.status === 'published',
    hasBlocked: me.party !== 'curator' && Boolean(row.hasBlocked),
    hasOffers: Boolean(row.hasOffers),
  };
}

/** The whole deal, as this actor may see it. */
export async function readDeal(db: Database, actor: Actor, id: string, now: Date): Promise<Deal> {
  const row = found(await selectDeals(db, actor).where('id', '=', id).where(isNoRival(actor.id)).executeTakeFirst());
  const seat = seatAt(row, actor);
  const { party } = seat.me;
  const { offer, appointment, viewing, checklist, lacksRoom, exceedsRest } = await loadState(db, row);
  const standing = { ...seat, lacksRoom };
  const contact = (side: Side): Deal[Side] =>
    row.acceptedAt || party === side || party === 'curator' ? row[side] : { ...row[side], email: null, phone: null };

  return {
    ...presentSummary(row, actor),
    ...(await surroundings(db, seat)),
    revision: row.revision,
    isReservedByAnother: party !== 'seeker' && lacksRoom && !exceedsRest,
    exceedsRest,
    listing: row.listing,
    listingChanges: await listingChanges(db, row),
    seeker: contact('seeker'),
    owner: contact('owner'),
    offer: offer && presentOffer(offer),
    appointment: appointment && presentAppointment(appointment, standing, now),
    viewing: viewing && presentAppointment(viewing, standing, now),
    timeZone: timeZoneAt(row.listing),
    clashesAt: party === 'curator' && appointment && row.isOpen ? await clashingTimes(db, row, appointment) : [],
    checklist,
  };
}

export async function finishAndRead(turn: Turn<Participant>, actor: Actor): Promise<Deal> {
  await turn.finish();
  return readDeal(turn.work.tx, actor, turn.deal.id, turn.work.now);
}

export async function dealTimeline(
  db: Database,
  actor: Actor,
  id: string,
  query: PageQuery,
): Promise<Page<StatusEvent>> {
  await findSeat(db, actor, id);
  return listStatusEvents(db, id, query);
}
