import { readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { init, parse } from 'es-module-lexer';
import { fail } from '../setup/run.ts';

const INITIAL_JAVASCRIPT_BUDGET_KB = 220;

/** The scripts that the page names, and all that they import statically. */
async function initialScripts(folder: string): Promise<Set<string>> {
  await init();
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const scripts = new Set(Array.from(page.matchAll(/<script src="([^"]+)"/g), ([, name = '']) => join(folder, name)));
  for (const script of scripts) {
    const [imports] = parse(readFileSync(script, 'utf8'));
    for (const entry of imports) if (entry.type === 'static') scripts.add(join(dirname(script), entry.specifier));
  }
  return scripts;
}

/** Angular's own budgets count raw bytes; a visitor waits for the compressed ones. */
export async function enforceBudget(folder: string): Promise<void> {
  const scripts = [...(await initialScripts(folder))];
  const kilobytes = scripts.reduce((sum, script) => sum + statSync(`${script}.br`).size, 0) / 1000;
  const report = `Initial JavaScript: ${kilobytes.toFixed(1)} kB with Brotli, of ${INITIAL_JAVASCRIPT_BUDGET_KB} allowed`;
  if (scripts.length === 0 || kilobytes > INITIAL_JAVASCRIPT_BUDGET_KB) fail(`Failed: over budget. ${report}`);
  console.error(report);
}
