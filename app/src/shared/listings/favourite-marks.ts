/** Which listings carry a heart. */
export abstract class FavouriteMarks {
  abstract has(listingId: string): boolean;
  abstract mark(listingId: string, isSaved: boolean): Promise<void>;
  /** Asks which shortlists the listing belongs in. */
  abstract file(listingId: string): Promise<void>;
}
