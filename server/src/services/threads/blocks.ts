import type { Work } from '../../shared/work.ts';

/** One block serves deals and conversations alike. */
export async function saveBlock({ tx }: Work, userId: string, blockedId: string, isBlocked: boolean): Promise<void> {
  const block = { userId, blockedId };
  const change = isBlocked
    ? tx
        .insertInto('dealBlocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
    : tx.deleteFrom('dealBlocks').where((row) => row.and(block));
  await change.execute();
}
