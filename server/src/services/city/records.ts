import type { NeighbourKind } from '#shared/city/surroundings';
import type { Point } from '#shared/search/geometry';
import type { Rings } from '../../utils/area-index.ts';

export type HouseRecord = [number: string, lat: number, lon: number];

/** One street of one town. Its point lies on it, near its middle. */
export interface Street extends Point {
  name: string;
  town: string;
  houses: HouseRecord[];
}

/** A way into a station, or the station itself when the extract has none. */
export interface Entrance extends Point {
  station: string;
}

export interface Neighbour extends Point {
  kind: NeighbourKind;
  name: string;
}

/** The buildings of about a block. Footprints are in square metres. */
export interface Block extends Point {
  residents: number;
  /** The footprint of homes whose residents are estimated. */
  known: number;
  /** The footprint of buildings that may be homes, but lack a use or floors. */
  unknown: number;
}

export interface Boundary {
  name: string;
  /** OpenStreetMap's `admin_level`. */
  level: number;
  rings: Rings;
}

/** What is kept of an extract besides its tiles. Backups hold these, so a field is never renamed. */
export interface CityRecords {
  streets: Street[];
  entrances: Entrance[];
  neighbours: Neighbour[];
  blocks: Block[];
  boundaries: Boundary[];
}

export const noRecords = (): CityRecords => ({
  streets: [],
  entrances: [],
  neighbours: [],
  blocks: [],
  boundaries: [],
});

export const RECORDS = 'records';
export const tileKey = (z: number, x: number, y: number): string => `tiles/${z}/${x}/${y}`;
