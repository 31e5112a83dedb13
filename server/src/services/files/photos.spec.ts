import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { filesApi } from '#shared/files/files-api';
import { DAY } from '#shared/time/durations';
import { heicPhoto } from '../../../test/heic-photo.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import { samplePhoto, type Person } from '../../../test/person.ts';

const market = sharedMarketplace();
const blank = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (bytes: Buffer) => market.owner.attempt(filesApi.uploadPhoto, { file: { name: 'photo.jpg', bytes } });
const statusFor = async (person: Person, id: string) =>
  (await person.attempt(filesApi.photo, { params: { id } })).status;

it('turns a photo upright, strips its metadata and keeps it in three sizes', async () => {
  const sideways = blank(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
  const id = await market.owner.uploadPhoto(await sideways.jpeg().toBuffer());
  const sizes = [];
  for (const size of ['small', 'medium', undefined] as const) {
    const { bytes } = await market.owner.attempt(filesApi.photo, { params: { id }, query: { size } });
    const { format, width, height, exif } = await sharp(bytes).metadata();
    sizes.push([format, width, height, exif]);
  }
  expect(sizes).toEqual([
    ['webp', 200, 400, undefined],
    ['webp', 400, 800, undefined],
    ['webp', 800, 1600, undefined],
  ]);
});

it('takes a HEIC photo, and refuses one that is cut short', async () => {
  const id = await market.owner.uploadPhoto(heicPhoto());
  const { bytes } = await market.owner.attempt(filesApi.photo, { params: { id } });
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 192, height: 128 });
  const brightChannels = (pixel: Buffer) => [...pixel].map((level) => level > 200);
  expect(brightChannels(data.subarray(0, 3))).toEqual([true, false, false]);
  expect(brightChannels(data.subarray(-3))).toEqual([false, false, true]);
  expect((await upload(heicPhoto().subarray(0, -300))).body).toMatchObject({ code: 'not_a_photo' });
});

it('takes exactly 2,097,152 bytes and no more', async () => {
  const padded = async (length: number) => Buffer.concat([await samplePhoto()], length);
  expect((await upload(await padded(2_097_152))).status).toBe(200);
  expect(await upload(await padded(2_097_153))).toMatchObject({
    status: 413,
    body: { message: 'The file is larger than 2 MB' },
  });
});

it('takes grey, transparent and CMYK pictures', async () => {
  const kinds = [
    blank(40, 30).toColourspace('b-w').png(),
    blank(40, 30).ensureAlpha(0.5).png(),
    blank(40, 30).toColourspace('cmyk').jpeg(),
  ];
  for (const kind of kinds) expect((await upload(await kind.toBuffer())).status).toBe(200);
});

it('judges a file by decoding it', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const cut = (await samplePhoto()).subarray(0, 2000);
  for (const bytes of [Buffer.from('not a photo'), Buffer.alloc(0), svg, cut])
    expect((await upload(bytes)).body.code).toBe('not_a_photo');
  expect(
    (await upload(await blank(9000, 7200).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer())).body.code,
  ).toBe('too_many_pixels');
  expect((await market.owner.attempt(filesApi.uploadPhoto)).body.code).toBe('file_missing');
});

it.each(['VipsJpeg: Insufficient memory (case 4)', 'vips_tracked: out of memory -- size == 48 MB'])(
  'does not blame the photo for “%s”',
  async (message) => {
    market.expectErrors(message);
    const photo = await samplePhoto();
    const decoder = vi.spyOn(sharp.prototype, 'toBuffer').mockRejectedValueOnce(new Error(message));
    const { body } = await upload(photo).finally(() => decoder.mockRestore());
    expect(body.code).toBe('internal');
  },
);

it('shows a photo to curators once submitted, and to the public only while published', async () => {
  const { owner, curator, seeker, guest } = market;
  const id = await owner.uploadPhoto();
  const seenBy = () => Promise.all([owner, curator, seeker, guest].map((person) => statusFor(person, id)));

  await owner.draftListing({ photos: [id] });
  expect(await seenBy()).toEqual([200, 404, 404, 404]);
  const submitted = await owner.submitListing({ photos: [id] });
  expect(await seenBy()).toEqual([200, 200, 404, 404]);
  expect((await owner.attempt(filesApi.photo, { params: { id } })).headers['cache-control']).toBe('private, no-store');

  await curator.approve(submitted);
  const { headers } = await guest.attempt(filesApi.photo, { params: { id } });
  expect(headers['cache-control']).toBe('public, max-age=300');
  expect(
    (await guest.attempt(filesApi.photo, { params: { id }, headers: { 'if-none-match': String(headers.etag) } }))
      .status,
  ).toBe(304);
  await expect(seeker.draftListing({ photos: [id] })).rejects.toThrow('not among yours');

  await curator.approve(await owner.changeListing(submitted.id, { photos: [await owner.uploadPhoto()] }));
  expect(await seenBy()).toEqual([200, 200, 404, 404]);
});

it('removes an upload 30 days after the last thing let go of it', async () => {
  const own = await marketplace();
  const { owner } = own;
  const [unused, kept, dropped] = [await owner.uploadPhoto(), await owner.uploadPhoto(), await owner.uploadPhoto()];
  const draft = await owner.draftListing({ photos: [kept, dropped] });
  const afterDays = async (days: number) => {
    await own.travel(days * DAY);
    await own.runScheduled('remove-unused-files');
    return Promise.all([unused, kept, dropped].map((id) => statusFor(owner, id)));
  };

  expect(await afterDays(29)).toEqual([200, 200, 200]);
  await owner.changeListing(draft.id, { photos: [kept] });
  expect(await afterDays(2)).toEqual([404, 200, 200]);
  expect(await afterDays(29)).toEqual([404, 200, 404]);
  await expect(own.services.store.get(`${unused}-large.webp`)).rejects.toThrow();
});
