import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { found, Refusal } from '#shared/http/refusal';
import type { Import, ImportOptions } from '#shared/imports/import';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ArchivedPhoto } from '../../shared/database/tables/imports.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { oneLine, plainText, shortened } from '../../utils/plain-text.ts';
import { requireMember } from '../access/membership.ts';
import { ownedBy, seenBy } from '../access/ownership.ts';
import type { Upload } from '../files/documents.ts';
import { atlasOf } from '../city/atlas.ts';
import type { FileNeeds } from '../files/save-file.ts';
import { waitingRequests } from '../price-requests/request-rows.ts';
import { findAgents } from './agents.ts';
import { flushLater } from './flush-later.ts';
import {
  discardUploads,
  findImport,
  keptUpload,
  ownImport,
  presentImport,
  uploadedBy,
  uploadsOf,
  type BriefImport,
  type ImportRecord,
} from './import-records.ts';
import { readArchive } from './photos/archive.ts';
import { keeperFor, keepUpload } from './photos/store-photos.ts';
import { knownListings } from '../cabinet/known-listings.ts';
import { planImport } from './planning/plan-import.ts';
import { marksOf, type PlannedRow } from './planning/plan-row.ts';
import { readApart } from './reading/read-apart.ts';
import { readAsRemembered, type FirstReading, type Holdings } from './planning/read-as-remembered.ts';
import { ownSource, ownSources } from './sources/source-records.ts';

export type ImportNeeds = Transactor & FileNeeds;

type Request = Pick<ImportRecord, 'id' | 'fileId' | 'fileName' | 'options' | 'archive'>;

export const ROWS_PER_INSERT = 100;

/** The owner's listings, read while another thread read the file. */
interface EarlyHoldings {
  holdings: Holdings;
  /** These two are from before the listings were read. */
  time: Date;
  upload: BriefImport | undefined;
}

interface Inputs {
  first: FirstReading;
  early: EarlyHoldings;
}

const hasMovedOn = (upload: BriefImport | undefined, seen: BriefImport | undefined): boolean =>
  (['planId', 'state', 'updatedAt'] as const).some((name) => upload?.[name] !== seen?.[name]);

/**
 * Makes this the owner's only upload, so no other can write between preview and start. Gives back the early holdings,
 * unless the upload that it replaces may have written since they were read.
 */
async function claim(
  { tx, now }: Work,
  actor: Actor,
  request: Request,
  planId: string,
  early: EarlyHoldings,
): Promise<Holdings | undefined> {
  await sql`select pg_advisory_xact_lock(hashtext('import'), hashtext(${actor.id}))`.execute(tx);
  const earlier = await tx.deleteFrom('imports').where(uploadedBy(actor)).returningAll().executeTakeFirst();
  if (earlier?.state === 'running') throw new Refusal('import_running');
  const needed = new Set(uploadsOf(request));
  if (earlier)
    await discardUploads(
      tx,
      uploadsOf(earlier).filter((id) => !needed.has(id)),
    );

  const isStale = hasMovedOn(earlier, early.upload);
  const { id, fileId, fileName } = request;
  const [options, archive] = [JSON.stringify(request.options), JSON.stringify(request.archive)];
  await tx
    .insertInto('imports')
    .values({
      id,
      ownerId: actor.id,
      planId,
      state: 'planning',
      fileId,
      fileName,
      options,
      archive,
      createdAt: isStale ? now : early.time,
      updatedAt: now,
    })
    .execute();
  return isStale ? undefined : early.holdings;
}

async function requirePlan({ tx }: Work, id: string, planId: string): Promise<void> {
  const record = await tx.selectFrom('imports').select('planId').where('id', '=', id).forUpdate().executeTakeFirst();
  if (record?.planId !== planId) throw new Refusal('wrong_state');
}

export async function insertRows(work: Work, importId: string, rows: PlannedRow[]): Promise<void> {
  const values = rows.map((row) => ({ importId, ...marksOf(row, 'ready') }));
  await flushLater(work);
  await work.tx.insertInto('importRows').values(values).execute();
}

export async function holdingsOf(db: Database, actor: Actor): Promise<Holdings> {
  const listings = await knownListings(db, actor);
  const waiting = await waitingRequests(db).select(['listingId', 'terms']).where(ownedBy(actor)).execute();
  return {
    listings,
    waitingTerms: new Map(waiting.map(({ listingId, terms }) => [listingId, terms])),
    sources: await ownSources(db, actor),
    buildings: await db.selectFrom('buildings').select(['id', 'companyId', 'facts']).where(seenBy(actor)).execute(),
    atlas: await atlasOf(db),
  };
}

export async function requireOwnChoices(
  db: Database,
  actor: Actor,
  { source, companyId }: ImportOptions,
): Promise<void> {
  if (companyId) requireMember(actor, companyId);
  if (source && source !== 'new') await ownSource(db, actor, source);
}

/** Comes before the earlier preview is given up, so that a refused file or source loses nothing. */
async function readInputs(
  { db, clock }: ImportNeeds,
  actor: Actor,
  bytes: Buffer,
  given: ImportOptions,
): Promise<Inputs> {
  await requireOwnChoices(db, actor, given);
  const [time, upload] = [clock.now(), await findImport(db, { of: actor })];
  const [file, holdings] = await Promise.all([readApart(bytes, given), holdingsOf(db, actor)]);
  return { first: { bytes, given, file }, early: { holdings, time, upload } };
}

async function savePreview(
  needs: ImportNeeds,
  actor: Actor,
  request: Request,
  { first, early }: Inputs,
): Promise<Import> {
  const { id, archive } = request;
  const planId = randomUUID();
  const current = await inTransaction(needs, (work) => claim(work, actor, request, planId, early));
  const holdings = current ?? (await holdingsOf(needs.db, actor));
  const sourced = await readAsRemembered(first, holdings);
  const agents = await findAgents(needs.db, actor, sourced.options.companyId, sourced.file.rows);
  const { summary, options, rows, missingIds } = await planImport(needs.settings, sourced, archive, {
    ...holdings,
    agents,
  });

  for await (const batch of inBatches(rows, ROWS_PER_INSERT)) {
    await inTransaction(needs, async (work) => {
      await requirePlan(work, id, planId);
      await insertRows(work, id, batch);
    });
  }
  return inTransaction(needs, async (work) => {
    await requirePlan(work, id, planId);
    const stepTotal = rows.filter(({ write }) => write).length;
    const preview = {
      state: 'preview',
      sourceId: summary.source?.id,
      options: JSON.stringify(options),
      summary: JSON.stringify(summary),
      missingIds,
      stepTotal,
    } as const;
    await work.tx.updateTable('imports').set(preview).where('id', '=', id).execute();
    return presentImport(work.tx, await ownImport(work.tx, actor, id));
  });
}

export async function previewUpload(
  needs: ImportNeeds,
  actor: Actor,
  { name, bytes }: Upload,
  { options = {}, archiveFile }: { options?: ImportOptions; archiveFile?: string } = {},
): Promise<Import> {
  if ((await findImport(needs.db, { of: actor }))?.state === 'running') throw new Refusal('import_running');
  const inputs = await readInputs(needs, actor, bytes, options);
  const archive: ArchivedPhoto[] = archiveFile ? await readArchive(archiveFile, keeperFor(needs, actor.id)) : [];
  const fileId = await keepUpload(needs, actor.id, bytes);
  const fileName = shortened(oneLine(plainText(name)), 200);
  return savePreview(needs, actor, { id: randomUUID(), fileId, fileName, options, archive }, inputs);
}

/** Reads the same file with other options, or with an archive of photos in place of any earlier one. */
export async function previewAgain(
  needs: ImportNeeds,
  actor: Actor,
  id: string,
  change: { options?: ImportOptions; archiveFile?: string },
): Promise<Import> {
  const record = found(
    await needs.db.selectFrom('imports').selectAll().where('id', '=', id).where(uploadedBy(actor)).executeTakeFirst(),
  );
  if (record.state !== 'preview' && record.state !== 'planning') throw new Refusal('wrong_state');
  const options = change.options ?? record.options;
  const archive = change.archiveFile
    ? await readArchive(change.archiveFile, keeperFor(needs, actor.id))
    : record.archive;
  const inputs = await readInputs(
    needs,
    actor,
    await keptUpload(needs.store, found(record.fileId ?? undefined)),
    options,
  );
  return savePreview(needs, actor, { ...record, options, archive }, inputs);
}
