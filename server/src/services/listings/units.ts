// What a listing takes from its building. The building's own use cases are in `buildings`, a layer above.
import { MAX_UNITS, PLACE_FACTS, SHARED_FACTS, type BuildingFacts } from '#shared/buildings/building-facts';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import { changedFacts, EMPTY_FACTS, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import type { BuildingRow } from '../../shared/database/tables/buildings.ts';
import type { Work } from '../../shared/work.ts';
import { haveSameOwner, type Owned } from '../access/ownership.ts';

const NOT_OWN: Text = { en: 'Choose one of your own buildings', ru: 'Выберите одно из своих зданий' };
const FULL: Text = {
  en: `A building can have ${MAX_UNITS} units outside the archive`,
  ru: `В здании может быть не больше ${MAX_UNITS} помещений, не считая архива`,
};
const ELSEWHERE: Text = {
  en: 'A unit is where its building is. Change the building, or take the unit out of it',
  ru: 'Помещение находится там же, где здание. Измените здание или открепите помещение от него',
};

/** An edit that no curator has approved yet does not reach the units. */
export function factsForUnits({ approvedFacts, facts }: BuildingRow): BuildingFacts {
  return approvedFacts ?? facts;
}

export function sharedWithUnit(
  building: BuildingFacts,
  names: readonly (FactName & keyof BuildingFacts)[],
): Partial<ListingFacts> {
  return Object.fromEntries(names.map((name) => [name, building[name]]));
}

async function requireRoom({ tx }: Work, buildingId: string): Promise<void> {
  const units = tx.selectFrom('listings').where('buildingId', '=', buildingId).where('status', '<>', 'archived');
  const { count } = await units.select(tx.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (count >= MAX_UNITS) throw new Refusal('invalid', { fields: { buildingId: FULL } });
}

/** A listing that joins a building moves to it, and fills what it leaves empty from it. It cannot be moved after that. */
export async function placeInBuilding(
  work: Work,
  owner: Owned,
  before: ListingFacts,
  given: ListingFacts,
): Promise<ListingFacts & { buildingName: string | null }> {
  const facts = { ...given, unit: given.unit === '' ? null : given.unit };
  const { buildingId } = facts;
  if (buildingId === null) return { ...facts, buildingName: null };

  const building = await work.tx
    .selectFrom('buildings')
    .selectAll()
    .where('id', '=', buildingId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const isJoining = buildingId !== before.buildingId;
  if (!building || (isJoining && !haveSameOwner(building, owner)))
    throw new Refusal('invalid', { fields: { buildingId: NOT_OWN } });
  const shown = factsForUnits(building);
  const placed = { ...facts, ...sharedWithUnit(shown, PLACE_FACTS), buildingName: shown.name };
  if (!isJoining) {
    const isMoved = changedFacts(facts, placed).some((name) => name !== 'pointSource' && facts[name] !== before[name]);
    if (isMoved) throw new Refusal('invalid', { fields: { address: ELSEWHERE } });
    return placed;
  }

  await requireRoom(work, buildingId);
  const stated = changedFacts(EMPTY_FACTS, facts);
  const empty = SHARED_FACTS.filter((name) => !stated.includes(name));
  return { ...placed, ...sharedWithUnit(shown, empty) };
}
