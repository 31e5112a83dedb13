import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { PostgresWatch } from './postgres-watch.ts';

const READY = Buffer.from('Z\0\0\0\x05I');
const LOGGED_IN = Buffer.concat([Buffer.from('R\0\0\0\x08\0\0\0\0'), READY]);

/** Says whether a pool's connection outlives a watch that is let in and then gets no answer. */
async function outlives({ failsFast = true, answersPool = false }) {
  const callers: Socket[] = [];
  const server = createServer((caller) => {
    callers.push(caller.on('error', () => undefined));
    caller.once('data', () => caller.write(LOGGED_IN));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const place = { host: '127.0.0.1', port: (server.address() as AddressInfo).port };
  const watch = new PostgresWatch({ ...place, user: 'kvadrat', ssl: false }, pino({ enabled: false }));
  if (failsFast) watch.failFast();
  const pooled = watch.openSocket().on('error', () => undefined);
  await Promise.all([once(pooled.connect(place).resume(), 'connect'), once(server, 'connection')]);

  const answers = setInterval(() => answersPool && callers[0]?.write(READY), 200);
  await watch.listen({ channel: 'jobs', onNotify: () => undefined, onConnect: () => undefined });
  const isAlive = !pooled.destroyed;
  clearInterval(answers);
  await watch.close();
  for (const socket of [pooled, ...callers]) socket.destroy();
  server.close();
  return isAlive;
}

it('breaks connections to a silent database, but not to a busy one, nor those of a restore', async () => {
  const cases = [{}, { answersPool: true }, { failsFast: false }];
  expect(await Promise.all(cases.map(outlives))).toEqual([false, true, true]);
});
