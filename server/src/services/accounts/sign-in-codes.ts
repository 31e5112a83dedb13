import { CODE_DIGITS, type CodeSent } from '#shared/accounts/accounts-api';
import { deviceName } from '#shared/accounts/device-name';
import type { User } from '#shared/accounts/user';
import type { WayIn } from '#shared/accounts/way-in';
import { Refusal } from '#shared/http/refusal';
import { SECOND } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { Work } from '../../shared/work.ts';
import type { WithMailer } from '../mail/mailer.ts';
import { notify } from '../notifications/notify.ts';
import type { WithTexter } from '../sms/texter.ts';
import type { WithCodeKey } from './code-key.ts';
import { CODE_LIFE, issueLongCode, issueShortCode, LONG_CODE_PERIOD, withCode } from './codes.ts';
import { deviceHashOf, isKnownDevice, rememberDevice, type Visitor } from './devices.ts';
import { byEmail } from './email-codes.ts';
import { resumeSuspension } from './kept-suspensions.ts';
import { byPhone } from './phone-codes.ts';
import { findOrCreateUser, holderOf } from './profile.ts';
import { endSignIn, startSignIn, type SignedIn } from './sign-ins.ts';

/** A way in, and the code that was sent to it. */
export type Proof = WayIn & { code: string };

const CARRIERS = { email: byEmail, phone: byPhone };

export async function sendCode(
  needs: Core & WithCodeKey & WithMailer & WithTexter,
  visitor: Visitor,
  { method, identifier }: WayIn,
): Promise<CodeSent> {
  const carrier = CARRIERS[method](needs, visitor, identifier);
  const isKnown = await isKnownDevice(needs.db, visitor, identifier);
  const kind = await carrier.allow(isKnown);
  const issued =
    kind === 'short'
      ? await issueShortCode(needs, { identifier, deviceHash: deviceHashOf(visitor) })
      : await issueLongCode(needs, identifier);
  if (issued) {
    await carrier.send(issued.code, isKnown).catch(async (cause: unknown) => {
      await issued.withdraw();
      throw cause instanceof Refusal ? cause : new Refusal('code_not_sent', { cause });
    });
  }
  return { digits: CODE_DIGITS[kind], expiresInSeconds: (kind === 'short' ? CODE_LIFE : LONG_CODE_PERIOD) / SECOND };
}

export function withProof<Result>(
  needs: Core & WithCodeKey,
  visitor: Visitor,
  { identifier, code }: Proof,
  use: (work: Work) => Promise<Result>,
): Promise<Result> {
  return withCode(needs, { identifier, code, deviceHash: deviceHashOf(visitor) }, use);
}

/** Ends `previous`, the sign-in that the device still held. */
export function verifyCode(
  needs: Core & WithCodeKey,
  visitor: Visitor,
  proof: Proof,
  previous: SignedIn | null,
): Promise<{ token: string; user: User; isNew: boolean }> {
  return withProof(needs, visitor, proof, async (work) => {
    if (previous) await endSignIn(work, previous, previous.signInId);
    const account = await findOrCreateUser(work, proof.identifier, visitor.language);
    const isNew = account.consentAt === null;
    const user = isNew ? await resumeSuspension(work, account) : account;
    if (!isNew && !(await isKnownDevice(work.tx, visitor, proof.identifier))) {
      const note = deviceName(visitor.userAgent) || undefined;
      await notify(work, { kind: 'account_new_device', to: [user.id], by: null, note });
    }
    await rememberDevice(work, visitor, user.id);
    return { token: await startSignIn(work, user.id, visitor.userAgent, deviceHashOf(visitor)), user, isNew };
  });
}

export function confirmSignIn(
  needs: Core & WithCodeKey,
  visitor: Visitor,
  actor: SignedIn,
  proof: Proof,
): Promise<void> {
  return withProof(needs, visitor, proof, async ({ tx, now }) => {
    if ((await holderOf(tx, proof.identifier)) !== actor.id) throw new Refusal('wrong_code');
    await tx.updateTable('signIns').set({ confirmedAt: now }).where('id', '=', actor.signInId).execute();
  });
}
