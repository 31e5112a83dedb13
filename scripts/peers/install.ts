import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { canInstallDebianPackages, findOnPath, installDebianPackages } from '../setup/programs.ts';
import { fail, run } from '../setup/run.ts';
import { findPostgres } from './postgres.ts';

const SEAWEEDFS_PREFIX = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'kvadrat', 'seaweedfs');

export function findWeed(): string | undefined {
  const installed = join(SEAWEEDFS_PREFIX, 'bin', 'weed');
  return existsSync(installed) ? installed : findOnPath('weed');
}

/** Installs whichever of PostgreSQL, LibreOffice and SeaweedFS is missing. */
export async function installPeers(): Promise<void> {
  const missing = [
    findPostgres() ? [] : ['postgresql'],
    findOnPath('localc') ? [] : ['libreoffice-calc'],
    findOnPath('lowriter') ? [] : ['libreoffice-writer'],
  ].flat();
  if (missing.length > 0) {
    if (!canInstallDebianPackages) fail(`Install ${missing.join(' and ')} first.`);
    await installDebianPackages(...missing);
  }
  if (!findWeed()) {
    if (!findOnPath('micromamba')) fail('Put SeaweedFS (`weed`) or micromamba on the PATH first.');
    console.error('Installing SeaweedFS…');
    const from = ['--override-channels', '-c', 'conda-forge', 'seaweedfs=4'];
    await run(['micromamba', 'create', '--yes', '--prefix', SEAWEEDFS_PREFIX, ...from], { quiet: true });
  }
}
