import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/setup/launch-options.ts';

/** The specification's checks and the way to a signing. `npm test` runs these, and `npm run test:slow` the rest. */
const CORE = ['e2e/acceptance/*.spec.ts', 'e2e/deals/*.spec.ts'];

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'core', testMatch: CORE },
    { name: 'rest', testIgnore: CORE },
  ],
  fullyParallel: true,
  workers: Math.max(2, Math.min(availableParallelism() - 1, 4)),
  // These only end a test that hangs: a busy machine can be several times slower.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
});
