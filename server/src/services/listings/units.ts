// What a listing takes from its building. The building's own use cases are in `buildings`, a layer above.
import { MAX_UNITS, PLACE_FACTS, SHARED_FACTS, type BuildingFacts } from '#shared/buildings/building-facts';
import { found, Refusal } from '#shared/http/refusal';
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

type Placed = ListingFacts & { buildingName: string | null };

function apart(given: ListingFacts): Placed {
  return { ...given, unit: given.unit === '' ? null : given.unit, buildingName: null };
}

function movedTo(building: BuildingFacts, facts: ListingFacts): Placed {
  return { ...facts, ...sharedWithUnit(building, PLACE_FACTS), buildingName: building.name };
}

/** Without `owner`, it may be anybody's. */
async function lockBuilding({ tx }: Work, id: string, owner?: Owned): Promise<BuildingFacts> {
  const building = await tx
    .selectFrom('buildings')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!building || (owner && !haveSameOwner(building, owner)))
    throw new Refusal('invalid', { fields: { buildingId: NOT_OWN } });
  return factsForUnits(building);
}

async function requireRoom({ tx }: Work, buildingId: string, joiningCount: number): Promise<void> {
  const units = tx.selectFrom('listings').where('buildingId', '=', buildingId).where('status', '<>', 'archived');
  const { count } = await units.select(tx.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (count + joiningCount > MAX_UNITS) throw new Refusal('invalid', { fields: { buildingId: FULL } });
}

/** A listing that joins a building moves to it, and fills what it leaves empty from it. */
export async function joinBuildings(work: Work, owner: Owned, all: ListingFacts[]): Promise<Placed[]> {
  const buildings = new Map<string | null, BuildingFacts>();
  for (const [id, joining] of Map.groupBy(all, ({ buildingId }) => buildingId)) {
    if (id === null) continue;
    buildings.set(id, await lockBuilding(work, id, owner));
    await requireRoom(work, id, joining.length);
  }
  return all.map(apart).map((facts) => {
    const building = buildings.get(facts.buildingId);
    if (!building) return facts;
    const stated = changedFacts(EMPTY_FACTS, facts);
    const empty = SHARED_FACTS.filter((name) => !stated.includes(name));
    return { ...movedTo(building, facts), ...sharedWithUnit(building, empty) };
  });
}

/** An edit may take a listing into a building or out of it, and cannot move a unit away from its building. */
export async function placeInBuilding(work: Work, before: ListingFacts & Owned, given: ListingFacts): Promise<Placed> {
  const facts = apart(given);
  const { buildingId } = facts;
  if (buildingId === null) return facts;
  if (buildingId !== before.buildingId) return found((await joinBuildings(work, before, [facts]))[0]);

  const placed = movedTo(await lockBuilding(work, buildingId), facts);
  const isMoved = changedFacts(facts, placed).some((name) => name !== 'pointSource' && facts[name] !== before[name]);
  if (isMoved) throw new Refusal('invalid', { fields: { address: ELSEWHERE } });
  return placed;
}
