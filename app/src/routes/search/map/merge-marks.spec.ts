import { expect, it } from 'vitest';
import type { MapView } from '#shared/search/search-results';
import { mergeMarks } from './merge-marks';

const view: MapView = {
  total: 4,
  pins: [{ id: 'pin', lat: 55.76, lon: 37.62, price: 1, dealKind: 'sale' }],
  clusters: [{ lat: 55.75, lon: 37.61, count: 3, bbox: [37.61, 55.75, 37.61, 55.75], isOnePoint: true }],
};

it('joins marks that would cover each other, keeping the count and both places', () => {
  expect(mergeMarks(view, 9)).toEqual([
    { lat: 55.75, lon: 37.61, count: 4, bbox: [37.61, 55.75, 37.62, 55.76], isOnePoint: false },
  ]);
});

it('leaves them apart once there is room', () => {
  expect(mergeMarks(view, 13)).toEqual([...view.clusters, ...view.pins]);
});
