import { Injectable } from '@angular/core';
import { AndroidSettings, IOSSettings, NativeSettings } from 'capacitor-native-settings';
import { isNative } from './is-native';

/** The app's page in the system settings, where a denied permission is given. A page cannot open a browser's. */
@Injectable({ providedIn: 'root' })
export class SystemSettings {
  readonly canOpen = isNative;

  async open(): Promise<void> {
    await NativeSettings.open({ optionAndroid: AndroidSettings.ApplicationDetails, optionIOS: IOSSettings.App });
  }
}
