import { expect, it } from 'vitest';
import type { FileRow } from '../rows/file-row.ts';
import { keyOfPhoto, photoFinder } from './row-photos.ts';

const PATHS = [
  'A-1.jpg',
  'A-1 (2).jpg',
  'A-1-2.jpg',
  '7/1.jpg',
  '8/1.jpg',
  'Фасад.JPG',
  'Склад/2.png',
  'Склад/10.png',
  'b.heic',
];
const archive = PATHS.map((path) => ({ path, sha256: path, isPhoto: !path.endsWith('heic') }));
const row = (externalId: string | null, ...photos: string[]) => ({ externalId, photos }) as FileRow;
const find = photoFinder(
  archive,
  ['A-1', 'A-1-2', '7', '8'].map((id) => row(id)),
  false,
);

it.each([
  [row('A-1'), ['A-1.jpg', 'A-1 (2).jpg']],
  [row('A-1-2'), ['A-1-2.jpg']],
  [row('8', '1.jpg'), ['8/1.jpg']],
  [row(null, 'C:\\Фото\\7\\1.jpg', 'фасад'), ['7/1.jpg', 'Фасад.JPG']],
  [row(null, 'Склад'), ['Склад/2.png', 'Склад/10.png']],
  [row(null), []],
])('gives %j its own photos', (given, paths) => {
  expect(find(given).photos.map(keyOfPhoto)).toEqual(paths);
});

it('names a file that is absent, that several folders have, or that cannot be read', () => {
  const { photos, problems } = find(row(null, 'none.jpg', '1.jpg', 'b.heic'));
  expect(photos).toEqual([]);
  expect(problems.map(({ en }) => en)).toEqual([
    expect.stringContaining('none.jpg, 1.jpg'),
    expect.stringContaining('b.heic'),
  ]);
});
