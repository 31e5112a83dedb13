import './utils/lean-heap.ts';
import { program, type Command } from 'commander';
import { VERSION } from './shared/version.ts';
import { messageOf } from './utils/errors.ts';

const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./routes/commands/serve.ts')).serveCommand,
  curator: async () => (await import('./routes/commands/curator.ts')).curatorCommand,
  import: async () => (await import('./routes/commands/import.ts')).importCommand,
  backup: async () => (await import('./routes/commands/backup.ts')).backupCommand,
  restore: async () => (await import('./routes/commands/backup.ts')).restoreCommand,
  doctor: async () => (await import('./routes/commands/doctor.ts')).doctorCommand,
};

program
  .name('kvadrat')
  .description(
    'A curated marketplace for commercial property. Settings are environment variables: see docs/settings.md.',
  )
  .version(VERSION)
  .option('--demo', 'use the demo: sample listings and accounts, in a data folder of their own');

// Loading the whole server takes a second and 100 MB, so only the command that is asked for is loaded.
const asked = Object.entries(COMMANDS).filter(([name]) => name === process.argv[2]);
for (const [, load] of asked.length > 0 ? asked : Object.entries(COMMANDS)) {
  program.addCommand((await load()).configureHelp({ showGlobalOptions: true }));
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(`kvadrat: ${messageOf(error)}`);
}
