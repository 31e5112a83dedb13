/** The app makes this notification channel on Android, and each push names it. */
export const ANDROID_CHANNEL = 'events';

/** A push leads to a screen with this and its notification's id in the fragment, so that a tap counts as reading it. */
export const TAPPED = 'tapped=';

/** A file among a phone build's assets, which lists the platforms that have what push needs. */
export const BUILT_WITH_PUSH = 'push-platforms.json';
