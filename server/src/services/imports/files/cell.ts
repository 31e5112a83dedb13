/** A value as a file holds it, before anything is made of it. */
export interface Cell {
  text: string;
  /** The file stores it as a number, so its decimal mark is beyond doubt. */
  number?: number;
  /** The file stores it as a date: `2027-03-31`. */
  day?: string;
  /** What its number format shows beside the digits, such as `$` or `тыс. руб.` */
  shownUnit?: string;
  /** Its number format divides for display, so the number is in ones whatever the header says. */
  isUnscaled?: boolean;
  link?: string;
  /** Its place in a cell merged over several rows. */
  merged?: 'first' | 'rest';
  isColumnSum?: boolean;
  /** A formula that was saved without its result. */
  isUncomputed?: boolean;
}

export interface SheetRow {
  line: number;
  /** Empty cells are holes. */
  cells: (Cell | undefined)[];
  /** It has more cells than the header, so they may not stand under their own. */
  isShifted?: boolean;
  isHidden?: boolean;
}

export interface Sheet {
  name: string;
  isHidden?: boolean;
  /** Its rows should be no wider than their header, as in a CSV. */
  isDelimited?: boolean;
  /** Only the rows that hold something. */
  rows: SheetRow[];
}

export const MAX_COLUMNS = 250;

/** Far above any description, and short enough for patterns to be cheap. */
export const MAX_CELL_LENGTH = 20_000;

export function filledCells({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => cell !== undefined);
}
