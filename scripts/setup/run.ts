import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';

export interface RunOptions {
  env?: NodeJS.ProcessEnv;
  /** Shows the command's output only if it fails. */
  quiet?: boolean;
  signal?: AbortSignal;
}

/** Runs a program, the project's own tools first, and tells whether it succeeded. */
export async function succeeds([program = '', ...args]: string[], options: RunOptions = {}): Promise<boolean> {
  const PATH = [resolve('node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    env: { ...process.env, PATH, NG_CLI_ANALYTICS: 'false', ...options.env },
    stdio: options.quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    shell: process.platform === 'win32',
    signal: options.signal,
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => output.push(chunk));
  await once(child, 'close');
  if (child.exitCode !== 0) process.stderr.write(Buffer.concat(output));
  return child.exitCode === 0;
}

/** As `succeeds`, but a failure ends this script. */
export async function run(command: string[], options?: RunOptions): Promise<void> {
  if (!(await succeeds(command, options))) fail(`Failed: ${command.join(' ')}`);
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** A signal would end this script without its `exit` listeners, which stop the services that it started. */
export function exitOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => fail(`Stopped by ${signal}`));
}
