import type { RowProblem } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import type { Agent } from '../raw-row.ts';

/** A row as facts. It knows nothing yet of the owner's listings. */
export interface FileRow {
  sheet: string | null;
  line: number;
  /** From our own export. */
  listingId: string | null;
  /** The revision that our export pictures, and its texts that reading has tidied. */
  exported?: { revision: number | null; texts: Partial<Record<FactName, string>> };
  externalId: string | null;
  facts: Partial<ListingFacts>;
  /** Facts that the row does not state: composed, or taken from the defaults. */
  inferred: FactName[];
  /** Facts that the preview shows as they were read, but that no listing is given. */
  doubted: FactName[];
  photos: string[];
  floorPlan: string | undefined;
  agent?: Agent;
  /** Given when the file puts the row in a building. */
  building?: { name?: string; ref?: string };
  problems: RowProblem[];
  notes: Text[];
  isSkipped: boolean;
  /** Its status says that it is let or sold. */
  isGone: boolean;
}
