import { expect, it } from 'vitest';
import { formatFact } from './fact-format.ts';
import { factsToShow } from './fact-groups.ts';
import { EMPTY_FACTS, FACT_NAMES } from './listing-facts.ts';

it('says "not stated" of every empty fact, and tells that from no and from zero', () => {
  for (const name of FACT_NAMES.filter((each) => each !== 'photos')) {
    expect(formatFact(name, EMPTY_FACTS, 'en')).toBe('not stated');
  }
  expect(formatFact('parking', { parking: false }, 'en')).toBe('No');
  expect(formatFact('commission', { commission: 0 }, 'en')).toBe('0\u00a0₽');
  expect(formatFact('floor', { floor: 0 }, 'en')).toBe('0');
});

it('formats by language, with units and plurals', () => {
  expect(formatFact('ceilingM', { ceilingM: 3.8 }, 'ru')).toBe('3,8\u00a0м');
  expect(formatFact('minTermMonths', { minTermMonths: 22 }, 'ru')).toBe('22\u00a0месяца');
  expect(formatFact('price', { price: 900, dealKind: 'rent' }, 'en')).toBe('900\u00a0₽ per month');
  expect(formatFact('tenantLeaseEnd', { tenantLeaseEnd: '2031-03-01' }, 'ru')).toBe('01.03.2031');
});

it('shows what suits the listing, and whatever else its owner stated', () => {
  const office = { ...EMPTY_FACTS, type: 'office', dealKind: 'sale' } as const;
  expect(factsToShow('costs', { ...office, deposit: 1 })).toEqual(['vat', 'runningCosts', 'commission']);
  expect(factsToShow('premises', office)).not.toContain('loadingGate');
  expect(factsToShow('premises', { ...office, loadingGate: true })).toContain('loadingGate');
});
