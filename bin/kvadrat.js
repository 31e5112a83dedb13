#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { requireNewNode } from './launcher.js';

const main = new URL('../dist/server/src/main.js', import.meta.url);
if (!existsSync(main)) {
  console.error('Kvadrat is not built yet. Run `npm run build` first.');
  process.exit(1);
}

await requireNewNode();
await import(main.href);
