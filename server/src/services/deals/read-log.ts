import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { readPage, SeqCursor } from '../../shared/paging.ts';

/** A page of a deal's messages, offers, appointments or documents, newest first. */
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
