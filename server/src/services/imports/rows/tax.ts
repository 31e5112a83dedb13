import { measure } from '../values/measures.ts';
import { Misread } from '../values/misread.ts';
import { readVat, type StatedVat } from '../values/vat.ts';
import type { RowBuilder } from './row-builder.ts';

const readRate = measure('ндс|vat');

/** A column of rates also holds words, such as «не облагается», which are read as those of a VAT column. */
function statedIn(row: RowBuilder): (StatedVat | Misread)[] {
  const { vat, vatPct } = row.raw.values;
  const rate = vatPct && readRate(vatPct);
  const ofRate =
    typeof rate === 'number' ? (rate === 0 ? { vat: 'none' as const } : { vatPct: rate }) : vatPct && readVat(vatPct);
  return [ofRate, vat && readVat(vat)].filter((each) => each !== undefined);
}

/** A price headed «с НДС» or «без НДС» speaks for itself, unless the row says that no VAT is charged. */
export function readTax(row: RowBuilder, ofPrice: StatedVat): void {
  const read = statedIn(row);
  const stated = read.filter((each): each is StatedVat => !(each instanceof Misread));
  const vat = stated.some((each) => each.vat === 'none') ? 'none' : [ofPrice, ...stated].find((each) => each.vat)?.vat;
  const vatPct = vat === 'none' ? undefined : [...stated, ofPrice].find((each) => each.vatPct)?.vatPct;
  const note = stated.find((each) => each.note)?.note;
  // «Цена без НДС» beside «УСН» is as likely to mean that none is charged.
  const isOpen = note !== undefined && vat === 'added' && vatPct === undefined;

  if (!isOpen) row.set('vat', vat ?? read.find((each) => each instanceof Misread));
  row.set('vatPct', vatPct);
  if (note && (isOpen || !vat)) row.note('vat', note);
}
