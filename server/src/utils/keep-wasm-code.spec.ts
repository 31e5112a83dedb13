import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

const COLLECTION = '[wasm-gc] Starting GC';

/** The crash itself takes thousands of tries, so this watches for the collections that it needs. */
async function traceAfterImporting(module: string) {
  const script = `
    import { readFileSync } from 'node:fs';
    import { stripTypeScriptTypes } from 'node:module';
    import { setFlagsFromString } from 'node:v8';
    await import(${JSON.stringify(new URL(module, import.meta.url))});
    setFlagsFromString('--trace-wasm-code-gc');
    for (let count = 0; count < 200; count++) {
      stripTypeScriptTypes(readFileSync(${JSON.stringify(import.meta.filename)}, 'utf8'));
      await new Promise(setImmediate);
    }`;
  const flags = ['--stress-wasm-code-gc', '--input-type=module'];
  return (await promisify(execFile)(process.execPath, [...flags, '--eval', script])).stdout;
}

it('sees V8 collect WebAssembly code when nothing stops it', async () => {
  expect(await traceAfterImporting('./sorted.ts')).toContain(COLLECTION);
});

it.each([
  '../shared/database/pglite-connection.ts',
  '../services/imports/reading/read-apart.ts',
  '../services/cabinet/workbook.ts',
])('collects none once %s is loaded', async (module) => {
  expect(await traceAfterImporting(module)).not.toContain(COLLECTION);
});
