/** Which listings carry a heart. */
export abstract class FavouriteMarks {
  abstract has(listingId: string): boolean;
  abstract toggle(listingId: string): Promise<void>;
}
