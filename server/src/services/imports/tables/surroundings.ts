import { folded, oneLine, word } from '../../../utils/plain-text.ts';
import { findTown } from '../../places/towns.ts';
import { filledCells, type SheetRow } from '../files/cell.ts';
import type { Surroundings } from '../raw-row.ts';
import { takeUnit } from '../values/units.ts';
import { DEAL_WORDS, soleMeaning, TYPE_WORDS } from '../values/vocabulary.ts';
import type { Table } from './find-tables.ts';

const STREET = word('ул|улица|пр|пр-к?т|просп…|пр-д|проезд|пер|переулок|ш|шоссе|наб…|б-р|бульвар|пл|тракт|д');
const ABOUT_PRICES = /(?<![а-я])(цен[аы]|ставк|стоимост|сумм[аы]|price|rates?|rents|amounts)/;

export function textOfRow(row: SheetRow): string {
  return oneLine([...new Set(filledCells(row).map(({ text }) => text))].join(' ')).slice(0, 500);
}

/** The part of a title or a footnote that gives the unit of prices: «ставки указаны в руб./м²/год без НДС». */
function priceNoteIn(text: string): string | undefined {
  const plain = folded(text);
  const from = plain.search(ABOUT_PRICES);
  const note = plain.slice(Math.max(from, 0)).replace(/(площад|area|комисси|эксплуат|коммунал|депозит|индексац).*/, '');
  const { unit, rest } = takeUnit(
    note.replace(/\d\d?[./]\d\d?[./]\d{2,4}( ?г(ода?)?)?|(\d\d? [а-я]+ )?20\d\d( ?г(ода?)?)?/g, ''),
  );
  const isAboutPrices = from >= 0 || unit.currency !== undefined || unit.vat !== undefined;
  const isUnit = unit.currency ?? unit.scale ?? unit.vat ?? unit.basis;
  return isAboutPrices && isUnit && !/\d/.test(rest) ? note : undefined;
}

/** What a heading between rows, or a sheet's name, says about the rows under it. */
export function afterHeading(around: Surroundings, text: string): Surroundings {
  const isBrief = text.length <= 60;
  const address = /\d/.test(text) && STREET.test(folded(text)) ? text : undefined;
  const said: Surroundings = {
    dealKind: isBrief ? soleMeaning(text, DEAL_WORDS) : undefined,
    type: isBrief && !address ? soleMeaning(text, TYPE_WORDS) : undefined,
    city: findTown(text)?.name,
    priceNote: priceNoteIn(text),
  };
  const stated = Object.entries(said).filter(([, value]) => value !== undefined);
  // «Офисы» under an address stays in that building; any other heading leaves it.
  const keepsAddress = said.type ?? said.dealKind ?? said.priceNote ?? /этаж/i.exec(text);
  return { ...around, ...Object.fromEntries(stated), address: address ?? (keepsAddress ? around.address : undefined) };
}

/** What the sheet's name, the titles above the table and the footnotes below it say about all its rows. */
export function aroundTable({ sheet, above }: Table): Surroundings {
  const titles = above.slice(-20).map(textOfRow);
  const lastWide = sheet.rows.findLastIndex((row) => new Set(filledCells(row)).size > 1);
  const footnotes = sheet.rows.slice(lastWide + 1, lastWide + 21).map(textOfRow);
  const priceNote = [...titles, ...footnotes].flatMap((text) => priceNoteIn(text) ?? []).join('; ');
  const dealKind = soleMeaning(titles.join(' '), DEAL_WORDS);
  // A title is often the agency's name and address, so only one that is just «Офисы» or the like names a type.
  const nearest = titles.at(-1) ?? '';
  const type = /^\S+( \S+)?$/.test(nearest) && !/дом/i.test(nearest) ? soleMeaning(nearest, TYPE_WORDS) : undefined;
  return afterHeading({ dealKind, type, priceNote }, sheet.name);
}
