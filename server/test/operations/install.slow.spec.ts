import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { searchApi } from '#shared/search/search-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { startKvadrat } from '../kvadrat-process.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { ROOT } from './built-server.ts';

/** A user's shell with Node 20, and without what this test run has installed or set. */
async function machineWithNode20() {
  const home = scratchFolder();
  const inherited = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_|VITEST|NODE_ENV$|TEST_)/.test(name)),
  );
  const paths = (process.env.PATH ?? '').split(delimiter).filter((path) => !path.includes('node_modules'));
  const env = { ...inherited, XDG_CACHE_HOME: join(home, 'cache'), PATH: paths.join(delimiter) };
  const run = (cwd: string, program: string, ...args: string[]) =>
    promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 });

  const isNode20 = async (folder: string) =>
    existsSync(join(folder, 'node')) && (await run(home, join(folder, 'node'), '--version')).stdout.startsWith('v20.');
  const found = (await Promise.all(paths.map(async (folder) => ((await isNode20(folder)) ? [folder] : [])))).flat()[0];
  if (!found) await run(home, 'npm', 'install', '--prefix', '.', 'node@20');
  env.PATH = [found ?? join(home, 'node_modules/node/bin'), env.PATH].join(delimiter);
  return { env, run };
}

type Machine = Awaited<ReturnType<typeof machineWithNode20>>;

const SOURCES: Record<string, (machine: Machine) => Promise<string>> = {
  async 'npm pack'({ run }) {
    const folder = scratchFolder();
    // The checkout is built already, and other suites are running from it.
    const { stdout } = await run(ROOT, 'npm', 'pack', '--ignore-scripts', '--silent', '--pack-destination', folder);
    return join(folder, stdout.trim());
  },
  'a git URL': async () => `git+${pathToFileURL(ROOT).href}`,
};

it.each(Object.keys(SOURCES))('serves the demo on a Node 20 machine when installed from %s', async (source) => {
  const machine = await machineWithNode20();
  const project = scratchFolder();
  writeFileSync(join(project, 'package.json'), '{}');
  await machine.run(project, 'npm', 'install', '--prefer-offline', await SOURCES[source]!(machine));
  const launch = { command: [join(project, 'node_modules/.bin/kvadrat')], cwd: project, args: ['--demo'] };
  const environment = { ...machine.env, PORT: '0', DATA_DIR: join(project, 'data') };

  await using server = await startKvadrat(environment, launch);
  const page = await (await fetch(`${server.url}/search`)).text();
  const script = await fetch(`${server.url}/${/<script src="([^"]+)"/.exec(page)?.[1]}`);
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'gzip']);
  expect((await server.guest.call(searchApi.list, { query: {} })).total).toBeGreaterThan(100);
  const owner = await server.signIn('anna@example.com');
  expect(await owner.submitListing()).toMatchObject({ status: 'in_review' });
  expect(existsSync(join(machine.env.XDG_CACHE_HOME, 'kvadrat/node-24'))).toBe(true);
  expect(await server.stop()).toMatchObject({ exitCode: 0 });

  // The server must not outlive a launcher that is killed outright.
  await using again = await startKvadrat(environment, launch);
  await again.stop('SIGKILL');
  await until('closed port', () =>
    fetch(again.url).then(
      () => false,
      () => true,
    ),
  );
});
