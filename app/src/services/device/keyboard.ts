import { Capacitor } from '@capacitor/core';
import { Keyboard } from '@capacitor/keyboard';

/** Keeps the field that is being typed in above the keyboard. */
export function followKeyboard(): void {
  // An iPhone's number pad has no Done key without this bar.
  if (Capacitor.getPlatform() === 'ios') void Keyboard.setAccessoryBarVisible({ isVisible: true });
  void Keyboard.addListener('keyboardDidShow', () => document.activeElement?.scrollIntoView({ block: 'center' }));
}
