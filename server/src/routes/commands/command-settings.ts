import { existsSync } from 'node:fs';
import { program } from 'commander';
import { databaseFolder } from '../../shared/data-folder.ts';
import { readSettings, type Settings } from '../../shared/settings.ts';

/** The settings from the environment and the global `--demo` option. */
export function commandSettings(): Settings {
  return readSettings(process.env, { isDemo: program.opts<{ demo?: boolean }>().demo });
}

export const hasDatabase = (settings: Settings): boolean =>
  settings.DATABASE_URL !== undefined || existsSync(databaseFolder(settings));

/** For a command that needs data, and would otherwise make an empty database where it was run by mistake. */
export function requireDatabase(settings: Settings): void {
  if (hasDatabase(settings)) return;
  const advice = settings.isDemo ? 'Start the demo first' : 'Set DATA_DIR or DATABASE_URL, or add --demo';
  throw new Error(`there is no database in ${settings.DATA_DIR}. ${advice}`);
}
