import { sql } from 'kysely';
import type { Work } from '../../shared/work.ts';

/**
 * Lets this transaction commit without waiting for the disk. A crash may then undo it, but only whole and with all that
 * came after it. So it suits an import's turns, which are done again, and which the import's last commit flushes.
 */
export async function flushLater({ tx }: Work): Promise<void> {
  await sql`set local synchronous_commit = off`.execute(tx);
}
