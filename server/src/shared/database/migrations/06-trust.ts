export const trust: string[] = [];
