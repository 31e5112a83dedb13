import type { Selectable } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found, parseOrRefuse, Refusal } from '#shared/http/refusal';
import type { NamedInputs, Scenario } from '#shared/investment/investment-api';
import { NO_EXTRAS, ScenarioInputs } from '#shared/investment/scenario-inputs';
import { scenarioResult } from '#shared/investment/scenario-result';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { publishedCards } from '../listings/cards.ts';

function present({ inputs, ...row }: Selectable<Tables['scenarios']>): Scenario {
  return { ...row, ...inputs, result: scenarioResult(inputs) };
}

export function completeInputs(given: Partial<ScenarioInputs>): ScenarioInputs {
  return parseOrRefuse(ScenarioInputs, { ...NO_EXTRAS, ...given });
}

export async function listScenarios(
  db: Database,
  actor: Actor,
  { listingId, ...query }: PageQuery & { listingId?: string },
): Promise<Page<Scenario>> {
  const page = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      db
        .selectFrom('scenarios')
        .selectAll()
        .where((row) => row.and({ userId: actor.id, listingId }))
        .$call(newestFirst('createdAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.createdAt, row.id],
  );
  return { ...page, items: page.items.map(present) };
}

export async function readScenario(db: Database, actor: Actor, id: string): Promise<Scenario> {
  const own = db
    .selectFrom('scenarios')
    .selectAll()
    .where((row) => row.and({ id, userId: actor.id }));
  return present(found(await own.executeTakeFirst()));
}

export async function saveScenario(
  { tx, now }: Work,
  actor: Actor,
  { listingId, name = '', ...given }: NamedInputs & { listingId: string },
): Promise<Scenario> {
  const { dealKind, title: listingTitle, areaM2 } = found((await publishedCards(tx, [listingId])).get(listingId));
  if (dealKind !== 'sale') throw new Refusal('not_for_sale');
  const inputs = JSON.stringify(completeInputs(given));
  const saved = tx
    .insertInto('scenarios')
    .values({ userId: actor.id, listingId, name, listingTitle, areaM2, inputs, createdAt: now });
  return present(await saved.returningAll().executeTakeFirstOrThrow());
}

export async function changeScenario(
  { tx }: Work,
  actor: Actor,
  id: string,
  { name, ...given }: Partial<NamedInputs>,
): Promise<Scenario> {
  const own = tx
    .selectFrom('scenarios')
    .select('inputs')
    .where((row) => row.and({ id, userId: actor.id }));
  const before = found(await own.forUpdate().executeTakeFirst());
  const inputs = JSON.stringify(completeInputs({ ...before.inputs, ...given }));
  return present(
    await tx
      .updateTable('scenarios')
      .set({ name, inputs })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function deleteScenario({ tx }: Work, actor: Actor, id: string): Promise<void> {
  found(
    await tx
      .deleteFrom('scenarios')
      .where((row) => row.and({ id, userId: actor.id }))
      .returning('id')
      .executeTakeFirst(),
  );
}
