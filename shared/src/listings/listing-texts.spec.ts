import { expect, it } from 'vitest';
import { formatAllIn } from './listing-texts.ts';
import type { Costs } from './prices.ts';

it.each<[Costs, boolean]>([
  [{ dealKind: 'rent', vat: null, runningCosts: 37_500 }, true],
  [{ dealKind: 'rent', vat: 'added', runningCosts: null }, true],
  [{ dealKind: 'rent', vat: 'none', runningCosts: 0 }, false],
  [{ dealKind: 'sale', vat: 'added', runningCosts: null }, false],
])('the all-in price of %j reads "from": %s', (costs, isFrom) => {
  expect(formatAllIn(100, costs, 'en')).toMatch(isFrom ? /^from 100\s₽/ : /^100\s₽/);
});
