import type { Language } from '../language/language.ts';

/** Each is `docs/guides/NAME.LANGUAGE.md`. */
export const GUIDE_NAMES = ['seeker', 'owner', 'curator'] as const;
export type GuideName = (typeof GUIDE_NAMES)[number];

/** The app's folder for the guides and their pictures. */
export const GUIDES_FOLDER = 'guides';

/** The file that holds the HTML of each guide in one language. */
export const guidesFile = (language: Language): string => `${GUIDES_FOLDER}/${language}.json`;
