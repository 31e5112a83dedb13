import type { Generated } from 'kysely';
import type { SignInMethod } from '#shared/accounts/way-in';
import type { Language } from '#shared/language/language';
import type { OptionalJson, Time } from '../columns.ts';

export type AccountEvent = `${SignInMethod}_${'added' | 'changed' | 'removed'}` | `authenticator_${'added' | 'reset'}`;

export interface AccountsTables {
  users: {
    id: Generated<string>;
    /** Like `phone`, a contact. Only an identity opens the account. */
    email: string | null;
    name: Generated<string>;
    phone: Generated<string>;
    language: Language;
    consentVersion: string | null;
    consentAt: Time<null>;
    suspendedReason: string | null;
    waysInChangedAt: Time<null>;
    /** A deleted account keeps an empty row, so that signed deals still have two sides. */
    deletedAt: Time<null>;
    createdAt: Time;
  };
  /** The ways into each account. Identifiers of different methods never look alike. */
  identities: { identifier: string; method: SignInMethod; userId: string };
  curatorGrants: { identifier: string; grantedAt: Time };
  /** `lastStep` is the 30 seconds whose code was last accepted. */
  authenticators: { userId: string; secret: string; lastStep: number; enrolledAt: Time };
  /** Those that wait to be sent. A job's own data would outlive the account. */
  accountWarnings: { id: Generated<string>; userId: string; recipient: string; event: AccountEvent };
  keptSuspensions: { key: string; digest: string; expiresAt: Time };
  signInCodes: {
    identifier: string;
    deviceHash: string;
    codeHash: string;
    wrongTries: Generated<number>;
    expiresAt: Time;
  };
  knownDevices: { userId: string; deviceHash: string };
  signIns: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    device: string;
    /** As in `knownDevices`. */
    deviceHash: string | null;
    createdAt: Time;
    lastSeenAt: Time;
    /** When a code last showed that the holder is still the same person. */
    confirmedAt: Time<null>;
    hasSecondFactor: Generated<boolean>;
    /** The key that is being enrolled. Each sign-in has its own, so an abandoned one is of no use to whoever saw it. */
    offeredSecret: string | null;
  };
  rateLimits: { key: string; spent: number; resetsAt: Time };
  idempotencyKeys: { userId: string; key: string; requestHash: string; reply: OptionalJson<unknown>; createdAt: Time };
}
