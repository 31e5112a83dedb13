import * as z from 'zod';

/** A client stretches the last zoom's tiles when it comes closer. */
export const TILE_ZOOMS = { min: 8, max: 14 } as const;

/** The layers of a tile. Each feature has a `kind`, and may have a `name` and more: see the server's `map-features.ts`. */
export type TileLayer = 'ground' | 'area' | 'water' | 'building' | 'road' | 'label' | 'metro';

export const StreetMap = z.object({
  version: z.string().describe('Changes with each load or removal; send it as `v` with every tile'),
  boxes: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])).describe('West, south, east, north'),
});
export type StreetMap = z.output<typeof StreetMap>;

/** The demo offers it where it has no streets of its own. Nothing is asked of it until somebody agrees. */
export const OPEN_FREE_MAP = 'https://tiles.openfreemap.org';
