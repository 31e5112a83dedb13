import { join } from 'node:path';
import { runKvadrat, startKvadrat, type Environment } from '../kvadrat-process.ts';

export const ROOT = join(import.meta.dirname, '../../..');

/** The compiled command, as operators run it. */
export const BUILT = [process.execPath, join(ROOT, 'bin/kvadrat.js')];

export const startBuilt = (environment: Environment) => startKvadrat(environment, { command: BUILT });
export const runBuilt = (args: string[], environment: Environment) => runKvadrat(args, environment, { command: BUILT });
