import type { Text } from '../language/language.ts';

/** Words a `refine` in every language: `.refine(isEven, says({ en: …, ru: … }))`. */
export function says(text: Text, path?: string[]): { params: { text: Text }; path?: string[] } {
  return { params: { text }, ...(path && { path }) };
}
