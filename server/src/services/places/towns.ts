import { readFileSync } from 'node:fs';
import type { Point } from '#shared/search/geometry';
import { nameKey, wordsOf } from '#shared/language/words';
import { generatedFile } from './generated-file.ts';
import { townRadiusKm, type Town } from './town.ts';

interface Entry {
  town: Town;
  names: string[];
  radiusSquared: number;
}

const SETTLEMENT_WORD = /^(г|гор|город|пгт|рп|пос|п|поселок|с|село|д|дер|деревня|ст ца|станица) | г$/;
const REGION_WORD = /^(обл|область|респ|республика|край|ао|автономный|автономная|округ|г|город)$/;

const plainName = (typed: string): string => nameKey(typed).replace(SETTLEMENT_WORD, '');

let entries: Entry[] | undefined;

/** Largest first. */
function allEntries(): Entry[] {
  return (entries ??= (JSON.parse(readFileSync(generatedFile('towns.json'), 'utf8')) as Town[]).map((town) => ({
    town,
    names: [town.name, town.latinName].map(plainName).filter(Boolean),
    radiusSquared: townRadiusKm(town) ** 2,
  })));
}

/** Distance is counted in each town's own radii, so Moscow's outskirts are Moscow and not the nearest village. */
export function nearestTown({ lat, lon }: Point): Town {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  let nearest: { town?: Town; remoteness: number } = { remoteness: Infinity };
  for (const { town, radiusSquared } of allEntries()) {
    const lonGap = Math.abs(town.lon - lon);
    const [north, east] = [town.lat - lat, Math.min(lonGap, 360 - lonGap) * lonScale];
    const remoteness = (north * north + east * east) / radiusSquared;
    if (remoteness < nearest.remoteness) nearest = { town, remoteness };
  }
  if (!nearest.town) throw new Error('The list of towns is empty');
  return nearest.town;
}

let byName: Map<string, Town[]> | undefined;

export function townsNamed(name: string): Town[] {
  if (!byName) {
    byName = new Map();
    for (const { town, names } of allEntries()) {
      for (const key of names) byName.set(key, [...(byName.get(key) ?? []), town]);
    }
  }
  return byName.get(plainName(name)) ?? [];
}

export const allTowns = (): Town[] => allEntries().map(({ town }) => town);

export const allRegions = (): string[] => [...new Set(allTowns().map(({ region }) => region))];

/** The words that tell a region from the others. */
export const regionWordsOf = (region: string): string[] => wordsOf(region).filter((word) => !REGION_WORD.test(word));

/** Takes «г. Орёл», «орел» or «Orel». Of several namesakes: the one in `region`, or else the largest. */
export function findTown(name: string, region?: string | null): Town | undefined {
  const namesakes = townsNamed(name);
  const regionWords = regionWordsOf(region ?? '');
  return namesakes.find((town) => wordsOf(town.region).some((word) => regionWords.includes(word))) ?? namesakes[0];
}

/** Towns with exactly this name, then those whose name begins so; the largest first. */
export function townsStartingWith(typed: string): Town[] {
  const start = plainName(typed);
  if (!start) return [];
  const begun = allEntries().filter(({ names }) => names.some((name) => name.startsWith(start)));
  return [...new Set([...townsNamed(typed), ...begun.map(({ town }) => town)])];
}
