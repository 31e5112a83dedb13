import { lazily } from '../language/lazily.ts';
import { filterOfPlaces } from '../search/places.ts';
import type { SearchFilter } from '../search/search-filter.ts';
import type { Interpretation } from './interpretation.ts';
import type { Knowledge } from './knowledge.ts';
import { Lexicon } from './lexicon/lexicon.ts';
import { mended } from './mending.ts';
import { readConditions } from './rules/conditions.ts';
import { keepNames } from './rules/names.ts';
import { readPlaces } from './rules/places.ts';
import { readQuantities } from './rules/quantities.ts';
import { termsOf, type Term } from './terms.ts';
import { VOCABULARY } from './vocabulary/vocabulary.ts';

const MAX_WORDS_LENGTH = 200;
/** What search passes over anyway may stay between two words: «10 минут от МКАД». */
const AS_TYPED_GAP = /^[^\p{L}\p{N}]*((в|на|у|с|к|от|до|и) )?$/iu;

const vocabulary = lazily(() => new Lexicon().addEntries(VOCABULARY));

/** All that no rule has read, as it was typed, but for the words that set no condition. */
function leftover(phrase: string, terms: readonly Term[]): string {
  const isLeft = ({ fate, isFiller, text, start }: Term, at: number): boolean => {
    // The «а» of house 30а is no small word.
    const isGlued = terms[at - 1]?.end === start && terms[at - 1]?.fate === 'kept';
    return fate ? fate === 'kept' : (!isFiller || isGlued) && /[\p{L}\p{N}]/u.test(text);
  };
  const left = terms.filter(isLeft);
  const pieces = left.map((term, at) => {
    const gap = phrase.slice(left[at - 1]?.end ?? term.start, term.start);
    return (AS_TYPED_GAP.test(gap) ? gap : ' ') + term.text;
  });
  return pieces.join('').trim().slice(0, MAX_WORDS_LENGTH);
}

/** Reads «снять склад в Химках до 500 тысяч» as a filter. What it cannot read stays in `q`. */
export function readPhrase(typed: string, knowledge: Knowledge): Interpretation {
  const lexicons = [vocabulary(), knowledge.towns, knowledge.local.lexicon];
  const termsIn = (text: string): Term[] => {
    const terms = termsOf(text, lexicons);
    keepNames(terms);
    return terms;
  };
  const plain = typed.normalize('NFKC').replace(/\s+/g, ' ');
  const asTyped = termsIn(plain);
  const phrase = mended(plain, asTyped, lexicons, knowledge);
  const terms = phrase === plain ? asTyped : termsIn(phrase);

  const filter: SearchFilter = {};
  const unused = readQuantities(terms, filter);
  Object.assign(filter, filterOfPlaces(readPlaces(terms, knowledge)));
  readConditions(terms, filter);
  const q = leftover(phrase, terms);
  return {
    filter: q ? { ...filter, q } : filter,
    ...(phrase !== plain && { mended: phrase }),
    ...(unused.length > 0 && { unused }),
  };
}
