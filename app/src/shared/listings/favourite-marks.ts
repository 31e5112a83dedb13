/** Which listings carry a heart. */
export abstract class FavouriteMarks {
  abstract has(listingId: string): boolean;
  abstract mark(listingId: string, isSaved: boolean): Promise<void>;
}
