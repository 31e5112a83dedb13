import { Refusal } from '#shared/http/refusal';
import type { Work } from '../../shared/work.ts';

export interface Attempt {
  userId: string;
  key: string;
  requestHash: string;
}

/** Runs `create` once per key. A repeat waits on the unique index for the first to commit, then gets its reply. */
export async function once<Reply>(
  work: Work,
  attempt: Attempt,
  create: (work: Work) => Promise<Reply>,
): Promise<Reply> {
  const { userId, key, requestHash } = attempt;
  const isFirst = await work.tx
    .insertInto('idempotencyKeys')
    .values({ ...attempt, createdAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (isFirst) {
    const reply = await create(work);
    await work.tx
      .updateTable('idempotencyKeys')
      .set({ reply: JSON.stringify(reply) })
      .where((row) => row.and({ userId, key }))
      .execute();
    return reply;
  }

  const first = await work.tx
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where((row) => row.and({ userId, key }))
    .executeTakeFirstOrThrow();
  if (first.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
  return first.reply as Reply;
}
