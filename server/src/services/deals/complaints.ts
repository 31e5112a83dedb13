import type { Deal } from '#shared/deals/deal';
import { requireAction } from '#shared/deals/deal-actions';
import type { NewReport, Report } from '#shared/trust/report';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { fileReport } from '../trust/reports.ts';
import { findSeat } from './deal-rows.ts';
import { readDeal } from './reading.ts';

async function otherSideId({ tx }: Work, actor: Actor, id: string, action: 'report' | 'block'): Promise<string> {
  const { deal, me } = await findSeat(tx, actor, id);
  requireAction(action, deal, me);
  return me.party === 'seeker' ? deal.ownerId : deal.seekerId;
}

export async function reportOtherSide(work: Work, actor: Actor, id: string, report: NewReport): Promise<Report> {
  const subjectUserId = await otherSideId(work, actor, id, 'report');
  return fileReport(work, actor, { ...report, subjectUserId, dealId: id });
}

/** A block stops new requests on all of the actor's listings. Deals already open go on. */
export async function setBlocked(work: Work, actor: Actor, id: string, isBlocked: boolean): Promise<Deal> {
  const block = { userId: actor.id, blockedId: await otherSideId(work, actor, id, 'block') };
  const change = isBlocked
    ? work.tx
        .insertInto('dealBlocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
    : work.tx.deleteFrom('dealBlocks').where((row) => row.and(block));
  await change.execute();
  return readDeal(work.tx, actor, id, work.now);
}
