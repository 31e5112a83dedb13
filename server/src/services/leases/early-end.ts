import { Refusal } from '#shared/http/refusal';
import type { Lease } from '#shared/leases/lease';
import type { SeenEarlyEnd } from '#shared/leases/leases-api';
import { addDays } from '#shared/time/calendar-days';
import { formatDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { finishLeaseTurn, takeLeaseTurn } from './lease-turn.ts';

/** This records what the sides did under their contract, so it needs no agreement. Either can take it back. */
export async function endLease(work: Work, actor: Actor, id: string, end: SeenEarlyEnd): Promise<Lease> {
  const { revision, lastDay, reason = '' } = end;
  const turn = await takeLeaseTurn(work, actor, id, 'end', revision);
  const { startDate, endDate, side } = turn.lease;
  if (lastDay < startDate || lastDay >= endDate) {
    const [from, to] = [formatDay(startDate), formatDay(addDays(endDate, -1))];
    const problem = { en: `Choose a day from ${from} to ${to}`, ru: `Выберите день с ${from} по ${to}` };
    throw new Refusal('invalid', { fields: { lastDay: problem } });
  }
  const earlyEnd = JSON.stringify({ lastDay, reason, recordedAs: side });
  return finishLeaseTurn(turn, { earlyEnd, proposal: null }, { deed: 'lease_ended', comment: reason });
}

export async function resumeLease(work: Work, actor: Actor, id: string, revision: number): Promise<Lease> {
  const turn = await takeLeaseTurn(work, actor, id, 'resume', revision);
  return finishLeaseTurn(turn, { earlyEnd: null }, { deed: 'lease_resumed' });
}
