import type { DealSummary } from '#shared/deals/deal';
import { partyName } from '#shared/deals/deal-texts';
import { SIDES, type Party } from '#shared/deals/deal-workflow';
import { holdsUp, type Move } from '#shared/deals/whose-move';
import type { Text } from '#shared/language/language';

export const YOUR_MOVE: Text = { en: 'Your move', ru: 'Ваш ход' };

/** A deal that a colleague leads waits for them, not for the curator who is looking. */
export function isMine(move: Move, deal: DealSummary): boolean {
  return move.party === deal.party && holdsUp(move) && !deal.actions.includes('takeOver');
}

export function waitingFor(
  party: Party,
  { kind, listing }: Pick<DealSummary, 'kind'> & { listing: Pick<DealSummary['listing'], 'offeredBy'> },
): Text {
  const owner = listing.offeredBy === 'agent' ? 'агента' : 'собственника';
  const seeker = kind === 'rent' ? 'арендатора' : 'покупателя';
  return {
    en: `Waiting for the ${partyName(party, kind, listing.offeredBy).en.toLowerCase()}`,
    ru: `Ждём ${{ seeker, owner, curator: 'куратора' }[party]}`,
  };
}

/** A side is told of its own part, and a curator that both are awaited. */
export function isOwedByBoth({ party, task }: Move, deal: DealSummary): boolean {
  const owes = (side: Party): boolean => deal.moves.some((move) => move.party === side && move.task === task);
  return deal.party === 'curator' && party !== 'curator' && SIDES.every(owes);
}

export function moverOf(move: Move, deal: DealSummary): Text {
  if (!holdsUp(move)) return { en: 'Next', ru: 'Дальше' };
  if (isOwedByBoth(move, deal)) return { en: 'Waiting for both sides', ru: 'Ждём обе стороны' };
  return isMine(move, deal) ? YOUR_MOVE : waitingFor(move.party, deal);
}
