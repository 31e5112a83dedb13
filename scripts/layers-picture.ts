import { readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { folderImports, layersOf } from './checks/layers.ts';

const PAGE = 'docs/architecture.md';
const FEATURES = 'server/src/services';

const features = [...layersOf(await folderImports(FEATURES))].filter(([folder]) => dirname(folder) === FEATURES);
const rows = [...Map.groupBy(features, ([, layer]) => layer)]
  .sort(([one], [other]) => other - one)
  .map(([, inLayer]) =>
    inLayer
      .map(([folder]) => basename(folder))
      .sort()
      .join('   '),
  );

const width = Math.max(...rows.map((row) => row.length));
const rule = '─'.repeat(width + 2);
const picture = [`┌${rule}┐`, rows.map((row) => `│ ${row.padEnd(width)} │`).join(`\n├${rule}┤\n`), `└${rule}┘`];
writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replace(/^┌[^└]*└.*/m, picture.join('\n')));
