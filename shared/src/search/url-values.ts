import * as z from 'zod';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

type Reader = (text: string) => unknown;

const readNumber: Reader = (text) => (DECIMAL.test(text.trim()) ? Number(text) : text);

function listReader(readItem: Reader): Reader {
  return (text) => text.split(',').map(readItem);
}

/** Reads text from a URL as the value that the schema expects. What cannot be read stays, for the schema to refuse. */
function readerFor(schema: z.core.$ZodType): Reader {
  if (schema instanceof z.ZodNumber) return readNumber;
  if (schema instanceof z.ZodBoolean) return (text) => (text === 'true' || text === 'false' ? text === 'true' : text);
  if (schema instanceof z.ZodArray) return listReader(readerFor(schema.element));
  if (schema instanceof z.ZodTuple) return listReader(readNumber);
  return (text) => text;
}

type FromUrlOrJson<Shape extends z.ZodRawShape> = {
  [Name in keyof Shape]: z.ZodOptional<z.ZodType<z.output<Shape[Name]> | undefined, z.input<Shape[Name]> | null>>;
};

/** Makes each field optional, and readable both from JSON and from a URL's text. Empty text and `null` mean not set. */
export function fromUrlOrJson<Shape extends z.ZodRawShape>(shape: Shape): FromUrlOrJson<Shape> {
  const fields = Object.entries(shape).map(([name, schema]) => {
    const fromText = readerFor(schema);
    const read = (value: unknown): unknown => {
      if (value === '' || value === null) return undefined;
      return typeof value === 'string' ? fromText(value) : value;
    };
    return [name, z.preprocess(read, z.optional(schema)).optional()];
  });
  return Object.fromEntries(fields) as FromUrlOrJson<Shape>;
}
