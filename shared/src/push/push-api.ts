import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { TimeZone } from '../notifications/notification-settings.ts';

const GATEWAYS = ['web', 'fcm', 'apns'] as const;
export type GatewayName = (typeof GATEWAYS)[number];

const WebKeys = z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) });
export type WebKeys = z.output<typeof WebKeys>;

const PushAddress = z.discriminatedUnion('gateway', [
  z.object({
    gateway: z.literal('web'),
    token: z
      .url()
      .max(2000)
      .regex(/^[!-~]+$/)
      .describe('The subscription’s endpoint'),
    keys: WebKeys,
  }),
  z.object({
    gateway: z.literal('fcm'),
    token: z
      .string()
      .max(2000)
      .regex(/^[\w:.-]+$/),
  }),
  z.object({ gateway: z.literal('apns'), token: z.hex().min(64).max(400).toLowerCase() }),
]);
/** Where a gateway finds a device. */
export type PushAddress = z.output<typeof PushAddress>;

const PushGateways = z.object({
  gateways: z.array(z.enum(GATEWAYS)),
  webKey: z.string().describe('The `applicationServerKey` of a Web Push subscription'),
});
export type PushGateways = z.output<typeof PushGateways>;

export const pushApi = {
  gateways: {
    method: 'GET',
    path: '/push/gateways',
    access: 'account',
    summary: 'The gateways through which this server pushes',
    response: PushGateways,
  },
  register: {
    method: 'PUT',
    path: '/me/push-device',
    access: 'account',
    summary: 'Push to this device for as long as this sign-in lasts',
    body: z.object({ address: PushAddress, timeZone: TimeZone.optional() }),
    response: 'nothing',
  },
  unregister: {
    method: 'DELETE',
    path: '/me/push-device',
    access: 'account',
    summary: 'Stop pushing to this device',
    response: 'nothing',
  },
} as const satisfies Endpoints;
