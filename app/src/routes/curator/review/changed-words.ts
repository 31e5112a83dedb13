import { diffWords, type Change } from 'diff';

/** Left to itself, the library takes each Cyrillic letter for a word. */
const BY_WORD = { intlSegmenter: new Intl.Segmenter('ru', { granularity: 'word' }) };

const CONTEXT_WORDS = 4;

/** The edits to a text. A long stretch that stayed keeps only its words next to an edit. */
export function changedWords(before: string, after: string): Change[] {
  return diffWords(before, after, BY_WORD).map((part, index, parts) => {
    const words = part.value.split(/(?=\S)(?<=\S\s+)/);
    if (part.added || part.removed || words.length <= 3 * CONTEXT_WORDS) return part;
    const opening = index > 0 ? words.slice(0, CONTEXT_WORDS) : [];
    const closing = index < parts.length - 1 ? words.slice(-CONTEXT_WORDS) : [];
    return { ...part, value: [...opening, '… ', ...closing].join('') };
  });
}
