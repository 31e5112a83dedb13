import { sql, type Selectable } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { ImportOptions, ImportSummary } from '#shared/imports/import';
import type { ImportSource, SourceKind } from '#shared/imports/import-source';
import type { Actor } from '../../../shared/actor.ts';
import type { Database, Tables } from '../../../shared/database/database.ts';
import { newestFirst, readPage, TimeCursor } from '../../../shared/paging.ts';
import type { Work } from '../../../shared/work.ts';
import { ownedBy } from '../../access/ownership.ts';
import { tablesAfter } from './choices.ts';

export type SourceRecord = Selectable<Tables['importSources']>;

export const kindOf = (format: ImportSummary['format']): SourceKind =>
  format === 'csv' || format === 'workbook' ? 'table' : format;

export function ownSources(db: Database, actor: Actor): Promise<SourceRecord[]> {
  return db
    .selectFrom('importSources')
    .selectAll()
    .where(ownedBy(actor))
    .$call(newestFirst('usedAt', 'id', undefined))
    .execute();
}

export async function ownSource(db: Database, actor: Actor, id: string): Promise<SourceRecord> {
  return found(
    await db.selectFrom('importSources').selectAll().where('id', '=', id).where(ownedBy(actor)).executeTakeFirst(),
  );
}

export function listSources(db: Database, actor: Actor, query: PageQuery): Promise<Page<ImportSource>> {
  const listingCount = sql<number>`(select count(*) from listing_sources where source_id = import_sources.id)`;
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      db
        .selectFrom('importSources')
        .select(['id', 'name', 'kind', 'usedAt', listingCount.as('listingCount')])
        .where(ownedBy(actor))
        .$call(newestFirst('usedAt', 'id', after))
        .limit(limit)
        .execute(),
    ({ usedAt, id }) => [usedAt, id],
  );
}

interface Reading {
  sourceId: string | null;
  fileName: string;
  options: ImportOptions;
  summary: ImportSummary;
}

/** Records how a file was read in its source, which is made if it is new. Only an import that is started teaches it. */
export async function teachSource({ tx, now }: Work, actor: Actor, reading: Reading): Promise<string> {
  const { sourceId, fileName, options, summary } = reading;
  const { type, dealKind, rentUnit, city } = options;
  const earlier = sourceId === null ? undefined : await ownSource(tx, actor, sourceId);
  const taught = {
    name: fileName,
    kind: kindOf(summary.format),
    tables: JSON.stringify(tablesAfter(summary.layouts, options, earlier?.tables ?? [])),
    defaults: JSON.stringify({ type, dealKind, rentUnit, city }),
    // What has become a company's stays with it.
    companyId: earlier?.companyId ?? options.companyId ?? null,
    usedAt: now,
  };
  const { id } = await tx
    .insertInto('importSources')
    .values({ ...taught, id: earlier?.id, ownerId: actor.id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(taught))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
