import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, matchesGlob, relative } from 'node:path';

const STAMPS = '.cache/build';
const COMMON_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/build/*'];

export interface Step {
  name: string;
  inputs: string[];
  outputs: string[];
  make: () => Promise<void>;
}

export function filesMatching(patterns: string[], exclude: string[] = []): string[] {
  return globSync(patterns, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative('.', join(entry.parentPath, entry.name)))
    .filter((path) => !exclude.some((pattern) => matchesGlob(path, pattern)))
    .sort();
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const path of filesMatching([...COMMON_INPUTS, ...inputs], ['**/*.spec.ts'])) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Makes a step's outputs afresh, unless they were made from the same inputs. */
export async function makeIfChanged({ name, inputs, outputs, make }: Step): Promise<void> {
  const stamp = join(STAMPS, name);
  const wanted = fingerprint(inputs);
  if ([stamp, ...outputs].every((path) => existsSync(path)) && readFileSync(stamp, 'utf8') === wanted) return;

  console.error(`Building the ${name}…`);
  for (const path of [stamp, ...outputs]) rmSync(path, { recursive: true, force: true });
  await make();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, wanted);
}
