import { existsSync, lstatSync, readFileSync } from 'node:fs';
import { run } from './run.ts';

type Packages = Record<string, { version?: string; optional?: boolean } | undefined>;

/** npm's own record of what it installed, so that a developer's `npm install` counts as ours does. */
const INSTALLED = 'node_modules/.package-lock.json';

function packagesOf(lockFile: string): Packages {
  return (JSON.parse(readFileSync(lockFile, 'utf8')) as { packages: Packages }).packages;
}

function areCurrent(): boolean {
  if (!existsSync(INSTALLED)) return false;
  // A linked folder belongs to another checkout, and `npm ci` would empty it.
  if (lstatSync('node_modules').isSymbolicLink()) return true;
  const installed = packagesOf(INSTALLED);
  return Object.entries(packagesOf('package-lock.json'))
    .filter(([path, wanted]) => path !== '' && !wanted?.optional)
    .every(([path, wanted]) => installed[path]?.version === wanted?.version);
}

export async function installDependencies(): Promise<void> {
  if (areCurrent()) return;
  console.error('Installing dependencies…');
  // No dependency needs its install script. `--global=false` undoes what `npm install --global GIT_URL` hands down.
  await run(['npm', 'ci', '--ignore-scripts', '--include=dev', '--global=false', '--dry-run=false'], { quiet: true });
}
