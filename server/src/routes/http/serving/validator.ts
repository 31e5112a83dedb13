import * as z from 'zod';
import { parseOrRefuse, type Refusal } from '#shared/http/refusal';
import { remembered } from '../../../utils/remembered.ts';

type Input = Record<string, unknown>;
type Parse = (input: Input) => unknown;

/** A query with more names than this is a search, of which each request gives another few. */
const MOST_PLAIN_NAMES = 20;

function isWide(schema: z.ZodType): schema is z.ZodObject<Record<string, z.ZodType>> {
  return schema instanceof z.ZodObject && !schema.def.catchall && Object.keys(schema.shape).length > MOST_PLAIN_NAMES;
}

function mayBeLeftOut(field: z.ZodType): boolean {
  const { success, data } = field.safeParse(undefined);
  return success && data === undefined;
}

/**
 * Parses only the names that are given, into an object without a prototype. V8 would give an ordinary object a class for
 * each set of names. Thousands of those slow every read of a filter, and fill the memory until a full collection.
 */
function wideQueryParser(schema: z.ZodObject<Record<string, z.ZodType>>): Parse {
  const fields = new Map(Object.entries(schema.shape));
  const needed = [...fields].filter(([, field]) => !mayBeLeftOut(field)).map(([name]) => name);
  // On first use, since most are never given to most endpoints.
  const compiled = remembered((name) => z.compile(fields.get(name) ?? z.never()));
  const together = z.unknown().check(...((schema.def.checks ?? []) as z.core.$ZodCheck<unknown>[]));
  return (input) => {
    const query = Object.create(null) as Input;
    for (const name of needed.concat(Object.keys(input))) {
      if (!fields.has(name)) continue;
      const parsed = compiled(name).safeParse(input[name]);
      // The whole schema words the refusal.
      if (!parsed.success) return parseOrRefuse(schema, input);
      query[name] = parsed.data;
    }
    return parseOrRefuse(together, query);
  };
}

interface RoutePart {
  schema: z.ZodType;
  httpPart?: string;
}

/** Fastify's validator. It gives `null` for an absent body, which is the same as an empty one here. */
export function validator({
  schema,
  httpPart,
}: RoutePart): (input: Input | null) => { value?: unknown; error?: Error } {
  const parse: Parse =
    httpPart === 'querystring' && isWide(schema) ? wideQueryParser(schema) : (input) => parseOrRefuse(schema, input);
  return (input) => {
    try {
      return { value: parse(input ?? {}) };
    } catch (error) {
      return { error: error as Refusal };
    }
  };
}
