import type { Generated } from 'kysely';
import type { GatewayName, WebKeys } from '#shared/push/push-api';
import type { OptionalJson, Time } from '../columns.ts';

export interface PushTables {
  pushDevices: {
    signInId: string;
    gateway: GatewayName;
    token: string;
    keys: OptionalJson<WebKeys | null>;
    registeredAt: Time;
  };
  /** One row. It is in backups, since every browser's subscription is tied to it. */
  webPushKeys: { isOnly: Generated<boolean>; publicKey: string; privateKey: string };
}
