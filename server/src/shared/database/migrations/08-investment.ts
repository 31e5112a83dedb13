export const investment: string[] = [];
