import * as z from 'zod';
import { Whereabouts } from './whereabouts.ts';

export const NEIGHBOUR_KINDS = ['cafe', 'pharmacy', 'grocery', 'pickup', 'school', 'office', 'stop'] as const;
export type NeighbourKind = (typeof NEIGHBOUR_KINDS)[number];

export const REACH_M = { within300: 300, within800: 800 } as const;
export type Reach = keyof typeof REACH_M;

export const MAX_NEIGHBOURS_SHOWN = 20;

const Count = z.int().nullable().describe('`null` is no data, which is not zero');

export const Neighbours = z.object({
  kind: z.enum(NEIGHBOUR_KINDS),
  within300: Count,
  within800: Count,
  nearest: z
    .array(z.object({ name: z.string(), lat: z.number(), lon: z.number(), distanceM: z.int() }))
    .describe(`Up to ${MAX_NEIGHBOURS_SHOWN}, the nearest first`),
});
export type Neighbours = z.output<typeof Neighbours>;

export const Surroundings = Whereabouts.pick({ district: true, stations: true }).extend({
  places: z.array(Neighbours).nullable().describe('`null` where no city is loaded, or the point is approximate'),
  residents: z
    .object({ within300: Count, within800: Count })
    .nullable()
    .describe('An estimate from buildings and their floors; `null` where too few are described'),
  dataDate: z.string().nullable().describe('The day to which the data is current, when its file says'),
  coveredM: z.int().describe('The data reaches this far, up to 800 m. Counts for a wider circle are lower bounds'),
});
export type Surroundings = z.output<typeof Surroundings>;
