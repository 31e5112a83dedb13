export interface Holding {
  /** A table that follows has a `listing_id`, and goes wherever its listing is assigned or moved. */
  moves: 'follows_listing' | 'stands_alone';
  /** The column of the person across the table, who can never be the owner too and whose files stay theirs. */
  otherSide?: string;
}

/**
 * Every table beside `listings` with an `id`, an `owner_id` and a `company_id`. Its rows, and the files that they hold,
 * pass to an admin when their member leaves. A test holds this against the database's catalogue.
 */
export const HOLDINGS: Record<string, Holding> = {
  deals: { moves: 'follows_listing', otherSide: 'seeker_id' },
  conversations: { moves: 'follows_listing', otherSide: 'seeker_id' },
  leases: { moves: 'follows_listing', otherSide: 'tenant_id' },
  buildings: { moves: 'stands_alone' },
  feeds: { moves: 'stands_alone' },
  import_sources: { moves: 'stands_alone' },
};
