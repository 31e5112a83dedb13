import { sql, type Updateable } from 'kysely';
import type { Building, BuildingSummary, BuildingUnit } from '#shared/buildings/building';
import type { BuildingFacts } from '#shared/buildings/building-facts';
import { buildingWorkflow, type BuildingAction } from '#shared/buildings/building-workflow';
import { Refusal } from '#shared/http/refusal';
import { MAX_PHOTOS } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { BuildingRow } from '../../shared/database/tables/buildings.ts';
import type { Work } from '../../shared/work.ts';
import { buildingVisibleTo, isUnitVisibleTo } from '../access/building-access.ts';
import { isOnOwningSide, OWNER_COLUMNS, rolesIn, watchersOf, type Owned } from '../access/ownership.ts';
import { factsForUnits } from '../listings/units.ts';
import { announce } from '../live/announce.ts';

/** A building with its units outside the archive, by floor. */
export interface WithUnits {
  building: BuildingRow;
  units: (Omit<BuildingUnit, 'isMatch'> & Owned & { cover: string | null })[];
}

async function readVisible(db: Database, actor: Actor | null, id: string, lock: boolean): Promise<WithUnits> {
  const row = await db
    .selectFrom('buildings')
    .selectAll()
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  const units = await db
    .selectFrom('listings')
    .select(['id', 'status', 'unit', 'type', 'dealKind', 'floor', 'areaM2', 'minAreaM2', 'price', 'pricePerM2'])
    .select(['availableFrom', sql<string | null>`photos[1]`.as('cover'), ...OWNER_COLUMNS])
    .where('buildingId', '=', id)
    .where('status', '<>', 'archived')
    .orderBy('floor')
    .orderBy('areaM2')
    .orderBy('id')
    .execute();
  return { building: buildingVisibleTo(actor, row, units), units };
}

export function findVisibleBuilding(db: Database, actor: Actor | null, id: string): Promise<WithUnits> {
  return readVisible(db, actor, id, false);
}

export function lockVisibleBuilding({ tx }: Work, actor: Actor, id: string): Promise<WithUnits> {
  return readVisible(tx, actor, id, true);
}

export function requireBuildingRevision(building: BuildingRow, revision: number): void {
  if (building.revision !== revision) throw new Refusal('stale_building');
}

export function announceBuilding({ tx }: Work, building: BuildingRow): Promise<void> {
  return announce(tx, { ...watchersOf(building), curators: true }, { topic: 'listing', buildingId: building.id });
}

export async function saveBuilding(
  work: Work,
  building: BuildingRow,
  update: Updateable<Tables['buildings']>,
): Promise<BuildingRow> {
  await announceBuilding(work, building);
  return work.tx
    .updateTable('buildings')
    .set(update)
    .where('id', '=', building.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The roles that the workflow knows. */
export function workflowRoles(building: BuildingRow, actor: Actor | null): ('owner' | 'curator')[] {
  const roles: readonly string[] = rolesIn(building, actor);
  return (['owner', 'curator'] as const).filter((role) => roles.includes(role));
}

function actionsOn({ building, units }: WithUnits, actor: Actor | null): BuildingAction[] {
  const roles = workflowRoles(building, actor);
  const steps = buildingWorkflow.actions(building.status, roles);
  const actions: BuildingAction[] = steps.filter((step) => step !== 'revise' && step !== 'approve_with_unit');
  if (isOnOwningSide(building, actor)) actions.push('add_unit');
  if (roles.includes('owner')) actions.push('edit');
  if (roles.includes('owner') && units.length === 0) actions.push('delete');
  return actions;
}

/** For those who may see its facts as last edited. */
export function summaryOf({ facts, id, companyId, status, revision, editedAt }: BuildingRow): BuildingSummary {
  return { ...facts, id, companyId, status, revision, editedAt };
}

/** A building that came from an import has no photos of its own, so its published units lend it their covers. */
function publicFacts({ building, units }: WithUnits): BuildingFacts {
  const facts = factsForUnits(building);
  if (facts.photos.length > 0) return facts;
  const covers = units.flatMap(({ status, cover }) => (status === 'published' && cover ? [cover] : []));
  return { ...facts, photos: [...new Set(covers)].slice(0, MAX_PHOTOS) };
}

/** A building as this viewer gets it. Without `matching`, every published unit matches. */
export function presentBuilding(whole: WithUnits, actor: Actor | null, matching?: ReadonlySet<string>): Building {
  const { building } = whole;
  const units = whole.units
    .filter((unit) => isUnitVisibleTo(actor, unit))
    .map((unit) => ({ ...unit, isMatch: matching?.has(unit.id) ?? unit.status === 'published' }))
    .toSorted((one, other) => Number(other.isMatch) - Number(one.isMatch));
  const common = { ...summaryOf(building), units, actions: actionsOn(whole, actor) };
  if (rolesIn(building, actor).length === 0)
    return { ...common, ...publicFacts(whole), status: 'published', approvedFacts: null, curatorRemark: null };
  const approvedFacts = building.status === 'published' ? null : building.approvedFacts;
  return { ...common, approvedFacts, curatorRemark: building.curatorRemark };
}
