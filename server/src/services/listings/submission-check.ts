import { CompleteFacts, type ListingFacts } from '#shared/listings/listing-facts';
import { check, type FieldProblems } from '#shared/validation/field-problems';
import type { Settings } from '../../shared/settings.ts';
import { isInServiceArea } from '../places/service-area.ts';

const OUTSIDE = { en: 'The address is outside the service area', ru: 'Адрес находится вне зоны обслуживания' };

type Area = Pick<Settings, 'SERVICE_AREA_FILE'>;

export function serviceAreaProblems(settings: Area, { lat, lon }: Pick<ListingFacts, 'lat' | 'lon'>): FieldProblems {
  return lat !== null && lon !== null && !isInServiceArea(settings, { lat, lon }) ? { address: OUTSIDE } : {};
}

/** All that stands between these facts and Submit. Empty when nothing does. */
export function submissionProblems(settings: Area, facts: ListingFacts): FieldProblems {
  return { ...check(CompleteFacts, facts).problems, ...serviceAreaProblems(settings, facts) };
}
