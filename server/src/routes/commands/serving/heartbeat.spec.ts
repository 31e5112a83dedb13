import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { killWhenHung, MOST_UNANSWERED, PING_EVERY } from './heartbeat.ts';

const WORKER = `
  import { answerPings } from '${new URL('heartbeat.ts', import.meta.url).href}';
  answerPings();
  process.on('message', ({ hang }) => hang && process.send({ isHanging: true }, () => { for (;;); }));
  process.send({ isReady: true });`;

it('spares a worker that answers late, and kills one that is stuck in a loop', async () => {
  const worker = spawn(process.execPath, ['--input-type=module', '--eval', WORKER], {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => {
    vi.useRealTimers();
    worker.kill('SIGKILL');
  });
  const [messages, onHung] = [on(worker, 'message'), vi.fn()];
  const nextMessage = async () => (await messages.next()).value[0];
  await nextMessage();
  killWhenHung(worker, onHung);

  for (let spell = 0; spell < 3; spell++) {
    vi.advanceTimersByTime(MOST_UNANSWERED * PING_EVERY);
    expect(onHung).not.toHaveBeenCalled();
    for (let ping = 0; ping < MOST_UNANSWERED; ping++) expect(await nextMessage()).toEqual({ heartbeat: 'pong' });
  }

  worker.send({ hang: true });
  expect(await nextMessage()).toEqual({ isHanging: true });
  vi.advanceTimersByTime((MOST_UNANSWERED + 1) * PING_EVERY);
  expect(onHung).toHaveBeenCalledOnce();
  expect(await once(worker, 'exit')).toEqual([null, 'SIGKILL']);
});

it('does not watch a worker that the system refused to make', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const worker = spawn(`${process.execPath}-missing`, { stdio: ['ignore', 'ignore', 'ignore', 'ipc'] });
  killWhenHung(worker, vi.fn());
  await once(worker, 'error');
  expect(vi.getTimerCount()).toBe(0);
});
