import { requireAction, type DealAction } from '#shared/deals/deal-actions';
import type { DealEvent, DealMessage } from '#shared/deals/deal-message';
import { dealWorkflow, type DealStep } from '#shared/deals/deal-workflow';
import { takeStep } from '#shared/workflow/take-step';
import type { Actor } from '../../../shared/actor.ts';
import type { DealRow, DealUpdate } from '../../../shared/database/tables/deals.ts';
import type { Work } from '../../../shared/work.ts';
import { watchersOf } from '../../access/ownership.ts';
import { recordStatusEvent } from '../../history/status-events.ts';
import { requireAsSeen, type Basis } from './as-seen.ts';
import { waitingColumns } from './deadlines.ts';
import { announceDeal } from './deal-notices.ts';
import { lockSeat, type Participant } from '../deal-rows.ts';
import { loadState, type LoadedState } from '../deal-state.ts';
import { lockRivals } from '../reservation.ts';

type Holding = number | 'whole' | 'nothing';

const holdingOf = ({ isReserved, terms }: DealRow): Holding => (isReserved ? (terms.areaM2 ?? 'whole') : 'nothing');

/** One change to a locked deal, by a participant or (`null`) by the service. Every change ends with `finish`. */
export class Turn<By extends Participant | null = Participant | null> {
  readonly work: Work;
  readonly by: By;
  deal: DealRow;
  readonly #heldBefore: Holding;

  constructor(work: Work, deal: DealRow, by: By) {
    this.work = work;
    this.deal = deal;
    this.by = by;
    this.#heldBefore = holdingOf(deal);
  }

  async update(update: DealUpdate): Promise<void> {
    this.deal = await this.work.tx
      .updateTable('deals')
      .set(update)
      .where('id', '=', this.deal.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** The only way in which a deal changes its stage. */
  async step(name: DealStep, { note, update }: { note?: string; update?: DealUpdate } = {}): Promise<void> {
    const step = takeStep(dealWorkflow, name, this.deal.stage, [this.by?.party ?? 'service']);
    const byUserId = this.by?.id ?? null;
    const isByOwner = this.by?.party === 'owner';
    await recordStatusEvent(this.work, { entity: 'deal', entityId: this.deal.id, byUserId, isByOwner, note, ...step });
    await this.update({ ...update, stage: step.to });
  }

  write(kind: DealMessage['kind'], text: string, event?: DealEvent): Promise<DealMessage> {
    return this.work.tx
      .insertInto('dealMessages')
      .values({
        dealId: this.deal.id,
        kind,
        authorId: this.by?.id,
        authorParty: this.by?.party,
        text,
        event: event && JSON.stringify(event),
        messageCount: this.deal.messageCount,
        revision: this.deal.revision,
        createdAt: this.work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Adds a system line to the thread. */
  async record(event: DealEvent, comment?: string | null): Promise<void> {
    await this.update({ revision: this.deal.revision + 1 });
    await this.write('event', comment ?? '', event);
  }

  /** Works out whose move it is now, here and in the deals that a reservation affects, and tells the open screens. */
  async finish(): Promise<LoadedState> {
    const { tx, now } = this.work;
    if (this.by?.party === 'owner' && !this.deal.answeredAt) await this.update({ answeredAt: now });
    const state = await this.#refresh([this.deal.seekerId], { updatedAt: now });
    if (holdingOf(this.deal) !== this.#heldBefore) {
      // Their seekers get no event and no new `updatedAt`, which would tell of another deal.
      for (const rival of await lockRivals(tx, this.deal)) await new Turn(this.work, rival, null).#refresh([]);
    }
    return state;
  }

  async #refresh(seekerIds: string[], update?: DealUpdate): Promise<LoadedState> {
    const state = await loadState(this.work.tx, this.deal);
    await this.update({ ...waitingColumns(state, this.work.now), ...update });
    const owners = watchersOf(this.deal, 'admin');
    await announceDeal(this.work, this.deal, { ...owners, userIds: [...seekerIds, ...owners.userIds], curators: true });
    return state;
  }
}

/** Locks a deal for somebody who takes part in it, sees it as it is and, if an action is named, may do that now. */
export async function takeTurn(
  work: Work,
  actor: Actor,
  id: string,
  action?: DealAction,
  basis?: Basis,
): Promise<Turn<Participant>> {
  const { deal, me } = await lockSeat(work, actor, id);
  if (basis) await requireAsSeen(work.tx, deal, basis);
  if (action) requireAction(action, deal, me);
  return new Turn(work, deal, me);
}
