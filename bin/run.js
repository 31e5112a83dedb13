// Runs a script of the checkout on a Node that is new enough, with the dependencies installed.
// Usage: node bin/run.js SCRIPT [ARGUMENTS…]
import { pathToFileURL } from 'node:url';
import { requireNewNode } from './launcher.js';

await requireNewNode();

const { installDependencies } = await import('../scripts/setup/dependencies.ts');
await installDependencies();

process.argv.splice(1, 1);
await import(pathToFileURL(process.argv[1] ?? '').href);
