import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import type { Feature, LineString, MultiPolygon, Point } from 'geojson';
import * as z from 'zod';
import type { Box } from '#shared/search/geometry';
import { codeOf } from '../../../utils/errors.ts';

export type Tags = Partial<Record<string, string>>;
export type OsmFeature = Feature<Point | LineString | MultiPolygon, Tags>;

const NOT_INSTALLED = [
  'loading a city needs the program osmium, which is not installed.',
  'Debian and Ubuntu: apt install osmium-tool. Fedora: dnf install osmium-tool. macOS: brew install osmium-tool',
].join('\n');

/** Without these lists every closed way would come twice, as a line and as an area. */
const EXPORT_RULES = {
  linear_tags: ['highway', 'railway', 'waterway', 'natural=coastline'],
  area_tags: [
    ...'building landuse leisure natural amenity shop office place boundary aeroway addr:housenumber'.split(' '),
    ...['waterway=riverbank', 'railway=station', 'man_made=bridge'],
  ],
  exclude_tags: ['source*', 'name:*', 'wiki*', 'contact:*', 'opening_hours', 'note', 'description', 'roof:*'],
};

const Corners = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const FileInfo = z.object({
  header: z.object({
    boxes: z.array(Corners),
    with_history: z.boolean(),
    option: z.record(z.string(), z.string()).default({}),
  }),
  data: z.object({
    timestamp: z.object({ last: z.string() }).optional(),
    objects_ordered: z.boolean(),
    multiple_versions: z.boolean().optional(),
  }),
});

export interface Extract {
  /** The area that the file claims to cover, if it says. */
  box: Box | undefined;
  dataDate: string | null;
  features: AsyncIterable<OsmFeature>;
}

/** The lines that osmium prints. Its failure comes after the last of them. */
async function* osmium(args: string[]): AsyncGenerator<string> {
  const child = spawn('osmium', args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(child, 'close');
  closed.catch(() => undefined);
  const complaint = text(child.stderr).catch(() => '');
  let rest = '';
  try {
    // Not readline, which also ends a line at U+2028, and a tag may hold that.
    for await (const chunk of child.stdout.setEncoding('utf8') as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = rest + (lines[0] ?? '');
      rest = lines.pop() ?? '';
      yield* lines.filter(Boolean);
    }
    await closed;
  } catch (cause) {
    throw codeOf(cause) === 'ENOENT' ? new Error(NOT_INSTALLED, { cause }) : cause;
  } finally {
    child.kill();
  }
  if (child.signalCode) throw new Error(`osmium was ended by ${child.signalCode}. Is there enough memory?`);
  if (child.exitCode !== 0) throw new Error(`the file is cut off or damaged: ${(await complaint).trim()}`);
  if (rest) yield rest;
}

export async function requireOsmium(): Promise<void> {
  await Array.fromAsync(osmium(['--version']));
}

/** By content, since a download or an export may be named anything. */
async function formatOf(file: string): Promise<string> {
  const start = (await buffer(createReadStream(file, { end: 1023 }))).toString('latin1');
  if (start.startsWith('OSMHeader', 6)) return 'osm.pbf';
  if (start.startsWith('BZh')) return 'osm.bz2';
  if (start.startsWith('\x1f\x8b')) return 'osm.gz';
  if (/<osm[\s>]/.test(start)) return 'osm';
  throw new Error('the file is not an OpenStreetMap extract (.osm.pbf or .osm)');
}

/** Publishers that strip the times of edits leave them at 1970. */
function dayOf(...times: (string | undefined)[]): string | null {
  return times.find((time) => time && time > '2004')?.slice(0, 10) ?? null;
}

async function* featuresOf(lines: AsyncIterable<string>): AsyncGenerator<OsmFeature> {
  for await (const line of lines) yield JSON.parse(line) as OsmFeature;
}

/** Reads the file through once, to refuse a bad one early. Its path must be absolute. */
export async function openExtract(file: string, scratch: string): Promise<Extract> {
  const run = (...args: string[]): Promise<string[]> => Array.fromAsync(osmium(args));
  // `osmium export` goes by the name, whatever `--input-format` says.
  let input = join(scratch, `extract.${await formatOf(file)}`);
  await symlink(file, input);
  const { header, data } = FileInfo.parse(JSON.parse((await run('fileinfo', '--extended', '--json', input)).join('')));
  if (header.with_history || data.multiple_versions) throw new Error('the file holds a history of edits, not a map');
  if (!data.objects_ordered) {
    const sorted = join(scratch, 'sorted.osm.pbf');
    await run('sort', '--output', sorted, input);
    input = sorted;
  }
  const rules = join(scratch, 'export.json');
  await writeFile(rules, JSON.stringify(EXPORT_RULES));
  const format = ['--output-format', 'geojsonseq', '--format-option', 'print_record_separator=false'];
  return {
    box: header.boxes[0],
    dataDate: dayOf(header.option.osmosis_replication_timestamp, data.timestamp?.last),
    features: featuresOf(osmium(['export', '--config', rules, ...format, input])),
  };
}
