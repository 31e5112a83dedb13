import { sql } from 'kysely';
import type { Deal } from '#shared/deals/deal';
import { dealArea, dealPremises } from '#shared/deals/deal-part';
import { SIDES } from '#shared/deals/deal-workflow';
import type { Advance } from '#shared/deals/deals-api';
import { Refusal } from '#shared/http/refusal';
import type { Lease } from '#shared/leases/lease';
import { leaseKeepers } from '#shared/leases/lease-keepers';
import { leaseTermsIn } from '#shared/leases/lease-terms';
import { EMPTY_FACTS, type ListingFacts } from '#shared/listings/listing-facts';
import { FACT_GROUPS } from '#shared/listings/fact-groups';
import { lastDayOfMonths } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { NewLeaseRow } from '../../shared/database/tables/leases.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { recipientsIn, takesSide } from '../access/deal-access.ts';
import { findSeat, lockDeal } from '../deals/deal-rows.ts';
import { advanceDeal } from '../deals/stages/advancing.ts';
import { insertLease } from './lease-rows.ts';
import { readLease } from './reading.ts';

/** The customary term, since it needs no registration. It is marked as assumed until a side gives the real one. */
const USUAL_TERM_MONTHS = 11;

type Made = Omit<NewLeaseRow, 'dealId' | 'createdAt'>;

function assumedOf(stated: Record<Lease['assumed'][number], unknown>): Lease['assumed'] {
  return (['startDate', 'endDate', 'price'] as const).filter((name) => !stated[name]);
}

/** After a part, the listing goes on offering the rest. An offer for divisible premises names its area even for the whole. */
async function tookWholeListing({ tx }: Work, deal: DealRow): Promise<boolean> {
  if (deal.terms.areaM2 === null) return true;
  const { status, areaM2 } = await tx
    .selectFrom('listings')
    .select(['status', 'areaM2'])
    .where('id', '=', deal.listingId)
    .executeTakeFirstOrThrow();
  return status === 'archived' && areaM2 === dealArea(deal);
}

async function ofRent(work: Work, deal: DealRow, signedOn: string, closedIds: string[]): Promise<Made> {
  const { terms, listing, listingId, companyId } = deal;
  const freeOn = listing.availableFrom && listing.availableFrom > signedOn ? listing.availableFrom : signedOn;
  const startDate = terms.startDate ?? freeOn;
  const endDate = lastDayOfMonths(startDate, terms.termMonths ?? USUAL_TERM_MONTHS);
  const living = (id: string): string | null => (closedIds.includes(id) ? null : id);
  return {
    origin: 'rent',
    listingId,
    offerListingId: (await tookWholeListing(work, deal)) ? listingId : null,
    ownerId: companyId ? deal.ownerId : living(deal.ownerId),
    companyId,
    tenantId: living(deal.seekerId),
    premises: JSON.stringify(dealPremises(deal)),
    terms: JSON.stringify(leaseTermsIn({ ...terms, startDate, endDate })),
    assumed: assumedOf({ ...terms, endDate: terms.termMonths }),
  };
}

/** The seller's pictures, words, prices and building are not the buyer's to offer. */
function boughtPremises(sold: ListingFacts): ListingFacts {
  const sellers = [
    'description',
    'photos',
    'floorPlan',
    'offeredBy',
    'buildingId',
    'minAreaM2',
    'price',
    'vat',
    'vatPct',
    'deposit',
    'commission',
    ...FACT_GROUPS.tenant,
  ] as const;
  return { ...sold, ...Object.fromEntries(sellers.map((name) => [name, EMPTY_FACTS[name]])) };
}

/** A listing does not say when its tenant came, so the buyer's lease is counted from the signing. */
function ofPurchase(deal: DealRow, signedOn: string): Made {
  const sold = dealPremises(deal);
  const statedEnd = sold.tenantLeaseEnd && sold.tenantLeaseEnd >= signedOn ? sold.tenantLeaseEnd : null;
  const terms = leaseTermsIn({
    price: sold.tenantRent ?? 0,
    startDate: signedOn,
    endDate: statedEnd ?? lastDayOfMonths(signedOn, USUAL_TERM_MONTHS),
    indexationPct: sold.tenantIndexationPct,
    noticeMonths: sold.tenantNoticeMonths,
  });
  return {
    origin: 'purchase',
    ownerId: deal.seekerId,
    otherSideName: sold.tenantName ?? '',
    premises: JSON.stringify(boughtPremises(sold)),
    terms: JSON.stringify(terms),
    assumed: assumedOf({ startDate: null, endDate: statedEnd, price: sold.tenantRent }),
  };
}

/** Gives the id of a deal's lease, and makes the lease if it is due and missing. */
async function openLease(work: Work, dealId: string): Promise<string | undefined> {
  const { tx } = work;
  const deal = await lockDeal(work, dealId);
  if (leaseKeepers(deal).length === 0) return undefined;
  const existing = await tx.selectFrom('leases').select('id').where('dealId', '=', dealId).executeTakeFirst();
  if (existing) return existing.id;

  const { at: signedAt } = await tx
    .selectFrom('statusEvents')
    .select('at')
    .where((row) => row.and({ entityId: dealId, to: 'signed' }))
    .executeTakeFirstOrThrow();
  const closed = await tx
    .selectFrom('users')
    .select('id')
    .where(
      'id',
      'in',
      SIDES.flatMap((side) => recipientsIn(deal, side)),
    )
    .where('deletedAt', 'is not', null)
    .execute();
  const [signedOn, closedIds] = [moscowDay(signedAt), closed.map(({ id }) => id)];
  const made = deal.kind === 'rent' ? await ofRent(work, deal, signedOn, closedIds) : ofPurchase(deal, signedOn);
  return (await insertLease(work, { ...made, dealId, createdAt: signedAt })).id;
}

export async function advanceAndOpenLease(work: Work, curator: Actor, id: string, advance: Advance): Promise<Deal> {
  const deal = await advanceDeal(work, curator, id, advance);
  if (deal.stage === 'signed') await openLease(work, id);
  return deal;
}

export async function leaseOfDeal(work: Work, actor: Actor, dealId: string): Promise<Lease> {
  const { deal, me } = await findSeat(work.tx, actor, dealId);
  if (me.party === 'curator') throw new Refusal('forbidden');
  const id = leaseKeepers(deal).includes(me.party) && (await openLease(work, dealId));
  if (!id) throw new Refusal('no_lease_in_deal');
  return readLease(work.tx, actor, id, work.now);
}

/** Deals that were signed before Kvadrat kept leases get theirs when a side first asks. */
export async function openMissingLeases(core: Transactor, actor: Actor): Promise<void> {
  const deals = await core.db
    .selectFrom('deals')
    .select(['id', 'stage', 'kind', 'listing'])
    .where(takesSide(actor, SIDES))
    .where((row) => row('kind', '=', 'rent').or('seekerId', '=', actor.id))
    .where('stage', 'in', ['signed', 'completed'])
    .where(sql<boolean>`not exists (select from leases where deal_id = deals.id)`)
    .execute();
  const due = deals.filter((deal) => leaseKeepers(deal).length > 0);
  for await (const batch of inBatches(due, 1)) {
    for (const { id } of batch) await inTransaction(core, (work) => openLease(work, id));
  }
}
