import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { CitySummary } from '../../../shared/database/tables/city.ts';
import { writeArchive, type Entry } from '../../../utils/archive.ts';
import { boxOfPositions } from '../../../utils/area-index.ts';
import { RECORDS, type Boundary, type CityRecords, type Neighbour } from '../records.ts';
import { mapFeaturesOf } from './map-features.ts';
import { TileCutter } from './tile-cutter.ts';
import { HomeCollector } from './homes.ts';
import { neighbourOf, withoutRepeats } from './neighbours.ts';
import { openExtract, type OsmFeature } from './osmium.ts';
import { shapeOf, type Shape } from './shapes.ts';
import { StationCollector } from './stations.ts';
import { StreetCollector } from './streets.ts';

export interface CityProgress {
  step: string;
  done?: number;
  total?: number;
}

/** An extract made ready to store. */
export interface PackedCity {
  /** An archive of the rows of `city_pieces`. */
  archive: string;
  summary: CitySummary;
}

export interface Packing {
  /** An empty folder, which the caller removes. */
  scratch: string;
  report: (progress: CityProgress) => void;
}

/** A server parses one piece between two requests. */
const PIECE_CHARACTERS = 250_000;
const REPORT_EVERY = 10_000;
const BOUNDARY_LEVELS = [4, 5, 6, 8, 9];

function boundaryOf({ tags, geometry }: Shape): Boundary | undefined {
  const { boundary, name, admin_level } = tags;
  const level = Number(admin_level);
  if (boundary !== 'administrative' || !name || !BOUNDARY_LEVELS.includes(level)) return undefined;
  return geometry.type === 'MultiPolygon' ? { name, level, rings: geometry.coordinates.flat() } : undefined;
}

async function collect(
  features: AsyncIterable<OsmFeature>,
  cutter: TileCutter,
  { report }: Packing,
): Promise<CityRecords> {
  const [streets, stations, homes] = [new StreetCollector(), new StationCollector(), new HomeCollector()];
  const neighbours: Neighbour[] = [];
  const boundaries: Boundary[] = [];
  let done = 0;
  for await (const feature of features) {
    if (done++ % REPORT_EVERY === 0) report({ step: 'Reading the map', done });
    const shape = shapeOf(feature);
    for (const collector of [streets, stations, homes]) collector.add(shape);
    for (const drawn of mapFeaturesOf(shape)) cutter.add(drawn);
    const [neighbour, boundary] = [neighbourOf(shape), boundaryOf(shape)];
    if (neighbour) neighbours.push(neighbour);
    if (boundary) boundaries.push(boundary);
  }
  report({ step: 'Sorting the houses' });
  return {
    streets: streets.finish(),
    entrances: stations.finish(),
    neighbours: withoutRepeats(neighbours),
    blocks: homes.finish(),
    boundaries,
  };
}

function* recordPieces(records: CityRecords): Generator<Entry> {
  for (const [kind, items] of Object.entries(records) as [string, object[]][]) {
    let text = '';
    for (const [at, item] of items.entries()) {
      text += `,${JSON.stringify(item)}`;
      if (text.length < PIECE_CHARACTERS && at < items.length - 1) continue;
      yield { name: `${RECORDS}/${kind}/${at}`, content: gzipSync(`[${text.slice(1)}]`) };
      text = '';
    }
  }
}

function* positionsIn({ streets }: CityRecords): Generator<number[]> {
  for (const street of streets) {
    yield [street.lon, street.lat];
    for (const [, lat, lon] of street.houses) yield [lon, lat];
  }
}

/** Does the heavy part of a load, with no database, so a command can do it beside a running server. */
export async function packCity(file: string, packing: Packing): Promise<PackedCity> {
  const { scratch, report } = packing;
  report({ step: 'Checking the file' });
  const extract = await openExtract(file, scratch);
  const cutter = new TileCutter(scratch, extract.box);
  const records = await collect(extract.features, cutter, packing);
  // Roads come after all the nodes, so a file that ends early between two blocks has shops and no roads.
  if (records.streets.length === 0 || !cutter.hasRoads)
    throw new Error('the file has no streets: it is cut off, or not a town');

  const summary: CitySummary = {
    box: extract.box ?? boxOfPositions(positionsIn(records)),
    dataDate: extract.dataDate,
    houses: records.streets.reduce((sum, { houses }) => sum + houses.length, 0),
    stations: new Set(records.entrances.map(({ station }) => station)).size,
    tiles: 0,
  };
  async function* pieces(): AsyncGenerator<Entry> {
    yield* recordPieces(records);
    let done = 0;
    const onSheet = (): void => report({ step: 'Drawing the map', done: ++done, total: cutter.sheetCount });
    for await (const tile of cutter.cut(summary.box, onSheet)) {
      summary.tiles++;
      yield tile;
    }
  }
  const archive = join(scratch, 'city.tar.gz');
  await writeArchive(archive, pieces());
  return { archive, summary };
}
