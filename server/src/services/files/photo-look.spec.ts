import sharp from 'sharp';
import { expect, it } from 'vitest';
import { samplePhoto } from '../../../test/person.ts';
import { looksSame, nearbyKeys } from './photo-look.ts';
import { photoSizes } from './photo-sizes.ts';

const lookOf = async (bytes: Buffer) => (await photoSizes(bytes)).lookHash;

async function isFound(original: Buffer, copy: Buffer) {
  const [known, given] = await Promise.all([lookOf(original), lookOf(copy)]);
  if (!known || !given) throw new Error('the picture is too plain');
  return nearbyKeys(given).some((key) => known.startsWith(key)) && looksSame(known, given);
}

function drawn(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const building = (width: number, colour: string) =>
  drawn(`<rect width="400" height="300" fill="#cde"/><rect y="270" width="400" height="30" fill="#667"/>
    <rect x="${200 - width / 2}" y="60" width="${width}" height="210" fill="${colour}"/>`);

it('recognises a photo that was resized, recompressed or brightened', async () => {
  for (const original of [await samplePhoto(1), await samplePhoto(2), await building(200, '#864')]) {
    const copies = [
      sharp(original).resize(160).jpeg({ quality: 40 }),
      sharp(original).resize(900, 500, { fit: 'fill' }).webp({ quality: 50 }),
      sharp(original).linear(0.9, 20).jpeg(),
    ];
    for (const copy of copies) expect(await isFound(original, await copy.toBuffer())).toBe(true);
  }
});

it('tells apart drawings that share a composition', async () => {
  const original = await building(200, '#864');
  expect(await isFound(original, await building(240, '#864'))).toBe(false);
  expect(await isFound(original, await building(200, '#479'))).toBe(false);
});

it('gives no look to a blank or a plain gradient', async () => {
  const gradient = `<linearGradient id="g"><stop stop-color="#234"/><stop offset="1" stop-color="#abc"/></linearGradient>`;
  expect(await lookOf(await drawn('<rect width="400" height="300" fill="#369"/>'))).toBeNull();
  expect(await lookOf(await drawn(`${gradient}<rect width="400" height="300" fill="url(#g)"/>`))).toBeNull();
});

it('takes a black-and-white photo', async () => {
  const grey = await sharp(await samplePhoto(3))
    .toColourspace('b-w')
    .jpeg()
    .toBuffer();
  expect(await isFound(grey, await sharp(grey).resize(120).png().toBuffer())).toBe(true);
});
