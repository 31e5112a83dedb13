import type { Deal } from '#shared/deals/deal';
import type { Terms } from '#shared/deals/offer';
import { formatTerms } from '#shared/deals/terms-texts';
import { vatLine } from '#shared/deals/vat-line';
import type { Language } from '#shared/language/language';

/** The premises and the terms, for a question that a phone may show as plain text. */
export function dealInWords({ listing, kind }: Deal, terms: Terms, language: Language): string {
  const lines = [listing.title, formatTerms(terms, kind, language), vatLine(listing, terms.price, language)];
  return lines.filter(Boolean).join('\n');
}
