import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { changedBuildingFacts, PLACE_FACTS, SHARED_FACTS, type BuildingFacts } from '#shared/buildings/building-facts';
import { checksSurviving } from '#shared/listings/checks';
import { changedFacts, MIN_DESCRIPTION, type ListingFacts } from '#shared/listings/listing-facts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { whereaboutsColumns } from '../city/locate-listings.ts';
import { holdFiles, releaseFiles } from '../files/file-uses.ts';
import { picturesOf } from '../listings/listing-photos.ts';
import { saveListing } from '../listings/listing-rows.ts';
import { sharedWithUnit } from '../listings/units.ts';

/** A change is not taken if it would leave a submitted unit incomplete. */
function takenBy(unit: ListingRow, before: BuildingFacts, after: BuildingFacts): Partial<ListingFacts> {
  const suits = {
    photos: after.photos.length > 0,
    description: after.description.length >= MIN_DESCRIPTION,
    floorsTotal: (unit.floor ?? 0) <= (after.floorsTotal ?? Infinity),
    buildingClass: true,
    parking: true,
  };
  const followed = SHARED_FACTS.filter((name) => suits[name] && isDeepStrictEqual(unit[name], before[name]));
  return sharedWithUnit(after, [...PLACE_FACTS, ...followed]);
}

async function movePictures(work: Work, unit: ListingRow, facts: ListingFacts): Promise<void> {
  const [holderId, pictures] = [unit.id, picturesOf(facts)];
  const gone = picturesOf(unit).filter((id) => !pictures.includes(id));
  await releaseFiles(work, { holder: 'listing', holderId }, gone);
  await holdFiles(work, { holder: 'listing', holderId }, pictures);
  if (unit.status !== 'draft') await holdFiles(work, { holder: 'revision', holderId }, pictures);
}

/** Passes a building's new facts on to its units. They need no review of their own, since the building's covers them. */
export async function passToUnits(work: Work, id: string, before: BuildingFacts, after: BuildingFacts): Promise<void> {
  if (changedBuildingFacts(before, after).every((name) => name === 'yearBuilt')) return;
  const { tx } = work;
  const units = await tx
    .selectFrom('listings')
    .selectAll()
    .where('buildingId', '=', id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const whereabouts = await whereaboutsColumns(tx, after);
  for (const unit of units) {
    const taken = takenBy(unit, before, after);
    const facts = { ...unit, ...taken };
    const changed = changedFacts(unit, facts);
    if (changed.length === 0 && unit.buildingName === after.name) continue;
    const checks = JSON.stringify(checksSurviving(unit, facts));
    await saveListing(work, unit.id, { ...taken, ...whereabouts, checks, buildingName: after.name });
    if (changed.includes('photos')) await movePictures(work, unit, facts);
    await tx
      .updateTable('listingRevisions')
      .set({ facts: sql`facts || ${JSON.stringify(taken)}::text::jsonb` })
      .where((row) => row.and({ listingId: unit.id, revision: unit.revision }))
      .execute();
  }
}
