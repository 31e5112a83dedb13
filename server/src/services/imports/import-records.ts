import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Page } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import { OUTCOMES, type Import } from '#shared/imports/import';
import type { ImportRowsQuery } from '#shared/imports/imports-api';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { readPage, SeqCursor } from '../../shared/paging.ts';
import { inNameOf } from '../access/ownership.ts';
import { findFile, type FileStore } from '../storage/file-store.ts';
import type { PlannedRow } from './planning/plan-row.ts';

export type ImportRecord = Selectable<Tables['imports']>;

/** All but the two long lists. */
// prettier-ignore
const BRIEF = ['id', 'ownerId', 'feedId', 'sourceId', 'planId', 'state', 'step', 'stepTotal', 'fileId', 'fileName', 'options', 'summary', 'delay', 'hasFailures', 'createdAt', 'updatedAt'] as const;
export type BriefImport = Pick<ImportRecord, (typeof BRIEF)[number]>;

/** The import that this person uploaded. Those of their feeds are reached through the feeds. */
export function uploadedBy(actor: Actor): RawBuilder<boolean> {
  return sql`${inNameOf(actor.id)} and feed_id is null`;
}

export function findImport(
  db: Database,
  { id, feedId, of }: { id?: string; feedId?: string; of?: Actor },
  lock = false,
): Promise<BriefImport | undefined> {
  return db
    .selectFrom('imports')
    .select(BRIEF)
    .where((row) => row.and({ id, feedId }))
    .where(of ? uploadedBy(of) : sql<boolean>`true`)
    .$if(lock, (query) => query.forUpdate())
    .executeTakeFirst();
}

export async function ownImport(db: Database, actor: Actor, id: string, lock = false): Promise<BriefImport> {
  return found(await findImport(db, { id, of: actor }, lock));
}

interface Tally extends Pick<
  Import,
  'counts' | `${'attention' | 'question' | 'ready' | 'submitted' | 'priceRequest'}Count`
> {
  pendingCount: number;
  /** Of the rows that are not pending. */
  finishedCounts: Import['counts'];
}

export async function tallyRows(db: Database, importId: string): Promise<Tally> {
  const groups = await db
    .selectFrom('importRows')
    .select(({ fn }) => ['outcome', 'isPending', 'review', 'attention', fn.countAll<number>().as('count')])
    .where('importId', '=', importId)
    .groupBy(['outcome', 'isPending', 'review', 'attention'])
    .execute();
  const count = (fits: (group: (typeof groups)[number]) => boolean): number =>
    groups.filter(fits).reduce((sum, group) => sum + group.count, 0);
  const byOutcome = (withPending: boolean): Import['counts'] =>
    Object.fromEntries(
      OUTCOMES.map((each) => [
        each,
        count(({ outcome, isPending }) => outcome === each && (withPending || !isPending)),
      ]),
    ) as Import['counts'];
  return {
    counts: byOutcome(true),
    finishedCounts: byOutcome(false),
    pendingCount: count(({ isPending }) => isPending),
    attentionCount: count(({ attention }) => attention !== null),
    questionCount: count(({ attention }) => attention === 'question'),
    readyCount: count(({ review }) => review === 'ready'),
    submittedCount: count(({ review }) => review === 'sent'),
    priceRequestCount: count(({ review }) => review === 'price'),
  };
}

export async function presentImport(db: Database, record: BriefImport): Promise<Import> {
  const { state, step, stepTotal, summary } = record;
  const { pendingCount, finishedCounts, ...tally } = await tallyRows(db, record.id);
  return {
    ...record,
    ...tally,
    ...found(summary ?? undefined),
    state:
      state === 'running'
        ? ({ write: 'writing', submit: 'submitting' } as const)[step]
        : state === 'planning'
          ? 'stopped'
          : state,
    progress: { done: stepTotal - pendingCount, total: stepTotal },
  };
}

export async function latestImport(db: Database, actor: Actor): Promise<Import | null> {
  const record = await findImport(db, { of: actor });
  return record?.summary ? presentImport(db, record) : null;
}

export async function listImportRows(
  db: Database,
  actor: Actor,
  id: string,
  query: ImportRowsQuery,
): Promise<Page<PlannedRow>> {
  await ownImport(db, actor, id);
  return pageOfRows(db, id, query);
}

export async function pageOfRows(db: Database, id: string, query: ImportRowsQuery): Promise<Page<PlannedRow>> {
  const page = await readPage(
    query,
    SeqCursor,
    (after = -1, limit) =>
      db
        .selectFrom('importRows')
        .select(['index', 'plan'])
        .where((row) => row.and({ importId: id, outcome: query.outcome }))
        .$if(query.attention !== undefined, (rows) => rows.where('attention', query.attention ? 'is not' : 'is', null))
        .where(sql<boolean>`index > ${after}::bigint`)
        .orderBy('index')
        .limit(limit)
        .execute(),
    ({ index }) => index,
  );
  return { ...page, items: page.items.map(({ plan }) => JSON.parse(plan) as PlannedRow) };
}

/** An upload that we took and cannot find is our fault, so it is never "not found". */
export async function keptUpload(store: FileStore, fileId: string): Promise<Buffer> {
  const bytes = await findFile(store, fileId);
  if (!bytes) throw new Refusal('files_unavailable');
  return bytes;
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
  return [fileId ?? undefined, ...archive.map((photo) => photo.fileId)];
}
