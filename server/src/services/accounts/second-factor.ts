import { Secret, TOTP } from 'otpauth';
import type { User } from '#shared/accounts/user';
import { waysInOf } from '#shared/accounts/way-in';
import { Refusal } from '#shared/http/refusal';
import { DAY } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { spend } from '../limits/rate-limit.ts';
import type { WithStore } from '../storage/file-store.ts';
import { resetKey, withTombstone } from '../storage/tombstones.ts';
import { holderOf, readMe, readUser } from './profile.ts';
import { signOutEverywhere, type SignedIn } from './sign-ins.ts';
import { warn } from './warnings.ts';

/** Three codes are right at a time, so whoever holds the mailbox has a chance of 0.01% a day. */
const TRIES = { name: 'authenticator codes', max: 30, window: DAY };

const ISSUER = 'Kvadrat';

/** The same key each time for one sign-in, since the app may be closed while the authenticator is being installed. */
export async function offerAuthenticator(work: Work, actor: SignedIn): Promise<{ secret: string; uri: string }> {
  const { tx, settings } = work;
  const user = await readMe(tx, settings, actor);
  if (user.secondFactorDue !== 'enrol') throw new Refusal('forbidden');
  const { secret } = await tx
    .updateTable('signIns')
    .set((row) => ({ offeredSecret: row.fn.coalesce('offeredSecret', row.val(new Secret().base32)) }))
    .where('id', '=', actor.signInId)
    .returning('offeredSecret as secret')
    .$narrowType<{ secret: string }>()
    .executeTakeFirstOrThrow();
  return { secret, uri: new TOTP({ issuer: ISSUER, label: waysInOf(user)[0], secret }).toString() };
}

/** The 30 seconds to which the code belongs. One step of drift either way is allowed. */
function stepOf(secret: string, token: string, now: Date): number {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const drift = totp.validate({ token, timestamp, window: 1 });
  if (drift === null) throw new Refusal('wrong_authenticator_code');
  return totp.counter({ timestamp }) + drift;
}

export async function passSecondFactor(core: Core, actor: SignedIn, code: string): Promise<User> {
  if (!actor.owesSecondFactor) return readMe(core.db, core.settings, actor);
  const { enrolled, offeredSecret } = await core.db
    .selectFrom('signIns')
    .leftJoin('authenticators', 'authenticators.userId', 'signIns.userId')
    .select(['secret as enrolled', 'offeredSecret'])
    .where('id', '=', actor.signInId)
    .executeTakeFirstOrThrow();
  const secret = enrolled ?? offeredSecret;
  if (secret === null) throw new Refusal('wrong_authenticator_code');
  await spend(core, TRIES, secret);

  return inTransaction(core, async (work) => {
    const { tx, now, settings } = work;
    const lastStep = stepOf(secret, code, now);
    // A code works once, and of two sign-ins that enrol together the first wins.
    const isAccepted = await tx
      .insertInto('authenticators')
      .values({ userId: actor.id, secret, lastStep, enrolledAt: now })
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet({ lastStep })
          .where('authenticators.secret', '=', secret)
          .where('authenticators.lastStep', '<', lastStep),
      )
      .returning('userId')
      .executeTakeFirst();
    if (!isAccepted) throw new Refusal('wrong_authenticator_code');
    const passed = tx.updateTable('signIns').set({ hasSecondFactor: true, offeredSecret: null });
    // A reset that came meanwhile has ended this sign-in, and must not be undone.
    if (!(await passed.where('id', '=', actor.signInId).returning('id').executeTakeFirst()))
      throw new Refusal('signed_out');
    const user = await readMe(tx, settings, actor);
    if (enrolled === null) await warn(work, actor.id, 'authenticator_added', waysInOf(user));
    return user;
  });
}

/** Forgets a lost authenticator and signs its holder out everywhere. They enrol another at their next sign-in. */
export async function resetSecondFactor(needs: Core & WithStore, identifier: string): Promise<void> {
  const userId = await holderOf(needs.db, identifier);
  if (!userId) throw new Error(`${identifier} has no authenticator`);
  await withTombstone(needs, resetKey(userId), async (work) => {
    const { tx, settings } = work;
    const reset = tx.deleteFrom('authenticators').where('userId', '=', userId).returning('userId');
    if (!(await reset.executeTakeFirst())) throw new Error(`${identifier} has no authenticator`);
    await signOutEverywhere(work, userId);
    await warn(work, userId, 'authenticator_reset', waysInOf(await readUser(tx, settings, userId)));
  });
}
