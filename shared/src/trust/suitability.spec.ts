import { expect, it } from 'vitest';
import { EMPTY_FACTS, type ListingFacts } from '../listings/listing-facts.ts';
import { BUSINESS_PROFILES, BUSINESSES } from './business-profiles.ts';
import { describeNeed, suitability } from './suitability.ts';

const IDEAL: ListingFacts = {
  ...EMPTY_FACTS,
  areaM2: 75,
  floor: 1,
  powerKw: 20,
  ceilingM: 4,
  condition: 'finished',
  separateEntrance: true,
  shopWindows: true,
  waterAndDrain: true,
  extraction: true,
  loadingGate: true,
};

it.each(BUSINESSES)('never reads missing data as fitting a %s', (business) => {
  expect(suitability(business, IDEAL).verdict).toBe('fits');
  for (const { fact } of BUSINESS_PROFILES[business].needs) {
    expect(suitability(business, { ...IDEAL, [fact]: null }).verdict).toBe('unknown');
  }
});

it.each([
  ['cafe', { powerKw: 19.9 }],
  ['cafe', { powerKw: 0 }],
  ['shop', { shopWindows: false }],
  ['pickup', { floor: 2 }],
  ['pickup', { floor: -1 }],
  ['office', { condition: 'shell' }],
  ['office', { floor: 0 }],
  ['storage', { ceilingM: 3.9 }],
] as const)('rules out a %s for %o', (business, change) => {
  expect(suitability(business, { ...IDEAL, ...change }).verdict).toBe('does_not_fit');
});

it('puts an unmet need before an unknown one', () => {
  const { verdict, reasons } = suitability('cafe', { ...IDEAL, powerKw: null, extraction: false });
  expect(verdict).toBe('does_not_fit');
  expect(reasons.slice(0, 2).map(({ need }) => need.fact)).toEqual(['extraction', 'powerKw']);
});

it('words a need', () => {
  expect(describeNeed({ fact: 'ceilingM', min: 2.7 }, 'ru')).toBe('от 2,7\u00a0м');
  expect(describeNeed({ fact: 'floor', min: 0, max: 1 }, 'en')).toBe('0–1');
  expect(describeNeed({ fact: 'condition', oneOf: ['finished', 'furnished'] }, 'en')).toBe('finished or furnished');
});
