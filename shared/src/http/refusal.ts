import * as z from 'zod';
import type { Language, Text } from '../language/language.ts';
import { refusals, type RefusalCode } from '../refusals.ts';
import { check, type FieldProblems } from '../validation/field-problems.ts';

export const RefusalReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalReply = z.output<typeof RefusalReply>;

interface Particulars {
  fields?: FieldProblems;
  /** Replaces the table's message, to name a value. */
  text?: Text;
  cause?: unknown;
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly #particulars: Particulars;

  constructor(code: RefusalCode, particulars: Particulars = {}) {
    super(code, { cause: particulars.cause });
    this.code = code;
    this.#particulars = particulars;
    this.message = this.reply('en').message;
  }

  get status(): number {
    return refusals[this.code].status;
  }

  reply(language: Language): RefusalReply {
    const { fields, text = refusals[this.code] } = this.#particulars;
    if (!fields) return { code: this.code, message: text[language] };
    const problems = Object.entries(fields).map(([field, problem]) => [field, problem[language]] as const);
    const causes = problems.map(([field, problem]) => (field ? `${field}: ${problem}` : problem)).join('; ');
    return { code: this.code, message: `${text[language]} (${causes})`, fields: Object.fromEntries(problems) };
  }
}

/** The parsed input, or an `invalid` refusal that names each wrong field. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = check(schema, input);
  if (checked.problems) throw new Refusal('invalid', { fields: checked.problems });
  return checked.value;
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
