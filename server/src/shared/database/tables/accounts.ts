import type { Generated } from 'kysely';
import type { Language } from '#shared/language/language';
import type { OptionalJson, Time } from '../columns.ts';

/** Each is named as the contact in `users` that it proves. */
export type SignInMethod = 'email';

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
    /** A deleted account keeps an empty row, so that signed deals still have two sides. */
    deletedAt: Time<null>;
    createdAt: Time;
  };
  /** The ways into each account. Identifiers of different methods never look alike. */
  identities: { identifier: string; method: SignInMethod; userId: string };
  curatorGrants: { email: string; grantedAt: Time };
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
    createdAt: Time;
    lastSeenAt: Time;
  };
  rateLimits: { key: string; spent: number; resetsAt: Time };
  idempotencyKeys: { userId: string; key: string; requestHash: string; reply: OptionalJson<unknown>; createdAt: Time };
}
