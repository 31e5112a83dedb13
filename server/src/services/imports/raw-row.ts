import type { ImportField } from '#shared/imports/import-fields';
import type { Text } from '#shared/language/language';
import type { DealKind, PropertyType } from '#shared/listings/listing-facts';
import type { Cell } from './files/cell.ts';

/** A cell with the header that it stands under, which often holds its unit. */
export interface Source {
  cell: Cell;
  header: string;
  /** What the other cells of its column show the decimal mark to be. */
  decimalMark?: string;
  /** Of a column of prices: its largest, and one of its lower ones divided by the area. */
  sizes?: { most: number; lowPerM2: number };
}

/** What a table says around its rows: in its title, its sheet's name, a heading or a footnote. */
export interface Surroundings {
  dealKind?: DealKind;
  type?: PropertyType | 'housing' | 'land';
  address?: string;
  city?: string;
  /** Words such as «цены указаны в тыс. руб.» */
  priceNote?: string;
  /** How many columns hold a price. */
  priceColumns?: number;
}

/** Whom a feed names as an offer's contact. What it leaves out is empty. */
export type Agent = Record<'name' | 'email' | 'phone', string>;

/** A row or an offer, as every format's reader gives it to the one pipeline. */
export interface RawRow {
  sheet: string | null;
  line: number;
  values: Partial<Record<ImportField, Source>>;
  /** A row may state its price several ways. */
  prices: Source[];
  /** What the columns of units say: one may give «за м²», and another «в год». */
  priceUnit?: string;
  /** Addresses, or names in an archive. */
  photos: string[];
  floorPlan?: string;
  agent?: Agent;
  /** Equal for the offers that a feed puts in one building. */
  buildingRef?: string;
  /** It is said to be, perhaps with no smallest part. */
  isDivisible?: boolean;
  around: Surroundings;
  notes?: Text[];
  /** Why it is not an offer of premises. */
  skip?: Text;
}
