import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { ById, text } from '../validation/fields.ts';
import { TILE_ZOOMS } from './street-map.ts';
import { Surroundings } from './surroundings.ts';

const Position = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** TILE_ZOOMS.max - 1);

export const cityApi = {
  surroundings: {
    method: 'GET',
    path: '/listings/:id/surroundings',
    access: 'anyone',
    summary: 'The district, stations, businesses and residents around a listing, from OpenStreetMap',
    params: ById,
    response: Surroundings,
  },
  tile: {
    method: 'GET',
    path: '/map/tiles/:z/:x/:y',
    access: 'anyone',
    summary: 'A vector tile of the street map; empty where no city is loaded',
    params: z.object({ z: z.coerce.number().int().min(0).max(TILE_ZOOMS.max), x: Position, y: Position }),
    query: z.object({ v: text(40).optional() }),
    response: 'file',
  },
} as const satisfies Endpoints;
