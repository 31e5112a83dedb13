import type { BuildingFacts } from '#shared/buildings/building-facts';
import type { NewUnit } from '#shared/buildings/buildings-api';
import { Refusal } from '#shared/http/refusal';
import { formatArea } from '#shared/language/numbers';
import type { Listing } from '#shared/listings/listing';
import { ListingFacts, MIN_DESCRIPTION, type FactName } from '#shared/listings/listing-facts';
import { typeNames } from '#shared/listings/listing-texts';
import { sumForPart } from '#shared/listings/parts';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { isOnOwningSide } from '../access/ownership.ts';
import { createListing } from '../listings/editing.ts';
import { submitListing } from '../listings/submissions.ts';
import { factsForUnits } from '../listings/units.ts';
import { lockVisibleBuilding } from './building-rows.ts';

const ALIKE = [
  'type',
  'dealKind',
  'offeredBy',
  'metroStation',
  'metroMinutes',
  'vat',
  'vatPct',
  'rentFreeMonths',
  'indexationPct',
  'minTermMonths',
] as const satisfies FactName[];

function latestUnit({ tx }: Work, buildingId: string, { dealKind }: NewUnit): Promise<ListingRow | undefined> {
  return tx
    .selectFrom('listings')
    .selectAll()
    .where('buildingId', '=', buildingId)
    .where('submittedAt', 'is not', null)
    .$if(Boolean(dealKind), (query) => query.where('dealKind', '=', dealKind ?? null))
    .orderBy('submittedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Running costs go with the area, and the deposit and the commission with the price. */
function takenFrom(latest: ListingRow, building: BuildingFacts, { areaM2, price }: NewUnit): Partial<ListingFacts> {
  const scaled = (sum: number | null, own: number, theirs: number | null): number | null =>
    sum === null || theirs === null ? null : sumForPart(sum, own, theirs);
  return {
    ...Object.fromEntries(ALIKE.map((name) => [name, latest[name]])),
    runningCosts: scaled(latest.runningCosts, areaM2, latest.areaM2),
    deposit: scaled(latest.deposit, price, latest.price),
    commission: scaled(latest.commission, price, latest.price),
    ...(building.photos.length === 0 && { photos: latest.photos }),
    ...(building.description.length < MIN_DESCRIPTION && { description: latest.description }),
  };
}

/** «Офис 405, Белая площадь». Listings are written in Russian, whatever the app's language. */
function titleOf({ type, unit, areaM2 }: NewUnit, { name }: BuildingFacts): string {
  const kind = type === 'office' || type === 'warehouse' ? typeNames[type].ru : 'Помещение';
  const title = `${kind} ${unit?.length ? unit : formatArea(areaM2, 'ru')}, ${name}`;
  return title.slice(0, ListingFacts.shape.title.maxLength ?? undefined).toWellFormed();
}

/** Creates a unit from what sets it apart, and submits it. A colleague of the building's owner may do so too. */
export async function addUnit(work: Work, actor: Actor, buildingId: string, given: NewUnit): Promise<Listing> {
  const { building } = await lockVisibleBuilding(work, actor, buildingId);
  if (!isOnOwningSide(building, actor)) throw new Refusal('forbidden');
  const [shown, latest] = [factsForUnits(building), await latestUnit(work, buildingId, given)];
  const facts = { ...(latest && takenFrom(latest, shown, given)), ...given, buildingId };
  const draft = await createListing(
    work,
    actor,
    { title: titleOf(facts, shown), ...facts },
    { companyId: building.companyId },
  );
  return submitListing(work, actor, draft.id);
}
