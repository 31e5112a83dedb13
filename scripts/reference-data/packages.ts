import { readFileSync } from 'node:fs';

/** A data file of a pinned package. It is read by path, since `exports` hides some. */
export function readPackageFile(path: string): string {
  return readFileSync(new URL(`../../node_modules/${path}`, import.meta.url), 'utf8');
}

export function readPackageJson(path: string): unknown {
  return JSON.parse(readPackageFile(path));
}
