import type { WebKeys } from '#shared/push/push-api';
import type { Receiver } from './receiver';

const bytesOf = (base64url: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(base64url.replaceAll('-', '+').replaceAll('_', '/')), (letter) => letter.charCodeAt(0));

export const webReceiver: Receiver = {
  gateway: 'web',

  isAvailable: async () =>
    ['PushManager', 'Notification'].every((name) => name in window) &&
    'serviceWorker' in navigator &&
    Boolean(await navigator.serviceWorker.getRegistration()),

  permission: () => Promise.resolve(Notification.permission === 'default' ? 'prompt' : Notification.permission),

  askPermission: () => Notification.requestPermission(),

  async subscribe({ webKey }) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const applicationServerKey = bytesOf(webKey);
    // A browser keeps one subscription, and refuses a second for a server whose key has changed.
    const earlier = await pushManager.getSubscription();
    const earlierKey = earlier?.options.applicationServerKey;
    if (earlierKey && new Uint8Array(earlierKey).join() !== applicationServerKey.join()) await earlier.unsubscribe();

    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    return { gateway: 'web', token: subscription.endpoint, keys: subscription.toJSON().keys as WebKeys };
  },

  async unsubscribe() {
    const worker = await navigator.serviceWorker.ready;
    for (const shown of await worker.getNotifications()) shown.close();
    await (await worker.pushManager.getSubscription())?.unsubscribe();
  },
};
