import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { PolygonRegion } from './polygon-region.ts';
import { Positions } from './positions.ts';

const holds = (corners: number[], lon: number, lat: number) => new PolygonRegion(corners).holds({ lon, lat });

it('holds its edges and corners, and nothing in a notch', () => {
  const notched = [0, 0, 4, 0, 4, 4, 2, 2, 0, 4];
  const rows = [4, 3, 2, 0, -1].map((lat) => [-1, 0, 1, 2, 3, 4, 5].map((lon) => +holds(notched, lon, lat)).join(''));
  expect(rows).toEqual(['0100010', '0110110', '0111110', '0111110', '0000000']);
});

it('leaves no hole where a line goes round twice', () => {
  expect(holds([0, 0, 4, 0, 4, 4, 0, 4, 0, 1, 3, 1, 3, 3, 1, 3], 2, 2)).toBe(true);
});

it.each([[[179, 0, -179, 0, -179, 2, 179, 2]], [[-179, 0, -179, 2, 179, 2, 179, 0]]])('crosses 180°: %j', (corners) => {
  expect([179.5, 180, -180, -179.5, 0, 178, -178].map((lon) => +holds(corners, lon, 1)).join('')).toBe('1111000');
});

it('calls a block whole or outside only when each of its points is', () => {
  const degree = fc.integer({ min: 0, max: 12 });
  const corners = fc.array(fc.tuple(degree, degree), { minLength: 3, maxLength: 9 });
  const seen = new Set<string>();
  const agrees = fc.property(corners, degree, degree, fc.nat(3), (drawn, west, south, side) => {
    const region = new PolygonRegion(drawn.flat());
    const points = Array.from({ length: 25 }, (_, at) => ({
      lon: west + ((at % 5) * side) / 4,
      lat: south + (Math.floor(at / 5) * side) / 4,
    }));
    const positions = new Positions(new Float64Array(32), new Float64Array(32));
    for (const [slot, point] of points.entries()) positions.set(slot, point);
    const overlap = region.overlap(positions.blocks, 0);
    seen.add(overlap);
    return overlap === 'part' || points.every((point) => region.holds(point) === (overlap === 'whole'));
  });
  fc.assert(agrees, { seed: 1, numRuns: 3000 });
  expect(seen.size).toBe(3);
});
