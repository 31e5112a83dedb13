import type { PriceOutlier } from '#shared/desk/flags';
import type { CompleteFacts } from '#shared/listings/listing-facts';

/** What a price is held against. */
export interface Peers {
  count: number;
  pricePerM2: { median: number };
}

/** Honest prices per m² in one district differ by up to about this factor, from a basement to a shop front. */
const USUAL_SPREAD = 4;

/** On a small unit a rate is only a little under the whole rent, so a price this far off is flagged if it fits as a rate. */
const SUSPECT_SPREAD = 1.5;
const CLOSE_FIT = 2;

const timesOff = (value: number, median: number): number => Math.max(value / median, median / value);

/** The unit in which a price that is too low would be most ordinary, and how far off it would still be. */
function asRate({ price, dealKind }: CompleteFacts, median: number): { unit: 'm2' | 'm2_year'; off: number } {
  const asPerM2 = timesOff(price, median);
  const asYearly = dealKind === 'rent' ? timesOff(price / 12, median) : Infinity;
  return asPerM2 <= asYearly ? { unit: 'm2', off: asPerM2 } : { unit: 'm2_year', off: asYearly };
}

export function priceFlags(facts: CompleteFacts, similar: Peers | null): PriceOutlier[] {
  const median = similar?.pricePerM2.median;
  if (!median) return [];
  const perM2 = facts.price / facts.areaM2;
  const [isLow, off, rate] = [perM2 < median, timesOff(perM2, median), asRate(facts, median)];
  const fitsAsRate = isLow && off > SUSPECT_SPREAD && rate.off < Math.min(off, CLOSE_FIT);
  if (off <= USUAL_SPREAD && !fitsAsRate) return [];
  return [
    {
      kind: 'price_outlier',
      direction: isLow ? 'low' : 'high',
      medianPerM2: median,
      similarCount: similar.count,
      likelyUnit: isLow && rate.off <= USUAL_SPREAD ? rate.unit : null,
    },
  ];
}
