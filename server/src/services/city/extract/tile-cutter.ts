import { appendFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import type { Geometry, Position } from 'geojson';
import { TILE_ZOOMS } from '#shared/city/street-map';
import type { Box } from '#shared/search/geometry';
import type { Entry } from '../../../utils/archive.ts';
import { boxOfPositions } from '../../../utils/area-index.ts';
import { append } from './shapes.ts';
import { tileKey } from '../records.ts';
import type { MapFeature } from './map-features.ts';
import { boxOfTile, overlapOf, tilesIn, type Tile } from '../tiles/tile-grid.ts';

const CLOSE_ZOOM = 12;
/** Each sheet is one tile at its first zoom, and is cut into all the tiles under it down to its last. */
const SHEETS = [
  { first: TILE_ZOOMS.min, last: CLOSE_ZOOM - 1 },
  { first: CLOSE_ZOOM, last: TILE_ZOOMS.max },
];
const EXTENT = 4096;
const BUFFER = 64;
const MAX_HELD_CHARACTERS = 16_000_000;
const WORLD: Box = [-180, -85, 180, 85];

function positionsOf(geometry: Geometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat(2) : [];
}

function groundOf([west, south, east, north]: Box): MapFeature {
  const corners = [west, east, east, west, west].map((lon, at) => [lon, at === 2 || at === 3 ? north : south]);
  const geometry: Geometry = { type: 'MultiPolygon', coordinates: [[corners]] };
  return { type: 'Feature', geometry, properties: { layer: 'ground', kind: 'ground', from: 0 } };
}

function encode(features: TileFeature[], z: number): Uint8Array | undefined {
  const layers = new Map<string, TileFeature[]>();
  for (const feature of features) {
    const { layer, from, ...tags } = feature.tags as MapFeature['properties'];
    if (from <= z) append(layers, layer, { ...feature, tags });
  }
  if (layers.size === 0) return undefined;
  const named = Object.fromEntries(layers.entries().map(([name, features]) => [name, { features }]));
  return fromGeojsonVt(named, { version: 2, extent: EXTENT });
}

/** Sorts features into sheets on disk and cuts one sheet at a time, so memory does not grow with the extract. */
export class TileCutter {
  hasRoads = false;
  readonly #folder: string;
  readonly #claimed: Box;
  readonly #held = new Map<string, string[]>();
  readonly #sheets = new Map<string, { tile: Tile; last: number }>();
  /** Close sheets with a road or a building. There the map hides the overview. */
  readonly #settled = new Map<string, Tile>();
  #heldCharacters = 0;

  constructor(folder: string, claimed: Box = WORLD) {
    this.#folder = folder;
    this.#claimed = claimed;
  }

  get sheetCount(): number {
    return this.#sheets.size;
  }

  add(feature: MapFeature): void {
    const { from, layer } = feature.properties;
    const box = overlapOf(boxOfPositions(positionsOf(feature.geometry)), this.#claimed);
    if (!box) return;
    this.hasRoads ||= layer === 'road';
    const line = JSON.stringify(feature);
    for (const { first, last } of SHEETS.filter(({ last }) => from <= last)) {
      for (const tile of tilesIn(box, first, BUFFER / EXTENT)) {
        const name = tile.join('-');
        if (!this.#sheets.has(name)) this.#sheets.set(name, { tile, last });
        if (first === CLOSE_ZOOM && (layer === 'road' || layer === 'building')) this.#settled.set(name, tile);
        append(this.#held, name, line);
        this.#heldCharacters += line.length;
      }
    }
    if (this.#heldCharacters > MAX_HELD_CHARACTERS) this.#spill();
  }

  async *cut(box: Box, onSheet: () => void): AsyncGenerator<Entry> {
    for (const tile of [...this.#settled.values()]) {
      const ground = overlapOf(boxOfTile(tile), box);
      if (ground) this.add(groundOf(ground));
    }
    this.#spill();
    for (const [name, { tile, last }] of this.#sheets) {
      const lines = (await readFile(join(this.#folder, name), 'utf8')).trimEnd().split('\n');
      const features = lines.map((line) => JSON.parse(line) as MapFeature);
      const options = { maxZoom: TILE_ZOOMS.max, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER };
      yield* await Promise.all(
        this.#tilesUnder(new GeoJSONVT({ type: 'FeatureCollection', features }, options), tile, last),
      );
      onSheet();
    }
  }

  *#tilesUnder(sheet: GeoJSONVT, [z, x, y]: Tile, last: number): Generator<Promise<Entry>> {
    const cut = sheet.getTile(z, x, y);
    if (!cut) return;
    const bytes = encode(cut.features, z);
    if (bytes) yield promisify(gzip)(bytes).then((content) => ({ name: tileKey(z, x, y), content }));
    if (z === last) return;
    for (const quarter of [0, 1, 2, 3]) {
      yield* this.#tilesUnder(sheet, [z + 1, 2 * x + (quarter & 1), 2 * y + (quarter >> 1)], last);
    }
  }

  #spill(): void {
    for (const [name, lines] of this.#held) appendFileSync(join(this.#folder, name), `${lines.join('\n')}\n`);
    this.#held.clear();
    this.#heldCharacters = 0;
  }
}
