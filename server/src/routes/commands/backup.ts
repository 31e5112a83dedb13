import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { Command } from 'commander';
import type { Contents } from '../../services/backup/manifest.ts';
import { restore, type Restored, type RestoreOptions } from '../../services/backup/restore.ts';
import { writeBackup, type BackupReport } from '../../services/backup/write-backup.ts';
import { openFileStore } from '../../services/storage/open-file-store.ts';
import { databaseFolder } from '../../shared/data-folder.ts';
import { connect } from '../../shared/database/connect.ts';
import { openLog } from '../../shared/log.ts';
import type { Settings } from '../../shared/settings.ts';
import { copyLiveFolder } from '../../utils/copy-live-folder.ts';
import { removeLeftFolders, workFolder } from '../../utils/work-folder.ts';
import { commandSettings, requireDatabase } from './command-settings.ts';
import { askServer } from './tasks/run-task.ts';
import { controlFolder } from './tasks/socket-path.ts';
import { task } from './tasks/task.ts';

/** The embedded database has one session, which a backup would hold for long. So the command reads a copy of it. */
export const copyDatabaseTask = task('copy-database-into', ({ settings }, DATA_DIR: string) =>
  copyLiveFolder(databaseFolder(settings), databaseFolder({ ...settings, DATA_DIR })),
);

const COPY_PREFIX = 'copy-';

/** The data folder to read: a copy, if a server holds the embedded database. */
async function readableFolder(settings: Settings, held: AsyncDisposableStack): Promise<string> {
  const control = controlFolder(settings.DATA_DIR);
  if (!existsSync(control)) return settings.DATA_DIR;
  await removeLeftFolders(control, COPY_PREFIX);
  const { path } = held.use(await workFolder(control, COPY_PREFIX));
  return (await askServer(settings, copyDatabaseTask, path)) ? path : settings.DATA_DIR;
}

/** Lets Ctrl-C and a timer's SIGTERM unwind the backup, which removes its copy of the database and its unfinished file. */
function interruption(): AbortSignal {
  const stop = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => stop.abort(new Error('interrupted')));
  return stop.signal;
}

async function backUp(settings: Settings, path: string): Promise<BackupReport> {
  const signal = interruption();
  await using held = new AsyncDisposableStack();
  const DATA_DIR = await readableFolder(settings, held);
  const connection = await connect({ ...settings, DATA_DIR }, openLog('error'));
  held.defer(() => connection.close());
  const store = await openFileStore(settings);
  return await writeBackup({ db: connection.db, store, isDemo: settings.isDemo, signal }, path);
}

const describe = ({ rows, jobs, files }: Contents): string => `${rows} rows, ${jobs} pending jobs and ${files} files`;

export const backupCommand = new Command('backup')
  .description('copy the data and files into one file; the server may be running')
  .argument('<file>', 'a new file, such as kvadrat-2027-01-31.tar.gz')
  .action(async (file: string) => {
    const settings = commandSettings();
    if (existsSync(file)) throw new Error(`${file} exists, and a backup is never overwritten`);
    if (!existsSync(dirname(resolve(file)))) throw new Error(`there is no folder ${dirname(file)}`);
    requireDatabase(settings);
    const { missing, ...contents } = await backUp(settings, file);
    console.log(`Saved ${describe(contents)} in ${file}`);
    if (missing.length > 0) {
      const advice = 'Unless they were deleted during the backup, check S3_URL and DATA_DIR';
      throw new Error(`${missing.length} files are not in the store, such as ${missing[0] ?? ''}. ${advice}`);
    }
  });

function reportOf(restored: Restored, { keepSignIns }: RestoreOptions): string[] {
  const { takenAt, deletedAgain, suspendedAgain, revokedAgain, waysInChangedAgain, curators, unenrolled } = restored;
  return [
    `Restored ${describe(restored)}, as of ${takenAt}`,
    keepSignIns ? 'Sign-ins are kept, with any that were ended since' : 'Every sign-in is ended',
    `Accounts deleted again: ${deletedAgain}. Curators revoked again: ${revokedAgain.join(', ') || 'none'}`,
    `Accounts suspended again: ${suspendedAgain}`,
    `Accounts whose ways in were changed again: ${waysInChangedAgain}`,
    'Those are the ones recorded in the file store. If the old store is gone, repeat any others',
    `Curators: ${curators.join(', ') || 'none'}`,
    ...(unenrolled.length > 0 ? [`Have these curators enrol an authenticator at once: ${unenrolled.join(', ')}`] : []),
  ];
}

export const restoreCommand = new Command('restore')
  .description('fill an empty installation from a backup')
  .argument('<file>', 'made by `kvadrat backup`')
  .option('--keep-sign-ins', 'for a move, when the server has not run since the backup')
  .option('--old-store <place>', 'the former DATA_DIR or S3_URL, which records deletions and revocations')
  .action(async (file: string, options: RestoreOptions) => {
    const onLoaded = (restored: Restored): void =>
      console.log([...reportOf(restored, options), 'Preparing search…'].join('\n'));
    await restore(commandSettings(), file, { ...options, onLoaded });
    console.log('Ready to serve');
  });
