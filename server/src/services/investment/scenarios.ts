import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found, parseOrRefuse, Refusal } from '#shared/http/refusal';
import type { NamedInputs, Scenario } from '#shared/investment/investment-api';
import { NO_EXTRAS, ScenarioInputs } from '#shared/investment/scenario-inputs';
import { scenarioResult } from '#shared/investment/scenario-result';
import type { ListingCard } from '#shared/listings/listing';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { readByTime } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { publishedCards } from '../listings/cards.ts';

type ScenarioRow = Selectable<Tables['scenarios']>;

function present({ inputs, ...row }: ScenarioRow, published: Map<string, ListingCard>): Scenario {
  const isOnSale = published.get(row.listingId)?.dealKind === 'sale';
  return { ...row, ...NO_EXTRAS, ...inputs, isOnSale, result: scenarioResult({ ...NO_EXTRAS, ...inputs }) };
}

async function presentOne(db: Database, row: ScenarioRow): Promise<Scenario> {
  return present(row, await publishedCards(db, [row.listingId]));
}

function ownScenarios(
  db: Database,
  actor: Actor,
  which: { id?: string; listingId?: string },
): SelectQueryBuilder<Tables, 'scenarios', ScenarioRow> {
  return db
    .selectFrom('scenarios')
    .selectAll()
    .where((row) => row.and({ ...which, userId: actor.id }));
}

/** Once the sale has gone, an earlier scenario of it still tells its holder what the premises were. */
async function premisesOf(
  db: Database,
  actor: Actor,
  listingId: string,
): Promise<Pick<ScenarioRow, 'listingTitle' | 'areaM2'>> {
  const card = (await publishedCards(db, [listingId])).get(listingId);
  if (card?.dealKind === 'sale') return { listingTitle: card.title, areaM2: card.areaM2 };
  const earlier = await ownScenarios(db, actor, { listingId }).orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
  if (card && !earlier) throw new Refusal('not_for_sale');
  const { listingTitle, areaM2 } = found(earlier);
  return { listingTitle, areaM2 };
}

export function completeInputs(given: Partial<ScenarioInputs>): ScenarioInputs {
  return parseOrRefuse(ScenarioInputs, { ...NO_EXTRAS, ...given });
}

export async function listScenarios(
  db: Database,
  actor: Actor,
  { listingId, ...query }: PageQuery & { listingId?: string },
): Promise<Page<Scenario>> {
  const own = ownScenarios(db, actor, { listingId });
  const page = await readByTime(own, { first: 'newest', time: 'createdAt', id: 'id' }, query);
  const published = await publishedCards(
    db,
    page.items.map((row) => row.listingId),
  );
  return { ...page, items: page.items.map((row) => present(row, published)) };
}

export async function readScenario(db: Database, actor: Actor, id: string): Promise<Scenario> {
  return presentOne(db, found(await ownScenarios(db, actor, { id }).executeTakeFirst()));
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
  const before = found(await ownScenarios(tx, actor, { id }).forUpdate().executeTakeFirst());
  const inputs = JSON.stringify(completeInputs({ ...before.inputs, ...given }));
  const changed = tx.updateTable('scenarios').set({ name, inputs }).where('id', '=', id);
  return presentOne(tx, await changed.returningAll().executeTakeFirstOrThrow());
}

export async function deleteScenario({ tx }: Work, actor: Actor, id: string): Promise<void> {
  const deleted = tx.deleteFrom('scenarios').where((row) => row.and({ id, userId: actor.id }));
  found(await deleted.returning('id').executeTakeFirst());
}
