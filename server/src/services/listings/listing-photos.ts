import { Refusal } from '#shared/http/refusal';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Work } from '../../shared/work.ts';
import { photosOpenTo } from '../access/listing-access.ts';
import type { Owned } from '../access/ownership.ts';
import { holdFiles, releaseFiles } from '../files/file-uses.ts';

type Pictures = Pick<ListingFacts, 'photos' | 'floorPlan'>;

export function picturesOf({ photos, floorPlan }: Pictures): string[] {
  return floorPlan ? [...photos, floorPlan] : photos;
}

export const NOT_OWN_PHOTO = {
  en: 'Upload this photo again: it is not among yours',
  ru: 'Загрузите фото заново: его нет среди ваших',
};

/** Moves the listing's hold from its earlier pictures to its present ones, which must be its owner's. */
export async function holdPictures(
  work: Work,
  listing: Pictures & Owned & { id: string },
  before: string[],
  holder: 'listing' | 'building' = 'listing',
): Promise<void> {
  const after = picturesOf(listing);
  const holding = { holder, holderId: listing.id };
  await releaseFiles(
    work,
    holding,
    before.filter((id) => !after.includes(id)),
  );

  const added = after.filter((id) => !before.includes(id));
  if (added.length === 0) return;
  const own = await work.tx
    .selectFrom('files')
    .select('id')
    .where(photosOpenTo(listing))
    .where('kind', '=', 'photo')
    .where('id', 'in', added)
    .forKeyShare()
    .execute();
  const foreign = added.find((id) => !own.some((file) => file.id === id));
  if (foreign)
    throw new Refusal('invalid', {
      fields: { [listing.photos.includes(foreign) ? 'photos' : 'floorPlan']: NOT_OWN_PHOTO },
    });
  await holdFiles(work, holding, added);
}
