import type {
  ExpressionSpecification,
  LayerSpecification,
  Map as LibraryMap,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { TILE_ZOOMS } from '#shared/city/street-map';
import { footprintLayer, footprintSources } from './footprints';
import type { MapLook } from './map-library';
import { overviewPalettes } from './overview-palette';
import { streetLayers, STREETS } from './street-layers';

type Palette = Record<keyof typeof overviewPalettes.light, string>;

const source = 'overview';
const GRID_PX = 64;

const kind = (name: string): ExpressionSpecification => ['==', ['get', 'kind'], name];
const byZoom = (...stops: number[]): ExpressionSpecification => ['interpolate', ['linear'], ['zoom'], ...stops];
const isDue: ExpressionSpecification = ['>=', ['zoom'], ['get', 'from']];

function gridImage(colour: string): ImageData {
  const context = new OffscreenCanvas(GRID_PX, GRID_PX).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = colour;
  context.fillRect(0, 0, GRID_PX, 1);
  context.fillRect(0, 1, 1, GRID_PX);
  return context.getImageData(0, 0, GRID_PX, GRID_PX);
}

/** Close up the overview has no streets, and squared paper shows that the map moves. */
export function addGridImages(map: LibraryMap): void {
  for (const [theme, { grid }] of Object.entries(overviewPalettes)) {
    if (!map.hasImage(`grid-${theme}`)) map.addImage(`grid-${theme}`, gridImage(grid));
  }
}

/** Shores are good to about a kilometre and inland waters to several, so each fades before it would mislead. */
function groundLayers({ water, land, builtUp, border }: Palette): LayerSpecification[] {
  const sea: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 11, water, 12.5, land];
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': sea } },
    { id: 'land', type: 'fill', source, filter: kind('land'), paint: { 'fill-color': land } },
    { id: 'cities', type: 'fill', source, filter: kind('city'), minzoom: 5, paint: { 'fill-color': builtUp } },
    {
      id: 'lakes',
      type: 'fill',
      source,
      filter: kind('lake'),
      paint: { 'fill-color': water, 'fill-opacity': byZoom(8, 1, 9.5, 0) },
    },
    {
      id: 'rivers',
      type: 'line',
      source,
      filter: kind('river'),
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': water, 'line-width': byZoom(2, 0.5, 8, 3), 'line-opacity': byZoom(8, 1, 9.5, 0) },
    },
    {
      id: 'borders',
      type: 'line',
      source,
      filter: kind('border'),
      maxzoom: 11,
      paint: { 'line-color': border, 'line-width': byZoom(2, 0.5, 8, 1.5), 'line-dasharray': [3, 2] },
    },
  ];
}

/** Rings and districts stand in for streets, so they keep out of the loaded cities. */
function awayFrom(streets: MapLook['streets']): ExpressionSpecification | true {
  if (!streets) return true;
  const coordinates = streets.boxes.map(([west, south, east, north]) => [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ]);
  return ['>', ['distance', { type: 'MultiPolygon', coordinates }], 0];
}

function streetSource({ tiles, boxes }: NonNullable<MapLook['streets']>): SourceSpecification {
  const side = (at: number): number[] => boxes.map((box) => box[at] ?? 0);
  return {
    type: 'vector',
    tiles: [tiles],
    minzoom: TILE_ZOOMS.min,
    maxzoom: TILE_ZOOMS.max,
    bounds: [Math.min(...side(0)), Math.min(...side(1)), Math.max(...side(2)), Math.max(...side(3))],
    attribution:
      '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener">© OpenStreetMap contributors</a>',
  };
}

function townLayers({ isDark, language, streets }: MapLook): LayerSpecification[] {
  const theme = isDark ? 'dark' : 'light';
  const { land, ring, town, district } = overviewPalettes[theme];
  const fromCentre = language === 'ru' ? ' км от центра' : ' km from centre';
  const isAway = awayFrom(streets);
  const text = (colour: string): object => ({ 'text-color': colour, 'text-halo-color': land, 'text-halo-width': 1.2 });
  const font = { 'text-font': ['Inter', 'sans-serif'], 'text-padding': 10 };
  return [
    {
      id: 'rings',
      type: 'line',
      source,
      filter: ['all', kind('ring'), ['any', ['>=', ['zoom'], 11], ['>=', ['get', 'km'], 5]], isAway],
      minzoom: 8,
      paint: { 'line-color': ring, 'line-width': byZoom(8, 1, 13, 4) },
    },
    {
      id: 'ring-names',
      type: 'symbol',
      source,
      filter: ['all', kind('ring'), isAway],
      minzoom: 10,
      layout: {
        ...font,
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-field': ['concat', ['get', 'km'], fromCentre],
        'text-size': 11,
      },
      paint: text(district),
    },
    {
      id: 'districts',
      type: 'symbol',
      source,
      filter: ['all', kind('district'), isAway],
      minzoom: 9.5,
      layout: { ...font, 'text-field': ['get', 'name'], 'text-size': byZoom(10, 11, 14, 14) },
      paint: text(district),
    },
    ...(streets ? streetLayers(theme) : []),
    {
      id: 'towns',
      type: 'symbol',
      source,
      filter: ['all', kind('town'), isDue, ['any', ['<', ['zoom'], 13], isAway]],
      layout: {
        ...font,
        'text-field': ['get', 'name'],
        'text-size': ['step', ['get', 'population'], 12, 250_000, 13, 1_000_000, 15],
        // On the town, or else under or over the markers.
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': ['step', ['get', 'population'], 2.3, 250_000, 2.1, 1_000_000, 1.85],
        'text-padding': 4,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: text(town),
    },
  ];
}

/** The map that needs no outside service. `scripts/reference-data` makes its data. */
export function overviewStyle(look: MapLook): StyleSpecification {
  const theme = look.isDark ? 'dark' : 'light';
  const data = new URL('map/overview.json', document.baseURI).href;
  return {
    version: 8,
    sources: {
      [source]: { type: 'geojson', data, maxzoom: 12, attribution: 'Natural Earth, © GeoNames' },
      ...(look.streets && { [STREETS]: streetSource(look.streets) }),
      ...footprintSources,
    },
    layers: [
      ...groundLayers(overviewPalettes[theme]),
      { id: 'grid', type: 'background', minzoom: 11, paint: { 'background-pattern': `grid-${theme}` } },
      ...townLayers(look),
      footprintLayer,
    ],
  };
}
