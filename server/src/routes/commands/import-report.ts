import { leftOutOf } from '#shared/imports/left-out';
import { OUTCOMES, type ImportRow, type ImportSummary } from '#shared/imports/import';
import { describeSweepingChange } from '#shared/imports/second-look';
import { countEn } from '#shared/language/plural';
import { EMPTY_FACTS, type FactName } from '#shared/listings/listing-facts';
import { derivedPrices } from '#shared/listings/prices';
import type { ImportResult } from '../../services/imports/dry-run.ts';

function problemsOf({ problems }: ImportRow): string[] {
  return problems.map(({ field, text }) => (field ? `${field}: ${text.en}` : text.en));
}

function reported(row: ImportRow): object {
  const { sheet, line, outcome, listingId, externalId, listing, photoCount, notes, needsAttention, question } = row;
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
    needsAttention,
    question: question ?? undefined,
    problems: problemsOf(row),
    notes: notes.map(({ en }) => en),
  };
}

const ROWS_PER_WRITE = 50;

/** What `--json` prints, in parts. */
export function* jsonReport({ rows, summary }: ImportResult): Generator<string> {
  yield '{"rows":[';
  for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
    const list = JSON.stringify(rows.slice(start, start + ROWS_PER_WRITE).map(reported));
    yield (start > 0 ? ',' : '') + list.slice(1, -1);
  }
  const { source, remembered, secondLook, unmatchedPhotos } = summary;
  const remarks = Object.entries({
    source,
    remembered,
    secondLook,
    unmatchedPhotos: unmatchedPhotos.count > 0 && unmatchedPhotos,
  });
  yield `]${remarks.map(([name, value]) => (value ? `,"${name}":${JSON.stringify(value)}` : '')).join('')}}\n`;
}

function sourceLines({ source, remembered }: ImportSummary): string[] {
  const choices = Object.entries(remembered?.choices ?? {}).map(([name, value]) =>
    typeof value === 'string' ? `${name} ${value}` : 'the corrected columns',
  );
  return [
    source &&
      `Source: ${[source.name, `last imported ${source.usedAt.slice(0, 10)}`].filter(Boolean).join(', ')} (${source.id})`,
    remembered && `Read as last time: ${choices.join(', ')}`,
  ].filter((line) => line !== null);
}

function secondLookLines({ secondLook }: ImportSummary): string[] {
  return (secondLook?.changes ?? []).flatMap((change) => [
    `${describeSweepingChange(change).en}, such as`,
    ...change.examples.map(({ line, before, after }) => {
      const facts = (Object.keys(before) as FactName[]).map(
        (name) => `${name} ${String(before[name])} → ${String(after[name])}`,
      );
      return `  line ${line}: ${facts.join(', ')}`;
    }),
  ]);
}

function remarksOn(row: ImportRow): string[] {
  const { question } = row;
  const asked = question?.answer === null ? [`The listing: ${question.listing.title} (${question.listingId})`] : [];
  const lines = [...problemsOf(row), ...asked, ...row.notes.map(({ en }) => en)];
  const place = [row.sheet, `line ${row.line}`].filter(Boolean).join(', ');
  const outcome = row.needsAttention ? `${row.outcome}, needs attention` : row.outcome;
  return lines.length > 0 ? [`${place}: ${outcome}`, ...lines.map((line) => `  ${line}`)] : [];
}

/** How the file was understood, the rows' remarks, and the totals. What needs attention comes last, where a terminal leaves it in view. */
export function textReport({ rows, summary, submittedCount }: ImportResult, isDryRun: boolean): string {
  const columns = summary.layouts.map(({ columns }) => {
    const taken = columns.flatMap(({ header, field }) => (field ? `${header} → ${field}` : []));
    return `Columns: ${taken.join('; ')}`;
  });
  const troubled = rows.filter(({ needsAttention }) => needsAttention);
  const questionCount = rows.filter(({ question }) => question?.answer === null).length;
  const counts = OUTCOMES.map((outcome) => `${rows.filter((row) => row.outcome === outcome).length} ${outcome}`);
  const leftOut = leftOutOf(summary);
  const { groupable, ignoredSheets, missingCount, unmatchedPhotos } = summary;
  return [
    ...sourceLines(summary),
    ...columns,
    ignoredSheets.length > 0 && `Sheets left out: ${ignoredSheets.join(', ')}`,
    leftOut.length > 0 && `Not imported: ${leftOut.join('; ')}`,
    ...rows.filter(({ needsAttention }) => !needsAttention).flatMap(remarksOn),
    ...troubled.flatMap(remarksOn),
    `${countEn(rows.length, 'row')}: ${counts.join(', ')}`,
    troubled.length > 0 && `Need attention: ${countEn(troubled.length, 'row')}`,
    questionCount > 0 &&
      `Left out until you answer: ${countEn(questionCount, 'row')}. Use --answer-all, or the import screen`,
    unmatchedPhotos.count > 0 &&
      `No row takes ${countEn(unmatchedPhotos.count, 'photo')}: ${unmatchedPhotos.names.join(', ')}`,
    groupable &&
      `Sharing an address: ${countEn(groupable.rowCount, 'row')}. With --group-by-address they are units of ${countEn(groupable.buildingCount, 'building')}`,
    ...secondLookLines(summary),
    missingCount > 0 &&
      `No longer in the file: ${countEn(missingCount, 'published listing')}. The import screen can archive them`,
    submittedCount > 0 && `Sent to review: ${submittedCount}`,
    isDryRun && 'Dry run: nothing was saved',
  ]
    .filter(Boolean)
    .join('\n');
}
