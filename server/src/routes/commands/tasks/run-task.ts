import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { openServices } from '../../../services/services.ts';
import type { Database } from '../../../shared/database/database.ts';
import { migrate, schemaAge } from '../../../shared/database/migrate.ts';
import type { Settings } from '../../../shared/settings.ts';
import { codeOf } from '../../../utils/errors.ts';
import { commandSettings } from '../command-settings.ts';
import { socketPath } from './socket-path.ts';
import type { Task, TaskEvent, TaskRequest } from './task.ts';

const NO_SERVER = ['ENOENT', 'ECONNREFUSED'];

async function reachServer({ DATA_DIR, DATABASE_URL }: Settings): Promise<Socket | undefined> {
  if (DATABASE_URL) return undefined;
  using address = socketPath(DATA_DIR);
  const socket = connect(address.path);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (NO_SERVER.includes(codeOf(error) ?? '')) return undefined;
    throw error;
  }
}

/** Has the server that holds the embedded database run a task. Gives nothing if there is no such server. */
export async function askServer<Input, Progress, Result>(
  settings: Settings,
  { name }: Task<Input, Progress, Result>,
  input: Input,
  onProgress: (progress: Progress) => void = () => undefined,
): Promise<{ result: Result } | undefined> {
  const socket = await reachServer(settings);
  if (!socket) return undefined;
  socket.write(`${JSON.stringify({ name, input } satisfies TaskRequest)}\n`);
  for await (const line of createInterface(socket)) {
    const event = JSON.parse(line) as TaskEvent;
    if (event.kind === 'error') throw new Error(event.message);
    if (event.kind === 'result') return { result: event.result as Result };
    onProgress(event.progress as Progress);
  }
  throw new Error('the server stopped before it had finished');
}

/** An upgrade is left to `serve`: a command must not change the schema under servers of the old version. */
async function prepareWithoutUpgrading(db: Database): Promise<void> {
  const { isEmpty, pending } = await schemaAge(db);
  if (!isEmpty && pending > 0) {
    throw new Error('the database is from an older version. Upgrade it first, by starting `kvadrat serve`');
  }
  await migrate(db);
}

/** Runs a task in the server that holds the embedded database, or else in this process. */
export async function runTask<Input, Progress, Result>(
  task: Task<Input, Progress, Result>,
  input: Input,
  onProgress: (progress: Progress) => void = () => undefined,
): Promise<Result> {
  const settings = commandSettings();
  const answer = await askServer(settings, task, input, onProgress);
  if (answer) return answer.result;
  const services = await openServices(settings, { prepare: prepareWithoutUpgrading });
  return task.run(services, input, onProgress).finally(() => services.close());
}
