import * as z from 'zod';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Text from a URL as the value that the schema expects. What cannot be read stays, for the schema to refuse. */
function fromText(schema: z.core.$ZodType, text: string): unknown {
  if (schema instanceof z.ZodNumber) return DECIMAL.test(text.trim()) ? Number(text) : text;
  if (schema instanceof z.ZodBoolean) return text === 'true' || text === 'false' ? text === 'true' : text;
  if (schema instanceof z.ZodArray) return text.split(',').map((part) => fromText(schema.element, part));
  if (schema instanceof z.ZodTuple) return text.split(',').map((part) => fromText(z.number(), part));
  return text;
}

type FromUrlOrJson<Shape extends z.ZodRawShape> = {
  [Name in keyof Shape]: z.ZodOptional<z.ZodType<z.output<Shape[Name]> | undefined, z.input<Shape[Name]> | null>>;
};

/** Makes each field optional, and readable both from JSON and from a URL's text. Empty text and `null` mean not set. */
export function fromUrlOrJson<Shape extends z.ZodRawShape>(shape: Shape): FromUrlOrJson<Shape> {
  const fields = Object.entries(shape).map(([name, schema]) => {
    const read = (value: unknown): unknown => {
      if (value === '' || value === null) return undefined;
      return typeof value === 'string' ? fromText(schema, value) : value;
    };
    return [name, z.preprocess(read, z.optional(schema)).optional()];
  });
  return Object.fromEntries(fields) as FromUrlOrJson<Shape>;
}
