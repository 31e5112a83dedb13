// Checks the types of everything but the app, and lints it. `tsc` and `eslint` would each work those types out anew.
import { resolve } from 'node:path';
import { ESLint } from 'eslint';
import ts from 'typescript';
import { fail } from './setup/run.ts';

const describe = (problems: readonly ts.Diagnostic[]): string =>
  ts.formatDiagnostics(problems, ts.createCompilerHost({}));

function programOf(project: string): ts.Program {
  const host = {
    ...ts.sys,
    onUnRecoverableConfigFileDiagnostic: (problem: ts.Diagnostic) => fail(describe([problem])),
  };
  const config = ts.getParsedCommandLineOfConfigFile(project, {}, host) ?? fail(`${project} cannot be read`);
  const { fileNames: rootNames, options, errors: configFileParsingDiagnostics } = config;
  return ts.createProgram({ rootNames, options, configFileParsingDiagnostics });
}

const program = programOf(resolve('tsconfig.json'));
const typeErrors = ts.getPreEmitDiagnostics(program);
console.error(describe(typeErrors));

// Otherwise the parser would watch the one project that is left to it, as it does for an editor.
process.env.TSESTREE_SINGLE_RUN = 'true';
const compiled = new Set(program.getRootFileNames().map((path) => resolve(path)));
const isCompiled = (path: string): boolean => compiled.has(path);
const eslint = new ESLint({
  ignorePatterns: ['app'],
  overrideConfig: {
    // ESLint takes a function for a pattern, although its types do not say so.
    files: [isCompiled as unknown as string],
    languageOptions: { parserOptions: { programs: [program] } },
  },
});
const complaints = (await eslint.lintFiles('.')).filter(({ messages }) => messages.length > 0);
console.error(await (await eslint.loadFormatter()).format(complaints));

if (typeErrors.length + complaints.length > 0) process.exitCode = 1;
