import type { Selectable } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found, parseOrRefuse, Refusal } from '#shared/http/refusal';
import type { NamedInputs, Scenario } from '#shared/investment/investment-api';
import { NO_EXTRAS, ScenarioInputs } from '#shared/investment/scenario-inputs';
import { scenarioResult } from '#shared/investment/scenario-result';
import type { ListingCard } from '#shared/listings/listing';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { publishedCards } from '../listings/cards.ts';

type ScenarioRow = Selectable<Tables['scenarios']>;

function present({ inputs, ...row }: ScenarioRow, published: Map<string, ListingCard>): Scenario {
  const isOnSale = published.get(row.listingId)?.dealKind === 'sale';
  return { ...row, ...NO_EXTRAS, ...inputs, isOnSale, result: scenarioResult(inputs) };
}

async function presentOne(db: Database, row: ScenarioRow): Promise<Scenario> {
  return present(row, await publishedCards(db, [row.listingId]));
}

/** Once the sale has gone, an earlier scenario of it still tells its holder what the premises were. */
async function premisesOf(
  db: Database,
  actor: Actor,
  listingId: string,
): Promise<Pick<ScenarioRow, 'listingTitle' | 'areaM2'>> {
  const card = (await publishedCards(db, [listingId])).get(listingId);
  if (card?.dealKind === 'sale') return { listingTitle: card.title, areaM2: card.areaM2 };
  const earlier = await db
    .selectFrom('scenarios')
    .select(['listingTitle', 'areaM2'])
    .where((row) => row.and({ listingId, userId: actor.id }))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (card && !earlier) throw new Refusal('not_for_sale');
  return found(earlier);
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
  const published = await publishedCards(
    db,
    page.items.map((row) => row.listingId),
  );
  return { ...page, items: page.items.map((row) => present(row, published)) };
}

export async function readScenario(db: Database, actor: Actor, id: string): Promise<Scenario> {
  const own = db
    .selectFrom('scenarios')
    .selectAll()
    .where((row) => row.and({ id, userId: actor.id }));
  return presentOne(db, found(await own.executeTakeFirst()));
}

export async function saveScenario(
  { tx, now }: Work,
  actor: Actor,
  { listingId, name = '', ...given }: NamedInputs & { listingId: string },
): Promise<Scenario> {
  const premises = await premisesOf(tx, actor, listingId);
  const inputs = JSON.stringify(completeInputs(given));
  const saved = tx
    .insertInto('scenarios')
    .values({ userId: actor.id, listingId, name, ...premises, inputs, createdAt: now });
  return presentOne(tx, await saved.returningAll().executeTakeFirstOrThrow());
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
  return presentOne(
    tx,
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
