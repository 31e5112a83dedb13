import { hasPassed, nextReminder } from '#shared/deals/appointment';
import type { Core } from '../../shared/core.ts';
import { scheduled, type Worker } from '../../shared/jobs.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { saveAppointment } from '../viewings/proposals.ts';
import { endDeal } from './stages/cancelling.ts';
import { dueRequestStep, waitingColumns } from './turns/deadlines.ts';
import { tell } from './turns/deal-notices.ts';
import { lockDeal } from './deal-rows.ts';
import { loadState } from './deal-state.ts';
import { Turn } from './turns/turn.ts';

/** Each reminder moves its own deadline on in the transaction that sends it, so it goes once. */
async function wake(work: Work, id: string): Promise<void> {
  const turn = new Turn(work, await lockDeal(work, id), null);
  const isDue = (time: string | null | undefined): boolean => Boolean(time && time <= work.now.toISOString());
  const requestStep = dueRequestStep(turn.deal, work.now);
  if (requestStep === 'expire') return endDeal(turn, { step: 'cancel', cause: 'request_expired' });
  // Nothing has happened, so the deal keeps its place in lists.
  if (requestStep === 'wait') return turn.update(waitingColumns(await loadState(work.tx, turn.deal), work.now));
  if (requestStep === 'remind') {
    await turn.update({ remindedAt: work.now });
    await tell(turn, 'deal_request_reminder', {}, ['owner']);
  }

  const { appointment } = await loadState(work.tx, turn.deal);
  if (turn.deal.stage === 'appointment_set' && appointment && isDue(appointment.remindAt)) {
    const { startsAt, place } = appointment;
    await saveAppointment(work, appointment.id, { remindAt: nextReminder(startsAt, work.now) });
    if (!hasPassed(appointment, work.now)) await tell(turn, 'appointment_reminder', { startsAt, note: place });
  }
  await turn.finish();
}

async function wakeDueDeals(core: Core): Promise<void> {
  const due = await core.db
    .selectFrom('deals')
    .select('id')
    .where('wakeAt', '<=', core.clock.now().toISOString())
    .orderBy('wakeAt')
    .execute();
  for (const { id } of due) {
    await inTransaction(core, (work) => wake(work, id)).catch((err: unknown) =>
      core.log.error({ err, dealId: id }, 'a deal’s deadline failed, and will be tried again'),
    );
  }
}

export function dealsJobs(core: Core): Worker[] {
  return [scheduled('deal-deadlines', '* * * * *', () => wakeDueDeals(core))];
}
