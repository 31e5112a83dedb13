import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { run } from '../setup/run.ts';
import { enforceBudget } from './budget.ts';
import { prepareChunks } from './chunks.ts';
import { renderGuides } from './guides.ts';
import { precompress } from './precompress.ts';
import { filesMatching, makeIfChanged, type Step } from './step.ts';

const APP_FOLDER = 'dist/app';
const HELP_FOLDER = '.cache/help';

const referenceData: Step = {
  name: 'reference data',
  inputs: ['scripts/reference-data/**'],
  outputs: ['generated'],
  make: () => run(['node', 'scripts/reference-data/build.ts'], { quiet: true }),
};

/** `dist` mirrors the checkout, so a path relative to a module holds in both. */
const server: Step = {
  name: 'server',
  inputs: ['server/tsconfig.json', 'server/src/**', 'shared/src/**', 'generated/**'],
  outputs: ['dist/server', 'dist/shared', 'dist/generated', 'dist/package.json'],
  async make() {
    await run(['tsc', '--project', 'server', '--noCheck', '--incremental', 'false'], { quiet: true });
    for (const asset of filesMatching(['server/src/**', 'generated/**'], ['**/*.ts', 'generated/public/**'])) {
      cpSync(asset, join('dist', asset));
    }
    const { name, version } = manifest;
    const imports = { '#shared/*': './shared/src/*.js' };
    writeFileSync('dist/package.json', JSON.stringify({ name, version, type: 'module', imports }));
  },
};

const guides: Step = {
  name: 'guides',
  inputs: ['docs/guides/*.md', 'shared/src/site/guides.ts'],
  outputs: [HELP_FOLDER],
  make: () => renderGuides(HELP_FOLDER),
};

const app: Step = {
  name: 'app',
  inputs: ['angular.json', 'app/*', 'app/{src,public}/**', 'shared/src/**', 'generated/public/**', 'docs/guides/**'],
  outputs: [APP_FOLDER],
  async make() {
    await run(['ng', 'build'], { quiet: true });
    await prepareChunks(APP_FOLDER);
    await precompress(APP_FOLDER);
    await enforceBudget(APP_FOLDER);
  },
};

const openApi: Step = {
  name: 'API description',
  inputs: ['shared/src/**', 'server/src/routes/http/serving/openapi{,-schemas}.ts'],
  outputs: ['docs/openapi.json'],
  make: () => run(['node', 'scripts/openapi.ts'], { quiet: true }),
};

export const buildReferenceData = (): Promise<void> => makeIfChanged(referenceData);

/** Makes the files that Angular copies into the app. */
export async function buildAppAssets(): Promise<void> {
  await buildReferenceData();
  await makeIfChanged(guides);
}

export async function buildServer(): Promise<void> {
  await buildReferenceData();
  await makeIfChanged(server);
}

export async function build(): Promise<void> {
  await buildAppAssets();
  await Promise.all([server, app, openApi].map(makeIfChanged));
}
