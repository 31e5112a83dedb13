import { hasPassed } from '#shared/deals/appointment';
import type { Deal } from '#shared/deals/deal';
import { isOpen } from '#shared/deals/deal-workflow';
import { headlineMove, type Move, type Task } from '#shared/deals/whose-move';

const CARDS = ['step', 'offer', 'signing', 'viewing'] as const;
type CardName = (typeof CARDS)[number];

const CARD_OF: Partial<Record<Task, CardName>> = {
  answer_offer: 'offer',
  propose_appointment: 'signing',
  answer_appointment: 'signing',
  confirm_appointment: 'signing',
  attend_signing: 'signing',
  mark_signed: 'signing',
  answer_viewing: 'viewing',
};

export interface MoveCard {
  name: CardName;
  /** The one to head the card with. */
  move: Move | undefined;
  otherMoves: Move[];
}

/** The cards at the top of the room: the viewer's own moves first, then what else the deal waits for. */
export function cardsOf(deal: Deal, now: Date): MoveCard[] {
  if (!isOpen(deal.stage)) return [];
  const showsAnyway = {
    step: false,
    offer: false,
    signing: deal.actions.includes('proposeAppointment'),
    viewing: deal.viewing !== null && !hasPassed(deal.viewing, now),
  };
  const byUrgency = [...deal.moves.filter(({ party }) => party === deal.party), ...deal.moves];
  const rank = ({ move }: MoveCard): number => (move ? byUrgency.indexOf(move) : byUrgency.length);

  return CARDS.map((name) => {
    const moves = deal.moves.filter(({ task }) => (CARD_OF[task] ?? 'step') === name);
    const move = headlineMove(moves, deal.party);
    return { name, move, otherMoves: moves.filter((each) => each !== move) };
  })
    .filter(({ name, move }) => move !== undefined || showsAnyway[name])
    .toSorted((one, other) => rank(one) - rank(other));
}
