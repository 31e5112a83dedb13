import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/setup/launch-options.ts';

/** `npm test` runs the specification's checks, and `npm run test:slow` the rest. */
const ACCEPTANCE = 'e2e/acceptance/*.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'acceptance', testMatch: ACCEPTANCE },
    { name: 'rest', testIgnore: ACCEPTANCE },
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
