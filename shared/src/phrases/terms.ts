import { merged, type Lexicon, type Match } from './lexicon/lexicon.ts';
import { tokensOf, type Token } from './lexicon/tokens.ts';
import type { Sense } from './sense.ts';

/** A word, a number or a set phrase. */
export interface Term extends Sense {
  text: string;
  start: number;
  end: number;
  /** No lexicon has it. */
  isUnknown?: boolean;
  /** `read` went into the filter, and `kept` is searched as typed. A rule touches only a term that has neither fate. */
  fate?: 'read' | 'kept';
}

function longestMatch(lexicons: readonly Lexicon[], tokens: Token[], at: number): Match | undefined {
  let longest: Match | undefined;
  for (const lexicon of lexicons) {
    const match = lexicon.match(tokens, at);
    if (!match || match.length < (longest?.length ?? 0)) continue;
    longest = match.length === longest?.length ? { ...match, sense: merged(longest.sense, match.sense) } : match;
  }
  return longest;
}

/** Every term has every field, in one order: the rules are slow on objects of many shapes. */
function termOf(phrase: string, start: number, end: number, sense: Sense | undefined): Term {
  return {
    text: phrase.slice(start, end),
    start,
    end,
    isUnknown: !sense,
    fate: undefined,
    filter: sense?.filter,
    negated: sense?.negated,
    not: sense?.not,
    number: sense?.number,
    isOrdinal: sense?.isOrdinal,
    scale: sense?.scale,
    unit: sense?.unit,
    subject: sense?.subject,
    bound: sense?.bound,
    boundAfter: sense?.boundAfter,
    joins: sense?.joins,
    perM2: sense?.perM2,
    isAllIn: sense?.isAllIn,
    months: sense?.months,
    places: sense?.places,
    marks: sense?.marks,
    preposition: sense?.preposition,
    isFiller: sense?.isFiller,
  } satisfies Record<keyof Term, unknown>;
}

export function termsOf(phrase: string, lexicons: readonly Lexicon[]): Term[] {
  const tokens = tokensOf(phrase);
  const terms: Term[] = [];
  for (let at = 0; at < tokens.length;) {
    const { start, sense: own } = tokens[at] as Token;
    const { length = 1, sense = own } = longestMatch(lexicons, tokens, at) ?? {};
    at += length;
    const { end } = tokens[at - 1] as Token;
    terms.push(termOf(phrase, start, end, sense));
  }
  return terms;
}

/** The term at an index, unless a rule has settled it. */
export function free(terms: readonly Term[], at: number): Term | undefined {
  return terms[at]?.fate ? undefined : terms[at];
}

export function settle(terms: readonly (Term | undefined)[], fate: Term['fate']): void {
  for (const term of terms) if (term) term.fate = fate;
}
