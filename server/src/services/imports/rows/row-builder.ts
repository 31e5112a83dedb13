import type { ImportField } from '#shared/imports/import-fields';
import { importFieldNames } from '#shared/imports/import-fields';
import type { Text } from '#shared/language/language';
import { ListingFacts, type FactName } from '#shared/listings/listing-facts';
import { check } from '#shared/validation/field-problems';
import type { RawRow } from '../raw-row.ts';
import { Misread, misread } from '../values/misread.ts';
import type { FileRow } from './file-row.ts';

export type ReadFact = FactName & ImportField;

/** Gathers a row's facts. Each passes the form's own rule, or becomes a problem and stays empty. */
export class RowBuilder {
  readonly raw: RawRow;
  readonly facts: FileRow['facts'] = {};
  readonly inferred: FactName[] = [];
  readonly problems: FileRow['problems'] = [];
  readonly notes: Text[];

  constructor(raw: RawRow) {
    this.raw = raw;
    this.notes = [...(raw.notes ?? [])];
  }

  text(field: ImportField): string {
    return this.raw.values[field]?.cell.text ?? '';
  }

  problem(field: ImportField | null, text: Text): void {
    this.problems.push({ field, text });
  }

  note(field: ImportField, { en, ru }: Text): void {
    const name = importFieldNames[field];
    // The text may already open with its column's header.
    const named = (label: string, text: string): string => (text.startsWith(label) ? text : `${label}: ${text}`);
    this.notes.push({ en: named(name.en, en), ru: named(name.ru, ru) });
  }

  set(name: ReadFact, value: Misread | string | number | boolean | undefined): void {
    if (value === undefined || value === '') return;
    if (value instanceof Misread) {
      this.problem(name, value.text);
      return;
    }
    const { value: checked, problems } = check(ListingFacts.shape[name], value);
    const problem = problems && Object.values(problems)[0];
    if (problem) this.problem(name, misread(String(value), problem).text);
    else (this.facts as Record<FactName, unknown>)[name] = checked;
  }

  infer(name: ReadFact, value: string | number | null | undefined): void {
    if (this.facts[name] !== undefined || !value) return;
    this.set(name, value);
    this.inferred.push(name);
  }
}
