import { existsSync } from 'node:fs';
import { canInstallDebianPackages, findOnPath, installDebianPackages } from './programs.ts';
import { run } from './run.ts';

const MACOS_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The Chromium or Chrome of this machine. Without one, Playwright uses its own. */
export function findBrowser(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable') ??
    (existsSync(MACOS_CHROME) ? MACOS_CHROME : undefined)
  );
}

export async function installBrowser(): Promise<void> {
  if (findBrowser()) return;
  if (canInstallDebianPackages) await installDebianPackages('chromium');
  else await run(['playwright', 'install', 'chromium']);
}
