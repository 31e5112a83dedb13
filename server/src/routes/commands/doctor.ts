import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { Refusal } from '#shared/http/refusal';
import * as checkups from '../../services/doctor/checkups.ts';
import { databaseFolder } from '../../shared/data-folder.ts';
import { connect } from '../../shared/database/connect.ts';
import { openLog } from '../../shared/log.ts';
import type { Settings } from '../../shared/settings.ts';
import { messageOf } from '../../utils/errors.ts';
import { commandSettings } from './command-settings.ts';
import { askServer } from './tasks/run-task.ts';
import { task } from './tasks/task.ts';

type Checkup = (settings: Settings) => checkups.Finding | Promise<checkups.Finding>;

export const checkDatabaseTask = task('check-database', ({ db }, _input: null) => checkups.checkDatabase(db));

const checkDatabase: Checkup = async (settings) => {
  if (!settings.DATABASE_URL && !existsSync(databaseFolder(settings))) {
    return { seen: `embedded, and will be made in ${settings.DATA_DIR} at the first start` };
  }
  const answer = await askServer(settings, checkDatabaseTask, null);
  if (answer) return answer.result;
  const connection = await connect(settings, openLog('silent'));
  return checkups.checkDatabase(connection.db).finally(() => connection.close());
};

const CHECKUPS: Record<string, Checkup> = {
  settings: checkups.checkSettings,
  database: checkDatabase,
  files: checkups.checkFiles,
  disk: checkups.checkDisk,
  mail: checkups.checkMail,
  app: checkups.checkApp,
};

export const doctorCommand = new Command('doctor').description('check the settings and each part').action(async () => {
  const settings = commandSettings();
  for (const [part, checkup] of Object.entries(CHECKUPS)) {
    try {
      const { seen, warnings = [] } = await checkup(settings);
      console.log(`ok       ${part}: ${seen}`);
      for (const warning of warnings) console.log(`warning  ${part}: ${warning}`);
    } catch (error) {
      // A store's refusal is worded for users; the operator needs what lies behind it.
      const isRefusal = error instanceof Refusal && error.cause !== undefined;
      console.log(`FAILED   ${part}: ${messageOf(isRefusal ? error.cause : error)}`);
      process.exitCode = 1;
    }
  }
});
