import { advanceNeedsNote } from '#shared/deals/advance-note';
import type { Deal } from '#shared/deals/deal';
import { requireAction } from '#shared/deals/deal-actions';
import { ADVANCES, dealWorkflow } from '#shared/deals/deal-workflow';
import type { Advance } from '#shared/deals/deals-api';
import type { Seen } from '#shared/deals/seen';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { lockListing } from '../../listings/listing-rows.ts';
import type { Basis } from '../turns/as-seen.ts';
import { takeSigned } from './signing.ts';
import { tell } from '../turns/deal-notices.ts';
import { findSeat } from '../deal-rows.ts';
import { loadState } from '../deal-state.ts';
import { finishAndRead } from '../reading.ts';
import { supersedeOffer } from '../turns/superseding.ts';
import { takeTurn } from '../turns/turn.ts';

const DEPENDS_ON: Record<(typeof ADVANCES)[number], Basis['matters']> = {
  assign: ['stage'],
  checkDocuments: ['stage'],
  sign: ['stage', 'signing', 'terms', 'documents'],
  complete: ['stage', 'documents'],
};

const SAY_WHY = { en: 'Say why the deal goes on', ru: 'Объясните, почему сделка идёт дальше' };

export async function advanceDeal(work: Work, curator: Actor, id: string, advance: Advance): Promise<Deal> {
  const { to, revision } = advance;
  const note = advance.note === '' ? undefined : advance.note;
  const { deal, me } = await findSeat(work.tx, curator, id);
  if (me.party !== 'curator') throw new Refusal('forbidden');
  const step = ADVANCES.find((name) => dealWorkflow.table[name].to === to);
  if (!step) throw new Refusal('stage_out_of_order');

  const signedListing = step === 'sign' ? await lockListing(work, deal.listingId) : undefined;
  const turn = await takeTurn(work, curator, id, undefined, { revision, matters: DEPENDS_ON[step] });
  requireAction(step, turn.deal, me);
  if (!note && advanceNeedsNote(await loadState(work.tx, turn.deal), work.now)) {
    throw new Refusal('note_needed', { fields: { note: SAY_WHY } });
  }

  await turn.step(step, { note, update: { curatorId: turn.deal.curatorId ?? curator.id, isReserved: false } });
  await turn.record({ type: 'stage', stage: to }, note);
  await tell(turn, 'deal_stage', { stage: to, note });
  if (signedListing) {
    await supersedeOffer(turn);
    await takeSigned(work, signedListing, turn.deal);
  }
  return finishAndRead(turn, curator);
}

export async function takeOverDeal(work: Work, curator: Actor, id: string, { revision }: Seen): Promise<Deal> {
  const turn = await takeTurn(work, curator, id, 'takeOver', { revision, matters: ['curator'] });
  await turn.update({ curatorId: curator.id });
  await turn.record({ type: 'taken_over' });
  return finishAndRead(turn, curator);
}
