import * as z from 'zod';
import { FilterReply, SearchFilter } from '../search/search-filter.ts';
import { Id, Instant, text } from '../validation/fields.ts';

export const MAX_SAVED_SEARCHES = 50;

export const ALERT_MODES = ['instant', 'daily', 'off'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const NewSavedSearch = z.object({
  name: text(100).min(1),
  // Strict, since a misspelt name would otherwise save a search for everything.
  filter: SearchFilter.strict().describe(
    'The search query’s names. A position is kept rounded to about a kilometre, and a distance as at least one',
  ),
  alerts: z.enum(ALERT_MODES).optional().describe('`instant` unless given'),
});
export type NewSavedSearch = z.output<typeof NewSavedSearch>;

export const SavedSearch = z.object({
  id: Id,
  name: z.string(),
  filter: FilterReply,
  alerts: z.enum(ALERT_MODES),
  newCount: z.int().describe('Published listings that matched since it was last marked seen'),
  createdAt: Instant,
});
export type SavedSearch = z.output<typeof SavedSearch>;
