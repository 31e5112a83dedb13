import type { Lexicon } from './lexicon/lexicon.ts';
import type { LocalPlaces } from './place-names.ts';

/** What the reader is told of the world. */
export interface Knowledge {
  towns: Lexicon;
  local: LocalPlaces;
  /** Whether any published listing has these words. */
  finds(words: string): boolean;
}
