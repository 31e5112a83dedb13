import { sql, type Expression, type RawBuilder } from 'kysely';

/** Whether a text holds each typed word, in any case and with «е» for «ё». With no words, any text does. */
export function hasWords(text: Expression<unknown>, typed: string): RawBuilder<boolean> {
  const words = typed
    .toLowerCase()
    .replaceAll('ё', 'е')
    .match(/[^\s,]+/g);
  if (!words) return sql`true`;
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`translate(lower(${text}), 'ё', 'е') like all(${patterns}::text[])`;
}
