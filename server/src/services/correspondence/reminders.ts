import type { Core } from '../../shared/core.ts';
import { scheduled, type Worker } from '../../shared/jobs.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { serviceRoom } from '../conversations/conversation-room.ts';
import { lockDeal } from '../deals/deal-rows.ts';
import { roomOf } from '../deals/turns/deal-room.ts';
import { Turn } from '../deals/turns/turn.ts';
import { remindOfViewing } from '../viewings/viewing-steps.ts';

async function remind(work: Work, dealId: string | null, conversationId: string | null): Promise<void> {
  const room = dealId
    ? roomOf(new Turn(work, await lockDeal(work, dealId), null))
    : conversationId && (await serviceRoom(work, conversationId));
  if (room) await remindOfViewing(room);
}

async function sendDueReminders(core: Core): Promise<void> {
  const due = await core.db
    .selectFrom('appointments')
    .select(['id', 'dealId', 'conversationId'])
    .where('purpose', '=', 'viewing')
    .where('remindAt', '<=', core.clock.now().toISOString())
    .orderBy('remindAt')
    .execute();
  for (const { id, dealId, conversationId } of due) {
    await inTransaction(core, (work) => remind(work, dealId, conversationId)).catch((err: unknown) =>
      core.log.error({ err, appointmentId: id }, 'a viewing’s reminder failed, and will be tried again'),
    );
  }
}

export function viewingsJobs(core: Core): Worker[] {
  return [scheduled('viewing-reminders', '* * * * *', () => sendDueReminders(core))];
}
