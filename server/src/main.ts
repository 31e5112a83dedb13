import { program } from 'commander';
import { backupCommand, restoreCommand } from './routes/commands/backup.ts';
import { curatorCommand } from './routes/commands/curator.ts';
import { doctorCommand } from './routes/commands/doctor.ts';
import { importCommand } from './routes/commands/import.ts';
import { serveCommand } from './routes/commands/serve.ts';
import { VERSION } from './shared/version.ts';
import { messageOf } from './utils/errors.ts';

program
  .name('kvadrat')
  .description(
    'A curated marketplace for commercial property. Settings are environment variables: see docs/settings.md.',
  )
  .version(VERSION)
  .option('--demo', 'use the demo: sample listings and accounts, in a data folder of their own');

for (const command of [serveCommand, curatorCommand, importCommand, backupCommand, restoreCommand, doctorCommand]) {
  program.addCommand(command.configureHelp({ showGlobalOptions: true }));
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(`kvadrat: ${messageOf(error)}`);
}
