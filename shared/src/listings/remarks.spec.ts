import { expect, it } from 'vitest';
import { withoutFieldRemarks } from './remarks.ts';

it('leaves out of a remark only the whole lines that a field repeats', () => {
  const fieldRemarks = { areaM2: 'Wrong area' };
  expect(withoutFieldRemarks('Wrong area\nAttach an extract', fieldRemarks)).toBe('Attach an extract');
  expect(withoutFieldRemarks('Wrong area, and no extract', fieldRemarks)).toBe('Wrong area, and no extract');
  expect(withoutFieldRemarks('Wrong area', fieldRemarks)).toBe('');
  expect(withoutFieldRemarks(null, {})).toBe('');
});
