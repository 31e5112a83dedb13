import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../../test/scratch-folder.ts';
import { writeArchive } from './archive.ts';

const STUCK_BACKUP = `
  const { writeArchive } = await import(process.argv[1]);
  setInterval(() => {}, 1000);
  await writeArchive(process.argv[2], (async function* () { console.log('begun'); await new Promise(() => {}); })());`;

it('clears away what a killed backup left, and neither a running one’s work nor a stranger’s folder', async () => {
  const folder = scratchFolder();
  mkdirSync(join(folder, 'unfinished-backup-notes'));
  const backUp = (name: string) => writeArchive(join(folder, name), (async function* () {})());
  const module = new URL('archive.ts', import.meta.url).href;
  const stuck = spawn(process.execPath, ['--input-type=module', '-e', STUCK_BACKUP, module, join(folder, 'stuck')]);
  onTestFinished(() => void stuck.kill('SIGKILL'));
  await once(stuck.stdout, 'data');

  await backUp('first');
  expect(readdirSync(folder)).toHaveLength(3);
  stuck.kill('SIGKILL');
  await once(stuck, 'close');
  await backUp('second');
  expect(readdirSync(folder).sort()).toEqual(['first', 'second', 'unfinished-backup-notes']);
});
