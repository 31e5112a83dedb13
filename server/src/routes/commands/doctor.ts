import { Command } from 'commander';
import { Refusal } from '#shared/http/refusal';
import { checkDatabase } from '../../services/doctor/check-database.ts';
import * as checkups from '../../services/doctor/checkups.ts';
import type { Finding } from '../../services/doctor/finding.ts';
import { connect } from '../../shared/database/connect.ts';
import { openLog } from '../../shared/log.ts';
import type { Settings } from '../../shared/settings.ts';
import { messageOf } from '../../utils/errors.ts';
import { commandSettings, hasDatabase } from './command-settings.ts';
import { askServer } from './tasks/run-task.ts';
import { task } from './tasks/task.ts';

type Checkup = (settings: Settings) => Finding | Promise<Finding>;

export const checkDatabaseTask = task('check-database', (services, _input: null) => checkDatabase(services));

const reachDatabase: Checkup = async (settings) => {
  if (!hasDatabase(settings)) {
    return { seen: `embedded, and will be made in ${settings.DATA_DIR} at the first start` };
  }
  const answer = await askServer(settings, checkDatabaseTask, null);
  if (answer) return answer.result;
  const connection = await connect(settings, openLog('silent'));
  return checkDatabase({ db: connection.db, settings }).finally(() => connection.close());
};

const CHECKUPS: Record<string, Checkup> = {
  settings: checkups.checkSettings,
  database: reachDatabase,
  files: checkups.checkFiles,
  disk: checkups.checkDisk,
  mail: checkups.checkMail,
  sms: checkups.checkSms,
  push: checkups.checkPush,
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
