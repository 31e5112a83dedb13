import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { Point } from '#shared/search/geometry';
import type { Settings } from '../../shared/settings.ts';
import { indexPolygon } from '../../utils/polygon-index.ts';
import { generatedFile } from './generated-file.ts';

type AreaSettings = Pick<Settings, 'SERVICE_AREA_FILE'>;
type Area = (point: Point) => boolean;

const Rings = z.array(z.array(z.array(z.number().min(-360).max(360)).min(2)).min(4));
const Polygons = z.union([
  z.object({ type: z.literal('Polygon'), coordinates: Rings }).transform(({ coordinates }) => [coordinates]),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(Rings) })
    .transform(({ coordinates }) => coordinates),
]);
const Feature = z.object({ geometry: Polygons, properties: z.object({ exclude: z.boolean().optional() }).nullish() });
const Features = z.union([
  z.object({ features: z.array(Feature).min(1) }).transform(({ features }) => features),
  Feature.transform((feature) => [feature]),
  Polygons.transform((geometry) => [{ geometry, properties: null }]),
]);

function readArea(file: string | URL): Area {
  const parts = Features.parse(JSON.parse(readFileSync(file, 'utf8'))).flatMap(({ geometry, properties }) =>
    geometry.map((rings) => ({ holds: indexPolygon(rings), isExcluded: properties?.exclude === true })),
  );
  return ({ lat, lon }) => {
    const holding = parts.filter(({ holds }) => holds(lon, lat));
    return holding.length > 0 && !holding.some(({ isExcluded }) => isExcluded);
  };
}

const areas = new Map<string | undefined, Area>();

function areaOf({ SERVICE_AREA_FILE: file }: AreaSettings): Area {
  const area = areas.get(file) ?? readArea(file ?? generatedFile('service-area.json'));
  areas.set(file, area);
  return area;
}

/** A wrong file must stop the start, not fail an owner's Submit. */
export function checkServiceAreaFile(settings: AreaSettings): void {
  try {
    if (settings.SERVICE_AREA_FILE) areaOf(settings);
  } catch (cause) {
    throw new Error('SERVICE_AREA_FILE: must be a readable GeoJSON file of polygons', { cause });
  }
}

export function isInServiceArea(settings: AreaSettings, point: Point): boolean {
  return areaOf(settings)(point);
}
