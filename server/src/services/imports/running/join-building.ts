import { sql } from 'kysely';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { hasSameOwnerAs } from '../../access/ownership.ts';
import { createBuilding } from '../../buildings/editing.ts';
import type { Joining } from '../planning/group-rows.ts';

/** Rows are written in several transactions, so the first makes the building and the rest find it. */
async function buildingIdOf(
  work: Work,
  actor: Actor,
  companyId: string | null,
  { id, facts }: Joining['building'],
): Promise<string> {
  const building =
    (await work.tx
      .selectFrom('buildings')
      .select('id')
      .where(hasSameOwnerAs({ ownerId: actor.id, companyId }))
      .where(sql<boolean>`(id = ${id ?? null} or facts @> ${JSON.stringify(facts)}::text::jsonb)`)
      .executeTakeFirst()) ?? (await createBuilding(work, actor, facts, { companyId }));
  return building.id;
}

/** For each row that joins a building, the facts that make its listing a unit. */
export async function unitFacts(
  work: Work,
  actor: Actor,
  companyId: string | null,
  joinings: Joining[],
): Promise<Map<Joining | undefined, Partial<ListingFacts>>> {
  const facts = new Map<Joining | undefined, Partial<ListingFacts>>();
  const buildingIds = new Map<string, string>();
  for (const joining of joinings) {
    const { building, unit } = joining;
    const key = JSON.stringify(building);
    const buildingId = buildingIds.get(key) ?? (await buildingIdOf(work, actor, companyId, building));
    buildingIds.set(key, buildingId);
    facts.set(joining, { buildingId, ...(unit && { unit }) });
  }
  return facts;
}
