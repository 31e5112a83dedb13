import * as z from 'zod';
import { User } from '#shared/accounts/user';
import { Appointment } from '#shared/deals/appointment';
import { DealDocument } from '#shared/deals/checklist';
import { Deal, DealSummary } from '#shared/deals/deal';
import { DealMessage } from '#shared/deals/deal-message';
import { Offer, Terms } from '#shared/deals/offer';
import { Import } from '#shared/imports/import';
import { Scenario } from '#shared/investment/investment-api';
import { Listing } from '#shared/listings/listing';
import { SavedSearch } from '#shared/saved-searches/saved-search';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Records that many replies carry. Each is described once, under its name. */
const RECORDS = {
  User,
  Listing,
  Deal,
  DealSummary,
  DealMessage,
  DealDocument,
  Appointment,
  Offer,
  Terms,
  Scenario,
  SavedSearch,
  Import,
};

const NAMES = new Map<unknown, string>(Object.entries(RECORDS).map(([name, schema]) => [schema, name]));

function convert(schema: z.ZodType, io: 'input' | 'output', nameOf: (part: unknown) => string | undefined): JsonSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      // A format says the same in a word.
      if (jsonSchema.format) delete jsonSchema.pattern;
      const name = nameOf(zodSchema);
      if (!name) return;
      for (const key of Object.keys(jsonSchema)) Reflect.deleteProperty(jsonSchema, key);
      jsonSchema.$ref = `#/components/schemas/${name}`;
    },
  });
  return rest;
}

export function requestSchemaOf(schema: z.ZodType): JsonSchema {
  return convert(schema, 'input', () => undefined);
}

export function replySchemaOf(schema: z.ZodType): JsonSchema {
  return convert(schema, 'output', (part) => NAMES.get(part));
}

export function recordSchemas(): Record<string, JsonSchema> {
  const described = Object.entries(RECORDS).map(([name, schema]): [string, JsonSchema] => [
    name,
    convert(schema, 'output', (part) => (part === schema ? undefined : NAMES.get(part))),
  ]);
  return Object.fromEntries(described);
}
