import { expect, it } from 'vitest';
import { linesOf } from './notification-wording.ts';

const plain = (...given: Parameters<typeof linesOf>) => linesOf(...given).map((line) => line.replace(/\s/g, ' '));

it('says that a rent is monthly', () => {
  const drop = { kind: 'favourite_price_drop', earlierPrice: 100_000, price: 90_000 } as const;
  expect(plain({ ...drop, dealKind: 'rent' }, 'en', String)).toEqual(['100 000 ₽ → 90 000 ₽ per month']);
  expect(plain({ ...drop, dealKind: 'sale' }, 'en', String)).toEqual(['100 000 ₽ → 90 000 ₽']);
});

it('tells the name of a search from the title of its match', () => {
  expect(plain({ kind: 'search_match', title: 'Склад', note: 'Пермь' }, 'ru', String)).toEqual([
    'Склад',
    'Поиск «Пермь»',
  ]);
});
