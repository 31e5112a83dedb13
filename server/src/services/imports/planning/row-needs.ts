import type { RowProblem } from '#shared/imports/import';
import type { ImportField } from '#shared/imports/import-fields';
import { EMPTY_FACTS, type ListingFacts } from '#shared/listings/listing-facts';
import type { Settings } from '../../../shared/settings.ts';
import { submissionProblems } from '../../listings/submission-check.ts';
import { planTexts } from './plan-texts.ts';

export type AreaSettings = Pick<Settings, 'SERVICE_AREA_FILE'>;

/** Stands for pictures that are yet to be stored. */
const A_PHOTO = '00000000-0000-4000-8000-000000000000';

/** A doubt about these stops a row from changing a listing, and from going to review unread. */
export const isGrave = ({ field }: RowProblem): boolean =>
  field === 'price' || field === 'areaM2' || field === 'dealKind';

/** What Submit would refuse, less the fields whose cause `known` already names. */
export function needsOf(
  settings: AreaSettings,
  facts: Partial<ListingFacts>,
  { getsPhotos, hasLinks }: { getsPhotos: boolean; hasLinks: boolean },
  known: RowProblem[],
): { isComplete: boolean; needs: RowProblem[] } {
  const { lat, lon, ...rest } = submissionProblems(settings, {
    ...EMPTY_FACTS,
    ...facts,
    ...(getsPhotos && { photos: [A_PHOTO] }),
  });
  const all = {
    ...rest,
    ...(rest.photos && hasLinks && { photos: planTexts.photosNotFetched }),
    ...((lat ?? lon) && { coordinates: planTexts.noPoint }),
  };
  const needs = Object.entries(all).map(([field, text]) => ({ field: field as ImportField, text }));
  return {
    isComplete: needs.length === 0,
    needs: needs.filter(({ field }) => !known.some((each) => each.field === field)),
  };
}
