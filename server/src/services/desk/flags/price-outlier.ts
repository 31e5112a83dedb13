import type { PriceOutlier } from '#shared/desk/flags';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { SimilarListings } from '#shared/search/similar-listings';

/** Honest prices per m² in one district differ by up to about this factor, from a basement to a shop front. */
const USUAL_SPREAD = 4;

const timesOff = (value: number, median: number): number => Math.max(value / median, median / value);

/** The unit in which a price that is too low would be ordinary. */
function likelyUnit({ price, dealKind }: CompleteFacts, median: number): PriceOutlier['likelyUnit'] {
  const asPerM2 = timesOff(price, median);
  const asYearly = dealKind === 'rent' ? timesOff(price / 12, median) : Infinity;
  if (Math.min(asPerM2, asYearly) > USUAL_SPREAD) return null;
  return asPerM2 <= asYearly ? 'm2' : 'm2_year';
}

export function priceFlags(facts: CompleteFacts, similar: SimilarListings | null): PriceOutlier[] {
  const median = similar?.pricePerM2.median;
  const perM2 = facts.price / facts.areaM2;
  if (!median || timesOff(perM2, median) <= USUAL_SPREAD) return [];
  const isLow = perM2 < median;
  return [
    {
      kind: 'price_outlier',
      direction: isLow ? 'low' : 'high',
      medianPerM2: median,
      similarCount: similar.count,
      likelyUnit: isLow ? likelyUnit(facts, median) : null,
    },
  ];
}
