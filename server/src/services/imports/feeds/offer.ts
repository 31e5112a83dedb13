import type { ImportField } from '#shared/imports/import-fields';
import type { Text } from '#shared/language/language';
import { withoutHtml, type XmlItem } from '../files/xml.ts';
import type { Agent, RawRow, Source } from '../raw-row.ts';
import { readCondition, readYesOrNo } from '../values/choices.ts';

/** A portal's offer in our terms. A pair is a value and its unit. */
export interface Offer {
  values: Partial<Record<ImportField, string | [value: string, unit: string]>>;
  photos: string[];
  floorPlan?: string;
  agent: Agent;
  buildingRef?: string;
  isDivisible?: boolean;
  notes?: Text[];
  skip?: Text;
}

export interface Feed {
  format: 'yandex' | 'cian' | 'avito';
  root: string;
  item: string;
  offerOf: (item: XmlItem) => Offer;
  /** For a portal whose one item may offer several units. */
  unitsOf?: (item: XmlItem, offer: Offer) => Offer[];
}

export function notCommercial(category: string): Text {
  return {
    en: `Housing, land or another category (“${category}”), not commercial premises`,
    ru: `Жильё, земля или другая категория («${category}»), а не коммерческое помещение`,
  };
}

export const percent = (text: string): string => text && `${text.replace('%', '')}%`;

const isYes = (text: string): boolean => readYesOrNo({ cell: { text }, header: '' }) === true;
export const isNo = (text: string): boolean => readYesOrNo({ cell: { text }, header: '' }) === false;

/** Furniture makes finished premises furnished, and leaves a shell a shell. */
export function withFurniture(condition: string, furniture: string): string {
  const isFit = !condition || readCondition({ cell: { text: condition }, header: '' }) === 'finished';
  return isFit && isYes(furniture) ? 'furnished' : condition;
}

/** The station that is the shortest walk away, or else the first one named. */
export function nearestMetro(stations: { name?: string; walk?: string }[]): Offer['values'] {
  const minutes = ({ walk }: { walk?: string }): number => Number(walk) || Number.MAX_SAFE_INTEGER;
  const [nearest] = stations.toSorted((one, other) => minutes(one) - minutes(other));
  return { metroStation: nearest?.name ?? '', metroMinutes: Number(nearest?.walk) === 0 ? '' : (nearest?.walk ?? '') };
}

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

export function rowOfOffer(line: number, { values: given, agent, ...rest }: Offer): RawRow {
  const sources: RawRow['values'] = {};
  for (const [field, value] of Object.entries(given)) {
    const [text, unit] = typeof value === 'string' ? [value, ''] : value;
    if (text) sources[field as ImportField] = sourceOf(field === 'description' ? withoutHtml(text) : text, unit);
  }
  const { price, priceUnit, ...values } = sources;
  return {
    ...rest,
    agent: agent.name || agent.email || agent.phone ? agent : undefined,
    sheet: null,
    line,
    values,
    prices: price ? [price] : [],
    priceUnit: priceUnit?.cell.text,
    around: {},
  };
}
