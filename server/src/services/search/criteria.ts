import type { SearchFilter } from '#shared/search/search-filter';
import { together, type Criteria } from './conditions.ts';
import { FILTERS } from './fields.ts';

const CONDITIONS = Object.values(FILTERS);

export function criteriaOf(filter: SearchFilter, now: Date): Criteria {
  return together(CONDITIONS.map((conditionOf) => conditionOf(filter, now)));
}
