import { program } from 'commander';
import { serveCommand } from './routes/commands/serve.ts';

program.name('kvadrat').description('A curated marketplace for commercial property').addCommand(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`kvadrat: ${(error as Error).message}`);
}
