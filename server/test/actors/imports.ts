import { cabinetApi } from '#shared/cabinet/cabinet-api';
import type { ImportOptions, ImportRow } from '#shared/imports/import';
import { importsApi } from '#shared/imports/imports-api';
import { MINUTE } from '#shared/time/durations';
import { advanceImport } from '../../src/services/imports/running/advance.ts';
import { sha256 } from '../../src/utils/hash.ts';
import { zip } from '../import-files.ts';
import type { Marketplace } from '../open-marketplace.ts';
import { samplePhoto, type Person } from '../person.ts';

export async function previewFile(
  owner: Person,
  bytes: Buffer,
  given: { options?: ImportOptions; archive?: Buffer } = {},
) {
  let preview = await owner.call(importsApi.upload, { file: { name: 'listings', bytes } });
  const params = { id: preview.id };
  if (given.options) preview = await owner.call(importsApi.change, { params, body: given.options });
  if (given.archive)
    preview = await owner.call(importsApi.addArchive, { params, file: { name: 'photos.zip', bytes: given.archive } });
  return preview;
}

export async function rowsOf(owner: Person, { id }: { id: string }): Promise<ImportRow[]> {
  return (await owner.call(importsApi.rows, { params: { id }, query: { limit: 100 } })).items;
}

/** Writes a preview, and leaves every other queued job waiting. */
export async function writeImport(market: Marketplace, owner: Person, { id }: { id: string }) {
  await owner.call(importsApi.start, { params: { id } });
  while (await advanceImport(market.services, id, MINUTE));
}

/** Previews and writes a file, and gives its rows as they turned out. */
export async function importFile(market: Marketplace, ...request: Parameters<typeof previewFile>) {
  const [owner] = request;
  const preview = await previewFile(...request);
  await owner.call(importsApi.start, { params: preview });
  await market.runJobs();
  return { ...preview, rows: await rowsOf(owner, preview) };
}

export const myListings = async (owner: Person) =>
  (await owner.call(cabinetApi.listings, { query: { limit: 100 } })).items;

/** Imports a file with its photos and has every complete row approved. Gives the listings' ids, by row. */
export async function publishFile(market: Marketplace, ...request: Parameters<typeof previewFile>) {
  const [owner] = request;
  const imported = await importFile(market, ...request);
  await owner.call(importsApi.submit, { params: imported });
  await market.runJobs();
  const ids = imported.rows.map(({ listingId }) => listingId!);
  for (const id of ids) await market.curator.approve(await owner.listing(id));
  return ids;
}

/** A ZIP in which each name has a photo of its own, the same every time. */
export async function photoArchive(...names: string[]) {
  const seedOf = (name: string) => Number.parseInt(sha256(name).slice(0, 6), 16);
  const files = await Promise.all(names.map(async (name) => [name, await samplePhoto(seedOf(name))] as const));
  return zip(Object.fromEntries(files));
}

/** Services in which something happens once, between a query that gives such rows and its caller. */
export function interruptedAfter(
  market: Marketplace,
  isAwaited: (rows: Record<string, unknown>[]) => boolean,
  happen: () => Promise<unknown>,
) {
  let happened: Promise<unknown> | undefined;
  const db = market.services.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (isAwaited(result.rows)) await (happened ??= happen());
      return result;
    },
  });
  return { ...market.services, db };
}
