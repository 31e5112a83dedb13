// The only code that an old Node runs. It finds or installs a Node that is new enough, and hands over to it.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const isWindows = process.platform === 'win32';
const cache = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'kvadrat');
const providedFolder = join(cache, 'node-24');
const providedNode = join(providedFolder, isWindows ? 'node.exe' : 'node');

/** Where Node can come from, best first. Each command installs it under the current folder. */
const SOURCES = [
  {
    name: 'conda-forge',
    command: 'micromamba create --yes --quiet --prefix ./env --override-channels -c conda-forge "nodejs>=24.15,<25"',
    folder: isWindows ? 'env' : 'env/bin',
  },
  {
    name: 'npm',
    command: 'npm install --global=false --prefix . --ignore-scripts=false --loglevel=error node@24.18.1',
    folder: 'node_modules/node/bin',
  },
];

/** @returns {boolean} */
function isNewEnough() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  return (major === 24 && minor >= 15) || major >= 26;
}

/** @returns {void} */
function installNode() {
  console.error(`Kvadrat needs Node 24.15 or newer, and this is ${process.version}. Installing one into ${cache}…`);
  mkdirSync(cache, { recursive: true });
  const failures = [];
  for (const { name, command, folder } of SOURCES) {
    const cwd = mkdtempSync(join(cache, `${name}-`));
    const { status, stderr } = spawnSync(command, { cwd, shell: true, encoding: 'utf8' });
    // The link appears only once the install is whole, so an interrupted or simultaneous one does no harm.
    if (status === 0 && !existsSync(providedNode)) {
      rmSync(providedFolder, { force: true });
      symlinkSync(join(cwd, folder), providedFolder, 'junction');
    } else rmSync(cwd, { recursive: true, force: true });
    if (existsSync(providedNode)) return;
    failures.push(`From ${name}: ${stderr.trim()}`);
  }
  console.error([...failures, 'Install Node 24 from https://nodejs.org and try again.'].join('\n'));
  process.exit(1);
}

/** @returns {Promise<never>} */
async function restartOnProvidedNode() {
  if (!existsSync(providedNode)) installNode();
  // The channel closes even when this process is killed outright, which tells a server to stop.
  const child = spawn(providedNode, process.argv.slice(1), { stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  await once(child, 'exit');
  process.exit(child.signalCode ? 128 + constants.signals[child.signalCode] : child.exitCode);
}

/**
 * Resolves on a Node that is new enough, which child processes then find first on their PATH.
 * @returns {Promise<void>}
 */
export async function requireNewNode() {
  if (!isNewEnough()) await restartOnProvidedNode();
  process.env.PATH = [dirname(process.execPath), process.env.PATH].join(delimiter);
}
