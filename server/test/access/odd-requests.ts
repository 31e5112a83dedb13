import * as fc from 'fast-check';
import * as z from 'zod';
import type { Endpoint } from '#shared/http/endpoint';
import { encodeCursor } from '../../src/shared/paging.ts';
import type { ValidRequest } from './case-terms.ts';
import { multipart, MULTIPART, wireOf, type Wire } from './send.ts';

const ID = '00000000-0000-0000-0000-000000000000';

// None of these is an address, so nothing could be fetched even if a field were taken for one.
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'офис\0склад', 'достаточно длинный текст \ud800', '\udc00', '%', '%_\\', `'"; --`, '<b>&', '=1+1', '$1 {} ?',
  '../..', 'a\r\nb: c', '\u202e\ufeff\uffff', 'İßǅﷺ', '😀'.repeat(50), 'я'.repeat(5000), '& | ! :*', '([*', '__proto__', 'constructor',
  'null', 'NaN', '-Infinity', '1e999', '0x10', ',', '1,2,3', '-180,-90,180,90', '180,0,-180,0', ID,
  '0000-00-00', '2027-02-30', '2199-12-31', '9999-12-31T23:59:59Z', '2199-12-31T23:59:59.999999999+23:59', '2100-01-01T12:00:00-23:00',
];
export const NUMBERS = [
  0,
  -1,
  0.5,
  1,
  5e-324,
  1e-300,
  1e-7,
  100,
  32_768,
  2 ** 31,
  1e12,
  2 ** 53 - 1,
  1e21,
  1.7e308,
  -1.7e308,
];
const SHAPES = [null, true, [], {}, [null], [[ID]], [ID, ID], { '\0': 1 }, { toString: 1 }, { length: 1e9 }];
// prettier-ignore
export const CURSORS = [
  -1, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 0.5, '\0', ID, null, {}, [], [1e308, ID], [0, '\0'],
  ['2027-01-01T00:00:00+23:59', ID], ['2027-01-01T00:00:00Z', ID], ['0000-01-01T00:00:00Z', ID], ['2027-01-01T00:00:00Z', 'x'],
].map(encodeCursor);

// prettier-ignore
const BODIES = [
  '', '{', 'null', '1', '"x"', '[]', '\ufeff{}', '{"__proto__":{"a":1}}', '{"price":1e999}', 'a=1&a=2',
  '['.repeat(50_000) + ']'.repeat(50_000), `${'{"filter":'.repeat(10_000)}1${'}'.repeat(10_000)}`, `"${'x'.repeat(300_000)}"`,
];
// prettier-ignore
const CONTENT_TYPES = [
  'application/json', 'application/json; charset=utf-16', 'text/plain', 'application/x-www-form-urlencoded',
  'multipart/form-data', 'multipart/form-data; boundary=', MULTIPART['content-type'], ';', '',
];
// prettier-ignore
const HEADERS = [
  'authorization', 'accept', 'accept-language', 'accept-encoding', 'content-encoding', 'idempotency-key', 'x-install-id',
  'user-agent', 'if-none-match', 'range', 'origin', 'x-forwarded-for',
];
/** HTTP's parser lets only these characters into a header. */
const HEADER_VALUES = ['', '*', ';q=;,', 'Bearer', 'Bearer ÿ', 'constructor', '%', 'bytes=9-1', 'ÿ\t"'.repeat(2000)];

const from = <Item>(items: readonly Item[]) => fc.constantFrom(...items);
const oddText = fc.oneof({ weight: 4, arbitrary: from(TEXTS) }, fc.string({ unit: 'binary' }));
const oddValue = fc.oneof(oddText, from(NUMBERS), from(SHAPES));

interface JsonSchema {
  type?: string | string[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

/** The path of every field that a schema knows, sent or not, with values that are mostly of its own type. */
function fieldsOf({ properties = {} }: JsonSchema): { path: string[]; values: fc.Arbitrary<unknown> }[] {
  return Object.entries(properties).flatMap(([name, field]) => {
    const isNumber = [field, ...(field.anyOf ?? [])].some(({ type }) => /number|integer/.test(String(type)));
    const likely: fc.Arbitrary<unknown> = isNumber ? from(NUMBERS) : oddText;
    const inner = fieldsOf(field).map(({ path, values }) => ({ path: [name, ...path], values }));
    return [{ path: [name], values: fc.oneof({ weight: 2, arbitrary: likely }, oddValue) }, ...inner];
  });
}

function withValue(target: unknown, [name, ...rest]: string[], value: unknown): unknown {
  if (name === undefined) return value;
  return {
    ...(target as object),
    [name]: withValue((target as Record<string, unknown> | undefined)?.[name], rest, value),
  };
}

function oddFields(endpoint: Endpoint, valid: ValidRequest): fc.Arbitrary<Wire>[] {
  return (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = endpoint[part] && z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' });
    return fieldsOf((schema ?? {}) as JsonSchema).map(({ path, values }) =>
      values.map((value) => {
        const sent =
          part === 'body' ? value : (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
        return wireOf(endpoint, withValue(valid, [part, ...path], sent) as ValidRequest);
      }),
    );
  });
}

function oddUploads(wire: Wire, bytes: Buffer): fc.Arbitrary<Wire> {
  const whole = 'name="file"; filename="a"';
  const damaged = fc
    .nat(bytes.length - 1)
    .map((at) => Buffer.from(bytes).fill(255, at, Math.min(at + 8, bytes.length)));
  return fc
    .oneof(
      oddText.map((name) => multipart(`name="file"; filename="${name}"`, bytes)),
      oddText.map((name) =>
        multipart(`name="file"; filename*=utf-8''${encodeURIComponent(name.toWellFormed())}`, bytes),
      ),
      from(['', 'name="file"', 'name="other"; filename="a"', 'name="__proto__"; filename="a"']).map((each) =>
        multipart(each, bytes),
      ),
      from(['', '\r\n--edge\r\n', `\r\n${multipart(whole, bytes).toString('latin1')}`]).map((end) =>
        multipart(whole, bytes, end),
      ),
      fc.nat(bytes.length).map((length) => multipart(whole, bytes.subarray(0, length))),
      damaged.map((each) => multipart(whole, each)),
    )
    .map((payload) => ({ ...wire, payload }));
}

function oddEnvelopes(wire: Wire): fc.Arbitrary<Wire>[] {
  const withHeader = (name: string, value: string) => ({ ...wire, headers: { ...wire.headers, [name]: value } });
  const [path, search = 'limit=1'] = wire.url.split('?');
  const queries = [`${search}&${search}`, 'cursor=a&cursor=b', '%', 'q=%ED%A0%80', '__proto__[a]=1', 'limit[]=1'];
  return [
    fc.tuple(from(HEADERS), from(HEADER_VALUES)).map(([name, value]) => withHeader(name, value)),
    from([...queries.map((query) => `${path}?${query}`), `${path}%`, `${path}%00`]).map((url) => ({ ...wire, url })),
    ...(wire.method === 'GET'
      ? []
      : [
          from(BODIES).map((payload) => ({ ...withHeader('content-type', 'application/json'), payload })),
          from(CONTENT_TYPES).map((type) => withHeader('content-type', type)),
        ]),
  ];
}

/** The ways to spoil a valid request. Each changes one thing, so that the rest still carries it to the SQL. */
export function oddRequests(endpoint: Endpoint, valid: ValidRequest): fc.Arbitrary<Wire>[] {
  const wire = wireOf(endpoint, valid);
  const uploads = valid.file ? Array.from({ length: 3 }, () => oddUploads(wire, valid.file?.bytes ?? Buffer.of())) : [];
  const fields = oddFields(endpoint, valid);
  return [...fields, ...fields, ...uploads, ...oddEnvelopes(wire)];
}
