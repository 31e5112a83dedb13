import { inject } from '@angular/core';
import { offerUpdates } from './app-updates';
import { isNative } from './device/is-native';
import { followKeyboard } from './device/keyboard';
import { handleBackButton, openLinks } from './device/native-navigation';
import { matchSystemBars } from './device/system-bars';
import { moveFocusBetweenScreens } from './keyboard-focus';
import { Toasts } from '../shared/layout/toasts';
import { followPushes } from './push/follow-pushes';
import { RouteRecovery } from './route-recovery';
import { syncProfile } from './account/profile-sync';
import { SignOut } from './account/sign-out';
import { resumeViewingNotes } from './viewings/resume-notes';

/** What runs for as long as the app does. The first screen needs none of it, so it is loaded separately. */
export function startBackground(): void {
  syncProfile();
  void resumeViewingNotes();
  followPushes();
  moveFocusBetweenScreens();
  const toasts = inject(Toasts);
  void inject(SignOut)
    .takeFarewell()
    .then((farewell) => {
      if (farewell) toasts.show(farewell);
    });
  if (isNative) {
    handleBackButton();
    openLinks();
    followKeyboard();
    matchSystemBars();
    void inject(RouteRecovery).recover();
  } else {
    offerUpdates();
  }
}
