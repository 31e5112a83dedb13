import { Capacitor } from '@capacitor/core';
import { PushNotifications } from '@capacitor/push-notifications';
import { ANDROID_CHANNEL, BUILT_WITH_PUSH } from '#shared/push/push-names';
import type { Receiver } from './receiver';

const HIGH_IMPORTANCE = 4;

const platform = Capacitor.getPlatform();
const gateway = platform === 'ios' ? 'apns' : 'fcm';

async function register(): Promise<string> {
  let arrive: (token: string) => void, fail: (error: Error) => void;
  const token = new Promise<string>((resolve, reject) => ([arrive, fail] = [resolve, reject]));
  const listeners = await Promise.all([
    PushNotifications.addListener('registration', ({ value }) => arrive(value)),
    PushNotifications.addListener('registrationError', ({ error }) => fail(new Error(error))),
  ]);
  try {
    return (await Promise.all([token, PushNotifications.register()]))[0];
  } finally {
    for (const listener of listeners) void listener.remove();
  }
}

export const nativeReceiver: Receiver = {
  gateway,

  /** Without Firebase's settings, `register` and `unregister` crash an Android app, past any `catch`. */
  async isAvailable() {
    const reply = await fetch(`/${BUILT_WITH_PUSH}`).catch(() => undefined);
    const platforms: unknown = await reply?.json().catch(() => undefined);
    return Array.isArray(platforms) && platforms.includes(platform);
  },

  async permission() {
    const { receive } = await PushNotifications.checkPermissions();
    return receive === 'prompt-with-rationale' ? 'prompt' : receive;
  },

  askPermission: () => PushNotifications.requestPermissions(),

  async subscribe({ channelName: name }) {
    // iOS and Android 7 have no channels, and refuse.
    await PushNotifications.createChannel({ id: ANDROID_CHANNEL, name, importance: HIGH_IMPORTANCE }).catch(
      () => false,
    );
    return { gateway, token: await register() };
  },

  async unsubscribe() {
    await PushNotifications.unregister();
    await PushNotifications.removeAllDeliveredNotifications();
  },

  /** The plugin holds the tap that started the app until now. */
  onTap(open) {
    void PushNotifications.addListener('pushNotificationActionPerformed', ({ notification }) => {
      const { path } = (notification.data ?? {}) as { path?: unknown };
      if (typeof path === 'string') open(path);
    });
  },
};
