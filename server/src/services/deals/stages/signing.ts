import { UNSIGNED_STAGES } from '#shared/deals/deal-workflow';
import { found } from '#shared/http/refusal';
import type { DealRow } from '../../../shared/database/tables/deals.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import type { Work } from '../../../shared/work.ts';
import { lastApprovedFacts } from '../../listings/revisions.ts';
import { spaceOf } from '../../listings/space.ts';
import { areaLess, takePart } from '../../listings/taking-part.ts';
import { restateAddedPrices } from '../../shortlists/added-prices.ts';
import { loadState } from '../deal-state.ts';
import { lockRivals } from '../reservation.ts';
import { tell } from '../turns/deal-notices.ts';
import { supersedeOffer } from '../turns/superseding.ts';
import { Turn } from '../turns/turn.ts';
import { closeListing } from './cancelling.ts';

/** No listing is smaller. */
const LEAST_AREA = 1;

/** Agreed terms stay until the sides agree on others, but an offer for more than is left can no longer be accepted. */
async function tellOfRest(turn: Turn, areaM2: number): Promise<void> {
  const { offer } = await loadState(turn.work.tx, turn.deal);
  if (offer && (offer.areaM2 ?? Infinity) > areaM2) await supersedeOffer(turn);
  await turn.update({ hasLostPart: true });
  await turn.record({ type: 'area_reduced', areaM2 });
  await tell(turn, 'deal_area_reduced', { restM2: areaM2 }, ['seeker']);
  await turn.finish();
}

/** Takes what was just signed off the market. The listing is locked, and the deal no longer holds a reservation. */
export async function takeSigned(work: Work, listing: ListingRow, deal: DealRow): Promise<void> {
  const partM2 = deal.terms.areaM2;
  if (partM2 === null) return closeListing(work, listing);
  const { areaM2, reservedM2 } = await spaceOf(work.tx, listing.id);
  const restM2 = areaLess(areaM2, partM2);
  if (restM2 < LEAST_AREA) return closeListing(work, listing);

  const approved = found(await lastApprovedFacts(work.tx, listing.id));
  const rest = await takePart(work, listing, approved, partM2);
  await restateAddedPrices(work, listing.id, areaLess(approved.areaM2, partM2), approved.areaM2);
  // A part that was reserved before the owner raised the minimum is still owed.
  if (restM2 < (approved.minAreaM2 ?? LEAST_AREA) && reservedM2 === 0) return closeListing(work, rest);

  for (const rival of await lockRivals(work.tx, deal)) {
    if (UNSIGNED_STAGES.some((stage) => stage === rival.stage)) await tellOfRest(new Turn(work, rival, null), restM2);
  }
}
