import { expect, it } from 'vitest';
import { describeFilter } from './describe-filter';

it('words a “free by” day that has passed as it is searched', () => {
  expect(describeFilter({ availableFrom: '2020-03-01' }, 'ru')).toBe('Свободно сейчас');
  expect(describeFilter({ availableFrom: '2099-03-01' }, 'ru')).toBe('Свободно к 01.03.2099');
});
