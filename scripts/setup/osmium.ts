import { canInstallDebianPackages, findOnPath, installDebianPackages } from './programs.ts';

/** Where it cannot be installed, the tests that load a city fail with the command's own advice. */
export async function installOsmium(): Promise<void> {
  if (!findOnPath('osmium') && canInstallDebianPackages) await installDebianPackages('osmium-tool');
}
