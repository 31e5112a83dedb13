import { expect, it } from 'vitest';
import { utf8Of } from './utf8.ts';

it('gives each text whole, in bytes of its own', () => {
  const texts = ['', 'Офис 🏢, 120 м²', 'office', '₽'.repeat(2 ** 17), '₽'.repeat(2 ** 17 + 1)];
  expect(texts.map(utf8Of).map(String)).toEqual(texts);
});
