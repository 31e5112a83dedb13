import { Presets, SingleBar } from 'cli-progress';
import { dryRun, type ImportResult } from '../../services/imports/dry-run.ts';
import { importAtOnce, importerOf, type ImportProgress } from '../../services/imports/import-at-once.ts';
import { holdingsOf, requireOwnChoices } from '../../services/imports/preview.ts';
import { wholeImport, type ImportInput } from './import-input.ts';
import { runTask } from './tasks/run-task.ts';
import { task } from './tasks/task.ts';

export const importTask = task(
  'import',
  async (services, input: ImportInput, report: (progress: ImportProgress) => void): Promise<ImportResult> => {
    const actor = await importerOf(services, input.owner ?? '');
    const whole = await wholeImport(input);
    await requireOwnChoices(services.db, actor, whole.options);
    if (input.dryRun) return dryRun(services.settings, whole, await holdingsOf(services.db, actor));
    return importAtOnce(
      services,
      actor,
      { ...whole, submit: input.submit === true, confirm: input.confirm === true },
      report,
    );
  },
);

/** The progress bar goes to standard error, and only to a terminal. */
export async function importForOwner(input: ImportInput): Promise<ImportResult> {
  const bar = new SingleBar({ format: '{state} {bar} {value}/{total}', clearOnComplete: true }, Presets.shades_classic);
  bar.start(1, 0, { state: 'reading' });
  try {
    return await runTask(importTask, input, ({ done, total, state }) => {
      bar.setTotal(total);
      bar.update(done, { state });
    });
  } finally {
    bar.stop();
  }
}
