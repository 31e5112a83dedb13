import { program } from 'commander';
import { readSettings, type Settings } from '../../shared/settings.ts';

/** The settings from the environment and the global `--demo` option. */
export function commandSettings(): Settings {
  return readSettings(process.env, { isDemo: program.opts<{ demo?: boolean }>().demo });
}
