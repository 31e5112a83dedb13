export const deals: string[] = [];
