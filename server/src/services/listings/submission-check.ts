import { CompleteFacts, type ListingFacts } from '#shared/listings/listing-facts';
import { check, type FieldProblems } from '#shared/validation/field-problems';
import type { Settings } from '../../shared/settings.ts';
import { isInServiceArea } from '../places/service-area.ts';

const OUTSIDE = { en: 'The address is outside the service area', ru: 'Адрес находится вне зоны обслуживания' };

/** All that stands between these facts and Submit. Empty when nothing does. */
export function submissionProblems(settings: Pick<Settings, 'SERVICE_AREA_FILE'>, facts: ListingFacts): FieldProblems {
  const { lat, lon } = facts;
  const isOutside = lat !== null && lon !== null && !isInServiceArea(settings, { lat, lon });
  return { ...check(CompleteFacts, facts).problems, ...(isOutside && { address: OUTSIDE }) };
}
