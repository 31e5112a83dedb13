import { program } from 'commander';
import { COMMANDS } from './routes/commands/command-table.ts';
import { VERSION } from './shared/version.ts';
import { messageOf } from './utils/errors.ts';

program
  .name('kvadrat')
  .description(
    'A curated marketplace for commercial property. Settings are environment variables: see docs/settings.md.',
  )
  .version(VERSION)
  .option('--demo', 'use the demo: sample listings and accounts, in a data folder of their own');

const asked = Object.entries(COMMANDS).filter(([name]) => name === process.argv[2]);
for (const [, load] of asked.length > 0 ? asked : Object.entries(COMMANDS)) {
  program.addCommand((await load()).configureHelp({ showGlobalOptions: true }));
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(`kvadrat: ${messageOf(error)}`);
}
