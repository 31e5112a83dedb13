import { expect, it } from 'vitest';
import { EMPTY_FACTS } from './listing-facts.ts';
import { derivedPrices, monthlyRent } from './prices.ts';

it('adds running costs and VAT to a rent typed per m² a year', () => {
  const price = monthlyRent(48_000, 'm2_year', 75);
  const facts = { ...EMPTY_FACTS, dealKind: 'rent', areaM2: 75, price, runningCosts: 37_500, vat: 'added' } as const;
  expect(price).toBe(300_000);
  expect(derivedPrices(facts)).toEqual({ pricePerM2: 4000, allInPrice: 411_750, yieldPct: null });
});

it('leaves running costs out of a sale, and gives the sitting tenant’s yield', () => {
  const sale = { ...EMPTY_FACTS, dealKind: 'sale', areaM2: 120, price: 40_000_000, vat: 'included' } as const;
  expect(derivedPrices({ ...sale, runningCosts: 20_000, tenantRent: 420_000 })).toEqual({
    pricePerM2: 333_333,
    allInPrice: 40_000_000,
    yieldPct: 12.6,
  });
});

it('rounds a price per m² that ends in a half upwards', () => {
  expect(derivedPrices({ ...EMPTY_FACTS, price: 33, areaM2: 4.4 }).pricePerM2).toBe(8);
});

it.each([
  ['added', 5, 354_375],
  ['added', 7, 361_125],
  ['added', null, 411_750],
  ['included', 5, 337_500],
] as const)('gives an all-in price with VAT %s at %s per cent', (vat, vatPct, allInPrice) => {
  const rent = { ...EMPTY_FACTS, dealKind: 'rent', price: 300_000, runningCosts: 37_500, vat, vatPct } as const;
  expect(derivedPrices(rent).allInPrice).toBe(allInPrice);
});
