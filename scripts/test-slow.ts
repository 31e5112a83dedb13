// Usage: npm run test:slow [-- FILTER…]. With a filter, only the slow suites that match it run.
import { build } from './build/steps.ts';
import { installPeers } from './peers/install.ts';
import { Postgres } from './peers/postgres.ts';
import { SeaweedFs } from './peers/seaweedfs.ts';
import { installBrowser } from './setup/browser.ts';
import { installOsmium } from './setup/osmium.ts';
import { exitOnSignals, fail, succeeds } from './setup/run.ts';

async function apiTestsPassOnRealServices(): Promise<boolean> {
  await using postgres = await Postgres.start();
  await using s3 = await SeaweedFs.start();
  const env = { TEST_DATABASE_URL: postgres.url(), TEST_S3_URL: s3.createUrl() };
  return await succeeds(['vitest', 'run', 'server/'], { env });
}

exitOnSignals();
await Promise.all([installBrowser().then(installOsmium).then(installPeers), build()]);

const filters = process.argv.slice(2);
const failed: string[] = [];
if (filters.length === 0 && !(await apiTestsPassOnRealServices())) failed.push('API tests on PostgreSQL and S3');
if (!(await succeeds(['vitest', 'run', '--mode', 'slow', ...filters]))) failed.push('slow suites');
if (filters.length === 0 && !(await succeeds(['playwright', 'test', '--project', 'rest'])))
  failed.push('browser tests');
if (failed.length > 0) fail(`Failed: ${failed.join(', ')}`);
