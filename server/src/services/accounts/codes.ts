import { createHmac, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '#shared/accounts/accounts-api';
import { Refusal } from '#shared/http/refusal';
import { MINUTE, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import type { WithCodeKey } from './code-key.ts';

/** Whose code it is. A long one belongs to no device, and has a period's name in place of one. */
interface Holder {
  identifier: string;
  deviceHash: string;
}

interface IssuedCode {
  code: string;
  withdraw: () => Promise<unknown>;
}

interface NewCode extends IssuedCode {
  row: { codeHash: string; wrongTries: number; expiresAt: string };
}

type Needs = Pick<Core, 'db' | 'clock'> & WithCodeKey;

export const CODE_LIFE = 10 * MINUTE;
const WRONG_TRIES = 5;

/** Whoever asks during a period, its code has at least this long to live. */
export const LONG_CODE_PERIOD = CODE_LIFE / 2;

async function hashOf({ codeKey }: WithCodeKey, identifier: string, code: string): Promise<string> {
  return createHmac('sha256', await codeKey())
    .update(`${identifier} ${code}`)
    .digest('hex');
}

async function newCode(needs: Needs, identifier: string, length: number): Promise<NewCode> {
  const { db, clock } = needs;
  const code = Array.from({ length }, () => randomInt(10)).join('');
  const codeHash = await hashOf(needs, identifier, code);
  const withdraw = (): Promise<unknown> =>
    db
      .deleteFrom('signInCodes')
      .where((row) => row.and({ identifier, codeHash }))
      .execute();
  return { code, withdraw, row: { codeHash, wrongTries: 0, expiresAt: shifted(clock.now(), CODE_LIFE) } };
}

/** It works only on the device that asked for it, so a stranger's guesses and requests cannot spoil it. */
export async function issueShortCode(needs: Needs, holder: Holder): Promise<IssuedCode> {
  const { row, ...issued } = await newCode(needs, holder.identifier, CODE_DIGITS.short);
  await needs.db
    .insertInto('signInCodes')
    .values({ ...holder, ...row })
    .onConflict((conflict) => conflict.columns(['identifier', 'deviceHash']).doUpdateSet(row))
    .execute();
  return issued;
}

/**
 * It cannot be guessed, so wrong tries leave it alone. It works on any device, so one message serves all who ask in a
 * period, and there is no new code until that one is used.
 */
export async function issueLongCode(needs: Needs, identifier: string): Promise<IssuedCode | undefined> {
  const { row, ...issued } = await newCode(needs, identifier, CODE_DIGITS.long);
  const period = Math.floor(needs.clock.now().getTime() / LONG_CODE_PERIOD);
  const isFirst = await needs.db
    .insertInto('signInCodes')
    .values({ identifier, deviceHash: `any in period ${period}`, ...row })
    .onConflict((conflict) => conflict.doNothing())
    .returning('identifier')
    .executeTakeFirst();
  return isFirst && issued;
}

/** Uses a right code up, and counts a try at a short one. */
async function redeem({ tx, now }: Work, holder: Holder, code: string, hashes: string[]): Promise<boolean> {
  const { identifier } = holder;
  const isLong = code.length === CODE_DIGITS.long;
  if (!isLong) {
    const hasTriesLeft = await tx
      .updateTable('signInCodes')
      .set((row) => ({ wrongTries: row('wrongTries', '+', 1) }))
      .where((row) => row.and(holder))
      .where('wrongTries', '<', WRONG_TRIES)
      .returning('identifier')
      .executeTakeFirst();
    if (!hasTriesLeft) return false;
  }
  const used = await tx
    .deleteFrom('signInCodes')
    .where((row) => row.and(isLong ? { identifier } : holder))
    .where('codeHash', 'in', hashes)
    .where('expiresAt', '>', now.toISOString())
    .returning('identifier')
    .executeTakeFirst();
  return used !== undefined;
}

/** Runs `use` in the transaction that uses the code up, or refuses a wrong one. */
export async function withCode<Result>(
  needs: Core & WithCodeKey,
  { code, ...holder }: Holder & { code: string },
  use: (work: Work) => Promise<Result>,
): Promise<Result> {
  // Release 0.1.0 hashed without a key, and its codes may still be on their way during an upgrade.
  const hashes = [await hashOf(needs, holder.identifier, code), sha256(`${holder.identifier} ${code}`)];
  // A wrong try must commit, so the refusal comes after the transaction.
  const done = await inTransaction(needs, async (work) =>
    (await redeem(work, holder, code, hashes)) ? { result: await use(work) } : undefined,
  );
  if (!done) throw new Refusal('wrong_code');
  return done.result;
}
