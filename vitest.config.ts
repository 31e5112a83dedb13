import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

const FOLDERS = '{shared,server,app}/{src,test}';
const SLOW = `${FOLDERS}/**/*.slow.spec.ts`;

/** The longest of the specs that try every case, or hundreds of random ones. */
const SWEEPS = [
  'server/src/services/deals/concurrency.spec.ts',
  'server/src/services/deals/stages/workflow.spec.ts',
  'server/src/services/search/scans/page-scan.spec.ts',
  'server/src/services/search/search-properties.spec.ts',
  'server/test/access/company-access.spec.ts',
  'server/test/access/odd-input.spec.ts',
];

/**
 * `--mode slow` picks the sweeps, and the suites that need PostgreSQL, SeaweedFS, LibreOffice or minutes: see
 * `npm run test:slow`. `--mode quick` picks all the others. With no mode, the sweeps run together with those others.
 */
export default defineConfig(({ mode }) => ({
  test: {
    include: mode === 'slow' ? [SLOW, ...SWEEPS] : [`${FOLDERS}/**/*.spec.ts`],
    exclude: mode === 'slow' ? [] : [SLOW, ...(mode === 'quick' ? SWEEPS : [])],
    globalSetup: 'scripts/setup/vitest.ts',
    // Every test builds its own server, so files can share a process and its compiled PostgreSQL.
    isolate: false,
    // Vitest would leave a core idle, and on a small machine that is half of them.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Threads and commands that tests start run from source, and would each compile it again.
    env: { NODE_COMPILE_CACHE: resolve('.cache/node') },
    // These only end a test that hangs: a busy machine can be several times slower.
    testTimeout: mode === 'slow' ? 1_800_000 : 300_000,
    hookTimeout: 300_000,
  },
}));
