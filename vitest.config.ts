import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SLOW = '**/*.slow.spec.ts';

/** `--mode slow` picks the suites that need PostgreSQL, SeaweedFS, LibreOffice or minutes: see `npm run test:slow`. */
export default defineConfig(({ mode }) => ({
  test: {
    include: [`{shared,server,app}/{src,test}/${mode === 'slow' ? SLOW : '**/*.spec.ts'}`],
    exclude: mode === 'slow' ? [] : [SLOW],
    globalSetup: 'scripts/setup/vitest.ts',
    // Every test builds its own server, so files can share a process and its compiled PostgreSQL.
    isolate: false,
    // Vitest would leave a core idle, and on a small machine that is half of them.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: mode === 'slow' ? 1_800_000 : 120_000,
    hookTimeout: 120_000,
  },
}));
