import type { Building, BuildingSummary } from '#shared/buildings/building';
import { buildingWorkflow } from '#shared/buildings/building-workflow';
import type { BuildingReturn } from '#shared/buildings/buildings-api';
import { Refusal } from '#shared/http/refusal';
import { takeStep } from '#shared/workflow/take-step';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { BuildingRow } from '../../shared/database/tables/buildings.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { recipientsOf, requireRole } from '../access/ownership.ts';
import { holdFiles, releaseFiles } from '../files/file-uses.ts';
import { factsForUnits } from '../listings/units.ts';
import { notify } from '../notifications/notify.ts';
import {
  lockVisibleBuilding,
  presentBuilding,
  requireBuildingRevision,
  saveBuilding,
  summaryOf,
  workflowRoles,
  type WithUnits,
} from './building-rows.ts';
import { passToUnits } from './following.ts';

async function publish(
  work: Work,
  curator: Actor,
  building: BuildingRow,
  action: 'approve' | 'approve_with_unit',
): Promise<BuildingRow> {
  const { to } = takeStep(buildingWorkflow, action, building.status, workflowRoles(building, curator));
  const holding = { holder: 'approved_building', holderId: building.id } as const;
  await releaseFiles(work, holding);
  await holdFiles(work, holding, building.facts.photos);
  await passToUnits(work, building.id, factsForUnits(building), building.facts);
  return saveBuilding(work, building, { status: to, approvedFacts: JSON.stringify(building.facts) });
}

function newBuildingRow(db: Database, { buildingId }: ListingRow, lock: boolean): Promise<BuildingRow | undefined> {
  if (buildingId === null) return Promise.resolve(undefined);
  return db
    .selectFrom('buildings')
    .selectAll()
    .where((row) => row.and({ id: buildingId, status: 'draft' }))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

/** The building that would be approved together with this unit. */
export async function newBuildingOf(db: Database, unit: ListingRow): Promise<BuildingSummary | null> {
  const building = await newBuildingRow(db, unit, false);
  return building ? summaryOf(building) : null;
}

/** A caller that names no revision is taken to have seen the building as it was when the unit was submitted. */
export async function approveWithUnit(work: Work, curator: Actor, unit: ListingRow, revision?: number): Promise<void> {
  const building = await newBuildingRow(work.tx, unit, true);
  if (!building) return;
  if (revision !== undefined) requireBuildingRevision(building, revision);
  else if (building.editedAt > (unit.submittedAt ?? '')) throw new Refusal('stale_building');
  await publish(work, curator, building, 'approve_with_unit');
}

async function lockChanges(work: Work, curator: Actor, id: string, revision: number): Promise<WithUnits> {
  const whole = await lockVisibleBuilding(work, curator, id);
  requireRole(whole.building, curator, 'curator');
  requireBuildingRevision(whole.building, revision);
  if (whole.building.status !== 'in_review') throw new Refusal('stale_building');
  return whole;
}

function tellOwner(work: Work, curator: Actor, building: BuildingRow): Promise<void> {
  return notify(work, {
    kind: building.status === 'published' ? 'building_approved' : 'building_returned',
    to: recipientsOf(building),
    by: curator.id,
    buildingId: building.id,
    title: building.facts.name,
    note: building.curatorRemark ?? undefined,
  });
}

export async function approveBuilding(work: Work, curator: Actor, id: string, revision: number): Promise<Building> {
  const { building, units } = await lockChanges(work, curator, id, revision);
  const published = await publish(work, curator, building, 'approve');
  await tellOwner(work, curator, published);
  return presentBuilding({ building: published, units }, curator);
}

export async function returnBuilding(
  work: Work,
  curator: Actor,
  id: string,
  { revision, remark }: BuildingReturn,
): Promise<Building> {
  const { building, units } = await lockChanges(work, curator, id, revision);
  const { to } = takeStep(buildingWorkflow, 'return', building.status, ['curator']);
  const returned = await saveBuilding(work, building, { status: to, curatorRemark: remark });
  await tellOwner(work, curator, returned);
  return presentBuilding({ building: returned, units }, curator);
}
