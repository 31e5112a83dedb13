import type { ImportOptions, ImportRow } from '#shared/imports/import';
import { importsApi } from '#shared/imports/imports-api';
import type { Marketplace } from '../open-marketplace.ts';
import type { Person } from '../person.ts';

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

/** Previews and writes a file, and gives its rows as they turned out. */
export async function importFile(market: Marketplace, ...request: Parameters<typeof previewFile>) {
  const [owner] = request;
  const preview = await previewFile(...request);
  await owner.call(importsApi.start, { params: preview });
  await market.runJobs();
  return { ...preview, rows: await rowsOf(owner, preview) };
}
