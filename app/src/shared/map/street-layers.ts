import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { TileLayer } from '#shared/city/street-map';
import { overviewPalettes } from './overview-palette';
import { LINE_COLOURS, streetPalettes } from './street-palette';

export const STREETS = 'streets';

type Theme = keyof typeof streetPalettes;
type Expression = ExpressionSpecification;

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
const KIND: Expression = ['get', 'kind'];
const METRO_LETTER = 'М';

const kindIs = (...kinds: string[]): Expression => ['in', KIND, ['literal', kinds]];
const from = (layer: TileLayer): { source: string; 'source-layer': string } => ({
  source: STREETS,
  'source-layer': layer,
});
const pick = (key: Expression, values: Record<string, unknown>, otherwise: unknown): Expression =>
  ['match', key, ...Object.entries(values).flat(), otherwise] as unknown as Expression;
const growing = (...stops: (number | Expression)[]): Expression =>
  ['interpolate', ['exponential', 1.5], ['zoom'], ...stops] as Expression;

/** In pixels, at each of `WIDTH_ZOOMS`. */
const WIDTH_ZOOMS = [8, 12, 15, 19];
const ROAD_WIDTHS = {
  highway: [0.9, 3, 11, 70],
  main: [0.5, 2.4, 11, 70],
  secondary: [0, 1.8, 8, 56],
  tertiary: [0, 1.2, 6.5, 46],
  street: [0, 0.5, 4.5, 36],
  pedestrian: [0, 0.5, 4, 32],
  service: [0, 0, 1.4, 14],
};
const ROAD_KINDS = Object.keys(ROAD_WIDTHS);

function roadWidth(edge: number): Expression {
  const widthAt = (stop: number): Expression => {
    const widths = Object.entries(ROAD_WIDTHS).map(([kind, all]) => [kind, (all[stop] ?? 0) + edge * stop]);
    return pick(KIND, Object.fromEntries(widths) as Record<string, number>, 0);
  };
  return growing(...WIDTH_ZOOMS.flatMap((zoom, stop) => [zoom, widthAt(stop)]));
}

function groundLayers(theme: Theme): LayerSpecification[] {
  const { land } = overviewPalettes[theme];
  const { water, residential, industrial, park, wood, grass } = streetPalettes[theme];
  const area = (id: string, colours: Record<string, string>): LayerSpecification => ({
    id,
    type: 'fill',
    ...from('area'),
    filter: kindIs(...Object.keys(colours)),
    paint: { 'fill-color': pick(KIND, colours, land) },
  });
  const coastWidth = growing(11, 0, 12.5, 14, 19, 160);
  return [
    {
      id: 'ground',
      type: 'fill',
      ...from('ground'),
      minzoom: 11,
      paint: { 'fill-color': land, 'fill-antialias': false, 'fill-opacity': growing(11, 0, 12.5, 1) },
    },
    area('land-use', { residential, industrial }),
    area('parks', { park, wood }),
    area('lawns', { grass }),
    // The sea has no outline in an extract, only a shore, which has the water on its right.
    {
      id: 'coast',
      type: 'line',
      ...from('water'),
      filter: kindIs('coast'),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': water, 'line-width': coastWidth, 'line-offset': growing(11, 0, 12.5, 7, 19, 80) },
    },
    {
      id: 'waterways',
      type: 'line',
      ...from('water'),
      filter: kindIs('river', 'stream'),
      layout: ROUND,
      paint: {
        'line-color': water,
        'line-width': growing(9, 0.8, 15, pick(KIND, { river: 9 }, 1.5), 19, pick(KIND, { river: 70 }, 8)),
      },
    },
    area('water', { water }),
    area('bridges', { bridge: land }),
  ];
}

function builtLayers(theme: Theme): LayerSpecification[] {
  const { road, roadEdge, main, mainEdge, highway, pedestrian, path, rail, building, buildingEdge } =
    streetPalettes[theme];
  const roads = {
    type: 'line',
    ...from('road'),
    filter: kindIs(...ROAD_KINDS),
    layout: { ...ROUND, 'line-sort-key': ['-', ['index-of', KIND, ['literal', ROAD_KINDS]]] },
  } satisfies Partial<LayerSpecification>;
  return [
    {
      id: 'paths',
      type: 'line',
      ...from('road'),
      filter: kindIs('path'),
      minzoom: 15,
      paint: { 'line-color': path, 'line-width': growing(15, 0.6, 19, 2.5), 'line-dasharray': [3, 2] },
    },
    {
      id: 'road-edges',
      ...roads,
      paint: {
        'line-color': pick(KIND, { highway: mainEdge, main: mainEdge }, roadEdge),
        'line-width': roadWidth(0.7),
      },
    },
    {
      id: 'roads',
      ...roads,
      paint: { 'line-color': pick(KIND, { highway, main, pedestrian }, road), 'line-width': roadWidth(0) },
    },
    {
      id: 'rails',
      type: 'line',
      ...from('road'),
      filter: kindIs('rail', 'tram'),
      paint: { 'line-color': rail, 'line-width': growing(10, 0.6, 19, pick(KIND, { rail: 4 }, 2)) },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...from('building'),
      paint: { 'fill-color': building, 'fill-outline-color': buildingEdge, 'fill-opacity': growing(13, 0.5, 15, 1) },
    },
  ];
}

/** The later a layer, the sooner its names get their room. */
function nameLayers(theme: Theme): LayerSpecification[] {
  const { streetName, houseNumber, parkName, waterName, water, metro, halo } = streetPalettes[theme];
  const { district } = overviewPalettes[theme];
  const names = (
    id: string,
    [layer, ...kinds]: [TileLayer, ...string[]],
    minzoom: number,
    colour: string | Expression,
    layout: SymbolLayerSpecification['layout'],
    haloColour: string = halo,
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    ...from(layer),
    filter: kindIs(...kinds),
    minzoom,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['Inter', 'sans-serif'], 'text-max-width': 8, ...layout },
    paint: { 'text-color': colour, 'text-halo-color': haloColour, 'text-halo-width': 1.3 },
  });
  const weighty = (weight: string): object => ({ 'text-font': [`Inter ${weight}`, 'Inter', 'sans-serif'] });
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 300, 'text-max-angle': 30 } as const;
  const stated: Expression = ['coalesce', ['get', 'colour'], ''];
  const lineColour: Expression = ['to-color', pick(stated, LINE_COLOURS, stated), metro];
  const sign = (kind: string, minzoom: number, radius: Expression): LayerSpecification => ({
    id: `${kind}-signs`,
    type: 'circle',
    ...from('metro'),
    filter: kindIs(kind),
    minzoom,
    paint: {
      'circle-color': lineColour,
      'circle-radius': radius,
      'circle-stroke-color': halo,
      'circle-stroke-width': 1.5,
    },
  });
  const letter = (kind: string, minzoom: number, size: number): LayerSpecification => ({
    ...names(`${kind}-letters`, ['metro', kind], minzoom, '', {
      ...weighty('Bold'),
      'text-field': METRO_LETTER,
      'text-size': size,
      'text-allow-overlap': true,
    }),
    paint: { 'text-color': '#ffffff' },
  });
  return [
    names('house-numbers', ['label', 'house'], 15, houseNumber, { 'text-size': growing(15, 10, 19, 14) }),
    names('area-names', ['label', 'park', 'wood', 'water'], 11, pick(KIND, { water: waterName }, parkName), {
      'text-size': 11.5,
    }),
    names(
      'river-names',
      ['water', 'river'],
      12,
      waterName,
      { ...alongLine, 'text-size': 11, 'text-letter-spacing': 0.06 },
      water,
    ),
    names('square-names', ['label', 'square'], 15, streetName, { 'text-size': 11 }),
    names('street-names', ['road', 'tertiary', 'street', 'pedestrian'], 13.5, streetName, {
      ...alongLine,
      'text-size': growing(14, 10, 18, 14),
    }),
    names('road-names', ['road', 'highway', 'main', 'secondary'], 12, streetName, {
      ...alongLine,
      ...weighty('Medium'),
      'text-size': growing(12, 10.5, 18, 15),
    }),
    {
      ...names('place-names', ['label', 'suburb', 'village'], 11, district, {
        ...weighty('Medium'),
        'text-size': growing(11, 11, 15, 14),
      }),
      maxzoom: 15,
    },
    sign('entrance', 15.5, growing(15.5, 5.5, 18, 7)),
    letter('entrance', 15.5, 7.5),
    sign('station', 11, growing(11, 3, 12.5, 8)),
    names('station-names', ['metro', 'station'], 12.5, streetName, {
      ...weighty('Semibold'),
      'text-size': growing(12.5, 11, 17, 13),
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 1.15,
      'text-justify': 'auto',
    }),
    letter('station', 12.5, 10),
  ];
}

/** The streets of the cities that the server has loaded. */
export function streetLayers(theme: Theme): LayerSpecification[] {
  return [...groundLayers(theme), ...builtLayers(theme), ...nameLayers(theme)];
}
