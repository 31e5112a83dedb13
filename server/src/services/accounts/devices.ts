import type { Language } from '#shared/language/language';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';

export interface Visitor {
  address: string;
  installId: string | undefined;
  userAgent: string;
  language: Language;
}

export const deviceHashOf = ({ installId, address }: Visitor): string =>
  sha256(installId ? `install ${installId}` : address);

/** Whether this device has signed in to the account that the identifier opens. */
export async function isKnownDevice(db: Database, visitor: Visitor, identifier: string): Promise<boolean> {
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('identities', 'identities.userId', 'knownDevices.userId')
    .select('identifier')
    .where((row) => row.and({ identifier, deviceHash: deviceHashOf(visitor) }))
    .executeTakeFirst();
  return known !== undefined;
}

export async function rememberDevice({ tx }: Work, visitor: Visitor, userId: string): Promise<void> {
  // An address is shared with strangers, so it never counts as a known device.
  if (!visitor.installId) return;
  await tx
    .insertInto('knownDevices')
    .values({ userId, deviceHash: deviceHashOf(visitor) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
