import { OUTCOMES, type ImportRow } from '#shared/imports/import';
import { leftOutOf } from '#shared/imports/left-out';
import { countEn } from '#shared/language/plural';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { derivedPrices } from '#shared/listings/prices';
import type { ImportResult } from '../../services/imports/dry-run.ts';

function problemsOf({ problems }: ImportRow): string[] {
  return problems.map(({ field, text }) => (field ? `${field}: ${text.en}` : text.en));
}

function reported(row: ImportRow): object {
  const { sheet, line, outcome, listingId, externalId, listing, photoCount, notes } = row;
  const { pricePerM2 } = derivedPrices({ ...EMPTY_FACTS, ...listing });
  return {
    sheet: sheet ?? undefined,
    line,
    outcome,
    listing: {
      id: listingId ?? undefined,
      externalId: externalId ?? undefined,
      ...listing,
      pricePerM2: pricePerM2 ?? undefined,
    },
    photoCount,
    problems: problemsOf(row),
    notes: notes.map(({ en }) => en),
  };
}

const ROWS_PER_WRITE = 50;

/** What `--json` prints, in parts. */
export function* jsonReport({ rows }: ImportResult): Generator<string> {
  yield '{"rows":[';
  for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
    const list = JSON.stringify(rows.slice(start, start + ROWS_PER_WRITE).map(reported));
    yield (start > 0 ? ',' : '') + list.slice(1, -1);
  }
  yield ']}\n';
}

/** The columns as they were understood, the rows that need a look, and the totals. */
export function textReport({ rows, summary, submittedCount }: ImportResult, isDryRun: boolean): string {
  const columns = summary.layouts.map(({ columns }) => {
    const taken = columns.flatMap(({ header, field }) => (field ? `${header} → ${field}` : []));
    return `Columns: ${taken.join('; ')}`;
  });
  const remarks = rows.flatMap((row) => {
    const lines = [...problemsOf(row), ...row.notes.map(({ en }) => en)];
    const place = [row.sheet, `line ${row.line}`].filter(Boolean).join(', ');
    return lines.length > 0 ? [`${place}: ${row.outcome}`, ...lines.map((line) => `  ${line}`)] : [];
  });
  const counts = OUTCOMES.map((outcome) => `${rows.filter((row) => row.outcome === outcome).length} ${outcome}`);
  const leftOut = leftOutOf(summary);
  const { ignoredSheets, missingCount } = summary;
  return [
    ...columns,
    ignoredSheets.length > 0 && `Sheets left out: ${ignoredSheets.join(', ')}`,
    leftOut.length > 0 && `Not imported: ${leftOut.join('; ')}`,
    ...remarks,
    `${countEn(rows.length, 'row')}: ${counts.join(', ')}`,
    missingCount > 0 &&
      `No longer in the file: ${countEn(missingCount, 'published listing')}. The import screen can archive them`,
    submittedCount > 0 && `Sent to review: ${submittedCount}`,
    isDryRun && 'Dry run: nothing was saved',
  ]
    .filter(Boolean)
    .join('\n');
}
