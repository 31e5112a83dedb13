import { sql } from 'kysely';
import { HOUR, SECOND } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { keepSuspension } from '../accounts/kept-suspensions.ts';
import { leaveAllCompanies } from '../companies/leaving.ts';
import { recheckStreams } from '../live/announce.ts';
import { deletionKey, withTombstone } from '../storage/tombstones.ts';
import { deleteOwnRows, eraseAccount, eraseJob, type ErasureNeeds } from './erasure.ts';

/** How long the request itself erases. An agency's remainder is left to the job. */
const WAIT = 5 * SECOND;

/** The second pass takes what was on its way in when the account closed, such as a slow upload. */
const PASSES = [WAIT, HOUR];

export async function closeAccount(work: Work, id: string): Promise<void> {
  const { tx, now, jobs } = work;
  const { suspendedReason } = await tx
    .selectFrom('users')
    .select('suspendedReason')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (suspendedReason !== null) await keepSuspension(work, id);
  await leaveAllCompanies(work, id);
  await deleteOwnRows(work, id);
  await tx
    .updateTable('users')
    .set({
      email: null,
      name: '',
      phone: '',
      consentAt: null,
      consentVersion: null,
      suspendedReason: null,
      deletedAt: sql`coalesce(deleted_at, ${now})`,
    })
    .where('id', '=', id)
    .execute();
  await recheckStreams(tx, id);
  for (const delay of PASSES) await jobs.send(tx, eraseJob, { userId: id }, { startAfter: delay / SECOND });
}

/** Once the account is closed the deletion is certain: whatever fails after that, the job does again. */
export async function deleteAccount(needs: ErasureNeeds, { id }: Actor): Promise<void> {
  await withTombstone(needs, deletionKey(id), (work) => closeAccount(work, id));
  await eraseAccount(needs, id, AbortSignal.timeout(WAIT)).catch((err: unknown) => {
    needs.log.warn({ err }, 'an erasure was left to its job');
  });
}
