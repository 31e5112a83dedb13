import type { FastifyInstance } from 'fastify';
import { pushApi } from '#shared/push/push-api';
import { changePreferences } from '../../services/notifications/preferences.ts';
import { registerDevice, unregisterDevice } from '../../services/push/devices.ts';
import { webPushKeys } from '../../services/push/web-push.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function pushRoutes(app: FastifyInstance, { db, pusher }: Services): void {
  serve(app, pushApi, {
    gateways: async () => ({ gateways: pusher.gateways, webKey: (await webPushKeys(db)).publicKey }),
    register: ({ actor, body: { address, timeZone }, transact }) =>
      transact(async (work) => {
        await registerDevice(work, actor.signInId, address, pusher.gateways);
        await changePreferences(work, actor.id, { timeZone });
      }),
    unregister: ({ actor, transact }) => transact((work) => unregisterDevice(work, actor.signInId)),
  });
}
