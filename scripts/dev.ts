// The demo's API from source and the app on Angular's dev server, each reloading on a change.
import { buildAppAssets } from './build/steps.ts';
import { succeeds } from './setup/run.ts';

await buildAppAssets();

const ending = new AbortController();
const start = (PORT: string, ...command: string[]): Promise<boolean> =>
  succeeds(command, { signal: ending.signal, env: { PORT } });
const halves = [
  start('8080', 'node', '--watch', '--watch-preserve-output', 'server/src/main.ts', 'serve', '--demo'),
  start('4200', 'ng', 'serve', '--proxy-config', 'scripts/dev-proxy.json'),
];

process.on('SIGTERM', () => {
  ending.abort();
});
await Promise.race(halves.map((half) => half.catch(() => false)));
ending.abort();
