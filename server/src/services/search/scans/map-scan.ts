import type { MapCluster, MapPin, MapView } from '#shared/search/search-results';
import { countInWord, hasBit, lowestBit, type Bits } from '../../../utils/bits.ts';
import type { Criteria } from '../criteria.ts';
import { tag } from '../entry.ts';
import type { Shard } from '../shards/shard.ts';
import { MapGrid } from './map-grid.ts';
import { select } from './select.ts';

/** Past this many, a cell takes a block within its bounds at once. Count and bounds stay exact, the centre nearly so. */
const CROWDED = 64;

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

  encloses(boxes: Float64Array, block: number): boolean {
    return (
      (boxes[block * 4] ?? 0) >= this.west &&
      (boxes[block * 4 + 1] ?? 0) >= this.south &&
      (boxes[block * 4 + 2] ?? 0) <= this.east &&
      (boxes[block * 4 + 3] ?? 0) <= this.north
    );
  }
}

function gather(shard: Shard, bits: Bits, grid: MapGrid, cells: (Cell | undefined)[]): void {
  const [lats, lons] = [shard.columns.lat.values, shard.columns.lon.values];
  const { boxes } = shard.positions;
  for (let block = 0; block < bits.length; block++) {
    for (let word = bits[block] ?? 0; word !== 0; word &= word - 1) {
      const slot = block * 32 + lowestBit(word);
      const lat = lats[slot] ?? 0;
      const lon = lons[slot] ?? 0;
      const cell = (cells[grid.cellOf(lat, lon)] ??= new Cell(shard, slot));
      const takesTheRest = cell.count >= CROWDED && cell.encloses(boxes, block);
      cell.add(lat, lon, takesTheRest ? countInWord(word) : 1);
      if (takesTheRest) break;
    }
  }
}

function pinsOf(cells: Cell[]): MapPin[] {
  return [...Map.groupBy(cells, (cell) => cell.firstShard)].flatMap(([shard, own]) => {
    const forSale = shard.postings.find([tag('deal', 'sale')], shard.scratch.terms);
    return own.map(({ firstSlot: slot }): MapPin => {
      const dealKind = hasBit(forSale, slot) ? 'sale' : 'rent';
      return { id: shard.ids.at(slot), ...shard.pointAt(slot), price: shard.columns.price.at(slot), dealKind };
    });
  });
}

function clusterOf({ count, latSum, lonSum, west, south, east, north, isOnePoint }: Cell): MapCluster {
  const centre = (sum: number): number => Math.round((sum / count) * 1e6) / 1e6;
  const [lat, lon] = isOnePoint ? [south, west] : [centre(latSum), centre(lonSum)];
  return { lat, lon, count, bbox: [west, south, east, north], isOnePoint };
}

export function scanMap(shards: readonly Shard[], criteria: Criteria, zoom: number): MapView {
  const grid = new MapGrid(criteria.box ?? [-180, -90, 180, 90], zoom);
  const cells = new Array<Cell | undefined>(grid.size).fill(undefined);
  for (const shard of shards) gather(shard, select(shard, criteria), grid, cells);

  const filled = cells.filter((cell) => cell !== undefined);
  return {
    total: filled.reduce((sum, { count }) => sum + count, 0),
    pins: pinsOf(filled.filter(({ count }) => count === 1)),
    clusters: filled.filter(({ count }) => count > 1).map(clusterOf),
  };
}
