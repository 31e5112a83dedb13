import type { Deal } from '#shared/deals/deal';
import { requireAction } from '#shared/deals/deal-actions';
import type { NewReport, Report } from '#shared/trust/report';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { callOffViewingsBetween } from '../conversations/closing.ts';
import { saveBlock } from '../threads/blocks.ts';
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

/** A block stops new requests and questions on all of the actor's listings. Deals already open go on. */
export async function setBlocked(work: Work, actor: Actor, id: string, isBlocked: boolean): Promise<Deal> {
  const otherId = await otherSideId(work, actor, id, 'block');
  await saveBlock(work, actor.id, otherId, isBlocked);
  if (isBlocked) await callOffViewingsBetween(work, actor.id, otherId);
  return readDeal(work.tx, actor, id, work.now);
}
