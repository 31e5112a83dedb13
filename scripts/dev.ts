// The demo's API from source and the app on Angular's dev server, each reloading on a change.
import { buildReferenceData } from './build/steps.ts';
import { succeeds } from './setup/run.ts';

await buildReferenceData();

const ending = new AbortController();
const halves = [
  ['node', '--watch', '--watch-preserve-output', 'server/src/main.ts', 'serve', '--demo'],
  ['ng', 'serve', '--proxy-config', 'scripts/dev-proxy.json'],
].map((command) => succeeds(command, { signal: ending.signal, env: { PORT: '8080' } }));

process.on('SIGTERM', () => {
  ending.abort();
});
await Promise.race(halves.map((half) => half.catch(() => false)));
ending.abort();
