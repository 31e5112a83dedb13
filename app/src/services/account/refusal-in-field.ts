import type { WriteOptions } from '../api/write';

/** Shows these refusals, which are about what was typed, beside that field and not in a toast. */
export function refusalInField(
  form: NonNullable<WriteOptions['form']>,
  field: string,
  ...codes: string[]
): WriteOptions['onRefusal'] {
  return ({ code, message }) => {
    if (codes.includes(code)) form.showProblems({ [field]: message });
    return codes.includes(code);
  };
}
