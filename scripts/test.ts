import { build } from './build/steps.ts';
import { installOsmium } from './setup/osmium.ts';
import { failedStaticChecks } from './checks/static-checks.ts';
import { installBrowser } from './setup/browser.ts';
import { fail, succeeds } from './setup/run.ts';

await Promise.all([installBrowser().then(installOsmium), build()]);

const failed = await failedStaticChecks();
if (!(await succeeds(['vitest', 'run', '--mode', 'quick']))) failed.push('unit and API tests');
if (!(await succeeds(['playwright', 'test', '--project', 'acceptance']))) failed.push('browser tests');
if (failed.length > 0) fail(`Failed: ${failed.join(', ')}`);
