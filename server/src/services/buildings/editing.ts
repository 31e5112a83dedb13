import type { Building } from '#shared/buildings/building';
import {
  changedBuildingFacts,
  UNSTATED_BUILDING_FACTS,
  type BuildingFacts,
  type NewBuilding,
} from '#shared/buildings/building-facts';
import { buildingWorkflow } from '#shared/buildings/building-workflow';
import type { BuildingChange } from '#shared/buildings/buildings-api';
import { Refusal } from '#shared/http/refusal';
import { takeStep } from '#shared/workflow/take-step';
import type { Actor } from '../../shared/actor.ts';
import type { BuildingRow } from '../../shared/database/tables/buildings.ts';
import type { Work } from '../../shared/work.ts';
import { holdMembership } from '../access/membership.ts';
import { requireRole } from '../access/ownership.ts';
import { releaseFiles } from '../files/file-uses.ts';
import { holdPictures } from '../listings/listing-photos.ts';
import { serviceAreaProblems } from '../listings/submission-check.ts';
import { factsForUnits } from '../listings/units.ts';
import {
  announceBuilding,
  lockVisibleBuilding,
  presentBuilding,
  requireBuildingRevision,
  saveBuilding,
  type WithUnits,
} from './building-rows.ts';
import { passToUnits } from './following.ts';

function requireInServiceArea({ settings }: Work, facts: BuildingFacts): void {
  const fields = serviceAreaProblems(settings, facts);
  if (fields.address) throw new Refusal('invalid', { fields });
}

function holdPhotos(work: Work, building: BuildingRow, before: string[]): Promise<void> {
  return holdPictures(work, { ...building, photos: building.facts.photos, floorPlan: null }, before, 'building');
}

export async function createBuilding(
  work: Work,
  actor: Actor,
  given: NewBuilding,
  { companyId = null }: { companyId?: string | null } = {},
): Promise<Building> {
  if (companyId) await holdMembership(work.tx, actor, companyId);
  const facts = { ...UNSTATED_BUILDING_FACTS, ...given };
  requireInServiceArea(work, facts);
  const building = await work.tx
    .insertInto('buildings')
    .values({
      ownerId: actor.id,
      companyId,
      status: 'draft',
      facts: JSON.stringify(facts),
      createdAt: work.now,
      editedAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await holdPhotos(work, building, []);
  return presentBuilding({ building, units: [] }, actor);
}

async function lockOwnBuilding(work: Work, actor: Actor, id: string): Promise<WithUnits> {
  const whole = await lockVisibleBuilding(work, actor, id);
  requireRole(whole.building, actor, 'owner');
  return whole;
}

/** An edit that brings back the approved facts leaves nothing to review. */
async function rewrite(work: Work, building: BuildingRow, facts: BuildingFacts): Promise<BuildingRow> {
  const { status, approvedFacts, revision } = building;
  const step = approvedFacts && (changedBuildingFacts(approvedFacts, facts).length > 0 ? 'revise' : 'withdraw');
  const saved = await saveBuilding(work, building, {
    status: step ? takeStep(buildingWorkflow, step, status, ['owner']).to : status,
    facts: JSON.stringify(facts),
    revision: revision + 1,
    curatorRemark: null,
    editedAt: work.now,
  });
  await holdPhotos(work, saved, building.facts.photos);
  if (!step) await passToUnits(work, building.id, building.facts, facts);
  return saved;
}

export async function changeBuilding(
  work: Work,
  actor: Actor,
  id: string,
  { revision, ...given }: BuildingChange,
): Promise<Building> {
  const { building, units } = await lockOwnBuilding(work, actor, id);
  const facts = { ...building.facts, ...given };
  if (changedBuildingFacts(building.facts, facts).length === 0) return presentBuilding({ building, units }, actor);
  if (revision !== undefined) requireBuildingRevision(building, revision);
  requireInServiceArea(work, facts);
  return presentBuilding({ building: await rewrite(work, building, facts), units }, actor);
}

export async function withdrawBuildingChanges(work: Work, actor: Actor, id: string): Promise<Building> {
  const { building, units } = await lockOwnBuilding(work, actor, id);
  takeStep(buildingWorkflow, 'withdraw', building.status, ['owner']);
  return presentBuilding({ building: await rewrite(work, building, factsForUnits(building)), units }, actor);
}

/** Its units become listings of their own. */
export async function removeBuilding(work: Work, id: string): Promise<void> {
  for (const holder of ['building', 'approved_building'] as const) await releaseFiles(work, { holder, holderId: id });
  await work.tx
    .updateTable('listings')
    .set({ buildingId: null, buildingName: null })
    .where('buildingId', '=', id)
    .execute();
  await work.tx.deleteFrom('buildings').where('id', '=', id).execute();
}

export async function deleteBuilding(work: Work, actor: Actor, id: string): Promise<void> {
  const { building, units } = await lockOwnBuilding(work, actor, id);
  if (units.length > 0) throw new Refusal('building_has_units');
  await announceBuilding(work, building);
  await removeBuilding(work, id);
}
