import { sql, type Selectable } from 'kysely';
import type { Page } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import { OUTCOMES, type Import } from '#shared/imports/import';
import type { ImportRowsQuery } from '#shared/imports/imports-api';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { readPage, SeqCursor } from '../../shared/paging.ts';
import type { PlannedRow } from './planning/plan-row.ts';

export type ImportRecord = Selectable<Tables['imports']>;

/** All but the two long lists. */
// prettier-ignore
const BRIEF = ['id', 'ownerId', 'planId', 'state', 'step', 'stepTotal', 'fileId', 'fileName', 'options', 'summary', 'createdAt'] as const;
export type BriefImport = Pick<ImportRecord, (typeof BRIEF)[number]>;

export function findImport(
  db: Database,
  which: { id?: string; ownerId?: string },
  lock = false,
): Promise<BriefImport | undefined> {
  return db
    .selectFrom('imports')
    .select(BRIEF)
    .where((row) => row.and(which))
    .$if(lock, (query) => query.forUpdate())
    .executeTakeFirst();
}

export async function ownImport(db: Database, actor: Actor, id: string, lock = false): Promise<BriefImport> {
  return found(await findImport(db, { id, ownerId: actor.id }, lock));
}

export async function presentImport(db: Database, record: BriefImport): Promise<Import> {
  const { state, step, stepTotal, summary } = record;
  const groups = await db
    .selectFrom('importRows')
    .select(({ fn }) => ['outcome', 'isPending', 'review', fn.countAll<number>().as('count')])
    .where('importId', '=', record.id)
    .groupBy(['outcome', 'isPending', 'review'])
    .execute();
  const count = (fits: (group: (typeof groups)[number]) => boolean): number =>
    groups.filter(fits).reduce((sum, group) => sum + group.count, 0);
  const counts = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, count((group) => group.outcome === outcome)]));
  return {
    ...record,
    ...found(summary ?? undefined),
    state:
      state === 'running'
        ? ({ write: 'writing', submit: 'submitting' } as const)[step]
        : state === 'planning'
          ? 'stopped'
          : state,
    counts: counts as Import['counts'],
    progress: { done: stepTotal - count(({ isPending }) => isPending), total: stepTotal },
    readyCount: count(({ review }) => review === 'ready'),
    submittedCount: count(({ review }) => review === 'sent'),
  };
}

export async function latestImport(db: Database, actor: Actor): Promise<Import | null> {
  const record = await findImport(db, { ownerId: actor.id });
  return record?.summary ? presentImport(db, record) : null;
}

export async function listImportRows(
  db: Database,
  actor: Actor,
  id: string,
  query: ImportRowsQuery,
): Promise<Page<PlannedRow>> {
  await ownImport(db, actor, id);
  const page = await readPage(
    query,
    SeqCursor,
    (after = -1, limit) =>
      db
        .selectFrom('importRows')
        .select(['index', 'plan'])
        .where((row) => row.and({ importId: id, outcome: query.outcome }))
        .where(sql<boolean>`index > ${after}::bigint`)
        .orderBy('index')
        .limit(limit)
        .execute(),
    ({ index }) => index,
  );
  return { ...page, items: page.items.map(({ plan }) => JSON.parse(plan) as PlannedRow) };
}

/** Lets the nightly clean-up take uploads that are no longer needed, without the usual 30 days' wait. */
export async function discardUploads(db: Database, fileIds: (string | undefined)[]): Promise<void> {
  await db
    .updateTable('files')
    .set({ lastUsedAt: new Date(0) })
    .where(sql<boolean>`id = any(${fileIds.filter(Boolean)}::uuid[])`)
    .execute();
}

export function uploadsOf({ fileId, archive }: Pick<ImportRecord, 'fileId' | 'archive'>): (string | undefined)[] {
  return [fileId, ...archive.map((photo) => photo.fileId)];
}
