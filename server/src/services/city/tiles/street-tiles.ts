import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { fromVectorTileJs, type VectorTileLayerLike } from '@maplibre/vt-pbf';
import { LRUCache } from 'lru-cache';
import { PbfReader } from 'pbf';
import type { StreetMap } from '#shared/city/street-map';
import type { Database } from '../../../shared/database/database.ts';
import { prepared } from '../../../shared/database/prepared.ts';
import type { Download } from '../../../shared/download.ts';
import { MEGABYTE } from '../../../utils/disk.ts';
import { sha256 } from '../../../utils/hash.ts';
import { readyCityIds } from '../atlas.ts';
import { tileKey } from '../records.ts';
import type { Tile } from './tile-grid.ts';

const piecesNamed = prepared('select bytes from city_pieces where city_id = any($1::uuid[]) and key = $2');

/** Keyed by the cities' versions too, so nothing in it goes stale. */
const recentTiles = new LRUCache<string, Buffer>({
  maxSize: 32 * MEGABYTE,
  sizeCalculation: (bytes) => bytes.length + 200,
});

const versionOf = (cityIds: string[]): string => sha256(cityIds.join()).slice(0, 12);

/** Neighbouring extracts share the tiles along their edge, and a tile may name a layer only once. */
function joinTiles(tiles: Uint8Array[]): Buffer {
  const all = tiles.flatMap((bytes) => Object.values(new VectorTile(new PbfReader(gunzipSync(bytes))).layers));
  const layers: Record<string, VectorTileLayerLike> = {};
  for (const layer of all) {
    const { name, version, extent, length } = layer;
    const earlier = layers[name];
    const feature = (at: number): ReturnType<VectorTileLayerLike['feature']> =>
      earlier && at >= length ? earlier.feature(at - length) : layer.feature(at);
    layers[name] = { name, version, extent, length: length + (earlier?.length ?? 0), feature };
  }
  return gzipSync(fromVectorTileJs({ layers }));
}

async function readTile(db: Database, cityIds: string[], key: string): Promise<Buffer> {
  const { rows } = await db.executeQuery<{ bytes: Uint8Array }>(piecesNamed(cityIds, key));
  const tiles = rows.map(({ bytes }) => bytes);
  return tiles.length === 1 ? Buffer.concat(tiles) : joinTiles(tiles);
}

export async function streetTile(db: Database, tile: Tile): Promise<Download> {
  const cityIds = await readyCityIds(db);
  const [key, version] = [tileKey(...tile), versionOf(cityIds)];
  const body = recentTiles.get(version + key) ?? (await readTile(db, cityIds, key));
  recentTiles.set(version + key, body);
  return { body, type: 'application/vnd.mapbox-vector-tile', isGzipped: true, publicEtag: `W/"${version}"` };
}

export async function streetMapOf(db: Database): Promise<StreetMap | null> {
  const cities = await db
    .selectFrom('cities')
    .select(['id', 'summary'])
    .where('isReady', '=', true)
    .orderBy('id')
    .execute();
  if (cities.length === 0) return null;
  return { version: versionOf(cities.map(({ id }) => id)), boxes: cities.map(({ summary }) => summary.box) };
}
