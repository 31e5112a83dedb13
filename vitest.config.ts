import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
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
    // Threads and commands that tests start run from source, and would each compile it again.
    env: { NODE_COMPILE_CACHE: resolve('.cache/node') },
    // These only end a test that hangs: a busy machine can be several times slower.
    testTimeout: mode === 'slow' ? 1_800_000 : 300_000,
    hookTimeout: 300_000,
  },
}));
