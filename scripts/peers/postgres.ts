import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findOnPath, isRoot } from '../setup/programs.ts';
import { freePort, LOOPBACK } from './loopback.ts';

const exec = promisify(execFile);

export function findPostgres(): string | undefined {
  const initdb = globSync('/usr/lib/postgresql/*/bin/initdb').sort().at(-1) ?? findOnPath('initdb');
  return initdb && dirname(initdb);
}

/** PostgreSQL refuses to run as root. */
export async function runTool(name: string, ...args: string[]): Promise<void> {
  const tool = join(findPostgres() ?? '', name);
  const options = { cwd: tmpdir() };
  await (isRoot ? exec('runuser', ['-u', 'postgres', '--', tool, ...args], options) : exec(tool, args, options));
}

/** A throwaway PostgreSQL cluster on loopback. */
export class Postgres implements AsyncDisposable {
  readonly #folder = mkdtempSync(join(tmpdir(), 'kvadrat-postgres-'));
  readonly #port: number;

  /** `pg_ctl` detaches the server, which would otherwise outlive an interrupted run. */
  readonly #stopAtExit = (): void => {
    const pidFile = join(this.#folder, 'postmaster.pid');
    if (existsSync(pidFile)) process.kill(Number.parseInt(readFileSync(pidFile, 'utf8')), 'SIGQUIT');
  };

  private constructor(port: number) {
    this.#port = port;
    process.once('exit', this.#stopAtExit);
  }

  static async start(): Promise<Postgres> {
    const postgres = new Postgres(await freePort());
    const folder = postgres.#folder;
    if (isRoot) await exec('chown', ['postgres', folder]);
    await runTool(
      'initdb',
      '-D',
      folder,
      '-U',
      'kvadrat',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    );
    await postgres.resume();
    return postgres;
  }

  url(database = 'postgres'): string {
    return `postgres://kvadrat@${LOOPBACK}:${this.#port}/${database}`;
  }

  /** Returns the new database's URL. */
  async createDatabase(locale = 'C.UTF-8'): Promise<string> {
    const name = `db_${randomUUID().slice(0, 8)}`;
    await runTool('createdb', `--maintenance-db=${this.url()}`, '--template=template0', `--locale=${locale}`, name);
    return this.url(name);
  }

  async resume(): Promise<void> {
    const options = `-h ${LOOPBACK} -p ${this.#port} -k ${this.#folder} -c max_connections=300`;
    await runTool('pg_ctl', 'start', '--wait', '-D', this.#folder, '-l', join(this.#folder, 'log'), '-o', options);
  }

  /** As an operator does: each client is told that its session is over. */
  async restart(): Promise<void> {
    await runTool('pg_ctl', 'stop', '--wait', '-D', this.#folder, '--mode=fast');
    await this.resume();
  }

  /** Suspends this cluster's processes until disposed of, so that connections stay open and get no answer. */
  async freeze(): Promise<Disposable> {
    const postmaster = Number.parseInt(readFileSync(join(this.#folder, 'postmaster.pid'), 'utf8'));
    process.kill(postmaster, 'SIGSTOP');
    const { stdout } = await exec('pgrep', ['-P', String(postmaster)]);
    const children = stdout.trim().split('\n').map(Number);
    for (const pid of children) process.kill(pid, 'SIGSTOP');
    return {
      [Symbol.dispose]() {
        for (const pid of [...children, postmaster]) process.kill(pid, 'SIGCONT');
      },
    };
  }

  /** Stops as in a crash: no goodbye to clients and no checkpoint. */
  async crash(): Promise<void> {
    await runTool('pg_ctl', 'stop', '--wait', '-D', this.#folder, '--mode=immediate');
  }

  async [Symbol.asyncDispose](): Promise<void> {
    process.off('exit', this.#stopAtExit);
    await this.crash();
    rmSync(this.#folder, { recursive: true, force: true });
  }
}
