import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { accountsApi } from '#shared/accounts/accounts-api';
import { until } from '../../scripts/peers/loopback.ts';
import { Person } from './person.ts';

export type Environment = Record<string, string | undefined>;

export interface Launch {
  /** The `kvadrat` command. By default it is the source, on this Node. */
  command?: string[];
  cwd?: string;
}

const FROM_SOURCE = [process.execPath, join(import.meta.dirname, '../src/main.ts')];

/** Starts `kvadrat ARGS` with none of the developer's own settings. */
export function spawnKvadrat(args: string[], environment: Environment, { command = FROM_SOURCE, cwd }: Launch = {}) {
  const [program = '', ...before] = command;
  const { PATH, HOME, TMPDIR, NODE_COMPILE_CACHE } = process.env;
  const inherited = { PATH, HOME, TMPDIR, NODE_COMPILE_CACHE };
  const env = { ...inherited, PORT: '0', WORKERS: '1', RATE_LIMIT_FACTOR: '100000', ...environment };
  const child = spawn(program, [...before, ...args], { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => (output[name] += text));
  }
  return { child, output, ended: once(child, 'close').then(() => ({ exitCode: child.exitCode, ...output })) };
}

export function runKvadrat(args: string[], environment: Environment, launch?: Launch) {
  return spawnKvadrat(args, environment, launch).ended;
}

/** The part of a Fastify instance that a `Person` uses, over real HTTP. */
function remoteApp(base: string) {
  async function inject({ method, url, headers, payload }: InjectOptions) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const reply = await fetch(`${base}${url as string}`, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...(headers as Record<string, string>) },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await reply.arrayBuffer());
    const json = () => JSON.parse(rawPayload.toString());
    return { statusCode: reply.status, headers: Object.fromEntries(reply.headers), rawPayload, json };
  }
  return { inject } as unknown as FastifyInstance;
}

export type KvadratServer = Awaited<ReturnType<typeof startKvadrat>>;

/** A `kvadrat serve` process, once it is listening. Disposing of it kills it. */
export async function startKvadrat(
  environment: Environment,
  { args = [], ...launch }: Launch & { args?: string[] } = {},
) {
  const { child, output, ended } = spawnKvadrat(
    ['serve', ...args],
    { CURATOR_EMAILS: 'curator@example.com', ...environment },
    launch,
  );
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  const listening = () => {
    if (child.exitCode !== null) throw new Error(`The server ended: ${output.stderr}`);
    return /^Kvadrat is at (\S+)\n/m.exec(output.stdout)?.[1];
  };
  const url = await until('listening server', listening, 240).catch(async (error: unknown) => {
    await stop('SIGKILL');
    throw error;
  });
  const guest = new Person(remoteApp(url));

  /** The same signed-in person, on this server. */
  const as = ({ id, email, token }: Person) => Object.assign(new Person(remoteApp(url), email), { id, token });

  async function signIn(email: string) {
    const person = new Person(remoteApp(url), email);
    const printedBefore = output.stdout.length;
    await person.call(accountsApi.requestCode, { body: { email } });
    const code = await until(
      'sign-in code',
      () =>
        output.stdout
          .slice(printedBefore)
          .split(`code for ${email}: `)[1]
          ?.match(/^\d{6}/)?.[0],
    );
    const { token, user } = await person.call(accountsApi.verifyCode, { body: { email, code } });
    Object.assign(person, { token, id: user.id });
    await person.call(accountsApi.changeMe, {
      body: { name: 'Анна Тестова', phone: '8 (916) 123-45-67', consent: true },
    });
    return person;
  }

  async function people() {
    const [owner, seeker, curator] = await Promise.all([
      signIn('owner@example.com'),
      signIn('seeker@example.com'),
      signIn('curator@example.com'),
    ]);
    return { owner, seeker, curator };
  }

  return {
    url,
    pid: child.pid ?? 0,
    output,
    guest,
    as,
    signIn,
    people,
    stop,
    [Symbol.asyncDispose]: async () => void (await stop('SIGKILL')),
  };
}
