import type { Text } from '#shared/language/language';
import { oneLine, shortened } from '../../../utils/plain-text.ts';

/** A value that cannot be taken. It is returned rather than thrown: a file may have one on every row. */
export class Misread {
  readonly text: Text;

  constructor(text: Text) {
    this.text = text;
  }
}

/** Names the value, then what is wrong with it. */
export function misread(value: string, { en, ru }: Text): Misread {
  const quoted = shortened(oneLine(value), 80);
  return new Misread({ en: `“${quoted}”: ${en}`, ru: `«${quoted}»: ${ru}` });
}

export const NOT_UNDERSTOOD: Text = { en: 'not understood', ru: 'не удалось понять' };
