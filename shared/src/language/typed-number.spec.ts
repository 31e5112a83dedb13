import { expect, it } from 'vitest';
import { readTypedNumber } from './typed-number.ts';

it.each([
  ['1 200 000', 1_200_000],
  ['1\u00a0200\u202f000', 1_200_000],
  ['1,200,000', 1_200_000],
  ['1.200.000,50', 1_200_000.5],
  ['1,200.5', 1200.5],
  ['75,5', 75.5],
  ['75.5', 75.5],
  ['75,', 75],
  ['0,125', 0.125],
  ['1200,125', 1200.125],
  ['−1', -1],
  [' ', null],
  ['400 тыс', 400_000],
  ['540\u00a0тыс. ₽', 540_000],
  ['400к', 400_000],
  ['1 200 тысяч', 1_200_000],
  ['8,2 млн руб.', 8_200_000],
  ['1,250 МЛН', 1_250_000],
  ['1.1 billion', 1_100_000_000],
  ['300 000 ₽', 300_000],
])('reads %j as %j', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual({ value });
});

it.each(['1,200', '12.500', '1,200 ₽', '1,200 тыс'])('asks what %j means', (typed) => {
  expect(readTypedNumber(typed).problem?.en).toContain('two ways');
});

it.each(['abc', '1e5', '1,2,3', '1,200,5', '0,125,000', '--1', 'тыс', '5 м', '5 тыс млн', '9'.repeat(400)])(
  'refuses %j',
  (typed) => {
    expect(readTypedNumber(typed).problem?.en).toContain('Enter a number');
  },
);
