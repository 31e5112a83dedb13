// The `kvadrat` command of the checkout, built first if anything has changed.
import { build } from './build/steps.ts';

await build();
await import('../bin/kvadrat.js');
