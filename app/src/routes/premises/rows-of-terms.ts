import { termsIn } from '#shared/deals/offer';
import type { TermRow } from '#shared/deals/term-rows';
import { formatTerm } from '#shared/deals/terms-texts';
import type { Language } from '#shared/language/language';
import { LEASE_TERM_NAMES, type LeaseTerms } from '#shared/leases/lease-terms';
import { formatDay } from '#shared/time/moscow';
import { leaseTexts } from './lease-texts';

function wordsFor(name: keyof LeaseTerms, terms: LeaseTerms, language: Language): string {
  return name === 'endDate' ? formatDay(terms.endDate) : formatTerm(name, termsIn(terms), 'rent', language);
}

/** The terms that either version states, with what they replace. */
export function rowsOfTerms(terms: LeaseTerms, language: Language, earlier = terms): TermRow[] {
  return LEASE_TERM_NAMES.filter((name) => (terms[name] ?? earlier[name]) !== null).map((name) => ({
    label: leaseTexts[name][language],
    value: wordsFor(name, terms, language),
    was: earlier[name] === null || earlier[name] === terms[name] ? undefined : wordsFor(name, earlier, language),
  }));
}
