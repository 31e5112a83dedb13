import type { Point } from '#shared/search/geometry';
import type { Bounds, Overlap } from './bounds.ts';
import type { Positions } from './positions.ts';
import type { Region } from './regions.ts';
import { dropIf, listedSlots } from './slot-list.ts';

const slots = listedSlots;

/** From (x, y) to (toX, toY), in degrees east and north. */
interface Edge {
  x: number;
  y: number;
  toX: number;
  toY: number;
}

/** Above zero when the point is to the left of the edge's line, and zero on it. */
function sideOf({ x, y, toX, toY }: Edge, lon: number, lat: number): number {
  return (toX - x) * (lat - y) - (lon - x) * (toY - y);
}

function meetsBox(edge: Edge, west: number, south: number, east: number, north: number): boolean {
  const { x, y, toX, toY } = edge;
  if ((x < west && toX < west) || (x > east && toX > east)) return false;
  if ((y < south && toY < south) || (y > north && toY > north)) return false;
  // Of the box's corners, these two lie the farthest to either side of the line.
  const leftmost = sideOf(edge, toY > y ? west : east, toX > x ? north : south);
  const rightmost = sideOf(edge, toY > y ? east : west, toX > x ? south : north);
  return leftmost >= 0 && rightmost <= 0;
}

/** Each edge takes the shorter way round, so longitudes run on past 180°. */
function edgesOf(corners: readonly number[]): Edge[] {
  const edges: Edge[] = [];
  let [x = 0, y = 0] = corners;
  for (let at = 2; at <= corners.length; at += 2) {
    const [lon = 0, toY = 0] = [corners[at % corners.length], corners[(at + 1) % corners.length]];
    const toX = at < corners.length ? lon + 360 * Math.round((x - lon) / 360) : lon;
    edges.push({ x, y, toX, toY });
    [x, y] = [toX, toY];
  }
  return edges;
}

/**
 * What a line encloses, with the line itself. The winding number decides, so a loop that is drawn past its start has no
 * hole. The edges are kept in bands of latitude, so that a test reads only the few that are level with it.
 */
export class PolygonRegion implements Region {
  readonly #bands: Edge[][];
  readonly #bandsPerDegree: number;
  readonly #west: number;
  readonly #south: number;
  readonly #east: number;
  readonly #north: number;

  constructor(corners: readonly number[]) {
    const edges = edgesOf(corners);
    const [lons, lats] = [edges.map(({ x }) => x), edges.map(({ y }) => y)];
    this.#west = Math.min(...lons);
    this.#south = Math.min(...lats);
    this.#east = Math.max(...lons);
    this.#north = Math.max(...lats);
    this.#bands = edges.map(() => []);
    this.#bandsPerDegree = (edges.length - 1) / Math.max(this.#north - this.#south, 1e-9);
    for (const edge of edges) {
      const last = this.#bandOf(Math.max(edge.y, edge.toY));
      for (let band = this.#bandOf(Math.min(edge.y, edge.toY)); band <= last; band++) this.#bands[band]?.push(edge);
    }
  }

  overlap({ boxes }: Bounds, group: number): Overlap {
    const south = boxes[group * 4 + 1] ?? 0;
    const north = boxes[group * 4 + 3] ?? 0;
    if (north < this.#south || south > this.#north) return 'none';
    const turn = this.#turnFor(boxes[group * 4] ?? 0);
    if (turn !== this.#turnFor(boxes[group * 4 + 2] ?? 0)) return 'part';
    const west = (boxes[group * 4] ?? 0) + turn;
    const east = (boxes[group * 4 + 2] ?? 0) + turn;
    if (east < this.#west || west > this.#east) return 'none';

    const last = this.#bandOf(Math.min(north, this.#north));
    for (let band = this.#bandOf(Math.max(south, this.#south)); band <= last; band++) {
      for (const edge of this.#bands[band] as Edge[]) if (meetsBox(edge, west, south, east, north)) return 'part';
    }
    // No edge meets the box, so it is all on one side.
    return this.#encloses(boxes[group * 4] ?? 0, south) ? 'whole' : 'none';
  }

  holds({ lat, lon }: Point): boolean {
    return this.#encloses(lon, lat);
  }

  dropOutside({ lats, lons }: Positions, count: number): void {
    for (let at = 0; at < count; at++) {
      const slot = slots[at] ?? 0;
      dropIf(slot, +!this.#encloses(lons[slot] ?? 0, lats[slot] ?? 0));
    }
  }

  #bandOf(lat: number): number {
    return ((lat - this.#south) * this.#bandsPerDegree) | 0;
  }

  /** What to add to a longitude to bring it nearest the middle of the area. */
  #turnFor(lon: number): number {
    const gap = (this.#west + this.#east) / 2 - lon;
    return 360 * (+(gap > 180) - +(gap < -180));
  }

  #encloses(ownLon: number, lat: number): boolean {
    if (lat < this.#south || lat > this.#north) return false;
    const lon = ownLon + this.#turnFor(ownLon);
    let winding = 0;
    for (const edge of this.#bands[this.#bandOf(lat)] as Edge[]) {
      const side = sideOf(edge, lon, lat);
      if (side === 0 && meetsBox(edge, lon, lat, lon, lat)) return true;
      const [isBelow, endsBelow] = [+(edge.y <= lat), +(edge.toY <= lat)];
      winding += (isBelow & ~endsBelow & +(side > 0)) - (endsBelow & ~isBelow & +(side < 0));
    }
    return winding !== 0;
  }
}
