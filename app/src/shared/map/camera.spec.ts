import { expect, it } from 'vitest';
import { boundsOf, boxAround, boxOf } from './camera';

it('gives the API a view that crosses 180°, and the map its bounds back', () => {
  const box = boxOf([
    [170, 60],
    [190, 70],
  ]);
  expect(box).toEqual([170, 60, -170, 70]);
  expect(boundsOf(box)).toEqual([170, 60, 190, 70]);
});

it('asks for the whole world when the view is wider than it', () => {
  expect(
    boxOf([
      [-100, -80],
      [400, 80],
    ]),
  ).toEqual([-180, -80, 180, 80]);
});

it('frames Moscow and Chukotka across Siberia', () => {
  expect(
    boxAround([
      { lat: 55, lon: 37 },
      { lat: 64, lon: -173 },
    ]),
  ).toEqual([37, 55, -173, 64]);
});
