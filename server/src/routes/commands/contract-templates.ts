import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { builtInTemplate, KINDS, TEMPLATE_FILES } from '../../services/contracts/contract-templates.ts';

export const contractTemplatesCommand = new Command('contract-templates')
  .description('write the built-in contract templates, to edit in Word')
  .argument('<folder>', 'where to put them; a file that is there already is kept')
  .action(async (folder: string) => {
    await mkdir(folder, { recursive: true });
    for (const kind of KINDS) {
      const path = join(folder, TEMPLATE_FILES[kind]);
      const isThere = existsSync(path);
      if (!isThere) await writeFile(path, await builtInTemplate(kind));
      console.log(`${isThere ? 'Kept' : 'Wrote'} ${path}`);
    }
  });
