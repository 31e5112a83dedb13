import type { GatewayName, PushAddress } from '#shared/push/push-api';

export type Permission = 'granted' | 'denied' | 'prompt';

/** The part of a device that receives pushes. */
export interface Receiver {
  readonly gateway: GatewayName;
  /** Nothing else may be called until this has said yes. */
  isAvailable(): Promise<boolean>;
  permission(): Promise<Permission>;
  /** Safari asks only if this is the first thing that a tap does. */
  askPermission(): Promise<unknown>;
  subscribe(options: { webKey: string; channelName: string }): Promise<PushAddress>;
  /** Also takes away the pushes that are still shown. */
  unsubscribe(): Promise<void>;
  /** A browser's service worker opens the screen by itself. */
  onTap?(open: (path: string) => void): void;
}
