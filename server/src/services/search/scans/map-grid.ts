import { RADIANS, type Box } from '#shared/search/geometry';
import { MAX_MAP_MARKS } from '#shared/search/search-results';
import { intervalOf } from '../../../utils/sorted.ts';

/** A cell is an eighth of a 512 px tile's side. */
const CELL_ZOOM = 3;
const MERCATOR_LIMIT = 85.05;

/** The Web Mercator cells that cover a view. They are the same wherever the view is, so clusters hold still in a pan. */
export class MapGrid {
  /** There are two to this power cells around the world. */
  readonly level: number;
  readonly size: number;
  readonly #side: number;
  readonly #west: number;
  readonly #firstColumn: number;
  readonly #columns: number;
  readonly #rowEdges: Float64Array;

  /** Takes larger cells than the zoom asks for when the box is too large for it. */
  constructor([west, south, east, north]: Box, zoom: number) {
    this.#west = west;
    let rows: number;
    this.level = Math.floor(zoom) + CELL_ZOOM + 1;
    do {
      this.#side = 2 ** --this.level;
      this.#firstColumn = this.#columnOf(west);
      this.#columns = this.#columnOf(east) - this.#firstColumn + 1;
      rows = this.#rowOf(north) - this.#rowOf(south) + 1;
      this.size = this.#columns * rows;
    } while (this.size > MAX_MAP_MARKS);

    const firstRow = this.#rowOf(south);
    this.#rowEdges = Float64Array.from({ length: rows }, (_, row) => {
      return Math.atan(Math.sinh(((firstRow + row) / this.#side - 0.5) * 2 * Math.PI)) / RADIANS;
    });
  }

  /** The point must be in the view. */
  cellOf(lat: number, lon: number): number {
    return intervalOf(this.#rowEdges, lat) * this.#columns + this.#columnOf(lon) - this.#firstColumn;
  }

  /** Columns go on counting past 180°. */
  #columnOf(lon: number): number {
    const column = Math.floor(((lon + 180) / 360) * this.#side) - (lon === 180 ? 1 : 0);
    return lon < this.#west ? column + this.#side : column;
  }

  #rowOf(lat: number): number {
    const onMap = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
    return Math.floor((Math.asinh(Math.tan(onMap * RADIANS)) / (2 * Math.PI) + 0.5) * this.#side);
  }
}
