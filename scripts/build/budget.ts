import { readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { init, parse } from 'es-module-lexer';
import { fail } from '../setup/run.ts';

const INITIAL_JAVASCRIPT_BUDGET_KB = 220;
const FIRST_SCREEN_BUDGET_KB = 275;

/** A tiny file has no compressed copy. */
function sentBytes(script: string): number {
  return (statSync(`${script}.br`, { throwIfNoEntry: false }) ?? statSync(script)).size;
}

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
function enforce(name: string, scripts: Set<string>, budgetKb: number): void {
  const kilobytes = [...scripts].reduce((sum, script) => sum + sentBytes(script), 0) / 1000;
  const report = `${name}: ${kilobytes.toFixed(1)} kB with Brotli, of ${budgetKb} allowed`;
  if (scripts.size === 0 || kilobytes > budgetKb) fail(`Failed: over budget. ${report}`);
  console.error(report);
}

export async function enforceBudget(folder: string): Promise<void> {
  const initial = await initialScripts(folder);
  enforce('Initial JavaScript', initial, INITIAL_JAVASCRIPT_BUDGET_KB);
  const preloads = JSON.parse(readFileSync(join(folder, 'preloads.json'), 'utf8')) as Record<string, string[]>;
  for (const [screen, names] of Object.entries(preloads)) {
    const scripts = new Set([...initial, ...names.map((name) => join(folder, name))]);
    enforce(`All scripts of a first visit to ${screen}`, scripts, FIRST_SCREEN_BUDGET_KB);
  }
}
