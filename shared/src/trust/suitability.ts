import type { Language } from '../language/language.ts';
import { formatFact } from '../listings/fact-format.ts';
import type { ListingFacts } from '../listings/listing-facts.ts';
import { BUSINESS_PROFILES, type Business, type Need } from './business-profiles.ts';

export type Verdict = 'fits' | 'does_not_fit' | 'unknown';

export interface Suitability {
  verdict: Verdict;
  reasons: { need: Need; verdict: Verdict }[];
}

function isMet(need: Need, value: unknown): boolean {
  if ('oneOf' in need) return need.oneOf.some((allowed) => allowed === value);
  if (typeof value !== 'number') return value === true;
  const { min = -Infinity, max = Infinity } = need as { min?: number; max?: number };
  return value >= min && value <= max;
}

type NeededFacts = Pick<ListingFacts, Need['fact']>;

export const NEEDED_FACTS: Need['fact'][] = [
  ...new Set(Object.values(BUSINESS_PROFILES).flatMap(({ needs }) => needs.map(({ fact }) => fact))),
];

function judge(need: Need, facts: NeededFacts): Verdict {
  const value = facts[need.fact];
  if (value === null) return 'unknown';
  return isMet(need, value) ? 'fits' : 'does_not_fit';
}

const WORST_FIRST: Verdict[] = ['does_not_fit', 'unknown', 'fits'];

/** One unmet need rules premises out, and a fact that is not stated never counts as met. */
export function verdictOn(business: Business, facts: NeededFacts): Verdict {
  const verdicts = BUSINESS_PROFILES[business].needs.map((need) => judge(need, facts));
  return WORST_FIRST.find((verdict) => verdicts.includes(verdict)) ?? 'unknown';
}

/** The worst reasons come first. */
export function suitability(business: Business, facts: ListingFacts): Suitability {
  const reasons = BUSINESS_PROFILES[business].needs
    .map((need) => ({ need, verdict: judge(need, facts) }))
    .toSorted((a, b) => WORST_FIRST.indexOf(a.verdict) - WORST_FIRST.indexOf(b.verdict));
  return { verdict: verdictOn(business, facts), reasons };
}

const WORDS = {
  en: { from: 'from', to: 'up to', or: ' or ' },
  ru: { from: 'от', to: 'до', or: ' или ' },
};

/** «от 20 кВт». Empty for a feature, which is simply needed. */
export function describeNeed(need: Need, language: Language): string {
  const shown = (value: unknown): string => formatFact(need.fact, { [need.fact]: value }, language);
  const words = WORDS[language];
  if ('oneOf' in need) return need.oneOf.map(shown).join(words.or).toLowerCase();
  const { min, max } = need as { min?: number; max?: number };
  if (min !== undefined && max !== undefined) return `${shown(min)}–${shown(max)}`;
  if (min !== undefined) return `${words.from} ${shown(min)}`;
  return max === undefined ? '' : `${words.to} ${shown(max)}`;
}
