import type { CellObject } from 'write-excel-file/node';
import { plainText } from './plain-text.ts';

/** A cell of the text type is never a formula, whatever it starts with. `_x0041_` is the format's own escape. */
export function textCell(value: string): CellObject {
  return { type: String, format: '@', value: plainText(value).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') };
}

export function headerCell(value: string): CellObject {
  return { value, fontWeight: 'bold', wrap: true, backgroundColor: '#e8eefd' };
}
