import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import type { GatewayName, PushAddress } from '#shared/push/push-api';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { isPublicKey, isPushService } from './web-push.ts';

const problems = {
  gateway: {
    en: 'This server is not set up to push to this app',
    ru: 'Сервер не настроен на уведомления для этого приложения',
  },
  token: {
    en: 'This browser’s push service is not supported',
    ru: 'Служба уведомлений этого браузера не поддерживается',
  },
  keys: { en: 'This is not a P-256 public key', ru: 'Это не открытый ключ P-256' },
} satisfies Record<string, Text>;

function wrongPartOf({ settings }: Work, address: PushAddress, open: GatewayName[]): keyof typeof problems | null {
  if (!open.includes(address.gateway)) return 'gateway';
  if (address.gateway !== 'web') return null;
  if (!isPushService(address.token, settings)) return 'token';
  return isPublicKey(address.keys.p256dh) ? null : 'keys';
}

/** A sign-in has one device, and a device one sign-in: whoever used it before gets no more pushes there. */
export async function registerDevice(
  work: Work,
  signInId: string,
  address: PushAddress,
  openGateways: GatewayName[],
): Promise<void> {
  const { tx, now } = work;
  const wrong = wrongPartOf(work, address, openGateways);
  if (wrong) throw new Refusal('invalid', { fields: { [`address.${wrong}`]: problems[wrong] } });

  // Two tabs may register at once, or one while the other signs out.
  const signIn = await tx.selectFrom('signIns').select('id').where('id', '=', signInId).forUpdate().executeTakeFirst();
  if (!signIn) throw new Refusal('signed_out');
  await unregisterDevice(work, signInId);
  const { gateway, token } = address;
  const device = { signInId, registeredAt: now, ...('keys' in address && { keys: JSON.stringify(address.keys) }) };
  await tx
    .insertInto('pushDevices')
    .values({ gateway, token, ...device })
    .onConflict((conflict) => conflict.columns(['gateway', 'token']).doUpdateSet(device))
    .execute();
}

export async function unregisterDevice({ tx }: Work, signInId: string): Promise<void> {
  await tx.deleteFrom('pushDevices').where('signInId', '=', signInId).execute();
}

export async function thoseWithDevices(db: Database, userIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('pushDevices')
    .innerJoin('signIns', 'signIns.id', 'signInId')
    .select('userId')
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}
