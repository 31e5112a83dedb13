type Position = readonly number[];
type Edge = [x1: number, y1: number, x2: number, y2: number];

const BANDS_PER_UNIT = 50;
const bandOf = (y: number): number => Math.floor(y * BANDS_PER_UNIT);

/**
 * A point-in-polygon test by ray casting. Edges are filed under the horizontal bands that they cross,
 * so a test reads some dozens of a border's 60,000.
 */
export function indexPolygon(rings: readonly (readonly Position[])[]): (x: number, y: number) => boolean {
  const bands = new Map<number, Edge[]>();
  for (const ring of rings) {
    ring.forEach(([x1 = 0, y1 = 0], index) => {
      const [x2 = 0, y2 = 0] = ring[(index + 1) % ring.length] ?? [];
      const edge: Edge = [x1, y1, x2, y2];
      for (let band = bandOf(Math.min(y1, y2)); band <= bandOf(Math.max(y1, y2)); band++) {
        if (!bands.get(band)?.push(edge)) bands.set(band, [edge]);
      }
    });
  }

  return (x, y) => {
    const crosses = ([x1, y1, x2, y2]: Edge): boolean =>
      y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
    return (bands.get(bandOf(y)) ?? []).filter(crosses).length % 2 === 1;
  };
}
