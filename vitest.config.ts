import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,server,app}/{src,test}/**/*.spec.ts'],
    exclude: ['**/*.slow.spec.ts'],
    // Every test builds its own server, so files can share a process and its compiled PostgreSQL.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
