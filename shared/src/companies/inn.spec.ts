import { expect, it } from 'vitest';
import { Inn, isInn } from './inn.ts';

it.each(['7719402047', '7707083893', '500100732259'])('accepts %s, and no other last digits', (inn) => {
  const endings = Array.from({ length: 10 }, (_, digit) => inn.slice(0, -1) + String(digit));
  expect(endings.filter(isInn)).toEqual([inn]);
});

it('checks the eleventh digit of twelve, even when the twelfth agrees with it', () => {
  const endings = Array.from({ length: 100 }, (_, number) => `5001007322${String(number).padStart(2, '0')}`);
  expect(endings.filter(isInn)).toEqual(['500100732259']);
});

it('takes spaces, and refuses zeros, letters and other lengths', () => {
  expect(Inn.parse(' 7719 402 047 ')).toBe('7719402047');
  for (const typed of ['0000000000', '771940204', '77194020470', '77194O2047', '']) {
    expect(Inn.safeParse(typed).error?.issues, typed).toHaveLength(1);
  }
});
