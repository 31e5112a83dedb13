import { expect, it } from 'vitest';
import * as z from 'zod';
import { createForm } from './form';

const Terms = z.object({ price: z.number(), months: z.number(), deposit: z.number() });

it('follows a newer version where the user changed nothing, and shows a clash where both did', () => {
  const form = createForm(Terms, { price: 100, months: 11, deposit: 0 });
  form.patch({ price: 90, deposit: 50 });
  expect(form.rebase({ price: 95, months: 24, deposit: 50 }, () => ({ en: '95', ru: '95' }))).toEqual(['price']);
  expect(form.value()).toEqual({ price: 90, months: 24, deposit: 50 });
  expect(form.fields.price.problem()).toMatchObject({ en: 'Changed meanwhile to 95. Check your value' });
  expect(form.fields.deposit.problem()).toBeUndefined();

  form.fields.price.set(95);
  expect([form.fields.price.problem(), form.dirty()]).toEqual([undefined, false]);
});
