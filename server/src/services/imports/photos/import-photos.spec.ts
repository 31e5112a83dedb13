import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { Refusal } from '#shared/http/refusal';
import { importsApi } from '#shared/imports/imports-api';
import { MINUTE } from '#shared/time/durations';
import { importFile, photoArchive, previewFile, publishFile, rowsOf } from '../../../../test/actors/imports.ts';
import { agencyRow, agencyTable, zip } from '../../../../test/import-files.ts';
import { sharedMarketplace } from '../../../../test/marketplace.ts';
import { samplePhoto } from '../../../../test/person.ts';
import { advanceImport } from '../running/advance.ts';
import { readArchive } from './archive.ts';

const market = sharedMarketplace();
const file = agencyTable(agencyRow(1));

it('gives a listing only its own folder, names the files left over, and shows thumbnails', async () => {
  const owner = await market.newPerson();
  const table = agencyTable(agencyRow(1).with(0, 1), agencyRow(2).with(0, 'К-17'));
  const archive = await photoArchive('1/1.jpg', '1/2.jpg', '4/1.jpg', '5/1.jpg', 'K-17.jpg', 'K-18.jpg');
  const preview = await previewFile(owner, table, { archive });
  const rows = await rowsOf(owner, preview);
  expect(rows.map(({ photoCount }) => photoCount)).toEqual([2, 1]);
  expect(preview.unmatchedPhotos).toEqual({ count: 3, names: ['4/1.jpg', '5/1.jpg', 'K-18.jpg'] });

  const { bytes } = await owner.attempt(importsApi.thumbnail, {
    params: { id: preview.id, key: rows[0]!.thumbnails[1]! },
  });
  expect((await sharp(bytes).metadata()).format).toBe('webp');
});

it('adds an archive’s photos, and removes others only when asked', async () => {
  const owner = await market.newPerson();
  const photosOf = async (id: string) => (await owner.listing(id)).photos;
  const id = (await importFile(market, owner, file, { archive: await photoArchive('A-1_1.jpg', 'A-1_2.jpg') })).rows[0]!
    .listingId!;
  const before = await photosOf(id);

  const archive = await photoArchive('A-1_3.jpg');
  const added = await importFile(market, owner, file, { archive });
  expect(await photosOf(id)).toEqual([...before, expect.any(String)]);
  expect(added).toMatchObject({ photoRemovalCount: 1, rows: [{ outcome: 'changed', photoCount: 3 }] });
  expect((await previewFile(owner, file, { archive })).counts.unchanged).toBe(1);

  const third = (await photosOf(id))[2];
  await importFile(market, owner, file, { archive, options: { replacePhotos: true } });
  expect(await photosOf(id)).toEqual([third]);
});

it('removes no photo when one that should take its place cannot be read', async () => {
  const owner = await market.newPerson();
  const id = (await importFile(market, owner, file, { archive: await photoArchive('A-1_1.jpg') })).rows[0]!.listingId!;
  const [first] = (await owner.listing(id)).photos;
  const archive = zip({ 'A-1_2.jpg': await samplePhoto(2), 'A-1_3.jpg': (await samplePhoto(3)).subarray(0, 80) });
  const { rows } = await importFile(market, owner, file, { archive, options: { replacePhotos: true } });
  expect((await owner.listing(id)).photos).toEqual([first, expect.any(String)]);
  expect(rows).toMatchObject([{ needsAttention: true }]);
});

it('waits while the disk is full, says why, and then finishes', async () => {
  const owner = await market.newPerson();
  const [id = ''] = await publishFile(market, owner, file, { archive: await photoArchive('A-1_1.jpg') });
  const archive = await photoArchive('A-1_1.jpg', 'A-1_2.jpg');
  const params = await previewFile(owner, file, { archive });
  await owner.call(importsApi.start, { params });

  const full = vi.spyOn(market.services.store, 'put').mockRejectedValue(new Refusal('storage_full'));
  await advanceImport(market.services, params.id, MINUTE).catch(() => undefined);
  full.mockRestore();
  expect((await owner.call(importsApi.latest)).latest).toMatchObject({
    state: 'writing',
    delay: { en: expect.stringContaining('storage is full') },
  });
  expect((await owner.listing(id)).status).toBe('published');

  await market.runJobs();
  expect((await owner.listing(id)).photos).toHaveLength(2);
  expect((await owner.call(importsApi.latest)).latest).toMatchObject({ state: 'done', delay: null, attentionCount: 0 });
});

it('does not blame an archive that our own disk has lost', async () => {
  const reading = readArchive(join(tmpdir(), 'kvadrat-lost', 'photos.zip'), () => Promise.resolve(undefined));
  await expect(reading).rejects.toMatchObject({ code: 'ENOENT' });
});
