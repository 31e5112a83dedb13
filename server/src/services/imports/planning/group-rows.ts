import { BuildingFacts, MAX_UNITS, type NewBuilding } from '#shared/buildings/building-facts';
import type { ImportSummary } from '#shared/imports/import';
import { nameKey } from '#shared/language/words';
import { shortened } from '../../../utils/plain-text.ts';
import { unhurried } from '../../../utils/unhurried.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { serviceAreaProblems } from '../../listings/submission-check.ts';
import type { FileRow } from '../rows/file-row.ts';
import { addressKey } from './identity.ts';
import { isElsewhere } from './likeness.ts';
import type { AreaSettings } from './row-needs.ts';

export interface KnownBuilding {
  id: string;
  companyId: string | null;
  facts: BuildingFacts;
}

/** The building that a row's listing joins. One without an id is made with its first unit. */
export interface Joining {
  building: { id?: string; facts: NewBuilding };
  /** For a row that states none. */
  unit?: string;
}

/** A row that would make a listing, or that is a listing which stands alone. */
export interface Candidate {
  row: FileRow;
  listing: KnownListing | undefined;
}

interface Scope {
  settings: AreaSettings;
  /** Of the holder that the new listings get. */
  buildings: KnownBuilding[];
  listings: KnownListing[];
  byAddress: boolean;
}

const UNIT_WORD = String.raw`(?:офис|оф|помещение|пом|кабинет|каб|блок|бокс|секция)\.? ?(?:№ ?)?`;
const UNIT_NAME = String.raw`([а-яa-z]?-?\d{1,4}(?:-?[а-яa-z]|[./-]\d{1,3})?)`;
const UNIT_IN_ADDRESS = new RegExp(`[, ]+${UNIT_WORD}${UNIT_NAME}$`, 'i');
/** «Офис 405», but not «Офис 45 м²» or «Офис 1 200 кв. м». */
const UNIT_IN_TITLE = new RegExp(
  String.raw`^${UNIT_WORD}${UNIT_NAME}(?<!м)(?=$|[ ,])(?!,\d| \d| ?(?:м|кв|эт|раб))`,
  'i',
);

const houseOf = (address = ''): string => address.replace(UNIT_IN_ADDRESS, '');

/** An address without a house number may be a whole street. */
function placeKey({ address, city }: FileRow['facts']): string | undefined {
  const house = houseOf(address);
  return city && /\d/.test(house) ? addressKey({ address: house, city }) : undefined;
}

/** Rows that share an entry in a portal's directory are in one place, however their addresses are spelt. */
async function byPlace(candidates: Candidate[]): Promise<Map<string | undefined, Candidate[]>> {
  const placeOfRef = new Map<string, string | undefined>();
  const places = await unhurried(candidates, ({ row }) => {
    const ref = row.building?.ref;
    const place = (ref && placeOfRef.get(ref)) ?? placeKey(row.facts);
    if (ref) placeOfRef.set(ref, place);
    return place;
  });
  return Map.groupBy(candidates, (_, index) => places[index]);
}

/** One address may have several named buildings, and then a row that names none is in neither. */
function byName(here: Candidate[], known: KnownBuilding[]): [Candidate[], KnownBuilding | undefined][] {
  const nameOf = ({ row }: Candidate): string => nameKey(row.building?.name ?? '');
  if (known.length <= 1 && new Set(here.map(nameOf).filter(Boolean)).size <= 1) return [[here, known[0]]];
  return [...Map.groupBy(here, nameOf)]
    .filter(([name]) => name)
    .map(([name, members]) => [members, known.find(({ facts }) => nameKey(facts.name) === name)]);
}

/** A building needs a point, so rows that have none make none. */
function buildingFrom(members: Candidate[], settings: AreaSettings): Joining['building'] | undefined {
  const name = members.find(({ row }) => row.building?.name)?.row.building?.name;
  for (const { row, listing } of members) {
    const { address, city, lat, lon, pointSource = 'manual' } = listing?.lat == null ? row.facts : listing;
    if (!address || !city || lat == null || lon == null || serviceAreaProblems(settings, { lat, lon }).address)
      continue;
    const place = { address: houseOf(address), city, lat, lon, pointSource };
    return {
      facts: { ...place, name: shortened(name ?? place.address, BuildingFacts.shape.name.maxLength ?? Infinity) },
    };
  }
  return undefined;
}

/** Only a name keeps a unit from being flagged as its neighbour's copy, so one that has none gets the next free number. */
function unitNames(members: Candidate[], neighbours: KnownListing[]): (string | undefined)[] {
  const stated = members.map(({ row, listing }) => row.facts.unit ?? listing?.unit);
  const taken = new Set([...stated, ...neighbours.map(({ unit }) => unit)]);
  const claim = (name: string | undefined): string | undefined => {
    if (name === undefined || taken.has(name)) return undefined;
    taken.add(name);
    return name;
  };
  const found = members.map(({ row: { facts } }, place) =>
    stated[place]
      ? undefined
      : claim((UNIT_IN_ADDRESS.exec(facts.address ?? '') ?? UNIT_IN_TITLE.exec(facts.title ?? ''))?.[1]),
  );
  let number = 0;
  return found.map((name, place) => {
    if (stated[place] || name) return name;
    while (taken.has(String(++number)));
    return String(number);
  });
}

/**
 * New rows join the owner's building at their address, or make one if the file names it for two of them. Rows that
 * only share an address, and listings that already stand alone, are grouped when the owner asks.
 */
export async function groupRows(
  candidates: Candidate[],
  { settings, buildings, listings, byAddress }: Scope,
): Promise<{ joiningOf: Map<FileRow, Joining> } & Pick<ImportSummary, 'groupable'>> {
  const knownAt = Map.groupBy(buildings, ({ facts }) => placeKey(facts));
  const unitsOf = Map.groupBy(listings, ({ buildingId }) => buildingId);
  const joiningOf = new Map<FileRow, Joining>();
  const groupable = { rowCount: 0, buildingCount: 0 };

  await unhurried([...(await byPlace(candidates))], ([place, here]) => {
    for (const [members, known] of place ? byName(here, knownAt.get(place) ?? []) : []) {
      const fewest = known ? 1 : 2;
      const building = known ?? (members.length >= fewest ? buildingFrom(members, settings) : undefined);
      if (!building) continue;
      const neighbours = (known && unitsOf.get(known.id)?.filter(({ status }) => status !== 'archived')) ?? [];
      const all = members
        .filter(({ row }) => !isElsewhere(row.facts, building.facts))
        .slice(0, MAX_UNITS - neighbours.length);
      if (all.length < fewest) continue;
      const sure = all.filter(({ row, listing }) => !listing && (known ?? row.building));
      const unasked = sure.length >= fewest ? sure : [];
      groupable.rowCount += all.length - unasked.length;
      groupable.buildingCount += Number(all.length > unasked.length);

      const joining = byAddress ? all : unasked;
      const units = unitNames(joining, neighbours);
      const { name, address, city, lat, lon, pointSource } = building.facts;
      const brief = { id: building.id, facts: { name, address, city, lat, lon, pointSource } };
      for (const [index, { row }] of joining.entries()) joiningOf.set(row, { building: brief, unit: units[index] });
    }
  });
  return { joiningOf, groupable: groupable.rowCount > 0 ? groupable : undefined };
}
