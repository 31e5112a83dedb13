import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '#shared/http/page';
import { Refusal } from '#shared/http/refusal';
import { GivenInstant, Id } from '#shared/validation/fields';

export const SeqCursor = z.int();
export const TimeCursor = z.tuple([GivenInstant.endsWith('Z'), Id]).readonly();

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const problem = { en: 'Pass the nextCursor of the previous page', ru: 'Передайте nextCursor предыдущей страницы' };
    throw new Refusal('invalid', { fields: { cursor: problem } });
  }
}

/** Keyset paging. `read` gives up to `limit` rows that come after the position, and `positionOf` names a row's own. */
export async function readPage<Row, const Position>(
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageQuery,
  shape: z.ZodType<Position>,
  read: (after: Position | undefined, limit: number) => Promise<Row[]>,
  positionOf: (row: Row) => Position,
): Promise<Page<Row>> {
  const rows = await read(cursor ? decodeCursor(cursor, shape) : undefined, limit + 1);
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? encodeCursor(positionOf(last)) : null };
}

type Ordering = <Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
) => SelectQueryBuilder<Tables, From, Row>;

function byTime(direction: 'asc' | 'desc') {
  return (timeColumn: string, idColumn: string, after: z.output<typeof TimeCursor> | undefined): Ordering =>
    (query) => {
      const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
      const ordered = query.orderBy(time, direction).orderBy(id, direction);
      const beyond = sql.raw(direction === 'asc' ? '>' : '<');
      return after ? ordered.where(sql<boolean>`(${time}, ${id}) ${beyond} (${after[0]}, ${after[1]})`) : ordered;
    };
}

/** For `$call`: orders by a time and an id, and starts after a `TimeCursor`. */
export const newestFirst = byTime('desc');
export const oldestFirst = byTime('asc');

/** The time by which a list is ordered, and the id that breaks ties. Both are selected, under these names. */
interface TimeOrder<Row> {
  first: 'newest' | 'oldest';
  time: ColumnOf<Row>;
  id: ColumnOf<Row>;
}

type ColumnOf<Row> = (keyof Row & string) | `${string}.${keyof Row & string}`;

/** A page of rows in the order of a time. */
export function readByTime<Tables, From extends keyof Tables, Row extends object>(
  rows: SelectQueryBuilder<Tables, From, Row>,
  { first, time, id }: TimeOrder<NoInfer<Row>>,
  query: PageQuery,
): Promise<Page<Row>> {
  const inOrder = first === 'newest' ? newestFirst : oldestFirst;
  const valueOf = (row: Row, column: string): string => String(row[column.replace(/^.*\./, '') as keyof Row]);
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      rows
        .$call(inOrder(time, id, after))
        .limit(limit)
        .execute(),
    (row) => [valueOf(row, time), valueOf(row, id)],
  );
}

/** A page of rows that are numbered by `seq`, such as messages or status events, newest first. */
export function readLog<Tables, From extends keyof Tables, Row extends { seq: number }>(
  rows: SelectQueryBuilder<Tables, From, Row>,
  query: PageQuery,
): Promise<Page<Row>> {
  return readPage(
    query,
    SeqCursor,
    (after = Number.MAX_SAFE_INTEGER, limit) =>
      rows
        .where(sql<boolean>`seq < ${after}`)
        .orderBy(sql`seq`, 'desc')
        .limit(limit)
        .execute(),
    (row) => row.seq,
  );
}
