import { sql } from 'kysely';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { hasSameOwnerAs } from '../../access/ownership.ts';
import { createBuilding } from '../../buildings/editing.ts';
import type { Joining } from '../planning/group-rows.ts';

/** The facts that make a listing a unit. Rows are written apart, so the first makes the building and the rest find it. */
export async function unitFacts(
  work: Work,
  actor: Actor,
  companyId: string | null,
  { building: { id, facts }, unit }: Joining,
): Promise<Partial<ListingFacts>> {
  const building =
    (await work.tx
      .selectFrom('buildings')
      .select('id')
      .where(hasSameOwnerAs({ ownerId: actor.id, companyId }))
      .where(sql<boolean>`(id = ${id ?? null} or facts @> ${JSON.stringify(facts)}::text::jsonb)`)
      .executeTakeFirst()) ?? (await createBuilding(work, actor, facts, { companyId }));
  return { buildingId: building.id, ...(unit && { unit }) };
}
