export const savedSearches: string[] = [];
