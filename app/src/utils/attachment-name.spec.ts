import { expect, it } from 'vitest';
import { attachmentName } from './attachment-name';

it.each([
  ['attachment; filename=plan.pdf', 'plan.pdf'],
  ['attachment; filename="a; \\"b\\".pdf"', 'a; "b".pdf'],
  [`attachment; filename="????.pdf"; filename*=UTF-8''%D0%95%D0%93%D0%A0%D0%9D.pdf`, 'ЕГРН.pdf'],
  [null, undefined],
])('reads %s', (header, name) => {
  expect(attachmentName(header)).toBe(name);
});
