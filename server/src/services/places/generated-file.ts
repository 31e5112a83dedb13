/** Reference data that `npm run build` derives; see `scripts/reference-data`. */
export const generatedFile = (name: string): URL => new URL(`../../../../generated/${name}`, import.meta.url);
