import type { ListingFacts } from './listing-facts.ts';
import { sumForPart } from './parts.ts';
import { titleForArea } from './title-area.ts';

const SUMS_FOR_THE_WHOLE = ['price', 'runningCosts', 'deposit', 'commission', 'tenantRent', 'cadastralValue'] as const;

/** The same premises with a smaller area, in the title too, and every sum in proportion. A price never falls below a rouble. */
export function factsOfPart<Facts extends ListingFacts>(whole: Facts, areaM2: number): Facts {
  const { areaM2: wholeM2, minAreaM2 } = whole;
  if (wholeM2 === null || areaM2 === wholeM2) return whole;
  const sums = SUMS_FOR_THE_WHOLE.map((name) => {
    const sum = whole[name];
    return [name, sum && Math.max(sumForPart(sum, areaM2, wholeM2), name === 'price' ? 1 : 0)] as const;
  });
  return {
    ...whole,
    ...Object.fromEntries(sums),
    title: titleForArea(whole.title, wholeM2, areaM2),
    areaM2,
    minAreaM2: (minAreaM2 ?? 0) > areaM2 ? null : minAreaM2,
  };
}
