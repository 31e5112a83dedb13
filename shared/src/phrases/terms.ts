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
  const matches = lexicons.flatMap((lexicon) => lexicon.match(tokens, at) ?? []);
  const length = Math.max(0, ...matches.map((match) => match.length));
  const senses = matches.filter((match) => match.length === length).map(({ sense }) => sense);
  return length > 0 ? { length, sense: senses.reduce(merged) } : undefined;
}

export function termsOf(phrase: string, lexicons: readonly Lexicon[]): Term[] {
  const tokens = tokensOf(phrase);
  const terms: Term[] = [];
  for (let at = 0; at < tokens.length;) {
    const { start, sense: own } = tokens[at] as Token;
    const { length = 1, sense = own } = longestMatch(lexicons, tokens, at) ?? {};
    at += length;
    const { end } = tokens[at - 1] as Token;
    terms.push({ ...sense, text: phrase.slice(start, end), start, end, isUnknown: !sense });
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
