import { sumForPart } from '#shared/listings/parts';
import type { MapQuery } from '#shared/search/search-api';
import type { MapCluster, MapPin, MapView } from '#shared/search/search-results';
import { countInWord, hasBit, lowestBit } from '../../../utils/bits.ts';
import { tag } from '../conditions.ts';
import { criteriaOf } from '../criteria.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { shardsFor } from '../partitions.ts';
import { MapGrid } from './map-grid.ts';
import { select } from './select.ts';

/** Past this many, a cell takes a block within its bounds at once. Count and bounds stay exact, the centre nearly so. */
const CROWDED = 64;

const { words, blocks } = selection.arrays;

class Cell {
  count = 0;
  latSum = 0;
  lonSum = 0;
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;
  readonly firstShard: Shard;
  readonly firstSlot: number;

  constructor(firstShard: Shard, firstSlot: number) {
    this.firstShard = firstShard;
    this.firstSlot = firstSlot;
  }

  get isOnePoint(): boolean {
    return this.west === this.east && this.south === this.north;
  }

  add(lat: number, lon: number, count: number): void {
    this.count += count;
    this.latSum += lat * count;
    this.lonSum += lon * count;
    if (lat < this.south) this.south = lat;
    if (lat > this.north) this.north = lat;
    if (lon < this.west) this.west = lon;
    if (lon > this.east) this.east = lon;
  }

  holds(lat: number, lon: number): boolean {
    return lat >= this.south && lat <= this.north && lon >= this.west && lon <= this.east;
  }

  takeBlock(boxes: Float64Array, block: number, word: number): boolean {
    const west = boxes[block * 4] ?? 0;
    const south = boxes[block * 4 + 1] ?? 0;
    const east = boxes[block * 4 + 2] ?? 0;
    const north = boxes[block * 4 + 3] ?? 0;
    if (this.count < CROWDED || !this.holds(south, west) || !this.holds(north, east)) return false;
    this.add((south + north) / 2, (west + east) / 2, countInWord(word));
    return true;
  }
}

function gather(shard: Shard, grid: MapGrid, cells: (Cell | undefined)[]): void {
  const { lats, lons } = shard.positions;
  const { boxes } = shard.positions.blocks;
  // The next listing is a neighbour, so it is usually within the bounds of the last one's cell.
  let cell: Cell | undefined;
  for (let at = 0, listed = selection.listBlocks(); at < listed; at++) {
    const block = blocks[at] ?? 0;
    let word = words[block] ?? 0;
    if (cell?.takeBlock(boxes, block, word)) continue;
    for (; word !== 0; word &= word - 1) {
      const slot = block * 32 + lowestBit(word);
      const lat = lats[slot] ?? 0;
      const lon = lons[slot] ?? 0;
      if (!cell?.holds(lat, lon)) cell = cells[grid.cellOf(lat, lon)] ??= new Cell(shard, slot);
      cell.add(lat, lon, 1);
    }
  }
}

function pinsOf(cells: Cell[]): MapPin[] {
  return [...Map.groupBy(cells, (cell) => cell.firstShard)].flatMap(([shard, own]) => {
    const forSale = shard.postings.find([tag('deal', 'sale')]).words;
    return own.map(({ firstSlot: slot }): MapPin => {
      const dealKind = hasBit(forSale, slot) ? 'sale' : 'rent';
      const price = shard.columns.price.at(slot);
      const pin: MapPin = { id: shard.ids.at(slot), ...shard.positions.at(slot), price, dealKind };
      const part = shard.columns.minAreaM2.at(slot);
      if (part > 0) pin.priceFrom = sumForPart(price, part, shard.columns.areaM2.at(slot));
      return pin;
    });
  });
}

function clusterOf({ count, latSum, lonSum, west, south, east, north, isOnePoint }: Cell): MapCluster {
  const centre = (sum: number): number => Math.round((sum / count) * 1e6) / 1e6;
  const [lat, lon] = isOnePoint ? [south, west] : [centre(latSum), centre(lonSum)];
  return { lat, lon, count, bbox: [west, south, east, north], isOnePoint };
}

export function scanMap(shards: readonly Shard[], query: MapQuery, now: Date): MapView {
  const criteria = criteriaOf(query, now);
  const grid = new MapGrid(query.bbox ?? [-180, -90, 180, 90], query.zoom);
  const cells = new Array<Cell | undefined>(grid.size).fill(undefined);
  for (const shard of shardsFor(shards, query.dealKind)) {
    select(shard, criteria);
    gather(shard, grid, cells);
  }

  const filled = cells.filter((cell) => cell !== undefined);
  return {
    total: filled.reduce((sum, { count }) => sum + count, 0),
    pins: pinsOf(filled.filter(({ count }) => count === 1)),
    clusters: filled.filter(({ count }) => count > 1).map(clusterOf),
  };
}
