import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Services } from '../../../services/services.ts';
import { messageOf } from '../../../utils/errors.ts';
import { controlFolder, socketPath } from './socket-path.ts';
import type { Task, TaskEvent, TaskRequest } from './task.ts';

async function answer(socket: Socket, line: string, services: Services, tasks: readonly Task[]): Promise<void> {
  const send = (event: TaskEvent): void => void socket.write(`${JSON.stringify(event)}\n`);
  try {
    const { name, input } = JSON.parse(line) as TaskRequest;
    const task = tasks.find((each) => each.name === name);
    if (!task) throw new Error(`the running server does not know "${name}". Restart it on this version`);
    const result = await task.run(services, input as never, (progress) => send({ kind: 'progress', progress }));
    send({ kind: 'result', result });
  } catch (error) {
    send({ kind: 'error', message: messageOf(error) });
  }
  socket.end();
}

/**
 * Lets commands reach the embedded database, which only this process may open. The socket's folder admits only
 * the server's own user. Returns the function that stops it.
 */
export async function serveTasks(services: Services, tasks: readonly Task[]): Promise<() => Promise<void>> {
  const { DATA_DIR } = services.settings;
  const removeFolder = (): Promise<void> => rm(controlFolder(DATA_DIR), { recursive: true, force: true });
  // This process holds the data folder's lock, so a socket found here was left by a crash.
  await removeFolder();
  await mkdir(controlFolder(DATA_DIR), { mode: 0o700 });

  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    // A command that goes away leaves its task to finish.
    const ignore = (): void => undefined;
    socket.on('error', ignore);
    createInterface(socket)
      .on('error', ignore)
      .once('line', (line) => void answer(socket, line, services, tasks));
  });
  using address = socketPath(DATA_DIR);
  await once(server.listen(address.path), 'listening');

  return async () => {
    for (const socket of sockets) socket.destroy();
    await once(server.close(), 'close');
    await removeFolder();
  };
}
