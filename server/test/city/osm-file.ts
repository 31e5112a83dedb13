import escapeHtml from 'escape-html';
import type { Point } from '#shared/search/geometry';
import { degreesIn } from '../../src/utils/point-index.ts';

type Tags = Record<string, string | number>;
/** Metres east and north of the origin. */
export type Spot = [east: number, north: number];

const tagsOf = (tags: Tags) =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeHtml(String(value))}"/>`)
    .join('');

export function pointAt(origin: Point, [east, north]: Spot): Point {
  const metre = degreesIn(1, origin);
  const rounded = (degrees: number) => Number(degrees.toFixed(6));
  return { lat: rounded(origin.lat + north * metre.lat), lon: rounded(origin.lon + east * metre.lon) };
}

/** Writes OpenStreetMap XML, a line at a time, as the objects are made: out of order, as a website's export may be. */
export function osmWriter(origin: Point, write: (line: string) => void) {
  let lastId = 0;
  const head = () => `id="${++lastId}" version="1" timestamp="2026-12-01T00:00:00Z"`;

  function node(spot: Spot, tags: Tags = {}) {
    const { lat, lon } = pointAt(origin, spot);
    write(`<node ${head()} lat="${lat}" lon="${lon}">${tagsOf(tags)}</node>`);
    return lastId;
  }

  function way(spots: Spot[], tags: Tags, isClosed = false) {
    const ids = spots.map((spot) => node(spot));
    const references = [...ids, ...(isClosed ? ids.slice(0, 1) : [])].map((id) => `<nd ref="${id}"/>`);
    write(`<way ${head()}>${references.join('')}${tagsOf(tags)}</way>`);
    return lastId;
  }

  function area([east, north]: Spot, [width, height]: Spot, tags: Tags) {
    const corner = (x: number, y: number): Spot => [east + (x * width) / 2, north + (y * height) / 2];
    return way([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)], tags, true);
  }

  return {
    node,
    way,
    area,
    begin(reach?: number) {
      write('<?xml version="1.0" encoding="UTF-8"?><osm version="0.6">');
      if (!reach) return;
      const [from, to] = [pointAt(origin, [-reach, -reach]), pointAt(origin, [reach, reach])];
      write(`<bounds minlat="${from.lat}" minlon="${from.lon}" maxlat="${to.lat}" maxlon="${to.lon}"/>`);
    },
    boundary(centre: Spot, size: Spot, name: string, level: number) {
      const member = `<member type="way" ref="${area(centre, size, {})}" role="outer"/>`;
      const tags = tagsOf({ type: 'boundary', boundary: 'administrative', admin_level: level, name });
      write(`<relation ${head()}>${member}${tags}</relation>`);
    },
    end: () => write('</osm>'),
  };
}
