import { CODE_DIGITS, type CodeSent } from '#shared/accounts/accounts-api';
import type { User } from '#shared/accounts/user';
import { Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import { DAY, HOUR, SECOND } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { SignInMethod } from '../../shared/database/tables/accounts.ts';
import { inTransaction } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { spend, trySpend } from '../limits/rate-limit.ts';
import { CODE_LIFE, issueLongCode, issueShortCode, LONG_CODE_PERIOD, redeemCode } from './codes.ts';
import { resumeSuspension } from './kept-suspensions.ts';
import { findOrCreateUser } from './profile.ts';
import { endSignIn, startSignIn, type SignedIn } from './sign-ins.ts';

export interface Visitor {
  address: string;
  installId: string | undefined;
  userAgent: string;
  language: Language;
}

/** Takes a code to whoever holds the identifier, or rejects. */
export interface CodeCarrier {
  identifier: string;
  send: (code: string, language: Language) => Promise<void>;
}

/** A mobile carrier puts thousands of people behind one address. */
const CODES_PER_ADDRESS = { name: 'codes per address', max: 300, window: HOUR };
/** With five tries a code, all strangers together get 100 guesses a day. Past it, codes are long. */
const SHORT_CODES = { name: 'short codes', max: 20, window: DAY };

const deviceHashOf = ({ installId, address }: Visitor): string => sha256(installId ? `install ${installId}` : address);

/** A device that has signed in to the account before has an allowance of its own, which strangers cannot use up. */
async function mayHaveShortCode(core: Core, visitor: Visitor, identifier: string): Promise<boolean> {
  const deviceHash = deviceHashOf(visitor);
  const isKnown = await core.db
    .selectFrom('knownDevices')
    .innerJoin('identities', 'identities.userId', 'knownDevices.userId')
    .select('identifier')
    .where((row) => row.and({ identifier, deviceHash }))
    .executeTakeFirst();
  if (isKnown) return trySpend(core, SHORT_CODES, `${identifier} ${deviceHash}`);
  await spend(core, CODES_PER_ADDRESS, visitor.address);
  return trySpend(core, SHORT_CODES, identifier);
}

export async function sendCode(core: Core, visitor: Visitor, { identifier, send }: CodeCarrier): Promise<CodeSent> {
  const isShort = await mayHaveShortCode(core, visitor, identifier);
  const issued = isShort
    ? await issueShortCode(core, { identifier, deviceHash: deviceHashOf(visitor) })
    : await issueLongCode(core, identifier);
  if (issued) {
    await send(issued.code, visitor.language).catch(async (cause: unknown) => {
      await issued.withdraw();
      throw new Refusal('code_not_sent', { cause });
    });
  }
  return isShort
    ? { digits: CODE_DIGITS.short, expiresInSeconds: CODE_LIFE / SECOND }
    : { digits: CODE_DIGITS.long, expiresInSeconds: LONG_CODE_PERIOD / SECOND };
}

/** Ends `previous`, the sign-in that the device still held. */
export async function verifyCode(
  core: Core,
  visitor: Visitor,
  { method, identifier, code }: { method: SignInMethod; identifier: string; code: string },
  previous: SignedIn | null,
): Promise<{ token: string; user: User; isNew: boolean }> {
  const deviceHash = deviceHashOf(visitor);
  // A wrong try must commit, so the refusal comes after the transaction.
  const signedIn = await inTransaction(core, async (work) => {
    if (!(await redeemCode(work, { identifier, deviceHash }, code))) return undefined;
    if (previous) await endSignIn(work, previous, previous.signInId);

    const account = await findOrCreateUser(work, identifier, visitor.language, method);
    const isNew = account.consentAt === null;
    const user = isNew ? await resumeSuspension(work, account) : account;
    // An address is shared with strangers, so it never counts as a known device.
    if (visitor.installId) {
      await work.tx
        .insertInto('knownDevices')
        .values({ userId: user.id, deviceHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return { token: await startSignIn(work, user.id, visitor.userAgent), user, isNew };
  });
  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
}
