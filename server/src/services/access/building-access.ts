import { sql, type RawBuilder } from 'kysely';
import { found, Refusal } from '#shared/http/refusal';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { BuildingRow } from '../../shared/database/tables/buildings.ts';
import { rolesIn, seenBy, type Owned } from './ownership.ts';

type Unit = Owned & { status: ListingStatus };

function isSeenInside(record: Owned, actor: Actor | null, isSubmitted: boolean): boolean {
  return rolesIn(record, actor).some((role) => role !== 'curator' || isSubmitted);
}

/** As a listing is. */
export function isUnitVisibleTo(actor: Actor | null, unit: Unit): boolean {
  return unit.status === 'published' || isSeenInside(unit, actor, unit.status !== 'draft');
}

/** A building is public while one of its units is. Curators see it once a unit has been submitted. */
export function buildingVisibleTo(actor: Actor | null, row: BuildingRow | undefined, units: Unit[]): BuildingRow {
  const building = found(row);
  const isPublic = building.approvedFacts !== null && units.some(({ status }) => status === 'published');
  const isSubmitted = building.status !== 'draft' || units.some(({ status }) => status !== 'draft');
  if (!isPublic && !isSeenInside(building, actor, isSubmitted)) throw new Refusal('not_found');
  return building;
}

/** For a query on `files`. */
export const IS_PUBLIC_BUILDING_PHOTO = sql<boolean>`exists (
  select from file_uses where file_id = files.id and holder = 'approved_building'
  and exists (select from listings where building_id = holder_id and status = 'published'))`;

/** For a query on `files`. */
export function buildingPhotosSeenBy(actor: Actor): RawBuilder<boolean> {
  const isSubmitted = sql`status <> 'draft' or exists (select from listings where building_id = holder_id and status <> 'draft')`;
  return sql`exists (
    select from file_uses join buildings on buildings.id = holder_id
    where file_id = files.id and holder in ('building', 'approved_building')
    and (${seenBy(actor)} or (${actor.role === 'curator'} and (${isSubmitted}))))`;
}
