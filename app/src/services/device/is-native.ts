import { Capacitor } from '@capacitor/core';

/** Whether this is the Android or iOS app, and not a browser. */
export const isNative = Capacitor.isNativePlatform();
