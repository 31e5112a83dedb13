import { expect, it } from 'vitest';
import { EMPTY_FACTS } from '../listings/listing-facts.ts';
import { cashToMoveIn } from './move-in.ts';

const rent = { ...EMPTY_FACTS, dealKind: 'rent', price: 300_000, runningCosts: 37_500, vat: 'added' } as const;

it('adds the deposit and the commission to the first all-in month', () => {
  expect(cashToMoveIn({ ...rent, deposit: 600_000, commission: 0 })).toEqual({
    roubles: 1_011_750,
    isLowerBound: false,
  });
});

it('gives only a lower bound while a cost is not stated', () => {
  expect(cashToMoveIn({ ...rent, deposit: 600_000 })).toEqual({ roubles: 1_011_750, isLowerBound: true });
});

it('counts no deposit or running costs in a sale', () => {
  const sale = { ...rent, dealKind: 'sale', price: 10_000_000, vat: 'none', deposit: 5, commission: 200_000 } as const;
  expect(cashToMoveIn(sale)).toEqual({ roubles: 10_200_000, isLowerBound: false });
});
