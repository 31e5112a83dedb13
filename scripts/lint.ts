// Usage: npm run lint, for every static check; or npm run lint -- [--fix] PATH…, for ESLint on those paths alone
import { buildReferenceData } from './build/steps.ts';
import { failedStaticChecks } from './checks/static-checks.ts';
import { fail, run } from './setup/run.ts';

const paths = process.argv.slice(2);
if (paths.length > 0) {
  await run(['eslint', '--max-warnings=0', ...paths]);
} else {
  await buildReferenceData();
  const failed = await failedStaticChecks();
  if (failed.length > 0) fail(`Failed: ${failed.join(', ')}`);
}
