import { availableParallelism } from 'node:os';
import { succeeds } from '../setup/run.ts';

/** Slowest first. The app's types and templates are checked by its build. */
const CHECKS = {
  'types and lint (all but the app)': ['node', 'scripts/check-code.ts'],
  'lint (app)': ['eslint', '--max-warnings=0', 'app'],
  formatting: ['prettier', '--check', '--cache', '--cache-location', '.cache/prettier', '--log-level', 'warn', '.'],
  'import rules': ['depcruise', 'app/src', 'server/src', 'shared/src'],
  'folder layers': ['node', 'scripts/check-layers.ts'],
  'unused code': ['knip'],
};

/** Runs every check, so that one run shows all that is wrong, and returns the names of those that failed. */
export async function failedStaticChecks(): Promise<string[]> {
  const waiting = Object.entries(CHECKS).values();
  const failed: string[] = [];
  const work = async (): Promise<void> => {
    for (const [name, command] of waiting) {
      const passed = await succeeds(command, { quiet: true });
      console.error(`${passed ? '✓' : '✗'} ${name}`);
      if (!passed) failed.push(name);
    }
  };
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), 4) }, work));
  return failed;
}
