export const desk: string[] = [];
