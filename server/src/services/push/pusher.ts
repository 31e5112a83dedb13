import type { RawBuilder } from 'kysely';
import type { GatewayName } from '#shared/push/push-api';
import type { Core } from '../../shared/core.ts';
import { openApns } from './apns.ts';
import { openFcm } from './fcm.ts';
import { PushFailure, type Gateway, type Push, type Recipient } from './gateway.ts';
import { openWebPush } from './web-push.ts';

export interface Device extends Recipient {
  signInId: string;
  gateway: GatewayName;
}

export interface Pusher {
  gateways: GatewayName[];
  /** Those whose sign-ins still last. */
  devicesOf(userId: string): Promise<Device[]>;
  /** Forgets a dead device and logs a final refusal. Rejects if it is worth trying again. */
  send(device: Device, push: Push): Promise<void>;
  close(): void;
}

export interface WithPusher {
  pusher: Pusher;
}

/** `isSignedIn` is a condition on `sign_ins` joined with `users`. */
export function openPusher(core: Core, isSignedIn: () => RawBuilder<boolean>): Pusher {
  const { db, log, settings } = core;
  const { FCM_CREDENTIALS_FILE, FCM_API_URL, APNS_KEY_FILE } = settings;
  const gateways = new Map<GatewayName, Gateway>([['web', openWebPush(core)]]);
  if (FCM_CREDENTIALS_FILE) gateways.set('fcm', openFcm(FCM_CREDENTIALS_FILE, FCM_API_URL));
  if (APNS_KEY_FILE) gateways.set('apns', openApns(APNS_KEY_FILE, settings));

  return {
    gateways: [...gateways.keys()],
    devicesOf: (userId) =>
      db
        .selectFrom('pushDevices')
        .innerJoin('signIns', 'signIns.id', 'signInId')
        .innerJoin('users', 'users.id', 'userId')
        .select(['signInId', 'gateway', 'token', 'keys'])
        .where('userId', '=', userId)
        .where(isSignedIn())
        .execute(),
    async send(device, push) {
      const { gateway, token } = device;
      try {
        if ((await gateways.get(gateway)?.send(device, push)) !== 'dead') return;
        await db
          .deleteFrom('pushDevices')
          .where((row) => row.and({ gateway, token }))
          .execute();
      } catch (err) {
        if (!(err instanceof PushFailure && err.isFinal)) throw err;
        log.error({ err, gateway }, 'a push was refused');
      }
    },
    close() {
      for (const gateway of gateways.values()) gateway.close?.();
    },
  };
}
