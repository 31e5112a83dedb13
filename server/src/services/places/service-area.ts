import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { Point } from '#shared/search/geometry';
import type { Settings } from '../../shared/settings.ts';
import { indexPolygon } from '../../utils/polygon-index.ts';
import { generatedFile } from './generated-file.ts';

type AreaSettings = Pick<Settings, 'SERVICE_AREA_FILE'>;
type Area = (point: Point) => boolean;

const Rings = z.array(z.array(z.array(z.number().min(-360).max(360)).min(2)).min(4));
const Polygons = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: Rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(Rings) }),
]);
const Feature = z.object({ geometry: Polygons, properties: z.object({ exclude: z.boolean().optional() }).nullish() });
const AreaFile = z.union([z.object({ features: z.array(Feature).min(1) }), Feature, Polygons]);

const readJson = (file: string | URL): unknown => JSON.parse(readFileSync(file, 'utf8'));

function areaFrom(file: z.output<typeof AreaFile>): Area {
  const features = 'features' in file ? file.features : ['geometry' in file ? file : { geometry: file }];
  const parts = features.flatMap(({ geometry, properties }: z.output<typeof Feature>) => {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.map((rings) => ({ holds: indexPolygon(rings), isExcluded: properties?.exclude === true }));
  });
  return ({ lat, lon }) => {
    const holding = parts.filter(({ holds }) => holds(lon, lat));
    return holding.length > 0 && !holding.some(({ isExcluded }) => isExcluded);
  };
}

/** Our own file is not checked, which would hold up the first Submit. */
function readArea(file: string | undefined): Area {
  return areaFrom(
    file ? AreaFile.parse(readJson(file)) : (readJson(generatedFile('service-area.json')) as z.output<typeof AreaFile>),
  );
}

const areas = new Map<string | undefined, Area>();

function areaOf({ SERVICE_AREA_FILE: file }: AreaSettings): Area {
  const area = areas.get(file) ?? readArea(file);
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
