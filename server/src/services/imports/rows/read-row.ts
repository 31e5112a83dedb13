import type { ImportOptions } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { formatArea } from '#shared/language/numbers';
import { ListingFacts, type PropertyType } from '#shared/listings/listing-facts';
import { Id } from '#shared/validation/fields';
import { oneLine, shortened } from '../../../utils/plain-text.ts';
import type { RawRow, Source } from '../raw-row.ts';
import { readAvailability } from '../values/choices.ts';
import { areaInTitle, readArea, readFloor } from '../values/measures.ts';
import { Misread, misread } from '../values/misread.ts';
import { readPrice, type ReadPrice } from '../values/price.ts';
import { readDetails } from './details.ts';
import { readDealKind, readType } from './kind.ts';
import { unpacked } from './packed-cells.ts';
import { readParts } from './parts.ts';
import { readPlace } from './place.ts';
import type { FileRow } from './file-row.ts';
import { RowBuilder } from './row-builder.ts';
import { readTax } from './tax.ts';

const GONE: Text = { en: 'no longer on offer', ru: 'больше не предлагается' };
const TENANTED: Text = { en: 'taken as a sale with a sitting tenant', ru: 'считаем, что продаётся с арендатором' };
const FLOOR_FROM_DATE: Text = {
  en: 'the spreadsheet had turned it into a date; check it',
  ru: 'таблица превратила значение в дату, проверьте его',
};
const cutTo = (length: number): Text => ({ en: `cut to ${length} characters`, ru: `сокращено до ${length} символов` });

const TITLES: Record<PropertyType, string> = {
  office: 'Офис',
  warehouse: 'Склад',
  retail: 'Торговое помещение',
  free_use: 'Помещение свободного назначения',
  other: 'Помещение',
};

function readWords(row: RowBuilder): void {
  const texts = { title: oneLine(row.text('title')), description: row.text('description') };
  for (const name of ['title', 'description'] as const) {
    const maxLength = ListingFacts.shape[name].maxLength ?? Infinity;
    row.set(name, shortened(texts[name], maxLength));
    if (texts[name].length > maxLength) row.note(name, cutTo(maxLength));
  }
  // What did not fit in the title is not lost.
  if (texts.title !== (row.facts.title ?? '')) row.infer('description', shortened(texts.title, 4000));
  const { type, areaM2 } = row.facts;
  if (areaM2 && !row.facts.title)
    row.infer('title', `${TITLES[type ?? 'other']}, ${oneLine(formatArea(areaM2, 'ru'))}`);
}

function readSize(row: RowBuilder): void {
  const { areaM2, floor } = row.raw.values;
  row.set('areaM2', areaM2 ? readArea(areaM2) : areaInTitle(row.text('title')));
  const floors = floor && readFloor(floor);
  if (floors instanceof Misread) {
    row.set('floor', floors);
    return;
  }
  row.set('floor', floors?.floor);
  row.set('floorsTotal', floors?.floorsTotal);
  if (floor?.cell.day) row.note('floor', FLOOR_FROM_DATE);
}

function readMoney(row: RowBuilder, prices: Source[], { rentUnit }: ImportOptions): ReadPrice {
  const { dealKind, areaM2 } = row.facts;
  const read = readPrice(row.raw, prices, { dealKind: dealKind ?? undefined, areaM2: areaM2 ?? undefined, rentUnit });
  row.set('price', read.price);
  row.notes.push(...read.notes);
  if (read.problem) row.problem('price', read.problem);
  readTax(row, read);
  return read;
}

/** Why the row is no longer on offer, if it is not. */
function readStatus(row: RowBuilder): Text | undefined {
  const { availability } = row.raw.values;
  const status = availability && readAvailability(availability, row.facts.dealKind);
  if (status === 'tenanted') row.notes.push(misread(row.text('availability'), TENANTED).text);
  return status === 'gone' ? misread(row.text('availability'), GONE).text : undefined;
}

/** A spreadsheet may have saved the id `12` as `12.0`. */
function externalIdOf(row: RowBuilder): string | null {
  return shortened(oneLine(row.text('externalId')), 200).replace(/^(\d+)[.,]0$/, '$1') || null;
}

function buildingOf(row: RowBuilder): FileRow['building'] {
  const [name, ref] = [shortened(oneLine(row.text('buildingName')), 200) || undefined, row.raw.buildingRef];
  return (name ?? ref) ? { name, ref } : undefined;
}

/** The one pipeline from any format's row to a listing's facts. A skipped row is read too, as far as it can be. */
export function readRow(given: RawRow, options: ImportOptions): FileRow {
  const raw = unpacked(given);
  const row = new RowBuilder(raw);
  const defaults = raw.skip ? {} : options;
  const notPremises = readType(row, defaults);
  const prices = readDealKind(row, defaults);
  readSize(row);
  readParts(row);
  readPlace(row, defaults);
  const { isRate, isDoubted } = readMoney(row, prices, options);
  readDetails(row, isRate);
  const gone = readStatus(row);
  const skip = raw.skip ?? notPremises ?? gone;
  if (!skip || raw.values.title) readWords(row);
  if (skip) row.set('description', shortened(row.text('description'), 4000));

  const listingId = row.text('listingId');
  return {
    sheet: raw.sheet,
    line: raw.line,
    listingId: listingId ? (Id.safeParse(listingId).data ?? null) : null,
    externalId: externalIdOf(row),
    facts: row.facts,
    inferred: row.inferred,
    doubted: isDoubted ? ['price', 'deposit', 'commission'] : [],
    photos: [...new Set(raw.photos.slice(0, 100))],
    floorPlan: raw.floorPlan,
    agent: raw.agent,
    building: buildingOf(row),
    problems: skip ? [{ field: null, text: skip }] : row.problems,
    notes: skip ? [] : row.notes,
    isSkipped: skip !== undefined,
    isGone: gone !== undefined,
  };
}
