import type { ImportField } from '#shared/imports/import-fields';
import type { Text } from '#shared/language/language';
import { withoutHtml, type XmlItem } from '../files/xml.ts';
import type { RawRow, Source } from '../raw-row.ts';

/** A portal's offer in our terms. A pair is a value and its unit. */
export interface Offer {
  values: Partial<Record<ImportField, string | [value: string, unit: string]>>;
  photos: string[];
  floorPlan?: string;
  skip?: Text;
}

export interface Feed {
  format: 'yandex' | 'cian' | 'avito';
  root: string;
  item: string;
  offerOf: (item: XmlItem) => Offer;
}

export function notCommercial(category: string): Text {
  return {
    en: `Housing, land or another category (“${category}”), not commercial premises`,
    ru: `Жильё, земля или другая категория («${category}»), а не коммерческое помещение`,
  };
}

export const percent = (text: string): string => text && `${text.replace('%', '')}%`;

/** The parts of an address, without those that a later part repeats. */
export function joinAddress(parts: string[]): string {
  const bare = (part: string): string => part.toLowerCase().replace(/^г\.? /, '');
  const pieces = (from: number): string[] => parts.slice(from).flatMap((part) => part.split(/, ?/).map(bare));
  return parts.filter((part, place) => part && !pieces(place + 1).includes(bare(part))).join(', ');
}

function sourceOf(text: string, header: string): Source {
  // The portals' schemas fix the point as the decimal mark.
  return { cell: /^-?\d{1,15}(\.\d+)?$/.test(text) ? { text, number: Number(text) } : { text }, header };
}

export function rowOfOffer(line: number, { values: given, ...rest }: Offer): RawRow {
  const sources: RawRow['values'] = {};
  for (const [field, value] of Object.entries(given)) {
    const [text, unit] = typeof value === 'string' ? [value, ''] : value;
    if (text) sources[field as ImportField] = sourceOf(field === 'description' ? withoutHtml(text) : text, unit);
  }
  const { price, priceUnit, ...values } = sources;
  return {
    ...rest,
    sheet: null,
    line,
    values,
    prices: price ? [price] : [],
    priceUnit: priceUnit?.cell.text,
    around: {},
  };
}
