import type { Geometry } from 'geojson';
import type { TileLayer } from '#shared/city/street-map';
import { classifier, type Shape } from './shapes.ts';
import { isEntrance, isStation } from './stations.ts';

/** What the map draws of a shape, from the zoom `from`. */
export interface MapFeature {
  type: 'Feature';
  geometry: Geometry;
  properties: { layer: TileLayer; from: number; kind: string; name?: string; colour?: string; bridge?: true };
}

const areaKindOf = classifier({
  water: 'natural=water waterway=riverbank landuse=reservoir,basin',
  wood: 'natural=wood,scrub landuse=forest',
  park: 'leisure=park,garden,common,recreation_ground landuse=recreation_ground,village_green,cemetery,allotments',
  grass: 'landuse=grass,meadow natural=grassland leisure=pitch,stadium,playground',
  bridge: 'man_made=bridge',
  industrial: 'landuse=industrial,garages,railway,construction aeroway=aerodrome',
  residential: 'landuse=residential',
});

const ROADS = {
  highway: { from: 8, tags: 'highway=motorway,trunk' },
  main: { from: 9, tags: 'highway=primary' },
  secondary: { from: 11, tags: 'highway=secondary' },
  tertiary: { from: 12, tags: 'highway=tertiary,motorway_link,trunk_link,primary_link,secondary_link' },
  street: { from: 13, tags: 'highway=residential,unclassified,living_street,tertiary_link' },
  pedestrian: { from: 13, tags: 'highway=pedestrian' },
  service: { from: 14, tags: 'highway=service' },
  path: { from: 14, tags: 'highway=footway,path,steps,cycleway,track' },
  rail: { from: 10, tags: 'railway=rail' },
  tram: { from: 14, tags: 'railway=tram,monorail,light_rail' },
};
const roadKindOf = classifier(
  Object.fromEntries(Object.entries(ROADS).map(([kind, { tags }]) => [kind, tags])) as Record<
    keyof typeof ROADS,
    string
  >,
);
const waterKindOf = classifier({
  river: 'waterway=river,canal',
  stream: 'waterway=stream',
  coast: 'natural=coastline',
});
const placeKindOf = classifier({ village: 'place=village,hamlet', suburb: 'place=suburb', square: 'place=square' });
const PLACES_FROM = { village: 12, suburb: 11, square: 14 };

/** An area shows from the zoom at which it is some pixels wide. */
const zoomForArea = (areaM2: number): number => Math.min(14, Math.ceil(17.5 - Math.log2(areaM2) / 2));

type Drawn = MapFeature['properties'];

function lineOf({ tags }: Shape): Drawn | undefined {
  const { name, tunnel = 'no', bridge = 'no', service, footway } = tags;
  const water = waterKindOf(tags);
  if (water)
    return tunnel === 'no' ? { layer: 'water', kind: water, name, from: water === 'stream' ? 13 : 9 } : undefined;
  const kind = roadKindOf(tags);
  // Pavements would double every street, and what runs underground would seem to cross the houses.
  const isHidden = footway !== undefined || (tunnel === 'yes' && ['path', 'rail', 'tram'].includes(kind ?? ''));
  if (!kind || isHidden) return undefined;
  const from = kind === 'rail' && service ? 14 : ROADS[kind].from;
  return { layer: 'road', kind, name, from, ...(bridge !== 'no' && { bridge: true }) };
}

function areaOf({ tags, areaM2 }: Shape): Drawn | undefined {
  if (tags.building && tags.building !== 'no') {
    return tags.location === 'underground'
      ? undefined
      : { layer: 'building', kind: 'building', from: areaM2 > 1000 ? 13 : 14 };
  }
  const kind = areaKindOf(tags);
  return kind && { layer: 'area', kind, from: zoomForArea(areaM2) };
}

function labelOf({ tags, areaM2, geometry }: Shape): Drawn | undefined {
  const { name, colour, building, 'addr:housenumber': number } = tags;
  if (isStation(tags)) return { layer: 'metro', kind: 'station', name, colour, from: 11 };
  if (isEntrance(tags)) return { layer: 'metro', kind: 'entrance', name: tags.ref, colour, from: 14 };
  // A shop repeats the number of its building.
  if (number && (building || !name)) return { layer: 'label', kind: 'house', name: number, from: 14 };
  if (!name) return undefined;
  const place = placeKindOf(tags);
  if (place && (geometry.type === 'Point' || place === 'square')) {
    return { layer: 'label', kind: place, name, from: PLACES_FROM[place] };
  }
  const kind = areaM2 > 3000 && tags.water !== 'river' && tags.water !== 'canal' && !tags.waterway && areaKindOf(tags);
  const from = Math.min(14, zoomForArea(areaM2) + 4);
  return kind === 'park' || kind === 'wood' || kind === 'water' ? { layer: 'label', kind, name, from } : undefined;
}

export function mapFeaturesOf(shape: Shape): MapFeature[] {
  const { geometry, lat, lon } = shape;
  const isLine = geometry.type === 'LineString';
  const body = isLine ? lineOf(shape) : geometry.type === 'MultiPolygon' && areaOf(shape);
  const label = !isLine && labelOf(shape);
  const features: MapFeature[] = body ? [{ type: 'Feature', geometry, properties: body }] : [];
  if (label)
    features.push({ type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties: label });
  return features;
}
