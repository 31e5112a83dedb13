import type { ChildProcess } from 'node:child_process';
import { SECOND } from '#shared/time/durations';

interface Heartbeat {
  heartbeat?: 'ping' | 'pong';
}

export const PING_EVERY = 5 * SECOND;
/** Two minutes' worth. Pings are counted, and not time, so a machine that was paused as a whole loses no worker. */
export const MOST_UNANSWERED = 24;

/** The other end may have gone, which its own events report. */
const ignore = (): void => undefined;

/** For a worker. Its event loop answers, as it does between the steps of loading search or of a long job. */
export function answerPings(): void {
  process.on('message', ({ heartbeat }: Heartbeat) => {
    if (heartbeat === 'ping') process.send?.({ heartbeat: 'pong' } satisfies Heartbeat, ignore);
  });
}

/** For the primary. Kills a worker that has stopped answering, since it could not act on a gentler signal. */
export function killWhenHung(worker: ChildProcess, onHung: () => void): void {
  // A process that the system refused to make never exits, and may have no `send`.
  if (worker.pid === undefined) return;
  let unanswered = 0;
  const pinging = setInterval(() => {
    if (unanswered++ < MOST_UNANSWERED) {
      worker.send({ heartbeat: 'ping' } satisfies Heartbeat, ignore);
      return;
    }
    clearInterval(pinging);
    onHung();
    worker.kill('SIGKILL');
  }, PING_EVERY).unref();
  worker.on('message', () => (unanswered = 0)).once('exit', () => clearInterval(pinging));
}
